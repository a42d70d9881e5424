import { replyToInvoice } from '../invoice/reply.ts';
import { type FileReading, LONGEST_TEXT, type Reader } from '../reader.ts';
import { replyToTables } from '../sheets-reply.ts';
import { findTables } from '../tables/find.ts';
import { clipped } from '../text.ts';
import { Unreadable } from '../unreadable.ts';
import { sheetIn } from './grid.ts';
import { type Page, pageOf } from './layout.ts';
import { checkUnpackedSize } from './weigh.ts';

const NOTHING_KNOWN = {
  en: "I can read this PDF, but found no supplier's invoice and no table in it.",
  id: 'PDF ini terbaca, tetapi saya tidak menemukan faktur pemasok atau tabel di dalamnya.',
};

/** A scanning app stamps its name on each page, and a font with no letter codes reads as noise. */
const hasWords = (text: string) => new Set(text.match(/\p{L}{3,}|\d{3}/gu)).size > 5;

export async function readPages(pages: Page[], reader: Reader): Promise<FileReading> {
  const lines = pages.flat().map((line) => line.map(({ text }) => text).join('\t'));
  const text = clipped(lines.join('\n'), LONGEST_TEXT);
  if (!hasWords(text)) throw new Unreadable('scanned');

  const invoice = replyToInvoice(pages, reader);
  if (invoice) return { ...invoice, text };
  const sheet = sheetIn(pages);
  const tables = sheet ? findTables(sheet) : [];
  if (tables.length === 0) return { reply: { text: NOTHING_KNOWN[reader.language] }, text };
  return { reply: await replyToTables(tables, reader), text };
}

export async function readPdf(bytes: Uint8Array, reader: Reader) {
  checkUnpackedSize(bytes);
  const { pagesOf } = await import('./open.ts');
  return readPages((await pagesOf(bytes)).map(pageOf), reader);
}
