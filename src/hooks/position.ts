import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { watchFixes } from '@/device/location';
import { onForegroundChange } from '@/device/presence';
import { SECOND } from '@domain/time';
import { alignFixes, FIX_FRESHNESS, type FixLag } from '@domain/tracking/clocks';
import { type Fix, isOnEarth, isPrecise } from '@domain/tracking/fix';

/** A precise fix is not given up for a coarse one that follows this soon. */
const PRECISE_HOLD = 30 * SECOND;

/** The phone's current position while the screen is in view. A fix that grows old is let go. */
export function useCurrentFix(enabled: boolean) {
  const [current, setCurrent] = useState<Fix | null>(null);
  const [inForeground, setInForeground] = useState(true);
  useEffect(() => onForegroundChange(setInForeground), []);

  useFocusEffect(
    useCallback(() => {
      if (!enabled || !inForeground) return;
      let lag: FixLag | null = null;
      let preciseAt = -Infinity;
      let expiry: ReturnType<typeof setTimeout>;

      const stop = watchFixes((delivered) => {
        const now = Date.now();
        const {
          fixes: [fix],
          fixLag,
        } = alignFixes(lag, [delivered], now);
        lag = fixLag;
        if (!fix || !isOnEarth(fix) || Math.abs(now - fix.at) > FIX_FRESHNESS) return;
        if (isPrecise(fix)) preciseAt = now;
        else if (now - preciseAt < PRECISE_HOLD) return;

        setCurrent(fix);
        clearTimeout(expiry);
        expiry = setTimeout(() => setCurrent(null), FIX_FRESHNESS);
      });

      return () => {
        stop();
        clearTimeout(expiry);
        setCurrent(null);
      };
    }, [enabled, inForeground]),
  );
  return current;
}
