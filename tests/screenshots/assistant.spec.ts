import { contentTypeOf } from '@domain/attachments';
import { createAssistantCompany } from '../support/assistant';
import { button, expect, field, text } from '../support/browser';
import { buildPdf, buildSupplierInvoice, buildWorkbook, PRICE_LIST } from '../support/documents';
import { pick } from '../support/files';
import { tour } from './tour';

tour('assistant', async ({ open, shot, words: { assistant, common } }) => {
  async function sendAndCapture(page, name, message) {
    await field(page, assistant.message).fill(message);
    await button(page, assistant.send).click();
    await expect(button(page, assistant.voice.record)).toBeVisible();
    await page.waitForTimeout(500);
    await expect(text(page, assistant.waiting)).toBeHidden();
    await shot(page, name);
  }
  const attachFile = (page, name, buffer) =>
    pick(page, assistant.attach, { name, buffer, mimeType: contentTypeOf(name) });

  const company = await createAssistantCompany();
  const worker = await open(company.worker, { permissions: ['microphone'] });
  await shot(worker, 'empty', '/assistant');
  await sendAndCapture(worker, 'advance', assistant.suggestions.myAdvance);
  await sendAndCapture(worker, 'form', assistant.suggestions.newExpense);
  await sendAndCapture(worker, 'draft', 'catat bensin 50rb proyek cibubur');
  await shot(worker, 'recording', assistant.voice.record);
  await button(worker, assistant.voice.discard).click();
  await worker.context().setOffline(true);
  await sendAndCapture(worker, 'unavailable', assistant.suggestions.myTasks);

  const admin = await open(company.admin);
  await shot(admin, 'suggestions', '/assistant', assistant.whatToAsk);
  await button(admin, common.close).last().click();
  await sendAndCapture(admin, 'attendance', 'absensi kemarin');
  await sendAndCapture(admin, 'cash-flow', assistant.suggestions.cashFlow);
  await sendAndCapture(admin, 'invoices', 'total piutang');
  await attachFile(admin, 'faktur.pdf', await buildPdf(buildSupplierInvoice()));
  await sendAndCapture(admin, 'pdf', '');
  const invalidRow = ['Paku 5 cm', 'PKU', 'kg', 'nego'];
  await attachFile(admin, 'daftar harga.xlsx', buildWorkbook([...PRICE_LIST, invalidRow]));
  await sendAndCapture(admin, 'workbook', '');
});
