import { forgetIdentity } from '@/sync/identity';
import { syncWithin } from '@/sync/sync';
import { SECOND } from '@domain/time';
import { reportMode, withActiveShift } from './active-shift';
import { reconcileTracking, whileSigningOut } from './reconcile';

export const signOut = () =>
  whileSigningOut(async () => {
    // The last chance to tell the manager why this phone goes quiet.
    await syncWithin(3 * SECOND);
    await forgetIdentity(null);
  });

/** For a session that the server ended. The manager hears of it at the next sign-in. */
export async function stopAfterSignOut(userId: string) {
  await withActiveShift(async (active) => {
    if (active.shift.trackedHere) await reportMode(active, 'loggedOut');
  }, userId);
  await reconcileTracking();
}
