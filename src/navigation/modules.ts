import { createContext } from 'react';
import type { Routes } from '@/hooks/navigation';
import { MODULE_GROUPS, type ModuleGroup, type Route } from './routes/route';

export interface Module extends Pick<Route, 'title'> {
  name: keyof Routes;
  icon: NonNullable<Route['module']>['icon'];
  group?: ModuleGroup;
  isTab: boolean;
}

export const groupModules = (modules: Module[]) =>
  MODULE_GROUPS.map((group) => ({
    group,
    modules: modules.filter((module) => module.group === group),
  })).filter((section) => section.modules.length > 0);

/** The modules that the member may use. */
export const ModulesContext = createContext<Module[]>([]);
