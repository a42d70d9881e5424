import { useQueryClient } from '@tanstack/react-query';
import { invalidateReads } from '@/context/invalidate';
import { useMay } from '@/context/MemberProvider';
import { decide, fetchApprovals } from '@/services/approvals';
import { APPROVAL_PERMISSIONS, type ApprovalKind, type Verdict } from '@domain/approvals/decision';
import { Refusal } from '@domain/refusal';
import { useRead, useWrite } from './data';
import { usePagedList } from './pages';

export type { Approval } from '@/services/approvals';

export const waitingIn = (counts: { count: number }[]) =>
  counts.reduce((sum, { count }) => sum + count, 0);

export const useLongestWaiting = () =>
  useRead(
    ['longest-waiting'],
    (companyId) => fetchApprovals({ companyId, search: '', offset: 0, limit: 3 }),
    { enabled: useMay(...APPROVAL_PERMISSIONS) },
  );

export const useApprovals = (search: string, kind?: ApprovalKind) =>
  usePagedList(['approvals', kind], search, (page) => fetchApprovals(page, kind));

export function useDecide(kind: ApprovalKind, id: string, amount?: number | null) {
  const client = useQueryClient();
  return useWrite((verdict: Verdict, { companyId }) =>
    decide({ companyId, kind, id, amount, ...verdict }).catch((error: unknown) => {
      // Somebody else was first, so what the screen shows is out of date.
      if (error instanceof Refusal) void invalidateReads(client);
      throw error;
    }),
  );
}
