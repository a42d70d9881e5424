import { useMay, useMember } from '@/context/MemberProvider';
import {
  type CashFilter,
  fetchCashEntries,
  fetchCashFlow,
  fetchMoneyOverview,
  recordCash,
  voidCash,
} from '@/services/cash';
import type { Period } from '@domain/time';
import { useRead, useWrite } from './data';
import { useAllPages, usePagedList } from './pages';

export type { CashEntry, CashFilter, CashFlow } from '@/services/cash';

export const useCashFlow = (period: Period) =>
  useRead(['cash-flow', period], (companyId) => fetchCashFlow(companyId, period));

export const useCashEntries = (filter: CashFilter, search: string) =>
  usePagedList(['cash-entries', filter], search, (page) => fetchCashEntries(page, filter));

export const useMoneyOverview = () =>
  useRead(['money-overview'], fetchMoneyOverview, { enabled: useMay('finance') });

/** Reads a period afresh with all its entries, oldest first, for an export. */
export function useWholeCashBook() {
  const { company } = useMember();
  const allPages = useAllPages();
  return async (period: Period) => {
    const [flow, entries] = await Promise.all([
      fetchCashFlow(company.id, period),
      allPages('', (page) => fetchCashEntries(page, period)),
    ]);
    return { flow, entries: entries.reverse() };
  };
}

export const useRecordCash = () => useWrite(recordCash);

export const useVoidCash = (id: string) =>
  useWrite((reason: string, { companyId }) => voidCash(companyId, id, reason));
