import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { findByCode } from '@domain/catalogue';
import { DAY, HOUR } from '@domain/time';
import { newCompany, sql } from '../support/company';
import { movementsOf, openStock } from '../support/stock';

let company, stock;

beforeEach(async () => {
  company = await newCompany();
  stock = await openStock(company);
});

const onHand = async (id) => (await stock.product(id)).onHand;
const levels = async (id) => (await stock.product(id)).levels.map(({ qty }) => qty);
const reverse = (p_movement, more = {}) =>
  stock.create('reverse_movement', { p_movement, p_reason: 'Salah ketik', ...more });
const outcome = (attempt) =>
  attempt.then(
    () => 'saved',
    ({ message }) => message,
  );

test('559,8327 kg at 100: use 470,84, receive 11,007, and 100 cannot go out', async () => {
  const sand = await stock.saveProduct({ p_unit: 'kg', p_unit_cost: 100 }, '559.8327');
  await stock.recordUsage(sand, '470.84');
  expect([await onHand(sand), await stock.projectCost()]).toEqual(['88.9927', 47_084]);
  await stock.move('in', sand, '11.007');
  await expect(stock.move('out', sand, '100')).rejects.toThrow('not_enough_stock');
  expect(await onHand(sand)).toBe('99.9997');
});

test('a transfer of 1.728 kg from 20.000 at 157 keeps the value and costs nothing', async () => {
  const steel = await stock.saveProduct({ p_unit: 'kg', p_unit_cost: 157 }, '20000');
  await stock.move('transfer', steel, '1728', {
    p_to_warehouse: await stock.addWarehouse('Bedeng'),
  });
  expect(await levels(steel)).toEqual(['18272', '1728']);
  expect((await stock.call('stock_list')).totals.value).toBe(3_140_000);
  expect((await stock.call('warehouse_list')).map(({ value }) => value)).toEqual([
    2_868_704, 271_296,
  ]);
  expect(await stock.projectCost()).toBe(0);
});

test('zero is judged in each warehouse, and a transfer happens whole or not at all', async () => {
  const cement = await stock.saveProduct({}, '10');
  const shed = await stock.addWarehouse('Bedeng');
  const transfer = (qty, p_to_warehouse) => stock.move('transfer', cement, qty, { p_to_warehouse });
  await expect(stock.recordUsage(cement, '1', { p_warehouse: shed })).rejects.toThrow(
    'not_enough_stock',
  );
  await expect(transfer('10.0001', shed)).rejects.toThrow('not_enough_stock');
  await expect(transfer('1', randomUUID())).rejects.toThrow('warehouse_unavailable');
  await expect(transfer('1', stock.warehouse)).rejects.toThrow('check constraint');
  expect(await levels(cement)).toEqual(['10']);
});

test('two people taking the last unit at once leave one success and one refusal', async () => {
  const cement = await stock.saveProduct();
  for (let round = 0; round < 10; round++) {
    await stock.move('in', cement, '1');
    const outcomes = await Promise.all(
      [company.worker, company.manager].map((who) =>
        outcome(stock.recordUsage(cement, '1', {}, who)),
      ),
    );
    expect(outcomes.sort()).toEqual(['not_enough_stock', 'saved']);
  }
  expect([await onHand(cement), await stock.projectCost()]).toEqual(['0', 680_000]);
});

test('a repeat counts once: at the same moment, and after leaving the project', async () => {
  const cement = await stock.saveProduct({}, '5');
  const send = (qty = '5') => stock.recordUsage(cement, qty, { p_id: cement });
  await Promise.all([send(), send(), send()]);
  await sql('delete from project_members where member_id = $1', company.worker.id);
  await send();
  await expect(send('4')).rejects.toThrow('movement_differs');
  await expect(stock.recordUsage(cement, '1')).rejects.toThrow('project_unavailable');
  expect(await movementsOf(company)).toEqual(['in 5', 'usage 5']);
});

test('only an admin who may adjust goes below zero', async () => {
  const cement = await stock.saveProduct({}, '1');
  const { admin, manager } = company;
  const permit = (who, permissions) =>
    sql('update members set permissions = $2 where id = $1', who.id, permissions);
  await stock.recordUsage(cement, '4', {}, admin);
  await stock.move('in', cement, '1');
  expect(await stock.product(cement)).toMatchObject({ onHand: '-2', low: true });

  await permit(manager, ['stockManage', 'stockAdjust']);
  await permit(admin, ['stockManage']);
  for (const who of [manager, admin]) {
    await expect(stock.move('out', cement, '1', {}, who)).rejects.toThrow('not_enough_stock');
  }
});

test('usage costs what the product did when it was used, whatever the phone’s clock says', async () => {
  const cement = await stock.saveProduct({ p_unit_cost: 100 }, '10');
  await stock.recordUsage(cement, '1');
  await stock.saveProduct({ p_id: cement, p_unit_cost: 1001 });
  expect(await stock.projectCost()).toBe(100);

  await stock.recordUsage(cement, '1', { p_at: Date.now() - DAY });
  expect(await stock.projectCost()).toBe(200);
  const slowClock = Date.now() - HOUR;
  await stock.recordUsage(cement, '0.5', { p_at: slowClock, p_sent_at: slowClock });
  expect(await stock.projectCost()).toBe(701);
});

test('a reversal gives back the stock and the cost as charged, once', async () => {
  const cement = await stock.saveProduct();
  const delivery = await stock.move('in', cement, '10');
  const mistake = await stock.recordUsage(cement, '7');
  await stock.recordUsage(cement, '1');
  await stock.saveProduct({ p_id: cement, p_unit_cost: 99_000 });

  const outcomes = await Promise.all([outcome(reverse(mistake)), outcome(reverse(mistake))]);
  expect(outcomes.sort()).toEqual(['not_reversible', 'saved']);
  await expect(reverse(delivery)).rejects.toThrow('not_enough_stock');
  expect([await onHand(cement), await stock.projectCost()]).toEqual(['9', 68_000]);
  const [{ usage }] = await sql(
    'select private.material_usage($1, null) as usage',
    company.project.id,
  );
  expect(usage).toMatchObject([{ qty: '1', by: 'Budi Santoso', cost: null }]);
});

test('a bad quantity moves nothing', async () => {
  const cement = await stock.saveProduct({}, '10');
  for (const qty of ['0', '-1', '0.00001', 'NaN', 'Infinity', '1e12', '2,5', '', null]) {
    await expect(stock.move('in', cement, qty)).rejects.toMatchObject({
      code: expect.stringMatching(/^(2[23]|P0001)/),
    });
  }
  expect(await movementsOf(company)).toEqual(['in 10']);
});

test('codes are text and unique, and the phone finds what the server finds', async () => {
  await stock.saveProduct({ p_sku: 'Upc', p_barcode: '036000291452' });
  await stock.saveProduct({ p_sku: '007', p_barcode: '123456789012345678' });
  await stock.saveProduct({ p_sku: '7', p_barcode: '1.50' });
  await stock.saveProduct({ p_sku: '1.50' });
  await expect(stock.saveProduct({ p_sku: 'UPC' })).rejects.toThrow('sku_taken');
  await expect(stock.saveProduct({ p_barcode: '0036000291452' })).rejects.toThrow('barcode_taken');

  const { products } = await stock.call('stock_catalogue', {}, company.worker);
  for (const [p_code, sku] of [
    ['036000291452', 'Upc'],
    ['0036000291452', 'Upc'],
    ['36000291452', undefined],
    ['uPC', 'Upc'],
    ['123456789012345678', '007'],
    ['123456789012345679', undefined],
    ['007', '007'],
    ['07', undefined],
    ['1.50', '7'],
    ['%', undefined],
  ]) {
    const { product } = await stock.call('product_by_code', { p_code }, company.worker);
    expect([p_code, product?.sku, findByCode(products, p_code)?.sku]).toEqual([p_code, sku, sku]);
  }
});

test('the list searches by words, filters and pages', async () => {
  await stock.saveProduct({ p_name: 'Semen putih', p_sku: 'A', p_min_qty: '5' }, '5');
  await stock.saveProduct({ p_name: 'semen abu', p_sku: 'B', p_min_qty: '5' }, '5.0001');
  await stock.saveProduct({ p_name: 'Alkohol 70%', p_sku: 'C_1\\' });
  const skus = async (filter) =>
    (await stock.call('stock_list', filter)).items.map(({ sku }) => sku);

  expect(await skus({ p_offset: 1, p_limit: 1 })).toEqual(['B']);
  expect(await skus({ p_search: ' PUTIH  sem' })).toEqual(['A']);
  expect(await skus({ p_low_only: true })).toEqual(['A']);
  expect(await skus({ p_warehouse: stock.warehouse })).toEqual(['B', 'A']);
  for (const p_search of ['%', '_', '\\']) expect(await skus({ p_search })).toEqual(['C_1\\']);
});

test('the catalogue brings only what was edited, and nothing is archived while it holds stock', async () => {
  const cement = await stock.saveProduct({}, '3');
  const nails = await stock.saveProduct({ p_sku: 'PKU' });
  const { revision } = await stock.call('stock_catalogue');
  const changes = () => stock.call('stock_catalogue', { p_since: revision });
  const archiveCement = () => stock.call('archive_product', { p_id: cement, p_archived: true });
  const archiveStore = () => stock.call('archive_warehouse', { p_id: stock.warehouse });

  await expect(archiveCement()).rejects.toThrow('still_in_stock');
  await expect(archiveStore()).rejects.toThrow('still_in_stock');
  await stock.recordUsage(cement, '3');
  expect(await changes()).toMatchObject({ revision, products: [], archived: [] });

  await archiveCement();
  await stock.saveProduct({ p_id: nails, p_sku: 'PKU', p_name: 'Paku' });
  await expect(archiveStore()).rejects.toThrow('last_warehouse');
  await stock.addWarehouse('Bedeng');
  await archiveStore();
  expect(await changes()).toMatchObject({
    products: [[nails, 'Paku', 'PKU', null, 'sak']],
    archived: [cement],
    warehouses: [{ name: 'Bedeng' }],
  });
  await expect(stock.move('in', cement, '1')).rejects.toThrow('product_unavailable');
  await expect(stock.move('in', nails, '1')).rejects.toThrow('warehouse_unavailable');
});

test('whatever arrives at once, the history adds up to the levels and none is below zero', async () => {
  const stores = [stock.warehouse, await stock.addWarehouse('Bedeng')];
  await sql(
    `update members set permissions = '{stockManage,stockAdjust}' where id = $1`,
    company.manager.id,
  );
  const anyMove = fc.tuple(
    fc.constantFrom('in', 'out', 'transfer', 'adjust', 'usage'),
    // Quarters, which a float holds exactly.
    fc.integer({ min: 1, max: 40 }).map((quarters) => String(quarters / 4)),
    fc.nat(1),
  );
  let charged = 0;

  await fc.assert(
    fc.asyncProperty(fc.array(anyMove, { minLength: 8, maxLength: 16 }), async (moves) => {
      const id = await stock.saveProduct({ p_sku: randomUUID(), p_unit_cost: 333 }, '10');
      const outcomes = await Promise.all(
        moves.map(([type, qty, side]) => {
          const where = {
            p_warehouse: stores[side],
            ...(type === 'transfer' && { p_to_warehouse: stores[1 - side] }),
          };
          return outcome(
            type === 'usage'
              ? stock.recordUsage(id, qty, where, company.manager)
              : stock.move(type, id, qty, where),
          );
        }),
      );
      const { product, items } = await stock.call('product_history', { p_product: id });
      expect(items).toHaveLength(1 + outcomes.filter((each) => each !== 'not_enough_stock').length);

      let balance = 0;
      for (const movement of items.reverse()) {
        expect(Number(movement.balance)).toBe((balance += Number(movement.change)));
        expect(Number(movement.warehouseBalance)).toBeGreaterThanOrEqual(0);
        if (movement.type === 'usage') charged += Math.round(movement.qty * 333);
      }
      expect(Number(product.onHand)).toBe(balance);
      expect(product.levels.reduce((sum, { qty }) => sum + Number(qty), 0)).toBe(balance);
      expect(await stock.projectCost()).toBe(charged);
    }),
    { numRuns: 8 },
  );
});
