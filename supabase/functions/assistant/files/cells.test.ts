import fc from 'fast-check';
import { dayAfter } from '@domain/time';
import { readDay } from './dates.ts';
import { readAmount, wholeRupiah } from './figures.ts';

const dayArbitrary = fc.integer({ min: 0, max: 7300 }).map((n) => dayAfter('2015-01-01', n));
const amountArbitrary = fc.integer({ min: 1, max: 999_999_999_999 });

test.each([
  ['id', { dateStyle: 'long' }],
  ['id', { dateStyle: 'medium' }],
  ['id', {}],
  ['en-GB', { dateStyle: 'short' }],
  ['en-US', { dateStyle: 'long' }],
])('any date formatted for %s with %j reads as that date', (locale, options) => {
  const formatter = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  fc.assert(
    fc.property(dayArbitrary, (day) => {
      expect(readDay(formatter.format(new Date(day)))).toBe(day);
    }),
  );
});

test.each([
  ['id', {}],
  ['en', {}],
  ['id', { style: 'currency', currency: 'IDR' }],
  ['en', { style: 'currency', currency: 'IDR' }],
])('any amount formatted for %s with %j reads as that amount', (locale, options) => {
  const formatter = new Intl.NumberFormat(locale, options);
  fc.assert(
    fc.property(amountArbitrary, (amount) => {
      expect(wholeRupiah(readAmount(formatter.format(amount)))).toBe(amount);
    }),
  );
});
