import { sendExpense } from '@/services/expenses';
import { queuedKind } from './kind';

export const expensesKinds = {
  expense: queuedKind({ role: 'action', send: sendExpense }),
};
