// The ping rule and the path rule together, on generated trips with the dirt that phones deliver.
import fc from 'fast-check';
import { metresBetween } from '@domain/geo';
import { DAY, HOUR, MINUTE, SECOND } from '@domain/time';
import { near } from '../../tests/support/places';
import { replay } from './replay';

const START = Date.parse('2027-01-07T01:00:00Z');
const INTERVAL = 15 * SECOND;

/** Due north, in legs of standing, walking and driving. */
const trip = fc
  .array(
    fc.record({ speed: fc.constantFrom(0, 1.4, 9, 25), fixes: fc.integer({ min: 10, max: 60 }) }),
    { minLength: 2, maxLength: 6 },
  )
  .map((legs) => {
    let north = 0;
    return legs
      .flatMap(({ speed, fixes }) => Array.from({ length: fixes }, () => (north += speed * 15)))
      .map((metres, n) => ({ ...near(metres), at: START + n * INTERVAL, acc: 10 }));
  });

const eastOf = (fix, metres) => ({ ...fix, lng: near(0, metres).lng });

const DIRT = {
  duplicate: (fix) => [fix],
  late: (fix) => [{ ...eastOf(fix, 300), at: fix.at - 4 * MINUTE }],
  undated: (fix) => [{ ...eastOf(fix, 300), at: 0 }],
  future: (fix) => [{ ...eastOf(fix, 300), at: fix.at + 3 * HOUR }],
  farFuture: (fix) => [{ ...fix, at: fix.at + 7000 * DAY }],
  nowhere: (fix) => [{ ...fix, lat: 0, lng: 0, at: fix.at + SECOND }],
  coarse: (fix) => [{ ...eastOf(fix, 900), acc: 1500, at: fix.at + SECOND }],
  nearSpike: (fix) => [{ ...eastOf(fix, 1200), at: fix.at + 7 * SECOND }],
  farSpikes: (fix) =>
    [1, 2, 3].map((n) => ({ ...eastOf(fix, 4_000_000), at: fix.at + n * SECOND })),
};

const dirt = fc.uniqueArray(
  fc.record({
    after: fc.integer({ min: 1, max: 300 }),
    kind: fc.constantFrom(...Object.keys(DIRT)),
  }),
  {
    selector: ({ after }) => after >> 2,
    maxLength: 25,
    size: 'max',
  },
);

test('a clean trip gives a ping every 5 minutes or 100 m, whichever comes first', () => {
  fc.assert(
    fc.property(trip, (fixes) => {
      const due = fixes.reduce((pings, fix) => {
        const last = pings.at(-1);
        return !last || fix.at - last.at >= 5 * MINUTE || metresBetween(last, fix) >= 100
          ? [...pings, fix]
          : pings;
      }, []);
      expect(replay(fixes).pings.map(({ at }) => at)).toEqual(due.map(({ at }) => at));
    }),
  );
});

test('dirty fixes change neither the path nor the distance', () => {
  fc.assert(
    fc.property(trip, dirt, (fixes, spots) => {
      const dirty = fixes.flatMap((fix, n) => {
        const spot = n < fixes.length - 4 && spots.find(({ after }) => after === n);
        return spot ? [fix, ...DIRT[spot.kind](fix)] : [fix];
      });
      const { path, distanceM } = replay(fixes);
      expect(replay(dirty)).toMatchObject({ path, distanceM, gaps: [] });
    }),
    { numRuns: 300 },
  );
});

test('two hours of jitter on one spot are one stop, and next to no distance', () => {
  const offset = fc.integer({ min: -100, max: 100 }).map((percent) => percent / 100);
  const jitter = fc.array(fc.noBias(fc.tuple(offset, offset)), { minLength: 480, maxLength: 480 });
  fc.assert(
    fc.property(fc.constantFrom(10, 30, 65), jitter, (acc, offsets) => {
      const { distanceM, stops } = replay(
        offsets.map(([north, east], n) => ({
          ...near(north * acc, east * acc),
          acc,
          at: START + n * INTERVAL,
        })),
      );
      expect(stops).toHaveLength(1);
      expect(distanceM).toBe(0);
    }),
    { endOnFailure: true },
  );
});

const standing = (count) =>
  Array.from({ length: count }, (_, n) => ({ ...near(), acc: 15, at: START + n * INTERVAL }));

test.each([
  ['the clock-in fix, far away', 0, 1, 900_000],
  ['the clock-in fix, nearby', 0, 1, 2500],
  ['the last fix', 239, 1, 2500],
  ['one fix', 100, 1, 300],
  ['a minute of fixes', 100, 4, 3000],
  ['12 minutes of fixes', 100, 48, 900_000],
])('a spike on %s adds no distance and silences nothing', (_, from, count, metres) => {
  const fixes = standing(240).map((fix, n) =>
    n >= from && n < from + count ? eastOf(fix, metres) : fix,
  );
  const { distanceM, path } = replay(fixes);
  expect(distanceM).toBe(0);
  expect(path.at(-1)).toMatchObject(near());
  expect(fixes.at(-1).at - path.at(-1).at).toBeLessThanOrEqual(5 * MINUTE);
});

test('a fast train is believed', () => {
  const fixes = standing(80).map((fix, n) => ({ ...fix, ...near(n * 15 * 95) }));
  expect(replay(fixes).distanceM).toBeGreaterThan(77 * 15 * 95);
});
