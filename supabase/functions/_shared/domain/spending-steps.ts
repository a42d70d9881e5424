import { z } from 'zod';
import { Constants } from './database.types.ts';

/** What `private.steps_of` gives: the history of an expense or a purchase, oldest first. */
export const spendingSteps = z.array(
  z.object({
    name: z.enum(Constants.public.Enums.spending_step).exclude(['drafted']),
    by: z.string(),
    at: z.number(),
    amount: z.number().nullable(),
    reason: z.string().nullable(),
  }),
);

export type SpendingSteps = z.output<typeof spendingSteps>;
