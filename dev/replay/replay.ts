import { SHIFT_LIMIT } from '@domain/shifts';
import { FIX_FRESHNESS } from '@domain/tracking/clocks';
import { type Fix, isOnEarth, isPrecise } from '@domain/tracking/fix';
import { memoryAfter, type PingMemory, takePings } from '@domain/tracking/ping-rule';
import { routeOf } from '@domain/tracking/route';
import { deliveryTimes } from './delivery-times';

const plain = ({ at, lat, lng }: Fix) => ({ at, lat, lng });

/** Runs a whole trace as one shift, which starts at its first current, precise fix. */
export function replay(fixes: Fix[]) {
  const times = deliveryTimes(fixes);
  const start = fixes.findIndex((fix, index) => {
    const isLeftOver = (times[index + 1] ?? 0) - fix.at > SHIFT_LIMIT;
    return isOnEarth(fix) && isPrecise(fix) && fix.at === times[index] && !isLeftOver;
  });
  const clockIn = fixes[start];
  if (!clockIn) throw new Error('The trace has no fix of 100 m or better to clock in with.');

  const pings = [clockIn];
  let memory: PingMemory | null = memoryAfter(clockIn);
  for (let index = start + 1; index < fixes.length; index++) {
    const window = { from: clockIn.at, to: times[index]! + FIX_FRESHNESS };
    // Nothing follows the last rows to show that their date is wrong.
    window.to = Math.min(window.to, pings.at(-1)!.at + SHIFT_LIMIT);
    const taken = takePings(memory, [fixes[index]!], window);
    memory = taken.memory;
    pings.push(...taken.pings);
  }

  const { path, distanceM, stops, gaps } = routeOf(pings, pings.at(-1)!.at);
  return { pings: pings.map(plain), path: path.map(plain), distanceM, stops, gaps };
}
