import { button, field, tab } from '../support/browser';
import { addMember, sql } from '../support/company';
import { pdf, pick, sitePhoto } from '../support/files';
import { saveProject, saveTask } from '../support/projects';
import { LONG_NAME, tour } from './tour';

const LONG_TITLE = 'Pembangunan Gedung Serbaguna dan Lapangan Olahraga Tahap Dua';

tour(
  'project',
  async ({ open, company, shot, words: { projects: words, attachments, common } }) => {
    const section = (page, name) =>
      page.getByRole('checkbox', { name: words.sections[name] }).click();

    const manager = await open('manager');
    await tab(manager, words.title).click();
    await shot(manager, 'list');
    await button(manager, /^Ruko Cibubur/).click();
    await button(manager, words.edit).click();
    await shot(manager, 'form');
    await button(manager, words.site.change).click();
    await shot(manager, 'site');
    await button(manager, words.site.use).click();
    await button(manager, common.back).click();
    await shot(manager, 'overview');
    for (const name of ['reports', 'materials', 'tasks']) {
      await section(manager, name);
      await shot(manager, name);
    }
    await button(manager, words.task.add).click();
    await shot(manager, 'task-form');

    const worker = await open('worker');
    await button(worker, /^Cor pelat/).scrollIntoViewIfNeeded();
    await shot(worker, 'home');
    await button(worker, /^Pasang bekisting/).click();
    await shot(worker, 'task');

    await sql(`update projects set status = 'done' where company_id = $1`, company.id);
    const page = await open(company.manager);
    await tab(page, words.title).click();
    await shot(page, 'list-empty');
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
    await shot(page, 'task-long', `/tasks/${taskId}`);
    await button(page, words.open).click();
    await shot(page, 'overview-long');

    await section(page, 'documents');
    await shot(page, 'documents-empty');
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
    await shot(page, 'report-form');
    await button(page, common.save).click();
    await section(page, 'photos');
    await button(page, /^(Foto|Photo) 2/).click();
    await page.getByRole('alert').first().waitFor({ state: 'hidden' });
    await shot(page, 'viewer');
    await page.keyboard.press('Escape');
    await section(page, 'documents');
    await shot(page, 'documents');
    await section(page, 'photos');
    await page.context().setOffline(true);
    await pick(page, attachments.from.camera, await sitePhoto(page, 1));
    await button(page, /^(Foto|Photo) 3/).waitFor();
    await shot(page, 'photos');
  },
);
