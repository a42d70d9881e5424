import { identityKey, membershipIn } from '@/db/account';
import { readClock } from '@/db/clock';
import { deviceIdKey, type PhoneShift, shiftKey } from '@/db/shift';
import { type Transaction, transact } from '@/db/store';
import { newId } from '@/device/ids';
import { enqueue } from '@/sync/queue';
import { CLOCK_TOLERANCE, type TrackingMode } from '@domain/shifts';
import type { SteadyClock } from '@domain/tracking/clocks';

export interface ActiveShift {
  tx: Transaction;
  userId: string;
  /** Changes to it are stored. */
  shift: PhoneShift;
  clock: SteadyClock;
  consented: boolean;
}

/** Works on a user's active shift, if they have one. By default that is whoever is signed in. */
export function withActiveShift<T>(work: (active: ActiveShift) => Promise<T>, owner?: string) {
  return transact(async (tx) => {
    const identity = await tx.get(identityKey);
    const userId = owner ?? identity?.userId;
    const shift = userId && (await tx.get(shiftKey(userId)));
    if (!userId || !shift || shift.end) return undefined;

    const clock = await readClock(tx);
    shift.clockChanged ||=
      clock.correction > CLOCK_TOLERANCE || shift.utcOffset !== new Date().getTimezoneOffset();
    const consented = membershipIn(identity, shift.companyId)?.consent?.granted ?? false;

    const result = await work({ tx, userId, shift, clock, consented });
    tx.set(shiftKey(userId), shift);
    return result;
  });
}

export async function deviceId(tx: Transaction) {
  const id = (await tx.get(deviceIdKey)) ?? newId();
  tx.set(deviceIdKey, id);
  return id;
}

export async function reportMode({ tx, userId, shift, clock }: ActiveShift, mode: TrackingMode) {
  shift.tracking = mode;
  await enqueue(tx, userId, {
    kind: 'trackingChange',
    id: newId(),
    at: clock.now,
    after: shift.id,
    payload: { shiftId: shift.id, deviceId: await deviceId(tx), mode, at: clock.now },
  });
}
