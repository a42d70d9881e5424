import { z } from 'zod';
import { decimal } from '@domain/amounts';
import { decisionRight } from '@domain/approvals/decision';
import { INVOICE_STATUSES } from '@domain/invoices';
import {
  type PurchaseForm,
  type PurchaseStatus,
  purchaseStatus,
  type ReceiptForm,
} from '@domain/purchases';
import { spendingSteps } from '@domain/spending-steps';
import { pickedProduct } from '@domain/stock';
import { rpc, saved } from './call';
import { named } from './notes';
import { pageArgs, type PageRequest } from './pages';

const summary = z.object({
  id: z.string(),
  number: z.string(),
  supplier: z.string(),
  date: z.string(),
  status: purchaseStatus,
  total: z.number(),
});

const purchasePage = z.object({
  items: z.array(summary),
  waiting: z.number(),
  onOrder: z.number(),
});

const line = z.object({
  product: pickedProduct,
  archived: z.boolean(),
  /** For buyers only. */
  onHand: decimal.nullable(),
  qty: decimal,
  unitCost: z.number(),
  receivedQty: decimal.nullable(),
});

const purchase = summary.extend({
  note: z.string(),
  lines: z.array(line),
  receivedTotal: z.number().nullable(),
  warehouse: z.string().nullable(),
  /** Where it can be received. */
  warehouses: z.array(named),
  /** Whether the reader would need an admin to order it. */
  needsAdmin: z.boolean(),
  /** For finance only. */
  bill: z
    .object({
      id: z.string(),
      number: z.string().nullable(),
      dueDate: z.string(),
      status: z.enum(INVOICE_STATUSES),
    })
    .nullable(),
  company: z.object({ name: z.string(), npwp: z.string().nullable() }),
  steps: spendingSteps,
  decisionRight,
});

const choices = z.object({ threshold: z.number(), suppliers: z.array(z.string()) });

export type Purchase = z.output<typeof purchase>;

interface Request {
  id: string;
  companyId: string;
}

const target = (purchaseId: string, { companyId }: Pick<Request, 'companyId'>) => ({
  p_company: companyId,
  p_id: purchaseId,
});

const lineArguments = (lines: PurchaseForm['lines']) =>
  lines.map(({ product, qty, unitCost }) => ({ productId: product.id, qty, unitCost }));

export const fetchPurchases = (page: PageRequest, status?: PurchaseStatus) =>
  rpc('purchase_page', { ...pageArgs(page), p_status: status }, purchasePage);

export const fetchPurchase = (companyId: string, purchaseId: string) =>
  rpc('purchase_detail', target(purchaseId, { companyId }), purchase);

export const fetchPurchaseChoices = (companyId: string) =>
  rpc('purchase_choices', { p_company: companyId }, choices);

/** Resolves to how it then stands. */
export const savePurchase = (
  purchaseId: string,
  form: PurchaseForm & { isDraft: boolean },
  request: Request,
) =>
  rpc(
    'save_purchase',
    {
      ...target(purchaseId, request),
      p_request: request.id,
      p_supplier: form.supplier,
      p_date: form.date,
      p_note: form.note,
      p_lines: lineArguments(form.lines),
      p_order: !form.isDraft,
    },
    purchaseStatus,
  );

export const receivePurchase = (purchaseId: string, form: ReceiptForm, request: Request) =>
  rpc(
    'receive_purchase',
    {
      ...target(purchaseId, request),
      p_request: request.id,
      p_warehouse: form.warehouseId,
      p_bill_number: form.billNumber,
      p_due_date: form.dueDate,
      p_lines: lineArguments(form.lines),
    },
    saved,
  );

export const unreceivePurchase = (purchaseId: string, reason: string, request: Request) =>
  rpc(
    'unreceive_purchase',
    { ...target(purchaseId, request), p_request: request.id, p_reason: reason },
    saved,
  );

export const cancelPurchase = (purchaseId: string, reason: string, request: Request) =>
  rpc('cancel_purchase', { ...target(purchaseId, request), p_reason: reason }, saved);

export const deletePurchase = (purchaseId: string, request: Request) =>
  rpc('delete_purchase', target(purchaseId, request), saved);
