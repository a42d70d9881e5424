import { type SteadyClock, tick } from '@domain/tracking/clocks';
import type { Key, Transaction } from './store';

export const steadyClockKey: Key<SteadyClock> = 'steady-clock';

/** The clock that dates everything queued, and every upload. */
export async function readClock(tx: Transaction) {
  const clock = tick(await tx.get(steadyClockKey), Date.now());
  tx.set(steadyClockKey, clock);
  return clock;
}
