import { Mutex } from 'async-mutex';
import { readLocationAccess } from '@/device/location';
import { isTrackingOn, SHIFT_LIMIT } from '@domain/shifts';
import { type ActiveShift, reportMode, withActiveShift } from './active-shift';
import { doubtFeed, startFeed, stopFeed } from './feed';
import { trackingModeFor } from './mode';
import {
  cancelClockOutReminders,
  cancelSilenceAlarm,
  postponeSilenceAlarm,
  remindToClockOut,
  tell,
} from './reminders';

const turn = new Mutex();
let isSigningOut = false;
/** What the scheduled notifications were last set for. */
const scheduled: { shiftId?: string | null; tracking?: boolean } = {};

async function review(active: ActiveShift) {
  const { shift, clock, consented } = active;
  const before = shift.tracking;
  if (clock.now >= shift.clockInAt + SHIFT_LIMIT) {
    shift.end = { at: shift.clockInAt + SHIFT_LIMIT, status: 'autoClosed', seen: false };
  } else if (shift.trackedHere) {
    const mode = isSigningOut
      ? 'loggedOut'
      : trackingModeFor(consented, await readLocationAccess(), before);
    if (mode !== before) await reportMode(active, mode);
  }
  return { shift, now: clock.now, changed: shift.tracking !== before };
}

/**
 * Brings the location feed and the reminders in line with the shift, the consent and the phone's
 * permissions. Resolves to whether there is news for the server.
 */
export const reconcileTracking = () =>
  turn.runExclusive(async () => {
    const { shift, now = 0, changed = false } = (await withActiveShift(review)) ?? {};
    const running = shift && !shift.end ? shift : null;
    const mode = running?.trackedHere ? running.tracking : null;
    const tracking = mode !== null && isTrackingOn(mode);

    if (changed) doubtFeed();
    // With location off the feed stays, so that switching it on resumes without opening the app.
    await (tracking || mode === 'locationOff' ? startFeed() : stopFeed());

    if (shift?.end) await tell('autoClosed');
    if (changed && (mode === 'revoked' || mode === 'locationOff')) await tell(mode);
    if (scheduled.tracking !== tracking)
      await (tracking ? postponeSilenceAlarm() : cancelSilenceAlarm());
    if (scheduled.shiftId !== (running?.id ?? null)) {
      await (running ? remindToClockOut(running, now) : cancelClockOutReminders());
    }
    Object.assign(scheduled, { shiftId: running?.id ?? null, tracking });
    return changed;
  });

/** Keeps tracking off, as "logged out", while the last sync and the sign-out run. */
export async function whileSigningOut(signOut: () => Promise<void>) {
  isSigningOut = true;
  try {
    await reconcileTracking();
    await signOut();
  } finally {
    isSigningOut = false;
    await reconcileTracking();
  }
}
