import { useQueryClient } from '@tanstack/react-query';
import { invalidateReads } from '@/context/invalidate';
import {
  fetchFinanceDefaults,
  fetchInvoice,
  fetchInvoices,
  type Invoice,
  recordPayment,
  saveInvoice,
  voidInvoice,
  voidPayment,
} from '@/services/invoices';
import type { InvoiceForm, InvoiceKind, InvoiceStatus, PaymentForm } from '@domain/invoices';
import { Refusal } from '@domain/refusal';
import { useAttach } from './attachments';
import { useRead, useWrite } from './data';
import { usePagedList } from './pages';

export type { Invoice, InvoiceSummary, Outstanding, Payment } from '@/services/invoices';

export const useInvoices = (kind: InvoiceKind, search: string, status?: InvoiceStatus) =>
  usePagedList(['invoices', kind, status], search, (page) => fetchInvoices(page, kind, status));

export const useInvoice = (id: string) =>
  useRead(['invoice', id], (companyId) => fetchInvoice(companyId, id));

export const useFinanceDefaults = () => useRead(['finance-defaults'], fetchFinanceDefaults);

/** Saves an invoice or a bill, and resolves to its id. */
export function useSaveInvoice(invoiceId?: string) {
  const attach = useAttach();
  return useWrite(async (form: InvoiceForm, request) => {
    const id = invoiceId ?? request.id;
    await saveInvoice(request.companyId, id, form);
    await attach({ parent: { type: 'invoice', id }, files: form.files });
    return id;
  });
}

export const useVoidInvoice = (id: string) =>
  useWrite((reason: string, { companyId }) => voidInvoice(companyId, id, reason));

export function useRecordPayment({ id: invoiceId, paid: paidBefore }: Invoice) {
  const client = useQueryClient();
  return useWrite((form: PaymentForm, request) =>
    recordPayment({ ...form, ...request, invoiceId, paidBefore }).catch(async (error: unknown) => {
      // So that the refusal stands beside what is really left to pay.
      if (error instanceof Refusal) await invalidateReads(client);
      throw error;
    }),
  );
}

export const useVoidPayment = (id: string) =>
  useWrite((reason: string, { companyId }) => voidPayment({ companyId, id, reason }));
