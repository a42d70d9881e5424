import { createContext } from 'react';
import type { Routes } from '@/hooks/navigation';
import type { Route } from './routes/route';

export interface Module extends Pick<Route, 'title'> {
  name: keyof Routes;
  icon: NonNullable<Route['module']>['icon'];
  isTab: boolean;
}

/** The modules that the member may use. */
export const ModulesContext = createContext<Module[]>([]);
