import { attendanceStatus } from '@domain/attendance';
import { overtimeBeginsAfter } from '@domain/shifts';
import { dayAfter, dayOf, HOUR, MINUTE, SECOND } from '@domain/time';
import { addMissedShift, assignAt, establish, grantLeave, hoursOf } from '../support/attendance';
import { newCompany, sql } from '../support/company';
import { clockIn, shiftsOf } from '../support/shifts';

describe.each([
  ['WIB', '+07:00'],
  ['WITA', '+08:00'],
  ['WIT', '+09:00'],
])('in %s', (timezone, offset) => {
  let company, worker, manager;

  beforeEach(async () => {
    company = await newCompany({ timezone });
    ({ worker, manager } = company);
    await establish(company);
  });

  // 2 March 2026 is a Monday.
  const date = (day) => `2026-03-0${day}`;
  const at = (time, day = 2) => Date.parse(`${date(day)}T${time}${offset}`);
  const work = (from, to, day = 2) => addMissedShift(company, worker, at(from, day), at(to, day));
  const statusOn = async (day, member = worker) =>
    (await manager.call('team_day', { p_company: company.id, p_day: day })).people.find(
      ([id]) => id === member.id,
    )?.[2];
  const statuses = (...days) => Promise.all(days.map((day) => statusOn(date(day))));

  test('a shift ends after it starts, and shifts may touch but not overlap', async () => {
    await expect(work('12:00', '11:00')).rejects.toThrow('shift_ends_first');
    await work('07:30', '09:00');
    await expect(work('08:30', '09:30')).rejects.toThrow('time_taken');
    await work('09:00', '09:30');
    expect(await hoursOf(worker)).toMatchObject([{ work_date: date(2), closed_seconds: 2 * 3600 }]);
  });

  test('08:10:00 is on time and 08:10:01 is late, judged on the first clock-in', async () => {
    for (const day of [2, 3]) await assignAt(company, worker, at('08:00', day));
    await work('08:10:00', '12:00');
    await work('13:00', '17:00');
    await work('08:10:01', '17:00', 3);
    await work('11:00', '17:00', 4);
    expect(await statuses(2, 3, 4)).toEqual(['present', 'late', 'present']);
  });

  test('a shift that is still active adds no hours to its day', async () => {
    await work('08:00', '09:30');
    await work('10:00', '13:00');
    await work('14:00', '15:00');
    // Ten years on, where the third is not yet past the limit.
    await sql(
      `update shifts set clock_in_at = clock_in_at + interval '10 years',
         clock_out_at = case when clock_in_at < $2 then clock_out_at + interval '10 years' end,
         status = case when clock_in_at < $2 then status else 'active' end
       where member_id = $1`,
      worker.id,
      new Date(at('14:00')),
    );
    expect(await hoursOf(worker)).toMatchObject([
      { closed_seconds: 4.5 * 3600, is_present: true, is_active: true },
    ]);
    expect(await statusOn('2036-03-02')).toBe('onShift');
  });

  test('somebody still on last night’s shift is not missing today, and has no second day', async () => {
    const today = dayOf(Date.now(), timezone);
    const day = { p_company: company.id, p_day: today };
    await establish(company, [1, 2, 3, 4, 5, 6, 7]);
    const id = await clockIn(worker, Date.now());
    await sql('update shifts set work_date = $2 where id = $1', id, dayAfter(today, -1));

    expect(await statusOn(today)).toBe('onShift');
    expect(await manager.call('member_day', { ...day, p_member: worker.id })).toMatchObject({
      shifts: [{ id }],
    });
    const recap = await manager.call('month_recap', { p_company: company.id, p_month: today });
    expect(recap.find((person) => person.id === worker.id)?.days ?? []).not.toContain(
      Number(today.slice(8)),
    );
  });

  test('a forgotten shift closes at midnight, is one day, and its 8 hours of overtime wait', async () => {
    const id = await clockIn(worker, at('08:00'));
    expect(await shiftsOf(worker)).toMatchObject([
      { status: 'autoClosed', clock_out_at: new Date(at('00:00', 3)) },
    ]);
    expect(await hoursOf(worker)).toMatchObject([
      {
        work_date: date(2),
        is_present: true,
        overtime_seconds: 0,
        pending_overtime_seconds: 8 * 3600,
        needs_review: true,
      },
    ]);
    await manager.call('confirm_shift', { p_id: id, p_shift: id });
    expect(await hoursOf(worker)).toMatchObject([
      { overtime_seconds: 8 * 3600, pending_overtime_seconds: 0, needs_review: false },
    ]);
  });

  test('a night shift is one day, and neither a break nor an arrival after midnight distorts it', async () => {
    for (const day of [2, 5]) await assignAt(company, worker, at('23:00', day));
    await addMissedShift(company, worker, at('23:00'), at('02:00', 3));
    await work('02:30', '08:00', 3);
    await work('00:05', '08:00', 6);
    expect(await statuses(2, 3, 5, 6)).toEqual(['present', 'present', 'off', 'late']);
  });

  test('absent needs a working day or an assignment, within the time with the company', async () => {
    await grantLeave(company, worker, date(4));
    await assignAt(company, worker, at('08:00', 8));
    expect(await statuses(1, 2, 4, 8)).toEqual(['off', 'absent', 'leave', 'absent']);
    expect(await statusOn(date(2), company.admin)).toBe('off');

    await sql(
      'update members set created_at = $2, deactivated_at = $3 where id = $1',
      worker.id,
      new Date(at('00:30', 3)),
      new Date(at('00:30', 6)),
    );
    expect(await statuses(2, 3, 5, 6)).toEqual([undefined, 'off', 'absent', undefined]);
  });

  test('somebody is not in yet until their start has passed', async () => {
    await establish(company, [1, 2, 3, 4, 5, 6, 7]);
    const [passed, coming] = [Date.now() - 15 * MINUTE, Date.now() + HOUR];
    await assignAt(company, worker, passed);
    await assignAt(company, manager, coming);
    expect(await statusOn(dayOf(passed, timezone))).toBe('absent');
    expect(await statusOn(dayOf(coming, timezone), manager)).toBe('notInYet');
    expect(await statusOn(dayAfter(dayOf(coming, timezone), 1))).toBe('notInYet');
  });

  test('time between shifts counts toward the unpaid break, here as on Home', async () => {
    await sql('update companies set unpaid_break_minutes = 60 where id = $1', company.id);
    const returns = ['12:00', '12:20', '14:00'];
    const onHome = [];
    for (const [index, back] of returns.entries()) {
      const day = index + 2;
      await work('07:00', '12:00', day);
      await work(back, '18:00', day);
      const morning = { clockInAt: at('07:00', day), clockOutAt: at('12:00', day) };
      const worked = 5 * HOUR + at('18:00', day) - at(back, day);
      onHome.push((worked - overtimeBeginsAfter([morning], at(back, day), HOUR)) / SECOND);
    }
    const days = await hoursOf(worker);
    expect(days.map((day) => [day.break_seconds, day.overtime_seconds])).toEqual([
      [3600, 7200],
      [2400, 7200],
      [0, 3600],
    ]);
    expect(onHome).toEqual(days.map((day) => day.overtime_seconds));
  });
});

test('the month recap is complete past 1,000 rows', async () => {
  const company = await newCompany();
  await sql(
    `with crew as (
       insert into members (company_id, name, role, permissions, created_at)
       select $1, 'Tukang ' || n, 'worker', '{}', '2020-01-01' from generate_series(1, 40) n returning id
     )
     insert into shifts (company_id, member_id, status, tracking, clock_in_at, clock_out_at)
     select $1, id, 'closed', 'refused', start, start + interval '9h'
     from crew, generate_series('2026-03-01 08:00+07'::timestamptz, '2026-04-01 08:00+07', '24h') start`,
    company.id,
  );
  const recap = await company.manager.call('month_recap', {
    p_company: company.id,
    p_month: '2026-03-15',
    p_with_daily_hours: true,
  });
  const days = recap.flatMap((person) =>
    person.statusIndexes.map((statusIndex, index) => [
      attendanceStatus.options[statusIndex],
      person.dailyWorkedSeconds[index],
      person.dailyOvertimeSeconds[index],
    ]),
  );
  expect(days).toEqual(Array(40 * 31).fill(['present', 9 * 3600, 3600]));
});
