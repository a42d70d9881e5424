import { z } from 'zod';
import {
  type CashCategory,
  cashCategory,
  type CashDirection,
  cashDirection,
  type CashEntryForm,
} from '@domain/cash';
import type { Period } from '@domain/time';
import { rpc, saved } from './call';
import { outstanding } from './invoices';
import { pageArgs, type PageRequest } from './pages';

const optionalWords = z.string().nullable();
const flow = z.object({ inflow: z.number(), outflow: z.number() });
const share = z.object({ direction: cashDirection, amount: z.number() });

const summary = flow.extend({
  net: z.number(),
  opening: z.number(),
  closing: z.number(),
  hasHistory: z.boolean(),
});

const cashFlow = z.object({
  summary,
  days: z.array(flow.extend({ date: z.string() })),
  categories: z.array(share.extend({ category: cashCategory })),
  projects: z.array(share.extend({ id: z.string().nullable(), name: optionalWords })),
});

const entry = share.extend({
  id: z.string(),
  date: z.string(),
  category: cashCategory,
  project: optionalWords,
  source: z.enum(['expense', 'advance', 'payroll', 'invoice', 'bill', 'manual']),
  sourceId: z.string(),
  party: optionalWords,
  number: optionalWords,
  note: optionalWords,
  period: z.object({ from: z.string(), to: z.string() }).nullable(),
  by: z.string(),
  standing: z.enum(['stands', 'reversed', 'reversal']),
});

const entryPage = flow.extend({ project: optionalWords, items: z.array(entry) });

const overview = z.object({
  today: z.string(),
  month: summary,
  invoice: outstanding,
  bill: outstanding,
  /** Null for those who may not see the stock. */
  lowStock: z.number().nullable(),
});

export type CashFlow = z.output<typeof cashFlow>;
export type CashEntry = z.output<typeof entry>;

export interface CashFilter extends Period {
  direction?: CashDirection;
  category?: CashCategory;
  /** An id, or "none". */
  project?: string;
}

export const fetchCashFlow = (companyId: string, { from, to }: Period) =>
  rpc('cash_flow', { p_company: companyId, p_from: from, p_to: to }, cashFlow);

export const fetchCashEntries = (page: PageRequest, filter: CashFilter) =>
  rpc(
    'cash_entry_list',
    {
      ...pageArgs(page),
      p_from: filter.from,
      p_to: filter.to,
      p_direction: filter.direction,
      p_category: filter.category,
      p_project: filter.project,
    },
    entryPage,
  );

export const fetchMoneyOverview = (companyId: string) =>
  rpc('money_overview', { p_company: companyId }, overview);

export const recordCash = (form: CashEntryForm, request: { id: string; companyId: string }) =>
  rpc(
    'record_cash',
    {
      p_company: request.companyId,
      p_id: request.id,
      p_direction: form.direction,
      p_amount: form.amount,
      p_category: form.category,
      p_date: form.date,
      p_project: form.projectId || undefined,
      p_note: form.note,
    },
    saved,
  );

export const voidCash = (companyId: string, id: string, reason: string) =>
  rpc('void_cash', { p_company: companyId, p_id: id, p_reason: reason }, saved);
