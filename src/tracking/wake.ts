import { isSyncDue, syncWithin } from '@/sync/sync';
import { Refusal } from '@domain/refusal';
import { MINUTE, SECOND } from '@domain/time';
import type { Fix } from '@domain/tracking/fix';
import { PING_INTERVAL } from '@domain/tracking/ping-rule';
import { reconcileTracking } from './reconcile';
import { recordFixes } from './record';
import { postponeSilenceAlarm, tell } from './reminders';

/** The system gives a wake about 15 seconds. */
const UPLOAD_PATIENCE = 12 * SECOND;
/** A driver's pings go up together, which saves data and battery. */
const UPLOAD_INTERVAL = MINUTE;

let hasNewPings = false;
let toldOfFullStorage = false;

/** Handles one delivery of fixes: check, store, and only then upload. */
export async function handleWake(fixes: Fix[]) {
  let hasNews = false;
  try {
    hasNews = await reconcileTracking();
    if (await recordFixes(fixes)) {
      hasNewPings = true;
      await postponeSilenceAlarm();
    }
    toldOfFullStorage = false;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (!toldOfFullStorage) await tell('storageFull');
    toldOfFullStorage = true;
  }

  if (hasNews || isSyncDue(hasNewPings ? UPLOAD_INTERVAL : PING_INTERVAL + UPLOAD_INTERVAL)) {
    hasNewPings = false;
    await syncWithin(UPLOAD_PATIENCE);
  }
}
