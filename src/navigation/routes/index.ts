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
import { cashRoutes } from './cash';
import { invoicesRoutes } from './invoices';
import { expensesRoutes } from './expenses';
import { purchasesRoutes } from './purchases';
import { payrollRoutes } from './payroll';
import { payRoutes } from './pay';
import { advancesRoutes } from './advances';
import { assistantRoutes } from './assistant';
import type { Route, RouteTable } from './route';

/** Modules stand in the order of the tabs and the side rail. */
const table = {
  ...clockRoutes,
  ...attendanceRoutes,
  ...projectsRoutes,
  ...payRoutes,
  ...assistantRoutes,
  ...shiftsRoutes,
  ...scheduleRoutes,
  ...approvalsRoutes,
  ...stockRoutes,
  ...purchasesRoutes,
  ...expensesRoutes,
  ...invoicesRoutes,
  ...cashRoutes,
  ...payrollRoutes,
  ...advancesRoutes,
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
