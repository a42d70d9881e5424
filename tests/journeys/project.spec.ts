import { dayAfter, dayOf } from '@domain/time';
import { button, DESK, expect, expectAccessible, field, tab, test, text } from '../support/browser';
import { sql } from '../support/company';
import { pdf, pick, sitePhoto } from '../support/files';
import { near } from '../support/places';
import { saveTask } from '../support/projects';

const chip = (page, name) => page.getByRole('checkbox', { name });

async function openProject(page, name, section) {
  await tab(page, 'Projects').click();
  await button(page, new RegExp(`^${name}`)).click();
  await chip(page, section).click();
}

test('a manager sets up a job, a worker does it with no signal, and its progress and photos follow', async ({
  open,
  company,
}) => {
  const manager = await open(company.manager, DESK);
  await tab(manager, 'Projects').click();
  await button(manager, 'Add project').click();
  await button(manager, 'Save').click();
  await expect(text(manager, 'Fill this in.')).toBeVisible();
  await field(manager, 'Project name').fill('Klinik Depok');
  await field(manager, 'Client (optional)').fill('PT Sehat');
  await field(manager, 'Budget (optional)').fill('1,5jt');
  await button(manager, 'Team: Choose').click();
  await chip(manager, /Budi Santoso/).click();
  await button(manager, 'Done (1)').click();

  await button(manager, 'Set the site').click();
  await button(manager, 'Use my position').click();
  const here = near(20, 30);
  const hereText = `${here.lat.toFixed(6)}, ${here.lng.toFixed(6)}`;
  await expect(field(manager, 'Coordinates')).toHaveValue(hereText);
  await expect(text(manager, 'Site radius 150 m')).toBeVisible();
  await manager
    .getByRole('dialog')
    .locator('canvas')
    .click({ position: { x: 150, y: 80 } });
  await expect(field(manager, 'Coordinates')).not.toHaveValue(hereText);
  await chip(manager, '250 m').click();
  await expectAccessible(manager);
  await button(manager, 'Use this site').click();
  await button(manager, 'Save').click();

  await expect(text(manager, 'Cost to date, excluding labour')).toBeVisible();
  await expect(text(manager, 'Rp 1.500.000')).toBeVisible();
  const [site] = await sql(
    `select * from projects where company_id = $1 and client = 'PT Sehat'`,
    company.id,
  );
  expect([site.site_lat > here.lat, site.site_lng < here.lng, site.site_radius_m]).toEqual([
    true,
    true,
    250,
  ]);
  expect(site.site_lat).toBeCloseTo(here.lat, 2);
  await expect(manager).toHaveURL(`/projects/${site.id}`);

  for (const [title, weight] of [
    ['Cor lantai', '3'],
    ['Cat dinding', '1'],
  ]) {
    await button(manager, 'Add task').click();
    await field(manager, 'Title').fill(title);
    await button(manager, /^Assignee/).click();
    await manager.getByRole('radio', { name: /Budi Santoso/ }).click();
    await field(manager, 'Due date (optional)').fill(dayAfter(dayOf(Date.now(), 'WIB'), 5));
    await field(manager, 'Weight').fill(weight);
    await button(manager, 'Save').click();
    await expect(button(manager, new RegExp(`^${title}`))).toBeVisible();
  }

  const worker = await open(company.worker);
  const photo = await sitePhoto(worker);
  await expect(text(worker, 'Open tasks')).toBeVisible();
  await worker.context().setOffline(true);
  await button(worker, /^Cor lantai/).click();
  await button(worker, 'Start task').click();
  await button(worker, 'Add note or photo').click();
  await field(worker, 'Note').fill('Sudah <b>rata</b>');
  await pick(worker, 'Camera', photo);
  await expect(button(worker, 'Photo 1')).toBeVisible();
  await expectAccessible(worker);
  await button(worker, 'Save').click();
  await button(worker, 'Mark as done').click();
  await expect(text(worker, 'Sudah <b>rata</b>')).toBeVisible();
  await expect(button(worker, 'Photo 1').locator('img')).toHaveAttribute('src', /^blob:/);
  await expectAccessible(worker);

  await button(worker, 'Open project').click();
  await button(worker, 'Write report').click();
  await field(worker, 'Report').fill('Cor selesai sebelum hujan');
  await pick(worker, 'Gallery', photo, photo);
  await expect(button(worker, 'Photo 2')).toBeVisible();
  await button(worker, 'Save').click();
  await expect(button(worker, 'Write report')).toBeVisible();
  await button(worker, 'Back').click();
  await button(worker, 'Back').click();
  await expect(text(worker, '4 unsent')).toBeVisible();
  await expect(button(worker, /^Cor lantai/)).toBeHidden();

  await worker.context().setOffline(false);
  await expect(text(worker, /\d unsent/)).toBeHidden();
  await openProject(worker, 'Klinik Depok', 'Overview');
  await expect(text(worker, 'Progress by task weight')).toBeVisible();
  await expect(text(worker, /Rp\s/)).toBeHidden();

  await manager.reload();
  await expect(text(manager, '75%')).toBeVisible();
  await chip(manager, 'Reports').click();
  await expect(text(manager, 'Cor selesai sebelum hujan')).toBeVisible();
  await expectAccessible(manager);
  await chip(manager, 'Photos').click();
  await button(manager, 'Photo 3').click();
  const whole = manager.getByRole('dialog').locator('img');
  await expect(whole).toHaveAttribute('src', new RegExp(`/sign/files/${company.id}/.*token=`));
  await expect(whole).toHaveJSProperty('naturalWidth', 1600);
  await expectAccessible(manager);
  await button(manager, 'Next').click();
  await expect(text(manager, '1 of 3')).toBeVisible();
  await button(manager, 'Delete').click();
  await button(manager, 'Yes, delete').click();
  await expect(button(manager, /^Photo \d/)).toHaveCount(2);
});

test('a document over 10 MB is refused before upload, and a smaller one goes up with progress', async ({
  open,
  company,
}) => {
  const worker = await open(company.worker);
  const uploads = [];
  worker.on(
    'request',
    (request) => request.url().includes('/object/files/') && uploads.push(request),
  );
  await openProject(worker, 'Ruko Cibubur', 'Documents');
  await pick(worker, 'Add document', pdf('Besar.pdf', 10 * 1024 * 1024 + 1));
  await expect(text(worker, 'This file is over 10 MB')).toBeVisible();
  expect(uploads).toEqual([]);

  const signal = await worker.context().newCDPSession(worker);
  await signal.send('Network.enable');
  await signal.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 200_000,
  });
  const plan = pdf('Denah lt. 2 – révisi #3.pdf', 1_200_000);
  await pick(worker, 'Add document', plan);
  await expect(text(worker, /^[1-9]\d%$/)).toBeVisible();

  const [request] = await Promise.all([
    worker.context().waitForEvent('request', (each) => each.url().includes('token=')),
    button(worker, `Open ${plan.name}`).click(),
  ]);
  expect(Buffer.from(await (await fetch(request.url())).arrayBuffer()).equals(plan.buffer)).toBe(
    true,
  );
});

test('a long list of tasks has search and paging', async ({ open, company }) => {
  for (let n = 1; n <= 20; n++) await saveTask(company, { p_title: `Kavling ${n}` });
  const worker = await open(company.worker);
  await openProject(worker, 'Ruko Cibubur', 'Tasks');
  await expect(button(worker, /^Kavling/)).toHaveCount(18);
  await button(worker, 'Show more').click();
  await expect(button(worker, /^Kavling/)).toHaveCount(20);
  await expect(button(worker, 'Show more')).toBeHidden();
  await field(worker, 'Search').fill('kavling 20');
  await expect(button(worker, /^Kavling/)).toHaveCount(1);
});
