// Pings wait in pages. With a key for each, iOS would rewrite all of them on every store, as its
// AsyncStorage keeps small values in one file, and Android's 6 MB would hold too few.
import { kindOf, newestKey, outboxKeys } from '@/db/outbox';
import type { Transaction } from '@/db/store';
import type { PingBatch } from '@/services/tracking';
import type { Queued } from './kinds';
import { enqueue, queuedOfKind } from './queue';

const PAGE_SIZE = 200;

/** Three 16-hour days of driving at 100 km/h are 48,000. */
export const MOST_QUEUED_PINGS = 50_000;

const joined = (older: PingBatch, newer: PingBatch): PingBatch => ({
  shiftId: older.shiftId,
  rows: [...older.rows, ...newer.rows],
  mocked: older.mocked || newer.mocked,
  clockChanged: older.clockChanged || newer.clockChanged,
});

const pingsIn = (pages: { item: Queued<'pings'> }[]) =>
  pages.reduce((sum, { item }) => sum + item.payload.rows.length, 0);

export const countQueuedPings = async (userId: string) =>
  pingsIn(await queuedOfKind(userId, 'pings'));

/** Makes room for one more page by dropping every other ping from the older half. */
async function thinIfFull(tx: Transaction, userId: string) {
  const pageCount = (await outboxKeys(userId)).filter((key) => kindOf(key) === 'pings').length;
  if ((pageCount + 1) * PAGE_SIZE <= MOST_QUEUED_PINGS) return;
  const pages = await queuedOfKind(userId, 'pings');
  if (pingsIn(pages) + PAGE_SIZE <= MOST_QUEUED_PINGS) return;

  for (let index = 0; index < pages.length / 2; index++) {
    const [older, newer] = [pages[index]!, pages[index + 1]!];
    if (older.item.after !== newer.item.after) continue;
    const both = joined(older.item.payload, newer.item.payload);
    const rows = both.rows.filter((_, position) => position % 2 === 0);
    tx.set(older.key, { ...older.item, payload: { ...both, rows } });
    tx.set(newer.key, null);
    index++;
  }
}

export async function queuePings(tx: Transaction, userId: string, batch: PingBatch) {
  const rows = [...batch.rows];

  const key = await newestKey(tx, userId);
  const newest = key && ((await tx.get(key)) as Queued | null);
  if (key && newest && newest.kind === 'pings' && newest.after === batch.shiftId) {
    const fitting = rows.splice(0, PAGE_SIZE - newest.payload.rows.length);
    tx.set(key, { ...newest, payload: joined(newest.payload, { ...batch, rows: fitting }) });
  }

  if (rows.length > 0) await thinIfFull(tx, userId);
  while (rows[0]) {
    const [at] = rows[0];
    await enqueue(tx, userId, {
      kind: 'pings',
      id: String(at),
      at,
      after: batch.shiftId,
      payload: { ...batch, rows: rows.splice(0, PAGE_SIZE) },
    });
  }
}
