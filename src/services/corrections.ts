import { z } from 'zod';
import { rpc, saved } from './call';

export interface Correction {
  start?: number;
  end?: number;
  projectId: string;
  reason: string;
}

const argumentsOf = ({ start, end, projectId, reason }: Correction) => ({
  p_start: start,
  p_end: end,
  p_project: projectId || undefined,
  p_reason: reason,
});

export const addShift = (id: string, memberId: string, shift: Correction & { start: number }) =>
  rpc(
    'add_shift',
    { ...argumentsOf(shift), p_id: id, p_member: memberId, p_start: shift.start },
    saved,
  );

export const editShift = (id: string, shiftId: string, changes: Correction) =>
  rpc('edit_shift', { ...argumentsOf(changes), p_id: id, p_shift: shiftId }, saved);

export const voidShift = (id: string, shiftId: string, reason: string) =>
  rpc('void_shift', { p_id: id, p_shift: shiftId, p_reason: reason }, saved);

export const confirmShift = (id: string, shiftId: string) =>
  rpc('confirm_shift', { p_id: id, p_shift: shiftId }, saved);

export const settleClaim = (id: string, shiftId: string, accept: boolean, reason?: string) =>
  rpc('settle_claim', { p_id: id, p_shift: shiftId, p_accept: accept, p_reason: reason }, saved);

const review = z.object({
  id: z.string(),
  memberId: z.string(),
  name: z.string(),
  clockInAt: z.number(),
  /** Null where the whole shift is only claimed. */
  clockOutAt: z.number().nullable(),
  claimedClockOutAt: z.number().nullable(),
});

export type Review = z.output<typeof review>;

export const fetchReviews = (companyId: string) =>
  rpc('attendance_reviews', { p_company: companyId }, z.array(review));

const projects = z.array(z.object({ id: z.string(), name: z.string() }));

export const fetchShiftProjects = (companyId: string) =>
  rpc('shift_projects', { p_company: companyId }, projects);
