import { rupiahText } from '@domain/amounts';
import type { Looks } from './look';

export const expensesLooks: Looks = {
  expense: {
    icon: 'receipt-outline',
    title: 'expenses.one',
    detail: ({ payload }) => rupiahText(payload.amount),
    editPath: ({ id }) => `/expenses/${id}/edit`,
  },
};
