import { identityKey } from '@/db/account';
import { steadyClockKey } from '@/db/clock';
import { kindOf, type OutboxItem, type OutboxKey, outboxKeys } from '@/db/outbox';
import { amend, read } from '@/db/store';
import { deleteKeptFile } from '@/device/files';
import { sessionOwner } from '@/services/auth';
import { Refusal, Unreachable } from '@domain/refusal';
import { tick } from '@domain/tracking/clocks';
import { kindNamed } from './kinds';
import { type Lane, laneOf } from './kinds/kind';
import { syncStatus } from './status';

async function ensureStillSignedIn(userId: string) {
  if ((await sessionOwner()) !== userId || (await read(identityKey))?.userId !== userId) {
    throw new Unreachable('Signed out');
  }
}

/** Resolves to the code of a refusal, or to nothing once the server has the item. */
async function deliver(userId: string, item: OutboxItem) {
  // First, as it may take long to refresh the token, and the time sent along must be fresh.
  await ensureStillSignedIn(userId);
  try {
    await kindNamed(item.kind).send(item.payload, tick(await read(steadyClockKey), Date.now()).now);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await ensureStillSignedIn(userId);
    return error.code;
  }
}

/** Sends the item under a key until it is gone or refused: a page of pings may grow on the way. */
async function settle(userId: string, key: OutboxKey, isQueued: (id: string) => boolean) {
  for (let item = await read(key); item; item = await read(key)) {
    if (item.refusal || (item.after && isQueued(item.after))) return false;

    const kind = kindNamed(item.kind);
    const sent = JSON.stringify(item);
    const refusal = await deliver(userId, item);
    // Upkeep is refused only once its shift or membership is gone, which no retry or edit mends.
    const stays = refusal !== undefined && kind.role !== 'upkeep';
    await amend(key, (stored) => {
      if (JSON.stringify(stored) !== sent) return stored;
      return stays ? { ...stored, refusal } : null;
    });

    if (!stays && kind.file && !(await read(key))) await deleteKeptFile(kind.file(item.payload));
    if (!refusal && kind.role !== 'upkeep') {
      syncStatus.setState(({ actionsSent }) => ({ actionsSent: actionsSent + 1 }));
    }
  }
  return true;
}

/** Sends one lane of the outbox in order. It stops, by throwing, at the first item with no answer. */
export async function sendOutbox(userId: string, lane: Lane) {
  const queued = new Set(await outboxKeys(userId));
  const isQueued = (id: string) => [...queued].some((key) => key.endsWith(`/${id}`));

  for (const key of queued) {
    const isInLane = laneOf(kindNamed(kindOf(key))) === lane;
    if (isInLane && (await settle(userId, key, isQueued))) queued.delete(key);
  }
}
