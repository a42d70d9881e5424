import { append, kindOf, type OutboxKey, outboxKeys, readItems } from '@/db/outbox';
import { type Transaction, transact } from '@/db/store';
import { deleteKeptFile } from '@/device/files';
import { kindNamed, type KindName, type PayloadOf, type Queued } from './kinds';

export const enqueue: (tx: Transaction, userId: string, item: Queued) => Promise<void> = append;

export const keyOfItem = async (userId: string, id: string): Promise<OutboxKey | undefined> =>
  (await outboxKeys(userId)).find((key) => key.endsWith(`/${id}`));

/** If an item with its id still waits, it takes that one's place, and what came after it still does. */
export async function enqueueOrReplace(tx: Transaction, userId: string, item: Queued) {
  const key = await keyOfItem(userId, item.id);
  if (key) tx.set(key, item);
  else await enqueue(tx, userId, item);
}

export async function queuedOfKind<Name extends KindName>(userId: string, ...names: Name[]) {
  const keys = (await outboxKeys(userId)).filter((key) => names.includes(kindOf(key) as Name));
  return (await readItems(keys)) as { key: OutboxKey; item: Queued<Name> }[];
}

/** What the badge counts and the list shows: the user's own actions, and anything refused. */
export async function unsentActions(userId: string) {
  const keys = (await outboxKeys(userId)).filter((key) => kindNamed(kindOf(key)).role !== 'upkeep');
  const items = (await readItems(keys)).map(({ item }) => item as Queued);
  const ids = new Set(items.map(({ id }) => id));
  return items.filter(
    (item) => item.refusal || kindNamed(item.kind).role === 'action' || !ids.has(item.after ?? ''),
  );
}

/** Puts a refused item back in line, with any changes. */
export function retryItem<Name extends KindName>(
  userId: string,
  id: string,
  changes: Partial<PayloadOf<Name>> = {},
) {
  return transact(async (tx) => {
    const key = await keyOfItem(userId, id);
    const item = key && (await tx.get(key));
    if (!key || !item) return;
    tx.set(key, {
      ...item,
      refusal: undefined,
      payload: { ...(item.payload as object), ...changes },
    });
  });
}

/** Removes an item and all that wait for it. */
export async function discardItem(userId: string, id: string) {
  const files = await transact(async (tx) => {
    const doomed = new Set([id]);
    return (await readItems(await outboxKeys(userId))).flatMap(({ key, item }) => {
      if (!doomed.has(item.id) && !doomed.has(item.after ?? '')) return [];
      doomed.add(item.id);
      tx.set(key, null);
      return kindNamed(item.kind).file?.(item.payload) ?? [];
    });
  });
  await Promise.all(files.map(deleteKeptFile));
}
