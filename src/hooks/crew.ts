import { useQueryClient } from '@tanstack/react-query';
import { invalidateReads } from '@/context/invalidate';
import { useMemo } from 'react';
import { useMember } from '@/context/MemberProvider';
import { catchUp } from '@/context/upkeep';
import { buzz } from '@/device/haptics';
import { type Crew, type CrewPerson, fetchCrew } from '@/services/crew';
import { clockCrewIn, clockCrewOut, crewAfter } from '@/tracking/crew';
import { SHIFT_LIMIT } from '@domain/shifts';
import { MINUTE } from '@domain/time';
import type { Fix } from '@domain/tracking/fix';
import { useUserId } from './clock';
import { useRead } from './data';
import { type Queued, useUnsent } from './outbox';
import { useNow, useToday } from './time';

export type { CrewPerson };

const CREW = ['crew'];

/** The people whom a foreman clocks, with what this phone has yet to send. It needs no network. */
export function useCrew() {
  const query = useRead(CREW, fetchCrew);
  const { data } = query;
  const unsent = useUnsent();
  const now = useNow(MINUTE);
  const today = useToday();

  const people = useMemo(
    () =>
      (data ? crewAfter(data, unsent).people : []).map(({ shift, ...person }) => ({
        ...person,
        project: data?.projects.find(({ id }) => id === person.projectId)?.name,
        isAway: !shift && person.awayUntil !== null && person.awayUntil >= today,
        shift: shift && now < shift.clockInAt + SHIFT_LIMIT ? shift : null,
      })),
    [data, unsent, now, today],
  );
  return { query, people, projects: data?.projects ?? [] };
}

export function useCrewActions() {
  const foreman = { userId: useUserId(), companyId: useMember().company.id };
  const client = useQueryClient();

  function done(items: Queued[]) {
    // The signal may go between sending these and reading the list again.
    client.setQueryData<Crew>(CREW, (crew) => crew && crewAfter(crew, items), {
      updatedAt: client.getQueryState(CREW)?.dataUpdatedAt,
    });
    buzz();
    void catchUp().then(() => invalidateReads(client, { queryKey: CREW }));
  }
  return {
    clockIn: (people: CrewPerson[], fix: Fix, projectId: string | null) =>
      clockCrewIn(foreman, people, fix, projectId).then(done),
    clockOut: (people: CrewPerson[], fix: Fix | null) =>
      clockCrewOut(foreman, people, fix).then(done),
  };
}
