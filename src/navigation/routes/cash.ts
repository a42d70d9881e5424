import type { RouteTable } from './route';

export const cashRoutes = {} satisfies RouteTable;
