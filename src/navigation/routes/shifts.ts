import { HistoryScreen } from '@/screens/shifts/HistoryScreen';
import { ShiftScreen } from '@/screens/shifts/ShiftScreen';
import type { RouteTable } from './route';

export const shiftsRoutes = {
  history: {
    path: 'history',
    title: 'shifts.history.tab',
    screen: HistoryScreen,
    module: { icon: 'time', tabFor: ['worker'] },
  },
  shift: { path: 'shifts/:shiftId', title: 'shifts.title', screen: ShiftScreen },
} satisfies RouteTable;
