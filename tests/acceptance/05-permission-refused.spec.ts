import { button, clockInOn, DESK, expect, moveTo, tab, test, text } from '../support/browser';
import { pingTimesOf, shiftsOf } from '../support/shifts';

test('refusing background location still clocks in, and the manager sees "tracking off"', async ({
  company,
  open,
}) => {
  const worker = await open(company.worker);
  await clockInOn(worker, 'Clock in without tracking');
  await expect(text(worker, 'Tracking off')).toBeVisible();
  await expect
    .poll(() => shiftsOf(company.worker))
    .toMatchObject([{ status: 'active', tracking: 'refused' }]);
  await moveTo(worker, 400);

  const manager = await open(company.manager, DESK);
  await tab(manager, 'Map').click();
  await expect(button(manager, /^Budi Santoso Tracking off .* refused/)).toBeVisible();

  await Promise.all([worker.waitForResponse(/sync_state/), button(worker, 'Refresh').click()]);
  expect(await pingTimesOf(company.worker)).toHaveLength(1);
});
