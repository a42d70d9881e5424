import type { Day } from '../../_shared/domain/time.ts';
import { readDay } from './dates.ts';
import { type Currency, currencyIn, type Figure, readAmount, readNumber } from './figures.ts';
import { clipped, tidy } from './text.ts';

export interface Cell {
  /** A `dash` stands for nothing. `unsaved` is a formula whose result is not in the file. */
  kind: 'words' | 'figure' | 'day' | 'dash' | 'error' | 'unsaved';
  text: string;
  /** Stored as a number or a date. Otherwise `figure` and `day` are a first reading of the text. */
  stored?: boolean;
  figure?: Figure;
  day?: Day;
  currency?: Currency;
  /** Its format shows no decimals. */
  shownWhole?: boolean;
  /** Its formula adds up other cells of its column. */
  addsUp?: boolean;
  /** It repeats a merged cell that starts there. */
  mergedFrom?: 'left' | 'above';
}

export interface SheetRow {
  /** As the user sees it, from 1. */
  number: number;
  cells: (Cell | undefined)[];
}

/** A worksheet, or the table in a PDF, without its empty rows and columns. */
export interface Sheet {
  name: string;
  letters: string[];
  rows: SheetRow[];
  /** The day that a worksheet counts its dates from. */
  dayZero?: Day;
}

const LONGEST_CELL = 300;
const DASH = /^((rp\.? ?)?[-–—]+|n\/?a|null|none|nan|nihil)$/i;
const ERROR = /^#(n\/a|[a-z/0]+[!?])$/i;

export function textCell(written: string): Cell | undefined {
  const text = clipped(tidy(written.slice(0, 4 * LONGEST_CELL)), LONGEST_CELL);
  if (!text) return undefined;
  if (DASH.test(text)) return { kind: 'dash', text };
  if (ERROR.test(text)) return { kind: 'error', text };
  if (text.length > 45 || !/\d/.test(text)) return { kind: 'words', text };

  const day = readDay(text) ?? readDay(text, 'monthFirst');
  if (day) return { kind: 'day', text, day };
  const figure = readAmount(text) ?? readNumber(text);
  return {
    kind: figure === undefined ? 'words' : 'figure',
    text,
    figure,
    currency: currencyIn(text),
  };
}

/** A row's cells, with each merged one once. */
export const ownCells = ({ cells }: SheetRow) =>
  cells.filter((cell): cell is Cell => cell !== undefined && cell.mergedFrom !== 'left');

export const wordsOf = (row: SheetRow) =>
  ownCells(row)
    .filter(({ kind }) => kind === 'words')
    .map(({ text }) => text);

export const hasFigure = ({ cells }: SheetRow) =>
  cells.some((cell) => cell?.kind === 'figure' || cell?.kind === 'unsaved');

export const followsGap = (row: SheetRow, previous: SheetRow | undefined) =>
  row.number - 1 !== previous?.number;
