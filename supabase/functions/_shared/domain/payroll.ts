import { z } from 'zod';
import { rupiahField, rupiahOrZeroField } from './amounts.ts';
import { chosenId, requiredText } from './fields.ts';

/** What must be settled before a period is finalized. */
const OBSTACLES = ['active', 'review', 'noWage', 'negative'] as const;

/** All that a line can need attention for, the most pressing first. */
export const CONCERNS = [...OBSTACLES, 'late', 'overHalf', 'flagged', 'short'] as const;

export type Concern = (typeof CONCERNS)[number];

export const isObstacle = (concern: Concern) => OBSTACLES.some((each) => each === concern);

export const SHORT_DAY_SECONDS = 4 * 3600;

/** The refusal of a shift whose day is paid. The server keeps its times all the same. */
export const SHIFT_AFTER_PAYROLL = 'shift_after_payroll';

export const finalization = z.object({
  companyId: z.guid(),
  periodId: z.guid(),
  fingerprint: z.string().max(100),
});

export type Finalization = z.output<typeof finalization>;

export const adjustmentForm = z
  .object({
    memberId: chosenId,
    sign: z.enum(['add', 'deduct']),
    amount: rupiahField,
    reason: requiredText,
  })
  .transform(({ sign, amount, ...rest }) => ({
    ...rest,
    amount: sign === 'add' ? amount : -amount,
  }));

export type Adjustment = z.output<typeof adjustmentForm>;

export const deductionForm = (most: number) =>
  z.object({ amount: rupiahOrZeroField.refine((amount) => amount <= most, 'aboveDeduction') });
