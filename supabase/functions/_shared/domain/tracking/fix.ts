import { metresBetween, type Point } from '../geo.ts';
import { MINUTE, SECOND } from '../time.ts';

export interface Fix extends Point {
  at: number;
  /** Radius in metres, or null where the phone gave none. */
  acc: number | null;
  mocked?: boolean;
}

export const PRECISE_M = 100;

/** With no ping for longer than this, a marker fades and a path shows a gap. */
export const SILENCE = 15 * MINUTE;

export const isPrecise = ({ acc }: Pick<Fix, 'acc'>) => (acc ?? 0) <= PRECISE_M;

/** A receiver with no position yet reports 0, 0. */
export const isOnEarth = ({ lat, lng }: Point) =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);

/** Wi-Fi positions lag and then catch up, so a step this short proves nothing about speed. */
export const SHORT_STEP_M = 500;

// In metres a second.
const ROAD_SPEED = 42;
const AIRLINER_SPEED = 280;

const reach = (a: Fix, b: Fix, speed: number) => (speed * Math.abs(b.at - a.at)) / SECOND;

const outruns = (a: Fix, b: Fix, speed: number, atLeastM: number) =>
  metresBetween(a, b) - (a.acc ?? 0) - (b.acc ?? 0) > Math.max(reach(a, b, speed), atLeastM);

/** Whether a fix narrows down where the phone is now, given how far it may have gone since `older`. */
export const saysMoreThan = (fix: Fix, older: Fix) =>
  (fix.acc ?? 0) <= (older.acc ?? 0) + reach(older, fix, ROAD_SPEED);

/** Faster than road traffic: it may be true, but not on the word of one fix. */
export const isLeap = (a: Fix, b: Fix) => outruns(a, b, ROAD_SPEED, SHORT_STEP_M);

/** Faster than an airliner: one of the two is wrong. */
export const isImpossible = (a: Fix, b: Fix) => outruns(a, b, AIRLINER_SPEED, 3000);

/** A fix as it is stored and sent. Six decimals are 11 cm. */
export type FixRow = [at: number, lat: number, lng: number, acc: number | null];

export const rowOfFix = ({ at, lat, lng, acc }: Fix): FixRow => [
  at,
  Number(lat.toFixed(6)),
  Number(lng.toFixed(6)),
  acc,
];

export const fixFromRow = ([at, lat, lng, acc]: FixRow): Fix => ({ at, lat, lng, acc });
