import type { Words } from '../../_shared/domain/notifications.ts';

export const MEGABYTE = 1024 * 1024;

/** What a hosted function can read in its 2 seconds of CPU and 256 MB, with room to spare. */
export const LIMITS = { rows: 5000, columns: 100, pages: 20, letters: 100_000, unpackedMb: 4 };

const { columns, pages, unpackedMb } = LIMITS;

const inWords = (count: number): Words => ({
  en: count.toLocaleString('en'),
  id: count.toLocaleString('id'),
});

const rows = inWords(LIMITS.rows);
const letters = inWords(LIMITS.letters);

const workbookOver = (cause: Words): Words => ({
  en: `This workbook ${cause.en}. I read up to ${rows.en} rows, ${columns} columns and ${unpackedMb} MB unpacked. Copy the rows you need into a new workbook and send that.`,
  id: `Berkas Excel ini ${cause.id}. Batasnya ${rows.id} baris, ${columns} kolom, dan ${unpackedMb} MB setelah diekstrak. Salin baris yang diperlukan ke berkas baru, lalu kirim lagi.`,
});

const pdfOver = (cause: Words): Words => ({
  en: `This PDF ${cause.en}. I read up to ${pages} pages, ${letters.en} characters and ${unpackedMb} MB unpacked. Send only the pages you need.`,
  id: `PDF ini ${cause.id}. Batasnya ${pages} halaman, ${letters.id} karakter, dan ${unpackedMb} MB setelah diekstrak. Kirim halaman yang diperlukan saja.`,
});

const CAUSES = {
  otherKind: {
    en: 'This file is not a PDF or an Excel workbook (.xlsx). Save it as one of those and send it again.',
    id: 'Berkas ini bukan PDF atau Excel (.xlsx). Simpan dalam salah satu format itu, lalu kirim lagi.',
  },
  olderOffice: {
    en: 'This file is in an older Office format, such as .xls. Save it as .xlsx or PDF and send it again.',
    id: 'Berkas ini memakai format Office lama, seperti .xls. Simpan sebagai .xlsx atau PDF, lalu kirim lagi.',
  },
  locked: {
    en: 'This file is locked with a password. Save a copy without one and send that.',
    id: 'Berkas ini dikunci dengan kata sandi. Simpan salinan tanpa kata sandi, lalu kirim lagi.',
  },
  damaged: {
    en: 'This file is damaged or incomplete, so I cannot open it. Download or save it again, then send the new copy.',
    id: 'Berkas ini rusak atau tidak lengkap, jadi tidak bisa dibuka. Unduh atau simpan ulang, lalu kirim lagi.',
  },
  scanned: {
    en: 'This PDF has no text that I can read; it looks like a scan or a photo. Ask for the original PDF, or type in the details.',
    id: 'PDF ini tidak berisi teks yang bisa dibaca; sepertinya hasil pindai (scan) atau foto. Minta PDF aslinya, atau ketik rinciannya.',
  },
  empty: {
    en: 'This file is empty: I found no rows to read.',
    id: 'Berkas ini kosong: tidak ada baris yang bisa dibaca.',
  },
  tooManyRows: workbookOver({ en: 'has too many rows', id: 'terlalu banyak barisnya' }),
  tooManyColumns: workbookOver({ en: 'has too many columns', id: 'terlalu banyak kolomnya' }),
  workbookTooLarge: workbookOver({ en: 'is too large', id: 'terlalu besar' }),
  tooManyPages: pdfOver({ en: 'has too many pages', id: 'terlalu banyak halamannya' }),
  pdfTooLarge: pdfOver({ en: 'is too large', id: 'terlalu besar' }),
} satisfies Record<string, Words>;

/** Something is wrong with the file, and its sender is told what. */
export class Unreadable extends Error {
  readonly words: Words;

  constructor(cause: keyof typeof CAUSES) {
    super(cause);
    this.words = CAUSES[cause];
  }
}

/** Runs a parser. Whatever it stumbles over, the cause is in the file. */
export async function parsing<T>(parse: () => T | Promise<T>) {
  try {
    return await parse();
  } catch (error) {
    throw error instanceof Unreadable ? error : new Unreadable('damaged');
  }
}
