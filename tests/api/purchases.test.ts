import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { purchaseTotal } from '@domain/purchases';
import { addMember, newCompany, sql } from '../support/company';
import { inDays } from '../support/leave';
import { openPurchases } from '../support/purchases';
import { movementsOf } from '../support/stock';

let company, admin, manager, shop, sacks;

beforeEach(async () => {
  company = await newCompany();
  shop = await openPurchases(company);
  ({ admin, manager } = company);
  ({ sacks } = shop);
});

const statusOf = async (id) => (await shop.purchase(id)).status;
const stepsOf = async (id) => (await shop.purchase(id)).steps.map(({ name }) => name);
const page = (list, args, by?) =>
  shop.call(list, { p_search: '', p_offset: 0, p_limit: 30, ...args }, by);
const decide = (member, id, reason?) =>
  member.invoke('decide', {
    companyId: company.id,
    kind: 'purchase',
    id,
    approve: !reason,
    reason,
  });
const sand = (qty) => ({ productId: shop.sand, qty, unitCost: 340_001 });
const refusals = async (calls) =>
  (await Promise.allSettled(calls)).flatMap(({ reason }) => reason?.message ?? []);

describe('ordering', () => {
  test('is immediate up to the threshold, and waits for an admin one rupiah above it', async () => {
    const colleague = await addMember(company.id, 'Dewi', 'manager');
    const above = { p_lines: [sacks(1, 1_000_001)] };
    expect(await statusOf(await shop.order({ p_lines: [sacks(1, 1_000_000)] }))).toBe('ordered');
    expect(await statusOf(await shop.order(above, admin))).toBe('ordered');

    const id = await shop.order(above);
    await expect(shop.receive(id, above)).rejects.toThrow('request_changed');
    await expect(decide(manager, id)).rejects.toThrow('own_request');
    await expect(decide(colleague, id)).rejects.toThrow('above_threshold');
    await expect(decide(company.worker, id)).rejects.toThrow('forbidden');
    expect((await page('approvals_page', {}, colleague)).items).toEqual([]);
    expect((await page('approvals_page', {}, admin)).items).toMatchObject([
      { id, kind: 'purchase', name: manager.name, amount: 1_000_001 },
    ]);

    await Promise.all([decide(admin, id), decide(admin, id)]);
    expect(await statusOf(id)).toBe('ordered');
    expect((await page('inbox_page')).items).toMatchObject([
      { title: { id: 'Pembelian PO-0003 disetujui' }, link: `/purchases/${id}` },
    ]);
  });

  test('is judged again when what is bought changes, and not for a note or a retry', async () => {
    const sent = { p_id: randomUUID(), p_request: randomUUID(), p_lines: [sacks(100)] };
    const p_id = await shop.order(sent);
    await decide(admin, p_id, 'Terlalu banyak');
    await shop.order(sent);
    expect(await statusOf(p_id)).toBe('rejected');

    await shop.order({ ...sent, p_lines: [sacks(50)] });
    await decide(admin, p_id);
    await shop.order({ p_id, p_lines: [sacks('50.00')], p_note: 'Kirim pagi' });
    expect(await shop.purchase(p_id)).toMatchObject({ status: 'ordered', note: 'Kirim pagi' });

    await shop.order({ p_id, p_lines: [sacks(50)], p_supplier: 'TB Lain' });
    expect(await statusOf(p_id)).toBe('submitted');
    expect(await stepsOf(p_id)).toEqual([
      'requested',
      'rejected',
      'requested',
      'approved',
      'requested',
    ]);
  });

  test('gives each purchase its own number, and a double tap only one', async () => {
    const same = { p_id: randomUUID(), p_request: randomUUID() };
    await Promise.all([same, same, {}, {}].map((each) => shop.order(each)));
    const { items, onOrder } = await page('purchase_page');
    expect(items.map(({ number }) => number)).toEqual(['PO-0003', 'PO-0002', 'PO-0001']);
    expect(onOrder).toBe(3 * 680_000);
    expect(await stepsOf(same.p_id)).toEqual(['ordered']);
  });

  test('refuses lines that make no sense, and keeps nothing of them', async () => {
    const theirs = (await openPurchases(await newCompany())).sacks(1);
    await expect(shop.order({ p_lines: [] })).rejects.toThrow('invalid');
    await expect(shop.order({ p_lines: [theirs] })).rejects.toThrow('purchase_product_gone');
    for (const p_lines of [
      [sacks(0)],
      [sacks('1.00001')],
      [sacks(1, -1)],
      [sacks(2, 999_999_999_999)],
      [sacks(1), sacks(2)],
    ]) {
      await expect(shop.order({ p_lines })).rejects.toMatchObject({
        code: expect.stringMatching(/^23/),
      });
    }
    expect((await page('purchase_page')).items).toEqual([]);
  });

  test('comes to the same total in the form and in the database', async () => {
    const qty = fc.integer({ min: 1, max: 1e9 }).map((n) => (n / 1e4).toFixed(4));
    const price = fc.integer({ min: 0, max: 4e6 });
    await fc.assert(
      fc.asyncProperty(qty, price, qty, async (first, unitCost, second) => {
        const p_lines = [sacks(first, unitCost), sand(second)];
        const { total } = await shop.purchase(await shop.order({ p_lines }));
        expect(total).toBe(purchaseTotal(p_lines));
      }),
      { numRuns: 20 },
    );
  });

  test('is final: a draft is deleted, and anything else cancelled with a reason', async () => {
    const [draft, p_id] = [await shop.order({ p_order: false }), await shop.order()];
    await expect(shop.receive(draft)).rejects.toThrow('request_changed');
    await Promise.all([1, 2].map(() => shop.call('delete_purchase', { p_id: draft })));
    await expect(shop.purchase(draft)).rejects.toThrow('purchase_unavailable');

    await expect(shop.order({ p_id, p_order: false })).rejects.toThrow('purchase_placed');
    await expect(shop.call('delete_purchase', { p_id })).rejects.toThrow('purchase_placed');
    const cancel = (p_reason) => shop.call('cancel_purchase', { p_id, p_reason });
    await expect(cancel(' ')).rejects.toMatchObject({ code: '23514' });
    await Promise.all([cancel('Stok habis'), cancel('Stok habis')]);
    await expect(shop.receive(p_id)).rejects.toThrow('purchase_closed');
    await expect(shop.order({ p_id })).rejects.toThrow('purchase_closed');
    expect(await stepsOf(p_id)).toEqual(['ordered', 'cancelled']);
  });
});

describe('receiving', () => {
  test('stocks and bills what arrived, at the order’s prices, and moves no cash', async () => {
    const id = await shop.order({ p_lines: [sacks(10, 70_000), sand('3')] }, admin);
    await shop.receive(id, { p_lines: [sacks(8, 70_000), sand('2.5')], p_bill_number: ' 77/A ' });

    expect((await movementsOf(company)).sort()).toEqual(['in 2.5', 'in 8']);
    expect((await shop.call('product_history', { p_product: shop.cement })).items).toMatchObject([
      { unitCost: 70_000, balance: '8', note: 'PO-0001 · TB Sumber Jaya', standing: 'final' },
    ]);
    expect(await shop.bills()).toMatchObject([
      { party: 'TB Sumber Jaya', number: '77/A', total: 560_000 + 850_003, due: inDays(14) },
    ]);
    expect(await sql('select from cash_entries where company_id = $1', company.id)).toEqual([]);
    expect((await shop.purchase(id, admin)).bill).toMatchObject({ status: 'unpaid' });
    expect(await shop.purchase(id)).toMatchObject({ receivedTotal: 1_410_003, bill: null });
  });

  test('happens once under a double tap, a lost reply or two receivers', async () => {
    const [tapped, contested] = [await shop.order(), await shop.order()];
    const same = { p_request: randomUUID() };
    await Promise.all([shop.receive(tapped, same), shop.receive(tapped, same)]);
    await expect(shop.receive(tapped, { ...same, p_lines: [sacks(9)] })).rejects.toThrow(
      'receipt_differs',
    );
    expect(await refusals([shop.receive(contested), shop.receive(contested, {}, admin)])).toEqual([
      'purchase_closed',
    ]);
    expect(await movementsOf(company)).toEqual(['in 10', 'in 10']);
    expect(await shop.bills()).toHaveLength(2);
  });

  test('leaves nothing behind when its bill cannot be made', async () => {
    const id = await shop.order();
    await expect(shop.receive(id, { p_bill_number: '7'.repeat(41) })).rejects.toThrow(/invoices/);
    expect(await movementsOf(company)).toEqual([]);
    expect((await shop.product(shop.cement)).onHand).toBe('0');
    expect(await shop.purchase(id)).toMatchObject({ status: 'ordered', receivedTotal: null });
  });

  test('takes no more than was ordered, at no other price, and not nothing', async () => {
    const id = await shop.order();
    for (const p_lines of [[sacks(11)], [sacks(10, 69_000)], [sacks(10), sand('1')], []]) {
      await expect(shop.receive(id, { p_lines })).rejects.toThrow('request_changed');
    }
    await expect(shop.receive(id, { p_lines: [sacks(0)] })).rejects.toThrow('nothing_arrived');
    await expect(shop.receive(id, { p_warehouse: randomUUID() })).rejects.toThrow(
      'warehouse_unavailable',
    );
    expect(await shop.bills()).toEqual([]);
  });

  test('of the same products in opposite orders never deadlocks', async () => {
    const lines = [sacks(1), sand('1')];
    const orders = [0, 1, 2, 3, 4, 5].map((n) => ({ p_lines: n % 2 ? lines : lines.toReversed() }));
    const ids = await Promise.all(orders.map((each) => shop.order(each)));
    expect(await refusals(ids.map((id, n) => shop.receive(id, orders[n])))).toEqual([]);
    expect((await shop.product(shop.sand)).onHand).toBe('6');
  });

  test('of free goods makes no bill, and can be undone all the same', async () => {
    const free = { p_lines: [sacks(2, 0)] };
    const id = await shop.order(free);
    await shop.receive(id, free);
    await shop.unreceive(id);
    expect([await movementsOf(company), await shop.bills()]).toEqual([['in 2', 'in -2'], []]);
  });

  test('is undone once, by reversals, and can then be done again', async () => {
    const id = await shop.order();
    const undo = { p_request: randomUUID() };
    await shop.receive(id);
    await Promise.all([shop.unreceive(id, undo), shop.unreceive(id, undo)]);
    await shop.receive(id, { p_lines: [sacks(9)] });
    await shop.unreceive(id, undo);
    expect(await statusOf(id)).toBe('received');
    expect(await shop.bills()).toMatchObject([{ void: true }, { void: false, total: 612_000 }]);

    await shop.unreceive(id);
    expect(await movementsOf(company)).toEqual(['in 10', 'in -10', 'in 9', 'in -9']);
  });

  test('is not undone once the goods are used, or the bill has a payment', async () => {
    const id = await shop.order();
    await shop.receive(id);
    await shop.recordUsage(shop.cement, '1');
    await expect(shop.unreceive(id)).rejects.toThrow('not_enough_stock');

    await shop.move('in', shop.cement, '1');
    await sql('update invoices set paid = 1 where purchase_id = $1', id);
    await expect(shop.unreceive(id)).rejects.toThrow('has_payments');
    expect(await shop.bills()).toMatchObject([{ void: false }]);
  });
});

test('the list is searched as text, and filtered', async () => {
  const formula = await shop.order({ p_supplier: '=1+1 100%' });
  const draft = await shop.order({ p_order: false });
  const found = async (args) => (await page('purchase_page', args)).items.map(({ id }) => id);
  expect(await found({ p_search: '%' })).toEqual([formula]);
  expect(await found({ p_search: '0002 sumber' })).toEqual([draft]);
  expect(await found({ p_status: 'draft' })).toEqual([draft]);
  expect(await found({ p_offset: 1 })).toEqual([formula]);
});
