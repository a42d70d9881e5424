// The phone's own copy of its shift's pings, so that Home can tell the distance offline.
import { type Fix, type FixRow, fixFromRow, rowOfFix } from '@domain/tracking/fix';
import { type Key, keysUnder, read, type Transaction } from './store';

const PAGE_SIZE = 200;

const pageKey = (userId: string, index: number): Key<FixRow[]> =>
  `trail/${userId}/${String(Math.floor(index / PAGE_SIZE)).padStart(4, '0')}`;

export async function extendTrail(tx: Transaction, userId: string, length: number, pings: Fix[]) {
  for (const [offset, ping] of pings.entries()) {
    const key = pageKey(userId, length + offset);
    tx.set(key, [...((await tx.get(key)) ?? []), rowOfFix(ping)]);
  }
}

export async function clearTrail(tx: Transaction, userId: string) {
  for (const key of await keysUnder(`trail/${userId}/`)) tx.set(key, null);
}

export async function readTrail(userId: string): Promise<Fix[]> {
  const keys: Key<FixRow[]>[] = await keysUnder(`trail/${userId}/`);
  const pages = await Promise.all(keys.map(read));
  return pages.flatMap((page) => page ?? []).map(fixFromRow);
}
