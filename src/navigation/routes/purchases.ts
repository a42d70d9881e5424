import type { RouteTable } from './route';

export const purchasesRoutes = {} satisfies RouteTable;
