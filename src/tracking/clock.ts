import { identityKey, membershipIn } from '@/db/account';
import { readClock } from '@/db/clock';
import { freshShift, shiftKey, trackerKey } from '@/db/shift';
import { transact } from '@/db/store';
import { clearTrail, extendTrail } from '@/db/trail';
import { batteryPercent } from '@/device/battery';
import { keepFile } from '@/device/files';
import { newId } from '@/device/ids';
import { readLocationAccess } from '@/device/location';
import { enqueue, queuedOfKind } from '@/sync/queue';
import type { ProjectPlace } from '@domain/geo';
import { Refusal } from '@domain/refusal';
import { isTrackingOn } from '@domain/shifts';
import { FIX_FRESHNESS } from '@domain/tracking/clocks';
import { type Fix, isPrecise } from '@domain/tracking/fix';
import { memoryAfter } from '@domain/tracking/ping-rule';
import { deviceId, withActiveShift } from './active-shift';
import { trackingModeFor } from './mode';
import { withEnd } from './unsent-shift';

export interface ClockInRequest {
  companyId: string;
  fix: Fix;
  project: ProjectPlace | null;
  plannedEnd: number | null;
  selfieUri: string | null;
}

/** Stores a clock-in. Nothing here waits for the network. */
export async function clockIn({
  companyId,
  project,
  plannedEnd,
  selfieUri,
  ...request
}: ClockInRequest) {
  const id = newId();
  const selfie = `${id}.jpg`;
  const [access, battery] = await Promise.all([readLocationAccess(), batteryPercent()]);
  if (selfieUri) {
    await keepFile(selfie, selfieUri).catch(() => Promise.reject(new Refusal('selfie_not_kept')));
  }

  await transact(async (tx) => {
    const identity = await tx.get(identityKey);
    const membership = membershipIn(identity, companyId);
    if (!identity || !membership) throw new Refusal('forbidden');
    const { userId } = identity;
    const previous = await tx.get(shiftKey(userId));
    if (previous && !previous.end) throw new Refusal('already_clocked_in');

    const at = (await readClock(tx)).now;
    const fix = { ...request.fix, at };
    const tracking = trackingModeFor(membership.consent?.granted ?? false, access);
    const event = { shiftId: id, companyId, fix, project, tracking, battery };

    await enqueue(tx, userId, {
      kind: 'clockIn',
      id,
      at,
      payload: { ...event, deviceId: await deviceId(tx), hasSelfie: selfieUri !== null },
    });
    if (selfieUri) {
      const payload = { file: selfie, path: `${companyId}/${id}/selfie.jpg` };
      await enqueue(tx, userId, { kind: 'selfie', id: newId(), at, after: id, payload });
    }

    const shift = freshShift({
      id,
      companyId,
      project,
      clockInAt: at,
      tracking,
      trackedHere: true,
    });
    tx.set(shiftKey(userId), { ...shift, plannedEnd, pingCount: 1 });
    // The server takes the clock-in's fix as the first ping.
    tx.set(trackerKey(userId), { memory: memoryAfter(fix), fixLag: null });
    await clearTrail(tx, userId);
    await extendTrail(tx, userId, 0, [fix]);
  });
}

/** Stores a clock-out, with a position if there is a current one. */
export const clockOut = (current: Fix | null) =>
  withActiveShift(async ({ tx, userId, shift, clock: { now: at } }) => {
    const tracked = (await tx.get(trackerKey(userId)))?.memory?.guard.trusted.last;
    const isFresh = tracked && isTrackingOn(shift.tracking) && at - tracked.at <= FIX_FRESHNESS;
    // A coarse fix could put an honest worker outside the site.
    const fix = [current, isFresh ? tracked : null].find((each) => each && isPrecise(each)) ?? null;

    const unsent = (await queuedOfKind(userId, 'clockIn')).find(({ item }) => item.id === shift.id);
    if (unsent) tx.set(unsent.key, withEnd(unsent.item, at));

    await enqueue(tx, userId, {
      kind: 'clockOut',
      id: newId(),
      at,
      after: shift.id,
      payload: { shiftId: shift.id, at, fix, clockChanged: shift.clockChanged },
    });
    shift.end = { at, status: 'closed', seen: false };
  });
