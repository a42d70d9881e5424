import fc from 'fast-check';
import { DAY, dayAfter, HOUR, MINUTE } from '@domain/time';
import { addLabourer } from '../support/attendance';
import { addMember, newCompany, sql } from '../support/company';
import { backdate, draftPayroll, labourOf, setWage, storeShifts } from '../support/payroll';
import { modelPayslip, total, ZONE_HOURS } from '../support/payroll-model';

const FIRST_DAY = '2026-02-20';
const PERIODS = 3;

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const exactly = (length, item) => fc.array(item, { minLength: length, maxLength: length });
const rates = { daily: between(1, 400_000), hourly: between(0, 60_000) };

const anyWorker = fc.record({
  firstWage: fc.record(rates),
  raises: fc.array(fc.record({ afterDays: between(1, 6), ...rates }), { maxLength: 3 }),
  // In seconds. Short rests make days of several shifts.
  shifts: exactly(
    26,
    fc.record({
      rest: fc.oneof(between(0, 5400), between(0, 100_000)),
      length: fc.oneof(between(1, 20_000), between(25_000, 57_600)),
      project: between(0, 3),
    }),
  ),
  periods: exactly(
    PERIODS,
    fc.record({
      advances: fc.array(between(1, 1_500_000), { maxLength: 2 }),
      adjustment: between(-200_000, 200_000),
      limit: fc.option(between(0, 500_000), { freq: 2 }),
    }),
  ),
});

const anyCompany = fc.record({
  breakMinutes: fc.constantFrom(0, 30, 60, 90),
  periods: exactly(
    PERIODS,
    fc.record({ days: between(2, 7), finalizedAtMinute: between(10, 1800) }),
  ),
  workers: exactly(5, anyWorker),
});

let owner;
beforeAll(async () => (owner = (await newCompany()).admin));

async function found(zone, breakMinutes) {
  const [company] = await sql(
    `insert into companies (name, timezone, unpaid_break_minutes) values ('PT Acak', $1, $2) returning id`,
    zone,
    breakMinutes,
  );
  await addMember(company.id, owner.name, 'admin', owner);
  const projects = await sql(
    `insert into projects (company_id, name) select $1, 'Proyek ' || n from generate_series(1, 3) n returning id`,
    company.id,
  );
  return {
    ...company,
    admin: { ...owner, companyId: company.id },
    projectIds: projects.map(({ id }) => id),
  };
}

async function hire(company, plan, midnight) {
  const member = await addLabourer(company, 'Wagiman');
  const wages = [{ from: FIRST_DAY, ...plan.firstWage }];
  for (const raise of plan.raises)
    wages.push({ ...raise, from: dayAfter(wages.at(-1).from, raise.afterDays) });
  for (const { daily, hourly, from } of wages)
    await setWage(company.admin, member, daily, hourly, from);

  let clock = midnight;
  const coming = plan.shifts.map(({ rest, length, project }) => ({
    start: (clock += rest * 1000),
    end: (clock += length * 1000),
    projectId: company.projectIds[project] ?? null,
  }));
  return { ...member, plan, wages, coming, shifts: [], balances: [] };
}

/** Gives the server a worker's part of a period, and resolves to what the rules say that it pays. */
async function work(worker, { advances, adjustment: wanted, limit }, { payroll, settings, until }) {
  const arrived = worker.coming.filter(({ start }) => start < until);
  worker.coming = worker.coming.slice(arrived.length);
  worker.shifts = [...worker.shifts.map((shift) => ({ ...shift, paid: true })), ...arrived];
  worker.balances.push(...advances);
  await storeShifts(worker, arrived);
  await sql(
    `insert into cash_advances (company_id, member_id, amount, balance, status, decided_at)
     select company_id, id, amount, amount, 'approved', now() + n * interval '1 microsecond'
     from members, unnest($2::bigint[]) with ordinality given (amount, n) where id = $1`,
    worker.id,
    advances,
  );

  const model = (adjustment) =>
    modelPayslip(settings, { ...worker, owed: total(worker.balances), adjustment, limit });
  const adjustment = Math.max(wanted, -model(0).figures.net) || 1;
  await payroll.adjust(worker, adjustment);
  if (limit !== null)
    await payroll.call('limit_deduction', { p_member: worker.id, p_amount: limit });

  const expected = model(adjustment);
  let repaying = expected.figures.advanceDeduction;
  worker.balances = worker.balances.map((balance) => {
    const repaid = Math.min(balance, repaying);
    repaying -= repaid;
    return balance - repaid;
  });
  return expected;
}

async function expectProjectShares(company, shares, paidBase) {
  const costs = await Promise.all(company.projectIds.map((id) => labourOf(company.admin, id)));
  company.projectIds.forEach((id, n) => {
    const exact = shares.filter(({ projectId }) => projectId === id).map(({ amount }) => amount);
    // A day is rounded, and then its split.
    expect(Math.abs(costs[n] - total(exact))).toBeLessThanOrEqual(2 * exact.length);
  });
  const [{ onNone }] = await sql(
    'select coalesce(sum(amount), 0)::int as "onNone" from private.labour_costs where company_id = $1 and project_id is null',
    company.id,
  );
  expect(total(costs) + onNone).toBe(paidBase);
  return costs;
}

test.each(Object.keys(ZONE_HOURS))(
  'in %s, payslips equal an independent calculation, and project shares add up to them',
  async (zone) => {
    let carriedDays = 0;
    const property = fc.asyncProperty(
      anyCompany,
      async ({ breakMinutes, periods, workers: plans }) => {
        const midnightOf = (day) => Date.parse(day) - ZONE_HOURS[zone] * HOUR;
        const company = await found(zone, breakMinutes);
        const workers = await Promise.all(
          plans.map((plan) => hire(company, plan, midnightOf(FIRST_DAY))),
        );
        const paid = [];
        let from = FIRST_DAY;

        for (const [n, { days, finalizedAtMinute }] of periods.entries()) {
          const to = dayAfter(from, days - 1);
          const finalizedAt = midnightOf(to) + finalizedAtMinute * MINUTE;
          const payroll = await draftPayroll(company.admin, from, to);
          const round = {
            payroll,
            settings: { zone, breakMinutes },
            until: Math.min(finalizedAt, midnightOf(to) + DAY),
          };
          const expected = await Promise.all(
            workers.map((worker) => work(worker, worker.plan.periods[n], round)),
          );

          const costsBefore = await Promise.all(
            company.projectIds.map((id) => labourOf(company.admin, id)),
          );
          await payroll.finalize();
          await backdate(payroll, finalizedAt);

          const payslips = await payroll.payslips();
          expect(
            workers.map(({ id }) => payslips.find(({ memberId }) => memberId === id)),
          ).toMatchObject(expected.map(({ figures }) => figures));
          for (const slip of payslips) {
            expect(total(slip.days.map((day) => day.wagePay + day.overtimePay))).toBe(slip.base);
            carriedDays += slip.days.filter(({ isCarried }) => isCarried).length;
          }
          const balances = await sql(
            'select member_id, balance::int from cash_advances where company_id = $1 order by decided_at',
            company.id,
          );
          for (const worker of workers) {
            expect(
              balances.filter((row) => row.member_id === worker.id).map(({ balance }) => balance),
            ).toEqual(worker.balances);
          }

          paid.push(...expected);
          const paidBase = total(paid.map(({ figures }) => figures.base));
          expect(
            await expectProjectShares(
              company,
              paid.flatMap(({ shares }) => shares),
              paidBase,
            ),
          ).toEqual(costsBefore);
          from = dayAfter(to, 1);
        }
      },
    );
    await fc.assert(property, { numRuns: Number(process.env.RUNS ?? 3), endOnFailure: true });
    expect(carriedDays).toBeGreaterThan(0);
  },
  300_000,
);
