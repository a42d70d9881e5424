import { AdvanceBookScreen } from '@/screens/advances/AdvanceBookScreen';
import { AdvanceScreen } from '@/screens/advances/AdvanceScreen';
import { AdvancesScreen } from '@/screens/advances/AdvancesScreen';
import { RecordAdvanceScreen } from '@/screens/advances/RecordAdvanceScreen';
import { RequestAdvanceScreen } from '@/screens/advances/RequestAdvanceScreen';
import { ADVANCE_OVERSEERS } from '@domain/advances';
import type { RouteTable } from './route';

export const advancesRoutes = {
  advances: {
    path: 'advances',
    title: 'advances.title',
    screen: AdvancesScreen,
    needs: ADVANCE_OVERSEERS,
    module: { icon: 'book', group: 'money' },
  },
  requestAdvance: {
    path: 'advances/new',
    title: 'advances.request',
    screen: RequestAdvanceScreen,
    needs: ['advances'],
  },
  recordAdvance: {
    path: 'advances/record',
    title: 'advances.record',
    screen: RecordAdvanceScreen,
    needs: ['advanceApprove'],
  },
  advanceBook: {
    path: 'advances/member/:memberId',
    title: 'advances.title',
    screen: AdvanceBookScreen,
  },
  advance: { path: 'advances/:advanceId', title: 'advances.one', screen: AdvanceScreen },
} satisfies RouteTable;
