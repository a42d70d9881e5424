import { z } from 'zod';
import { day } from './fields.ts';
import { type Day, dayAfter, monthOf, type Period, weekOf } from './time.ts';

export const SPANS = ['day', 'week', 'month'] as const;
export type Span = (typeof SPANS)[number];

export const PERIOD_OF: Record<Span, (date: Day, ahead?: number) => Period> = {
  day: (date, ahead = 0) => ({ from: dayAfter(date, ahead), to: dayAfter(date, ahead) }),
  week: weekOf,
  month: monthOf,
};

/** Undefined for a period that is no calendar day, week or month. */
export const spanOf = ({ from, to }: Period) =>
  SPANS.find((span) => {
    const whole = PERIOD_OF[span](from);
    return whole.from === from && whole.to === to;
  });

const dates = z.object({ from: day, to: day });
const besideLastDay = (error: string) => ({
  path: ['to'],
  error,
  when: ({ value }: { value: unknown }) => dates.safeParse(value).success,
});

export const cashPeriod = dates
  .refine(({ from, to }) => from <= to, besideLastDay('cashPeriodEndsFirst'))
  .refine(({ from, to }) => to <= dayAfter(from, 365), besideLastDay('cashPeriodTooLong'));

interface Flow {
  inflow: number;
  outflow: number;
}

const sliceSpan = ({ from, to }: Period): Span =>
  to < dayAfter(from, 10) ? 'day' : to < dayAfter(from, 36) ? 'week' : 'month';

/** Cuts a period along the calendar into as many slices as a chart on a phone can label. */
export function sliceFlow(period: Period, days: (Flow & { date: Day })[]) {
  const span = sliceSpan(period);
  const slices: (Period & Flow)[] = [];
  for (let from = period.from; from <= period.to;) {
    const end = PERIOD_OF[span](from).to;
    const to = end < period.to ? end : period.to;
    const within = days.filter(({ date }) => date >= from && date <= to);
    const sum = (side: keyof Flow) => within.reduce((total, each) => total + each[side], 0);
    slices.push({ from, to, inflow: sum('inflow'), outflow: sum('outflow') });
    from = dayAfter(to, 1);
  }
  return { span, slices };
}
