import type { ComponentProps } from 'react';
import { MoreScreen } from '@/navigation/MoreScreen';
import { ROLES } from '@domain/permissions';
import { accountRoutes } from './account';
import { approvalsRoutes } from './approvals';
import { attendanceRoutes } from './attendance';
import { clockRoutes } from './clock';
import { membersRoutes } from './members';
import { projectsRoutes } from './projects';
import { scheduleRoutes } from './schedule';
import { shiftsRoutes } from './shifts';
import { stockRoutes } from './stock';
import type { Route, RouteTable } from './route';

/** Modules stand in the order of the tabs and the side rail. */
const table = {
  ...clockRoutes,
  ...attendanceRoutes,
  ...projectsRoutes,
  ...shiftsRoutes,
  ...scheduleRoutes,
  ...approvalsRoutes,
  ...stockRoutes,
  ...membersRoutes,
  ...accountRoutes,
  more: {
    path: 'more',
    title: 'app.more',
    screen: MoreScreen,
    module: { icon: 'grid', tabFor: ROLES },
  },
} satisfies RouteTable;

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
