import { z } from 'zod';
import { quantityField } from '../../../_shared/domain/amounts.ts';
import { catalogueChanges } from '../../../_shared/domain/catalogue.ts';
import { MOVEMENT_NEEDS, productForm, quantityText } from '../../../_shared/domain/stock.ts';
import { unitOf } from '../../language/figures.ts';
import { periodOf } from '../../language/periods.ts';
import { wordsOf } from '../../language/tokens.ts';
import { findProducts, product as productShape } from '../products.ts';
import { heldIn } from '../stock.ts';
import type { Asking } from '../tool.ts';
import { draftTool } from './form.ts';

const sameUnit = (a: string, b: string) =>
  new Set([a, b].map((unit) => wordsOf(unit).join(' ')).map((unit) => unitOf(unit) ?? unit))
    .size === 1;

/** The products to choose from, and the one that was meant if only one can have been. */
async function productsFor(typed: string, asking: Asking) {
  const [named, all] = await Promise.all([
    z.guid().safeParse(typed).success
      ? asking
          .read('stock_product', { p_product: typed }, productShape)
          .then((it) => ({ items: [it], isExact: true }))
      : typed && findProducts(typed, asking),
    findProducts('', asking, { limit: 200 }),
  ]);
  const { items = [], isExact = false } = named || {};
  const meant = isExact && items.length === 1 ? items[0] : undefined;
  if (all.isCut && items.length === 0) {
    asking.note(
      asking.t(
        'If the product is not listed, send its name or SKU.',
        'Jika produknya tidak ada di daftar, kirim nama atau SKU-nya.',
      ),
    );
  }
  return {
    meant,
    options: [...items, ...all.items.filter(({ id }) => !items.some((it) => it.id === id))],
  };
}

export const draftUsage = draftTool({
  name: 'draft_usage',
  title: { en: 'Record usage', id: 'Catat pemakaian' },
  about: 'Drafts the usage of one material on a project, for the user to confirm.',
  needs: MOVEMENT_NEEDS.usage,
  takes: {
    product: "The product's name or SKU.",
    qty: 'The quantity and its unit, exactly as the user wrote them.',
    project: "The project's name.",
    warehouse: "The warehouse's name.",
    date: 'YYYY-MM-DD, if not today.',
  },
  async fill(form, args, asking) {
    const { t, read, note, today } = asking;
    const [{ meant, options }, { projects, warehouses }] = await Promise.all([
      productsFor(args.product ?? '', asking),
      read('stock_catalogue', { p_since: 2 ** 31 - 1 }, catalogueChanges),
    ]);
    if (meant) args.product = meant.id;
    const product = form.choice('product', t('Product', 'Produk'), options);

    const [, number = '', unit] = /^([\d.,]*)\s*(.*)$/s.exec(args.qty ?? '') ?? [];
    const isOtherUnit = !!unit && !!product && !sameUnit(unit, product.unit);
    const label = t('Quantity', 'Jumlah');
    const qty = form.typed(
      'quantity',
      'qty',
      label,
      quantityField,
      isOtherUnit || /^[/-]/.test(unit ?? '') ? '' : number,
    );
    if (product && !qty)
      note(
        t(
          `${product.name} is counted in ${product.unit}.`,
          `${product.name} dihitung per ${product.unit}.`,
        ),
      );

    const project = form.choice('project', t('Project', 'Proyek'), projects);
    const stocked = warehouses.filter((it) => product && Number(heldIn(it, product)) > 0);
    const usual =
      stocked.length === 1 ? stocked[0] : stocked.find(({ id }) => id === project?.lastWarehouseId);
    const warehouse = form.choice('warehouse', t('Warehouse', 'Gudang'), warehouses, { usual });

    if (product && warehouse && Number(qty) > Number(heldIn(warehouse, product))) {
      const held = quantityText(heldIn(warehouse, product), product.unit);
      note(t(`${warehouse.name} holds only ${held}.`, `Di ${warehouse.name} hanya ada ${held}.`));
    }
    if (args.date && periodOf(wordsOf(args.date), { today, looks: 'back' })?.from !== today) {
      note(
        t(
          `Usage is dated when you confirm it, not “${args.date}”.`,
          `Pemakaian dicatat pada saat dikonfirmasi, bukan “${args.date}”.`,
        ),
      );
    }
    return { kind: 'usage', product, qty, project, warehouse };
  },
});

export const draftProduct = draftTool({
  name: 'draft_product',
  title: { en: 'New product', id: 'Produk baru' },
  about: 'Drafts a new product for the catalogue, for the user to confirm.',
  needs: ['stockManage'],
  takes: {
    name: "The product's name.",
    sku: 'Its code.',
    unit: 'What it is counted in, such as sak or kg.',
    unitCost: 'Rupiah for one unit, exactly as the user wrote it.',
    minQty: 'The quantity at which it is low.',
    barcode: 'Its barcode.',
  },
  async fill(form, { draftId }, { t, read }) {
    const rules = productForm.shape;
    const product = {
      id: draftId,
      name: form.typed('text', 'name', t('Name', 'Nama'), rules.name),
      sku: form.typed('text', 'sku', 'SKU', rules.sku),
      unit: form.typed('text', 'unit', t('Unit', 'Satuan'), rules.unit),
      // The ordinary form takes an empty cost for 0, which here would be a guess.
      unitCost: form.typed(
        'rupiah',
        'unitCost',
        t('Unit cost', 'Harga satuan'),
        z.string().min(1).pipe(rules.unitCost),
      ),
      minQty: form.typed('quantity', 'minQty', t('Minimum quantity', 'Stok minimum'), rules.minQty),
      barcode: form.typed('text', 'barcode', 'Barcode', rules.barcode),
    };
    for (const code of ['sku', 'barcode'] as const) {
      const p_code = product[code];
      const holder =
        p_code &&
        (await read('product_by_code', { p_code }, z.object({ product: productShape.nullable() })))
          .product;
      if (holder)
        form.reject(
          code,
          t(`${holder.name} already has “${p_code}”.`, `“${p_code}” sudah dipakai ${holder.name}.`),
        );
    }
    return { kind: 'products', products: [product] };
  },
});
