import type { Words } from '../../_shared/domain/notifications.ts';

/** A paragraph of those notes that apply. */
export const sentences = (notes: (Words | false | '' | 0n | undefined)[], language: keyof Words) =>
  notes.flatMap((note) => (note ? note[language] : [])).join(' ');

/** One line, without the invisible characters that come with pasted and exported text. */
export const tidy = (text: string) =>
  text
    .replace(/[\p{Cf}\p{Cs}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

export const clipped = (text: string, longest: number) =>
  text.length <= longest ? text : `${text.slice(0, longest - 1).replace(/\p{Cs}$/u, '')}…`;

/** Lower-case words with single spaces: "Harga_Satuan (Rp)" is "harga satuan rp". */
export const plainWords = (text: string) =>
  text
    .toLowerCase()
    .replace(/[^\p{L}\d%]+/gu, ' ')
    .trim();

/** The first few of a list, for a sentence. */
export const firstFew = (texts: string[], most = 5) =>
  texts.slice(0, most).join(', ') + (texts.length > most ? ', …' : '');

/** Such as "1 row" and "2,000 rows". */
export const counted = (count: number, noun: { en: string; id: string }) => ({
  en: `${count.toLocaleString('en')} ${noun.en}${count === 1 ? '' : 's'}`,
  id: `${count.toLocaleString('id')} ${noun.id}`,
});
