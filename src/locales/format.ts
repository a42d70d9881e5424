import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { id } from 'date-fns/locale/id';
import { createContext, use, useMemo } from 'react';
import { periodText } from '@domain/period-text';
import {
  calendarDate,
  type Day,
  HOUR,
  MINUTE,
  type Period,
  type Timezone,
  wallClock,
} from '@domain/time';
import { i18n, type Language, useLanguage } from '.';

const STYLES = {
  id: { locale: id, time: 'HH.mm', decimal: ',' },
  en: { locale: enUS, time: 'HH:mm', decimal: '.' },
};

function formatter(language: Language, zone: Timezone) {
  const { locale, time, decimal } = STYLES[language];
  const t = i18n.getFixedT(language);
  const moment = (pattern: string) => (at: number) =>
    format(wallClock(at, zone), pattern, { locale });
  const date = (pattern: string) => (day: Day) => format(calendarDate(day), pattern, { locale });

  return {
    zone,
    time: moment(time),
    zonedTime: moment(`${time} '${zone}'`),
    dateTime: moment(`d MMM, ${time}`),
    span: (from: number, to: number) => `${moment(time)(from)}–${moment(time)(to)}`,
    clock: (hoursAndMinutes: string) => hoursAndMinutes.replace(':', time.charAt(2)),
    date: date('d MMM yyyy'),
    fullDay: date('EEEE, d MMM yyyy'),
    period: (period: Period) => periodText(period, language),
    longDay: date('EEEE, d MMMM'),
    shortDay: date('EEE, d MMM'),
    dayAndMonth: date('d MMM'),
    weekday: date('EEE'),
    dayOfMonth: date('d'),
    month: date('MMMM yyyy'),

    duration(ms: number) {
      const hours = Math.floor(ms / HOUR);
      const minutes = Math.floor((ms % HOUR) / MINUTE);
      return hours > 0
        ? t('common.units.hours', { hours, minutes: String(minutes).padStart(2, '0') })
        : t('common.units.minutes', { minutes });
    },

    stopwatch: (ms: number) => `${Math.floor(ms / HOUR)}:${moment('mm:ss')(ms)}`,

    playTime: moment('m:ss'),

    distance: (metres: number) =>
      Math.round(metres) < 1000
        ? `${Math.round(metres)} m`
        : `${(metres / 1000).toFixed(1).replace('.', decimal)} km`,
  };
}

export type Format = ReturnType<typeof formatter>;

export const TimezoneContext = createContext<Timezone>('WIB');

/** Writes times in the company's timezone, and everything in the user's language. */
export function useFormat() {
  const language = useLanguage();
  const zone = use(TimezoneContext);
  return useMemo(() => formatter(language, zone), [language, zone]);
}
