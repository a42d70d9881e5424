import type { RouteTable } from './route';

export const payrollRoutes = {} satisfies RouteTable;
