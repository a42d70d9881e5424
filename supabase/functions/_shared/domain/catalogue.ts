import { z } from 'zod';
import type { PickedProduct } from './stock.ts';

/** Id, name, SKU, barcode and unit. With thousands of them, field names would add half again. */
const productRow = z.tuple([z.string(), z.string(), z.string(), z.string().nullable(), z.string()]);

export const catalogueChanges = z.object({
  revision: z.number(),
  complete: z.boolean(),
  products: z.array(productRow),
  archived: z.array(z.string()),
  warehouses: z.array(z.object({ id: z.string(), name: z.string() })),
  projects: z.array(
    z.object({ id: z.string(), name: z.string(), lastWarehouseId: z.string().nullable() }),
  ),
});

type ProductRow = z.output<typeof productRow>;
type CatalogueChanges = z.output<typeof catalogueChanges>;

/** What a phone needs to scan and record usage with no signal. It holds no quantity and no cost. */
export type Catalogue = Omit<CatalogueChanges, 'archived'>;

export function withChanges(
  known: Catalogue | undefined,
  { archived, ...changes }: CatalogueChanges,
): Catalogue {
  const outdated = new Set([...archived, ...changes.products.map(([id]) => id)]);
  if (known && outdated.size === 0) return { ...changes, products: known.products };
  const unchanged = known?.products.filter(([id]) => !outdated.has(id)) ?? [];
  return { ...changes, products: [...unchanged, ...changes.products] };
}

const productOf = ([id, name, sku, , unit]: ProductRow): PickedProduct => ({
  id,
  name,
  sku,
  unit,
});

export function findById(products: ProductRow[], productId: string | undefined) {
  const row = products.find(([id]) => id === productId);
  return row && productOf(row);
}

/** By name, without `localeCompare`, which is slow on Android's JavaScript engine. */
export const sortedProducts = (products: ProductRow[]) =>
  products
    .map((row) => ({ row, key: row[1].toLowerCase() }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ row }) => productOf(row));

/** Android reports a UPC-A code with 12 digits, and iOS as an EAN-13 with a leading 0. */
export function spellingsOf(code: string) {
  const upc = /^0?(\d{12})$/.exec(code)?.[1];
  return upc ? [upc, `0${upc}`] : [code];
}

/** The product with this barcode, or else this SKU, as `product_by_code` finds it on the server. */
export function findByCode(products: ProductRow[], code: string) {
  const spellings = spellingsOf(code);
  const lowerCase = code.toLowerCase();
  const row =
    products.find(([, , , barcode]) => barcode !== null && spellings.includes(barcode)) ??
    products.find(([, , sku]) => sku.toLowerCase() === lowerCase);
  return row && productOf(row);
}

/** A QR or GS1 code may hold line breaks and separators, which nobody could see or type. */
export const printableCode = (scanned: string) => scanned.replace(/\p{Cc}+/gu, ' ').trim();
