import { grouped, MOST_RUPIAH, rupiahText } from '../../../_shared/domain/amounts.ts';
import { periodText } from '../../../_shared/domain/period-text.ts';
import { currencyIn, type Figure, ONE, wholeRupiah } from '../figures.ts';
import { type Page, type Spot, spotsOf } from '../pdf/layout.ts';
import type { BillFields, FileReading, Reader } from '../reader.ts';
import { sentences } from '../text.ts';
import { datesIn } from './dates.ts';
import { invoicePages, numberIn, numbersByPage } from './identity.ts';
import { partiesIn } from './parties.ts';
import { type Sum, sumsIn } from './sums.ts';
import { totalIn } from './total.ts';
import { FIELD_NAMES, say } from './words.ts';

const FIELDS = Object.keys(FIELD_NAMES) as (keyof BillFields)[];

const money = (figure: Figure) => rupiahText(wholeRupiah(figure));

function isForeign(spots: Spot[], sums: Sum[]) {
  const currencies = spots.map(({ text }) => currencyIn(text));
  const onlyForeign = currencies.includes('foreign') && !currencies.includes('rupiah');
  return onlyForeign || sums.some((one) => one.kind && one.isForeign);
}

/** For a member who may not record bills, and so gets no draft to read them from. */
function factsTable(bill: BillFields, { language }: Reader) {
  const written = (field: keyof BillFields) => {
    if (field === 'total') return `Rp\u00a0${bill.total}`;
    const isDay = field === 'date' || field === 'dueDate';
    return isDay ? periodText({ from: bill[field], to: bill[field] }, language) : bill[field];
  };
  return {
    columns: say.factHeadings.map((label) => ({ label: label[language], type: 'text' as const })),
    rows: FIELDS.map((field) => ({
      cells: [FIELD_NAMES[field][language], bill[field] ? written(field) : null],
    })),
  };
}

/** Undefined when the pages hold no invoice. */
export function replyToInvoice(all: Page[], reader: Reader): Omit<FileReading, 'text'> | undefined {
  const { language, companyName, permissions } = reader;
  const pages = invoicePages(all);
  const numbers = numbersByPage(pages);
  if (numbers.length > 1) return { reply: { text: say.several(numbers)[language] } };

  const spots = pages.flatMap(spotsOf);
  const sums = sumsIn(spots);
  const number = numbers[0] ?? numberIn(spots);
  if (!number && !sums.some(({ kind }) => kind)) return undefined;
  const { supplier, isOurOwn, otherBuyer } = partiesIn(spots, companyName);
  if (isOurOwn) return { reply: { text: say.ourOwn(companyName)[language] } };

  const foreign = isForeign(spots, sums);
  const { owed, paid, isDeducted, isSettled } = totalIn(foreign ? [] : sums);
  const total = owed && wholeRupiah(owed) <= MOST_RUPIAH ? owed : undefined;
  const { date = '', dueDate = '', terms } = datesIn(spots);
  const bill = {
    party: supplier ?? '',
    number: number ?? '',
    total: total ? grouped(wholeRupiah(total)) : '',
    date,
    dueDate,
  };

  const isStamped =
    spots.some(({ text }) => /^(status ?: ?)?(lunas|paid( in full)?)$/i.test(text)) && !paid;
  const notes = [
    say.read(bill.number, bill.party),
    otherBuyer && say.otherBuyer(otherBuyer, companyName),
    foreign && say.foreign,
    total && total % ONE !== 0n && say.rounded,
    (isSettled || isStamped) && say.settled,
    total &&
      paid &&
      (isDeducted ? say.remainder(money(paid), money(total)) : say.downPayment(money(paid))),
    terms !== undefined && say.terms(terms),
  ];
  if (!permissions.includes('finance')) {
    const text = sentences([...notes, say.notAllowed], language);
    return { reply: { text, tables: [factsTable(bill, reader)] } };
  }
  const unsure = FIELDS.filter((field) => !bill[field]);
  const next = unsure.length ? say.unsure(unsure.map((field) => FIELD_NAMES[field])) : say.check;
  return { reply: { text: sentences([...notes, next], language) }, bill };
}
