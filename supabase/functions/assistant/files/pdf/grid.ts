import { groupBy } from '../lists.ts';
import { hasFigure, type Sheet, type SheetRow, textCell } from '../sheet.ts';
import { couldBeHeader, isPlainHeader } from '../tables/header.ts';
import { overlap, type Page, type Phrase } from './layout.ts';

type Line = Phrase[];
type Span = Pick<Phrase, 'left' | 'right'>;

/** In font sizes: the lines of one cell are closer than this. */
const WRAPPED = 1.35;

const rowOf = (line: Line): SheetRow => ({
  number: 0,
  cells: line.map(({ text }) => textCell(text)),
});

export const isHeaderLine = (line: Line) =>
  line.length > 1 && couldBeHeader(rowOf(line)) && isPlainHeader(rowOf(line));

/** A heading may be centred over figures that are not, so full rows show where the columns are. */
function spansOf(header: Line, lines: Line[]): Span[] {
  const full = lines.filter((line) => line.length === header.length);
  return header.map((_, column) => {
    const phrases = full.flatMap((line) => line[column] ?? []);
    return {
      left: Math.min(...phrases.map(({ left }) => left)),
      right: Math.max(...phrases.map(({ right }) => right)),
    };
  });
}

/** Joins each line of a wrapped cell to the line with figures that it is closest to. */
function unwrapped(lines: Line[]) {
  const yOf = (index: number) => lines[index]?.[0]?.y ?? NaN;
  const groups = lines.map((line) => ({
    phrases: [...line],
    hasFigures: hasFigure(rowOf(line)) || isHeaderLine(line),
  }));
  const joints = lines
    .map((line, index) => ({ index, gap: (yOf(index + 1) - yOf(index)) / (line[0]?.size ?? 1) }))
    .filter(({ gap }) => gap > 0 && gap < WRAPPED)
    .sort((a, b) => Math.round(a.gap * 20) - Math.round(b.gap * 20));
  for (const { index } of joints) {
    const [upper, lower] = [groups[index], groups[index + 1]];
    if (!upper || !lower || (upper.hasFigures && lower.hasFigures)) continue;
    upper.phrases.push(...lower.phrases);
    upper.hasFigures ||= lower.hasFigures;
    for (let at = index + 1; groups[at] === lower; at++) groups[at] = upper;
  }
  return [...new Set(groups)].map(({ phrases }) => phrases);
}

/** The first table with headings that are known, as a sheet whose rows count from its header. */
export function sheetIn(pages: Page[]): Sheet | undefined {
  const lines = pages.flat();
  const top = lines.findIndex(
    (line, index) =>
      isHeaderLine(line) &&
      lines.slice(index + 1, index + 6).some((below) => hasFigure(rowOf(below))),
  );
  const header = lines[top];
  if (!header) return undefined;

  const isHeader = (line: Line) =>
    line.length === header.length && line.every(({ text }, at) => text === header[at]?.text);
  const isFolio = (line: Line) =>
    /^(hal(aman|\.)?|page) \d+|^\d+( ?(\/|of|dari) ?\d+)?$/i.test(
      line.map(({ text }) => text).join(' '),
    ) || /^(hal(aman|\.)?|page) \d+/i.test(line.at(-1)?.text ?? '');
  // Each page may repeat the letterhead and the header.
  const parts = pages
    .slice(pages.findIndex((page) => page.includes(header)))
    .map((page) =>
      page.slice(Math.max(0, page.findIndex(isHeader))).filter((line) => !isFolio(line)),
    );
  const spans = spansOf(header, parts.flat());
  const columnOf = (phrase: Phrase) => {
    const overlaps = spans.map((span) => overlap(span, phrase));
    return overlaps.indexOf(Math.max(...overlaps));
  };

  const rows = parts.flatMap(unwrapped).map((phrases, number) => {
    const byColumn = groupBy(phrases, columnOf);
    const textIn = (column: number) =>
      byColumn
        .get(column)
        ?.map(({ text }) => text)
        .join(' ');
    return { number, cells: spans.map((_, column) => textCell(textIn(column) ?? '')) };
  });
  return { name: '', letters: spans.map((_, column) => String(column + 1)), rows };
}
