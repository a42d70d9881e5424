import { z } from 'zod';

/** A path in the app, such as `/tasks/ID`. */
export const appPath = z.string().regex(/^\/[a-z]/);

/**
 * What a column's cells hold. Text: `text`, `status` (a word, in the row's tone), `decimal`
 * ("-1728.5") and `day` (YYYY-MM-DD). Whole numbers: `rupiah`, `count`, `percent`, `duration`
 * (milliseconds) and `time` (a moment, shown as a time of day). Any cell may be null.
 */
const columnType = z.enum([
  'text',
  'status',
  'decimal',
  'day',
  'rupiah',
  'count',
  'percent',
  'duration',
  'time',
]);

const cell = z.union([z.string(), z.number(), z.null()]);

const row = z.object({
  cells: z.array(cell),
  link: appPath.optional(),
  tone: z.enum(['good', 'warning', 'bad']).optional(),
  /** Written after each of the row's decimals. */
  unit: z.string().optional(),
});

export const table = z.object({
  title: z.string().optional(),
  columns: z.array(z.object({ label: z.string(), type: columnType })),
  rows: z.array(row),
  /** One cell a column, null where there is no sum. It counts the rows left out too. */
  totals: z.array(cell).optional(),
  rowsLeftOut: z.number().optional(),
});

export type ColumnType = z.output<typeof columnType>;
export type Cell = z.output<typeof cell>;
export type Row = z.output<typeof row>;
export type Table = z.output<typeof table>;
