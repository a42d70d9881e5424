import { button } from '../support/browser';
import { openStock } from '../support/stock';
import { tour } from './tour';

const LONG_NAME = 'Semen Portland Komposit tahan sulfat tipe V kemasan 50 kilogram';
const SCAN = /^(Scan a code|Pindai kode)$/;

tour('stock', async ({ open, company, shot, words: { common } }) => {
  const admin = await open('admin');
  await shot(admin, 'list', '/stock');
  await admin.getByRole('searchbox').or(admin.getByRole('textbox')).fill('semen');
  await button(admin, /^Semen/).click();
  await shot(admin, 'product');
  await button(admin, /^(Stock out|Stok keluar)/).scrollIntoViewIfNeeded();
  await shot(admin, 'history');
  await button(admin, /^(Stock out|Stok keluar)/).click();
  await shot(admin, 'movement');
  await button(admin, /^(Close|Tutup)$/).click();
  await button(admin, /^(Move stock|Mutasi stok)$/).click();
  await admin.getByRole('checkbox', { name: /^(Transfer|Pindah)/ }).click();
  await shot(admin, 'transfer');
  await shot(admin, 'new-product', '/stock/new');
  await shot(admin, 'warehouses', '/stock/warehouses');

  const worker = await open('worker');
  await shot(worker, 'worker-list', '/stock');
  await button(worker, SCAN).click();
  await button(worker, /torch|senter/).waitFor();
  await shot(worker, 'scanner');
  await worker.getByRole('dialog').getByRole('textbox').fill('8991234567890');
  await worker.keyboard.press('Enter');
  await shot(worker, 'not-registered');

  const newcomer = await open(company.manager);
  await shot(newcomer, 'empty', '/stock');
  const stock = await openStock(company);
  const id = await stock.saveProduct(
    { p_name: LONG_NAME, p_unit: 'kilogram', p_unit_cost: 999_999, p_min_qty: '2000000' },
    '1000000.9999',
  );
  await shot(newcomer, 'long-list', '/stock');
  await shot(newcomer, 'long-product', `/stock/products/${id}`);

  const user = await open(company.worker);
  await user.goto('/stock');
  await button(user, /^Semen/).click();
  await button(user, /^(Record usage|Catat pemakaian)$/)
    .last()
    .click();
  await shot(user, 'usage');
  await user.context().setOffline(true);
  await user.getByRole('textbox').first().fill('2.000.000');
  await button(user, common.save).click();
  await button(user, /Waiting|Menunggu/).click();
  await user.context().setOffline(false);
  await button(user, /^(Edit|Ubah)$/).waitFor();
  await user.waitForTimeout(3000);
  await shot(user, 'refused');
  await button(user, /^(Edit|Ubah)$/).click();
  await shot(user, 'refused-edit');
});
