import { z } from 'zod';
import { editKind } from '@domain/attendance';
import { point, projectPlace } from '@domain/geo';
import { shiftFlag, shiftStatus, shiftSummary, trackingMode } from '@domain/shifts';
import type { Period } from '@domain/time';
import { rpc, saved } from './call';

const shiftValues = z
  .object({
    clockInAt: z.number(),
    clockOutAt: z.number().nullable(),
    project: z.string().nullable(),
  })
  .nullable();

const shiftEdit = z.object({
  id: z.string(),
  kind: editKind,
  by: z.string(),
  at: z.number(),
  reason: z.string().nullable(),
  before: shiftValues,
  after: shiftValues,
});

const shiftStory = z.object({
  now: z.number(),
  id: z.string(),
  member: z.object({ id: z.string(), name: z.string(), phone: z.string().nullable() }),
  project: projectPlace.nullable(),
  status: shiftStatus,
  flags: z.array(shiftFlag),
  tracking: trackingMode,
  selfiePath: z.string().nullable(),
  clockInAt: z.number(),
  clockInReceivedAt: z.number(),
  clockInPlace: point.nullable(),
  clockOutAt: z.number().nullable(),
  clockOutPlace: point.nullable(),
  openedBy: z.string().nullable(),
  closedBy: z.string().nullable(),
  claimedClockOutAt: z.number().nullable(),
  voided: z.boolean(),
  endReviewed: z.boolean(),
  /** Its payroll is finalized, so nothing changes it. */
  isPaid: z.boolean(),
  edits: z.array(shiftEdit),
  pathAccess: z.enum(['shown', 'hidden', 'deleted']),
  trackingChanges: z.array(z.object({ at: z.number(), mode: trackingMode })),
  pings: z.array(z.tuple([z.number(), z.number(), z.number(), z.number().nullable()])),
});

const shiftHistory = z.array(shiftSummary);

export type ShiftStory = z.output<typeof shiftStory>;

export const fetchShiftStory = (shiftId: string) =>
  rpc('shift_story', { p_shift: shiftId }, shiftStory);

export const fetchShiftHistory = (memberId: string, { from, to }: Period) =>
  rpc(
    'shift_history',
    { p_member: memberId, p_from: from, p_to: to, p_with_voided: true },
    shiftHistory,
  );

export const closeShift = (shiftId: string) => rpc('close_shift', { p_shift: shiftId }, saved);
