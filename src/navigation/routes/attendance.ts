import type { RouteTable } from './route';

export const attendanceRoutes = {} satisfies RouteTable;
