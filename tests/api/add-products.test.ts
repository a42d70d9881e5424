import { randomUUID } from 'node:crypto';
import { newCompany, sql } from '../support/company';
import { openStock } from '../support/stock';

let company, stock;

beforeEach(async () => {
  company = await newCompany();
  stock = await openStock(company);
});

const listOf = (...skus) =>
  skus.map((sku) => ({
    id: randomUUID(),
    name: `Pipa ${sku}`,
    sku,
    barcode: '',
    unit: 'batang',
    unitCost: 41_000,
    minQty: '2.5',
  }));

const add = (p_products, by?) =>
  stock.call('add_products', { p_products, p_first_warehouse: 'Gudang Utama' }, by);

const names = async () =>
  (await sql('select name from products where company_id = $1 order by name', company.id)).map(
    ({ name }) => name,
  );

test('a list sent twice at once is added once, and a repeat keeps a later edit', async () => {
  const list = listOf('A', 'B');
  await Promise.all([add(list), add(list)]);
  expect(await stock.product(list[1].id)).toMatchObject({
    sku: 'B',
    barcode: null,
    unitCost: 41_000,
    minQty: '2.5',
  });

  await stock.saveProduct({ p_id: list[0].id, p_name: 'Talang' });
  await add(list);
  expect(await names()).toEqual(['Pipa B', 'Talang']);
});

test('one SKU that is taken keeps the whole list out', async () => {
  await stock.saveProduct();
  await expect(add(listOf('A', 'smn-50'))).rejects.toThrow('sku_taken');
  expect(await names()).toEqual(['Semen 50 kg']);
});

test('neither a worker nor another company’s manager adds products', async () => {
  for (const caller of [company.worker, (await newCompany()).manager])
    await expect(add(listOf('A'), caller)).rejects.toThrow('forbidden');
  expect(await names()).toEqual([]);
});
