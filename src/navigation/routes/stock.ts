import type { RouteTable } from './route';

export const stockRoutes = {} satisfies RouteTable;
