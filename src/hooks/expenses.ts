import { type InfiniteData, type Query, useQueryClient } from '@tanstack/react-query';
import { useMay, useMember } from '@/context/MemberProvider';
import { newId } from '@/device/ids';
import { useLanguage } from '@/locales';
import {
  deleteExpense,
  type Expense,
  type ExpenseDetail,
  type ExpenseFilter,
  type ExpensePage,
  fetchExpense,
  fetchExpenseChoices,
  fetchExpenses,
  type SavedExpense,
  voidExpense,
} from '@/services/expenses';
import { discardItem } from '@/sync/queue';
import type { PickedFile } from '@domain/attachments';
import { EXPENSE_CATEGORIES, EXPENSE_NAMES } from '@domain/expense-categories';
import type { ExpenseForm } from '@domain/expenses';
import { Refusal } from '@domain/refusal';
import { useAttach, useFilesOf } from './attachments';
import { useMyDay, useUserId } from './clock';
import { useRead, useWrite } from './data';
import { useUntilRead } from './handover';
import { useUnsent } from './outbox';
import { usePagedList } from './pages';

export type { ExpenseFilter };

/** While its latest save is still on this phone it is `unsent`, and may have been refused. */
export type ListedExpense = Expense & { unsent?: { refusal?: string } };

/** All that a list does not hold is missing until the server has been reached. */
export type ShownExpense = ListedExpense & Partial<ExpenseDetail> & { isOnlyOnPhone?: boolean };

/** Newest first. */
function useQueuedExpenses(): ListedExpense[] {
  const { company } = useMember();
  const saves = useUntilRead(
    useUnsent()
      .filter((item) => item.kind === 'expense')
      .filter(({ payload }) => payload.companyId === company.id)
      .map((item) => ({ ...item, id: item.payload.requestId })),
  );
  const latest = new Map(
    saves.map(({ payload, refusal }) => [payload.id, { ...payload, unsent: { refusal } }]),
  );
  return [...latest.values()].reverse();
}

/** Led by those still on this phone. */
export function useExpenses(typed: string, filter: ExpenseFilter) {
  const language = useLanguage();
  const matches = (text = '') => text.toLowerCase().includes(typed.trim().toLowerCase());
  const categories = EXPENSE_CATEGORIES.filter((each) => matches(EXPENSE_NAMES[each][language]));
  const list = usePagedList(['expenses', filter], typed, (page) =>
    fetchExpenses(page, filter, categories),
  );

  const queued = useQueuedExpenses();
  const belongs = ({ status, project, category, note, by }: Expense) =>
    status === (filter.status ?? status) &&
    (!filter.projectId || filter.projectId === project?.id) &&
    (categories.includes(category) ||
      [note, project?.name, filter.ofTeam ? by.name : undefined].some(matches));
  const stored = list.items.filter((item) => !queued.some(({ id }) => id === item.id));
  const items: ListedExpense[] = [...queued.filter(belongs), ...stored];
  // What waits on the phone is shown though the list has never been read.
  const data = list.query.data ?? (items.length > 0 ? items : undefined);
  return {
    ...list,
    items,
    query: { ...list.query, data, error: data === items ? null : list.query.error },
  };
}

/** With no signal, it makes do with the outbox or a list that was read earlier. */
export function useExpense(id: string) {
  const query = useRead(['expense', id], (companyId) => fetchExpense(companyId, id));
  const isThis = (expense: Expense) => expense.id === id;
  const queued = useQueuedExpenses().find(isThis);
  const rowIn = ({ state }: Query) =>
    (state.data as InfiniteData<ExpensePage> | undefined)?.pages
      .flatMap(({ items }) => items)
      .find(isThis);
  const list = useQueryClient()
    .getQueryCache()
    .findAll({ queryKey: ['expenses'] })
    .find(rowIn);

  const stored = query.data ?? (query.error && list ? rowIn(list) : undefined);
  const data: ShownExpense | undefined = queued
    ? { ...stored, ...queued, isOnlyOnPhone: !stored }
    : stored;
  return {
    data,
    error: queued && (!stored || query.error instanceof Refusal) ? null : query.error,
    dataUpdatedAt: query.dataUpdatedAt || (list?.state.dataUpdatedAt ?? 0),
    refetch: query.refetch,
  };
}

/** A form that first opens with no signal offers the projects that Home knows. */
export function useExpenseChoices(alsoOffered?: Expense['project']) {
  const choices = useRead(['expense-choices'], fetchExpenseChoices).data;
  const { projects = [], assignments = [] } = useMyDay().data ?? {};
  const known = choices?.projects ?? [...projects, ...assignments.map(({ project }) => project)];
  const byId = new Map(
    [...known, ...(alsoOffered ? [alsoOffered] : [])].map((project) => [project.id, project]),
  );
  return { threshold: choices?.threshold, projects: [...byId.values()] };
}

export function useMayChangeExpense(expense?: Expense) {
  const isMine = useMember().id === expense?.by.id;
  return useMay('expenses') && isMine && !['approved', 'voided'].includes(expense.status);
}

/** `count` includes those that cannot be shown without a signal. */
export function useReceipts({ id, files: stored, receipts }: ShownExpense) {
  const attach = useAttach();
  const files = useFilesOf(id, stored ?? []);
  return {
    files,
    count: stored ? files.length : Math.max(receipts, files.length),
    add: (picked: PickedFile[]) => attach({ parent: { type: 'expense', id }, files: picked }),
  };
}

interface Saving extends Omit<ExpenseForm, 'projectId'> {
  /** The expense's own id. Saving under it again changes that expense. */
  id: string;
  /** Saves that share one count once. Each is a new one unless given. */
  requestId?: string;
  project: Expense['project'];
  status: SavedExpense['status'];
  /** How many files it already has. */
  earlierFiles?: number;
}

/** It goes through the outbox with its files, so it needs no signal. */
export function useSaveExpense() {
  const attach = useAttach();
  const member = useMember();
  return ({ id, amount, category, project, date, note, status, files, ...given }: Saving) => {
    const payload: SavedExpense = {
      id,
      requestId: given.requestId ?? newId(),
      companyId: member.company.id,
      by: { id: member.id, name: member.name },
      project: project && { id: project.id, name: project.name },
      receipts: (given.earlierFiles ?? 0) + files.length,
      amount,
      category,
      date,
      note,
      status,
    };
    return attach({
      parent: { type: 'expense', id },
      files,
      after: (at) => ({ kind: 'expense', id, at, payload }),
    });
  };
}

/** Submits it or takes it back, as it is. */
export function useSetExpenseStatus(expense: ShownExpense) {
  const save = useSaveExpense();
  const earlierFiles = useReceipts(expense).count;
  return (status: Saving['status']) =>
    save({ ...expense, requestId: newId(), status, files: [], earlierFiles });
}

/** One that the server is not known to have needs no signal. */
export function useDeleteExpense() {
  const userId = useUserId();
  return useWrite(async ({ id, files = [], isOnlyOnPhone }: ShownExpense, { companyId }) => {
    if (!isOnlyOnPhone) await deleteExpense(companyId, id, files);
    await discardItem(userId, id);
  });
}

export const useVoidExpense = (id: string) =>
  useWrite((reason: string, { companyId }) => voidExpense(companyId, id, reason));
