import { randomUUID } from 'node:crypto';
import { momentOf } from '@domain/attendance';
import { DAY, dayAfter } from '@domain/time';
import { withDatabase } from '../../dev/supabase/access';
import { local, sql } from './company';

export const setWage = (admin, member, daily = 150_000, hourly = 25_000, from = '2020-01-01') =>
  admin.call('set_wage', {
    p_company: admin.companyId,
    p_member: member.id,
    p_from: from,
    p_daily: daily,
    p_overtime_hourly: hourly,
  });

/** Stores closed shifts, each `{ start, end }` with any `projectId` or `status`. Resolves to their ids. */
export async function storeShifts(member, shifts) {
  const rows = await sql(
    `insert into shifts (company_id, member_id, project_id, tracking, status, clock_in_at, clock_out_at)
     select company_id, id, "projectId", 'background', coalesce(status, 'closed'), private.moment(start), private.moment("end")
     from members, json_to_recordset($2) s (start bigint, "end" bigint, "projectId" uuid, status shift_status)
     where id = $1 returning id`,
    member.id,
    JSON.stringify(shifts),
  );
  return rows.map(({ id }) => id);
}

/** A shift from hours such as "08:00-16:00" in WIB. An earlier end is on the next day. */
export function hoursOn(day, hours, more = {}) {
  const [start, end] = hours.split('-').map((time) => momentOf(day, time, 'WIB'));
  return { start, end: end < start ? end + DAY : end, ...more };
}

export const workDays = (member, firstDay, count, hours = '08:00-16:00', more = {}) =>
  storeShifts(
    member,
    Array.from({ length: count }, (_, n) => hoursOn(dayAfter(firstDay, n), hours, more)),
  );

/** Starts a period, and resolves to what the admin can do with it. */
export async function draftPayroll(admin, from, to) {
  const id = randomUUID();
  const { companyId } = admin;
  const call = (fn, args = {}) => admin.call(fn, { p_company: companyId, p_period: id, ...args });
  await admin.call('save_payroll_period', {
    p_id: id,
    p_company: companyId,
    p_from: from,
    p_to: to,
  });

  const preview = () => call('payroll_period');
  return {
    id,
    call,
    preview,
    line: (member) => call('payroll_line', { p_member: member.id }),
    payslips: () => call('period_payslips', { p_offset: 0, p_limit: 100 }),
    adjust: (member, amount, more = {}) =>
      call('add_adjustment', {
        p_id: randomUUID(),
        p_member: member.id,
        p_amount: amount,
        p_reason: 'Bonus',
        ...more,
      }),
    finalize: async (seen?) =>
      admin.invoke('finalize-payroll', {
        companyId,
        periodId: id,
        fingerprint: (seen ?? (await preview())).fingerprint,
      }),
  };
}

export async function runPayroll(admin, from, to) {
  const payroll = await draftPayroll(admin, from, to);
  await payroll.finalize();
  return payroll;
}

/** Makes a payroll read as finalized at an earlier moment, which the database otherwise never allows. */
export const backdate = (payroll, at) =>
  withDatabase(local, async (db) => {
    await db.query('set session_replication_role = replica');
    await db.query('update payroll_periods set finalized_at = $2 where id = $1', [
      payroll.id,
      new Date(at),
    ]);
  });

/** The preview's concerns, by name. */
export const concernsOf = async (payroll) =>
  Object.fromEntries((await payroll.preview()).lines.map((line) => [line[1], line[8]]));

export async function labourOf(member, projectId) {
  const { cost } = await member.call('project_detail', {
    p_company: member.companyId,
    p_project: projectId,
    p_most: 1,
  });
  return cost.parts.find(({ part }) => part === 'labour')?.amount;
}
