import { z } from 'zod';
import {
  type AdvanceForm,
  type AdvanceStatus,
  advanceStatus,
  type AdvanceVoid,
} from '@domain/advances';
import { decisionRight, requestStep } from '@domain/approvals/decision';
import { invoke, rpc, saved } from './call';
import { pageArgs, type PageRequest } from './pages';

const advance = z.object({
  id: z.string(),
  amount: z.number(),
  balance: z.number(),
  status: advanceStatus,
  note: z.string().nullable(),
  at: z.number(),
});

/** What one payslip took off. Its id is the payslip's. */
const deduction = z.object({ id: z.string(), deducted: z.number(), at: z.number() });

export const bookEntry = z.union([advance, deduction]);
export const standing = z.object({ owed: z.number(), waiting: z.number() });

const person = z.object({ id: z.string(), name: z.string(), owed: z.number() });
const totals = z.object({ owed: z.number(), debtors: z.number(), requests: z.number() });
/** `at` is when their oldest unpaid advance was approved. */
const debtor = person.extend({ active: z.boolean(), at: z.number() });
const namedAdvance = advance.extend({ name: z.string() });

const book = z.object({
  name: z.string(),
  active: z.boolean(),
  standing,
  items: z.array(bookEntry),
});

const advanceDetail = advance.extend({
  member: debtor.pick({ id: true, name: true, active: true }),
  /** Why it was rejected or voided. */
  reason: z.string().nullable(),
  steps: z.record(z.string(), requestStep.nullable()),
  standing,
  /** Null, with no repayments, for those who do not see the member's pay. */
  earned: z.number().nullable(),
  repayments: z.array(
    z.object({ payslipId: z.string(), from: z.string(), to: z.string(), amount: z.number() }),
  ),
  decisionRight,
  mayCancel: z.boolean(),
  mayVoid: z.boolean(),
});

export type Advance = z.output<typeof advanceDetail>;
export type BookEntry = z.output<typeof bookEntry>;
export type Standing = z.output<typeof standing>;

export const fetchDebtors = (page: PageRequest) =>
  rpc('advance_debtors', pageArgs(page), z.object({ totals, items: z.array(debtor) }));

export const fetchAdvances = (page: PageRequest, status?: AdvanceStatus) =>
  rpc(
    'advances_page',
    { ...pageArgs(page), p_status: status },
    z.object({ totals, items: z.array(namedAdvance) }),
  );

export const fetchAdvanceBook = (page: PageRequest, memberId: string) =>
  rpc('member_advances', { ...pageArgs(page), p_member: memberId }, book);

export const fetchAdvance = (companyId: string, id: string) =>
  rpc('advance_detail', { p_company: companyId, p_id: id }, advanceDetail);

export const fetchAdvanceMembers = (companyId: string) =>
  rpc(
    'advance_members',
    { p_company: companyId },
    z.array(person.extend({ hasLogin: z.boolean() })),
  );

export const requestAdvance = (form: AdvanceForm & { id: string; companyId: string }) =>
  rpc(
    'request_advance',
    {
      p_id: form.id,
      p_company: form.companyId,
      p_member: form.memberId,
      p_amount: form.amount,
      p_note: form.note,
    },
    saved,
  );

export const cancelAdvance = (companyId: string, id: string) =>
  rpc('cancel_advance', { p_company: companyId, p_id: id }, saved);

export const voidAdvance = (request: AdvanceVoid) => invoke('void-advance', request, saved);
