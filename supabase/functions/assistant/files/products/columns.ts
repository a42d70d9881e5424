import { currencyIn } from '../figures.ts';
import { type Source, sourcesOf } from '../tables/columns.ts';
import type { FoundTable } from '../tables/find.ts';
import type { Role } from '../tables/headings.ts';

const BUYING = /beli|modal|hpp|pokok|cost|purchase|buy|net/i;
const NOT_OURS = /jual|sell|sale|retail|ecer|lama|\bold\b|previous/i;
const LIST_TITLE = /harga|price|katalog|catalog|produk|product|barang|material|stok|stock/i;

const preference = ({ heading }: Source) =>
  Number(BUYING.test(heading)) -
  Number(NOT_OURS.test(heading)) -
  3 * Number(currencyIn(heading) === 'foreign');

/** Which column is which, if the table lists products and not purchases, expenses or people. */
export function productList(table: FoundTable) {
  const sources = sourcesOf(table);
  const all = (...roles: Role[]) => sources.filter(({ role }) => role && roles.includes(role));
  const wordy = (...roles: Role[]) =>
    all(...roles).filter(
      ({ cells }) => cells.filter(({ kind }) => kind === 'words').length * 2 >= cells.length,
    );

  const [sku] = all('sku');
  const [barcode] = all('barcode');
  const [unit] = wordy('unit');
  const [minQty] = all('minimum');
  const prices = all('price');
  const [unitCost] = prices.toSorted((a, b) => preference(b) - preference(a));
  const goods = wordy('product');
  const product =
    goods.find(({ heading }) => /nama|name/i.test(heading)) ?? wordy('name')[0] ?? goods[0];
  const name = product ?? wordy('description')[0];
  if (!name) return undefined;

  const namesGoods =
    goods.length > 0 || LIST_TITLE.test([table.sheet.name, ...table.titles].join());
  const signs = [namesGoods, sku, barcode, unit, unitCost, minQty].filter(Boolean).length;
  const isStockList = barcode || minQty || all('stock').length > 0;
  const hasLineTotals =
    all('quantity', 'sum').length > 0 && all('quantity', 'sum', 'amount').length > 1;
  const isLedger =
    all('date').length > 0 || hasLineTotals || (!unitCost && all('amount').length > 0);
  if ((signs < 2 && !(product && unitCost)) || (isLedger && !isStockList)) return undefined;

  return {
    table,
    columns: { name, sku, barcode, unit, unitCost, minQty },
    variants: all('variant'),
    hasOtherPrices: prices.length > 1,
    hasQuantities: all('stock', 'quantity', 'sum').length > 0,
  };
}

export type ProductList = NonNullable<ReturnType<typeof productList>>;
