import { button, DESK, expect, expectAccessible, field, tab, test, text } from '../support/browser';
import { cameraShowing } from '../support/camera';
import { CEMENT_BARCODE, movementsOf, openStock } from '../support/stock';

test.use(cameraShowing(CEMENT_BARCODE));

test('a scanned barcode fills in the product, and its usage moves stock and project cost', async ({
  company,
  open,
}) => {
  const stock = await openStock(company);
  await stock.saveProduct({ p_barcode: CEMENT_BARCODE }, '40');
  await stock.saveProduct({ p_name: 'Mortar', p_sku: 'MRT', p_barcode: '2000000000022' });

  const worker = await open(company.worker);
  const decoders = () =>
    worker.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .flatMap(({ name }) => (name.endsWith('.wasm') ? name : [])),
    );
  await tab(worker, 'More').click();
  await button(worker, 'Stock').click();
  await button(worker, 'Record usage').click();
  expect(await decoders()).toEqual([]);
  await button(worker, 'Scan a code').click();
  await expect(button(worker, 'Product: Semen 50 kg')).toBeVisible();
  expect(await decoders()).toEqual([expect.stringContaining(process.env.REGU_WEB_URL)]);

  await field(worker, 'Quantity').fill('2,5');
  await expectAccessible(worker);
  await button(worker, 'Save').click();
  await expect(button(worker, /^Semen 50 kg.*37,5\ssak/)).toBeVisible();
  expect(await movementsOf(company)).toEqual(['in 40', 'usage 2.5']);
  expect(await stock.projectCost()).toBe(170_000);

  const admin = await open(company.admin, DESK);
  await admin.goto(`/projects/${company.project.id}`);
  await expect(text(admin, /^Rp\s170\.000$/)).toBeVisible();
});
