import { z } from 'zod';
import { decimal } from '../../_shared/domain/amounts.ts';
import type { Caller } from '../caller.ts';
import { similarNames } from '../language/names.ts';
import { respell } from '../language/respell.ts';
import { wordsOf } from '../language/tokens.ts';
import type { Answer, Asking } from './tool.ts';
import { tookAs } from './wording.ts';

/** The most that `stock_list` gives. */
const LARGEST_PAGE = 500;

export const product = z.object({
  id: z.string(),
  name: z.string(),
  sku: z.string(),
  unit: z.string(),
  minQty: decimal,
  onHand: decimal,
  low: z.boolean(),
  unitCost: z.number().nullable(),
  levels: z.array(z.object({ warehouseId: z.string(), warehouse: z.string(), qty: decimal })),
});

export type Product = z.output<typeof product>;

const page = z.object({
  items: z.array(product),
  totals: z.object({ products: z.number(), low: z.number(), value: z.number().nullable() }),
});

interface Filter {
  lowOnly?: boolean;
  warehouseId?: string;
  limit?: number;
}

/** The screen's search finds "10" in any barcode, so products with the very words come first and alone. */
export async function findProducts(typed: string, asking: Asking, filter: Filter = {}) {
  const { lowOnly, warehouseId, limit = LARGEST_PAGE } = filter;
  const search = (words: string[]) =>
    asking.read(
      'stock_list',
      { p_search: words.join(' '), p_low_only: lowOnly, p_warehouse: warehouseId, p_limit: limit },
      page,
    );

  let words = wordsOf(typed);
  let found = await search(words);
  if (found.items.length === 0 && words.length > 0) {
    const known = new Set((await asking.directory()).productWords.flatMap(wordsOf));
    words = words.map((word) => respell(word, known, true).text);
    found = await search(words);
    if (found.items.length > 0) asking.note(tookAs(typed, words.join(' '), asking));
  }

  const exact = found.items.filter(({ name, sku }) => {
    const own = wordsOf(`${name} ${sku}`);
    return words.every((word) => own.includes(word));
  });
  return {
    totals: found.totals,
    items: exact.length > 0 ? exact : found.items,
    isExact: exact.length > 0,
    isCut: found.items.length === limit,
  };
}

export async function noSuchProduct(
  typed: string,
  tool: string,
  { t, directory }: Caller,
): Promise<Answer> {
  const words = (await directory()).productWords.map((name) => ({ id: name, name }));
  const options = [
    ...similarNames(typed, words),
    { id: '', name: t('All products', 'Semua produk') },
  ];
  return {
    text: t(`No product matches “${typed}”.`, `Tidak ada produk yang cocok dengan “${typed}”.`),
    choices: options.map(({ id, name }) => ({
      label: name,
      call: { tool, args: { product: id } },
    })),
  };
}
