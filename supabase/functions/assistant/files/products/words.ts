import type { Words } from '../../../_shared/domain/notifications.ts';
import { clipped, counted, firstFew } from '../text.ts';

/** By the product form's own messages, and by what only a file can get wrong. */
export function problem(code: string, heading: string, written: string): Words {
  const text = `“${clipped(written, 30)}”`;
  const problems: Record<string, Words> = {
    required: { en: 'is empty', id: 'kosong' },
    rupiah: {
      en: `${text} is not an amount in whole rupiah`,
      id: `${text} bukan rupiah bulat yang sah`,
    },
    tooMuch: { en: `${text} is too high`, id: `${text} terlalu besar` },
    quantity: { en: `${text} is not a quantity`, id: `${text} bukan jumlah yang sah` },
    foreign: { en: 'is not in rupiah', id: 'tidak dalam rupiah' },
    error: { en: `has the error ${written}`, id: `berisi galat ${written}` },
    unsaved: {
      en: 'is a formula with no result; open the file in Excel and save it',
      id: 'berupa rumus tanpa hasil; buka berkas di Excel, lalu simpan',
    },
    lostDigits: {
      en: 'has lost digits in Excel; format the cell as text and type it again',
      id: 'terpotong angkanya oleh Excel; ubah format sel menjadi teks, lalu ketik ulang',
    },
  };
  const { en, id } = problems[code] ?? { en: 'is too long', id: 'terlalu panjang' };
  return { en: `${clipped(heading, 40)} ${en}`, id: `${clipped(heading, 40)} ${id}` };
}

const fieldName = (field: string): Words =>
  ({ sku: { en: 'SKU', id: 'SKU' }, name: { en: 'name', id: 'Nama' } })[field] ?? {
    en: 'barcode',
    id: 'Barcode',
  };

const ROW = { en: 'row', id: 'baris' };
const PRODUCT = { en: 'product', id: 'produk' };

export const say = {
  leftOutTitle: { en: 'Rows left out', id: 'Baris yang dilewati' },
  leftOutHeadings: [
    { en: 'Row', id: 'Baris' },
    { en: 'Product', id: 'Produk' },
    { en: 'Why', id: 'Alasan' },
  ],

  row: (number: string, sheet: string): Words =>
    sheet
      ? { en: `${sheet}, row ${number}`, id: `${sheet}, baris ${number}` }
      : { en: `Row ${number}`, id: `Baris ${number}` },

  repeats: (field: string, row: number, sheet: string): Words => ({
    en: `Same ${fieldName(field).en} as row ${row}${sheet && ` of ${sheet}`}`,
    id: `${fieldName(field).id} sama dengan baris ${row}${sheet && ` di ${sheet}`}`,
  }),

  registered: (field: string): Words => ({
    en: `A product with this ${fieldName(field).en} is already registered`,
    id: `${fieldName(field).id} ini sudah terdaftar`,
  }),

  drafted: (count: number): Words =>
    count === 0
      ? { en: 'This list has no new product to add.', id: 'Tidak ada produk baru di daftar ini.' }
      : {
          en: `I drafted ${counted(count, PRODUCT).en}. Nothing is saved until you confirm.`,
          id: `Draf ${counted(count, PRODUCT).id} sudah siap. Belum ada yang disimpan sebelum Anda konfirmasi.`,
        },

  bad: (count: number): Words => ({
    en: `I left out ${counted(count, ROW).en} with a problem.`,
    id: `${counted(count, ROW).id} dilewati karena bermasalah.`,
  }),

  known: (count: number): Words => ({
    en: `Already registered, and left unchanged: ${counted(count, PRODUCT).en}.`,
    id: `${counted(count, PRODUCT).id} sudah terdaftar dan tidak diubah.`,
  }),

  more: (count: number): Words => ({
    en: `The draft has no room for the other ${counted(count, PRODUCT).en}: confirm it, then send the same file again.`,
    id: `${counted(count, PRODUCT).id} lainnya belum muat: konfirmasi draf ini, lalu kirim lagi berkas yang sama.`,
  }),

  costFrom: (headings: string[]): Words => ({
    en: `The cost is from the column “${firstFew(headings)}”.`,
    id: `Harga diambil dari kolom “${firstFew(headings)}”.`,
  }),

  usualUnit: (unit: string): Words => ({
    en: `The list has no units, so I wrote “${unit}”.`,
    id: `Daftar ini tanpa satuan, jadi saya isi “${unit}”.`,
  }),

  madeSkus: {
    en: 'The list has no SKUs, so I made them from the names.',
    id: 'Daftar ini tanpa SKU, jadi saya buat dari namanya.',
  },
  noCost: {
    en: 'The list has no prices, so the cost is Rp 0.',
    id: 'Daftar ini tanpa harga, jadi harganya Rp 0.',
  },
  noQuantities: {
    en: 'Its quantities are not added to the stock: record a count for those.',
    id: 'Jumlah barangnya tidak masuk ke stok: catat lewat stok opname.',
  },
};
