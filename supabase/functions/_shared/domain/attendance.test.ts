import fc from 'fast-check';
import { changedTimes, momentOf, shiftForm, typedTimesOf } from './attendance.ts';
import { DAY, MINUTE, TIMEZONES } from './time.ts';

const zones = fc.constantFrom(...TIMEZONES);
const shifts = fc
  .tuple(
    fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) }),
    fc.integer({ min: 0, max: DAY }),
  )
  .map(([clockInAt, length]) => ({ clockInAt, clockOutAt: clockInAt + length }));

test.each([
  ['WIB', '2027-03-02T01:00Z'],
  ['WITA', '2027-03-02T00:00Z'],
  ['WIT', '2027-03-01T23:00Z'],
])('08:00 in %s is %s', (zone, moment) => {
  expect(momentOf('2027-03-02', '08:00', zone)).toBe(Date.parse(moment));
});

test('a form that is saved untouched changes no time, not even by its seconds', () => {
  fc.assert(
    fc.property(shifts, zones, (shift, zone) => {
      expect(changedTimes(typedTimesOf(shift, zone), zone, shift)).toEqual({});
    }),
  );
});

test('typed times read back as the minutes that they show', () => {
  fc.assert(
    fc.property(shifts, zones, (shift, zone) => {
      expect(changedTimes(typedTimesOf(shift, zone), zone)).toEqual({
        start: shift.clockInAt - (shift.clockInAt % MINUTE),
        end: shift.clockOutAt - (shift.clockOutAt % MINUTE),
      });
    }),
  );
});

test('12:00 to 11:00 is refused on one date, and is a night shift over two', () => {
  const typed = { day: '2027-03-02', start: '12:00', end: '11:00', projectId: '', reason: 'Lupa' };
  expect(shiftForm.safeParse({ ...typed, endsNextDay: false }).error.issues).toMatchObject([
    { path: ['end'] },
  ]);
  expect(shiftForm.safeParse({ ...typed, endsNextDay: true }).success).toBe(true);
});
