import fc from 'fast-check';
import {
  grouped,
  MOST_RUPIAH,
  readQuantity,
  readRupiah,
  rupiahField,
  rupiahText,
} from './amounts.ts';

test.each([
  '1250000',
  '1.250.000',
  '1,250,000',
  '1 250 000',
  'Rp1.250.000,-',
  'Rp. 1.250.000,00',
  '1,25jt',
  '1.25 JUTA',
  '1,250jt',
  '1250rb',
  '1.250rb',
])('%s is Rp 1.250.000', (typed) => expect(readRupiah(typed)).toBe(1_250_000));

test.each([
  [
    'rupiah',
    ['1,5', '12.50.000', '1250.000', '1.0000', '-5', '5m', 'lima ribu', '1e6', '5constructor'],
  ],
  ['required', [' ']],
  ['aboveZero', ['0']],
  ['tooMuch', ['1.000.000.000.000']],
])('an unclear amount gets the message "%s"', (message, amounts) => {
  expect(amounts.map((typed) => rupiahField.safeParse(typed).error?.issues[0].message)).toEqual(
    amounts.map(() => message),
  );
});

test.each([
  ['2,5', '2.5'],
  ['2.50', '2.5'],
  ['1.250,5', '1250.5'],
  ['1.728', '1728'],
  ['1,728', '1.728'],
  ['0.728', '0.728'],
  ['559,8327', '559.8327'],
  ['0,00001', null],
  ['2,5,1', null],
])('the quantity %s reads as %s', (typed, quantity) => expect(readQuantity(typed)).toBe(quantity));

test('whatever the app writes, it reads back', () => {
  fc.assert(
    fc.property(
      fc.nat(MOST_RUPIAH),
      fc.stringMatching(/^(\.\d{0,3}[1-9])?$/),
      (whole, fraction) => {
        expect(readRupiah(rupiahText(whole))).toBe(whole);
        expect(readQuantity(grouped(whole + fraction))).toBe(whole + fraction);
      },
    ),
  );
});
