import { readClock } from '@/db/clock';
import { transact } from '@/db/store';
import { newId } from '@/device/ids';
import type { Usage } from '@/services/stock';
import { Refusal } from '@domain/refusal';
import { SECOND } from '@domain/time';
import { discardItem, enqueue, queuedOfKind } from './queue';
import { syncStatus } from './status';
import { syncWithin } from './sync';

const PATIENCE = 3 * SECOND;

/**
 * Queues usage, and gives the server a moment to answer. A refusal that comes in that moment is
 * thrown, for the form that is still open. A later one waits in the outbox.
 */
export async function recordUsage(userId: string, usage: Omit<Usage, 'id' | 'at'>, id = newId()) {
  await transact(async (tx) => {
    const at = (await readClock(tx)).now;
    await enqueue(tx, userId, { kind: 'usage', id, at, payload: { ...usage, id, at } });
  });
  await syncWithin(syncStatus.getState().failures > 0 ? 0 : PATIENCE);

  const unsent = (await queuedOfKind(userId, 'usage')).find(({ item }) => item.id === id)?.item;
  if (!unsent?.refusal) return unsent ? 'queued' : 'sent';
  await discardItem(userId, id);
  throw new Refusal(unsent.refusal);
}
