import type { RouteTable } from './route';

export const projectsRoutes = {} satisfies RouteTable;
