import { getISODay } from 'date-fns/getISODay';
import { z } from 'zod';
import type { Enums } from './database.types.ts';
import { chosenId, clockTime, day } from './fields.ts';
import { calendarDate, type Day, dayAfter, daysIn, type Period } from './time.ts';

const MOST_DAYS = 62;

export type ClashChoice = Enums<'clash_choice'>;

/** Monday is 1. */
export const weekdayOf = (date: Day) => getISODay(calendarDate(date));

export const plannedDays = ({ weekdays, ...period }: Period & { weekdays: number[] }) =>
  daysIn(period).filter((date) => weekdays.includes(weekdayOf(date)));

const dates = z.object({ from: day, to: day });

function periodProblem(period: Period) {
  if (period.to < period.from) return 'planEndsFirst';
  return period.to >= dayAfter(period.from, MOST_DAYS) ? 'planTooLong' : null;
}

const isPlannable = (period: Period) => dates.safeParse(period).success && !periodProblem(period);

export const peopleAndDaysForm = dates
  .extend({ memberIds: z.array(chosenId).min(1, 'nobodyChosen') })
  .superRefine((period, context) => {
    const message = dates.safeParse(period).success && periodProblem(period);
    if (message) context.addIssue({ code: 'custom', path: ['to'], message });
  });

export const planForm = peopleAndDaysForm
  .safeExtend({
    projectId: chosenId,
    weekdays: z.array(z.number()),
    start: clockTime,
    end: clockTime,
  })
  .refine(({ start, end }) => start !== end, { path: ['end'], error: 'planHasNoHours' })
  .refine((plan) => !isPlannable(plan) || plannedDays(plan).length > 0, {
    path: ['weekdays'],
    error: 'planHasNoDays',
  });

export type PeopleAndDays = z.output<typeof peopleAndDaysForm>;
export type Plan = z.output<typeof planForm>;

interface Slot {
  day: Day;
  startsAt: number;
  endsAt: number;
}

/** One person's slots, each with what it runs into. Slots that only touch do not clash. */
export const withClashes = <Each extends Slot>(slots: Each[], leave: { day: Day }[]) =>
  slots.map((slot) => ({
    ...slot,
    clash: leave.some((away) => away.day === slot.day)
      ? ('leave' as const)
      : slots.some(
            (other) =>
              other !== slot && other.startsAt < slot.endsAt && slot.startsAt < other.endsAt,
          )
        ? ('overlap' as const)
        : null,
  }));
