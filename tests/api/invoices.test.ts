import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { costOf } from '@domain/amounts';
import {
  addBill,
  addInvoice,
  cashEntries,
  cashFlow,
  invoiceOf,
  outcomeOf,
  pay,
  voidInvoice,
  voidPayment,
} from '../support/cash';
import { addMember, newCompany } from '../support/company';
import { inDays } from '../support/leave';
import { attach, bucketOf } from '../support/projects';

let company, admin;

beforeEach(async () => {
  company = await newCompany();
  admin = company.admin;
});

const call = (fn, args = {}) => admin.call(fn, { p_company: company.id, ...args });
const amountsPosted = async () => (await cashEntries(admin)).items.map(({ amount }) => amount);
const dueIn = (days) => ({ p_date: inDays(-60), p_due_date: inDays(days) });

test('two users paying 1.000.000 in full at once make one payment and one cash entry', async () => {
  const colleague = await addMember(company.id, 'Lina Hartono', 'admin');
  await colleague.client();
  const id = await addInvoice(admin, 1_000_000);
  const outcomes = await Promise.all(
    [admin, colleague].map((payer) => outcomeOf(pay(payer, id, 1_000_000, { paidBefore: 0 }))),
  );
  expect(outcomes.sort()).toEqual(['paid_meanwhile', 'saved']);
  expect(await invoiceOf(admin, id)).toMatchObject({ status: 'paid', payments: [{}] });
  expect(await amountsPosted()).toEqual([1_000_000]);
});

test('an invoice of 200.000 refuses 200.001, and is paid by 200.000', async () => {
  const id = await addInvoice(admin, 200_000);
  await expect(pay(admin, id, 200_001)).rejects.toThrow('more_than_due');
  await pay(admin, id, 200_000);
  await expect(pay(admin, id, 1)).rejects.toThrow('more_than_due');
  expect((await invoiceOf(admin, id)).status).toBe('paid');
});

test('a part is paid once, whether it is sent twice at once, again later, or from a new form', async () => {
  const bill = await addBill(admin, 1_000_000, {
    p_category: 'rent',
    p_project: company.project.id,
  });
  const same = { id: randomUUID(), paidBefore: 0 };
  await Promise.all([1, 2, 3].map(() => pay(admin, bill, 400_000, same)));
  await pay(admin, bill, 400_000, same);
  await expect(pay(admin, bill, 300_000, same)).rejects.toThrow('cash_differs');
  await expect(pay(admin, bill, 400_000, { paidBefore: 0 })).rejects.toThrow('paid_meanwhile');

  expect((await cashEntries(admin)).items).toMatchObject([
    {
      direction: 'out',
      amount: 400_000,
      category: 'rent',
      project: 'Ruko Cibubur',
      sourceId: bill,
    },
  ]);
});

test('a payment needs the permission, whole rupiah and a day that has come', async () => {
  const id = await addInvoice(admin, 1_000_000);
  const payment = await pay(admin, id, 1000);
  const outcomes = await Promise.all(
    [
      pay(company.manager, id, 1000, { paidBefore: 1000 }),
      voidPayment(company.manager, payment),
      ...[0, -1000, 0.5, '1000'].map((amount) => pay(admin, id, amount)),
      voidPayment(admin, payment, ' '),
      pay(admin, id, 1000, { date: inDays(1) }),
    ].map(outcomeOf),
  );
  expect(outcomes).toEqual(['forbidden', 'forbidden', ...Array(5).fill('invalid'), 'cash_date']);
  expect(await amountsPosted()).toEqual([1000]);
});

test('what has a payment is neither changed nor voided until the payment is', async () => {
  const id = await addInvoice(admin, 900_000);
  await addInvoice(admin, 1_000_000, { p_id: id });
  const payment = await pay(admin, id, 400_000, { date: inDays(-40) });
  await expect(addInvoice(admin, 500_000, { p_id: id })).rejects.toThrow('invoice_locked');
  await expect(voidInvoice(admin, id)).rejects.toThrow('has_payments');

  await Promise.all([voidPayment(admin, payment), voidPayment(admin, payment)]);
  expect(await invoiceOf(admin, id)).toMatchObject({
    status: 'unpaid',
    total: 1_000_000,
    lines: [{ amount: 1_000_000 }],
    payments: [{ voidReason: 'Giro ditolak', voided: { by: admin.name } }],
  });
  expect(await amountsPosted()).toEqual([-400_000, 400_000]);
  expect((await cashFlow(admin, inDays(-40))).summary).toMatchObject({ inflow: 0, outflow: 0 });

  await expect(voidInvoice(admin, id, '')).rejects.toThrow();
  await voidInvoice(admin, id);
  await expect(pay(admin, id, 1000)).rejects.toThrow('invoice_void');
  await expect(addInvoice(admin, 500_000, { p_id: id })).rejects.toThrow('invoice_locked');
});

test('the longest overdue comes first, and nothing is overdue on its due date', async () => {
  const add = (p_number, days) => addInvoice(admin, 1000, { p_number, ...dueIn(days) });
  await pay(admin, await add('settled', -50), 1000);
  await pay(admin, await add('later', 9), 100);
  await add('today', 0);
  await pay(admin, await add('yesterday', -1), 400);
  await add('100%_late', -30);
  await voidInvoice(admin, await add('mistake', -40));
  await addBill(admin, 7000, dueIn(-2));

  const list = (args) => call('invoice_list', { p_kind: 'invoice', ...args });
  const shown = async (args = {}) =>
    (await list(args)).items.map(({ number, status }) => `${number} ${status}`);
  const all = await shown();
  expect(all).toEqual([
    '100%_late overdue',
    'yesterday overdue',
    'today unpaid',
    'later partial',
    'mistake void',
    'settled paid',
  ]);
  expect(await shown({ p_offset: 3, p_limit: 2 })).toEqual(all.slice(3, 5));
  expect(await shown({ p_status: 'paid' })).toEqual(['settled paid']);
  expect(await shown({ p_search: 'SINAR %_' })).toEqual(['100%_late overdue']);
  expect((await list({ p_status: 'void' })).totals).toEqual({
    due: 3500,
    overdue: 1600,
    counts: { overdue: 2, partial: 1, unpaid: 1 },
  });
  expect(await call('money_overview')).toMatchObject({
    month: { inflow: 1500 },
    invoice: { due: 3500 },
    bill: { due: 7000, overdue: 7000 },
  });
});

test('numbers follow the last one, in whatever way the company writes them', async () => {
  const suggested = async () => (await call('finance_defaults')).number;
  expect(await suggested()).toBe('INV-0001');
  for (const [last, next] of [
    ['INV-0002', 'INV-0003'],
    ['inv-0001', 'inv-0003'],
    ['INV-9999', 'INV-10000'],
    ['INV-2026', 'INV-2027'],
    ['041/INV/KBN/I/2027', '042/INV/KBN/I/2027'],
    ['009/INV/01/2027', '010/INV/01/2027'],
    ['INV/2027/01/0099', 'INV/2027/01/0100'],
    ['F20270107-01', 'F20270107-02'],
    ['Termin', 'Termin-2'],
  ]) {
    await addInvoice(admin, 1000, { p_number: last });
    expect(await suggested()).toBe(next);
  }
});

test('an invoice’s number is used once, and a bill’s once for each supplier', async () => {
  const twice = (add, ...both) =>
    Promise.all(both.map((args) => outcomeOf(add(admin, 1000, args)))).then((all) => all.sort());
  const numbers = [{ p_number: 'A-1' }, { p_number: 'a-1' }];
  expect(await twice(addInvoice, ...numbers)).toEqual(['invoice_number_taken', 'saved']);
  expect(await twice(addBill, ...numbers)).toEqual(['bill_exists', 'saved']);
  expect(await twice(addBill, { ...numbers[0], p_party: 'UD Lain' }, {})).toEqual([
    'saved',
    'saved',
  ]);
});

test('the form prices a line as the database does', async () => {
  const qty = fc.integer({ min: 1, max: 99_999_999 }).map((n) => (n / 10_000).toFixed(4));
  const lines = fc.sample(
    fc.record({
      description: fc.constant('Cor'),
      qty,
      unitPrice: fc.integer({ min: 1, max: 1e6 }),
    }),
    { numRuns: 50, examples: [{ description: 'Half', qty: '1.005', unitPrice: 100 }] },
  );
  const invoice = await invoiceOf(admin, await addInvoice(admin, 0, { p_lines: lines }));
  const amounts = lines.map((line) => costOf(line.qty, line.unitPrice));
  expect(amounts[0]).toBe(101);
  expect(invoice.lines.map(({ amount }) => amount)).toEqual(amounts);
  expect(invoice.total).toBe(amounts.reduce((sum, amount) => sum + amount));
});

test('a bill’s files are for finance alone', async () => {
  const id = await addBill(admin, 1000);
  const { path } = await attach(admin, 'invoice', id);
  expect((await invoiceOf(admin, id)).files).toMatchObject([{ path }]);
  expect((await (await bucketOf(company.manager)).createSignedUrl(path, 60)).data).toBeNull();
  await expect(attach(company.manager, 'invoice', id)).rejects.toThrow('forbidden');
});
