import { z } from 'zod';
import { decimal, rupiahText } from '../../_shared/domain/amounts.ts';
import type { Named } from '../../_shared/domain/assistant/draft.ts';
import { quantityText, STOCK_PERMISSIONS } from '../../_shared/domain/stock.ts';
import { monthOf } from '../../_shared/domain/time.ts';
import type { Caller } from '../caller.ts';
import { named, oneOf, period, text } from './arguments.ts';
import { findProducts, noSuchProduct, type Product } from './products.ts';
import { MOST_ROWS, sumOf, tableOf } from './tables.ts';
import { type Answer, defineTool } from './tool.ts';
import { countText, datesText, joinLines, nothingMatches } from './wording.ts';

const pathOf = ({ id }: Named) => `/stock/products/${id}`;

export const heldIn = (warehouse: Named | undefined, { levels, onHand }: Product) =>
  warehouse ? (levels.find(({ warehouseId }) => warehouseId === warehouse.id)?.qty ?? '0') : onHand;

function oneProduct(item: Product, warehouse: Named | undefined, { t }: Caller): Answer {
  const { unit, unitCost } = item;
  const least = quantityText(item.minQty, unit);
  return {
    scope: [t('Stock', 'Stok'), item.name, warehouse?.name],
    text: joinLines(
      `${quantityText(heldIn(warehouse, item), unit)}.`,
      item.low && t(`Low: the minimum is ${least}.`, `Menipis: minimumnya ${least}.`),
      unitCost !== null &&
        t(
          `It costs ${rupiahText(unitCost)} per ${unit}.`,
          `Harganya ${rupiahText(unitCost)} per ${unit}.`,
        ),
    ),
    tables: tableOf(
      item.levels,
      [
        [t('Warehouse', 'Gudang'), 'text', (it) => it.warehouse],
        [t('In stock', 'Stok'), 'decimal', (it) => it.qty],
      ],
      { row: () => ({ unit, link: pathOf(item) }) },
    ),
    link: { label: t('Open the product', 'Buka produk'), path: pathOf(item) },
  };
}

const tooMany = ({ t }: Caller) =>
  t(
    'That fits too many products, so these are only the first.',
    'Produk yang cocok terlalu banyak, jadi ini hanya sebagian.',
  );

const productName = text("Words of the product's name, or its SKU.");

export const stock = defineTool({
  title: { en: 'Stock', id: 'Stok' },
  about: 'How much of a product is in stock and what it costs, or what is low.',
  needs: STOCK_PERMISSIONS,
  takes: {
    product: productName,
    warehouse: named('warehouse'),
    status: oneOf('Only what is low or out.', ['low']),
  },
  async run({ product, warehouse, status }, caller) {
    const { t, note } = caller;
    const lowOnly = status === 'low';
    const matching = product ? await findProducts(product, caller) : undefined;
    if (matching?.items.length === 1) return oneProduct(matching.items[0]!, warehouse, caller);

    const isNamed = !!matching?.items.length;
    if (product && !isNamed && !lowOnly) return noSuchProduct(product, 'stock', caller);
    if (product && !isNamed) note(nothingMatches(product, caller));

    const isAll = !isNamed && !warehouse;
    const filter = {
      lowOnly,
      warehouseId: lowOnly ? undefined : warehouse?.id,
      limit: isAll ? MOST_ROWS : undefined,
    };
    const { items, totals, isCut } = isNamed ? matching : await findProducts('', caller, filter);
    if (isCut && !isAll) note(tooMany(caller));
    const count = isAll ? totals[lowOnly ? 'low' : 'products'] : items.length;

    return {
      scope: [
        lowOnly && !isNamed ? t('Low stock', 'Stok menipis') : t('Stock', 'Stok'),
        isNamed && `“${product}”`,
        warehouse?.name,
      ],
      text: joinLines(
        count === 0 ? t('None.', 'Tidak ada.') : `${countText(count, 'product', caller)}.`,
        isAll && !lowOnly && totals.low > 0 && `${t('Low', 'Menipis')}: ${totals.low}.`,
        isAll &&
          !lowOnly &&
          !!totals.value &&
          `${t('Value', 'Nilai stok')}: ${rupiahText(totals.value)}.`,
        warehouse &&
          items.some((it) => it.low) &&
          t('Low goes by all warehouses together.', 'Menipis dihitung dari semua gudang.'),
      ),
      tables: tableOf(
        items,
        [
          [t('Product', 'Produk'), 'text', (it) => it.name],
          [t('In stock', 'Stok'), 'decimal', (it) => heldIn(warehouse, it)],
          lowOnly && ['Minimum', 'decimal', (it) => it.minQty],
          isNamed &&
            totals.value !== null && [
              t('Unit cost', 'Harga satuan'),
              'rupiah',
              (it) => it.unitCost,
            ],
          (isNamed || !lowOnly) &&
            items.some((it) => it.low) && [
              'Status',
              'status',
              (it) => (it.low ? t('Low', 'Menipis') : null),
            ],
        ],
        {
          count,
          row: (it) => ({ unit: it.unit, link: pathOf(it), tone: it.low ? 'warning' : undefined }),
        },
      ),
      link: { label: t('Stock', 'Stok'), path: '/stock' },
    };
  },
});

const used = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    unit: z.string(),
    qty: decimal,
    cost: z.number().nullable(),
  }),
);

export const materialUsage = defineTool({
  title: { en: 'Material usage', id: 'Pemakaian material' },
  about: 'How much material was used on projects. This month unless a period is given.',
  needs: STOCK_PERMISSIONS,
  takes: {
    period: period('back', (today) => monthOf(today)),
    product: productName,
    project: named('project'),
  },
  async run({ product, project, period: dates }, caller) {
    const { t, read, note } = caller;
    const matching = product ? await findProducts(product, caller) : undefined;
    if (product && !matching?.items.length) return noSuchProduct(product, 'material_usage', caller);
    if (matching?.isCut) note(tooMany(caller));

    const p_products = matching?.items.map(({ id }) => id);
    const items = await read(
      'assistant_usage',
      { p_products, p_project: project?.id, p_from: dates.from, p_to: dates.to },
      used,
    );
    const hasCost = items.some((it) => it.cost !== null);
    return {
      scope: [
        t('Material usage', 'Pemakaian material'),
        product && `“${product}”`,
        project?.name,
        datesText(dates, caller),
      ],
      text: joinLines(
        items.length === 0
          ? t('None.', 'Tidak ada.')
          : `${countText(items.length, 'product', caller)}.`,
        hasCost && `${t('Cost', 'Biaya')}: ${rupiahText(sumOf(items, (it) => it.cost))}.`,
      ),
      tables: tableOf(
        items,
        [
          [t('Product', 'Produk'), 'text', (it) => it.name],
          [t('Used', 'Terpakai'), 'decimal', (it) => it.qty],
          hasCost && [t('Cost', 'Biaya'), 'rupiah', (it) => it.cost, 'sum'],
        ],
        { row: (it) => ({ unit: it.unit, link: pathOf(it) }) },
      ),
    };
  },
});
