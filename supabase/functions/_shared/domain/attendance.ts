import { z } from 'zod';
import { Constants } from './database.types.ts';
import { clockTime, day, requiredText } from './fields.ts';
import { type Day, dayAfter, dayOf, type Timezone, wallClock } from './time.ts';

export const attendanceStatus = z.enum(Constants.public.Enums.attendance_status);
export const leaveKind = z.enum(Constants.public.Enums.leave_kind);
export const editKind = z.enum(Constants.public.Enums.shift_edit_kind);

export type AttendanceStatus = z.output<typeof attendanceStatus>;

export const reasonForm = z.object({ reason: requiredText });

export const shiftForm = reasonForm
  .extend({
    day,
    start: clockTime,
    /** Empty while the shift is still running. */
    end: clockTime.or(z.literal('')),
    endsNextDay: z.boolean(),
    projectId: z.string(),
  })
  .refine(({ start, end, endsNextDay }) => end === '' || endsNextDay || end >= start, {
    path: ['end'],
    error: 'shiftEndsFirst',
  });

export type ShiftForm = z.output<typeof shiftForm>;
type TypedTimes = Pick<ShiftForm, 'day' | 'start' | 'end' | 'endsNextDay'>;

interface Times {
  clockInAt: number;
  clockOutAt: number | null;
}

const clockOf = (at: number, zone: Timezone) => wallClock(at, zone).toISOString().slice(11, 16);

export const momentOf = (date: Day, time: string, zone: Timezone) =>
  Date.parse(`${date}T${time}Z`) - wallClock(0, zone).getTime();

export const typedTimesOf = ({ clockInAt, clockOutAt }: Times, zone: Timezone): TypedTimes => ({
  day: dayOf(clockInAt, zone),
  start: clockOf(clockInAt, zone),
  end: clockOutAt === null ? '' : clockOf(clockOutAt, zone),
  endsNextDay: clockOutAt !== null && dayOf(clockOutAt, zone) > dayOf(clockInAt, zone),
});

/** The moments that a form changes. One that is left in its minute keeps its seconds. */
export function changedTimes(typed: TypedTimes, zone: Timezone, before?: Times) {
  function changed(date: Day, time: string, was?: number | null) {
    const isKept = was && dayOf(was, zone) === date && clockOf(was, zone) === time;
    return time === '' || isKept ? undefined : momentOf(date, time, zone);
  }
  return {
    start: changed(typed.day, typed.start, before?.clockInAt),
    end: changed(dayAfter(typed.day, Number(typed.endsNextDay)), typed.end, before?.clockOutAt),
  };
}
