import { z } from 'zod';
import { decisionRight, requestStep } from '@domain/approvals/decision';
import { attachmentList } from '@domain/attachments';
import { leaveFacts, type LeaveForm, leaveStatus } from '@domain/leave';
import { rpc, saved } from './call';
import { pageArgs, type PageRequest } from './pages';

const tally = z.object({ year: z.number(), days: z.record(leaveFacts.shape.kind, z.number()) });

const leaveSummary = leaveFacts.extend({ id: z.string(), name: z.string(), status: leaveStatus });

const leavePage = z.object({ items: z.array(leaveSummary), tally: tally.nullable() });

const leaveDetail = leaveSummary.extend({
  note: z.string().nullable(),
  files: attachmentList,
  rejectionReason: z.string().nullable(),
  requested: requestStep,
  decided: requestStep.nullable(),
  cancelled: requestStep.nullable(),
  workingDays: z.number(),
  scheduledDays: z.number(),
  tally,
  decisionRight,
  mayCancel: z.boolean(),
});

export type LeaveTally = z.output<typeof tally>;
export type Leave = z.output<typeof leaveDetail>;

export const fetchLeavePage = (page: PageRequest, ofTeam: boolean) =>
  rpc('leave_page', { ...pageArgs(page), p_team: ofTeam }, leavePage);

export const fetchLeave = (companyId: string, id: string) =>
  rpc('leave_detail', { p_company: companyId, p_id: id }, leaveDetail);

export const requestLeave = (form: LeaveForm, request: { id: string; companyId: string }) =>
  rpc(
    'request_leave',
    {
      p_id: request.id,
      p_company: request.companyId,
      p_member: form.memberId,
      p_kind: form.kind,
      p_from: form.from,
      p_to: form.to,
      p_note: form.note,
    },
    saved,
  );

export const cancelLeave = (companyId: string, id: string) =>
  rpc('cancel_leave', { p_company: companyId, p_id: id }, saved);

export const fetchLeaveMembers = (companyId: string) =>
  rpc(
    'leave_members',
    { p_company: companyId },
    z.array(leaveSummary.pick({ id: true, name: true })),
  );
