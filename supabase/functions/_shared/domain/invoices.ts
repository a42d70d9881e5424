import { z } from 'zod';
import { costOf, MOST_RUPIAH, quantityField, rupiah, rupiahField } from './amounts.ts';
import { pickedFiles } from './attachments.ts';
import { Constants, type Enums } from './database.types.ts';
import { EXPENSE_CATEGORIES } from './expense-categories.ts';
import { day, name, optionalText, requiredText } from './fields.ts';
import { type Day, dayAfter } from './time.ts';

export type InvoiceKind = Enums<'invoice_kind'>;
export type InvoiceStatus = Enums<'invoice_status'>;

export const INVOICE_KINDS = Constants.public.Enums.invoice_kind;
export const INVOICE_STATUSES = Constants.public.Enums.invoice_status;
export const PAYMENT_METHODS = Constants.public.Enums.payment_method;
export const BILL_CATEGORIES = ['bills', ...EXPENSE_CATEGORIES] as const;

export const MOST_LINES = 50;
const USUAL_TERM_DAYS = 14;

export const pricedLine = z.object({ qty: quantityField, unitPrice: rupiahField });

export const totalOf = (lines: z.output<typeof pricedLine>[]) =>
  lines.reduce((sum, { qty, unitPrice }) => sum + costOf(qty, unitPrice), 0);

const onceRead = (error: string) => ({
  error,
  when: ({ issues }: { issues: unknown[] }) => issues.length === 0,
});

const lines = z
  .array(pricedLine.extend({ description: requiredText.max(200, 'itemTooLong') }))
  .max(MOST_LINES)
  .refine((read) => totalOf(read) > 0, onceRead('aboveZero'))
  .refine((read) => totalOf(read) <= MOST_RUPIAH, onceRead('tooMuch'));

const number = z.string().trim().max(40, 'invoiceNumberTooLong');
const dates = z.object({ date: day, dueDate: day });

const eitherKind = dates
  .extend({ party: name, projectId: z.string(), note: optionalText, files: pickedFiles })
  .refine(({ date, dueDate }) => date <= dueDate, {
    path: ['dueDate'],
    error: 'dueBeforeDate',
    when: ({ value }) => dates.safeParse(value).success,
  });

export const billForm = eitherKind.safeExtend({
  kind: z.literal('bill'),
  number,
  total: rupiahField,
  category: z.enum(BILL_CATEGORIES),
});

export const invoiceForm = z.discriminatedUnion('kind', [
  billForm,
  eitherKind.safeExtend({
    kind: z.literal('invoice'),
    number: number.min(1, 'required'),
    lines,
    paymentNote: optionalText,
  }),
]);

export type InvoiceInput = z.input<typeof invoiceForm>;
export type InvoiceForm = z.output<typeof invoiceForm>;

export const BLANK_LINE = { description: '', qty: '1', unitPrice: '' };

/** What the form of either kind starts from. */
export const blankInvoice = <Kind extends InvoiceKind>(kind: Kind, today: Day) => ({
  kind,
  party: '',
  number: '',
  date: today,
  dueDate: dayAfter(today, USUAL_TERM_DAYS),
  total: '',
  category: BILL_CATEGORIES[0],
  lines: [BLANK_LINE],
  projectId: '',
  note: '',
  paymentNote: '',
  files: [],
});

export const paymentForm = z.object({
  amount: rupiahField,
  date: day,
  method: z.enum(PAYMENT_METHODS),
  note: optionalText,
});

const request = { companyId: z.guid(), id: z.guid() };

export const newPayment = paymentForm.extend({
  ...request,
  invoiceId: z.guid(),
  amount: rupiah.positive(),
  paidBefore: rupiah,
});

export const paymentVoiding = z.object({ ...request, reason: requiredText });

export type PaymentForm = z.output<typeof paymentForm>;
export type NewPayment = z.output<typeof newPayment>;
export type PaymentVoiding = z.output<typeof paymentVoiding>;

export const remainingOn = (invoice: { total: number; paid: number; status: InvoiceStatus }) =>
  invoice.status === 'void' ? 0 : invoice.total - invoice.paid;
