import { grouped } from '../../../_shared/domain/amounts.ts';
import type { Words } from '../../../_shared/domain/notifications.ts';
import { productForm, type ProductForm } from '../../../_shared/domain/stock.ts';
import { currencyIn, decimalOf, readAmount, readNumber, wholeRupiah } from '../figures.ts';
import { type Cell, ownCells, type SheetRow } from '../sheet.ts';
import { groupingIn } from '../tables/columns.ts';
import { distinct, groupBy } from '../lists.ts';
import type { ProductList } from './columns.ts';
import { problem } from './words.ts';

export const USUAL_UNIT = 'pcs';

export interface ListedRow {
  sheet: string;
  number: number;
  name: string;
  /** Its `sku` is empty when the list has none. */
  product?: ProductForm;
  problem?: Words;
}

type Field = keyof ProductForm;

const DITTO = /^(["”〃]|,,|s\.?d\.?a\.?|idem|ditto)$/i;
const PER_UNIT = /^(.*?) ?(?:\/|\bper\b) ?(\p{L}[\p{L}\d²³ ]*)$/iu;
const NUMBERING = /^([A-Z]|[IVX]+)[.)]?( |$)/;

/** A spreadsheet keeps 15 digits of a number, and exports a long one as 8.99E+12. */
const lostDigits = (cell: Cell | undefined) =>
  cell && (/^\d[.,]\d+E\+?\d\d$/i.test(cell.text) || (cell.stored && /^\d{16}/.test(cell.text)));

/** As the user would type it into the product form. What cannot be read stays as it is. */
function typedCost(cell: Cell | undefined, text: string) {
  const figure = cell?.stored ? cell.figure : readAmount(text);
  if (figure === undefined) return text;
  return grouped(cell?.shownWhole ? wholeRupiah(figure) : decimalOf(figure));
}

/** Such as "A. SEMEN" over a group of products. */
function isGroupHeading(row: SheetRow, { columns: { name } }: ProductList, allCapitals: boolean) {
  const cells = ownCells(row);
  const last = cells.at(-1)?.text ?? '';
  const isNumbered = NUMBERING.test(cells[0]?.text ?? '');
  if (cells.length > 1)
    return cells.length === 2 && isNumbered && row.cells[name.index] === cells[1];
  const isMerged = row.cells.some((cell) => cell?.mergedFrom === 'left');
  const standsOut = !row.cells[name.index] || (!allCapitals && last === last.toUpperCase());
  return isMerged || isNumbered || last.endsWith(':') || (standsOut && !/\d/.test(last));
}

/** Each row as a product that the product form would accept, or with what is wrong with it. */
export function rowsOf(list: ProductList): ListedRow[] {
  const { table, columns, variants } = list;
  const figures = [columns.unitCost, columns.minQty].filter((source) => !!source);
  const grouping = groupingIn(figures, (source) => source === columns.unitCost);
  const allCapitals = columns.name.cells.every(({ text }) => text === text.toUpperCase());
  const rows = table.rows.filter((row) => !isGroupHeading(row, list, allCapitals));

  const fullName = ({ cells }: SheetRow) =>
    [columns.name, ...variants]
      .map(({ index }) => cells[index])
      .filter((cell) => cell && cell.kind !== 'dash')
      .map((cell) => cell?.text);
  const spellings = groupBy(
    distinct(rows.map((row) => fullName(row).join('\t'))),
    (name) => name.split('\t')[0],
  );
  const above: Partial<Record<Field, string>> = {};

  return rows.map((row) => {
    const cellOf = (field: Field) => row.cells[columns[field]?.index ?? -1];
    function textOf(field: Field) {
      const { kind, text = '' } = cellOf(field) ?? {};
      return (above[field] = DITTO.test(text) ? (above[field] ?? '') : kind === 'dash' ? '' : text);
    }

    const [, cost = textOf('unitCost'), perUnit = ''] = PER_UNIT.exec(textOf('unitCost')) ?? [];
    const unit = textOf('unit') || perUnit || (columns.unit ? '' : USUAL_UNIT);
    const least = cellOf('minQty')?.stored
      ? cellOf('minQty')?.figure
      : readNumber(textOf('minQty').replace(unit, '').trim(), grouping);
    const isShared = (spellings.get(textOf('name'))?.length ?? 0) > 1;
    const typed: Record<Field, string> = {
      name: isShared ? fullName(row).join(' ') : textOf('name'),
      sku: textOf('sku'),
      barcode: textOf('barcode').replace(/^'|(?<=^[\d ]+) (?=[\d ]+$)/g, ''),
      unit,
      unitCost: typedCost(cellOf('unitCost'), cost),
      minQty: least === undefined ? textOf('minQty') : grouped(decimalOf(least)),
    };
    const listed = { sheet: table.sheet.name, number: row.number, name: typed.name || typed.sku };
    const fault = (field: Field, code: string) => ({
      ...listed,
      problem: problem(
        code,
        columns[field]?.heading ?? field,
        cellOf(field)?.stored ? typed[field] : textOf(field),
      ),
    });

    for (const field of Object.keys(typed) as Field[]) {
      const kind = cellOf(field)?.kind;
      if (kind === 'error' || kind === 'unsaved') return fault(field, kind);
    }
    for (const field of ['sku', 'barcode'] as const) {
      if (lostDigits(cellOf(field))) return fault(field, 'lostDigits');
    }
    const currency = cellOf('unitCost')?.currency ?? currencyIn(columns.unitCost?.heading ?? '');
    if (currency === 'foreign') return fault('unitCost', 'foreign');

    const { data, error } = productForm.safeParse(columns.sku ? typed : { ...typed, sku: '?' });
    const [issue] = error?.issues ?? [];
    if (issue) return fault(issue.path[0] as Field, issue.message);
    if (columns.unitCost && !cost) return fault('unitCost', 'required');
    return { ...listed, product: data && { ...data, sku: typed.sku } };
  });
}
