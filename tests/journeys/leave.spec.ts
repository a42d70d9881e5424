import { button, DESK, expect, expectAccessible, field, tab, test, text } from '../support/browser';
import { sql } from '../support/company';
import { askLeave, decideLeave, inDays } from '../support/leave';

test('a worker asks for leave, is refused with a reason, and reads it in their own language', async ({
  company,
  open,
}) => {
  const worker = await open(company.worker, { locale: 'id-ID' });
  await tab(worker, 'Lainnya').click();
  await button(worker, 'Izin & cuti').click();
  await button(worker, 'Ajukan izin').click();
  await worker.getByRole('radio', { name: /^Cuti/ }).click();
  await field(worker, 'Dari tanggal').fill(inDays(7));
  await expect(field(worker, 'Sampai tanggal')).toHaveValue(inDays(7));
  await field(worker, 'Sampai tanggal').fill(inDays(5));
  await field(worker, 'Keterangan (opsional)').fill('Pulang kampung');
  const choosing = worker.waitForEvent('filechooser');
  await button(worker, /dokumen/i).click();
  await (
    await choosing
  ).setFiles({
    name: 'undangan.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4'),
  });
  await expect(text(worker, 'undangan.pdf')).toBeVisible();
  await button(worker, 'Kirim pengajuan').click();
  await expect(text(worker, /^Tanggal selesai tidak boleh/)).toBeVisible();
  await expectAccessible(worker);

  await field(worker, 'Sampai tanggal').fill(inDays(9));
  await worker.context().setOffline(true);
  await button(worker, 'Kirim pengajuan').click();
  await expect(worker.getByRole('alert').filter({ hasText: /server/ })).toBeVisible();
  await worker.context().setOffline(false);
  await button(worker, 'Kirim pengajuan').click();
  await expect(button(worker, /^Cuti Menunggu/)).toHaveCount(1);
  await expect
    .poll(() => sql('select from storage.objects where name like $1', `${company.id}/%`))
    .toHaveLength(1);

  const manager = await open(company.manager);
  await expect(text(manager, 'Approvals (1)')).toBeVisible();
  await button(manager, /^Budi Santoso Annual leave/).click();
  await expect(text(manager, 'Pulang kampung')).toBeVisible();
  await expect(button(manager, 'Open undangan.pdf')).toBeVisible();
  await expectAccessible(manager);
  await button(manager, 'Reject').click();
  await button(manager, 'Reject request').click();
  await expect(text(manager, 'Fill this in.')).toBeVisible();
  await field(manager, 'Reason').fill('Ada pengecoran');
  await button(manager, 'Reject request').click();
  await expect(text(manager, 'Why it was rejected')).toBeVisible();
  await button(manager, 'Back').click();
  await expect(button(manager, 'Notifications')).toBeVisible();
  await expect(text(manager, 'Approvals (1)')).toBeHidden();

  await tab(worker, 'Beranda').click();
  await button(worker, 'Notifikasi, 1 belum dibaca').click();
  await expect(text(worker, /Alasan: Ada pengecoran/)).toBeVisible();
  await expectAccessible(worker);
  await button(worker, /^Cuti ditolak/).click();
  await expect(text(worker, 'Alasan penolakan')).toBeVisible();
  await button(worker, 'Kembali').click();
  await button(worker, 'Kembali').click();
  await expect(button(worker, 'Notifikasi')).toBeVisible();
});

test('a manager clears the list, but not their own request, and records leave for a labourer', async ({
  company,
  open,
}) => {
  await sql(
    `insert into members (company_id, name, role, permissions) values ($1, 'Yanto', 'worker', '{}')`,
    company.id,
  );
  const contested = await askLeave(company.worker, 3);
  const own = await askLeave(company.manager, 3);
  const page = await open(company.manager, DESK);

  await tab(page, 'Approvals').click();
  await expect(text(page, '1 waiting for you')).toBeVisible();
  await expectAccessible(page);
  await decideLeave(company.admin, contested, 'Ada pengecoran');
  await button(page, 'Approve').click();
  await expect(text(page, /already been decided/)).toBeVisible();
  await expect(text(page, 'Nothing to decide')).toBeVisible();

  await askLeave(company.worker, 5);
  await button(page, 'Refresh').click();
  await button(page, 'Approve').click();
  await expect(text(page, 'Nothing to decide')).toBeVisible();

  await page.goto(`/leave/${own}`);
  await expect(text(page, /^This is your own request/)).toBeVisible();
  await expect(button(page, 'Approve')).toBeHidden();

  await tab(page, 'Leave').click();
  await button(page, 'Record leave').click();
  await button(page, /^Member/).click();
  await page.getByRole('radio', { name: 'Yanto' }).click();
  await button(page, 'Record and approve').click();
  await button(page, /^Yanto Approved/).click();
  await button(page, 'Cancel leave').click();
  await button(page, 'Yes, cancel leave').click();
  await expect(text(page, /^Cancelled$/)).toBeVisible();
});

test('a long inbox loads as it is scrolled, and is searched whole', async ({ company, open }) => {
  await sql(
    `select private.notify($1, private.in_words('News ' || n, 'Kabar ' || n), private.in_words('Text', 'Isi'))
     from generate_series(1, 70) n`,
    company.worker.id,
  );
  const page = await open(company.worker);
  await button(page, 'Notifications, 70 unread').click();
  await field(page, 'Search notifications').fill('news 12');
  await expect(button(page, /^News/)).toHaveText([/^News 12/]);
  await button(page, 'Clear').click();

  await expect(async () => {
    await button(page, /^News/).last().scrollIntoViewIfNeeded();
    await expect(text(page, /^News 1$/)).toBeVisible({ timeout: 500 });
  }).toPass();
  await button(page, 'Mark all as read').click();
  await expect(text(page, /^New ·/)).toBeHidden();
});
