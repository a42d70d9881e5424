import { metresBetween } from '../geo.ts';
import { MINUTE } from '../time.ts';
import { type Fix, isImpossible, isLeap, SHORT_STEP_M } from './fix.ts';
import { first, last, splitWhere, type Stretch } from './stretch.ts';

const duration = (stretch: Stretch) => last(stretch).at - first(stretch).at;

/** A real trip leaves a ping every 100 m. A spike goes out and comes back in one long step each. */
function isDetour(from: Fix, stretch: Stretch, to: Fix) {
  const out = metresBetween(from, first(stretch));
  const back = metresBetween(last(stretch), to);
  if (Math.min(out, back) < metresBetween(from, to) || isImpossible(from, to)) return false;
  if (isLeap(from, first(stretch)) || isLeap(last(stretch), to))
    return duration(stretch) < 30 * MINUTE;

  const quickestStep = Math.min(first(stretch).at - from.at, to.at - last(stretch).at);
  return stretch.length === 1 && quickestStep <= MINUTE && back > 4 * metresBetween(from, to);
}

/** Nothing comes before the first ping to doubt it by. */
const isFalseStart = (stretch: Stretch, after: Stretch) =>
  stretch.length === 1 && after.length > 1 && isLeap(first(stretch), first(after));

/** Of two places that cannot both be true, the one that was held only briefly is wrong. */
function dropImpossible(pings: Fix[]) {
  const parts = splitWhere(pings, isImpossible);
  const longest = Math.max(...parts.map(duration));
  return parts.filter((part) => duration(part) >= Math.min(longest, 30 * MINUTE)).flat();
}

/** Removes the spikes that only hindsight shows. */
export function dropDetours(pings: Fix[]): Fix[] {
  const stretches = splitWhere(pings, (a, b) => metresBetween(a, b) > SHORT_STEP_M);
  const kept: Stretch[] = [];
  stretches.forEach((stretch, index) => {
    const before = kept.at(-1);
    const after = stretches[index + 1];
    const isSpike =
      after &&
      (before ? isDetour(last(before), stretch, first(after)) : isFalseStart(stretch, after));
    if (!isSpike) kept.push(stretch);
  });
  return dropImpossible(kept.flat());
}
