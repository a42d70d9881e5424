import type { CellObject } from '@e965/xlsx';
import { calendarDate, DAY, type Day } from '@domain/time';
import { shareFile } from './share';

export type Cell = string | number | null | { day: Day } | { rupiah: number };

export interface Sheet {
  name: string;
  rows: Cell[][];
}

export type Column<Item> = [heading: string, cell: (item: Item) => Cell];

export const table = <Item>(items: Item[], columns: Column<Item>[]) => [
  columns.map(([heading]) => heading),
  ...items.map((item) => columns.map(([, cell]) => cell(item))),
];

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const DAYS_BEFORE_1970 = 25_569;

/** Text is always a text cell, so that "=1+1" is never a formula. */
function cellOf(value: Cell): CellObject {
  if (value === null) return { t: 'z' };
  if (typeof value === 'string') return { t: 's', v: value };
  if (typeof value === 'number') return { t: 'n', v: value };
  if ('rupiah' in value) return { t: 'n', v: value.rupiah, z: '#,##0' };
  return { t: 'n', v: calendarDate(value.day).getTime() / DAY + DAYS_BEFORE_1970, z: 'dd/mm/yyyy' };
}

function columnWidths(rows: Cell[][]) {
  const widths: { wch: number }[] = [];
  // A lone cell is a title, which may run over its neighbours.
  for (const row of rows.filter((cells) => cells.length > 1)) {
    row.forEach((cell, column) => {
      const length = cell && typeof cell === 'object' ? 13 : String(cell ?? '').length;
      widths[column] = { wch: Math.min(50, Math.max(widths[column]?.wch ?? 0, length + 2)) };
    });
  }
  return widths;
}

export async function shareWorkbook(name: string, sheets: Sheet[]) {
  const { utils, writeXLSX } = await import('@e965/xlsx');
  const book = utils.book_new();
  for (const { name: title, rows } of sheets) {
    const sheet = utils.aoa_to_sheet(rows.map((row) => row.map(cellOf)));
    utils.book_append_sheet(book, { ...sheet, '!cols': columnWidths(rows) }, title);
  }
  await shareFile(`${name}.xlsx`, writeXLSX(book, { type: 'array', compression: true }), XLSX_TYPE);
}
