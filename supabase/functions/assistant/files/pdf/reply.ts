import { replyToInvoice } from '../invoice/reply.ts';
import { productList } from '../products/columns.ts';
import { type FileReading, LONGEST_TEXT, type Reader } from '../reader.ts';
import { replyToTables } from '../sheets-reply.ts';
import { columnsOf } from '../tables/columns.ts';
import { findTables, type FoundTable } from '../tables/find.ts';
import { clipped } from '../text.ts';
import { Unreadable } from '../unreadable.ts';
import { sheetIn } from './grid.ts';
import { type Page, pageOf } from './layout.ts';
import { checkUnpackedSize } from './weigh.ts';

const NOTHING_KNOWN = {
  en: "I can read this PDF, but found no supplier's invoice and no table that I can add up.",
  id: 'PDF ini terbaca, tetapi saya tidak menemukan faktur pemasok atau tabel yang bisa dijumlahkan.',
};

/** A scanning app stamps its name on each page, and a font with no letter codes reads as noise. */
const hasWords = (text: string) => new Set(text.match(/\p{L}{3,}|\d{3}/gu)).size > 5;

const MAX_UNREADABLE_RATIO = 0.05;

/** A PDF's grid is inferred from text positions. Mixed cell types mean that it is not a real table. */
const hasConsistentColumns = (table: FoundTable) =>
  columnsOf(table).columns.every((column) => {
    if (column.type === 'text') return true;
    const unreadableCells = column.cells.filter((cell) => column.read(cell) === undefined);
    return unreadableCells.length <= MAX_UNREADABLE_RATIO * column.cells.length;
  });

export async function readPages(pages: Page[], reader: Reader): Promise<FileReading> {
  const lines = pages.flat().map((line) => line.map(({ text }) => text).join('\t'));
  const text = clipped(lines.join('\n'), LONGEST_TEXT);
  if (!hasWords(text)) throw new Unreadable('scanned');

  const invoice = replyToInvoice(pages, reader);
  if (invoice) return { ...invoice, text };
  const sheet = sheetIn(pages);
  const tables = sheet ? findTables(sheet) : [];
  const isReliable = (table: FoundTable) => productList(table) || hasConsistentColumns(table);
  if (tables.length === 0 || !tables.every(isReliable)) {
    return { reply: { text: NOTHING_KNOWN[reader.language] }, text };
  }
  return { reply: await replyToTables(tables, reader), text };
}

export async function readPdf(bytes: Uint8Array, reader: Reader) {
  checkUnpackedSize(bytes);
  const { pagesOf } = await import('./open.ts');
  return readPages((await pagesOf(bytes)).map(pageOf), reader);
}
