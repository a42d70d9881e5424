import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useMember } from '@/context/MemberProvider';

import { dayOf, MINUTE, SECOND } from '@domain/time';

/** The phone's time, renewed every `interval` while the screen is in view. */
export function useNow(interval: number) {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      setNow(Date.now());
      const timer = setInterval(() => setNow(Date.now()), interval);
      return () => clearInterval(timer);
    }, [interval]),
  );
  return now;
}

/** The server's time, so that a manager's own wrong clock cannot make a worker look silent. */
export function useServerNow({
  data,
  dataUpdatedAt,
}: {
  data?: { now: number };
  dataUpdatedAt: number;
}) {
  const now = useNow(15 * SECOND);
  return data ? data.now + Math.max(0, now - dataUpdatedAt) : now;
}

export const useToday = () => dayOf(useNow(MINUTE), useMember().company.timezone);
