import { dayOf, monthOf } from './time.ts';

test.each([
  ['WIB', '2027-03-01T17:00:00Z'],
  ['WITA', '2027-03-01T16:00:00Z'],
  ['WIT', '2027-03-01T15:00:00Z'],
])('a day in %s starts at %s', (zone, midnight) => {
  expect(dayOf(Date.parse(midnight) - 1, zone)).toBe('2027-03-01');
  expect(dayOf(Date.parse(midnight), zone)).toBe('2027-03-02');
});

test('stepping from a long month lands in the short one', () => {
  expect(monthOf('2028-03-31', -1)).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});
