import { z } from 'zod';
import { EXPENSE_NAMES } from '../expense-categories.ts';
import { expenseCategory } from '../expenses.ts';
import { day } from '../fields.ts';
import type { Words } from '../notifications.ts';
import { periodText } from '../period-text.ts';
import { approvalKind } from './kind.ts';

const NO_RECEIPT: Words = { en: 'no receipt', id: 'tanpa nota' };

export const expense = approvalKind({
  name: { en: 'Expenses', id: 'Pengeluaran' },
  needs: 'expenseApprove',
  link: (id) => `/expenses/${id}`,
  facts: z.object({
    category: expenseCategory,
    date: day,
    hasReceipt: z.boolean(),
    photo: z.string().nullable(),
  }),
  describe({ category, date, hasReceipt, photo }) {
    const summary = (language: keyof Words) =>
      [
        EXPENSE_NAMES[category][language],
        periodText({ from: date, to: date }, language),
        ...(hasReceipt ? [] : [NO_RECEIPT[language]]),
      ].join(' · ');
    return {
      subject: { en: 'Expense', id: 'Pengeluaran' },
      summary: { en: summary('en'), id: summary('id') },
      photo,
    };
  },
});
