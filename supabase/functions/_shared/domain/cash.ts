import { z } from 'zod';
import { rupiahField } from './amounts.ts';
import { Constants, type Enums } from './database.types.ts';
import { day, optionalText } from './fields.ts';

export type CashDirection = Enums<'cash_direction'>;
export type CashCategory = Enums<'cash_category'>;

export const CASH_DIRECTIONS = Constants.public.Enums.cash_direction;
export const cashDirection = z.enum(CASH_DIRECTIONS);
export const cashCategory = z.enum(Constants.public.Enums.cash_category);

export const MANUAL_CATEGORIES = ['opening', 'capital', 'other'] as const;

export const cashEntryForm = z
  .object({
    direction: cashDirection,
    category: z.enum(MANUAL_CATEGORIES),
    amount: rupiahField,
    date: day,
    projectId: z.string(),
    note: optionalText,
  })
  .refine(({ category, note }) => category !== 'other' || note !== '', {
    path: ['note'],
    error: 'cashNeedsNote',
    when: () => true,
  });

export type CashEntryForm = z.output<typeof cashEntryForm>;

/** What an entry does to the balance. */
export const cashEffect = ({ direction, amount }: { direction: CashDirection; amount: number }) =>
  direction === 'in' ? amount : -amount;
