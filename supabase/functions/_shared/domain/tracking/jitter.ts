import { metresBetween, type Point } from '../geo.ts';
import { MINUTE } from '../time.ts';
import type { Fix } from './fix.ts';
import { PING_DISTANCE_M, PING_INTERVAL } from './ping-rule.ts';
import { lengthOf } from './stretch.ts';

/** How far a good fix drifts while the phone lies still. */
const DRIFT_M = 25;
const LONGEST_STRAY = 2 * MINUTE;
const MOST_STRAY_PINGS = 2;
const LONGER_THAN_ANY_WALK = 60 * MINUTE;

const median = (values: number[]) => [...values].sort((a, b) => a - b)[values.length >> 1]!;

/** The real fix nearest to the middle of them all. */
function centreOf(fixes: Fix[]): Point {
  const middle = { lat: median(fixes.map((f) => f.lat)), lng: median(fixes.map((f) => f.lng)) };
  const { lat, lng } = fixes.reduce((best, fix) =>
    metresBetween(fix, middle) < metresBetween(best, middle) ? fix : best,
  );
  return { lat, lng };
}

/** The pings from `start` on that keep to one spot, with any that stray and come straight back. */
function huddleFrom(pings: Fix[], start: number): Fix[] {
  const mean: Point = { ...pings[start]! };
  let count = 1;
  let end = start + 1;
  for (let next = end; next < pings.length && next - end <= MOST_STRAY_PINGS; next++) {
    const ping = pings[next]!;
    const stray = pings[end]!;
    // A real trip past twice the ping distance leaves pings on the way.
    const wasTrip =
      ping.at - stray.at > LONGEST_STRAY && metresBetween(mean, stray) > 2 * PING_DISTANCE_M;
    if (wasTrip) break;
    if (metresBetween(mean, ping) > PING_DISTANCE_M + (ping.acc ?? 0)) continue;
    count++;
    mean.lat += (ping.lat - mean.lat) / count;
    mean.lng += (ping.lng - mean.lng) / count;
    end = next + 1;
  }
  return pings.slice(start, end);
}

/** The part of a huddle spent standing, without the way in and out. A slow walk has none. */
function standstillIn(huddle: Fix[]) {
  const centre = centreOf(huddle);
  const offsets = huddle.map((ping) => metresBetween(centre, ping));
  const reach = Math.max(DRIFT_M, 3 * median(offsets));
  const isNear = offsets.map((offset) => offset <= reach);
  const from = isNear.indexOf(true);
  const to = isNear.lastIndexOf(true);

  const core = huddle.slice(from, to + 1);
  const spread = Math.max(...offsets.slice(from, to + 1));
  const noise = Math.max(DRIFT_M, median(core.map((ping) => ping.acc ?? 0)));
  const wanders = lengthOf(core) > 2 * metresBetween(huddle[from]!, huddle[to]!);
  const duration = huddle[to]!.at - huddle[from]!.at;
  const goesNowhere = spread <= noise || wanders || duration >= LONGER_THAN_ANY_WALK;
  return duration >= PING_INTERVAL && goesNowhere ? { centre, from, to } : null;
}

/** Moves the pings of each standstill onto one point, so that jitter draws no line. */
export function settleJitter(pings: Fix[]): Fix[] {
  const settled = [...pings];
  for (let start = 0; start < pings.length; start++) {
    const standstill = standstillIn(huddleFrom(pings, start));
    if (!standstill) continue;
    for (let index = start + standstill.from; index <= start + standstill.to; index++) {
      settled[index] = { ...pings[index]!, ...standstill.centre };
    }
    start += standstill.to;
  }
  return settled;
}
