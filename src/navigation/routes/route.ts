import type { ComponentType } from 'react';
import type { IconName } from '@/components/kit';
import type { WordKey } from '@/locales';
import type { Requirement, Role } from '@domain/permissions';

type FilledIcon<Name = IconName> = Name extends `${infer Filled extends IconName}-outline`
  ? Filled
  : never;

export const MODULE_GROUPS = ['main', 'money', 'materials', 'team', 'personal'] as const;

export type ModuleGroup = (typeof MODULE_GROUPS)[number];

export interface Route {
  path: string;
  title: WordKey;
  /** Gets the path's parameters as props. */
  screen: ComponentType<never>;
  /** Any one of these opens it. */
  needs?: readonly Requirement[];
  /** The side rail and More list it under `group`. On a phone it is a tab for the `tabFor` roles. */
  module?: { icon: FilledIcon; group?: ModuleGroup; tabFor?: readonly Role[] };
}

export type RouteTable = Record<string, Route>;
