import fc from 'fast-check';
import { dayAfter } from '@domain/time';
import { withDatabase } from '../../dev/supabase/access';
import {
  advanceOf,
  askAdvance,
  cashOf,
  decideAdvance,
  giveAdvance,
  voidAdvance,
} from '../support/advances';
import { addLabourer } from '../support/attendance';
import { local, newCompany, sql } from '../support/company';
import { draftPayroll, runPayroll, setWage, workDays } from '../support/payroll';

let company, admin, manager, worker;

beforeEach(async () => {
  company = await newCompany();
  ({ admin, manager, worker } = company);
  await setWage(admin, worker, 100_000);
});

const myPay = (member) => member.call('my_pay', { p_company: company.id });

test('My pay follows an advance through two paydays, and into the next period', async () => {
  const id = await giveAdvance(manager, worker, 1_000_000);
  await workDays(worker, '2024-12-01', 7);
  await workDays(worker, '2025-01-01', 9);
  await workDays(worker, '2025-02-01', 2, '08:00-17:30');
  await setWage(admin, worker, 120_000, 25_000, '2025-02-02');

  await runPayroll(admin, '2024-12-01', '2024-12-31');
  expect((await myPay(worker)).standing.owed).toBe(300_000);
  expect((await advanceOf(admin, id)).mayVoid).toBe(false);
  await expect(voidAdvance(admin, id)).rejects.toThrow('advance_not_voidable');

  await runPayroll(admin, '2025-01-01', '2025-01-31');
  expect(await myPay(worker)).toMatchObject({
    wage: { daily: 120_000 },
    earned: {
      from: '2025-02-01',
      base: 295_000,
      days: [{ wagePay: 100_000 }, { wagePay: 120_000 }],
    },
    standing: { owed: 0 },
    advances: [{ deducted: 300_000 }, { deducted: 700_000 }, { id, status: 'repaid' }],
    payslips: [{ net: 600_000 }, { net: 0 }],
  });
  expect((await advanceOf(worker, id)).repayments).toMatchObject([
    { to: '2025-01-31', amount: 300_000 },
    { to: '2024-12-31', amount: 700_000 },
  ]);

  const payslips = (p_year?) => worker.call('my_payslips', { p_company: company.id, p_year });
  expect(await payslips()).toMatchObject({ years: [2025, 2024], items: [{ daysPresent: 9 }] });
  expect((await payslips(2024)).items).toMatchObject([{ daysPresent: 7 }]);

  // An approval that is sent again long afterwards revives nothing.
  await decideAdvance(manager, id);
  expect((await myPay(worker)).standing.owed).toBe(0);
  expect(await cashOf(id)).toHaveLength(1);
});

test('payroll repays any advances in the order of their approval, to the rupiah', async () => {
  const amount = fc.oneof(fc.constantFrom(100_000, 200_000), fc.integer({ min: 1, max: 400_000 }));
  const crew = fc.sample(
    fc.record({ wage: amount, advances: fc.array(amount, { maxLength: 5 }) }),
    20,
  );
  const paydays = [0, 1, 2].map((days) => dayAfter('2025-03-03', days));

  for (const person of crew) {
    Object.assign(person, await addLabourer(company, 'Tukang'));
    await setWage(admin, person, person.wage);
    await workDays(person, paydays[0], paydays.length);
    await sql(
      `insert into cash_advances (company_id, member_id, amount, balance, status, requested_at, decided_at)
       select $1, $2, amount, amount, 'approved', now() - n * interval '1h', now() + n * interval '1s'
       from unnest($3::bigint[]) with ordinality given (amount, n)`,
      company.id,
      person.id,
      person.advances,
    );
  }

  for (const [index, day] of paydays.entries()) {
    await runPayroll(admin, day, day);
    const rows = await sql(
      `select member_id, balance::integer, status,
         (select coalesce(sum(amount), 0)::integer from advance_repayments where advance_id = a.id) as repaid
       from cash_advances a where company_id = $1 order by decided_at`,
      company.id,
    );
    for (const { id, wage, advances } of crew) {
      let earned = wage * (index + 1);
      const expected = advances.map((given) => {
        const repaid = Math.min(given, earned);
        earned -= repaid;
        return { repaid, balance: given - repaid, status: repaid < given ? 'approved' : 'repaid' };
      });
      expect(rows.filter(({ member_id }) => member_id === id)).toMatchObject(expected);
    }
  }
});

describe('while a payroll is finalized', () => {
  let payroll, seen, given, asked;

  beforeEach(async () => {
    await workDays(worker, '2025-01-01', 9);
    given = await giveAdvance(manager, worker, 200_000);
    asked = await askAdvance(worker, 300_000);
    payroll = await draftPayroll(admin, '2025-01-01', '2025-01-31');
    seen = await payroll.preview();
  });

  /** Commits the admin's `call` only once `rival` is waiting for it. Gives the rival's outcome. */
  const race = (call, values, rival) =>
    withDatabase(local, async (db) => {
      await db.query('begin');
      await db.query(`select ${call}`, [admin.userId, company.id, ...values]);
      const outcome = rival().then(
        () => 'done',
        (error) => error.message,
      );
      const waiting =
        'select from pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))';
      const hasArrived = async () => (await db.query(waiting)).rowCount;
      while (!(await Promise.race([outcome, hasArrived()])))
        await db.query('select pg_sleep(0.01)');
      await db.query('commit');
      return outcome;
    });

  const duringPayroll = (rival) =>
    race('finalize_payroll($1, $2, $3, $4)', [payroll.id, seen.fingerprint], rival);

  test('a void that comes second is refused', async () => {
    expect(await duringPayroll(() => voidAdvance(manager, given))).toBe('advance_not_voidable');
    expect(await cashOf(given)).toHaveLength(1);
  });

  test('an approval that comes second is left for the next payday', async () => {
    expect(await duringPayroll(() => decideAdvance(manager, asked))).toBe('done');
    expect(await myPay(worker)).toMatchObject({
      standing: { owed: 300_000 },
      payslips: [{ net: 700_000 }],
    });
  });

  test('a void that comes first stops it, so that nothing voided is taken from pay', async () => {
    const finalize = () => payroll.finalize(seen);
    expect(await race(`void_advance($1, $2, $3, 'Salah')`, [given], finalize)).toBe(
      'figures_changed',
    );
    await payroll.finalize();
    expect((await myPay(worker)).payslips).toMatchObject([{ net: 900_000 }]);
  });
});
