import { randomUUID } from 'node:crypto';
import { inDays } from './leave';

const call = (member, fn, args = {}) => member.call(fn, { p_company: member.companyId, ...args });

async function create(member, fn, args) {
  const request = { p_id: randomUUID(), p_date: inDays(0), ...args };
  await call(member, fn, request);
  return request.p_id;
}

/** An invoice of one line, due in two weeks unless told otherwise. Gives its id. */
export const addInvoice = (member, total, differences = {}) =>
  create(member, 'save_invoice', {
    p_kind: 'invoice',
    p_party: 'CV Sinar Niaga',
    p_number: randomUUID().slice(0, 8),
    p_due_date: inDays(14),
    p_lines: [{ description: 'Termin 1', qty: '1', unitPrice: total }],
    ...differences,
  });

export const addBill = (member, p_total, differences = {}) =>
  create(member, 'save_invoice', {
    p_kind: 'bill',
    p_party: 'TB Sumber Jaya',
    p_due_date: inDays(14),
    p_total,
    ...differences,
  });

export const invoiceOf = (member, p_id) => call(member, 'invoice_detail', { p_id });

export const voidInvoice = (member, p_id, p_reason = 'Salah klien') =>
  call(member, 'void_invoice', { p_id, p_reason });

/** Pays as somebody who has just looked at the invoice. Gives the payment's id. */
export async function pay(member, invoiceId, amount, differences = {}) {
  const payment = {
    companyId: member.companyId,
    id: randomUUID(),
    invoiceId,
    amount,
    date: inDays(0),
    method: 'transfer',
    note: '',
    paidBefore: differences.paidBefore ?? (await invoiceOf(member, invoiceId)).paid,
    ...differences,
  };
  await member.invoke('record-payment', payment);
  return payment.id;
}

export const voidPayment = (member, id, reason = 'Giro ditolak') =>
  member.invoke('void-payment', { companyId: member.companyId, id, reason });

/** Capital put in today, unless told otherwise. */
export const recordCash = (member, p_amount, differences = {}) =>
  create(member, 'record_cash', {
    p_direction: 'in',
    p_category: 'capital',
    p_amount,
    ...differences,
  });

export const voidCash = (member, p_id, p_reason = 'Salah ketik') =>
  call(member, 'void_cash', { p_id, p_reason });

export const cashFlow = (member, p_from = inDays(0), p_to = inDays(0)) =>
  call(member, 'cash_flow', { p_from, p_to });

export const cashEntries = (member, filter = {}) =>
  call(member, 'cash_entry_list', { p_from: inDays(-365), p_to: inDays(0), ...filter });

/** "saved", or the code of the refusal. */
export const outcomeOf = (attempt) =>
  attempt.then(
    () => 'saved',
    ({ message }) => message,
  );
