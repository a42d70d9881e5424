import { readDay } from '../dates.ts';
import { type Page, type Spot, spotsOf } from '../pdf/layout.ts';
import { distinct } from '../lists.ts';
import { label, soleValue, valuesOf } from './labels.ts';

const INVOICE =
  '(?:(?:sales|tax|commercial|pro-? ?forma|service) )?invoice(?: (?:penjualan|tagihan|dp|uang muka|pelunasan))?|faktur(?! pajak)(?: (?:penjualan|tagihan|pembelian))?|nota(?: (?:penjualan|tagihan|kontan|pembelian))?|(?:surat )?tagihan|k[uw]itansi';
const OTHER =
  '(?:surat )?penawaran(?: harga)?|quotation|quote|estimate|(?:purchase|sales|delivery) order|(?:surat )?pesanan(?: pembelian)?|surat jalan|delivery note|packing list|faktur pajak|nota (?:kredit|retur)|credit (?:note|memo)|daftar (?:harga|tagihan|faktur)|price ?list|slip gaji|payslip|rekening koran|statement(?: of account)?|berita acara|laporan|rekap';

const titled = (words: string) =>
  new RegExp(
    String.raw`^(?:${words})(?: ?[/(-] ?[a-z ]+\)?)?(?: (?:no\.? ?:? ?|# ?)?\S*\d\S*)?$`,
    'i',
  );

const INVOICE_TITLE = titled(INVOICE);
const OTHER_TITLE = new RegExp(String.raw`^(?:${OTHER})\b(?! ?(no|number|date|#))[^:]*$`, 'i');

export const isTitle = (text: string) => INVOICE_TITLE.test(text) || OTHER_TITLE.test(text);

const NUMBER = 'no|nomor|nomer|number|num|nr|id';
const KINDS = 'invoice|inv|faktur|fak|nota|tagihan|bill|k[uw]itansi';
const OWN_NUMBER = label(
  String.raw`(?:${NUMBER})\.? ?(?:${KINDS})|(?:${KINDS})\.? ?(?:${NUMBER}|#)`,
);
const AFTER_TITLE = label(`(?:${INVOICE})(?![-/]\\S*\\d)`);
const ANY_NUMBER = label(
  String.raw`^(?:(?:no|nomor|nomer|number)(?:\.? (?:dokumen|transaksi|bukti))?|(?:document|doc) (?:no|number)|#(?:(?=\w)(?<![a-z]))?)`,
);

const TAX_SERIAL = /^\d{3}\.\d{3}-\d\d\.\d{8}$/;

function readCode(text: string) {
  const [code = ''] = text.split(/[,;]? (?:[-–] )?(?:tanggal|tgl|dated?|jatuh|due)\b/i);
  const isCode = /^([A-Z]{1,5} )?\w+( ?[-/] ?\w+|\.\w+)*$/.test(code) && /\d/.test(code);
  const isOtherFigure =
    readDay(code) || TAX_SERIAL.test(code) || /^[1-9]\d{0,2}(\.\d{3})+$/.test(code);
  return isCode && !isOtherFigure && code.length <= 40 ? code : undefined;
}

export function numberIn(spots: Spot[]) {
  // "No. 12" under a street is a house.
  const offStreet = spots.filter(
    (spot) =>
      ANY_NUMBER.test(spot.text) &&
      !(/^no\.? ?\d{1,3}\w?$/i.test(spot.text) && !isTitle(spot.above()?.text ?? '')),
  );
  return soleValue(
    valuesOf(spots, OWN_NUMBER, readCode),
    [
      ...valuesOf(
        spots.filter(({ text }) => /\d|:$/.test(text)),
        AFTER_TITLE,
        readCode,
      ),
    ],
    valuesOf(offStreet, ANY_NUMBER, readCode),
    spots.flatMap(
      (spot) =>
        (INVOICE_TITLE.test(spot.text) && readCode(spot.below()?.text.replace(/^# ?/, '') ?? '')) ||
        [],
    ),
    spots.flatMap(
      ({ text }) => (text.startsWith('#') && readCode(text.replace(/^# ?:? ?/, ''))) || [],
    ),
  );
}

/** By its largest title. Labels such as "Surat Jalan" are smaller, or come later. */
function kindOf(page: Page) {
  const [title] = page
    .flat()
    .filter(({ text }) => isTitle(text))
    .sort((a, b) => Math.round(b.size) - Math.round(a.size));
  if (!title) return undefined;
  const line = page.find((phrases) => phrases.includes(title)) ?? [];
  const headsColumn =
    line.length > 2 &&
    line.every(({ size }) => size === title.size) &&
    line.every(({ text }) => !/[:\d]/.test(text));
  if (headsColumn) return undefined;
  return INVOICE_TITLE.test(title.text) ? 'invoice' : 'other';
}

/** The pages of an invoice, without the delivery note or tax form that is sent along with it. */
export function invoicePages(pages: Page[]) {
  let kind: ReturnType<typeof kindOf>;
  return pages.filter((page) => {
    kind = kindOf(page) ?? kind;
    if (!kind && valuesOf(spotsOf(page), OWN_NUMBER, readCode).length > 0) kind = 'invoice';
    return kind === 'invoice';
  });
}

export const numbersByPage = (pages: Page[]) =>
  distinct(
    pages.flatMap((page, at) => ((at === 0 || kindOf(page)) && numberIn(spotsOf(page))) || []),
  );
