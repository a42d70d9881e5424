import { CashEntriesScreen } from '@/screens/cash/CashEntriesScreen';
import { CashEntryFormScreen } from '@/screens/cash/CashEntryFormScreen';
import { CashFlowScreen } from '@/screens/cash/CashFlowScreen';
import type { RouteTable } from './route';

const needs = ['finance'] as const;

export const cashRoutes = {
  cashFlow: {
    path: 'cash',
    title: 'cash.title',
    screen: CashFlowScreen,
    needs,
    module: { icon: 'bar-chart', group: 'money' },
  },
  cashEntries: {
    path: 'cash/entries',
    title: 'cash.entries.title',
    screen: CashEntriesScreen,
    needs,
  },
  newCashEntry: { path: 'cash/new', title: 'cash.form.title', screen: CashEntryFormScreen, needs },
} satisfies RouteTable;
