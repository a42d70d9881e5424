import { type Day, dayAfter } from '../../../_shared/domain/time.ts';
import { orderOf, readDay } from '../dates.ts';
import {
  currencyIn,
  type Figure,
  groupingOf,
  magnitude,
  ONE,
  readAmount,
  readNumber,
} from '../figures.ts';
import type { Cell } from '../sheet.ts';
import { distinct, median } from '../lists.ts';
import type { FoundTable } from './find.ts';
import { namesMoney, type Role, roleOf } from './headings.ts';

export interface Source {
  /** Its place in each row's cells. */
  index: number;
  heading: string;
  role: Role | undefined;
  /** Those that hold something. */
  cells: Cell[];
}

export type Column = Source &
  (
    | { type: 'text' }
    | { type: 'day'; read(cell: Cell): Day | undefined }
    | { type: 'rupiah' | 'decimal'; read(cell: Cell): Figure | undefined; isSummed: boolean }
  );

const FIGURE_ROLES: unknown[] = ['amount', 'price', 'quantity', 'stock', 'sum', 'balance'];
const CODE_ROLES: unknown[] = ['barcode', 'sku', 'identifier'];

const count = (cells: Cell[], kind: Cell['kind']) =>
  cells.filter((cell) => cell.kind === kind).length;

export function sourcesOf({ headings, rows }: FoundTable): Source[] {
  return headings.flatMap((heading, index) => {
    const own = rows
      .flatMap(({ cells }) => cells[index] ?? [])
      .filter((cell) => cell.mergedFrom !== 'left');
    const cells = own.filter(({ kind }) => kind !== 'dash');
    return cells.length ? { index, heading, role: roleOf(heading), cells } : [];
  });
}

function holdsFigures({ role, cells }: Source) {
  if (CODE_ROLES.includes(role) || role === 'date') return false;
  const figures = count(cells, 'figure');
  const share = (figures + count(cells, 'unsaved')) / cells.length;
  if (FIGURE_ROLES.includes(role)) return share >= 0.25;
  return share > 0.5 && !cells.some(({ text }) => /^(0\d+|\+?\d{12,})$/.test(text));
}

const typicalSize = ({ cells }: Source) =>
  median(cells.flatMap(({ figure }) => (figure ? Number(magnitude(figure) / ONE) : [])));

function holdsRupiah(source: Source, figures: Source[], all: Source[]) {
  const { heading, role, cells, index } = source;
  const currencies = distinct([currencyIn(heading), ...cells.map(({ currency }) => currency)]);
  if (currencies.includes('foreign')) return false;
  if (currencies.includes('rupiah')) return true;
  if (role === 'quantity' || role === 'stock') return false;
  if (role !== 'sum' && role !== 'balance') return namesMoney(heading) && typicalSize(source) >= 50;

  // "Jumlah" is money or a count. It is a count if the table has its money elsewhere, or has none.
  const moneyFollows = figures.some(
    (other) => other.index > index && ['price', 'amount'].includes(other.role ?? ''),
  );
  const hasPrice = figures.some((other) => other.role === 'price');
  const sums = figures.filter((other) => other.role === 'sum');
  const isMultiplied =
    hasPrice &&
    !figures.some((other) => other.role === 'quantity') &&
    sums.length > 1 &&
    sums[0] === source;
  const countsGoods =
    !hasPrice && all.some((other) => ['unit', 'stock'].includes(other.role ?? ''));
  return (
    typicalSize(source) >= 1000 && !(hasPrice && moneyFollows) && !isMultiplied && !countsGoods
  );
}

/** Unit prices, rates, a running balance and sacks with metres add up to nothing. */
function addsUp({ role }: Source, all: Source[], isMoney: boolean) {
  const has = (...roles: Role[]) => all.some((other) => other.role && roles.includes(other.role));
  if (role === 'price') return !has('quantity', 'stock', 'unit', 'sum', 'sku', 'barcode');
  if (role === 'balance') return !has('date');
  const units = all
    .find((other) => other.role === 'unit')
    ?.cells.filter(({ kind }) => kind === 'words');
  if (!isMoney && distinct(units?.map(({ text }) => text.toLowerCase()) ?? []).length > 1)
    return false;
  return role !== 'rate' && role !== 'minimum';
}

/** Under a date heading, a bare number is a date that lost its format, or 20270107. */
function dayReader({ role, cells }: Source, dayZero: Day | undefined) {
  const written = cells.filter(({ kind, stored }) => kind === 'day' && !stored);
  const order = orderOf(distinct(written.map(({ text }) => text)));
  return ({ text, day, stored }: Cell) => {
    if (day) return stored ? day : readDay(text, order);
    if (role !== 'date') return undefined;
    if (dayZero && /^[3-6]\d{4}(\.\d+)?$/.test(text)) return dayAfter(dayZero, parseInt(text));
    return readDay(text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'));
  };
}

/** How the table's figures that are stored as text group their thousands. */
export function groupingIn(sources: Source[], isMoney: (source: Source) => boolean) {
  const written = (some: Source[]) =>
    some
      .flatMap(({ cells }) => cells)
      .filter(({ kind, stored }) => kind === 'figure' && !stored)
      .map(({ text }) => text);
  return groupingOf(
    written(sources.filter(isMoney)),
    written(sources.filter((source) => !isMoney(source))),
  );
}

/** What each of a table's columns holds, judged by its heading and by all of its cells. */
export function columnsOf(table: FoundTable) {
  const sources = sourcesOf(table);
  const figures = sources.filter(holdsFigures);
  const money = figures.filter((source) => holdsRupiah(source, figures, sources));
  const grouping = groupingIn(figures, (source) => money.includes(source));

  const columns = sources.map((source): Column => {
    if (figures.includes(source)) {
      const isMoney = money.includes(source);
      const read = ({ text, figure, stored }: Cell) => {
        if (stored || figure === undefined) return figure;
        return isMoney ? readAmount(text) : (readNumber(text, grouping) ?? figure);
      };
      const isTotalled = table.closing.some(({ cells }) => cells[source.index]?.addsUp);
      const isSummed = isTotalled || addsUp(source, sources, isMoney || namesMoney(source.heading));
      return { ...source, type: isMoney ? 'rupiah' : 'decimal', read, isSummed };
    }
    const read = dayReader(source, table.sheet.dayZero);
    const sample = source.cells.slice(0, 100);
    const holdsDays = sample.filter(read).length * 2 >= sample.length;
    return holdsDays ? { ...source, type: 'day', read } : { ...source, type: 'text' };
  });
  return { columns, grouping };
}
