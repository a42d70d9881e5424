import { z } from 'zod';
import type { Named } from '../../_shared/domain/assistant/draft.ts';
import { attendanceStatus, leaveKind } from '../../_shared/domain/attendance.ts';
import type { Period } from '../../_shared/domain/time.ts';
import type { Caller } from '../caller.ts';

/** A member's days, counted. `day`, `status` and the moments mean something only for a single day. */
const tally = z.object({
  id: z.string(),
  name: z.string(),
  day: z.string().nullable(),
  status: attendanceStatus,
  leaveKind: leaveKind.nullable(),
  inAt: z.number().nullable(),
  outAt: z.number().nullable(),
  present: z.number(),
  late: z.number(),
  working: z.number(),
  absent: z.number(),
  leave: z.number(),
  sick: z.number(),
  lateSeconds: z.number(),
  workedSeconds: z.number(),
  overtimeSeconds: z.number(),
  needsReview: z.boolean(),
});

export type Tally = z.output<typeof tally>;

export const readTallies = (
  { period, person, project }: { period: Period; person?: Named; project?: Named },
  { read }: Caller,
) =>
  read(
    'assistant_attendance',
    { p_from: period.from, p_to: period.to, p_member: person?.id, p_project: project?.id },
    z.array(tally),
  );

export const dayLink = ({ id, day }: Tally, { may }: Caller) =>
  day && may('attendance') ? `/team/${id}/${day}` : undefined;

export function attendanceLink({ from, to }: Period, { may, t }: Caller) {
  if (!may('attendance')) return { label: t('My shifts', 'Riwayat shift'), path: '/pay/shifts' };
  return from === to
    ? { label: t('Team attendance', 'Kehadiran tim'), path: '/team' }
    : { label: t('Monthly recap', 'Rekap bulanan'), path: '/team/recap' };
}
