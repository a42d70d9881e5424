import {
  cancelAdvance,
  fetchAdvance,
  fetchAdvanceBook,
  fetchAdvanceMembers,
  fetchAdvances,
  fetchDebtors,
  requestAdvance,
  voidAdvance,
} from '@/services/advances';
import type { AdvanceForm } from '@domain/advances';
import { useRead, useWrite } from './data';
import { usePagedList, useSettled } from './pages';

export type { Advance, BookEntry, Standing } from '@/services/advances';

export const ADVANCE_VIEWS = ['owing', 'requested', 'all'] as const;
export type AdvanceView = (typeof ADVANCE_VIEWS)[number];

/** The members who owe, or else advances. */
export const useAdvanceList = (view: AdvanceView, typed: string) =>
  usePagedList(['advances', view], useSettled(typed), async (page) =>
    view === 'owing' ? fetchDebtors(page) : fetchAdvances(page, view === 'all' ? undefined : view),
  );

export const useAdvanceBook = (memberId: string, typed: string) =>
  usePagedList(['advance-book', memberId], useSettled(typed), (page) =>
    fetchAdvanceBook(page, memberId),
  );

export const useAdvance = (id: string) =>
  useRead(['advance', id], (companyId) => fetchAdvance(companyId, id));

export const useAdvanceMembers = () => useRead(['advance-members'], fetchAdvanceMembers);

/** Resolves to the request's id. A draft brings its own. */
export const useRequestAdvance = () =>
  useWrite(async (form: AdvanceForm & { id?: string }, request) => {
    const id = form.id ?? request.id;
    await requestAdvance({ ...form, ...request, id });
    return id;
  });

export const useCancelAdvance = () =>
  useWrite((id: string, { companyId }) => cancelAdvance(companyId, id));

export const useVoidAdvance = (id: string) =>
  useWrite((reason: string, { companyId }) => voidAdvance({ companyId, id, reason }));
