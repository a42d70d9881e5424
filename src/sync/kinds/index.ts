import type { OutboxItem } from '@/db/outbox';
import { attendanceKinds } from './attendance';
import { expensesKinds } from './expenses';
import { projectsKinds } from './projects';
import { stockKinds } from './stock';
import { clockKinds } from './clock';
import type { QueuedKind } from './kind';

const KINDS = {
  ...clockKinds,
  ...attendanceKinds,
  ...projectsKinds,
  ...stockKinds,
  ...expensesKinds,
};

export type KindName = keyof typeof KINDS;
export type PayloadOf<Name extends KindName> = Parameters<(typeof KINDS)[Name]['send']>[0];
export type Queued<Name extends KindName = KindName> = {
  [Each in Name]: OutboxItem<Each, PayloadOf<Each>>;
}[Name];

export const kindNamed = (name: string): QueuedKind<unknown> => KINDS[name as KindName];
