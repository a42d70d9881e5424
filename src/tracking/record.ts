import { trackerKey } from '@/db/shift';
import { extendTrail } from '@/db/trail';
import { batteryPercent } from '@/device/battery';
import { queuePings } from '@/sync/ping-queue';
import { isTrackingOn, SHIFT_LIMIT } from '@domain/shifts';
import { alignFixes, FIX_FRESHNESS } from '@domain/tracking/clocks';
import { type Fix, rowOfFix } from '@domain/tracking/fix';
import { type Ping, takePings } from '@domain/tracking/ping-rule';
import { type ActiveShift, withActiveShift } from './active-shift';

async function decidePings({ tx, userId, shift, clock }: ActiveShift, delivered: Fix[]) {
  const tracker = await tx.get(trackerKey(userId));
  const onSteadyClock = delivered.map((fix) => ({ ...fix, at: fix.at + clock.correction }));
  const { fixes, fixLag } = alignFixes(tracker?.fixLag ?? null, onSteadyClock, clock.now);
  const { pings, memory } = takePings(tracker?.memory ?? null, fixes, {
    from: shift.clockInAt,
    to: Math.min(clock.now + FIX_FRESHNESS, shift.clockInAt + SHIFT_LIMIT),
  });
  tx.set(trackerKey(userId), { memory, fixLag });
  return pings;
}

async function storePings({ tx, userId, shift }: ActiveShift, pings: Ping[]) {
  const battery = await batteryPercent();
  await queuePings(tx, userId, {
    shiftId: shift.id,
    rows: pings.map((ping) => [...rowOfFix(ping), ping.moving ? 1 : 0, battery]),
    mocked: pings.some((ping) => ping.mocked),
    clockChanged: shift.clockChanged,
  });
  await extendTrail(tx, userId, shift.pingCount, pings);
  shift.pingCount += pings.length;
}

/** Queues the pings that these fixes give. Outside a tracked shift they are dropped. */
export const recordFixes = (fixes: Fix[]) =>
  withActiveShift(async (active) => {
    const { shift, consented } = active;
    if (!consented || !shift.trackedHere || !isTrackingOn(shift.tracking)) return;
    const pings = await decidePings(active, fixes);
    if (pings.length > 0) await storePings(active, pings);
    return pings.length;
  });
