import { currencyIn, type Figure, magnitude, readAmount } from '../figures.ts';
import type { Spot } from '../pdf/layout.ts';
import { plainWords } from '../text.ts';
import { headsItems } from './labels.ts';

const OF_GOODS =
  '( (harga|biaya|nilai|price|amount|belanja|penjualan|pembelian|jual|barang dan jasa))*';
const PAY = '(di ?bayar(kan)?|ditagih(kan)?|ditransfer)';

/** What the label of an amount says it is. The first that fits wins. */
const KINDS = [
  [
    'subtotal',
    /^(sub ?total|dpp|dasar pengenaan|untaxed|harga jual|tax base)|^(total|jumlah|amount).* (sebelum|before|excl\w*|bruto|dpp)\b/,
  ],
  [
    'due',
    /^(sisa|kurang bayar|kekurangan|saldo (terutang|tagihan|jatuh tempo)|pelunasan|remaining|outstanding|left to pay)|^(balance|(total )?(balance|amount) due|total due)$/,
  ],
  [
    'final',
    new RegExp(
      `^(grand total|(total|jumlah|nilai)( total)? (tagihan|faktur|invoice|nota|akhir|keseluruhan|bersih|netto|bayar|pembayaran|tertagih|payable|to pay)|jumlah total|(invoice|net) (total|amount)|(total )?(amount|net) payable|((total|jumlah) )?(tagihan )?((yang|yg) )?(harus|perlu) ${PAY}|(total|jumlah) (yang |yg )?ditagih(kan)?)$|^(grand total|(total|jumlah).* (setelah|termasuk|incl\\w*|after|with) (ppn|pajak|tax|vat))`,
    ),
  ],
  [
    'paid',
    /^((total|jumlah|less|dikurangi|potongan) )?(dp|uang muka|u muka|down ?payment|deposit|panjar|tanda jadi|advance|((sudah|telah|yang) )*(dibayar|terbayar)|(amount )?paid|payments? (made|received)|pembayaran (diterima|sebelumnya))\b|^(bayar|payments?|pembayaran)$/,
  ],
  [
    'less',
    /^((total|jumlah|less|dikurangi) )?(diskon|discount|disc|potongan|pot|rabat|pph|withholding|retensi|retention|retur|voucher)\b/,
  ],
  ['tax', /^((total|jumlah|sales|termasuk|incl\w*) )?(ppn|pajak|tax|taxes|vat|gst)\b/],
  [
    'more',
    /^((total|biaya|bea) )?(ongkir|ongkos|kirim|pengiriman|angkut|shipping|freight|delivery|handling|m[ae]terai|stamp|admin\w*|asuransi|lain|other|pembulatan|rounding|adjustment)\b/,
  ],
  ['total', new RegExp(`^(total|jumlah|jml|ttl)${OF_GOODS}$`)],
] as const;

/** An amount under the items, or in a box at the top. */
export interface Sum {
  /** Undefined when its label is not known. */
  kind: (typeof KINDS)[number][0] | undefined;
  amount: Figure;
  isIncluded: boolean;
  isForeign: boolean;
}

function kindOf(labelText: string) {
  const spellings = labelText
    .replace(/\(.*?\)|\b(rp|idr|usd|sgd|eur)\b/gi, '')
    .split(/ ?\/ ?/)
    .map(plainWords);
  return KINDS.find(([, pattern]) => spellings.some((words) => pattern.test(words)))?.[0];
}

const FOREIGN_MARK = /\b(usd|sgd|eur|myr|cny|jpy|aud|gbp)(?![a-z])|[a-z]{0,2}[$€£¥]/gi;
const ENDING_AMOUNT =
  /^(.*?[a-z%):=].*?)[ :=]((?:[-(] ?)?(?:rp\.?|idr|usd|\$)? ?[-(]?\d[\d.,]*-?\)?(?: (?:idr|usd))?)$/i;

function amountOf(text: string) {
  const amount = readAmount(text.replace(FOREIGN_MARK, '').replace(/^= ?/, '').trim());
  return amount === undefined ? undefined : magnitude(amount);
}

/** "Total  120  Rp 5.000.000" counts the goods first, and "PPN  11%  Rp 550.000" gives the rate. */
function amountBeside(spot: Spot) {
  const texts = spot
    .after()
    .map(({ text }) => text)
    .filter((text) => !/^(=|\(?[\d.,]+ ?%\)?)$/.test(text));
  const end = texts.findIndex((text) => amountOf(text) === undefined);
  return texts.slice(0, end < 0 ? undefined : end);
}

function sumAt(spot: Spot): Sum | undefined {
  if (!/\p{L}{2}/u.test(spot.text) || amountOf(spot.text) !== undefined) return undefined;
  const beside = amountBeside(spot);
  const [, inlineLabel, inline] = (beside.length === 0 && ENDING_AMOUNT.exec(spot.text)) || [];
  const labelText = inlineLabel ?? spot.text;
  const kind = labelText.length < 50 ? kindOf(labelText) : undefined;
  const written =
    beside.at(-1) ?? inline ?? (kind && !headsItems(spot) ? spot.below()?.text : undefined);
  const amount = written === undefined ? undefined : amountOf(written);
  // A count, a rate or the 23 of "PPh 23" is no amount of money.
  if (amount === undefined || /^[1-9]\d{0,2}$/.test(written ?? '')) return undefined;
  return {
    kind: beside.length > 2 && kind !== 'total' ? undefined : kind,
    amount,
    isIncluded: /termasuk|incl/i.test(labelText),
    isForeign: currencyIn(`${labelText} ${written}`) === 'foreign',
  };
}

export const sumsIn = (spots: Spot[]) => spots.flatMap((spot) => sumAt(spot) ?? []);
