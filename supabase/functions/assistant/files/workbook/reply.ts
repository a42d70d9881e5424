import { type FileReading, LONGEST_TEXT, type Reader } from '../reader.ts';
import type { Sheet } from '../sheet.ts';
import { replyToTables } from '../sheets-reply.ts';
import { findTables } from '../tables/find.ts';
import { clipped } from '../text.ts';
import { parsing, Unreadable } from '../unreadable.ts';
import { cellsOnly } from './unpack.ts';

const ROWS_OF_TEXT = 500;

async function open(bytes: Uint8Array) {
  const checked = await parsing(() => cellsOnly(bytes));
  const { sheetsOf } = await import('./sheets.ts');
  return parsing(() => sheetsOf(checked));
}

const textOf = ({ name, rows }: Sheet) => [
  `# ${name}`,
  ...rows.slice(0, ROWS_OF_TEXT).map(({ cells }) =>
    cells
      .map((cell) => (cell?.mergedFrom ? '' : cell?.text))
      .join('\t')
      .trimEnd(),
  ),
  ...(rows.length > ROWS_OF_TEXT ? ['…'] : []),
];

export async function readWorkbook(bytes: Uint8Array, reader: Reader): Promise<FileReading> {
  const sheets = await open(bytes);
  const tables = sheets.flatMap(findTables);
  if (tables.length === 0) throw new Unreadable('empty');
  const text = clipped(sheets.flatMap(textOf).join('\n'), LONGEST_TEXT);
  return { reply: await replyToTables(tables, reader), text };
}
