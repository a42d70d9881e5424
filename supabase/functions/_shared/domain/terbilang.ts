const DIGITS = ' satu dua tiga empat lima enam tujuh delapan sembilan'.split(' ');

const SCALES = [
  [1_000_000_000, 'miliar'],
  [1_000_000, 'juta'],
  [1000, 'ribu'],
  [100, 'ratus'],
  [10, 'puluh'],
] as const;

/** A whole number above 0 in Indonesian words, which an invoice carries under its total. */
export function terbilang(amount: number): string {
  if (amount > 10 && amount < 20) return amount === 11 ? 'sebelas' : `${DIGITS[amount - 10]} belas`;
  const scale = SCALES.find(([size]) => amount >= size);
  if (!scale) return DIGITS[amount] ?? '';

  const [size, word] = scale;
  const rest = amount % size;
  const count = (amount - rest) / size;
  const head = count === 1 && size <= 1000 ? `se${word}` : `${terbilang(count)} ${word}`;
  return `${head} ${terbilang(rest)}`.trim();
}
