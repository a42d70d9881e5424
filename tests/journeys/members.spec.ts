import { HOUR } from '@domain/time';
import {
  button,
  clockInOn,
  DESK,
  expect,
  expectAccessible,
  field,
  tab,
  test,
  text,
} from '../support/browser';
import { sql, uniqueEmail } from '../support/company';
import { clockIn, shiftsOf } from '../support/shifts';

const choose = (page, name) => page.getByRole('radio', { name }).click();
const tick = (page, name) => page.getByRole('checkbox', { name }).click();

test('an owner chooses the break, adds a day labourer with a wage, and later gives them a login', async ({
  company,
  open,
}) => {
  const email = uniqueEmail('ujang');
  const page = await open(company.admin, {
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  });

  await button(page, /^Choose the break/).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Choose one.')).toBeVisible();
  await choose(page, /^1 hour 08:00–17:00: no overtime/);
  await button(page, 'Save').click();
  await expect(text(page, 'Choose the break')).toBeHidden();

  await page.goto('/members');
  await button(page, 'Invite someone').click();
  await field(page, 'Name').fill('Ujang & <Anak>');
  await field(page, 'Phone (optional)').fill('0812 3456 7890');
  await choose(page, /^No login/);
  await button(page, 'Add worker').click();
  await button(page, 'Set their wage').click();
  await field(page, 'Daily wage').fill('150rb');
  await button(page, 'Save').click();
  await button(page, 'Done').click();

  await button(page, /^Ujang/).click();
  await expect(text(page, 'Rp 150.000 a day')).toBeVisible();
  await button(page, /^Give a login/).click();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Give access').click();
  await button(page, 'Copy message').click();
  await expect(text(page, 'Message copied')).toBeVisible();
  const message = await page.evaluate(() => navigator.clipboard.readText());
  expect(message).toContain(
    `Hello Ujang & <Anak>, PT Uji Coba has added you to Regu. Open the app, type ${email}`,
  );

  await page.evaluate(() => void (window.open = (url) => void (window.opened = url)));
  await button(page, 'Send by WhatsApp').click();
  const link = new URL(await page.evaluate(() => window.opened));
  expect([link.host, link.pathname, link.searchParams.get('text')]).toEqual([
    'wa.me',
    '/6281234567890',
    message,
  ]);
  await expectAccessible(page);

  await page.goto('/settings/company');
  await expect(field(page, 'Unpaid break (minutes)')).toHaveValue('60');
  await tick(page, 'Sat');
  await field(page, 'Keep location history (days)').fill('3');
  await button(page, 'Save').click();
  await expect(text(page, 'Type 7 to 365 days.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Keep location history (days)').fill('30');
  await button(page, 'Save').click();
  await expect(text(page, 'Saved')).toBeVisible();
  expect(
    await sql('select working_days, ping_retention_days from companies where id = $1', company.id),
  ).toEqual([{ working_days: [1, 2, 3, 4, 5], ping_retention_days: 30 }]);
});

test('a worker is promoted, then deactivated on shift, and their phone keeps no company data', async ({
  company,
  open,
}) => {
  const [admin, worker] = await Promise.all([open(company.admin, DESK), open(company.worker)]);
  await clockInOn(worker);
  await expect.poll(() => shiftsOf(company.worker)).toHaveLength(1);

  await admin.goto(`/members/${company.worker.id}`);
  await button(admin, 'Change access').click();
  await choose(admin, /^Manager/);
  await tick(admin, /^Manage stock/);
  await expectAccessible(admin);
  await button(admin, 'Save').click();
  await expect(text(admin, /^Live map, Attendance/)).toBeVisible();
  await expect(text(admin, 'Manage stock')).toBeHidden();
  await button(worker, 'Refresh').click();
  await expect(tab(worker, 'Map')).toBeVisible();

  await button(admin, /^Deactivate/).click();
  await expect(text(admin, 'They are on shift')).toBeVisible();
  await button(admin, 'Yes, deactivate').click();
  await expect(button(admin, /^Reactivate/)).toBeVisible();
  await worker.reload();
  await expect(text(worker, 'Your access has ended')).toBeVisible();
  await expect
    .poll(() => worker.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Ruko Cibubur|PT Uji Coba/);
});

test("a worker asks to be deleted, and their shift stays under a name in the reader's language", async ({
  company,
  open,
}) => {
  const shiftId = await clockIn(company.worker, Date.now() - HOUR);
  const [admin, worker] = await Promise.all([
    open(company.admin, { locale: 'id-ID' }),
    open(company.worker),
  ]);
  await worker.goto('/settings');
  await button(worker, 'Delete my account').click();
  await button(worker, 'Ask for deletion').click();
  await button(worker, 'Send request').click();
  await expect(button(worker, 'Withdraw request')).toBeVisible();

  await admin.goto('/members');
  await button(admin, 'Budi Santoso minta akunnya dihapus').click();
  await button(admin, /^Hapus anggota/).click();
  await button(admin, 'Hapus selamanya').click();
  await expect(admin).toHaveURL(/members$/);
  await expect(text(admin, 'Budi Santoso')).toBeHidden();
  await admin.goto(`/shifts/${shiftId}`);
  await expect(text(admin, 'Mantan anggota')).toBeVisible();

  await worker.reload();
  await expect(button(worker, 'Sign in')).toBeVisible();
  await expect
    .poll(() => worker.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Ruko Cibubur');
});
