import { readRupiah } from '../../_shared/domain/amounts.ts';
import { spellings } from './tokens.ts';

const ID = ' satu dua tiga empat lima enam tujuh delapan sembilan sepuluh sebelas'.split(' ');
const EN =
  ` one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen`.split(/\s+/);
const EN_TENS = '  twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

function spelledOut(number: number) {
  const [hundreds, rest] = [Math.floor(number / 100), number % 100];
  const [tens, ones] = [Math.floor(rest / 10), rest % 10];
  const id = ID[rest] ?? (tens === 1 ? `${ID[ones]} belas` : `${ID[tens]} puluh ${ID[ones]}`);
  const en = EN[rest] ?? `${EN_TENS[tens]} ${EN[ones]}`;
  if (hundreds === 0) return [id, en];
  return [
    `${hundreds === 1 ? 'seratus' : `${ID[hundreds]} ratus`} ${id}`,
    `${EN[hundreds]} hundred ${en}`,
    `${EN[hundreds]} hundred ${en && `and ${en}`}`,
  ];
}

/** Numbers below a thousand as they are spoken, each with its digits. */
export const SPOKEN_NUMBERS = new Map([
  ...Array.from({ length: 999 }, (_, index) => index + 1).flatMap((number) =>
    spelledOut(number).map((words): [string, string] => [words.trim(), String(number)]),
  ),
  ...ID.slice(1).map((word, index) => [`${word} setengah`, `${index + 1},5`] as const),
  ...EN.slice(1).map((word, index) => [`${word} and a half`, `${index + 1},5`] as const),
  ['setengah', '0,5'],
  ['half a', '0,5'],
  ['a hundred', '100'],
  ['a thousand', '1 ribu'],
  ['a million', '1 juta'],
  ['seribu', '1 ribu'],
  ['sejuta', '1 juta'],
  // Gocap and cepek are left out: they mean 50 and 100, or as many thousands.
  ['goceng', '5 ribu'],
  ['ceban', '10 ribu'],
  ['noban', '20 ribu'],
  ['goban', '50 ribu'],
]);

export const SCALES = spellings({
  ribu: 'ribu rb rbu rebu k thousand',
  juta: 'juta jt million',
  miliar: 'miliar milyar billion',
});

export const UNITS = spellings({
  sak: 'sak zak karung bag bags sack sacks',
  batang: 'batang btg lonjor bar bars rod rods stick sticks length lengths',
  lembar: 'lembar lbr sheet sheets',
  buah: 'buah bh biji pcs pc unit units piece pieces',
  dus: 'dus kardus karton kotak box boxes',
  pail: 'pail pails ember bucket buckets',
  kaleng: 'kaleng klg cans tin tins',
  rol: 'rol roll rolls gulung',
  bungkus: 'bungkus bks pack packs porsi',
  set: 'set sets',
  truk: 'truk rit truck trucks',
  liter: 'liter ltr l liters litre litres',
  kg: 'kg kilo kilos kilogram kilograms',
  ton: 'ton tons',
  m3: 'm3 kubik kibik cubic cbm',
  m2: 'm2 sqm',
  m: 'm meter mtr meters metre metres',
  cm: 'cm senti',
  mm: 'mm mili',
  inci: 'inci inch inches dim',
});

/** These tell one product from another. Nobody counts stock in them. */
export const SIZES = ['mm', 'cm', 'inci'];

export const isNumber = (word: string) => /^\d[\d.,/]*-?$/.test(word);

/** The unit that these words name, where "meter kubik" is one. */
export const unitOf = (words: string) =>
  UNITS.get(words.replace(/^(meter kubik|cubic met(er|re)s?)$/, 'm3'));

/** Reads words that are marked as money, such as "rp 50.000", "50 rb" or "1 juta 250 ribu". */
export function amountOf(words: string[]) {
  const text = words.map((word) => SCALES.get(word) ?? word).join(' ');
  const figure = text.replace(/^(rp|idr) | (rupiah|idr|perak)$/g, '');
  if (isNumber(figure)) return figure === text ? null : readRupiah(figure);

  const terms = /^(\S+ miliar ?)?(\S+ juta ?)?(?:(\S+ ribu)( [1-9][05]0)?)?$/.exec(figure);
  const amounts = terms?.slice(1).filter(Boolean).map(readRupiah) ?? [null];
  return amounts.reduce(
    (sum, amount) => (sum === null || amount === null ? null : sum + amount),
    0,
  );
}
