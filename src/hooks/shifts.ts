import { useMemo } from 'react';
import { useMember } from '@/context/MemberProvider';
import { closeShift, fetchShiftHistory, fetchShiftStory, type ShiftStory } from '@/services/shifts';
import { type Period, SECOND } from '@domain/time';
import { fixFromRow } from '@domain/tracking/fix';
import { type Route, routeOf } from '@domain/tracking/route';
import { useRead, useWrite } from './data';

export interface Story extends ShiftStory {
  route: Route;
  /** The clock-out, or for an active shift the moment it was read. */
  until: number;
}

export function useShiftStory(shiftId: string) {
  const query = useRead(['shift', shiftId], () => fetchShiftStory(shiftId), {
    refetchInterval: ({ state }) => state.data?.status === 'active' && 30 * SECOND,
  });
  const { data } = query;

  const story = useMemo((): Story | undefined => {
    if (!data) return undefined;
    const pings = data.pings.map(fixFromRow);
    const until = data.clockOutAt ?? Math.max(data.now, pings.at(-1)?.at ?? data.clockInAt);
    return { ...data, until, route: routeOf(pings, until) };
  }, [data]);

  return { query, story };
}

export function useMyShifts(period: Period) {
  const { id } = useMember();
  return useRead(['my-shifts', period], () => fetchShiftHistory(id, period));
}

export const useCloseShift = () => useWrite((shiftId: string) => closeShift(shiftId));
