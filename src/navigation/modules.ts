import { createContext } from 'react';
import type { Routes } from '@/hooks/navigation';
import { MODULE_GROUPS, type ModuleGroup, type Route } from './routes/route';

export interface Module extends Pick<Route, 'title'> {
  name: keyof Routes;
  icon: NonNullable<Route['module']>['icon'];
  group?: ModuleGroup;
  isTab: boolean;
}

/** A shorter list fits on one screen, and needs no headings. */
const MIN_MODULES_TO_GROUP = 10;

/** The `main` group has no heading. */
export function groupModules(modules: Module[]): { group: ModuleGroup; modules: Module[] }[] {
  const listedModules = modules.filter((module) => module.group !== undefined);
  if (listedModules.length < MIN_MODULES_TO_GROUP)
    return [{ group: 'main', modules: listedModules }];
  return MODULE_GROUPS.map((group) => ({
    group,
    modules: listedModules.filter((module) => module.group === group),
  })).filter((section) => section.modules.length > 0);
}

/** The modules that the member may use. */
export const ModulesContext = createContext<Module[]>([]);
