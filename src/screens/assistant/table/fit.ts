import type { ColumnType } from '@domain/assistant/table';

export const COLUMN_GAP = 10;

/** A generous guess at Work Sans: a digit at 14 px, and a letter at 12 px. */
const CELL_LETTER = 8.6;
const SMALL_LETTER = 7.2;
const BADGE_PADDING = 22;
/** Text may wrap down to `least`, or to `long` if it would take many lines, and asks for `most` at most. */
const TEXT_WIDTHS = { least: 110, long: 150, most: 280 };
/** With more columns than this it is a sheet, which scrolls sideways. */
const MOST_TO_FOLD = 5;

/** When columns compete for room, the earlier type wins, and of one type the last, which is the result. */
const WORTH: ColumnType[] = [
  'rupiah',
  'decimal',
  'status',
  'percent',
  'duration',
  'count',
  'time',
  'day',
  'text',
];

export interface WrittenColumn {
  label: string;
  type: ColumnType;
  texts: string[];
}

export interface Fit {
  shown: { index: number; width: number }[];
  /** These go on a line under each row. */
  folded: number[];
  scrolls: boolean;
}

const longest = (texts: string[]) => Math.max(0, ...texts.map(({ length }) => length));
const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

function measure({ label, type, texts }: WrittenColumn, index: number, fontScale: number) {
  const heading = (longest(label.split(' ')) + 1) * SMALL_LETTER;
  const cells =
    type === 'status'
      ? longest(texts) * SMALL_LETTER + BADGE_PADDING
      : longest(texts) * CELL_LETTER;
  const whole = Math.ceil(Math.max(heading, cells) * fontScale);
  const wraps = type === 'text';
  const narrowest = whole > TEXT_WIDTHS.most ? TEXT_WIDTHS.long : TEXT_WIDTHS.least;
  return {
    index,
    worth: WORTH.indexOf(type),
    least: wraps ? Math.min(whole, narrowest) : whole,
    wanted: wraps ? Math.min(whole, TEXT_WIDTHS.most) : whole,
  };
}

type Measured = ReturnType<typeof measure>;

const needed = (columns: Measured[]) =>
  sum(columns.map(({ least }) => least)) + COLUMN_GAP * (columns.length - 1);

/** Spare room goes first to text that would wrap, and then to all alike. */
function share(columns: Measured[], room: number) {
  const spare = room - needed(columns);
  const lacking = sum(columns.map(({ wanted, least }) => wanted - least));
  const forText = Math.min(Math.max(spare, 0), lacking);
  return columns.map(({ index, least, wanted }) => ({
    index,
    width:
      least +
      (lacking && (forText * (wanted - least)) / lacking) +
      (spare - forText) / columns.length,
  }));
}

/** Lays a table out in `room` pixels, so that no figure wraps or is cut. The first column always stays. */
export function fitTable(written: WrittenColumn[], room: number, fontScale = 1): Fit {
  const columns = written.map((column, index) => measure(column, index, fontScale));
  if (needed(columns) > room && columns.length > MOST_TO_FOLD) {
    const shown = columns.map(({ index, least, wanted }) => ({
      index,
      width: (least + wanted) / 2,
    }));
    return { shown, folded: [], scrolls: true };
  }

  const kept = columns.slice(0, 1);
  for (const column of columns.slice(1).sort((a, b) => a.worth - b.worth || b.index - a.index)) {
    if (needed([...kept, column]) <= room) kept.push(column);
  }
  return {
    shown: share(
      columns.filter((column) => kept.includes(column)),
      room,
    ),
    folded: columns.filter((column) => !kept.includes(column)).map(({ index }) => index),
    scrolls: false,
  };
}
