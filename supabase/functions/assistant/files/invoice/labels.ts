import type { Spot } from '../pdf/layout.ts';
import { distinct } from '../lists.ts';

const ITEM_HEADING =
  /^(qty|quantity|kuantitas|banyak(nya)?|vol(ume)?|sat(uan)?|(unit )?price|harga( satuan)?|rate|nama barang)\b/i;

/** "No", "Tanggal" and "Total" also head the columns of an invoice's items. */
export const headsItems = ({ page, lineIndex }: Spot) => {
  const line = page[lineIndex] ?? [];
  const hasDescription = line.some(({ text }) =>
    /^(uraian|deskripsi|description|keterangan|items?|produk|product|rincian|barang|jasa|services?|details?)\b[^:]*$/i.test(
      text,
    ),
  );
  return (
    line.length > 1 &&
    line.every(({ text }) => !/\d{3}/.test(text)) &&
    (hasDescription || line.some(({ text }) => ITEM_HEADING.test(text)))
  );
};

/**
 * Finds a label at the start of a phrase, or after another label's value. It may be given in two
 * languages, as in "Jatuh Tempo / Due Date".
 */
export const label = (words: string) =>
  new RegExp(
    String.raw`(?:^|(?<=\d[,;]? (?:[-–] )?))(?:${words})(?![a-z])\.?(?: ?\/ ?[a-z .]+(?=:|$)| \([a-z .]+\))? ?[:#]? ?#?`,
    'i',
  );

/** The value after a label: in the same phrase, beside it, or else under it. */
export function valueAt<T>(spot: Spot, pattern: RegExp, read: (text: string) => T | undefined) {
  const match = pattern.exec(spot.text);
  if (!match) return undefined;
  const rest = spot.text.slice(match.index + match[0].length);
  if (rest) return read(rest);
  if (headsItems(spot)) return undefined;

  const beside = spot.after()[0];
  const below = spot.below();
  // The label may have its translation under it, and then the value.
  const under = below && pattern.exec(below.text)?.[0] === below.text ? below.below() : below;
  return (beside && read(beside.text)) ?? (under && read(under.text));
}

export const valuesOf = <T>(
  spots: Spot[],
  pattern: RegExp,
  read: (text: string) => T | undefined,
) =>
  distinct(
    spots.map((spot) => valueAt(spot, pattern, read)).filter((value) => value !== undefined),
  );

/** The value that the most telling kind of evidence gives. If that gives two, there is none. */
export function soleValue<T>(...byStrength: T[][]) {
  const values = distinct(byStrength.find((found) => found.length > 0) ?? []);
  return values.length === 1 ? values[0] : undefined;
}
