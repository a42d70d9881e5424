import fc from 'fast-check';
import { giveAdvance, voidAdvance } from '../support/advances';
import {
  addBill,
  addInvoice,
  cashFlow,
  pay,
  recordCash,
  voidCash,
  voidPayment,
} from '../support/cash';
import { newCompany, sql } from '../support/company';
import { decideExpense, submitExpense, voidExpense } from '../support/expenses';
import { inDays } from '../support/leave';

/** Each creates a source through the API, and returns the cash entry that it should cause. */
const CREATE_SOURCE = {
  async expense({ admin, worker }, { amount, date, projectId }) {
    const id = await submitExpense(worker, {
      p_amount: amount,
      p_date: date,
      p_project: projectId,
    });
    await Promise.all([decideExpense(admin, id), decideExpense(admin, id)]);
    return { id, direction: 'out', category: 'fuel', voidSource: voidExpense };
  },
  async advance({ admin, worker }, { amount }) {
    const id = await giveAdvance(admin, worker, amount);
    const fixedFields = { date: inDays(0), projectId: null };
    return { id, direction: 'out', category: 'advances', ...fixedFields, voidSource: voidAdvance };
  },
  async invoicePayment({ admin }, { amount, date, projectId }) {
    const invoiceId = await addInvoice(admin, 2 * amount, { p_project: projectId });
    const id = await pay(admin, invoiceId, amount, { date });
    return { id, direction: 'in', category: 'sales', voidSource: voidPayment };
  },
  async billPayment({ admin }, { amount, date, projectId }) {
    const billId = await addBill(admin, amount, { p_project: projectId });
    const id = await pay(admin, billId, amount, { date });
    return { id, direction: 'out', category: 'bills', voidSource: voidPayment };
  },
  async manual({ admin }, { amount, date, projectId }) {
    const id = await recordCash(admin, amount, { p_date: date, p_project: projectId });
    return { id, direction: 'in', category: 'capital', voidSource: voidCash };
  },
};

const dateArbitrary = fc.integer({ min: -100, max: 0 }).map(inDays);

const operationsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom(...Object.keys(CREATE_SOURCE)),
    amount: fc.integer({ min: 1, max: 2_000_000_000 }),
    date: dateArbitrary,
    hasProject: fc.boolean(),
    isVoided: fc.constantFrom(false, false, true),
  }),
  { minLength: 15, maxLength: 25 },
);

const periodsArbitrary = fc.array(
  fc.tuple(dateArbitrary, dateArbitrary).map((dates) => dates.sort()),
  { minLength: 10 },
);

const RUN_OPTIONS = { numRuns: Number(process.env.RUNS ?? 4), endOnFailure: true };

/** Runs the operations concurrently in a new company. A voided entry has an amount of 0. */
async function applyOperations(operations) {
  const company = await newCompany();
  const entries = await Promise.all(
    operations.map(async ({ kind, amount, date, hasProject, isVoided }) => {
      const input = { amount, date, projectId: hasProject ? company.project.id : null };
      const { voidSource, ...entry } = await CREATE_SOURCE[kind](company, input);
      if (isVoided) await voidSource(company.admin, entry.id);
      return { ...input, ...entry, amount: isVoided ? 0 : amount };
    }),
  );
  return { company, entries };
}

function sumBy(entries, getKey) {
  const totals = {};
  for (const entry of entries.filter(({ amount }) => amount !== 0)) {
    totals[getKey(entry)] = (totals[getKey(entry)] ?? 0) + entry.amount;
  }
  return totals;
}

function getFlows(entries) {
  const { in: inflow = 0, out: outflow = 0 } = sumBy(entries, ({ direction }) => direction);
  return { inflow, outflow, net: inflow - outflow };
}

test('cash entries equal their sources after random operations', () =>
  fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      const { company, entries } = await applyOperations(operations);

      const stored = await sql(
        'select source_id as id, sum(amount)::float8 as amount from cash_entries where company_id = $1 group by 1',
        company.id,
      );

      expect(sumBy(stored, ({ id }) => id)).toEqual(sumBy(entries, ({ id }) => id));
    }),
    RUN_OPTIONS,
  ));

test('the totals and breakdowns of any period equal the sums of its sources', () =>
  fc.assert(
    fc.asyncProperty(operationsArbitrary, periodsArbitrary, async (operations, periods) => {
      const { company, entries } = await applyOperations(operations);
      const getCategoryKey = (item) => `${item.direction} ${item.category}`;

      for (const [from, to] of periods) {
        const report = await cashFlow(company.admin, from, to);
        const inPeriod = entries.filter(({ date }) => date >= from && date <= to);

        expect(report.summary).toMatchObject({
          ...getFlows(inPeriod),
          opening: getFlows(entries.filter(({ date }) => date < from)).net,
          closing: getFlows(entries.filter(({ date }) => date <= to)).net,
        });
        expect(sumBy(report.categories, getCategoryKey)).toEqual(sumBy(inPeriod, getCategoryKey));
        expect(sumBy(report.projects, (item) => `${item.direction} ${item.id}`)).toEqual(
          sumBy(inPeriod, (entry) => `${entry.direction} ${entry.projectId}`),
        );
      }
    }),
    RUN_OPTIONS,
  ));
