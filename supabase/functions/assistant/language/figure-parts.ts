import { readRupiah } from '../../_shared/domain/amounts.ts';
import { amountOf, isNumber, SCALES, SIZES, SPOKEN_NUMBERS, unitOf, UNITS } from './figures.ts';
import { join, type Part, type Run } from './parts.ts';
import { tokensOf } from './tokens.ts';

export function spokenNumber({ text, after }: Run) {
  const counts = SCALES.has(after?.text ?? '') || UNITS.has(after?.text ?? '');
  // As in "which one".
  if (/^(one|satu)$/.test(text) && !counts) return false;
  return SPOKEN_NUMBERS.has(text) && { text: SPOKEN_NUMBERS.get(text) };
}

export function amount({ text, after }: Run): Partial<Part> | false {
  const rupiah =
    /\d$/.test(text) && UNITS.has(after?.text ?? '') ? null : amountOf(text.split(' '));
  return rupiah !== null && { signs: ['amount'], text: String(rupiah) };
}

export function quantity({ text }: Run): Partial<Part> | false {
  const [number = '', ...words] = text.split(' ');
  const unit = unitOf(words.join(' '));
  if (!isNumber(number) || !unit) return false;
  return {
    signs: SIZES.includes(unit) ? ['quantity'] : ['quantity', 'count'],
    text: `${number} ${unit}`,
  };
}

export function bareFigure({ text }: Run): Partial<Part> | false {
  if (UNITS.has(text)) return { signs: ['unit'] };
  if (!isNumber(text)) return /\d/.test(text) && { signs: ['code'] };
  const rupiah = text.startsWith('0') ? 0 : (readRupiah(text) ?? 0);
  // "Kasbon 500" may mean 500 thousand, so a small number is never taken for rupiah.
  return rupiah >= 1000 ? { signs: ['number', 'count', 'amount'] } : { signs: ['number', 'count'] };
}

/** Every number in a text, spoken or in digits, with "50 ribu" as 50000. */
export function figuresIn(text: string) {
  const words = tokensOf(text).map((token) => ({ ...token, text: token.plain, signs: [] }));
  const parts = join(join(words, 6, spokenNumber), 8, amount);
  return parts.flatMap((part) => part.text.match(/\d+(?:[.,]\d+)*/g) ?? []);
}
