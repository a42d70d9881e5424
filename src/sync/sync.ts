import { Mutex } from 'async-mutex';
import { type Identity, identityKey } from '@/db/account';
import { shiftKey } from '@/db/shift';
import { read } from '@/db/store';
import { sessionOwner } from '@/services/auth';
import { fetchSyncState, type SyncState } from '@/services/sync';
import { MINUTE, SECOND } from '@domain/time';
import { forgetIdentity, learnIdentity } from './identity';
import type { Lane } from './kinds/kind';
import { sendOutbox } from './send';
import { syncStatus } from './status';

interface SyncListener {
  learned(identity: Identity, state: SyncState): Promise<void>;
  signedOut(userId: string): Promise<void>;
}

let listener: SyncListener | undefined;

export function listenToSync(next: SyncListener) {
  listener = next;
}

/** One run at a time. Calls made during a run share one more, which sees what they stored. */
function coalesced(work: () => Promise<void>) {
  const turn = new Mutex();
  let waiting: Promise<void> | undefined;
  return () =>
    (waiting ??= turn.runExclusive(() => {
      waiting = undefined;
      return work();
    }));
}

const senderOf = (lane: Lane) =>
  coalesced(async () => {
    const identity = await read(identityKey);
    if (identity) await sendOutbox(identity.userId, lane);
  });

const sendRecords = senderOf('records');
const sendFiles = senderOf('files');

async function learnState(userId: string) {
  const state = await fetchSyncState((await read(shiftKey(userId)))?.id);
  const learned = await learnIdentity(userId, state);
  if (learned) await listener?.learned(learned.identity, state);
  return learned;
}

async function exchange() {
  const userId = (await read(identityKey))?.userId;
  if (!userId) return;

  const hasSession = (await sessionOwner()) === userId;
  if (hasSession) {
    await sendOutbox(userId, 'clock');
    if (!(await learnState(userId))?.lostAll) return;
  }
  if ((await read(identityKey))?.userId !== userId) return;
  await forgetIdentity(hasSession ? 'deactivated' : 'sessionEnded');
  await listener?.signedOut(userId);
}

const syncClock = coalesced(async () => {
  syncStatus.setState({ triedAt: Date.now() });
  try {
    await exchange();
    syncStatus.setState({ failures: 0 });
  } catch (error) {
    syncStatus.setState(({ failures }) => ({ failures: failures + 1 }));
    throw error;
  }
});

const succeeds = (work: Promise<void>) =>
  work.then(
    () => true,
    () => false,
  );

/** Sends the outbox and learns how things stand. Whatever fails waits for the next time. */
export const sync = () => succeeds(syncClock().then(() => sendRecords().finally(sendFiles)));

/** Learns how things stand, without waiting for uploads. */
export const syncState = () => succeeds(syncClock());

/** Stops waiting after `patience` ms. The sync itself goes on. */
export function syncWithin(patience: number) {
  return new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, patience);
    void sync().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** A routine sync is due every `interval`. After failures: in 10 s, doubling up to 2 minutes. */
export function isSyncDue(interval: number) {
  const { triedAt, failures } = syncStatus.getState();
  const wait = failures > 0 ? Math.min(5 * SECOND * 2 ** failures, 2 * MINUTE) : interval;
  return Math.abs(Date.now() - triedAt) >= wait;
}
