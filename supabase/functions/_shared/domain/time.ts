import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { Constants, type Enums } from './database.types.ts';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type Timezone = Enums<'timezone'>;
export const TIMEZONES = Constants.public.Enums.timezone;

// Fixed offsets, since the timezone data on a cheap phone cannot be relied on.
const OFFSETS: Record<Timezone, number> = { WIB: 7 * HOUR, WITA: 8 * HOUR, WIT: 9 * HOUR };

/** A calendar date, as YYYY-MM-DD. */
export type Day = string;

export interface Period {
  from: Day;
  to: Day;
}

/** A date whose fields read as the company's wall clock, wherever the phone is. */
export const wallClock = (at: number, zone: Timezone) => new UTCDate(at + OFFSETS[zone]);

export const calendarDate = (day: Day) => new UTCDate(day);

const asDay = (date: Date): Day => formatISO(date, { representation: 'date' });

export const dayOf = (at: number, zone: Timezone) => asDay(wallClock(at, zone));

export function monthOf(day: Day, monthsAhead = 0): Period {
  const date = addMonths(calendarDate(day), monthsAhead);
  return { from: asDay(startOfMonth(date)), to: asDay(endOfMonth(date)) };
}

export const dayAfter = (day: Day, days: number) => asDay(addDays(calendarDate(day), days));

/** Monday to Sunday. */
export function weekOf(day: Day, weeksAhead = 0): Period {
  const from = dayAfter(asDay(startOfISOWeek(calendarDate(day))), 7 * weeksAhead);
  return { from, to: dayAfter(from, 6) };
}

export const daysIn = ({ from, to }: Period) =>
  eachDayOfInterval({ start: calendarDate(from), end: calendarDate(to) }).map(asDay);
