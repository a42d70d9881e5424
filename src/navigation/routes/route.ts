import type { ComponentType } from 'react';
import type { IconName } from '@/components/kit';
import type { WordKey } from '@/locales';
import type { Requirement, Role } from '@domain/permissions';

type FilledIcon<Name = IconName> = Name extends `${infer Filled extends IconName}-outline`
  ? Filled
  : never;

export interface Route {
  path: string;
  title: WordKey;
  /** Gets the path's parameters as props. */
  screen: ComponentType<never>;
  /** Any one of these opens it. */
  needs?: readonly Requirement[];
  /** Puts it in the side rail. On a phone it is a tab for those roles, and under More for others. */
  module?: { icon: FilledIcon; tabFor?: readonly Role[] };
}

export type RouteTable = Record<string, Route>;
