import { contentTypeOf } from '@domain/attachments';
import { button, expect, expectAccessible, field, test, text } from '../support/browser';
import { sql } from '../support/company';
import { buildPdf, buildSupplierInvoice, buildWorkbook, PRICE_LIST } from '../support/documents';
import { pdf, pick } from '../support/files';
import { saveProject, saveTask } from '../support/projects';
import { movementsOf, openStock } from '../support/stock';

const ATTACH_LABEL = 'Attach a PDF or Excel file';

async function openChat(open, member) {
  const page = await open(member, { permissions: ['geolocation', 'microphone'] });
  await page.goto('/assistant');
  return page;
}

async function sendText(page, message) {
  await field(page, 'Message').fill(message);
  await button(page, 'Send').click();
}

async function sendFile(page, name, buffer) {
  await pick(page, ATTACH_LABEL, { name, buffer, mimeType: contentTypeOf(name) });
  await button(page, 'Send').click();
}

async function confirmDraft(page) {
  await button(page, 'Confirm and save').click();
  await expect(text(page, /^Saved$/)).toBeVisible();
}

/** Holds the record button until two seconds are recorded. Returns the pointer position. */
async function holdRecordButton(page) {
  const { x, y } = await button(page, 'Record a voice message').boundingBox();
  await page.mouse.move(x + 24, y + 24);
  await page.mouse.down();
  await expect(text(page, /^0:0[2-9]/)).toBeVisible();
  return { x: x + 24, y: y + 24 };
}

const selectRows = (table, company) =>
  sql(`select * from ${table} where company_id = $1`, company.id);

test('a typed question gets a table whose row opens its record', async ({ company, open }) => {
  const taskId = await saveTask(company, { p_assignee: company.worker.id });
  const worker = await openChat(open, company.worker);

  await sendText(worker, 'apa tugas saya');
  await expect(text(worker, 'Pasang bekisting')).toBeVisible();
  await expectAccessible(worker);
  await text(worker, 'Pasang bekisting').click();

  await expect(worker).toHaveURL(`/tasks/${taskId}`);
});

test('the history is there after a reload', async ({ company, open }) => {
  const worker = await openChat(open, company.worker);
  await button(worker, 'My advance balance').click();
  await expect(text(worker, /Still owed: Rp\s0/)).toBeVisible();

  await worker.reload();

  await expect(text(worker, /Still owed: Rp\s0/)).toBeVisible();
});

test('a form makes a draft, which is saved only when it is confirmed', async ({
  company,
  open,
}) => {
  const worker = await openChat(open, company.worker);
  await sendText(worker, 'catat bensin');
  await field(worker, 'Amount').fill('50rb');
  await worker.getByRole('radio', { name: 'Ruko Cibubur' }).click();
  await expectAccessible(worker);
  await button(worker, 'Make a draft').click();
  await expect(button(worker, 'Confirm and save')).toBeVisible();
  expect(await selectRows('expenses', company)).toEqual([]);

  await confirmDraft(worker);

  expect(await selectRows('expenses', company)).toMatchObject([
    { amount: '50000', category: 'fuel', project_id: company.project.id, status: 'submitted' },
  ]);
});

test('a confirmed advance draft becomes a request', async ({ company, open }) => {
  const worker = await openChat(open, company.worker);

  await sendText(worker, 'mau kasbon 300rb');
  await confirmDraft(worker);

  expect(await selectRows('cash_advances', company)).toMatchObject([
    { amount: '300000', status: 'requested' },
  ]);
});

test('a confirmed usage draft moves stock', async ({ company, open }) => {
  await (await openStock(company)).saveProduct({}, '40');
  const worker = await openChat(open, company.worker);

  await sendText(worker, 'pakai semen 2,5 sak');
  await confirmDraft(worker);

  expect(await movementsOf(company)).toEqual(['in 40', 'usage 2.5']);
});

test('a confirmed task draft creates the task', async ({ company, open }) => {
  const projectId = await saveProject(company.manager);
  const manager = await openChat(open, company.manager);

  await sendText(manager, 'buat tugas ukur lahan untuk Budi di Klinik Depok');
  await confirmDraft(manager);

  expect(await selectRows('tasks', company)).toMatchObject([
    { project_id: projectId, assignee_id: company.worker.id },
  ]);
});

test("a supplier's PDF becomes a bill", async ({ company, open }) => {
  const admin = await openChat(open, company.admin);

  await sendFile(admin, 'faktur.pdf', await buildPdf(buildSupplierInvoice()));
  await confirmDraft(admin);

  expect(await selectRows('invoices', company)).toMatchObject([
    { kind: 'bill', party: 'PT Baja Perkasa', total: '7548000' },
  ]);
});

test('a price list becomes products', async ({ company, open }) => {
  const manager = await openChat(open, company.manager);

  await sendFile(manager, 'harga.xlsx', buildWorkbook(PRICE_LIST));
  await confirmDraft(manager);
  await button(manager, 'Open stock').click();

  await expect(button(manager, /^(Besi beton 10 mm|Kawat bendrat)/)).toHaveCount(2);
});

test('a file over 10 MB is refused before upload', async ({ company, open }) => {
  const worker = await openChat(open, company.worker);

  await pick(worker, ATTACH_LABEL, pdf('gambar.pdf', 10 * 1024 * 1024 + 1));

  await expect(text(worker, /10 MB/)).toBeVisible();
  await expect(button(worker, 'Send')).toHaveCount(0);
});

test('a held recording is sent on release, and can be played back', async ({ company, open }) => {
  const worker = await openChat(open, company.worker);

  await holdRecordButton(worker);
  await worker.mouse.up();

  await expect(text(worker, /voice needs a speech server/)).toBeVisible();
  await button(worker, /^Play the recording/).click();
  await expect(button(worker, /^Stop playing/)).toBeVisible();
});

test('sliding away cancels a recording', async ({ company, open }) => {
  const worker = await openChat(open, company.worker);

  const { x, y } = await holdRecordButton(worker);
  await worker.mouse.move(x - 150, y, { steps: 5 });
  await expect(text(worker, 'Let go to cancel')).toBeVisible();
  await worker.mouse.up();

  await expect(field(worker, 'Message')).toBeVisible();
  expect(await selectRows('assistant_messages', company)).toEqual([]);
});

test('a failed call keeps the message, and a retry answers it', async ({ company, open }) => {
  const worker = await openChat(open, company.worker);
  await worker.route('**/functions/v1/assistant', (route) => route.abort(), { times: 1 });

  await sendText(worker, 'sisa kasbon saya');
  await expect(text(worker, 'Assistant unavailable, try again')).toBeVisible();
  await expect(text(worker, 'sisa kasbon saya')).toBeVisible();
  await button(worker, 'Try again').click();

  await expect(text(worker, /Still owed: Rp\s0/)).toBeVisible();
});
