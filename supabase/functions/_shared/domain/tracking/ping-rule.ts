import { metresBetween } from '../geo.ts';
import { MINUTE } from '../time.ts';
import { type Fix, isOnEarth, isPrecise } from './fix.ts';
import { guardFrom, screenFix, type SpikeGuard } from './spike-guard.ts';

export const PING_INTERVAL = 5 * MINUTE;
export const PING_DISTANCE_M = 100;

export interface Ping extends Fix {
  moving: boolean;
}

/** All that the rule remembers between fixes. It is stored, as each wake starts with no memory. */
export interface PingMemory {
  guard: SpikeGuard;
  lastFixAt: number;
  lastPingAt: number;
  lastPrecisePing: Fix;
}

export const memoryAfter = (firstPing: Fix): PingMemory => ({
  guard: guardFrom(firstPing),
  lastFixAt: firstPing.at,
  lastPingAt: firstPing.at,
  lastPrecisePing: firstPing,
});

function decidePing(memory: PingMemory, fix: Fix): Ping | null {
  // A coarse fix proves that the phone is alive, never that it moved.
  if (!isPrecise(fix)) {
    return fix.at - memory.lastPingAt >= PING_INTERVAL ? { ...fix, moving: false } : null;
  }
  const moving = metresBetween(memory.lastPrecisePing, fix) >= PING_DISTANCE_M;
  const due = fix.at - memory.lastPrecisePing.at >= PING_INTERVAL;
  return moving || due ? { ...fix, moving } : null;
}

/**
 * A ping every 5 minutes or 100 m, whichever comes first, from fixes as a phone delivers them.
 * Only fixes dated within `window` count. With no memory, the first of those is a ping.
 */
export function takePings(
  before: PingMemory | null,
  fixes: Fix[],
  window: { from: number; to: number },
): { memory: PingMemory | null; pings: Ping[] } {
  const usable = fixes
    .filter((fix) => isOnEarth(fix) && fix.at >= window.from && fix.at <= window.to)
    .sort((a, b) => a.at - b.at);

  let memory = before && { ...before };
  const pings: Ping[] = [];
  for (const fix of usable) {
    if (!memory) {
      memory = memoryAfter(fix);
      pings.push({ ...fix, moving: false });
    }
    const isRepeatOrLate = fix.at <= memory.lastFixAt;
    if (isRepeatOrLate) continue;

    const { guard, passed } = screenFix(memory.guard, fix);
    memory.guard = guard;
    memory.lastFixAt = fix.at;
    for (const candidate of passed) {
      const ping = decidePing(memory, candidate);
      if (!ping) continue;
      pings.push(ping);
      memory.lastPingAt = ping.at;
      if (isPrecise(ping)) memory.lastPrecisePing = candidate;
    }
  }
  return { memory, pings };
}
