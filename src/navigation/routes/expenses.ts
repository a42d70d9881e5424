import { EditExpenseScreen, NewExpenseScreen } from '@/screens/expenses/ExpenseFormScreen';
import { ExpenseScreen } from '@/screens/expenses/ExpenseScreen';
import { ExpensesScreen } from '@/screens/expenses/ExpensesScreen';
import { EXPENSE_OVERSEERS } from '@domain/expenses';
import type { RouteTable } from './route';

export const expensesRoutes = {
  expenses: {
    path: 'expenses',
    title: 'expenses.title',
    screen: ExpensesScreen,
    needs: ['expenses', ...EXPENSE_OVERSEERS],
    module: { icon: 'receipt', group: 'money' },
  },
  newExpense: {
    path: 'expenses/new',
    title: 'expenses.add',
    screen: NewExpenseScreen,
    needs: ['expenses'],
  },
  expense: { path: 'expenses/:expenseId', title: 'expenses.one', screen: ExpenseScreen },
  editExpense: {
    path: 'expenses/:expenseId/edit',
    title: 'expenses.edit',
    screen: EditExpenseScreen,
    needs: ['expenses'],
  },
  projectExpenses: {
    path: 'projects/:projectId/expenses',
    title: 'expenses.title',
    screen: ExpensesScreen,
    needs: EXPENSE_OVERSEERS,
  },
} satisfies RouteTable;
