import { cashEntryForm } from './cash.ts';
import { billForm, blankInvoice, invoiceForm } from './invoices.ts';

const problemsOf = (form, values) =>
  form.safeParse(values).error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`);

const invoice = { ...blankInvoice('invoice', '2027-01-07'), party: 'CV Sinar', number: '1' };

test('a bill needs only its supplier and total', () => {
  const bill = { ...blankInvoice('bill', '2027-01-07'), party: ' TB Jaya ', total: '1,5jt' };
  expect(billForm.parse(bill)).toMatchObject({ party: 'TB Jaya', total: 1_500_000 });
});

test('every problem of a form is named at once', () => {
  expect(problemsOf(invoiceForm, { ...invoice, number: ' ', dueDate: '2027-01-06' })).toEqual([
    'number required',
    'lines.0.unitPrice required',
    'lines.0.description required',
    'dueDate dueBeforeDate',
  ]);
  const entry = { direction: 'in', category: 'other', date: '2027-01-07', projectId: '' };
  expect(problemsOf(cashEntryForm, { ...entry, amount: 'banyak', note: ' ' })).toEqual([
    'amount rupiah',
    'note cashNeedsNote',
  ]);
});

test.each([
  ['0,0001', '1', ['lines aboveZero']],
  ['2', '500 miliar', ['lines tooMuch']],
  ['x', '1', ['lines.0.qty quantity']],
  ['1', '999.999.999.999', undefined],
])('%s at %s gives %j', (qty, unitPrice, problems) => {
  const lines = [{ description: 'Cor', qty, unitPrice }];
  expect(problemsOf(invoiceForm, { ...invoice, lines })).toEqual(problems);
});
