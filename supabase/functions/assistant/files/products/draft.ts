import { z } from 'zod';
import { grouped } from '../../../_shared/domain/amounts.ts';
import type { Draft } from '../../../_shared/domain/assistant/draft.ts';
import type { Table } from '../../../_shared/domain/assistant/table.ts';
import { spellingsOf } from '../../../_shared/domain/catalogue.ts';
import type { Reader } from '../reader.ts';
import { distinct } from '../lists.ts';
import { clipped } from '../text.ts';
import type { ProductList } from './columns.ts';
import { type ListedRow, rowsOf, USUAL_UNIT } from './rows.ts';
import { say } from './words.ts';

export const MOST_PRODUCTS = 500;
const MOST_PROBLEMS = 100;

const refused = (row: ListedRow, problem: ListedRow['problem']) => ({
  ...row,
  product: undefined,
  problem,
});

/** The first row with a SKU or barcode stands. Without SKUs, the name tells products apart. */
function withoutRepeats(rows: ListedRow[]) {
  const seen = new Map<string, ListedRow>();
  return rows.map((row) => {
    if (!row.product) return row;
    const { sku, barcode, name } = row.product;
    const keys = [
      sku ? (['sku', sku] as const) : (['name', name] as const),
      ...(barcode ? [['barcode', spellingsOf(barcode)[0]] as const] : []),
    ].map(([field, value]) => ({
      field,
      key: `${field} ${field === 'barcode' ? value : value?.toLowerCase()}`,
    }));
    for (const { field, key } of keys) {
      const first = seen.get(key);
      if (first) {
        return refused(
          row,
          say.repeats(field, first.number, first.sheet === row.sheet ? '' : first.sheet),
        );
      }
    }
    for (const { key } of keys) seen.set(key, row);
    return row;
  });
}

/** Makes the missing SKUs from the names, the same ones each time that the file is sent. */
function withSkus(rows: ListedRow[]) {
  const uses = new Map(rows.map(({ product }) => [product?.sku.toUpperCase(), 1]));
  return rows.map((row) => {
    if (!row.product || row.product.sku) return row;
    const stem = (row.name.toUpperCase().match(/[A-Z\d]+([.,/]\d+)*/g) ?? ['P'])
      .join('-')
      .slice(0, 34)
      .replace(/\W$/, '');
    const use = (uses.get(stem) ?? 0) + 1;
    uses.set(stem, use);
    return { ...row, product: { ...row.product, sku: use === 1 ? stem : `${stem}#${use}` } };
  });
}

/** The new products of a file's lists as one draft, and a table of the rows left out. */
export async function draftProducts(lists: ProductList[], { client, companyId, language }: Reader) {
  const listed = withoutRepeats(lists.flatMap(rowsOf));
  const coded = withSkus(listed);
  const { data } = await client
    .rpc('known_products', {
      p_company: companyId,
      p_products: coded.map(({ product }, at) => ({
        sku: product?.sku,
        barcode: product?.barcode,
        name: listed[at]?.product?.sku ? null : product?.name,
      })),
    })
    .throwOnError();
  const taken = z.array(z.string().nullable()).parse(data);
  const registered = coded.flatMap((row, at) =>
    taken[at] ? refused(row, say.registered(taken[at])) : [],
  );
  const bad = coded.filter(({ problem }) => problem);
  const fresh = coded.flatMap(({ product }, at) => (product && !taken[at] ? product : []));

  const products = fresh
    .slice(0, MOST_PRODUCTS)
    .map((product) => ({ id: crypto.randomUUID(), ...product }));
  const draft: Draft | undefined = products.length
    ? { kind: 'products', id: crypto.randomUUID(), products }
    : undefined;

  const leftOut = [...bad, ...registered];
  const namesSheets = distinct(listed.map(({ sheet }) => sheet)).length > 1;
  const table: Table = {
    title: say.leftOutTitle[language],
    columns: say.leftOutHeadings.map((label) => ({ label: label[language], type: 'text' })),
    rows: leftOut.slice(0, MOST_PROBLEMS).map(({ sheet, number, name, problem }, at) => ({
      cells: [
        say.row(grouped(number), namesSheets ? sheet : '')[language],
        clipped(name, 60) || null,
        problem?.[language] ?? null,
      ],
      tone: at < bad.length ? 'bad' : 'warning',
    })),
    ...(leftOut.length > MOST_PROBLEMS && { rowsLeftOut: leftOut.length - MOST_PROBLEMS }),
  };

  const lacks = (field: keyof ProductList['columns']) =>
    lists.some(({ columns }) => !columns[field]);
  const costHeadings = lists.flatMap(
    ({ columns, hasOtherPrices }) => (hasOtherPrices && columns.unitCost?.heading) || [],
  );
  const aboutDraft = [
    fresh.length > MOST_PRODUCTS && say.more(fresh.length - MOST_PRODUCTS),
    costHeadings.length > 0 && say.costFrom(distinct(costHeadings)),
    lacks('sku') && say.madeSkus,
    lacks('unit') && products.some(({ unit }) => unit === USUAL_UNIT) && say.usualUnit(USUAL_UNIT),
    lacks('unitCost') && say.noCost,
    lists.some(({ hasQuantities }) => hasQuantities) && say.noQuantities,
  ];
  const notes = [
    say.drafted(products.length),
    bad.length > 0 && say.bad(bad.length),
    registered.length > 0 && say.known(registered.length),
    ...(draft ? aboutDraft : []),
  ];
  return { draft, tables: leftOut.length ? [table] : [], notes: notes.filter((words) => !!words) };
}
