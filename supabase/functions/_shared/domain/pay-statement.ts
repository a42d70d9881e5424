import { z } from 'zod';
import { shiftFlag } from './shifts.ts';

const payDay = z.object({
  date: z.string(),
  /** The last day of the payroll before, on which the member worked on after it was finalized. */
  isCarried: z.boolean(),
  /** False for a carried day whose daily wage that payroll has paid. */
  earnsWage: z.boolean(),
  workedSeconds: z.int(),
  breakSeconds: z.int(),
  overtimeSeconds: z.int(),
  pendingOvertimeSeconds: z.int(),
  /** The rates in force, which are null if no wage is set. */
  dailyWage: z.int().nullable(),
  overtimeHourly: z.int().nullable(),
  wagePay: z.int(),
  overtimePay: z.int(),
  shifts: z.array(
    z.object({
      id: z.string(),
      clockInAt: z.number(),
      clockOutAt: z.number(),
      project: z.string().nullable(),
      flags: z.array(shiftFlag),
    }),
  ),
});

/** What a member earned over some days. The days add up to `base` exactly. */
export const payStatement = z.object({
  daysPresent: z.int(),
  overtimeSeconds: z.int(),
  overtimePay: z.int(),
  base: z.int(),
  days: z.array(payDay),
});

export type PayDay = z.output<typeof payDay>;
export type PayStatement = z.output<typeof payStatement>;

export const earnedOn = (day: PayDay) => day.wagePay + day.overtimePay;

/** How many days were paid at each daily wage. There are several after a raise. */
export function daysByWage(days: PayDay[]) {
  const counts = new Map<number | null, number>();
  for (const { dailyWage } of days.filter(({ earnsWage }) => earnsWage)) {
    counts.set(dailyWage, (counts.get(dailyWage) ?? 0) + 1);
  }
  return [...counts].map(([dailyWage, count]) => ({ dailyWage, count }));
}
