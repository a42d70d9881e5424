import { button, clockInOn, DESK, expect, moveTo, tab, test, text } from '../support/browser';
import { pingTimesOf, shiftsOf } from '../support/shifts';

test('no ping is recorded after the clock-out', async ({ company, open }) => {
  const worker = await open(company.worker);
  await clockInOn(worker);
  await moveTo(worker, 140);
  await expect(text(worker, /^12\d m$/)).toBeVisible();

  await button(worker, 'Clock out').click();
  await button(worker, 'Yes, clock out').click();
  await expect(text(worker, 'Shift ended. Tracking has stopped.')).toBeVisible();
  await expect.poll(() => shiftsOf(company.worker)).toMatchObject([{ status: 'closed' }]);

  const uploads = [];
  worker.on(
    'request',
    (request) => request.url().endsWith('record_pings') && uploads.push(request),
  );
  await button(worker, 'Done').click();
  await moveTo(worker, 450);
  await expect(text(worker, 'Position found')).toBeVisible();
  await Promise.all([worker.waitForResponse(/sync_state/), button(worker, 'Refresh').click()]);

  const [shift] = await shiftsOf(company.worker);
  const pings = await pingTimesOf(company.worker);
  expect(uploads).toEqual([]);
  expect(pings).toHaveLength(2);
  expect(Math.max(...pings)).toBeLessThanOrEqual(shift.clock_out_at.getTime());

  const manager = await open(company.manager, DESK);
  await tab(manager, 'Map').click();
  await expect(text(manager, 'Nobody is on shift')).toBeVisible();
});
