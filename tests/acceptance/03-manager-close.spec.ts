import { button, clockInOn, DESK, expect, moveTo, tab, test, text } from '../support/browser';
import { pingTimesOf, shiftsOf } from '../support/shifts';

test("a manager's close stops the worker's tracking at its next sync", async ({
  company,
  open,
}) => {
  const worker = await open(company.worker);
  await clockInOn(worker);
  await expect.poll(() => shiftsOf(company.worker)).toHaveLength(1);

  const manager = await open(company.manager, DESK);
  await tab(manager, 'Map').click();
  await button(manager, /^Budi Santoso, On site/).click();
  await button(manager, 'Close shift').click();
  await button(manager, 'Yes, close it').click();
  await expect(text(manager, 'Closed by a manager')).toBeVisible();
  expect(await shiftsOf(company.worker)).toMatchObject([
    { status: 'closedByManager', closed_by: company.manager.id },
  ]);

  await expect(text(worker, 'Your manager closed your shift')).toBeVisible({ timeout: 60_000 });
  await button(worker, 'Done').click();
  await moveTo(worker, 450);
  await expect(text(worker, 'Position found')).toBeVisible();
  await worker.goto('/unsent');
  await expect(text(worker, 'Everything is sent')).toBeVisible();
  expect(await pingTimesOf(company.worker)).toHaveLength(1);
});
