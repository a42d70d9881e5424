import { z } from 'zod';
import { type ApprovalKind, approvalKindName, type Decision } from '@domain/approvals/decision';
import { invoke, rpc, saved } from './call';
import { pageArgs, type PageRequest } from './pages';

const approval = z.object({
  id: z.string(),
  kind: approvalKindName,
  name: z.string(),
  amount: z.number().nullable(),
  note: z.string().nullable(),
  facts: z.unknown(),
});

const approvalsPage = z.object({
  counts: z.array(z.object({ kind: approvalKindName, count: z.number() })),
  items: z.array(approval),
});

export type Approval = z.output<typeof approval>;

export const fetchApprovals = (page: PageRequest, kind?: ApprovalKind) =>
  rpc('approvals_page', { ...pageArgs(page), p_kind: kind }, approvalsPage);

export const decide = (decision: Decision) => invoke('decide', decision, saved);
