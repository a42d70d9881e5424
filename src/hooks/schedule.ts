import { useMemo } from 'react';
import {
  assign,
  type Clash,
  type Clearing,
  copyWeek,
  fetchWeek,
  type ScheduleWeek,
  unassign,
} from '@/services/schedule';
import { type ClashChoice, type Plan, withClashes } from '@domain/schedule';
import type { Day } from '@domain/time';
import { useRead, useWrite } from './data';

export type { Clash, ScheduleWeek };

function weekByPerson(week: ScheduleWeek) {
  const names = new Map(week.projects.map(({ id, name }) => [id, name]));
  const allSlots = week.slots.map(([projectId, day, startsAt, endsAt, places]) => ({
    places: new Set(places),
    slot: { projectId, project: names.get(projectId) ?? '', day, startsAt, endsAt },
  }));

  return week.people.map(([id, name], place) => {
    const leave = week.leave.flatMap(([whose, day, kind]) =>
      whose === place ? [{ day, kind }] : [],
    );
    const slots = withClashes(
      allSlots.filter(({ places }) => places.has(place)).map(({ slot }) => slot),
      leave,
    );
    return {
      id,
      name,
      leave,
      slots,
      days: new Set(slots.map(({ day }) => day)).size,
      load: slots.reduce((sum, { startsAt, endsAt }) => sum + endsAt - startsAt, 0),
      hasClash: slots.some(({ clash }) => clash),
    };
  });
}

export type PersonWeek = ReturnType<typeof weekByPerson>[number];

export function useWeekByPerson(monday: Day) {
  const query = useRead(['schedule', monday], (companyId) => fetchWeek(companyId, monday));
  const { data } = query;
  return { query, people: useMemo(() => (data ? weekByPerson(data) : []), [data]) };
}

export const useAssign = () =>
  useWrite(({ onClash, ...plan }: Plan & { onClash?: ClashChoice }, { companyId }) =>
    assign(companyId, plan, onClash),
  );

export const useCopyWeek = () =>
  useWrite((monday: Day, { companyId }) => copyWeek(companyId, monday));

export const useUnassign = () =>
  useWrite((clearing: Clearing, { companyId }) => unassign(companyId, clearing));
