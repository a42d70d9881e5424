import * as en from '@/locales/en';
import * as id from '@/locales/id';
import { DEMO_LOGINS } from '../../dev/demo/load';
import { button, DESK, field, tab, test } from '../support/browser';
import { addMember, sql } from '../support/company';
import { pdf, pick, sitePhoto } from '../support/files';
import { saveProject, saveTask } from '../support/projects';

const LONG_NAME = 'Raden Mas Muhammad Bambang Sutrisno Hadiwijaya Kusumaningrat';
const LONG_TITLE = 'Pembangunan Gedung Serbaguna dan Lapangan Olahraga Tahap Dua';

for (const [language, { projects: words, attachments, common }] of Object.entries({ id, en })) {
  for (const [width, size] of [
    [360, {}],
    [1280, DESK],
  ]) {
    const options = { ...size, locale: language };
    const shoot = async (page, name, path?) => {
      if (path) await page.goto(path, { waitUntil: 'networkidle' });
      await page.waitForTimeout(700);
      await page.screenshot({ path: `screenshots/${language}-${width}/project-${name}.png` });
    };
    const section = (page, name) =>
      page.getByRole('checkbox', { name: words.sections[name] }).click();

    test(`projects, ${language} at ${width}`, async ({ open, company }) => {
      const manager = await open({ email: DEMO_LOGINS.manager }, options);
      await tab(manager, words.title).click();
      await shoot(manager, 'list');
      await button(manager, /^Ruko Cibubur/).click();
      await button(manager, words.edit).click();
      await shoot(manager, 'form');
      await button(manager, words.site.change).click();
      await shoot(manager, 'site');
      await button(manager, words.site.use).click();
      await button(manager, common.back).click();
      await shoot(manager, 'overview');
      for (const name of ['reports', 'materials', 'tasks']) {
        await section(manager, name);
        await shoot(manager, name);
      }
      await button(manager, words.task.add).click();
      await shoot(manager, 'task-form');

      const worker = await open({ email: DEMO_LOGINS.worker }, options);
      await button(worker, /^Cor pelat/).scrollIntoViewIfNeeded();
      await shoot(worker, 'home');
      await button(worker, /^Pasang bekisting/).click();
      await shoot(worker, 'task');

      await sql(`update projects set status = 'done' where company_id = $1`, company.id);
      const page = await open(company.manager, options);
      await tab(page, words.title).click();
      await shoot(page, 'list-empty');
      const long = await addMember(company.id, LONG_NAME, 'worker');
      await saveProject(company.manager, {
        p_id: company.project.id,
        p_name: LONG_TITLE,
        p_client: LONG_NAME,
        p_budget: 999_999_999_999,
        p_team: [long.id],
      });
      const taskId = await saveTask(company, {
        p_title: LONG_TITLE,
        p_assignee: long.id,
        p_due_date: '2026-01-05',
      });
      await shoot(page, 'task-long', `/tasks/${taskId}`);
      await button(page, words.open).click();
      await shoot(page, 'overview-long');

      await section(page, 'documents');
      await shoot(page, 'documents-empty');
      await pick(
        page,
        attachments.from.document,
        pdf('Gambar kerja struktur lantai 2 revisi 3.pdf', 1_300_000),
      );
      await section(page, 'reports');
      await button(page, words.report.write).click();
      await field(page, words.report.text).fill('Kolom lantai 3 selesai dicor. Cuaca cerah.');
      await pick(page, attachments.from.gallery, await sitePhoto(page), await sitePhoto(page, 3));
      await button(page, /^(Foto|Photo) 2/).waitFor();
      await shoot(page, 'report-form');
      await button(page, common.save).click();
      await section(page, 'photos');
      await button(page, /^(Foto|Photo) 2/).click();
      await page.getByRole('alert').first().waitFor({ state: 'hidden' });
      await shoot(page, 'viewer');
      await page.keyboard.press('Escape');
      await section(page, 'documents');
      await shoot(page, 'documents');
      await section(page, 'photos');
      await page.context().setOffline(true);
      await pick(page, attachments.from.camera, await sitePhoto(page, 1));
      await button(page, /^(Foto|Photo) 3/).waitFor();
      await shoot(page, 'photos');
    });
  }
}
