import { button, expect, expectAccessible, field, test, text } from '../support/browser';
import { cameraShowing } from '../support/camera';
import { CEMENT_BARCODE, movementsOf, openStock } from '../support/stock';

const UNKNOWN = '2000000000992';

test.use(cameraShowing(UNKNOWN));

test.beforeEach(async ({ company }) => {
  await (await openStock(company)).saveProduct({ p_barcode: CEMENT_BARCODE }, '40');
});

test('an unknown code shows "Not registered" and creates no movement', async ({
  company,
  open,
}) => {
  const worker = await open(company.worker);
  await worker.goto('/stock/usage');
  await field(worker, 'Quantity').fill('3');
  await button(worker, 'Scan a code').click();
  await expect(text(worker, 'Not registered')).toBeVisible();
  await expect(text(worker, UNKNOWN)).toBeVisible();
  await expect(button(worker, 'Register this product')).toHaveCount(0);
  await expectAccessible(worker);

  await button(worker.getByRole('dialog'), 'Back').click();
  await button(worker, 'Save').click();
  await expect(text(worker, 'Choose a product, or scan its code.')).toBeVisible();
  expect(await movementsOf(company)).toEqual(['in 40']);
});

test('a manager registers it, and the next scan finds it', async ({ company, open }) => {
  const manager = await open(company.manager);
  await manager.goto('/stock');
  await button(manager, 'Scan a code').click();
  await button(manager, 'Register this product').click();
  await expect(field(manager, 'Barcode or QR code (optional)')).toHaveValue(UNKNOWN);
  await field(manager, 'Product name').fill('Paku 7 cm');
  await field(manager, 'SKU').fill('smn-50');
  await field(manager, 'Unit').fill('kg');
  await button(manager, 'Save').click();
  await expect(text(manager, /^Another product has this SKU/)).toBeVisible();
  await field(manager, 'SKU').fill('PKU-07');
  await button(manager, 'Save').click();

  await expect(text(manager, 'No movements yet')).toBeVisible();
  await button(manager, 'Back').click();
  await button(manager, 'Scan a code').click();
  await expect(manager.getByRole('heading', { name: 'Paku 7 cm' })).toBeVisible();
  expect(await movementsOf(company)).toEqual(['in 40']);
});
