import { type Identity, membershipIn } from '@/db/account';
import { steadyClockKey } from '@/db/clock';
import { outboxKeys } from '@/db/outbox';
import { freshShift, type PhoneShift, shiftKey, trackerKey } from '@/db/shift';
import { transact } from '@/db/store';
import { clearTrail } from '@/db/trail';
import type { SyncState } from '@/services/sync';
import type { Queued } from '@/sync/kinds';
import { queuedOfKind } from '@/sync/queue';
import { deviceId } from './active-shift';
import { reconcileTracking } from './reconcile';
import { tell } from './reminders';

interface Evidence {
  identity: Identity;
  shifts: SyncState['shifts'];
  unsent: Queued<'clockIn' | 'clockOut' | 'trackingChange'>[];
  thisDevice: string;
}

/** The server's word stands, except on what it has yet to hear from this phone. */
function agreedShift(mine: PhoneShift | null, { identity, shifts, unsent, thisDevice }: Evidence) {
  // The server moves a fast phone's times back, so its times move forward here.
  const inPhoneTime = (at: number) => at + Math.max(0, identity.clockSkew);
  const isUnsent = (shiftId: string, kind: Queued['kind']) =>
    unsent.some((item) => item.kind === kind && item.payload.shiftId === shiftId);

  const active = shifts.filter(
    ({ id, status }) => status === 'active' && !isUnsent(id, 'clockOut'),
  );
  const theirs = shifts.find(({ id }) => id === mine?.id);

  if (mine && membershipIn(identity, mine.companyId)) {
    const lostToAnother = active[0] && unsent.some(({ id, refusal }) => id === mine.id && refusal);
    const isAhead = isUnsent(mine.id, 'clockIn') || isUnsent(mine.id, 'clockOut');
    if (isAhead && !lostToAnother) return mine;

    if (theirs?.status === 'active') {
      const trackedHere = theirs.deviceId === thisDevice || isUnsent(mine.id, 'trackingChange');
      const tracking = trackedHere ? mine.tracking : theirs.tracking;
      const clockInAt = inPhoneTime(theirs.clockInAt);
      return { ...mine, project: theirs.project, clockInAt, trackedHere, tracking, end: null };
    }
    if (theirs?.clockOutAt && !active[0]) {
      const end = {
        at: inPhoneTime(theirs.clockOutAt),
        status: theirs.status,
        seen: !!mine.end?.seen,
      };
      return { ...mine, clockInAt: inPhoneTime(theirs.clockInAt), end };
    }
  }

  if (!active[0]) return null;
  const { id, companyId, project, tracking, clockInAt } = active[0];
  const trackedHere = active[0].deviceId === thisDevice;
  return freshShift({
    id,
    companyId,
    project,
    tracking,
    trackedHere,
    clockInAt: inPhoneTime(clockInAt),
  });
}

/** Takes in a manager's close, an auto-close, a deactivation, or a shift begun on another phone. */
export async function followServer(identity: Identity, { shifts }: SyncState) {
  const { userId } = identity;
  const closedAs = await transact(async (tx) => {
    const mine = await tx.get(shiftKey(userId));
    const queued = await queuedOfKind(userId, 'clockIn', 'clockOut', 'trackingChange');
    const agreed: PhoneShift | null = agreedShift(mine, {
      identity,
      shifts,
      unsent: queued.map(({ item }) => item),
      thisDevice: await deviceId(tx),
    });
    tx.set(shiftKey(userId), agreed);

    if (agreed?.id !== mine?.id) {
      tx.set(trackerKey(userId), null);
      await clearTrail(tx, userId);
    }
    // With nothing left that was dated by it, the steady clock can follow the phone's again.
    const isIdle = (!agreed || agreed.end) && (await outboxKeys(userId)).length === 0;
    if (isIdle) tx.set(steadyClockKey, null);
    return mine && !mine.end ? agreed?.end?.status : undefined;
  });

  await reconcileTracking();
  if (closedAs && closedAs !== 'closed') await tell(closedAs);
}
