import { readQuantity, readRupiah } from '../../_shared/domain/amounts.ts';

/** A number in ten-thousandths, so that sums are exact. */
export type Figure = bigint;

export const ONE: Figure = 10_000n;

export type Currency = 'rupiah' | 'foreign';

const RUPIAH = /\brp|\bidr|rupiah|\d ?(rb|ribu|jt|juta)\b|\d[,.]-/i;
const FOREIGN = /[$€£¥]|\b(usd|sgd|eur|myr|cny|rmb|jpy|aud|gbp)(?![a-z])/i;

export function currencyIn(text: string): Currency | undefined {
  if (RUPIAH.test(text)) return 'rupiah';
  return FOREIGN.test(text) ? 'foreign' : undefined;
}

export const sum = (figures: (Figure | undefined)[]) =>
  figures.reduce<Figure>((total, figure) => total + (figure ?? 0n), 0n);

export const magnitude = (figure: Figure) => (figure < 0n ? -figure : figure);

/** Equal but for the rounding of a printed amount. */
export const nearlyEqual = (a: Figure, b: Figure) => magnitude(a - b) <= ONE;

export const wholeRupiah = (figure: Figure) =>
  Number((figure + (figure < 0n ? -ONE : ONE) / 2n) / ONE);

/** Such as "-1728.5". */
export function decimalOf(figure: Figure) {
  const digits = String(magnitude(figure)).padStart(5, '0');
  const fraction = digits.slice(-4).replace(/0+$/, '');
  return `${figure < 0n ? '-' : ''}${digits.slice(0, -4)}${fraction && `.${fraction}`}`;
}

export function figureOf(decimal: string): Figure {
  const [whole = '', fraction = ''] = decimal.split('.');
  return BigInt(whole + fraction.padEnd(4, '0'));
}

const ENGLISH_GROUPS = /\d,\d{3}(,\d{3}|\.\d)/;
const INDONESIAN_MARKS = /\d\.\d{3}(\.\d{3}|,\d)|\d,\d{1,2}(?!\d)/;

/**
 * How a file groups its thousands, if its figures show it. An amount has no three decimals, so
 * "68,000" among `amounts` settles it, where "1,200" among `others` does not.
 */
export function groupingOf(amounts: string[], others: string[]) {
  const all = [...amounts, ...others].join(' ');
  const money = amounts.join(' ');
  if (INDONESIAN_MARKS.test(all) || /\d\.\d{3}(?!\d)/.test(money)) return 'dots';
  return ENGLISH_GROUPS.test(all) || /\d,\d{3}(?!\d)/.test(money) ? 'commas' : undefined;
}

function signed(text: string, read: (digits: string) => string | number | null) {
  const bare = text.replace(/\b(rp|idr)(?![a-z])\.? ?| ?rupiah$|[,.]-+(?=\)?$)|^'/gi, '').trim();
  const negative = /^(?:[-−–] ?(.+)|\( ?(.+?) ?\)|(.+)-)$/.exec(bare)?.slice(1).find(Boolean);
  const digits = negative ?? bare.replace(/^\+/, '');
  const value = digits.length > 21 ? null : read(digits);
  if (value === null || (typeof value === 'number' && !Number.isSafeInteger(value))) return;
  return figureOf(String(value)) * (negative ? -1n : 1n);
}

/** What the money field accepts, and what only files have: a sign, brackets and cents. */
export const readAmount = (text: string): Figure | undefined =>
  signed(
    text,
    (digits) => readRupiah(digits) ?? (/[.,]\d\d?$/.test(digits) ? readQuantity(digits) : null),
  );

export const readNumber = (text: string, grouping?: 'dots' | 'commas'): Figure | undefined =>
  signed(text, (digits) =>
    readQuantity(
      grouping === 'commas'
        ? digits.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'))
        : digits,
    ),
  );
