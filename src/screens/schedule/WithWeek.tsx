import type { ReactNode } from 'react';
import { Loaded, Screen } from '@/components/kit';
import { type ScheduleWeek, useWeekByPerson } from '@/hooks/schedule';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { day } from '@domain/fields';
import { type Day, type Period, weekOf } from '@domain/time';

export interface Planning extends Pick<ScheduleWeek, 'projects' | 'workingDays'> {
  /** The week, without the days that have passed if it is this one. */
  period: Period;
  people: { value: string; label: string; detail: string }[];
}

interface Props {
  title: string;
  week?: Day;
  children: (planning: Planning) => ReactNode;
}

/** Loads what a planning form starts from. */
export function WithWeek({ title, week, children }: Props) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const { from, to } = weekOf(day.catch(today).parse(week));
  const { query, people } = useWeekByPerson(from);

  if (!query.data) {
    return (
      <Screen width="form" title={title}>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }
  return children({
    ...query.data,
    period: { from: from < today && today <= to ? today : from, to },
    people: people.map(({ id, name, days, load, slots }) => ({
      value: id,
      label: name,
      detail:
        days > 0
          ? [
              t('schedule.days', { count: days }),
              format.duration(load),
              ...new Set(slots.map(({ project }) => project)),
            ].join(' · ')
          : t('clock.unscheduled'),
    })),
  });
}
