import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { dayAfter, dayOf, HOUR, MINUTE } from '@domain/time';
import { withDatabase } from '../../dev/supabase/access';
import { giveAdvance } from '../support/advances';
import { addMissedShift } from '../support/attendance';
import { local, newCompany, sql } from '../support/company';
import {
  backdate,
  concernsOf,
  draftPayroll,
  hoursOn,
  runPayroll,
  setWage,
  storeShifts,
  workDays,
} from '../support/payroll';
import { SITE } from '../support/places';
import { clockIn, clockOut, shiftsOf } from '../support/shifts';

const MARCH = ['2026-03-01', '2026-03-31'];
const APRIL = ['2026-04-01', '2026-04-30'];
const PAID = hoursOn('2026-03-02', '08:00-17:00', { status: 'closedByManager' });
const MISSED = hoursOn('2026-03-10', '08:00-18:00');
const TOO_LATE = { refusal: 'shift_after_payroll' };

let company, admin, manager, worker, shift, march;

beforeEach(async () => {
  company = await newCompany();
  ({ admin, manager, worker } = company);
  await setWage(admin, worker);
  [shift] = await storeShifts(worker, [PAID]);
  march = await draftPayroll(admin, ...MARCH);
});

const correct = (fn, args) =>
  manager.call(fn, { p_id: randomUUID(), p_shift: shift, p_reason: 'Koreksi', ...args });

const sent = ({ start, end }, p_shift = randomUUID()) => ({
  p_shift,
  p_company: company.id,
  p_at: start,
  p_ended_at: end,
  p_sent_at: Date.now(),
  p_lat: SITE.lat,
  p_lng: SITE.lng,
});
const sendShift = (...args) =>
  worker.call('clock_in', { ...sent(...args), p_tracking: 'background', p_device: randomUUID() });

const toldAdmin = async () =>
  (
    await sql(
      `select body ->> 'en' as body from notifications where member_id = $1 and link = '/payroll' order by id`,
      admin.id,
    )
  ).map(({ body }) => body.split('. ')[0]);

describe('a finalized period', () => {
  beforeEach(() => march.finalize());

  test('refuses every correction, and every change to itself', async () => {
    const [open] = await workDays(worker, '2026-04-01', 1);
    const before = [await shiftsOf(worker), await march.payslips()];
    for (const change of [
      () => correct('edit_shift', { p_end: PAID.end + HOUR }),
      () => correct('edit_shift', { p_project: company.project.id }),
      () =>
        correct('edit_shift', {
          p_start: PAID.start + 40 * 24 * HOUR,
          p_end: PAID.end + 40 * 24 * HOUR,
        }),
      () => correct('edit_shift', { p_shift: open, p_start: MISSED.start, p_end: MISSED.end }),
      () => correct('void_shift'),
      () => addMissedShift(company, worker, MISSED.start, MISSED.end),
      () => march.adjust(worker, 1),
      () => march.call('limit_deduction', { p_member: worker.id, p_amount: 0 }),
      () => march.call('delete_payroll_period'),
      () =>
        admin.call('save_payroll_period', {
          p_id: march.id,
          p_company: company.id,
          p_from: MARCH[0],
          p_to: MARCH[0],
        }),
      () => sql('delete from shifts where id = $1', shift),
      () => sql('update payslips set base = 1 where period_id = $1', march.id),
    ]) {
      await expect(change()).rejects.toThrow('period_finalized');
    }
    await admin.call('choose_break', { p_company: company.id, p_minutes: 60 });
    expect([await shiftsOf(worker), await march.payslips()]).toEqual(before);
  });

  test('refuses a wage that reaches into it, and no other', async () => {
    for (const change of [
      () => setWage(admin, worker, 1, 1, '2026-03-31'),
      () => setWage(admin, worker, 1, 1, '2026-02-01'),
      () => setWage(admin, worker, 1, 1),
      () =>
        admin.call('remove_wage', {
          p_company: company.id,
          p_member: worker.id,
          p_from: '2020-01-01',
        }),
    ]) {
      await expect(change()).rejects.toThrow('wage_finalized');
    }
    await setWage(admin, worker);
    await setWage(admin, worker, 1, 1, '2019-01-01');
    await setWage(admin, worker, 1, 1, '2026-04-01');
    await setWage(admin, manager, 1, 1, '2026-03-31');
  });

  test('still lets pings expire and a member be deleted', async () => {
    await clockIn(worker);
    expect((await shiftsOf(worker))[0].pings_deleted).toBe(true);
    await admin.invoke('delete-member', { companyId: company.id, memberId: worker.id });
    expect(await march.payslips()).toMatchObject([{ name: 'Former\u00a0member', net: 175_000 }]);
  });

  test('refuses a late shift, tells the admin once, and offers it as an adjustment', async () => {
    const morning = randomUUID();
    expect(await sendShift(hoursOn('2026-03-10', '08:00-12:00'), morning)).toEqual(TOO_LATE);
    expect(await sendShift(hoursOn('2026-03-10', '08:00-12:00'), morning)).toEqual(TOO_LATE);
    expect(
      await manager.call('crew_clock_in', {
        ...sent(hoursOn('2026-03-10', '11:00-18:00')),
        p_member: worker.id,
      }),
    ).toEqual(TOO_LATE);
    expect(await shiftsOf(worker)).toHaveLength(1);
    expect(await toldAdmin()).toEqual([
      'Budi Santoso · 10/03/2026 08:00–12:00',
      'Budi Santoso · 10/03/2026 11:00–18:00',
    ]);

    const april = await draftPayroll(admin, ...APRIL);
    expect(await april.line(worker)).toMatchObject({
      net: 0,
      concerns: ['late'],
      lateDays: [{ date: '2026-03-10', worth: 200_000 }],
    });
    const paying = { p_id: randomUUID(), p_late_day: '2026-03-10' };
    await april.adjust(worker, 200_000, paying);
    await april.adjust(worker, 200_000, paying);
    await expect(april.adjust(worker, 200_000, { p_late_day: '2026-03-10' })).rejects.toThrow(
      'already_reviewed',
    );
    expect(await april.line(worker)).toMatchObject({ net: 200_000, concerns: [] });

    await sendShift(hoursOn('2026-03-10', '19:00-20:00'));
    expect((await april.line(worker)).lateDays).toMatchObject([{ worth: 25_000 }]);
    await admin.call('remove_adjustment', { p_company: company.id, p_adjustment: paying.p_id });
    expect((await april.line(worker)).lateDays).toMatchObject([{ worth: 225_000 }]);
  });

  test('lets late hours be dismissed, and tells the worker why', async () => {
    await sendShift(MISSED);
    const dismissal = {
      p_company: company.id,
      p_member: worker.id,
      p_day: '2026-03-10',
      p_reason: 'Sudah dibayar tunai',
    };
    await expect(admin.call('dismiss_late_day', { ...dismissal, p_reason: '' })).rejects.toThrow(
      'check constraint',
    );
    await admin.call('dismiss_late_day', dismissal);
    await admin.call('dismiss_late_day', dismissal);
    expect(await concernsOf(await draftPayroll(admin, ...APRIL))).toEqual({});
    expect(
      await sql(
        `select from notifications where member_id = $1 and body ->> 'id' like '%tunai'`,
        worker.id,
      ),
    ).toHaveLength(1);
  });

  test.each([
    ['later', 2 * HOUR, [{ worth: 50_000 }]],
    ['earlier', -2 * HOUR, [{ worth: -25_000 }]],
    ['only seconds off', 2000, []],
  ])('takes a clock-out that is %s, and leaves the paid end alone', async (_, offset, lateDays) => {
    expect(await clockOut(worker, shift, PAID.end + offset)).toBe(true);
    expect((await shiftsOf(worker))[0].clock_out_at.getTime()).toBe(PAID.end);
    expect(await manager.call('attendance_reviews', { p_company: company.id })).toEqual([]);
    expect(await toldAdmin()).toHaveLength(lateDays.length);
    expect((await (await draftPayroll(admin, ...APRIL)).line(worker)).lateDays).toMatchObject(
      lateDays,
    );
  });

  test('takes a foreman’s late clock-out too', async () => {
    const args = {
      p_shift: shift,
      p_company: company.id,
      p_at: PAID.end - HOUR,
      p_sent_at: Date.now(),
    };
    expect(await manager.call('crew_clock_out', args)).toBe(true);
    expect(await manager.call('crew_clock_out', args)).toBe(true);
    expect(await toldAdmin()).toEqual(['Budi Santoso · 02/03/2026 08:00–16:00']);
  });

  test('passes on the last shift of a member who was deactivated', async () => {
    await admin.call('deactivate_member', { p_company: company.id, p_member: worker.id });
    await clockOut(worker, await clockIn(worker, MISSED.start), MISSED.end);
    expect(await manager.call('attendance_reviews', { p_company: company.id })).toEqual([]);
    expect((await (await draftPayroll(admin, ...APRIL)).line(worker)).lateDays).toMatchObject([
      { worth: 200_000 },
    ]);
  });
});

describe('a period finalized on its last day', () => {
  test('lets people clock in afterwards, on a slow phone too, and the next period pays them', async () => {
    const today = dayOf(Date.now() - MINUTE, 'WIB');
    const payroll = await draftPayroll(admin, today, today);
    await payroll.adjust(manager, 1);
    await payroll.finalize();

    const evening = await clockIn(worker, Date.now() - MINUTE, { p_sent_at: Date.now() - MINUTE });
    await clockOut(worker, evening);
    const next = await draftPayroll(admin, dayAfter(today, 1), dayAfter(today, 7));
    expect(await next.line(worker)).toMatchObject({
      daysPresent: 1,
      net: 150_000,
      days: [{ date: today, isCarried: true }],
    });
  });

  test('pays that day’s wage once and the rest of its overtime next time, and then locks it', async () => {
    await workDays(worker, MARCH[1], 1, '06:00-15:00');
    await march.finalize();
    await backdate(march, hoursOn(MARCH[1], '16:00-17:00').start);

    expect(await sendShift(hoursOn(MARCH[1], '15:10-15:50'))).toEqual(TOO_LATE);
    const [evening, { end }] = [randomUUID(), hoursOn(MARCH[1], '18:00-20:00')];
    expect(await sendShift(hoursOn(MARCH[1], '18:00-21:00'), evening)).toBe(true);
    await correct('edit_shift', { p_shift: evening, p_end: end });

    const april = await runPayroll(admin, ...APRIL);
    expect(await april.payslips()).toMatchObject([
      { daysPresent: 0, overtimeSeconds: 7200, net: 50_000 },
    ]);
    await expect(correct('void_shift', { p_shift: evening })).rejects.toThrow('period_finalized');
    expect(await sendShift(hoursOn(MARCH[1], '22:00-23:00'))).toEqual(TOO_LATE);
    expect((await (await draftPayroll(admin, '2026-05-01', '2026-05-31')).line(worker)).net).toBe(
      0,
    );
  });
});

describe('finalizing', () => {
  /** Keeps a statement uncommitted until `action` waits for it. Resolves to how the action ends. */
  const whileUncommitted = (statement, values, action) =>
    withDatabase(local, async (db) => {
      await db.query('begin');
      await db.query(statement, values);
      const [{ pid }] = (await db.query('select pg_backend_pid() as pid')).rows;
      let hasEnded = false;
      const outcome = action()
        .catch((error) => error.message)
        .finally(() => (hasEnded = true));
      const waiting = () =>
        sql('select from pg_locks where not granted and $1 = any (pg_blocking_pids(pid))', pid);
      while (!hasEnded && (await waiting()).length === 0) await sleep(20);
      await db.query('commit');
      return outcome;
    });

  const whileFinalizing = async (action) =>
    whileUncommitted(
      'select finalize_payroll($1, $2, $3, $4)',
      [admin.userId, company.id, march.id, (await march.preview()).fingerprint],
      action,
    );

  test('several times at once pays once', async () => {
    await giveAdvance(admin, worker, 100_000);
    const seen = await march.preview();
    expect(await Promise.all([1, 2, 3, 4].map(() => march.finalize(seen)))).toEqual(
      Array(4).fill(true),
    );
    expect(await march.payslips()).toMatchObject([{ net: 75_000 }]);
    expect(
      await sql('select amount::int from cash_entries where source_id = $1', march.id),
    ).toEqual([{ amount: 75_000 }]);
    expect(
      await sql('select amount::int from advance_repayments where company_id = $1', company.id),
    ).toEqual([{ amount: 100_000 }]);
    await expect(march.finalize({ fingerprint: 'of other figures' })).rejects.toThrow(
      'period_finalized',
    );
  });

  test('waits for an edit that is under way, and is then refused', async () => {
    const seen = await march.preview();
    const edit = `update shifts set clock_out_at = clock_out_at + interval '1h' where id = $1`;
    expect(await whileUncommitted(edit, [shift], () => march.finalize(seen))).toBe(
      'figures_changed',
    );
  });

  test.each([
    ['an edit', () => correct('edit_shift', { p_end: PAID.end + HOUR }), 'period_finalized'],
    ['a raise', () => setWage(admin, worker, 1), 'wage_finalized'],
    ['an adjustment', () => march.adjust(worker, 1), 'period_finalized'],
    ['a queued shift', () => sendShift(MISSED), TOO_LATE],
    ['a queued clock-out', () => clockOut(worker, shift, PAID.end - HOUR), true],
  ])('holds up %s, which then meets a finalized period', async (_, action, outcome) => {
    expect(await whileFinalizing(action)).toEqual(outcome);
    expect(await march.payslips()).toMatchObject([{ net: 175_000, adjustments: [] }]);
    expect(await shiftsOf(worker)).toMatchObject([{ clock_out_at: new Date(PAID.end) }]);
  });

  test('needs the payroll permission in that company', async () => {
    const body = {
      companyId: company.id,
      periodId: march.id,
      fingerprint: (await march.preview()).fingerprint,
    };
    await expect(manager.invoke('finalize-payroll', body)).rejects.toThrow('forbidden');
    const other = await newCompany();
    await expect(
      other.admin.invoke('finalize-payroll', { ...body, companyId: other.id }),
    ).rejects.toThrow('no_such_period');
  });
});
