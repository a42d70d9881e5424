import { z } from 'zod';
import { Constants } from '../database.types.ts';
import { requiredText } from '../fields.ts';
import * as kinds from './kinds.ts';

export const APPROVAL_KINDS = { ...kinds };
export type ApprovalKind = keyof typeof APPROVAL_KINDS;

export const approvalKindName = z.enum(Object.keys(APPROVAL_KINDS) as ApprovalKind[]);

export const APPROVAL_PERMISSIONS = Object.values(APPROVAL_KINDS).map(({ needs }) => needs);

export const decisionRight = z.enum(Constants.public.Enums.decision_right);
export type DecisionRight = z.output<typeof decisionRight>;

export const requestStep = z.object({ by: z.string(), at: z.number() });
export type RequestStep = z.output<typeof requestStep>;

export const rejectionForm = z.object({ reason: requiredText });

const request = z.object({
  companyId: z.guid(),
  kind: approvalKindName,
  id: z.guid(),
  /** As the decider saw it. */
  amount: z.int().nullish(),
});

const verdict = z.discriminatedUnion('approve', [
  z.object({ approve: z.literal(true) }),
  rejectionForm.extend({ approve: z.literal(false) }),
]);

export const decision = request.and(verdict);

export type Verdict = z.output<typeof verdict>;
export type Decision = z.output<typeof decision>;
