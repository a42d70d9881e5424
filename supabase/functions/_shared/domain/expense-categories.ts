import type { Words } from './notifications.ts';

/** Not in the locales, because notifications are worded on the server. */
export const EXPENSE_NAMES = {
  fuel: { en: 'Fuel', id: 'BBM' },
  transport: { en: 'Transport', id: 'Transportasi' },
  meals: { en: 'Meals', id: 'Konsumsi' },
  materials: { en: 'Materials', id: 'Material' },
  tools: { en: 'Tools', id: 'Peralatan' },
  rent: { en: 'Rent', id: 'Sewa' },
  utilities: { en: 'Power, water and data', id: 'Listrik, air, pulsa' },
  other: { en: 'Other', id: 'Lain-lain' },
} satisfies Record<string, Words>;

export type ExpenseCategory = keyof typeof EXPENSE_NAMES;

export const EXPENSE_CATEGORIES = Object.keys(EXPENSE_NAMES) as ExpenseCategory[];

export const expenseNamesIn = (language: keyof Words) =>
  Object.fromEntries(
    EXPENSE_CATEGORIES.map((category) => [category, EXPENSE_NAMES[category][language]]),
  ) as Record<ExpenseCategory, string>;
