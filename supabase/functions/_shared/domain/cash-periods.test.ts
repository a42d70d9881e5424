import fc from 'fast-check';
import { cashPeriod, sliceFlow, spanOf } from './cash-periods.ts';
import { dayAfter, daysIn } from './time.ts';

test('a month is cut into weeks from Monday', () => {
  const { slices } = sliceFlow({ from: '2026-12-01', to: '2026-12-31' }, []);
  expect(slices.map(({ to }) => to.slice(8))).toEqual(['06', '13', '20', '27', '31']);
});

test('the slices of any period cover each of its days once, and fit a phone', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.oneof(fc.nat(45), fc.nat(365)), (start, length) => {
      const from = dayAfter('2024-01-01', start);
      const period = { from, to: dayAfter(from, length) };
      const days = daysIn(period).map((date) => ({ date, inflow: 3, outflow: 1 }));
      const { slices } = sliceFlow(period, days);

      expect(slices.flatMap(daysIn)).toEqual(daysIn(period));
      expect(slices.length).toBeLessThanOrEqual(13);
      for (const slice of slices) {
        const count = daysIn(slice).length;
        expect(slice).toMatchObject({ inflow: 3 * count, outflow: count });
      }
    }),
  );
});

test.each([
  ['2027-01-07', '2027-01-07', 'day'],
  ['2026-12-28', '2027-01-03', 'week'],
  ['2028-02-01', '2028-02-29', 'month'],
  ['2028-02-01', '2028-02-28', undefined],
  ['2027-01-05', '2027-01-11', undefined],
])('%s to %s is a %s', (from, to, span) => expect(spanOf({ from, to })).toBe(span));

test.each([
  ['2028-01-01', '2028-12-31', undefined],
  ['2028-01-01', '2029-01-01', 'cashPeriodTooLong'],
  ['2027-01-02', '2027-01-01', 'cashPeriodEndsFirst'],
  ['', '2027-01-01', 'date'],
])('a period from "%s" to %s gives %s', (from, to, message) =>
  expect(cashPeriod.safeParse({ from, to }).error?.issues[0].message).toBe(message),
);
