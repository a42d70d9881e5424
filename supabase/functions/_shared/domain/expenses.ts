import { z } from 'zod';
import { rupiahField } from './amounts.ts';
import { pickedFiles } from './attachments.ts';
import { Constants } from './database.types.ts';
import { EXPENSE_CATEGORIES } from './expense-categories.ts';
import { day, optionalText } from './fields.ts';
import { type Day, dayAfter } from './time.ts';

/** Either of these shows everybody's expenses. */
export const EXPENSE_OVERSEERS = ['expenseApprove', 'finance'] as const;

export const expenseStatus = z.enum(Constants.public.Enums.expense_status);

export const expenseCategory = z.enum(EXPENSE_CATEGORIES, 'expenseCategory');

export const expenseForm = (today: Day) =>
  z.object({
    amount: rupiahField,
    category: z.string().pipe(expenseCategory),
    /** Empty for none. */
    projectId: z.string(),
    date: day.refine((date) => dayAfter(today, -366) <= date && date <= today, 'expenseDate'),
    note: optionalText,
    files: pickedFiles,
  });

export type ExpenseStatus = z.output<typeof expenseStatus>;
export type ExpenseInput = z.input<ReturnType<typeof expenseForm>>;
export type ExpenseForm = z.output<ReturnType<typeof expenseForm>>;
