import { randomUUID } from 'node:crypto';
import { sql } from './company';

export const CEMENT_BARCODE = '2000000000015';

/** Gives a company a warehouse, and the stock calls with their usual arguments filled in. */
export async function openStock(company) {
  const call = (fn, args, by = company.manager) => by.call(fn, { p_company: company.id, ...args });
  async function create(fn, args, by?) {
    const request = { p_id: randomUUID(), ...args };
    await call(fn, request, by);
    return request.p_id;
  }

  const addWarehouse = (p_name) => create('save_warehouse', { p_name });
  const warehouse = await addWarehouse('Gudang Utama');

  const move = (p_type, p_product, p_qty, more = {}, by?) =>
    create('move_stock', { p_type, p_product, p_qty, p_warehouse: warehouse, ...more }, by);

  /** Cement at Rp 68.000 a sack, unless told otherwise. */
  async function saveProduct(changes = {}, opening?) {
    const id = await create('save_product', {
      p_name: 'Semen 50 kg',
      p_sku: 'SMN-50',
      p_unit: 'sak',
      p_unit_cost: 68_000,
      p_min_qty: '0',
      p_first_warehouse: 'Gudang Utama',
      ...changes,
    });
    if (opening) await move('in', id, opening);
    return id;
  }

  function recordUsage(p_product, p_qty, more = {}, by = company.worker) {
    const now = Date.now();
    const usual = {
      p_warehouse: warehouse,
      p_project: company.project.id,
      p_at: now,
      p_sent_at: now,
    };
    return create('record_usage', { p_product, p_qty, ...usual, ...more }, by);
  }

  return {
    warehouse,
    call,
    create,
    addWarehouse,
    saveProduct,
    move,
    recordUsage,
    product: (p_product) => call('stock_product', { p_product }),
    projectCost: async () =>
      Number((await sql('select private.material_cost($1) as cost', company.project.id))[0].cost),
  };
}

export const movementsOf = async (company) =>
  (
    await sql(
      `select type || ' ' || trim_scale(qty) as moved from stock_movements where company_id = $1 order by position`,
      company.id,
    )
  ).map(({ moved }) => moved);

/** Product n is "Pipa PVC kelas AW nomor n", with the SKU PVC-n and the barcode 3000000000000 + n. */
export const addManyProducts = (company, count) =>
  sql(
    `insert into products (company_id, name, sku, barcode, unit, unit_cost)
     select $1, 'Pipa PVC kelas AW nomor ' || lpad(n::text, 4, '0'), 'PVC-' || n, (3000000000000 + n)::text, 'batang', 1000
     from generate_series(1, $2::integer) n`,
    company.id,
    count,
  );
