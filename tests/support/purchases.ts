import { randomUUID } from 'node:crypto';
import { sql } from './company';
import { inDays } from './leave';
import { CEMENT_BARCODE, openStock } from './stock';

/** Gives a company a warehouse, cement and sand, and the purchase calls with their usual arguments. */
export async function openPurchases(company) {
  const stock = await openStock(company);
  const cement = await stock.saveProduct({ p_barcode: CEMENT_BARCODE });
  const sand = await stock.saveProduct({
    p_name: 'Pasir beton',
    p_sku: 'PSR',
    p_unit: 'm³',
    p_unit_cost: 340_000,
  });
  const sacks = (qty, unitCost = 68_000) => ({ productId: cement, qty: String(qty), unitCost });
  const write = (fn, args, by?) => stock.create(fn, { p_request: randomUUID(), ...args }, by);

  return {
    ...stock,
    cement,
    sand,
    sacks,
    /** Ten sacks, unless told otherwise. Gives the purchase's id. */
    order: (differences = {}, by?) =>
      write(
        'save_purchase',
        {
          p_supplier: 'TB Sumber Jaya',
          p_date: inDays(0),
          p_lines: [sacks(10)],
          p_order: true,
          ...differences,
        },
        by,
      ),
    receive: (p_id, differences = {}, by?) =>
      write(
        'receive_purchase',
        {
          p_id,
          p_warehouse: stock.warehouse,
          p_due_date: inDays(14),
          p_lines: [sacks(10)],
          ...differences,
        },
        by,
      ),
    unreceive: (p_id, differences = {}, by?) =>
      write('unreceive_purchase', { p_id, p_reason: 'Salah gudang', ...differences }, by),
    purchase: (p_id, by?) => stock.call('purchase_detail', { p_id }, by),
    bills: () =>
      sql(
        `select id, party, number, total::float8, due_date::text as due, voided_at is not null as void
         from invoices where company_id = $1 and purchase_id is not null order by created_at`,
        company.id,
      ),
  };
}
