import { z } from 'zod';
import { Constants } from './database.types.ts';
import { HOUR, MINUTE } from './time.ts';

export const SHIFT_LIMIT = 16 * HOUR;
export const REGULAR_DAY = 8 * HOUR;
export const CLOCK_TOLERANCE = 5 * MINUTE;

export const shiftStatus = z.enum(Constants.public.Enums.shift_status);
export const shiftFlag = z.enum(Constants.public.Enums.shift_flag);
export const trackingMode = z.enum(Constants.public.Enums.tracking_mode);

export type ShiftStatus = z.output<typeof shiftStatus>;
export type TrackingMode = z.output<typeof trackingMode>;

export const isTrackingOn = (mode: TrackingMode) => mode === 'background' || mode === 'foreground';

export const shiftSummary = z.object({
  id: z.string(),
  date: z.string(),
  project: z.string().nullable(),
  status: shiftStatus,
  flags: z.array(shiftFlag),
  clockInAt: z.number(),
  clockOutAt: z.number().nullable(),
  voided: z.boolean(),
  edited: z.boolean(),
});

export type ShiftSummary = z.output<typeof shiftSummary>;

/** An active shift counts once it is closed. */
export const closedTime = (shifts: ShiftSummary[]) =>
  shifts.reduce((sum, shift) => sum + (shift.clockOutAt ?? shift.clockInAt) - shift.clockInAt, 0);

/**
 * How long a day's shifts last together before overtime begins, once one has started at `startedAt`.
 * The time between them counts toward the unpaid break, as it does in `private.daily_hours`.
 */
export function overtimeBeginsAfter(
  earlier: ShiftSummary[],
  startedAt: number,
  unpaidBreak: number,
) {
  const firstIn = Math.min(startedAt, ...earlier.map(({ clockInAt }) => clockInAt));
  const between = startedAt - firstIn - closedTime(earlier);
  return REGULAR_DAY + Math.max(0, unpaidBreak - between);
}
