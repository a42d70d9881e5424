import { MINUTE } from '../time.ts';
import { linesOf, routeOf, timeOnSite } from './route.ts';

const site = { lat: -6.37, lng: 106.9, radiusM: 150 };
const ping = (minute, north, acc = 10) => ({
  at: minute * MINUTE,
  lat: site.lat + north / 111_319.5,
  lng: site.lng,
  acc,
});
const minutes = (spans) => spans.map(({ from, to }) => [from / MINUTE, to / MINUTE]);

test('a silence is a gap: dotted, counted as a straight line, and neither a stop nor time on site', () => {
  const route = routeOf(
    [ping(0, 0), ping(5, 0), ping(10, 0), ping(70, 0), ping(75, 0), ping(100, 3000)],
    130 * MINUTE,
  );
  expect(minutes(route.stops)).toEqual([
    [0, 10],
    [70, 75],
  ]);
  expect(minutes(route.gaps)).toEqual([
    [10, 70],
    [75, 100],
    [100, 130],
  ]);
  expect(route.distanceM).toBe(3000);
  expect(linesOf(route)).toMatchObject([{ guessed: true }]);
  expect(timeOnSite(route, site, 130 * MINUTE)).toBe(15 * MINUTE);
});

test('coarse pings indoors draw nothing, leave no gap, and count as on site', () => {
  const indoors = [5, 10, 15, 20, 25].map((minute) => ping(minute, minute % 2 ? 500 : -600, 1500));
  const route = routeOf([ping(0, 0), ...indoors, ping(30, 0)], 30 * MINUTE);
  expect(route).toMatchObject({ distanceM: 0, gaps: [] });
  expect(minutes(route.stops)).toEqual([[0, 30]]);
  expect(timeOnSite(route, site, 30 * MINUTE)).toBe(30 * MINUTE);
});

test('a slow walk is no stop', () => {
  const route = routeOf(
    Array.from({ length: 20 }, (_, n) => ping(5 * n, 50 * n)),
    95 * MINUTE,
  );
  expect(route).toMatchObject({ distanceM: 950, stops: [] });
});

test('a real trip out and back keeps its length', () => {
  const trip = [0, 120, 240, 360, 480, 360, 240, 120, 0].map((north, n) => ping(n, north));
  expect(routeOf(trip, 8 * MINUTE).distanceM).toBe(960);
});

test('no pings give an empty route', () => {
  expect(routeOf([], MINUTE)).toMatchObject({ path: [], distanceM: 0, stops: [], gaps: [] });
});
