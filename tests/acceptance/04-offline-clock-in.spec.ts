import { button, clockInOn, DESK, expect, moveTo, tab, test, text } from '../support/browser';
import { pingTimesOf, shiftsOf } from '../support/shifts';

test('an offline clock-in with a selfie and pings counts as 1, and keeps its time', async ({
  company,
  open,
}) => {
  const worker = await open(company.worker);
  await expect(text(worker, 'On site')).toBeVisible();
  await worker.context().setOffline(true);

  await button(worker, 'Add a selfie').click();
  await button(worker, 'Take photo').click();
  await button(worker, 'Use this photo').click();
  const before = Date.now();
  await clockInOn(worker);
  const after = Date.now();
  await moveTo(worker, 140);
  await expect(text(worker, /^12\d m$/)).toBeVisible();
  await expect(text(worker, /^0:00:(0[3-9]|[1-5]\d)$/)).toBeVisible();

  await button(worker, '1 unsent').click();
  await expect(text(worker, 'Waiting')).toBeVisible();
  expect(await shiftsOf(company.worker)).toEqual([]);

  await worker.context().setOffline(false);
  await expect(text(worker, 'Everything is sent')).toBeVisible();
  const [shift] = await shiftsOf(company.worker);
  expect(shift.clock_in_at.getTime()).toBeGreaterThanOrEqual(before);
  expect(shift.clock_in_at.getTime()).toBeLessThanOrEqual(after);
  expect(await pingTimesOf(company.worker)).toHaveLength(2);

  const manager = await open(company.manager, DESK);
  await tab(manager, 'Map').click();
  await button(manager, /^Budi Santoso, On site/).click();
  await expect(button(manager, 'Clock-in selfie').locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});
