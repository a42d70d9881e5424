import { addLabourer, assignAt } from '../support/attendance';
import { button, text } from '../support/browser';
import { LONG_NAME, tour } from './tour';

tour('team', async ({ open, company, shot }) => {
  let page = await open('manager');
  await text(page, /^(Absen regu|Crew clock)$/).scrollIntoViewIfNeeded();
  await shot(page, 'home');
  await shot(page, 'list', '/team');
  await shot(page, 'day', /^Yanto/);
  await shot(page, 'add-shift', /^(Tambah shift|Add a missed)/);
  await shot(page, 'review', '/team/review');
  await shot(page, 'story', /^Fajar/);
  await shot(page, 'edit', /^(Koreksi shift|Edit shift)/);
  await shot(page, 'recap', '/team/recap');
  await shot(page, 'calendar', /^Agus/);
  await shot(page, 'day-edited', /: (Hadir|Terlambat|Present|Late)$/);
  await button(page, /^(Koreksi shift|Edit shift)/).scrollIntoViewIfNeeded();
  await shot(page, 'edits');
  await shot(page, 'crew', '/crew', /^(Pilih semua|Choose all)/);
  await shot(page, 'crew-confirm', /^(Absen masuk|Clock in) \(/);
  await shot(page, 'schedule', '/schedule');
  await shot(page, 'schedule-person', /^Joko/);
  await shot(page, 'schedule-assign', /^(Tambah jadwal|Add an assignment)/);
  await button(page, /^(Proyek|Project):/).click();
  await page.getByRole('radio', { name: 'Gudang Cileungsi' }).click();
  await page
    .locator('input[type=date]')
    .last()
    .fill(new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10));
  await shot(page, 'schedule-clash', /^(Simpan|Save)$/);

  page = await open('worker');
  await text(page, /^(Jadwal berikutnya|Coming days)/).evaluate((title) => title.scrollIntoView());
  await shot(page, 'schedule-coming');

  await assignAt(company, await addLabourer(company, LONG_NAME), Date.now());
  page = await open(company.manager);
  await shot(page, 'new', '/team');
  await shot(page, 'day-empty', /^Raden/);
  await shot(page, 'review-empty', '/team/review');
  await shot(page, 'recap-empty', '/team/recap', /^(Sebelumnya|Previous)/);
  await shot(page, 'schedule-new', '/schedule');
  await shot(page, 'schedule-clear', /^(Kosongkan jadwal|Clear days)/);
});
