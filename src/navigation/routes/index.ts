import type { ComponentProps } from 'react';
import { MoreScreen } from '@/navigation/MoreScreen';
import { PasswordScreen } from '@/screens/account/PasswordScreen';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { SettingsScreen } from '@/screens/account/SettingsScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { LiveMapScreen } from '@/screens/map/LiveMapScreen';
import { InviteScreen } from '@/screens/members/InviteScreen';
import { MembersScreen } from '@/screens/members/MembersScreen';
import { OutboxScreen } from '@/screens/outbox/OutboxScreen';
import { HistoryScreen } from '@/screens/shifts/HistoryScreen';
import { ShiftScreen } from '@/screens/shifts/ShiftScreen';
import { CheckUpScreen } from '@/screens/tracking/CheckUpScreen';
import { ROLES } from '@domain/permissions';
import type { Route } from './route';

/** Modules stand in the order of the tabs and the side rail. */
const table = {
  home: {
    path: '',
    title: 'app.home',
    screen: HomeScreen,
    module: { icon: 'home', tabFor: ROLES },
  },
  map: {
    path: 'map',
    title: 'map.tab',
    screen: LiveMapScreen,
    needs: ['map'],
    module: { icon: 'map', tabFor: ['admin', 'manager'] },
  },
  members: {
    path: 'members',
    title: 'members.title',
    screen: MembersScreen,
    needs: ['admin'],
    module: { icon: 'people', tabFor: ['admin'] },
  },
  history: {
    path: 'history',
    title: 'shifts.history.tab',
    screen: HistoryScreen,
    module: { icon: 'time', tabFor: ['worker', 'manager'] },
  },
  settings: {
    path: 'settings',
    title: 'account.settings',
    screen: SettingsScreen,
    module: { icon: 'settings' },
  },
  more: {
    path: 'more',
    title: 'app.more',
    screen: MoreScreen,
    module: { icon: 'grid', tabFor: ROLES },
  },

  shift: { path: 'shifts/:shiftId', title: 'shifts.title', screen: ShiftScreen },
  tracking: { path: 'tracking', title: 'tracking.checkUp.title', screen: CheckUpScreen },
  outbox: { path: 'unsent', title: 'outbox.title', screen: OutboxScreen },
  invite: {
    path: 'members/invite',
    title: 'members.invite',
    screen: InviteScreen,
    needs: ['admin'],
  },
  profile: { path: 'settings/profile', title: 'account.profile', screen: ProfileScreen },
  password: { path: 'settings/password', title: 'account.password', screen: PasswordScreen },
} as const satisfies Record<string, Route>;

export type RouteName = keyof typeof table;

type RouteProps = { [Name in RouteName]: ComponentProps<(typeof table)[Name]['screen']> };

declare module '@/hooks/navigation' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface Routes extends RouteProps {}
}

export const ROUTES = Object.entries(table).map(([name, route]): Route & { name: RouteName } => ({
  ...route,
  name: name as RouteName,
}));
