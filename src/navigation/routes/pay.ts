import type { RouteTable } from './route';

export const payRoutes = {} satisfies RouteTable;
