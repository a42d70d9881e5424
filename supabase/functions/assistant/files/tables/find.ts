import { followsGap, hasFigure, ownCells, type Sheet, type SheetRow, wordsOf } from '../sheet.ts';
import { type Body, bodyOf, namesTotal } from './body.ts';
import {
  couldBeHeader,
  headingsOf,
  isLabelledFact,
  isPlainHeader,
  isSubheader,
  knownHeadings,
  numbersColumns,
} from './header.ts';

export interface FoundTable extends Body {
  sheet: Sheet;
  /** What is written above it. */
  titles: string[];
  /** One for each of the sheet's columns, empty where it has none. */
  headings: string[];
}

interface Block {
  header: SheetRow[];
  rows: SheetRow[];
}

/** A letterhead has at most this many rows of several cells. */
const LONGEST_PREAMBLE = 10;

const widthOf = (row: SheetRow) => ownCells(row).length;

/** As opposed to the titles and facts above one. */
function isTable({ header: [header], rows }: Block) {
  if (rows.length > 4 * LONGEST_PREAMBLE) return true;
  const wide = rows.filter((row) => widthOf(row) > 1 && !isLabelledFact(row));
  if (wide.length > LONGEST_PREAMBLE) return true;
  if (header && isPlainHeader(header)) return wide.length > 0;
  return wide.length > 1 && wide.every((row) => hasFigure(row) && (header || widthOf(row) > 2));
}

function startsTable(row: SheetRow, block: Block, below: SheetRow[]) {
  if (below.length === 0 || !couldBeHeader(row)) return false;
  if (row.cells.filter(Boolean).length < 0.6 * Math.max(...below.map(widthOf))) return false;

  const [header] = block.header;
  const previous = block.rows.at(-1) ?? block.header.at(-1);
  const standsApart =
    !previous || followsGap(row, previous) || widthOf(previous) === 1 || namesTotal(previous);
  if (isTable(block)) return standsApart && isPlainHeader(row);
  if (isPlainHeader(row)) return true;

  // Its words say little, so it must stand out from what it would turn into a letterhead.
  const earlier = [...block.header, ...block.rows].filter((other) => !isLabelledFact(other));
  if (earlier.every((other) => widthOf(other) < widthOf(row))) {
    return !header || standsApart || knownHeadings(row) >= knownHeadings(header);
  }
  return standsApart && !earlier.some(hasFigure) && widthOf(row) === 2 && below.every(hasFigure);
}

const textOf = ({ cells }: SheetRow) => cells.map((cell) => cell?.text.toLowerCase()).join('\t');

function blocksOf(rows: SheetRow[]) {
  let block: Block = { header: [], rows: [] };
  const blocks = [block];
  for (const [index, row] of rows.entries()) {
    const [header] = block.header;
    const isUnderHeader = header && block.rows.length === 0;
    const repeats = (other: SheetRow) =>
      other.cells[0]?.kind === row.cells[0]?.kind && textOf(other) === textOf(row);

    if (block.header.some(repeats) || (header && numbersColumns(row) && isUnderHeader)) continue;
    if (isUnderHeader && isSubheader(row, block.header.at(-1) ?? header)) block.header.push(row);
    else if (startsTable(row, block, rows.slice(index + 1, index + 4))) {
      blocks.push((block = { header: [row], rows: [] }));
    } else block.rows.push(row);
  }
  return blocks.filter((found) => found === block || isTable(found));
}

/** A list in one column has no row that is wider than its title, so its heading must be known. */
function withLoneHeading(block: Block): Block {
  if (block.header.length || block.rows.some((row) => widthOf(row) > 1)) return block;
  const at = block.rows.slice(0, LONGEST_PREAMBLE).findIndex(knownHeadings);
  return at < 0 ? block : { header: block.rows.slice(at, at + 1), rows: block.rows.slice(at + 1) };
}

/** A list printed in two or three runs across the page, each under the same headings, is one list. */
function unfolded(table: FoundTable): FoundTable {
  const { headings, rows, closing } = table;
  const width = headings.indexOf(headings[0] ?? '', 1);
  const repeats = headings.every((heading, at) => heading && heading === headings[at % width]);
  if (width < 2 || !repeats || closing.length > 0) return table;
  const runs = Array.from({ length: headings.length / width }, (_, run) =>
    rows.map((row) => ({ ...row, cells: row.cells.slice(run * width, (run + 1) * width) })),
  );
  return { ...table, headings: headings.slice(0, width), rows: runs.flat().filter(widthOf) };
}

/** The tables on a sheet, from the top. */
export function findTables(sheet: Sheet): FoundTable[] {
  let lastRow = 0;
  return blocksOf(sheet.rows)
    .map(withLoneHeading)
    .flatMap(({ header, rows }) => {
      const body = bodyOf(rows);
      const top = (header[0] ?? rows[0])?.number ?? 0;
      const above = sheet.rows.filter(({ number }) => number > lastRow && number < top);
      lastRow = (body.closing.at(-1) ?? body.rows.at(-1))?.number ?? top;
      const isBareHeader =
        !header.length &&
        rows.every((row) => widthOf(row) < 2 || isPlainHeader(row)) &&
        rows.some(isPlainHeader);
      if (body.rows.length === 0 || isBareHeader) return [];

      const headings = headingsOf(
        header,
        above.find(({ number }) => number === top - 1),
      );
      return unfolded({
        ...body,
        sheet,
        titles: above.filter((row) => widthOf(row) === 1).flatMap(wordsOf),
        headings: sheet.letters.map((_, column) => headings[column] ?? ''),
      });
    });
}
