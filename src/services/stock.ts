import { z } from 'zod';
import { decimal } from '@domain/amounts';
import { catalogueChanges } from '@domain/catalogue';
import { MOVEMENT_TYPES, type MovementForm, type ProductForm } from '@domain/stock';
import { rpc, saved } from './call';
import { pageArgs, type PageRequest } from './pages';

/** Null for those who may not see costs. */
const cost = z.number().nullable();

const warehouse = z.object({ id: z.string(), name: z.string() });

const product = z.object({
  id: z.string(),
  name: z.string(),
  sku: z.string(),
  barcode: z.string().nullable(),
  unit: z.string(),
  minQty: decimal,
  onHand: decimal,
  low: z.boolean(),
  archived: z.boolean(),
  unitCost: cost,
  value: cost,
  levels: z.array(z.object({ warehouseId: z.string(), warehouse: z.string(), qty: decimal })),
});

const movement = z.object({
  id: z.string(),
  type: z.enum(MOVEMENT_TYPES),
  at: z.number(),
  note: z.string().nullable(),
  qty: decimal,
  change: decimal,
  balance: decimal,
  warehouseBalance: decimal,
  warehouse: z.string(),
  toWarehouse: z.string().nullable(),
  project: z.string().nullable(),
  by: z.string(),
  unitCost: cost,
  cost,
  standing: z.enum(['final', 'reversible', 'reversed', 'reversal']),
});

const stockPage = z.object({
  items: z.array(product),
  warehouses: z.array(warehouse),
  totals: z.object({ products: z.number(), low: z.number(), archived: z.number(), value: cost }),
});

const historyPage = z.object({ product, items: z.array(movement) });
const lookUp = z.object({ product: product.nullable() });
const warehouseList = z.array(warehouse.extend({ products: z.number(), value: z.number() }));

export type Warehouse = z.output<typeof warehouse>;
export type Product = z.output<typeof product>;
export type Movement = z.output<typeof movement>;
export type StockPage = z.output<typeof stockPage>;

export interface StockFilter {
  only?: 'low' | 'archived';
  warehouseId?: string;
}

interface Target {
  id: string;
  companyId: string;
}

export type NewProduct = ProductForm & { id: string };

export type Usage = Target &
  Omit<MovementForm, 'type' | 'toWarehouseId'> & { at: number; taskId?: string };

export const fetchStock = (page: PageRequest, filter: StockFilter = {}) =>
  rpc(
    'stock_list',
    {
      ...pageArgs(page),
      p_low_only: filter.only === 'low',
      p_archived: filter.only === 'archived',
      p_warehouse: filter.warehouseId,
    },
    stockPage,
  );

export const fetchProduct = (companyId: string, productId: string) =>
  rpc('stock_product', { p_company: companyId, p_product: productId }, product);

export const fetchProductHistory = ({ companyId, offset, limit }: PageRequest, productId: string) =>
  rpc(
    'product_history',
    { p_company: companyId, p_product: productId, p_offset: offset, p_limit: limit },
    historyPage,
  );

export const fetchProductByCode = async (companyId: string, code: string) =>
  (await rpc('product_by_code', { p_company: companyId, p_code: code }, lookUp)).product;

export const fetchWarehouses = (companyId: string) =>
  rpc('warehouse_list', { p_company: companyId }, warehouseList);

export const fetchCatalogueChanges = (companyId: string, since: number) =>
  rpc('stock_catalogue', { p_company: companyId, p_since: since }, catalogueChanges);

export const saveProduct = (form: ProductForm, { id, companyId }: Target, firstWarehouse: string) =>
  rpc(
    'save_product',
    {
      p_company: companyId,
      p_id: id,
      p_name: form.name,
      p_sku: form.sku,
      p_barcode: form.barcode || undefined,
      p_unit: form.unit,
      p_unit_cost: form.unitCost,
      p_min_qty: form.minQty,
      p_first_warehouse: firstWarehouse,
    },
    saved,
  );

export const addProducts = (products: NewProduct[], companyId: string, firstWarehouse: string) =>
  rpc(
    'add_products',
    { p_company: companyId, p_products: products, p_first_warehouse: firstWarehouse },
    saved,
  );

export const archiveProduct = (archived: boolean, { id, companyId }: Target) =>
  rpc('archive_product', { p_company: companyId, p_id: id, p_archived: archived }, saved);

export const saveWarehouse = (name: string, { id, companyId }: Target) =>
  rpc('save_warehouse', { p_company: companyId, p_id: id, p_name: name }, saved);

export const archiveWarehouse = ({ id, companyId }: Target) =>
  rpc('archive_warehouse', { p_company: companyId, p_id: id }, saved);

const movementArguments = (moved: Omit<Usage, 'at'>) => ({
  p_company: moved.companyId,
  p_id: moved.id,
  p_product: moved.product.id,
  p_warehouse: moved.warehouseId,
  p_qty: moved.qty,
  p_note: moved.note,
});

export const moveStock = (form: MovementForm, target: Target) =>
  rpc(
    'move_stock',
    {
      ...movementArguments({ ...form, ...target }),
      p_type: form.type,
      p_to_warehouse: form.type === 'transfer' ? form.toWarehouseId : undefined,
    },
    saved,
  );

export const sendUsage = (usage: Usage, sentAt: number) =>
  rpc(
    'record_usage',
    {
      ...movementArguments(usage),
      p_project: usage.projectId,
      p_task: usage.taskId,
      p_at: usage.at,
      p_sent_at: sentAt,
    },
    saved,
  );

export const reverseMovement = (
  { movementId, reason }: { movementId: string; reason: string },
  { id, companyId }: Target,
) =>
  rpc(
    'reverse_movement',
    { p_company: companyId, p_id: id, p_movement: movementId, p_reason: reason },
    saved,
  );
