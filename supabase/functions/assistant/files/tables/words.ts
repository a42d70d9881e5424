import type { Words } from '../../../_shared/domain/notifications.ts';
import { clipped, counted, firstFew } from '../text.ts';

interface UnreadCell {
  row: number;
  label: string;
  text: string;
}

const cellList = (cells: UnreadCell[], rowWord: string) =>
  firstFew(
    cells.map(({ row, label, text }) => `“${clipped(text, 30)}” (${label}, ${rowWord} ${row})`),
  );

export const say = {
  column: (letter: string): Words => ({ en: `Column ${letter}`, id: `Kolom ${letter}` }),

  rows(count: number, sums: string[]): Words {
    const rows = counted(count, { en: 'row', id: 'baris' });
    // The table has them all, and a sentence of many sums helps nobody.
    if (sums.length === 0 || sums.length > 3) return { en: `${rows.en}.`, id: `${rows.id}.` };
    return {
      en: `${rows.en}. In all: ${sums.join('; ')}.`,
      id: `${rows.id}. Totalnya: ${sums.join('; ')}.`,
    };
  },

  unread(cells: UnreadCell[]): Words {
    const { en, id } = counted(cells.length, { en: 'cell', id: 'sel' });
    return {
      en: `I could not read ${en}, which no total counts: ${cellList(cells, 'row')}.`,
      id: `Ada ${id} yang tidak terbaca dan tidak ikut dijumlahkan: ${cellList(cells, 'baris')}.`,
    };
  },

  unsaved: (labels: string[]): Words => ({
    en: `The formulas under ${firstFew(labels)} were saved without their results. Open the file in Excel, save it and send it again.`,
    id: `Rumus di kolom ${firstFew(labels)} tersimpan tanpa hasilnya. Buka berkas di Excel, simpan, lalu kirim lagi.`,
  }),

  decimalComma: (text: string): Words => ({
    en: `I read the comma in “${text}” as a decimal mark. If it means thousands, write the number without it.`,
    id: `Koma pada “${text}” saya baca sebagai desimal. Jika maksudnya ribuan, tulis tanpa koma.`,
  }),

  otherTotal: (label: string, stated: string, total: string): Words => ({
    en: `The file's own total for ${label} is ${stated}, but its rows add up to ${total}.`,
    id: `Total ${label} di berkas tertulis ${stated}, padahal barisnya berjumlah ${total}.`,
  }),

  below: (lines: string[]): Words => ({
    en: `Also in the file, and not in that total: ${firstFew(lines)}.`,
    id: `Tertulis juga di berkas, di luar total itu: ${firstFew(lines)}.`,
  }),

  notShown(count: number, sheets: string[]): Words {
    const { en, id } = counted(count, { en: 'more table', id: 'tabel lain' });
    return {
      en: `There is no room for ${en} (${firstFew(sheets)}). Send those in a file of their own.`,
      id: `${id} tidak muat (${firstFew(sheets)}). Kirim dalam berkas tersendiri.`,
    };
  },
};
