import type { RouteTable } from './route';

export const scheduleRoutes = {} satisfies RouteTable;
