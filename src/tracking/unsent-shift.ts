import type { Queued } from '@/sync/kinds';
import { SHIFT_AFTER_PAYROLL } from '@domain/payroll';

/** Gives an unsent clock-in its end. One that came too late for payroll goes up again, to tell the admin. */
export const withEnd = (item: Queued<'clockIn' | 'crewClockIn'>, endedAt: number) => ({
  ...item,
  refusal: item.refusal === SHIFT_AFTER_PAYROLL ? undefined : item.refusal,
  payload: { ...item.payload, endedAt },
});
