import { type Key, keysUnder, read, type Transaction } from './store';

export interface OutboxItem<Kind extends string = string, Payload = unknown> {
  id: string;
  kind: Kind;
  at: number;
  payload: Payload;
  /** The id of an item that the server must have taken first. */
  after?: string;
  refusal?: string;
}

export type OutboxKey = Key<OutboxItem>;

const tailKey = (userId: string): Key<{ position: number; key: OutboxKey }> =>
  `outbox-tail/${userId}`;

export const kindOf = (key: OutboxKey) => key.split('/')[3]!;

/** Oldest first. The order is a counter's, so setting the phone's clock cannot disturb it. */
export const outboxKeys = (userId: string): Promise<OutboxKey[]> => keysUnder(`outbox/${userId}/`);

export async function append(tx: Transaction, userId: string, item: OutboxItem) {
  const position = ((await tx.get(tailKey(userId)))?.position ?? 0) + 1;
  const key: OutboxKey = `outbox/${userId}/${String(position).padStart(9, '0')}/${item.kind}/${item.id}`;
  tx.set(key, item);
  tx.set(tailKey(userId), { position, key });
}

/** Where the item that was added last stands, or stood. */
export const newestKey = async (tx: Transaction, userId: string) =>
  (await tx.get(tailKey(userId)))?.key;

export async function readItems(keys: OutboxKey[]) {
  const entries = await Promise.all(keys.map(async (key) => ({ key, item: await read(key) })));
  return entries.flatMap(({ key, item }) => (item ? [{ key, item }] : []));
}
