import { AddShiftScreen } from '@/screens/shifts/AddShiftScreen';
import { EditShiftScreen } from '@/screens/shifts/EditShiftScreen';
import { HistoryScreen } from '@/screens/shifts/HistoryScreen';
import { ShiftScreen } from '@/screens/shifts/ShiftScreen';
import type { RouteTable } from './route';

export const shiftsRoutes = {
  history: {
    path: 'history',
    title: 'shifts.history.title',
    screen: HistoryScreen,
    module: { icon: 'time', group: 'personal' },
  },
  shift: { path: 'shifts/:shiftId', title: 'shifts.title', screen: ShiftScreen },
  editShift: {
    path: 'shifts/:shiftId/edit',
    title: 'shifts.edit.title',
    screen: EditShiftScreen,
    needs: ['attendance'],
  },
  addShift: {
    path: 'team/:memberId/:day/add',
    title: 'shifts.add',
    screen: AddShiftScreen,
    needs: ['attendance'],
  },
} satisfies RouteTable;
