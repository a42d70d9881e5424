import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';
import { day } from './fields.ts';
import { calendarDate, type Day, dayAfter, monthOf, type Period, weekOf } from './time.ts';

export const RHYTHMS = ['week', 'twoWeeks', 'month', 'custom'] as const;

export type Rhythm = (typeof RHYTHMS)[number];
type FixedRhythm = Exclude<Rhythm, 'custom'>;

const MOST_DAYS = 92;

const lengthOf = ({ from, to }: Period) =>
  differenceInCalendarDays(calendarDate(to), calendarDate(from)) + 1;

const stepped = (from: Day, rhythm: FixedRhythm, steps: number) =>
  rhythm === 'month'
    ? formatISO(addMonths(calendarDate(from), steps), { representation: 'date' })
    : dayAfter(from, steps * (rhythm === 'week' ? 7 : 14));

/** The period that starts on a day, or one that many steps from it. A month may run from the 26th. */
export const periodFrom = (from: Day, rhythm: FixedRhythm, steps = 0): Period => ({
  from: stepped(from, rhythm, steps),
  to: dayAfter(stepped(from, rhythm, steps + 1), -1),
});

export const rhythmOf = ({ from, to }: Period): Rhythm =>
  RHYTHMS.find((rhythm) => rhythm !== 'custom' && periodFrom(from, rhythm).to === to) ?? 'custom';

/** For a company's first payroll: the calendar's period that ends with this week or month. */
export function periodAround(today: Day, rhythm: FixedRhythm): Period {
  if (rhythm === 'month') return monthOf(today);
  return periodFrom(weekOf(today, rhythm === 'week' ? 0 : -1).from, rhythm);
}

/** The period that follows one, in the same rhythm. It never skips a day. */
export function periodAfter(last: Period): Period {
  const from = dayAfter(last.to, 1);
  const rhythm = rhythmOf(last);
  if (rhythm !== 'custom') return periodFrom(from, rhythm);

  const month = monthOf(last.from);
  const sixteenth = dayAfter(month.from, 15);
  if (last.from === month.from && from === sixteenth) return { from, to: month.to };
  if (last.from === sixteenth && last.to === month.to) return { from, to: dayAfter(from, 14) };
  // After Monday to Saturday, payday stays on Saturday.
  const length = lengthOf(last);
  const weeks = Math.ceil(length / 7);
  return { from, to: dayAfter(last.to, weeks <= 2 && length % 7 >= 5 ? weeks * 7 : length) };
}

const dates = z.object({ from: day, to: day });
const besideLastDay = (error: string) => ({
  path: ['to'],
  error,
  when: ({ value }: { value: unknown }) => dates.safeParse(value).success,
});

export const payPeriodForm = dates
  .refine(({ from, to }) => from <= to, besideLastDay('periodEndsFirst'))
  .refine((period) => lengthOf(period) <= MOST_DAYS, besideLastDay('payPeriodTooLong'));
