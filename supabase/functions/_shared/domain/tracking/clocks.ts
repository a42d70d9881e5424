import { MINUTE, SECOND } from '../time.ts';
import type { Fix } from './fix.ts';

/** The phone's time, kept from running backwards when somebody sets the clock. */
export interface SteadyClock {
  now: number;
  /** What is added to the phone's reading. */
  correction: number;
}

export function tick(clock: SteadyClock | null, reading: number): SteadyClock {
  // This also ends the correction when a clock that was set back is put right again.
  if (!clock || reading >= clock.now) return { now: reading, correction: 0 };

  const correction = Math.max(clock.correction, clock.now - reading);
  return { now: reading + correction, correction };
}

/** How far the newest fix lagged behind the phone's time, and since when it has lagged that much. */
export interface FixLag {
  lag: number;
  since: number;
}

/** A fix dated within this much of the phone's time is taken as current. */
export const FIX_FRESHNESS = MINUTE;

/**
 * Some phones date fixes by the satellites, whatever their own clock says. A stale fix falls ever
 * further behind, so a lag that holds steady is a second clock, and its fixes are moved to ours.
 */
export function alignFixes(before: FixLag | null, fixes: Fix[], now: number) {
  const lag = now - Math.max(...fixes.map((fix) => fix.at));
  if (!Number.isFinite(lag) || Math.abs(lag) <= FIX_FRESHNESS) return { fixLag: null, fixes };

  const fixLag = before && Math.abs(lag - before.lag) <= 5 * SECOND ? before : { lag, since: now };
  const isSecondClock = now - fixLag.since >= 10 * SECOND;
  return {
    fixLag,
    fixes: isSecondClock ? fixes.map((fix) => ({ ...fix, at: fix.at + lag })) : fixes,
  };
}
