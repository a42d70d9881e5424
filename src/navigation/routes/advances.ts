import type { RouteTable } from './route';

export const advancesRoutes = {} satisfies RouteTable;
