import { button, expect, test, text } from '../support/browser';
import { decideExpense, submitExpense } from '../support/expenses';

test('a worker sees no Approve button on a submitted expense', async ({ company, open }) => {
  const expenseId = await submitExpense(company.worker);

  const worker = await open(company.worker);
  await worker.goto(`/expenses/${expenseId}`);

  await expect(text(worker, /^Waiting$/)).toBeVisible();
  await expect(button(worker, 'Approve')).toHaveCount(0);
});

test('a worker who calls the decide function directly is refused', async ({ company }) => {
  const expenseId = await submitExpense(company.manager);

  await expect(decideExpense(company.worker, expenseId)).rejects.toThrow('forbidden');
});
