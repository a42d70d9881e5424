import { button, clockInOn, DESK, expect, moveTo, tab, test, text } from '../support/browser';
import { pingTimesOf, shiftsOf } from '../support/shifts';

test("a clock-in starts a shift, and its pings appear on the manager's map", async ({
  company,
  open,
}) => {
  const manager = await open(company.manager, DESK);
  await tab(manager, 'Map').click();
  await expect(text(manager, 'Nobody is on shift')).toBeVisible();

  const worker = await open(company.worker);
  await clockInOn(worker);
  await expect(text(worker, 'Tracking on')).toBeVisible();
  await expect
    .poll(() => shiftsOf(company.worker))
    .toMatchObject([{ status: 'active', project_id: company.project.id }]);

  // With no refresh: the map polls by itself.
  await expect(button(manager, /^Budi Santoso, On site/)).toBeVisible({ timeout: 45_000 });

  await moveTo(worker, 400);
  await expect(text(worker, /^38\d m$/)).toBeVisible();
  await button(worker, 'Refresh').click();
  await expect.poll(() => pingTimesOf(company.worker)).toHaveLength(2);

  await button(manager, 'Refresh').click();
  await button(manager, /^Budi Santoso, Moving/).click();
  await expect(text(manager, /^38\d m$/)).toBeVisible();
});
