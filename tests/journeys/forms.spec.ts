import { assignAt } from '../support/attendance';
import { button, DESK, expect, field, tab, test, text } from '../support/browser';

const question = (page) => text(page, 'Leave without saving?');

async function openProfile(page) {
  await tab(page, 'Settings').click();
  await button(page, /^Budi/).click();
  await expect(page).toHaveURL(/profile$/);
}

test('a form asks before typed text is lost, by every way out', async ({ company, open }) => {
  const page = await open(company.worker, DESK);
  const waysOut = [
    [() => button(page, 'Back').click(), /settings$/],
    [() => page.evaluate(() => history.back()), /settings$/],
    [() => tab(page, 'Home').click(), /\d\/(home)?$/],
  ];
  for (const [leave, destination] of waysOut) {
    await openProfile(page);
    await field(page, 'Your name').fill('Budi S.');
    await leave();
    await expect(question(page)).toBeVisible();
    await button(page, 'Cancel').click();
    await expect(field(page, 'Your name')).toHaveValue('Budi S.');
    await expect(page).toHaveURL(/profile$/);

    await leave();
    await button(page, 'Yes, leave').click();
    await expect(field(page, 'Your name')).toBeHidden();
    await expect(page).toHaveURL(destination);
  }

  await openProfile(page);
  await field(page, 'Your name').fill('Budi S.');
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await expect(field(page, 'Your name')).toHaveValue('Budi S.');
});

test('it asks after a failed save, but not when untouched or saved', async ({ company, open }) => {
  const page = await open(company.worker, DESK);
  await openProfile(page);
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/settings$/);

  await openProfile(page);
  await field(page, 'Your name').fill('Budi S.');
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(text(page, 'No connection to the server')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();

  await page.context().setOffline(false);
  await button(page, 'Save').click();
  await expect(button(page, /^Budi S\./)).toBeVisible();
  await expect(page).toHaveURL(/settings$/);
  await expect(question(page)).toBeHidden();
});

test('a save made while the list is still loading shows in the list', async ({ company, open }) => {
  await assignAt(company, company.worker, Date.now());
  const manager = await open(company.manager);
  await manager.goto('/schedule');
  await expect(button(manager, /^Budi Santoso 1 day/)).toBeVisible();
  let sendStaleResponse;
  async function holdResponse(route) {
    const response = await route.fetch();
    sendStaleResponse = () => route.fulfill({ response });
  }
  await manager.route('**/rpc/schedule_week', (route) =>
    sendStaleResponse ? route.continue() : holdResponse(route),
  );
  await button(manager, 'Next').click();
  await expect.poll(() => sendStaleResponse).toBeDefined();

  await button(manager, 'Copy last week').click();
  await button(manager, 'Yes, copy').click();
  await expect(button(manager, 'Yes, copy')).toBeHidden();
  await sendStaleResponse();

  await expect(button(manager, /^Budi Santoso 1 day/)).toBeVisible();
});
