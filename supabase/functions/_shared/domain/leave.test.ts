import fc from 'fast-check';
import { leaveForm } from './leave.ts';
import { periodText } from './period-text.ts';
import { dayAfter } from './time.ts';

const memberId = '5d41402a-bc4b-2a76-b971-9d911017c592';

const problemsOf = (typed) =>
  leaveForm
    .safeParse({ memberId, kind: 'sick', note: '', files: [], ...typed })
    .error?.issues.map(({ path, message }) => `${path}: ${message}`) ?? [];

test('leave lasts from one day to a year', () => {
  const lengths = fc.oneof(fc.constantFrom(-1, 0, 365, 366), fc.integer({ min: -400, max: 800 }));
  fc.assert(
    fc.property(fc.nat(3000), lengths, (start, length) => {
      const from = dayAfter('2026-01-01', start);
      expect(problemsOf({ from, to: dayAfter(from, length) })).toEqual(
        length < 0 ? ['to: leaveEndsFirst'] : length > 365 ? ['to: leaveTooLong'] : [],
      );
    }),
  );
});

test('a first day that is no date is named beside its own field only', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.constantFrom('', '2027-02-30', '0027-01-07')), (from) => {
      expect(new Set(problemsOf({ from, to: '2027-01-07' }))).toEqual(new Set(['from: date']));
    }),
  );
});

test('a period names its month once where it can', () => {
  expect(periodText({ from: '2027-08-17', to: '2027-08-17' }, 'en')).toBe('17 Aug 2027');
  expect(periodText({ from: '2027-05-03', to: '2027-05-05' }, 'id')).toBe('3–5 Mei 2027');
  expect(periodText({ from: '2027-09-30', to: '2027-10-02' }, 'id')).toBe('30 Sep–2 Okt 2027');
});
