import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useMember } from '@/context/MemberProvider';
import { usePhone } from '@/context/phone';
import { catchUp } from '@/context/upkeep';
import { type PhoneShift, shiftKey } from '@/db/shift';
import { amend } from '@/db/store';
import { readTrail } from '@/db/trail';
import { buzz } from '@/device/haptics';
import { fetchMyDay } from '@/services/clock';
import { clockIn, type ClockInRequest, clockOut } from '@/tracking/clock';
import { isOnSite, type Point } from '@domain/geo';
import { MINUTE } from '@domain/time';
import type { Fix } from '@domain/tracking/fix';
import { routeOf } from '@domain/tracking/route';
import { useRead } from './data';
import { useNow, useToday } from './time';

export type { PhoneShift };

export const useUserId = () => usePhone(({ identity }) => identity?.userId ?? '');

export const useMyDay = () => useRead(['my-day'], fetchMyDay);

/** Today's shifts that have ended. */
export function useTodaysShifts() {
  const today = useToday();
  return (useMyDay().data?.shifts ?? []).flatMap(({ clockOutAt, ...shift }) =>
    clockOutAt !== null && shift.date === today ? [{ ...shift, clockOutAt }] : [],
  );
}

export function useActiveShift() {
  const { company } = useMember();
  return usePhone(({ shift }) => (shift?.companyId === company.id && !shift.end ? shift : null));
}

/** Turns a time on this phone's clock into the one that the server records. */
export function useRecordedTime() {
  const skew = usePhone(({ identity }) => Math.max(0, identity?.clockSkew ?? 0));
  return (at: number) => at - skew;
}

/** The assignment that a clock-in at this moment belongs to. */
export function useAssignmentAt(at: number) {
  return useMyDay().data?.assignments.find(({ opensAt, endsAt }) => opensAt <= at && at < endsAt);
}

/** Where the next shift is worked: as assigned, as picked, or at the site that the worker stands on. */
export function useShiftPlan(position: Point | null) {
  const assignment = useAssignmentAt(useRecordedTime()(useNow(MINUTE)));
  const choices = useMyDay().data?.projects ?? [];
  const [pickedId, pick] = useState<string>();

  const picked = choices.find(({ id, site }) =>
    pickedId === undefined ? site && position && isOnSite(position, site) : id === pickedId,
  );
  return { assignment, choices, pick, project: assignment?.project ?? picked ?? null };
}

/** The distance and last ping of this phone's shift. It needs no network. */
export function useTrail({ id, pingCount }: PhoneShift) {
  const userId = useUserId();
  const measure = async () => {
    const pings = await readTrail(userId);
    const lastPingAt = pings.at(-1)?.at;
    return lastPingAt ? { lastPingAt, distanceM: routeOf(pings, lastPingAt).distanceM } : null;
  };
  return useRead(['trail', id, pingCount], measure, {
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    meta: { fleeting: true },
  }).data;
}

export function useClockActions() {
  const { company } = useMember();
  const userId = useUserId();
  const done = () => {
    buzz();
    void catchUp();
  };
  return {
    clockIn: (request: Omit<ClockInRequest, 'companyId'>) =>
      clockIn({ ...request, companyId: company.id }).then(done),
    clockOut: (fix: Fix | null) => clockOut(fix).then(done),
    dismissSummary: () =>
      amend(shiftKey(userId), (shift) => ({
        ...shift,
        end: shift.end && { ...shift.end, seen: true },
      })),
  };
}
