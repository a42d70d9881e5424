import fc from 'fast-check';
import { MOST_RUPIAH } from './amounts.ts';
import { terbilang } from './terbilang.ts';

test.each([
  [10, 'sepuluh'],
  [11, 'sebelas'],
  [119, 'seratus sembilan belas'],
  [1000, 'seribu'],
  [101_000, 'seratus satu ribu'],
  [1_001_001, 'satu juta seribu satu'],
  [1_250_000, 'satu juta dua ratus lima puluh ribu'],
  [12_000_000_020, 'dua belas miliar dua puluh'],
])('%d is "%s"', (amount, words) => expect(terbilang(amount)).toBe(words));

test('the words add up to the amount', () => {
  const digits = ['', ...[1, 2, 3, 4, 5, 6, 7, 8, 9].map(terbilang)];
  const small = { puluh: 10, ratus: 100 };
  const large = { ribu: 1e3, juta: 1e6, miliar: 1e9 };

  fc.assert(
    fc.property(fc.integer({ min: 1, max: MOST_RUPIAH }), (amount) => {
      let [total, group, digit] = [0, 0, 0];
      for (const word of terbilang(amount)
        .replace(/\bse(?!m)/g, 'satu ')
        .split(' ')) {
        if (word === 'belas') group += 10;
        else if (word in small) [group, digit] = [group + digit * small[word], 0];
        else if (word in large)
          [total, group, digit] = [total + (group + digit) * large[word], 0, 0];
        else digit = digits.indexOf(word);
      }
      expect(total + group + digit).toBe(amount);
    }),
  );
});
