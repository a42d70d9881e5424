import fc from 'fast-check';
import { DAY, HOUR, SECOND } from '../time.ts';
import { alignFixes, tick } from './clocks.ts';

const NOON = Date.parse('2027-01-07T05:00:00Z');

const ticks = (readings) =>
  readings
    .reduce((clocks, reading) => [...clocks, tick(clocks.at(-1), reading)], [])
    .map(({ now }) => now);

test('the steady clock never runs backwards, whatever the phone reads', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: NOON - DAY, max: NOON + DAY })), (readings) => {
      const times = ticks(readings);
      expect(times).toEqual([...times].sort((a, b) => a - b));
    }),
  );
});

test('it keeps counting after the clock is set back', () => {
  expect(ticks([NOON, NOON - HOUR, NOON - HOUR + 15 * SECOND])).toEqual([
    NOON,
    NOON,
    NOON + 15 * SECOND,
  ]);
});

test('a phone that boots in 1970 and then finds the time ends up at the right time', () => {
  expect(ticks([NOON, 0, SECOND, NOON + HOUR]).at(-1)).toBe(NOON + HOUR);
});

function lastAligned(dateOf) {
  let aligned = { fixLag: null, fixes: [] };
  for (const now of [NOON, NOON + 15 * SECOND, NOON + 30 * SECOND]) {
    aligned = alignFixes(aligned.fixLag, [{ at: dateOf(now) }], now);
  }
  return aligned.fixes[0].at;
}

test.each([HOUR, -HOUR])("fixes dated by a clock %d ms off are moved to the phone's", (off) => {
  expect(lastAligned((now) => now + off)).toBe(NOON + 30 * SECOND);
});

test('a cached fix that keeps coming stays old', () => {
  expect(lastAligned(() => NOON - HOUR)).toBe(NOON - HOUR);
});
