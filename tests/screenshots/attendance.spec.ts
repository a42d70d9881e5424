import { DEMO_LOGINS } from '../../dev/demo/load';
import { addLabourer, assignAt } from '../support/attendance';
import { button, DESK, test, text } from '../support/browser';

const LONG_NAME = 'Raden Mas Muhammad Bambang Sutrisno Hadiwijaya Kusumaningrat';

for (const language of ['id', 'en']) {
  for (const [width, size] of [
    [360, {}],
    [1280, DESK],
  ]) {
    const options = { ...size, locale: language };

    test(`attendance, ${language} at ${width}`, async ({ open, company }) => {
      let page = await open({ email: DEMO_LOGINS.manager }, options);
      /** Each step is a path to open or a button to press. */
      async function shoot(name, ...steps) {
        for (const step of steps) {
          if (typeof step === 'string') await page.goto(step, { waitUntil: 'networkidle' });
          else await button(page, step).last().click();
        }
        await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
        await page.waitForTimeout(700);
        await page.screenshot({ path: `screenshots/${language}-${width}/${name}.png` });
      }

      await text(page, /^(Absen regu|Crew clock)$/).scrollIntoViewIfNeeded();
      await shoot('team-home');
      await shoot('team', '/team');
      await shoot('team-day', /^Yanto/);
      await shoot('team-add-shift', /^(Tambah shift|Add a missed)/);
      await shoot('team-review', '/team/review');
      await shoot('team-story', /^Fajar/);
      await shoot('team-edit', /^(Koreksi shift|Edit shift)/);
      await shoot('team-recap', '/team/recap');
      await shoot('team-calendar', /^Agus/);
      await shoot('team-day-edited', /: (Hadir|Terlambat|Present|Late)$/);
      await button(page, /^(Koreksi shift|Edit shift)/).scrollIntoViewIfNeeded();
      await shoot('team-edits');
      await shoot('crew', '/crew', /^(Pilih semua|Choose all)/);
      await shoot('crew-confirm', /^(Absen masuk|Clock in) \(/);
      await shoot('schedule', '/schedule');
      await shoot('schedule-person', /^Joko/);
      await shoot('schedule-assign', /^(Tambah jadwal|Add an assignment)/);
      await button(page, /^(Proyek|Project):/).click();
      await page.getByRole('radio', { name: 'Gudang Cileungsi' }).click();
      await page
        .locator('input[type=date]')
        .last()
        .fill(new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10));
      await shoot('schedule-clash', /^(Simpan|Save)$/);

      page = await open({ email: DEMO_LOGINS.worker }, options);
      await text(page, /^(Jadwal berikutnya|Coming days)/).evaluate((title) =>
        title.scrollIntoView(),
      );
      await shoot('schedule-coming');

      await assignAt(company, await addLabourer(company, LONG_NAME), Date.now());
      page = await open(company.manager, options);
      await shoot('team-new', '/team');
      await shoot('team-day-empty', /^Raden/);
      await shoot('team-review-empty', '/team/review');
      await shoot('team-recap-empty', '/team/recap', /^(Sebelumnya|Previous)/);
      await shoot('schedule-new', '/schedule');
      await shoot('schedule-clear', /^(Kosongkan jadwal|Clear days)/);
    });
  }
}
