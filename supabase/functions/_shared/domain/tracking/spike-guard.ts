import { metresBetween } from '../geo.ts';
import { MINUTE } from '../time.ts';
import { type Fix, isImpossible, isLeap, saysMoreThan } from './fix.ts';

/** Fixes that agree with each other: the newest, and when they began to. */
interface Run {
  last: Fix;
  since: number;
}

export interface SpikeGuard {
  trusted: Run;
  doubted: Run | null;
}

const LONGEST_DOUBT = 10 * MINUTE;

const age = (run: Run) => run.last.at - run.since;

export const guardFrom = (fix: Fix, since = fix.at): SpikeGuard => ({
  trusted: { last: fix, since },
  doubted: null,
});

/**
 * Holds back a fix that leaps away until the next one bears it out. A place that cannot have been
 * reached must outlast the trusted one instead, since either of the two may be the wrong one.
 */
export function screenFix(guard: SpikeGuard, fix: Fix): { guard: SpikeGuard; passed: Fix[] } {
  const { trusted, doubted } = guard;
  const pass = (since: number, ...passed: Fix[]) => ({ guard: guardFrom(fix, since), passed });
  const hold = (since: number) => ({
    guard: { trusted, doubted: { last: fix, since } },
    passed: [],
  });

  const bearsOutDoubted =
    doubted &&
    !isImpossible(doubted.last, fix) &&
    metresBetween(doubted.last, fix) < metresBetween(trusted.last, fix);

  if (bearsOutDoubted) {
    if (!isImpossible(trusted.last, doubted.last)) return pass(trusted.since, doubted.last, fix);
    const outlasted = fix.at - doubted.since > Math.min(age(trusted), LONGEST_DOUBT);
    return outlasted ? pass(doubted.since, doubted.last, fix) : hold(doubted.since);
  }
  if (isLeap(trusted.last, fix)) return hold(fix.at);
  const last = saysMoreThan(fix, trusted.last) ? fix : trusted.last;
  return { guard: guardFrom(last, trusted.since), passed: [fix] };
}
