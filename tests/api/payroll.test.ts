import { randomUUID } from 'node:crypto';
import { dayAfter, dayOf } from '@domain/time';
import { giveAdvance } from '../support/advances';
import { addLabourer } from '../support/attendance';
import { newCompany, sql } from '../support/company';
import {
  concernsOf,
  draftPayroll,
  hoursOn,
  labourOf,
  runPayroll,
  setWage,
  storeShifts,
  workDays,
} from '../support/payroll';
import { clockIn, clockOut } from '../support/shifts';

const MARCH = ['2026-03-01', '2026-03-31'];
const DAY_ONE = '2026-03-02';

let company, admin, manager, worker;

async function setUp() {
  company = await newCompany();
  ({ admin, manager, worker } = company);
  await setWage(admin, worker);
}

describe('base pay at 150.000 a day and 25.000 an overtime hour', () => {
  let payroll;
  beforeAll(async () => {
    await setUp();
    payroll = await draftPayroll(admin, ...MARCH);
  });

  async function lineFor(days, hourly = 25_000) {
    const labourer = await addLabourer(company, 'Wagiman');
    await setWage(admin, labourer, 150_000, hourly);
    await storeShifts(
      labourer,
      days.flatMap((shifts, n) => shifts.map((hours) => hoursOn(dayAfter(DAY_ONE, n), hours))),
    );
    return { labourer, ...(await payroll.line(labourer)) };
  }

  test.each([
    [[['08:00-12:00', '13:00-18:00']], 175_000],
    [[['07:55-12:00', '13:00-17:05']], 154_167],
    [[['23:00-12:00']], 275_000],
    [[['08:00-16:00'], ['08:00-14:00'], ['08:00-20:00']], 550_000],
  ])('%j is %d', async (days, base) => {
    expect(await lineFor(days)).toMatchObject({ daysPresent: days.length, base, net: base });
  });

  test('overtime is rounded once, not by the day', async () => {
    const { overtimePay, days } = await lineFor(Array(3).fill(['08:00-16:01']));
    expect(overtimePay).toBe(1_250);
    expect(days.map((day) => day.overtimePay)).toEqual([417, 416, 417]);
  });

  test.each([
    [30, 1],
    [29, 0],
    [150, 3],
  ])('a minute at %d an hour rounds half up to %d', async (hourly, pay) => {
    expect(await lineFor([['08:00-16:01']], hourly)).toMatchObject({
      overtimePay: pay,
      net: 150_000 + pay,
    });
  });

  test('a raise prices only the days from its date', async () => {
    const { labourer } = await lineFor(Array(3).fill(['08:00-17:00']));
    await setWage(admin, labourer, 200_000, 30_000, '2026-03-04');
    expect((await payroll.line(labourer)).net).toBe(2 * 175_000 + 230_000);
  });
});

describe('a payroll', () => {
  beforeEach(setUp);

  const balances = async () =>
    sql(
      'select balance::int, status from cash_advances where member_id = $1 order by decided_at',
      worker.id,
    );

  test('repays an advance over two periods, oldest first, and a preview moves nothing', async () => {
    await setWage(admin, worker, 100_000);
    await giveAdvance(admin, worker, 400_000);
    await giveAdvance(admin, worker, 600_000);
    const outcomes = [];
    for (const [month, days] of [
      ['01', 7],
      ['02', 9],
      ['03', 9],
    ]) {
      await workDays(worker, `2026-${month}-01`, days);
      const payroll = await draftPayroll(admin, `2026-${month}-01`, `2026-${month}-28`);
      const before = await balances();
      const seen = await payroll.preview();
      expect(await balances()).toEqual(before);
      await payroll.finalize(seen);
      const [{ net, advanceLeft }] = await payroll.payslips();
      outcomes.push([net, advanceLeft, ...(await balances()).map(({ status }) => status)]);
    }
    expect(outcomes).toEqual([
      [0, 300_000, 'repaid', 'approved'],
      [600_000, 0, 'repaid', 'repaid'],
      [900_000, 0, 'repaid', 'repaid'],
    ]);
  });

  test('posts its net as cash, and tells each worker', async () => {
    await workDays(worker, DAY_ONE, 20);
    await giveAdvance(admin, worker, 500_000);
    const payroll = await draftPayroll(admin, ...MARCH);
    await payroll.adjust(worker, 100_000);
    await payroll.adjust(worker, -25_000);
    await payroll.adjust(manager, 750);
    await payroll.finalize();

    expect(
      await sql(
        `select direction, category, amount::int from cash_entries where source_id = $1`,
        payroll.id,
      ),
    ).toEqual([{ direction: 'out', category: 'payroll', amount: 2_575_750 }]);
    const slip = (await payroll.payslips()).find(({ memberId }) => memberId === worker.id);
    expect(
      await sql(
        `select member_id, body ->> 'id' as body, link from notifications where company_id = $1 and link like '/payslips/%' order by 2`,
        company.id,
      ),
    ).toMatchObject([
      {
        member_id: worker.id,
        body: 'Rp\u00a02.575.000 · 01/03–31/03/2026',
        link: `/payslips/${slip.id}`,
      },
      { member_id: manager.id, body: 'Rp\u00a0750 · 01/03–31/03/2026' },
    ]);
  });

  test('leaves nothing behind when its last step fails', async () => {
    // The net is more than a cash entry holds.
    await setWage(admin, worker, 999_999_999_999);
    await workDays(worker, DAY_ONE, 2);
    await giveAdvance(admin, worker, 500_000);
    const payroll = await draftPayroll(admin, ...MARCH);
    await expect(payroll.finalize()).rejects.toThrow('invalid');

    expect((await payroll.preview()).status).toBe('draft');
    expect(await payroll.payslips()).toEqual([]);
    expect(await balances()).toEqual([{ balance: 500_000, status: 'approved' }]);
    expect(
      await sql(
        `select from notifications where member_id = $1 and link like '/payslips/%'`,
        worker.id,
      ),
    ).toEqual([]);
  });

  test('marks a deduction above half the pay, which can be lowered but not raised', async () => {
    await workDays(worker, DAY_ONE, 4);
    await giveAdvance(admin, worker, 500_000);
    const payroll = await draftPayroll(admin, ...MARCH);
    await payroll.adjust(worker, 1);
    expect(await payroll.line(worker)).toMatchObject({
      advanceDeduction: 500_000,
      concerns: ['overHalf'],
    });

    await payroll.call('limit_deduction', { p_member: worker.id, p_amount: 550_000 });
    expect((await payroll.line(worker)).advanceDeduction).toBe(500_000);
    await expect(
      payroll.call('limit_deduction', { p_member: worker.id, p_amount: -1 }),
    ).rejects.toThrow('check constraint');

    await payroll.call('lower_deductions_to_half');
    expect((await payroll.line(worker)).concerns).toEqual([]);
    await payroll.finalize();
    expect(await payroll.payslips()).toMatchObject([
      { advanceDeduction: 300_000, advanceLeft: 200_000, net: 300_001 },
    ]);
  });

  test('points out short days and flags, and pays no voided shift', async () => {
    const [short, flagged] = await storeShifts(worker, [
      hoursOn(DAY_ONE, '08:00-11:59'),
      hoursOn('2026-03-03', '08:00-12:00'),
    ]);
    await sql(`update shifts set flags = '{outsideSite}' where id = $1`, flagged);
    const payroll = await draftPayroll(admin, ...MARCH);
    expect(await payroll.line(worker)).toMatchObject({
      net: 300_000,
      concerns: ['flagged', 'short'],
    });

    await manager.call('void_shift', {
      p_id: randomUUID(),
      p_shift: short,
      p_reason: 'Salah tekan',
    });
    expect(await concernsOf(payroll)).toEqual({ [worker.name]: ['flagged'] });
    await payroll.finalize();
    expect(await payroll.payslips()).toMatchObject([{ net: 150_000 }]);
  });

  test('waits for an auto-closed shift, a missing wage and a negative net, and names their lines', async () => {
    const forgotten = await clockIn(worker, hoursOn(DAY_ONE, '08:00-09:00').start);
    await workDays(manager, DAY_ONE, 1);
    const payroll = await draftPayroll(admin, ...MARCH);
    const fine = randomUUID();
    await payroll.adjust(admin, -1, { p_id: fine });
    expect(await concernsOf(payroll)).toEqual({
      [worker.name]: ['review'],
      [manager.name]: ['noWage'],
      [admin.name]: ['negative'],
    });
    expect((await payroll.line(worker)).net).toBe(150_000);

    await expect(payroll.finalize()).rejects.toThrow('payroll_needs_review');
    await manager.call('confirm_shift', { p_id: randomUUID(), p_shift: forgotten });
    await expect(payroll.finalize()).rejects.toThrow('payroll_wage_missing');
    await setWage(admin, manager, 0, 0);
    await expect(payroll.finalize()).rejects.toThrow('payroll_net_negative');
    await admin.call('remove_adjustment', { p_company: company.id, p_adjustment: fine });
    await payroll.finalize();
    expect((await payroll.payslips()).map(({ net }) => net).sort()).toEqual([0, 350_000]);
  });

  test('waits for its last day and for running shifts, and needs somebody to pay', async () => {
    const today = dayOf(Date.now(), 'WIB');
    const payroll = await draftPayroll(admin, dayAfter(today, -6), dayAfter(today, 2));
    await expect(payroll.finalize()).rejects.toThrow('period_not_over');
    await admin.call('save_payroll_period', {
      p_id: payroll.id,
      p_company: company.id,
      p_from: today,
      p_to: today,
    });
    await expect(payroll.finalize()).rejects.toThrow('payroll_empty');

    const shift = await clockIn(worker);
    await expect(payroll.finalize()).rejects.toThrow('payroll_shift_active');
    await clockOut(worker, shift);
    await payroll.finalize();
    expect(await payroll.payslips()).toMatchObject([{ net: 150_000 }]);
  });

  test('is refused if any figure changed since the preview', async () => {
    await workDays(worker, DAY_ONE, 2, '08:00-18:00');
    const payroll = await draftPayroll(admin, ...MARCH);
    for (const change of [
      () => workDays(worker, '2026-03-10', 1),
      () => setWage(admin, worker, 150_001),
      () => giveAdvance(admin, worker, 1),
      () => payroll.adjust(worker, 1),
      () => admin.call('choose_break', { p_company: company.id, p_minutes: 60 }),
    ]) {
      const seen = await payroll.preview();
      await change();
      await expect(payroll.finalize(seen)).rejects.toThrow('figures_changed');
    }
  });

  test('never overlaps another, and says what work lies before it', async () => {
    await workDays(worker, '2026-02-20', 3);
    const attempts = await Promise.allSettled([1, 2, 3].map(() => draftPayroll(admin, ...MARCH)));
    expect(attempts.map(({ reason }) => reason?.message).sort()).toEqual([
      'periods_overlap',
      'periods_overlap',
      undefined,
    ]);
    await expect(draftPayroll(admin, '2026-03-31', '2026-04-06')).rejects.toThrow(
      'periods_overlap',
    );
    await expect(draftPayroll(admin, '2026-05-02', '2026-05-01')).rejects.toThrow(
      'check constraint',
    );

    const march = attempts.find(({ value }) => value).value;
    expect((await march.preview()).skipped).toEqual({ from: '2026-02-20', to: '2026-02-22' });
    await draftPayroll(admin, '2026-02-01', '2026-02-25');
    expect((await march.preview()).skipped).toBeNull();
  });

  test('takes an adjustment once, with a reason, and only from an admin for their own line', async () => {
    const payroll = await draftPayroll(admin, ...MARCH);
    const p_id = randomUUID();
    await Promise.all([1, 2, 3].map(() => payroll.adjust(worker, 50_000, { p_id })));
    expect((await payroll.line(worker)).net).toBe(50_000);
    await expect(payroll.adjust(worker, 1, { p_reason: ' ' })).rejects.toThrow('check constraint');
    await expect(payroll.adjust(worker, 0)).rejects.toThrow('check constraint');

    await sql(
      `update members set permissions = permissions || '{payroll}' where id = $1`,
      manager.id,
    );
    const theirs = await draftPayroll(manager, '2026-04-01', '2026-04-30');
    await expect(theirs.adjust(manager, 1)).rejects.toThrow('own_wage');
    await expect(
      theirs.call('limit_deduction', { p_member: manager.id, p_amount: 0 }),
    ).rejects.toThrow('own_wage');
  });

  test('adds to a project’s cost by the hours on it, for those who may see labour', async () => {
    await storeShifts(worker, [
      hoursOn(DAY_ONE, '08:00-11:00', { projectId: company.project.id }),
      hoursOn(DAY_ONE, '11:00-17:00'),
    ]);
    expect(await labourOf(admin, company.project.id)).toBe(58_333);
    await runPayroll(admin, ...MARCH);
    await admin.call('choose_break', { p_company: company.id, p_minutes: 60 });
    expect(await labourOf(admin, company.project.id)).toBe(58_333);

    await workDays(worker, '2026-02-27', 1, '08:00-12:00', { projectId: company.project.id });
    await workDays(worker, '2026-04-01', 1, '08:00-08:00', { projectId: company.project.id });
    expect(await labourOf(manager, company.project.id)).toBeUndefined();
    await sql(
      `update members set permissions = permissions || '{finance}' where id = $1`,
      manager.id,
    );
    expect(await labourOf(manager, company.project.id)).toBe(358_333);
  });
});
