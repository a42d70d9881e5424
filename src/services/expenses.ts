import { z } from 'zod';
import { decisionRight } from '@domain/approvals/decision';
import { type Attachment, attachmentList } from '@domain/attachments';
import type { ExpenseCategory } from '@domain/expense-categories';
import { expenseCategory, type ExpenseStatus, expenseStatus } from '@domain/expenses';
import { spendingSteps } from '@domain/spending-steps';
import { invoke, rpc, saved } from './call';
import { removeFile } from './files';
import { named } from './notes';
import { pageArgs, type PageRequest } from './pages';

const expense = z.object({
  id: z.string(),
  by: named,
  amount: z.number(),
  category: expenseCategory,
  project: named.nullable(),
  date: z.string(),
  note: z.string(),
  receipts: z.number(),
  status: expenseStatus,
});

const expensePage = z.object({
  items: z.array(expense),
  projectName: z.string().nullable(),
  waiting: z.number(),
  approvedThisMonth: z.number(),
});

const expenseDetail = expense.extend({
  files: attachmentList,
  steps: spendingSteps,
  decisionRight,
  twinId: z.string().nullable(),
});

const choices = z.object({ threshold: z.number(), projects: z.array(named) });

export type Expense = z.output<typeof expense>;
export type ExpensePage = z.output<typeof expensePage>;
export type ExpenseDetail = z.output<typeof expenseDetail>;

export interface ExpenseFilter {
  ofTeam: boolean;
  status?: ExpenseStatus;
  projectId?: string;
}

export interface SavedExpense extends Expense {
  companyId: string;
  /** Of this one save. */
  requestId: string;
  status: 'draft' | 'submitted';
}

/** `categories` are those whose names match the search. */
export const fetchExpenses = (
  page: PageRequest,
  { ofTeam, status, projectId }: ExpenseFilter,
  categories?: ExpenseCategory[],
) =>
  rpc(
    'expense_page',
    {
      ...pageArgs(page),
      p_team: ofTeam,
      p_status: status,
      p_project: projectId,
      p_categories: categories,
    },
    expensePage,
  );

export const fetchExpense = (companyId: string, id: string) =>
  rpc('expense_detail', { p_company: companyId, p_id: id }, expenseDetail);

export const fetchExpenseChoices = (companyId: string) =>
  rpc('expense_choices', { p_company: companyId }, choices);

export const sendExpense = (given: SavedExpense) =>
  rpc(
    'save_expense',
    {
      p_company: given.companyId,
      p_id: given.id,
      p_request: given.requestId,
      p_amount: given.amount,
      p_category: given.category,
      p_project: given.project?.id,
      p_date: given.date,
      p_note: given.note,
      p_receipts: given.receipts,
      p_submit: given.status === 'submitted',
    },
    saved,
  );

export async function deleteExpense(companyId: string, id: string, files: Attachment[]) {
  await Promise.all(files.map(({ path }) => removeFile(path)));
  await rpc('delete_expense', { p_company: companyId, p_id: id }, saved);
}

export const voidExpense = (companyId: string, id: string, reason: string) =>
  invoke('void-expense', { companyId, id, reason }, saved);
