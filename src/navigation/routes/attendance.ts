import { CrewClockScreen } from '@/screens/attendance/CrewClockScreen';
import { MemberDayScreen } from '@/screens/attendance/MemberDayScreen';
import { RecapScreen } from '@/screens/attendance/RecapScreen';
import { ReviewsScreen } from '@/screens/attendance/ReviewsScreen';
import { TeamScreen } from '@/screens/attendance/TeamScreen';
import type { RouteTable } from './route';

const needs = ['attendance'] as const;

export const attendanceRoutes = {
  team: {
    path: 'team',
    title: 'attendance.tab',
    screen: TeamScreen,
    needs,
    module: { icon: 'people', group: 'main', tabFor: ['admin', 'manager'] },
  },
  recap: { path: 'team/recap', title: 'attendance.recap.title', screen: RecapScreen, needs },
  shiftReviews: {
    path: 'team/review',
    title: 'attendance.reviews.title',
    screen: ReviewsScreen,
    needs,
  },
  memberDay: {
    path: 'team/:memberId/:day',
    title: 'attendance.detail',
    screen: MemberDayScreen,
    needs,
  },
  crewClock: {
    path: 'crew',
    title: 'attendance.crew.title',
    screen: CrewClockScreen,
    needs: ['crewClock'],
    module: { icon: 'people-circle', group: 'team' },
  },
} satisfies RouteTable;
