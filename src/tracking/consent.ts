import { identityKey, membershipIn } from '@/db/account';
import { readClock } from '@/db/clock';
import { transact } from '@/db/store';
import { newId } from '@/device/ids';
import { readLocationAccess } from '@/device/location';
import { enqueue } from '@/sync/queue';
import { reportMode, withActiveShift } from './active-shift';
import { trackingModeFor } from './mode';

/** Takes effect on this phone at once, offline too. */
export const recordConsent = (companyId: string, granted: boolean) =>
  transact(async (tx) => {
    const identity = await tx.get(identityKey);
    const membership = membershipIn(identity, companyId);
    if (!identity || !membership || membership.consent?.granted === granted) return;

    const id = newId();
    const at = (await readClock(tx)).now;
    await enqueue(tx, identity.userId, {
      kind: 'consent',
      id,
      at,
      payload: { id, companyId, granted, at },
    });
    membership.consent = { granted, at };
    tx.set(identityKey, identity);
  });

/** Moves the tracking of a shift that began elsewhere to this phone. */
export const trackOnThisPhone = () =>
  withActiveShift(async (active) => {
    if (active.shift.trackedHere) return;
    active.shift.trackedHere = true;
    await reportMode(active, trackingModeFor(active.consented, await readLocationAccess()));
  });
