import { type Day, dayAfter } from '../../../_shared/domain/time.ts';
import { type DateOrder, leadingDay, orderOf } from '../dates.ts';
import type { Spot } from '../pdf/layout.ts';
import { label, soleValue, valuesOf } from './labels.ts';

const DATE = String.raw`(?:tanggal|tgl)\.? ?`;
const ISSUED = label(
  `${DATE}(?:invoice|inv|faktur|nota|tagihan|terbit|penerbitan|diterbitkan|dokumen)|(?:invoice|inv\\.?|issued?|bill(?:ing)?|document) date|date (?:of (?:issue|invoice)|issued)|issued(?: on)?|diterbitkan(?: pada| tanggal)?`,
);
const ANY_DATE = label(
  `(?:hari ?[,/] ?)?(?:tanggal|tgl)(?:\\.? (?:transaksi|pembelian|penjualan))?|dated?`,
);
const PLACE = /^\p{L}[\p{L} .]{2,25}, ?(?=\d|\p{L}+ \d)/u;
const OTHER_PAPER =
  /\b(po|sj|do|so|order|pesanan|surat jalan|kontrak|spk|cetak|dicetak|printed|kirim)\b/i;

const DUE_WORDS = String.raw`(?:${DATE})?(?:(?:jatuh|jth|jt|j)\.? ?tempo|j\.?t)(?: pembayaran)?|tempo|(?:payment )?due(?: date)?|date due|batas (?:akhir |waktu )?(?:pembayaran|bayar)|tenggat(?: waktu)?`;
const DUE = label(DUE_WORDS);
const DUE_IN_SENTENCE =
  /\b(?:jatuh tempo|due|(?:bayar|dibayar|pembayaran|dilunasi|pay)\w*\b.{0,40}?(?:sebelum|paling lambat|selambat-lambatnya|by|before|no later than))(?: on| by| pada)?(?: tanggal| tgl\.?)?:? (?=\S)/i;

const TERMS = label(
  String.raw`(?:payment |credit )?terms?(?: of payment)?|t\.?o\.?p|(?:termin|tempo|syarat|jangka waktu|cara|metode|jenis)(?: pembayaran| bayar)?|pembayaran|payment|${DUE_WORDS}`,
);
const DAYS =
  /^(?:(?:kredit|credit|tempo|top|transfer),? )?\(?(?:(?:\d+\/\d+,? )?(?:nett?o?|n) ?[-/]? ?(\d{1,3})\b(?: days| hari)?|(\d{1,3}) ?(?:\([a-z ]+\) )?(?:hari|hr|days?)\b)/i;
const AT_ONCE =
  /^(?:c\.?o\.?d\.?|tunai|kontan|cash(?: on delivery)?|(?:due )?(?:up)?on receipt|immediate(?: payment)?)$/i;
const TERMS_IN_SENTENCE =
  /\b(?:pembayaran|dibayar|dilunasi|pelunasan|payment|payable|pay|jatuh tempo)\b[^.\d]{0,40}?(?=\d{1,3} |net ?\d)|^(?=net ?\d+(?: days| hari)?$)/i;
/** The days count from something that the invoice does not date, or skip weekends. */
const COUNTED_OTHERWISE =
  /eom|end of|akhir bulan|terima|recei|kirim|deliver|kerja|working|business|bast|tukar|selesai|complet/i;

function readTerms(text: string) {
  if (AT_ONCE.test(text)) return 0;
  const [, net, days = net] = DAYS.exec(text) ?? [];
  return days && !COUNTED_OTHERWISE.test(text) ? Number(days) : undefined;
}

const dateText = (text: string) =>
  leadingDay(text) || leadingDay(text, 'monthFirst') ? text : undefined;

/** The invoice's date and due date, and its terms in days where the due date comes from those. */
export function datesIn(spots: Spot[]): { date?: Day; dueDate?: Day; terms?: number } {
  const own = spots.filter(({ text }) => !OTHER_PAPER.test(text));
  const issued = [
    valuesOf(spots, ISSUED, dateText),
    valuesOf(own, ANY_DATE, dateText),
    valuesOf(
      own.filter((spot) => PLACE.test(spot.text) && !leadingDay(spot.text)),
      PLACE,
      dateText,
    ),
  ];
  const due = [valuesOf(spots, DUE, dateText), valuesOf(spots, DUE_IN_SENTENCE, dateText)];
  const terms = soleValue(
    valuesOf(spots, TERMS, readTerms),
    valuesOf(
      spots.filter(
        ({ text }) => !/denda|terlambat|keterlambatan|late\b|overdue|diskon|discount/i.test(text),
      ),
      TERMS_IN_SENTENCE,
      readTerms,
    ),
  );

  function readAs(order: DateOrder) {
    const sole = (texts: string[][]) =>
      soleValue(...texts.map((some) => some.map((text) => leadingDay(text, order)?.day)));
    const [date, dueDate] = [sole(issued), sole(due)];
    const byTerms = date && terms !== undefined ? dayAfter(date, terms) : undefined;
    return { date, dueDate, byTerms, isBackwards: !!date && !!dueDate && dueDate < date };
  }

  const usual = readAs(orderOf([...issued, ...due].flat()));
  const american = readAs('monthFirst');
  const agrees = ({ dueDate, byTerms }: typeof usual) => !!dueDate && dueDate === byTerms;
  const { date, dueDate, byTerms, isBackwards } =
    !agrees(usual) && agrees(american) ? american : usual;

  if (isBackwards) return {};
  return due.flat().length > 0 || !byTerms ? { date, dueDate } : { date, dueDate: byTerms, terms };
}
