import fc from 'fast-check';
import { payPeriodForm, periodAfter, periodAround, periodFrom, rhythmOf } from './pay-periods.ts';
import { dayAfter } from './time.ts';

const period = (dates) => ({ from: dates.slice(0, 10), to: dates.slice(11) });

test.each([
  ['a week', '2026-12-28 2027-01-03', '2027-01-04 2027-01-10'],
  ['two weeks', '2026-12-20 2027-01-02', '2027-01-03 2027-01-16'],
  ['a month', '2028-01-01 2028-01-31', '2028-02-01 2028-02-29'],
  ['February', '2027-02-01 2027-02-28', '2027-03-01 2027-03-31'],
  ['a month from the 26th', '2027-01-26 2027-02-25', '2027-02-26 2027-03-25'],
  ['the first half of a month', '2027-02-01 2027-02-15', '2027-02-16 2027-02-28'],
  ['the second half', '2027-01-16 2027-01-31', '2027-02-01 2027-02-15'],
  ['Monday to Saturday', '2027-01-04 2027-01-09', '2027-01-10 2027-01-16'],
  ['ten days', '2027-01-03 2027-01-12', '2027-01-13 2027-01-22'],
])('the period after %s', (_, last, next) => {
  expect(periodAfter(period(last))).toEqual(period(next));
});

test('a suggestion starts on the next day, and is a period that can be saved', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.nat(91), (start, length) => {
      const from = dayAfter('2026-01-01', start);
      const next = periodAfter({ from, to: dayAfter(from, length) });
      expect(payPeriodForm.parse(next).from).toBe(dayAfter(from, length + 1));
    }),
  );
});

test.each(['week', 'twoWeeks', 'month'])(
  'a first period of a %s holds today, and steps back without a gap',
  (rhythm) => {
    const first = periodAround('2027-01-07', rhythm);
    expect([rhythmOf(first), first.from <= '2027-01-07', first.to >= '2027-01-07']).toEqual([
      rhythm,
      true,
      true,
    ]);
    expect(periodFrom(first.from, rhythm, -1).to).toBe(dayAfter(first.from, -1));
  },
);

test.each([
  ['2027-01-02 2027-01-01', 'periodEndsFirst'],
  ['2027-01-01 2027-04-03', 'payPeriodTooLong'],
  ['2027-01-01 ', 'date'],
])('%s is refused beside its last day', (dates, message) => {
  expect(payPeriodForm.safeParse(period(dates)).error.issues[0]).toMatchObject({
    path: ['to'],
    message,
  });
});
