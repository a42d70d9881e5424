import { type CellObject, type Range, read, utils, type WorkSheet } from '@e965/xlsx';
import type { Cell, Sheet, SheetRow } from '../sheet.ts';
import { distinct } from '../lists.ts';
import { clipped, tidy } from '../text.ts';
import { LIMITS, Unreadable } from '../unreadable.ts';
import { cellReader } from './cell.ts';

const sourcesOf = (sheet: WorkSheet | undefined) =>
  Object.entries((sheet?.['!data'] ?? []) as CellObject[][]);

/** Gives every place under a merged cell that cell, marked as a repeat. */
function spread(merges: Range[], rows: SheetRow[], columns: number[]) {
  let places = 0;
  const indexOf = new Map(rows.map(({ number }, index) => [number - 1, index]));
  for (const { s: start, e: end } of merges) {
    const top = indexOf.get(start.r) ?? rows.length;
    const left = columns.indexOf(start.c);
    const right = columns.findLastIndex((column) => column <= end.c) + 1;
    const cell = rows[top]?.cells[left];
    if (!cell) continue;
    for (let index = top, row = rows[top]; row && row.number - 1 <= end.r; row = rows[++index]) {
      row.cells.fill({ ...cell, mergedFrom: 'left' }, left + 1, right);
      if (index > top) row.cells[left] = { ...cell, mergedFrom: 'above' };
      places += right - left;
    }
    // Merged cells never overlap.
    if (places > rows.length * columns.length) throw new Unreadable('damaged');
  }
}

function gridOf(sheet: WorkSheet | undefined, readCell: ReturnType<typeof cellReader>) {
  const filled = sourcesOf(sheet).flatMap(([row, sources]) => {
    const cells = new Map<number, Cell>();
    for (const [column, source] of Object.entries(sources)) {
      const cell = readCell(source, utils.encode_col(Number(column)));
      if (cell) cells.set(Number(column), cell);
    }
    return cells.size ? [{ number: Number(row) + 1, cells }] : [];
  });
  const columns = distinct(filled.flatMap(({ cells }) => [...cells.keys()])).sort((a, b) => a - b);
  if (columns.length > LIMITS.columns) throw new Unreadable('tooManyColumns');

  const rows = filled.map(({ number, cells }) => ({
    number,
    cells: columns.map((column) => cells.get(column)),
  }));
  spread(sheet?.['!merges'] ?? [], rows, columns);
  return { rows, letters: columns.map(utils.encode_col) };
}

/** The sheets that are not hidden. A formula gives the result that was saved with it. */
export function sheetsOf(bytes: Uint8Array): Sheet[] {
  const book = read(bytes, {
    dense: true,
    sheetStubs: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
  });
  const dayZero = book.Workbook?.WBProps?.date1904 ? '1904-01-01' : '1899-12-30';
  // A program that writes formulas without working them out leaves every result empty or 0.
  const calculated = Object.values(book.Sheets).some((sheet) =>
    sourcesOf(sheet).some(([, sources]) => Object.values(sources).some(({ f, v }) => f && v)),
  );
  const readCell = cellReader(dayZero, calculated);

  return book.SheetNames.filter((_, index) => !book.Workbook?.Sheets?.[index]?.Hidden).map(
    (name) => ({ name: clipped(tidy(name), 60), dayZero, ...gridOf(book.Sheets[name], readCell) }),
  );
}
