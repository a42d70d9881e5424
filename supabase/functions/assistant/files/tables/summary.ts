import { grouped, rupiahText } from '../../../_shared/domain/amounts.ts';
import type { Language } from '../../../_shared/domain/assistant/request.ts';
import type { Table } from '../../../_shared/domain/assistant/table.ts';
import type { Words } from '../../../_shared/domain/notifications.ts';
import { decimalOf, type Figure, nearlyEqual, sum, wholeRupiah } from '../figures.ts';
import { type SheetRow, wordsOf } from '../sheet.ts';
import { clipped } from '../text.ts';
import { namesTotal } from './body.ts';
import { type Column, columnsOf } from './columns.ts';
import type { FoundTable } from './find.ts';
import { say } from './words.ts';

type FigureColumn = Extract<Column, { isSummed: boolean }>;

const LONGEST_TEXT = 100;

const isFigures = (column: Column): column is FigureColumn => 'isSummed' in column;

/** A merged amount belongs to its first row, so that it counts once. */
function cellIn({ cells }: SheetRow, column: Column) {
  const cell = cells[column.index];
  const isRepeat = cell?.mergedFrom === 'left' || (cell?.mergedFrom && isFigures(column));
  return isRepeat || cell?.kind === 'unsaved' || (cell?.kind === 'dash' && column.type !== 'text')
    ? undefined
    : cell;
}

function figureIn(row: SheetRow, column: FigureColumn) {
  const cell = cellIn(row, column);
  return cell && column.read(cell);
}

const shown = (figure: Figure, { type }: FigureColumn) =>
  type === 'rupiah' ? wholeRupiah(figure) : decimalOf(figure);

const written = (figure: Figure, { type }: FigureColumn) =>
  type === 'rupiah' ? rupiahText(wholeRupiah(figure)) : grouped(decimalOf(figure));

function valueIn(row: SheetRow, column: Column) {
  const cell = cellIn(row, column);
  if (!cell) return null;
  if (column.type === 'text') return clipped(cell.text, LONGEST_TEXT);
  if (column.type === 'day') return column.read(cell) ?? null;
  const figure = column.read(cell);
  return figure === undefined ? null : shown(figure, column);
}

const totalOf = (rows: SheetRow[], column: FigureColumn) =>
  sum(rows.map((row) => figureIn(row, column)));

/** The total under the last row, if it is neither that of all rows nor that of the last group. */
function wrongTotal({ rows, closing }: FoundTable, column: FigureColumn) {
  const end = rows.at(-1)?.number ?? 0;
  const last = closing.find(({ number }) => number > end);
  const stated = last && figureIn(last, column);
  if (!stated) return undefined;
  const groupStart = closing.findLast(({ number }) => number < end)?.number ?? 0;
  const agrees = [rows, rows.filter(({ number }) => number > groupStart)]
    .map((some) => totalOf(some, column))
    .some((total) => (column.type === 'rupiah' ? nearlyEqual(total, stated) : total === stated));
  return agrees ? undefined : stated;
}

/** The tax, discount and final amount that the sheet works out from its total. */
function workedOut({ closing }: FoundTable, columns: FigureColumn[]) {
  const first = closing.findIndex(
    (row) => wordsOf(row).length && !namesTotal(row) && !row.cells.some((cell) => cell?.addsUp),
  );
  return closing.slice(first < 0 ? closing.length : first).flatMap((row) => {
    const column = columns.findLast((candidate) => figureIn(row, candidate));
    const figure = column && figureIn(row, column);
    return figure ? `${clipped(wordsOf(row).join(' '), 40)} ${written(figure, column)}`.trim() : [];
  });
}

/** A table as the reply shows it, its totals in words, and whatever its reader should check. */
export function summarize(found: FoundTable, mostRows: number, language: Language) {
  const { rows, sheet } = found;
  const { columns: all, grouping } = columnsOf(found);
  // The first column names a row on a phone, which a row number does not.
  const isRowNumbers = ({ heading, role, cells }: Column) =>
    (!heading || role === 'identifier') &&
    cells.every(({ text }, at) => parseInt(text) === at + 1 && /^[1-9]\d*\.?$/.test(text));
  const columns = all.filter((column, at) => at > 0 || all.length === 1 || !isRowNumbers(column));
  const summed = columns.filter(isFigures).filter(({ isSummed }) => isSummed);
  const totals = new Map(summed.map((column) => [column, totalOf(rows, column)]));
  const labelOf = ({ heading, index }: Column) =>
    clipped(heading, 60) || say.column(sheet.letters[index] ?? '')[language];

  const unsaved = columns.filter(({ cells }) => cells.some(({ kind }) => kind === 'unsaved'));
  for (const column of unsaved) if (isFigures(column)) totals.delete(column);

  const unreadIn = (row: SheetRow) =>
    columns
      .filter(
        (column) => column.type !== 'text' && cellIn(row, column) && valueIn(row, column) === null,
      )
      .map((column) => ({
        row: row.number,
        label: labelOf(column),
        text: cellIn(row, column)?.text ?? '',
      }));
  const unread = rows.flatMap(unreadIn);
  const below = workedOut(found, summed);
  const twoWays = grouping
    ? undefined
    : columns
        .flatMap(({ type, cells }) => (type === 'decimal' ? cells : []))
        .find(({ text, stored }) => !stored && /^[1-9]\d{0,2},\d{3}$/.test(text));

  const cautions: (Words | undefined | false)[] = [
    unread.length > 0 && say.unread(unread),
    unsaved.length > 0 && say.unsaved(unsaved.map(labelOf)),
    twoWays && say.decimalComma(twoWays.text),
    ...[...totals].slice(-3).map(([column, total]) => {
      const stated = wrongTotal(found, column);
      return (
        stated !== undefined &&
        say.otherTotal(labelOf(column), written(stated, column), written(total, column))
      );
    }),
    below.length > 0 && say.below(below),
  ];

  const table: Table = {
    columns: columns.map((column) => ({ label: labelOf(column), type: column.type })),
    rows: rows.slice(0, mostRows).map((row) => ({
      cells: columns.map((column) => valueIn(row, column)),
      ...(unreadIn(row).length > 0 && { tone: 'warning' as const }),
    })),
    ...(totals.size > 0 && {
      totals: columns.map((column) =>
        isFigures(column) && totals.has(column) ? shown(totals.get(column) ?? 0n, column) : null,
      ),
    }),
    ...(rows.length > mostRows && { rowsLeftOut: rows.length - mostRows }),
  };
  const sums = [...totals].map(([column, total]) => `${labelOf(column)} ${written(total, column)}`);
  return { table, notes: [say.rows(rows.length, sums), ...cautions.filter((words) => !!words)] };
}
