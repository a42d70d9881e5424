import type { Enums } from './database.types.ts';
import { EXPENSE_NAMES } from './expense-categories.ts';
import type { Words } from './notifications.ts';

/** Not in the locales, because the assistant's replies are worded on the server. */
export const CASH_NAMES: Record<Enums<'cash_category'>, Words> = {
  ...EXPENSE_NAMES,
  sales: { en: 'Sales', id: 'Penjualan' },
  bills: { en: 'Supplier bills', id: 'Tagihan pemasok' },
  payroll: { en: 'Wages', id: 'Gaji' },
  advances: { en: 'Cash advances', id: 'Kasbon' },
  opening: { en: 'Opening balance', id: 'Saldo awal' },
  capital: { en: 'Owner’s capital', id: 'Modal pemilik' },
};
