import { randomUUID } from 'node:crypto';
import { giveAdvance } from '../support/advances';
import {
  addInvoice,
  cashEntries,
  cashFlow,
  outcomeOf,
  pay,
  recordCash,
  voidCash,
} from '../support/cash';
import { newCompany, sql } from '../support/company';
import { decideExpense, submitExpense } from '../support/expenses';
import { inDays } from '../support/leave';
import { runPayroll, setWage, workDays } from '../support/payroll';

let company, admin;

beforeEach(async () => {
  company = await newCompany();
  admin = company.admin;
});

test('an entry that is dated back moves every later balance', async () => {
  await recordCash(admin, 500, { p_date: '2025-03-01' });
  await recordCash(admin, 30, { p_date: '2025-02-28', p_direction: 'out' });
  await recordCash(admin, 1000, { p_date: '2025-01-31', p_category: 'opening' });

  const summary = async (from, to) => (await cashFlow(admin, from, to)).summary;
  expect(await summary('2025-02-01', '2025-02-28')).toMatchObject({
    opening: 1000,
    inflow: 0,
    outflow: 30,
    net: -30,
    closing: 970,
  });
  expect(await summary('2025-01-01', '2025-01-30')).toMatchObject({ opening: 0, closing: 0 });
  expect(await summary('2025-06-01', '2025-06-30')).toMatchObject({ opening: 1470, closing: 1470 });
});

test.each([`update cash_entries set date = '2025-01-01'`, 'delete from cash_entries'])(
  'the database owner cannot run "%s"',
  async (statement) => {
    await recordCash(admin, 500);

    await expect(sql(`${statement} where company_id = $1`, company.id)).rejects.toThrow(
      'append-only',
    );
  },
);

test('a manual entry is posted once and reversed once', async () => {
  const p_id = randomUUID();
  await Promise.all([1, 2, 3].map(() => recordCash(admin, 5000, { p_id })));
  await expect(recordCash(admin, 6000, { p_id })).rejects.toThrow('cash_differs');
  await expect(voidCash(admin, p_id, ' ')).rejects.toThrow();
  await Promise.all([1, 2, 3].map(() => voidCash(admin, p_id)));

  expect((await cashEntries(admin)).items).toMatchObject([
    { amount: -5000, standing: 'reversal', note: 'Salah ketik' },
    { amount: 5000, standing: 'reversed' },
  ]);
  expect(await cashFlow(admin)).toMatchObject({
    summary: { inflow: 0, closing: 0 },
    categories: [],
  });
});

test('a manual entry cannot stand in for another source, or undo one', async () => {
  const payment = await pay(admin, await addInvoice(admin, 1000), 1000);
  const outcomes = await Promise.all(
    [
      recordCash(admin, 1000, { p_category: 'payroll' }),
      recordCash(admin, 0),
      recordCash(admin, -1000),
      voidCash(admin, payment),
      recordCash(admin, 1000, { p_date: inDays(1) }),
    ].map(outcomeOf),
  );
  expect(outcomes).toEqual([...Array(4).fill('invalid'), 'cash_date']);
  expect((await cashEntries(admin)).items).toHaveLength(1);
});

test('each entry names its source, is found by its words, and forgets a deleted member', async () => {
  const { worker, project } = company;
  const expense = await submitExpense(worker, { p_note: 'Solar genset', p_project: project.id });
  await decideExpense(admin, expense);
  const advance = await giveAdvance(admin, worker, 100_000);
  await setWage(admin, worker);
  await workDays(worker, '2025-03-03', 2);
  const payroll = await runPayroll(admin, '2025-03-03', '2025-03-09');
  const invoice = await addInvoice(admin, 900_000, { p_number: 'INV-7' });
  await pay(admin, invoice, 400_000);

  expect(await cashEntries(admin)).toMatchObject({
    inflow: 400_000,
    outflow: 385_000,
    items: [
      { source: 'invoice', sourceId: invoice, party: 'CV Sinar Niaga', number: 'INV-7' },
      { source: 'payroll', sourceId: payroll.id, amount: 200_000, period: { to: '2025-03-09' } },
      { source: 'advance', sourceId: advance, party: worker.name },
      { source: 'expense', sourceId: expense, party: worker.name, note: 'Solar genset' },
    ],
  });

  const found = async (filter) =>
    (await cashEntries(admin, filter)).items.map(({ source }) => source);
  expect(await found({ p_search: 'genset BUDI' })).toEqual(['expense']);
  expect(await found({ p_search: 'budi', p_offset: 1 })).toEqual(['expense']);
  expect(await found({ p_search: 'inv-7' })).toEqual(['invoice']);
  expect(await found({ p_search: '%' })).toEqual([]);
  expect(await found({ p_project: 'none', p_direction: 'out' })).toEqual(['payroll', 'advance']);
  expect(await found({ p_offset: 1, p_limit: 2 })).toEqual(['payroll', 'advance']);

  await admin.invoke('delete-member', { companyId: company.id, memberId: worker.id });
  const afterwards = await cashEntries(admin);
  expect(afterwards.outflow).toBe(385_000);
  expect(JSON.stringify(afterwards)).not.toContain('Budi');
});
