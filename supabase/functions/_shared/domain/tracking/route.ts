import { isOnSite, metresBetween, type Point, type Site } from '../geo.ts';
import { dropDetours } from './detours.ts';
import { type Fix, isImpossible, isPrecise, SILENCE } from './fix.ts';
import { settleJitter } from './jitter.ts';
import { PING_INTERVAL } from './ping-rule.ts';
import { first, last, lengthOf, splitWhere, steps } from './stretch.ts';

export interface Span {
  from: number;
  to: number;
}

export interface Route {
  /** What is drawn: precise pings, without spikes or jitter. */
  path: Fix[];
  /** The path with the coarse pings in between, which tell where but draw nothing. */
  sightings: Fix[];
  distanceM: number;
  stops: (Span & Point)[];
  gaps: Span[];
}

export const isGap = (a: { at: number }, b: { at: number }) => b.at - a.at > SILENCE;

/** A coarse ping whose circle covers the last known place gives no reason to think they left it. */
function withCoarsePings(path: Fix[], coarse: Fix[]): Fix[] {
  let known: Fix | undefined;
  return [...path, ...coarse]
    .sort((a, b) => a.at - b.at)
    .map((fix) => {
      if (isPrecise(fix)) return (known = fix);
      const covers = known && metresBetween(known, fix) <= (fix.acc ?? 0);
      return known && covers ? { ...fix, lat: known.lat, lng: known.lng } : fix;
    });
}

/** Only precise pings can open or close a stop. Coarse ones keep it from breaking into gaps. */
function stopsIn(sightings: Fix[]) {
  const unbroken = splitWhere(sightings, isGap).map((stretch) => stretch.filter(isPrecise));
  return unbroken
    .flatMap((fixes) => splitWhere(fixes, (a, b) => a.lat !== b.lat || a.lng !== b.lng))
    .map((stay) => ({
      from: first(stay).at,
      to: last(stay).at,
      lat: stay[0].lat,
      lng: stay[0].lng,
    }))
    .filter((stop) => stop.to - stop.from >= PING_INTERVAL);
}

/** Tells a shift's pings, in time order, as a route. Silence counts as a gap up to `until`. */
export function routeOf(pings: Fix[], until: number): Route {
  const path = settleJitter(dropDetours(pings.filter(isPrecise)));
  const sightings = withCoarsePings(
    path,
    pings.filter((ping) => !isPrecise(ping)),
  );
  const travelled = splitWhere(path, isImpossible).reduce((sum, part) => sum + lengthOf(part), 0);
  return {
    path,
    sightings,
    distanceM: Math.round(travelled),
    stops: stopsIn(sightings),
    gaps: steps([...sightings, { at: until }])
      .filter(([a, b]) => isGap(a, b))
      .map(([a, b]) => ({ from: a.at, to: b.at })),
  };
}

/** Each sighting holds until the next. Time in a gap is not counted. */
export function timeOnSite({ sightings }: Route, site: Site, until: number) {
  return sightings.reduce((sum, fix, index) => {
    const next = sightings[index + 1] ?? { at: Math.max(until, fix.at) };
    return isOnSite(fix, site) && !isGap(fix, next) ? sum + next.at - fix.at : sum;
  }, 0);
}

/** The path as lines to draw. Where nobody knows the way taken, the line is a guess. */
export function linesOf({ path }: Route): { points: Point[]; guessed: boolean }[] {
  const known = splitWhere(path, (a, b) => isGap(a, b) || isImpossible(a, b));
  const guessed = steps(known)
    .map(([before, after]) => [last(before), first(after)] as const)
    .filter(([a, b]) => !isImpossible(a, b));
  return [
    ...known.map((points) => ({ points, guessed: false })),
    ...guessed.map((points) => ({ points: [...points], guessed: true })),
  ].filter((line) => lengthOf(line.points) > 0);
}

export const sightingAt = ({ sightings }: Route, at: number) =>
  sightings.findLast((fix) => fix.at <= at) ?? sightings[0];
