import { z } from 'zod';
import { leaveKind } from '@domain/attendance';
import { type ClashChoice, type PeopleAndDays, type Plan, plannedDays } from '@domain/schedule';
import type { Day } from '@domain/time';
import { rpc, saved } from './call';

const scheduleWeek = z.object({
  workingDays: z.array(z.number()),
  people: z.array(z.tuple([z.string(), z.string()])),
  projects: z.array(z.object({ id: z.string(), name: z.string(), isOpen: z.boolean() })),
  slots: z.array(z.tuple([z.string(), z.string(), z.number(), z.number(), z.array(z.number())])),
  leave: z.array(z.tuple([z.number(), z.string(), leaveKind])),
});

export type ScheduleWeek = z.output<typeof scheduleWeek>;

export const fetchWeek = (companyId: string, monday: Day) =>
  rpc('schedule_week', { p_company: companyId, p_from: monday }, scheduleWeek);

const clash = z.object({
  id: z.string(),
  name: z.string(),
  days: z.array(z.string()),
  isAway: z.boolean(),
  isBooked: z.boolean(),
});

export type Clash = z.output<typeof clash>;

/** If it answers with clashes, nothing was saved. */
export const assign = (companyId: string, plan: Plan, onClash?: ClashChoice) =>
  rpc(
    'assign',
    {
      p_company: companyId,
      p_members: plan.memberIds,
      p_project: plan.projectId,
      p_days: plannedDays(plan),
      p_start: plan.start,
      p_end: plan.end,
      p_on_clash: onClash,
    },
    z.object({ clashes: z.array(clash) }),
  );

export const copyWeek = (companyId: string, monday: Day) =>
  rpc(
    'copy_week',
    { p_company: companyId, p_from: monday },
    z.object({ added: z.number(), skipped: z.number() }),
  );

export interface Clearing extends PeopleAndDays {
  only?: { projectId: string; startsAt: number; endsAt: number };
}

export const unassign = (companyId: string, { memberIds, from, to, only }: Clearing) =>
  rpc(
    'unassign',
    {
      p_company: companyId,
      p_members: memberIds,
      p_from: from,
      p_to: to,
      p_project: only?.projectId,
      p_starts_at: only?.startsAt,
      p_ends_at: only?.endsAt,
    },
    saved,
  );
