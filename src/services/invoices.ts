import { z } from 'zod';
import { decimal } from '@domain/amounts';
import { requestStep } from '@domain/approvals/decision';
import { attachmentList } from '@domain/attachments';
import { cashCategory } from '@domain/cash';
import {
  INVOICE_KINDS,
  INVOICE_STATUSES,
  type InvoiceForm,
  type InvoiceKind,
  type InvoiceStatus,
  type NewPayment,
  PAYMENT_METHODS,
  type PaymentVoiding,
} from '@domain/invoices';
import { invoke, rpc, saved } from './call';
import { pageArgs, type PageRequest } from './pages';

const optionalWords = z.string().nullable();
const voiding = { voided: requestStep.nullable(), voidReason: optionalWords };
const project = z.object({ id: z.string(), name: z.string() });

export const outstanding = z.object({
  due: z.number(),
  overdue: z.number(),
  counts: z.object({ overdue: z.number(), partial: z.number(), unpaid: z.number() }),
});

const summary = z.object({
  id: z.string(),
  kind: z.enum(INVOICE_KINDS),
  number: optionalWords,
  party: z.string(),
  total: z.number(),
  paid: z.number(),
  date: z.string(),
  dueDate: z.string(),
  status: z.enum(INVOICE_STATUSES),
});

const payment = z.object({
  id: z.string(),
  amount: z.number(),
  date: z.string(),
  method: z.enum(PAYMENT_METHODS),
  note: optionalWords,
  recorded: requestStep,
  ...voiding,
});

const invoice = summary.extend({
  category: cashCategory,
  note: optionalWords,
  paymentNote: optionalWords,
  purchaseId: z.string().nullable(),
  company: z.object({ name: z.string(), npwp: optionalWords }),
  project: project.nullable(),
  files: attachmentList,
  lines: z.array(
    z.object({ description: z.string(), qty: decimal, unitPrice: z.number(), amount: z.number() }),
  ),
  payments: z.array(payment),
  ...voiding,
});

const invoicePage = z.object({ totals: outstanding, items: z.array(summary) });

const defaults = z.object({
  number: z.string(),
  paymentNote: optionalWords,
  projects: z.array(project.extend({ client: optionalWords })),
});

export type Outstanding = z.output<typeof outstanding>;
export type InvoiceSummary = z.output<typeof summary>;
export type Invoice = z.output<typeof invoice>;
export type Payment = z.output<typeof payment>;

export const fetchInvoices = (page: PageRequest, kind: InvoiceKind, status?: InvoiceStatus) =>
  rpc('invoice_list', { ...pageArgs(page), p_kind: kind, p_status: status }, invoicePage);

export const fetchInvoice = (companyId: string, id: string) =>
  rpc('invoice_detail', { p_company: companyId, p_id: id }, invoice);

export const fetchFinanceDefaults = (companyId: string) =>
  rpc('finance_defaults', { p_company: companyId }, defaults);

export const saveInvoice = (companyId: string, id: string, form: InvoiceForm) =>
  rpc(
    'save_invoice',
    {
      p_company: companyId,
      p_id: id,
      p_kind: form.kind,
      p_party: form.party,
      p_number: form.number || undefined,
      p_date: form.date,
      p_due_date: form.dueDate,
      p_project: form.projectId || undefined,
      p_note: form.note,
      ...(form.kind === 'bill'
        ? { p_total: form.total, p_category: form.category }
        : { p_lines: form.lines, p_payment_note: form.paymentNote }),
    },
    saved,
  );

export const voidInvoice = (companyId: string, id: string, reason: string) =>
  rpc('void_invoice', { p_company: companyId, p_id: id, p_reason: reason }, saved);

export const recordPayment = (request: NewPayment) => invoke('record-payment', request, saved);

export const voidPayment = (request: PaymentVoiding) => invoke('void-payment', request, saved);
