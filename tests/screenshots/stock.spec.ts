import { DEMO_LOGINS } from '../../dev/demo/load';
import { button, DESK, test } from '../support/browser';
import { openStock } from '../support/stock';

const LONG_NAME = 'Semen Portland Komposit tahan sulfat tipe V kemasan 50 kilogram';
const SCAN = /^(Scan a code|Pindai kode)$/;
const SAVE = /^(Save|Simpan)$/;

for (const language of ['id', 'en']) {
  for (const [width, size] of [
    [360, {}],
    [1280, DESK],
  ]) {
    const options = { ...size, locale: language };
    const shoot = async (page, name, path?) => {
      if (path) await page.goto(path, { waitUntil: 'networkidle' });
      await page.waitForTimeout(700);
      await page.screenshot({ path: `screenshots/${language}-${width}/stock-${name}.png` });
    };

    test(`stock, ${language} at ${width}`, async ({ open, company }) => {
      const admin = await open({ email: DEMO_LOGINS.admin }, options);
      await shoot(admin, 'list', '/stock');
      await admin.getByRole('searchbox').or(admin.getByRole('textbox')).fill('semen');
      await button(admin, /^Semen/).click();
      await shoot(admin, 'product');
      await button(admin, /^(Stock out|Stok keluar)/).scrollIntoViewIfNeeded();
      await shoot(admin, 'history');
      await button(admin, /^(Stock out|Stok keluar)/).click();
      await shoot(admin, 'movement');
      await button(admin, /^(Close|Tutup)$/).click();
      await button(admin, /^(Move stock|Mutasi stok)$/).click();
      await admin.getByRole('checkbox', { name: /^(Transfer|Pindah)/ }).click();
      await shoot(admin, 'transfer');
      await shoot(admin, 'new-product', '/stock/new');
      await shoot(admin, 'warehouses', '/stock/warehouses');

      const worker = await open({ email: DEMO_LOGINS.worker }, options);
      await shoot(worker, 'worker-list', '/stock');
      await button(worker, SCAN).click();
      await button(worker, /torch|senter/).waitFor();
      await shoot(worker, 'scanner');
      await worker.getByRole('dialog').getByRole('textbox').fill('8991234567890');
      await worker.keyboard.press('Enter');
      await shoot(worker, 'not-registered');

      const newcomer = await open(company.manager, options);
      await shoot(newcomer, 'empty', '/stock');
      const stock = await openStock(company);
      const id = await stock.saveProduct(
        { p_name: LONG_NAME, p_unit: 'kilogram', p_unit_cost: 999_999, p_min_qty: '2000000' },
        '1000000.9999',
      );
      await shoot(newcomer, 'long-list', '/stock');
      await shoot(newcomer, 'long-product', `/stock/products/${id}`);

      const user = await open(company.worker, options);
      await user.goto('/stock');
      await button(user, /^Semen/).click();
      await button(user, /^(Record usage|Catat pemakaian)$/)
        .last()
        .click();
      await shoot(user, 'usage');
      await user.context().setOffline(true);
      await user.getByRole('textbox').first().fill('2.000.000');
      await button(user, SAVE).click();
      await button(user, /Waiting|Menunggu/).click();
      await user.context().setOffline(false);
      await button(user, /^(Edit|Ubah)$/).waitFor();
      await user.waitForTimeout(3000);
      await shoot(user, 'refused');
      await button(user, /^(Edit|Ubah)$/).click();
      await shoot(user, 'refused-edit');
    });
  }
}
