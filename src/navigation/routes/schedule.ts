import { AssignScreen } from '@/screens/schedule/AssignScreen';
import { ClearDaysScreen } from '@/screens/schedule/ClearDaysScreen';
import { ScheduleScreen } from '@/screens/schedule/ScheduleScreen';
import type { RouteTable } from './route';

const needs = ['schedule'] as const;

export const scheduleRoutes = {
  schedule: {
    path: 'schedule',
    title: 'schedule.title',
    screen: ScheduleScreen,
    needs,
    module: { icon: 'calendar', group: 'team' },
  },
  assign: { path: 'schedule/assign', title: 'schedule.assign', screen: AssignScreen, needs },
  clearDays: {
    path: 'schedule/clear',
    title: 'schedule.clear.title',
    screen: ClearDaysScreen,
    needs,
  },
} satisfies RouteTable;
