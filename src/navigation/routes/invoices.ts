import type { RouteTable } from './route';

export const invoicesRoutes = {} satisfies RouteTable;
