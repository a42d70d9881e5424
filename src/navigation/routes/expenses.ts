import type { RouteTable } from './route';

export const expensesRoutes = {} satisfies RouteTable;
