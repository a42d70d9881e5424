import { askAdvance, cashOf, decideAdvance } from '../support/advances';
import { addLabourer } from '../support/attendance';
import {
  button,
  DESK,
  expect,
  expectAccessible,
  field,
  getAmount,
  tab,
  test,
  text,
} from '../support/browser';
import { inDays } from '../support/leave';
import { runPayroll, setWage, workDays } from '../support/payroll';

test('a worker asks for an advance, a manager approves it, and payday repays it', async ({
  company,
  open,
}) => {
  await setWage(company.admin, company.worker);
  await workDays(company.worker, inDays(-6), 3);
  await workDays(company.worker, inDays(-3), 1, '08:00-18:00');

  const worker = await open(company.worker, { locale: 'id-ID' });
  await expect(worker.getByRole('tab').nth(2)).toHaveAccessibleName('Gaji saya');
  await tab(worker, 'Gaji saya').click();
  await expect(text(worker, 'Rp 650.000')).toBeVisible();
  await expectAccessible(worker);
  await button(worker, 'Riwayat absen').click();
  await button(worker, 'Kembali').click();
  await button(worker, 'Lihat rincian per hari').click();
  await expect(button(worker, /Rp\s150.000/)).toHaveCount(3);
  await expect(button(worker, /Rp\s200.000.*08.00–18.00/)).toBeVisible();
  await button(worker, 'Kembali').click();

  await button(worker, 'Ajukan kasbon').click();
  await button(worker, 'Kirim pengajuan').click();
  await expect(text(worker, 'Wajib diisi.')).toBeVisible();
  await field(worker, 'Jumlah').fill('1jt');
  await expect(text(worker, 'melebihi upah berjalan sebesar Rp 350.000')).toBeVisible();
  await worker.getByRole('checkbox', { name: '500.000' }).click();
  await field(worker, 'Keperluan (opsional)').fill('Bayar <b>kontrakan</b>');
  await expectAccessible(worker);
  await worker.context().setOffline(true);
  await button(worker, 'Kirim pengajuan').click();
  await expect(worker.getByRole('alert').filter({ hasText: /server/ })).toBeVisible();
  await worker.context().setOffline(false);
  await button(worker, 'Kirim pengajuan').click();
  await expect(button(worker, /^Rp\s500.000 Menunggu/)).toHaveCount(1);

  const manager = await open(company.manager);
  await button(manager, /^Budi Santoso Cash advance · Rp\s500.000 Nothing owed$/).click();
  await expect(text(manager, 'Bayar <b>kontrakan</b>')).toBeVisible();
  await expect(getAmount(manager, 'Owed if approved', '500.000')).toBeVisible();
  await expect(text(manager, 'Earned so far')).toBeHidden();
  await expectAccessible(manager);
  await button(manager, 'Approve').click();
  await button(manager, 'Yes, approve').click();
  await expect(getAmount(manager, 'Left to repay', '500.000')).toBeVisible();
  expect(await cashOf(manager.url().split('/').at(-1))).toMatchObject([
    { direction: 'out', amount: '500000' },
  ]);

  await runPayroll(company.admin, inDays(-7), inDays(-1));
  await tab(worker, 'Beranda').click();
  await button(worker, 'Notifikasi, 2 belum dibaca').click();
  await button(worker, /^Kasbon disetujui/).click();
  await expect(text(worker, 'Lunas')).toBeVisible();
  await button(worker, /^Rp\s500.000 Slip gaji/).click();
  await expect(worker).toHaveURL(/\/payslips\//);

  await worker.goto('/pay');
  await expect(getAmount(worker, 'Sisa kasbon', '0')).toBeVisible();
  await expect(button(worker, /^Rp\s150.000 .*4 hari/)).toBeVisible();
});

test('a manager records an advance for a labourer and voids it, but leaves a large one to the admin', async ({
  company,
  open,
}) => {
  await addLabourer(company, 'Yanto');
  await setWage(company.admin, company.worker);
  await workDays(company.worker, inDays(-6), 4);
  await askAdvance(company.worker, 1_000_001);

  const manager = await open(company.manager, DESK);
  await tab(manager, 'Advances').click();
  await expect(text(manager, 'Nobody owes anything')).toBeVisible();
  await button(manager, 'Record an advance').click();
  await button(manager, /^Member/).click();
  await manager.getByRole('radio', { name: /^Yanto/ }).click();
  await field(manager, 'Amount').fill('250rb');
  await button(manager, 'Record and review').click();
  await button(manager, 'Approve').click();
  await button(manager, 'Yes, approve').click();
  await button(manager, 'Back').click();
  await expect(button(manager, /^Yanto Rp\s250.000/)).toBeVisible();
  await expectAccessible(manager);

  await button(manager, /^Rp\s250.000 Approved/).click();
  await button(manager, 'Void advance').click();
  await field(manager, 'Reason').fill('Salah orang');
  await button(manager, 'Yes, void advance').click();
  await expect(text(manager, 'Why it was voided')).toBeVisible();
  await button(manager, 'Back').click();
  await expect(text(manager, 'Nobody owes anything')).toBeVisible();

  await manager.getByRole('checkbox', { name: 'Waiting 1' }).click();
  await expect(text(manager, /above the approval threshold/)).toBeVisible();
  await expect(button(manager, 'Approve')).toBeHidden();

  const admin = await open(company.admin, DESK);
  await tab(admin, 'Approvals').click();
  await expect(text(admin, 'Earned so far Rp 600.000')).toBeVisible();
  await button(admin, 'Reject').click();
  await field(admin, 'Reason').fill('Terlalu besar');
  await button(admin, 'Reject request').click();
  await expect(text(admin, 'Nothing to decide')).toBeVisible();
});

test('a worker cancels a request, unless it was approved in the meantime', async ({
  company,
  open,
}) => {
  await askAdvance(company.worker, 100_000);
  const contested = await askAdvance(company.worker, 200_000);
  const page = await open(company.worker);
  await tab(page, 'My pay').click();

  await button(page, /^Rp\s100.000 Waiting/).click();
  await button(page, 'Cancel request').click();
  await button(page, 'Yes, cancel request').click();
  await expect(text(page, /^Cancelled$/)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^Rp\s200.000 Waiting/).click();
  await button(page, 'Cancel request').click();
  await decideAdvance(company.manager, contested);
  await button(page, 'Yes, cancel request').click();
  await expect(text(page, /only while it waits/)).toBeVisible();
  await expect(getAmount(page, 'Left to repay', '200.000')).toBeVisible();
});
