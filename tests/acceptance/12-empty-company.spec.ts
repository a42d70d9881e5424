import { button, expect, expectAccessible, field, tab, test, text } from '../support/browser';

test('a new company’s Stock is empty, and "Add product" leads to its first stock', async ({
  company,
  open,
}) => {
  const admin = await open(company.admin);
  await tab(admin, 'More').click();
  await button(admin, 'Stock').click();
  await expect(text(admin, 'No products yet')).toBeVisible();
  await expectAccessible(admin);

  await button(admin, 'Add product').click();
  await field(admin, 'Product name').fill('Semen 50 kg');
  await field(admin, 'SKU').fill('SMN-50');
  await field(admin, 'Unit').fill('sak');
  await field(admin, 'Unit cost').fill('68rb');
  await field(admin, 'Minimum quantity (optional)').fill('50');
  await expectAccessible(admin);
  await button(admin, 'Save').click();

  await expect(text(admin, 'No movements yet')).toBeVisible();
  await button(admin, 'Move stock').click();
  await expect(button(admin, 'Warehouse: Main warehouse')).toBeVisible();
  await field(admin, 'Quantity').fill('40');
  await button(admin, 'Save').click();
  await expect(button(admin, /^Stock in.*\+40 Balance 40/)).toBeVisible();
  await expectAccessible(admin);

  await button(admin, 'Back').click();
  await expect(button(admin, /^Semen 50 kg.*40\ssak Low/)).toBeVisible();
  await expect(text(admin, /^Rp\s2\.720\.000$/)).toBeVisible();
});

test('a worker sees it empty, with nothing to add', async ({ company, open }) => {
  const worker = await open(company.worker);
  await worker.goto('/stock');
  await expect(text(worker, 'No products yet')).toBeVisible();
  await expect(button(worker, 'Add product')).toHaveCount(0);
});
