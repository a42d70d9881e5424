import {
  button,
  clockInOn,
  DESK,
  enterMailedCode,
  expect,
  expectAccessible,
  field,
  signIn,
  tab,
  test,
  text,
} from '../support/browser';
import { local, uniqueEmail } from '../support/company';

test('from nothing: create a company, invite a worker, who clocks in and appears on the map', async ({
  open,
}) => {
  const [ownerEmail, workerEmail] = [uniqueEmail('owner'), uniqueEmail('worker')];

  const worker = await open(null);
  await field(worker, 'E-mail').fill(` ${workerEmail.toUpperCase()} `);
  await button(worker, 'Sign in with a code').click();
  await expect(text(worker, 'Ask your company for access')).toBeVisible();
  await expectAccessible(worker);

  const owner = await open(null, DESK);
  await button(owner, 'Create company').click();
  await field(owner, 'E-mail').fill(ownerEmail);
  await button(owner, 'Send code').click();
  await enterMailedCode(owner, ownerEmail);
  await field(owner, 'Company name').fill('CV Timur Jaya');
  await field(owner, 'Your name').fill('Hendra Wijaya');
  await field(owner, 'NPWP (optional)').fill('01.234.567.8-901.000');
  await owner.getByRole('radio', { name: /^WIT Maluku/ }).click();
  await button(owner, 'Create company').click();

  await button(owner, /^Add a project/).click();
  await expect(owner).toHaveURL(/projects\/new$/);
  await button(owner, 'Back').click();

  await button(owner, /^Invite your crew/).click();
  await field(owner, 'Name').fill('Budi Santoso');
  await field(owner, 'E-mail').fill(workerEmail);
  await owner.context().setOffline(true);
  await button(owner, 'Give access').click();
  await expect(text(owner, 'No connection to the server')).toBeVisible();
  await owner.context().setOffline(false);
  await button(owner, 'Give access').click();
  await expect(text(owner, 'Budi Santoso can sign in now')).toBeVisible();

  await button(worker, 'Sign in with a code').click();
  await field(worker, 'Code').fill('000000');
  await button(worker, 'Continue').click();
  await expect(text(worker, 'That code is wrong')).toBeVisible();
  await enterMailedCode(worker, workerEmail);
  await clockInOn(worker);
  await expect(text(worker, /^In at \d\d:\d\d WIT$/)).toBeVisible();
  await expect(button(worker, '1 unsent')).toBeHidden();
  await expectAccessible(worker);

  await tab(owner, 'Map').click();
  await expect(button(owner, /^Budi Santoso, Stationary/)).toBeVisible();
  await expectAccessible(owner);
});

test('the app opens from its stored session when the server cannot be reached', async ({
  company,
  open,
}) => {
  const worker = await open(company.worker);
  await expect.poll(() => worker.evaluate(() => JSON.stringify(localStorage))).toContain('my-day');
  await worker.route(`${local.url}/**`, (route) => route.abort());
  await worker.reload();

  await expect(text(worker, 'As of last sync')).toBeVisible();
  await expect(text(worker, 'Ruko Cibubur')).toBeVisible();
  await clockInOn(worker);
  await worker.reload();
  await expect(button(worker, '1 unsent')).toBeVisible();
  await expect(button(worker, 'Clock out')).toBeVisible();
});

test("a worker is kept out of the manager's screens, and the next user sees their own", async ({
  company,
  open,
}) => {
  const page = await open(company.worker, DESK);
  await expect(tab(page, 'Map')).toHaveCount(0);
  await page.goto('/map');
  await expect(text(page, 'You do not have access')).toBeVisible();

  await tab(page, 'Settings').click();
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Bahasa Indonesia' }).click();
  await button(page, 'Keluar').click();
  await button(page.getByRole('dialog'), 'Keluar').click();
  await signIn(page, company.manager.email);
  await expect(tab(page, 'Peta')).toBeVisible();
});

test("a selfie requested before the camera's first frame waits for it", async ({
  company,
  open,
}) => {
  const worker = await open(company.worker);
  await button(worker, 'Add a selfie').click();
  const video = worker.locator('video');
  await video.evaluate((element) => {
    Object.defineProperty(element, 'readyState', { value: 0, configurable: true });
  });

  await button(worker, 'Take photo').click();
  await video.evaluate((element) => delete element.readyState);

  await expect(button(worker, 'Use this photo')).toBeVisible();
});
