import { button, DESK, expect, expectAccessible, field, tab, test, text } from '../support/browser';
import { cameraShowing } from '../support/camera';
import { downloadSheets } from '../support/exports';
import { addManyProducts, movementsOf, openStock } from '../support/stock';

test.use(cameraShowing('SMN-50', 'QRCode'));

async function choose(page, label, name) {
  await button(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('radio', { name }).click();
}

test('usage scanned offline and refused later is edited and sent again', async ({
  company,
  open,
}) => {
  const stock = await openStock(company);
  const cement = await stock.saveProduct({}, '10');
  const worker = await open(company.worker);
  await tab(worker, 'More').click();
  await button(worker, 'Stock').click();

  async function scanAndUse(qty) {
    await button(worker, 'Record usage').click();
    await button(worker, 'Scan a code').click();
    await expect(button(worker, 'Product: Semen 50 kg')).toBeVisible();
    await field(worker, 'Quantity').fill(qty);
    await button(worker, 'Save').click();
  }
  await scanAndUse('1');
  await expect(button(worker, /9\ssak$/)).toBeVisible();
  await worker.context().setOffline(true);
  await scanAndUse('8');
  await button(worker, '1 unsent').click();
  await expect(text(worker, 'Waiting')).toBeVisible();

  await stock.move('out', cement, '4');
  await worker.context().setOffline(false);
  await expect(text(worker, /^That warehouse does not hold this much/)).toBeVisible();
  await button(worker, 'Edit').click();
  await expect(text(worker, /^Holds 5\ssak/)).toBeVisible();
  await field(worker, 'Quantity').fill('5');
  await button(worker, 'Save and send').click();
  await expect(text(worker, 'Everything is sent')).toBeVisible();
  expect(await movementsOf(company)).toEqual(['in 10', 'usage 1', 'out 4', 'usage 5']);
  expect(await stock.projectCost()).toBe(6 * 68_000);
});

test('an admin transfers, counts, reverses a mistake and exports', async ({ company, open }) => {
  const stock = await openStock(company);
  const steel = await stock.saveProduct(
    {
      p_name: '=Besi',
      p_sku: '007',
      p_barcode: '012345678901234567',
      p_unit: 'kg',
      p_unit_cost: 157,
    },
    '20000',
  );
  await stock.recordUsage(steel, '500');
  await addManyProducts(company, 600);

  const admin = await open(company.admin, DESK);
  await admin.goto('/stock');
  await admin.getByRole('checkbox', { name: 'Warehouse' }).click();
  await button(admin, 'Manage warehouses').click();
  await button(admin, 'Add warehouse').click();
  await field(admin, 'Warehouse name').fill('Bedeng');
  await button(admin, 'Save').click();
  await expect(button(admin, /^Bedeng 0 products/)).toBeVisible();
  await button(admin, 'Back').click();
  await field(admin, 'Search name, SKU or barcode').fill('besi');
  await button(admin, /^=Besi/).click();

  await button(admin, /^Usage/).click();
  await button(admin, 'Reverse this movement').click();
  await field(admin, 'Reason').fill('Salah produk');
  await button(admin, 'Yes, reverse').click();
  await expect(button(admin, /^Reversal: Usage.*Balance 20\.000/)).toBeVisible();

  await button(admin, 'Move stock').click();
  await admin.getByRole('checkbox', { name: 'Transfer' }).click();
  await field(admin, 'Quantity').fill('1.728');
  await expect(text(admin, 'Read as 1728 kg')).toBeVisible();
  await choose(admin, 'From warehouse', 'Gudang Utama');
  await choose(admin, 'To warehouse', 'Gudang Utama');
  await button(admin, 'Save').click();
  await expect(text(admin, /^Choose a different warehouse/)).toBeVisible();
  await choose(admin, 'To warehouse', 'Bedeng');
  await button(admin, 'Save').click();

  await button(admin, 'Move stock').click();
  await admin.getByRole('checkbox', { name: 'Adjust' }).click();
  await field(admin, 'Counted on the shelf').fill('1.700,5');
  await choose(admin, 'Warehouse', 'Bedeng');
  await button(admin, 'Save').click();
  await expect(button(admin, /^Adjust.*−27,5 Balance 19\.972,5/)).toBeVisible();
  await expectAccessible(admin);

  await button(admin, 'Clear').click();
  await expect(button(admin, /^Pipa PVC kelas AW nomor 0001/)).toBeVisible();
  const [products] = await downloadSheets(admin, 'Export to Excel');
  expect(products).toHaveLength(602);
  expect(products[0].slice(3, 7)).toEqual(['Unit', 'Gudang Utama', 'Bedeng', 'In stock']);
  expect(products).toContainEqual([
    '=Besi',
    '007',
    '012345678901234567',
    'kg',
    18272,
    1700.5,
    19972.5,
    0,
    157,
    3_135_683,
    null,
  ]);

  const [card] = await downloadSheets(admin, 'Export the history to Excel');
  expect(card.slice(1).map((row) => [row[2], row[7], row[8]])).toEqual([
    ['Movement', 'Change', 'Balance'],
    ['Stock in', 20000, 20000],
    ['Usage (reversed)', -500, 19500],
    ['Reversal: Usage', 500, 20000],
    ['Transfer', 0, 20000],
    ['Adjust', -27.5, 19972.5],
  ]);
});
