import { ONE } from '../figures.ts';
import { type Cell, followsGap, ownCells, type SheetRow, wordsOf } from '../sheet.ts';
import { distinct } from '../lists.ts';
import { roleOf } from './headings.ts';

export const knownHeadings = (row: SheetRow) => wordsOf(row).filter(roleOf).length;

/** Most of its words are ones that tables are headed with. */
export function isPlainHeader(row: SheetRow) {
  const known = knownHeadings(row);
  return known > 1 && known * 2 > wordsOf(row).length;
}

/** Dates, or numbers that count up, as over the days of a timesheet or the years of a budget. */
const isSeries = (cells: Cell[]) =>
  cells.length > 1 &&
  (cells.every(({ kind }) => kind === 'day') ||
    cells.every(({ figure }, index) => {
      const before = cells[index - 1]?.figure;
      const startsMonth = figure === ONE && (before ?? 0n) >= 28n * ONE;
      return figure && (before === undefined || figure === before + ONE || startsMonth);
    }));

function holdsOnlyHeadings(row: SheetRow) {
  const values = ownCells(row).filter(({ kind }) => kind !== 'words');
  if (values.length === 0) return true;
  const isTelling = values.length > 4 || values.every(({ text }) => /^20\d\d$/.test(text));
  return isSeries(values) && (isTelling || !row.cells[0] || knownHeadings(row) > 0);
}

/** Such as "Proyek: | Ruko Cibubur", above a table. */
export function isLabelledFact(row: SheetRow) {
  const cells = ownCells(row);
  const colons = cells.filter(({ text }) => /^:|:( |$)/.test(text)).length;
  return colons > 0 && !cells.every(({ text }) => text.endsWith(':'));
}

export const couldBeHeader = (row: SheetRow) =>
  ownCells(row).length > 1 && holdsOnlyHeadings(row) && !isLabelledFact(row);

/** The second row of a header, such as "Beli" and "Jual" under a "Harga" that spans both. */
export function isSubheader(row: SheetRow, header: SheetRow) {
  if (followsGap(row, header) || !holdsOnlyHeadings(row)) return false;
  const isNew = (column: number) => row.cells[column] && row.cells[column].mergedFrom !== 'above';
  const splits = (column: number) =>
    isNew(column) && (!header.cells[column] || header.cells[column].mergedFrom === 'left');
  const added = row.cells.filter((_, column) => isNew(column));
  const first = header.cells.findIndex(Boolean);
  return (
    !isNew(first) &&
    (row.cells[first]?.mergedFrom === 'above' ||
      row.cells.some((_, column) => splits(column)) ||
      added.every((cell) => /^(\(.*\)|rp\.?)$/i.test(cell?.text ?? '')))
  );
}

/** The row "1 2 3 4" or "(1) (2) (3) (4=2x3)" that forms print under their headings. */
export function numbersColumns(row: SheetRow) {
  const cells = ownCells(row);
  const numberIn = (text: string) => Number(/^\(?(\d+)\)?( ?=.*)?$/.exec(text)?.[1]);
  return cells.length > 2 && cells.every(({ text }, index) => numberIn(text) === index + 1);
}

/** One heading a column. A merged cell in the row above tells apart those that need it. */
export function headingsOf(header: SheetRow[], above: SheetRow | undefined) {
  const own = (header[0]?.cells ?? []).map((_, column) =>
    distinct(header.map(({ cells }) => cells[column]?.text.replace(/ ?[:*]$/, '')))
      .filter(Boolean)
      .join(' '),
  );
  const isMerged = (column: number) => above?.cells[column]?.mergedFrom === 'left';
  const title = above?.cells[own.findIndex(Boolean)]?.text;

  return own.map((heading, column) => {
    const group = isMerged(column) || isMerged(column + 1) ? above?.cells[column]?.text : undefined;
    if (!heading || !group || group === title) return heading;
    const isRepeated = own.indexOf(heading) !== own.lastIndexOf(heading);
    const explains = roleOf(group) === 'price' || (roleOf(group) && !roleOf(heading));
    return isRepeated || explains ? `${group} ${heading}` : heading;
  });
}
