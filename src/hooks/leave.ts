import { decide } from '@/services/approvals';
import {
  cancelLeave,
  fetchLeave,
  fetchLeaveMembers,
  fetchLeavePage,
  requestLeave,
} from '@/services/leave';
import type { LeaveForm } from '@domain/leave';
import { useAttach } from './attachments';
import { useRead, useWrite } from './data';
import { usePagedList } from './pages';

export type { Leave, LeaveTally } from '@/services/leave';

export const useLeaveList = (search: string, ofTeam: boolean) =>
  usePagedList(['leave-list', ofTeam], search, (page) => fetchLeavePage(page, ofTeam));

export const useLeave = (id: string) =>
  useRead(['leave', id], (companyId) => fetchLeave(companyId, id));

export const useLeaveMembers = () => useRead(['leave-members'], fetchLeaveMembers);

/** Leave that is recorded for somebody is a request followed by its approval. */
export function useSendLeave({ approve }: { approve: boolean }) {
  const attach = useAttach();
  return useWrite(async (form: LeaveForm, request) => {
    await requestLeave(form, request);
    if (approve) await decide({ ...request, kind: 'leave', approve });
    await attach({ parent: { type: 'leave', id: request.id }, files: form.files });
  });
}

export const useCancelLeave = () =>
  useWrite((id: string, { companyId }) => cancelLeave(companyId, id));
