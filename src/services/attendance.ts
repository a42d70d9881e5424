import { z } from 'zod';
import { attendanceStatus, leaveKind } from '@domain/attendance';
import { shiftSummary } from '@domain/shifts';
import { type Day, SECOND } from '@domain/time';
import { rpc } from './call';

const maybeNumber = z.number().nullable();

const teamDay = z.object({
  toReview: z.number(),
  people: z.array(
    z.tuple([
      z.string(),
      z.string(),
      attendanceStatus,
      leaveKind.nullable(),
      maybeNumber,
      maybeNumber,
      z.number(),
      maybeNumber,
      z.boolean(),
      z.boolean(),
      z.number(),
    ]),
  ),
});

export async function fetchTeamDay(companyId: string, day: Day) {
  const { toReview, people } = await rpc('team_day', { p_company: companyId, p_day: day }, teamDay);
  return {
    toReview,
    people: people.map(
      ([id, name, status, leave, dueAt, inAt, worked, late, needsReview, flagged, openTasks]) => ({
        id,
        name,
        status,
        leave,
        dueAt,
        inAt,
        worked: worked * SECOND,
        lateBy: (late ?? 0) * SECOND,
        needsReview,
        flagged,
        openTasks,
      }),
    ),
  };
}

const memberDay = z.object({
  name: z.string(),
  phone: z.string().nullable(),
  status: attendanceStatus,
  leave: leaveKind.nullable(),
  lateSeconds: maybeNumber,
  closedSeconds: z.number(),
  breakSeconds: z.number(),
  overtimeSeconds: z.number(),
  pendingOvertimeSeconds: z.number(),
  openTasks: z.number(),
  shifts: z.array(shiftSummary),
  assignments: z.array(
    z.object({
      id: z.string(),
      projectId: z.string(),
      project: z.string(),
      startsAt: z.number(),
      endsAt: z.number(),
    }),
  ),
});

export type MemberDay = z.output<typeof memberDay>;

export const fetchMemberDay = (companyId: string, memberId: string, day: Day) =>
  rpc('member_day', { p_company: companyId, p_member: memberId, p_day: day }, memberDay);

const monthRecap = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    needsReview: z.boolean(),
    days: z.array(z.number()),
    statusIndexes: z.array(z.number()),
    present: z.number(),
    workedSeconds: z.number(),
    overtimeSeconds: z.number(),
    dailyWorkedSeconds: z.array(z.number()).nullable(),
    dailyOvertimeSeconds: z.array(z.number()).nullable(),
  }),
);

const toDurations = (workedSeconds: number, overtimeSeconds: number) => ({
  worked: workedSeconds * SECOND,
  overtime: overtimeSeconds * SECOND,
});

/** Each day has `hours` only if `withDailyHours` is set, which doubles the size of the response. */
export async function fetchMonthRecap(
  companyId: string,
  month: Day,
  { withDailyHours = false } = {},
) {
  const args = { p_company: companyId, p_month: month, p_with_daily_hours: withDailyHours };
  const people = await rpc('month_recap', args, monthRecap);
  return people.map(({ dailyWorkedSeconds, dailyOvertimeSeconds, ...person }) => ({
    id: person.id,
    name: person.name,
    needsReview: person.needsReview,
    present: person.present,
    ...toDurations(person.workedSeconds, person.overtimeSeconds),
    days: person.days.map((dayOfMonth, index) => ({
      dayOfMonth,
      status: attendanceStatus.options[person.statusIndexes[index]!]!,
      hours:
        dailyWorkedSeconds &&
        dailyOvertimeSeconds &&
        toDurations(dailyWorkedSeconds[index]!, dailyOvertimeSeconds[index]!),
    })),
  }));
}
