import { metresBetween } from '@domain/geo';
import { readTrace } from '../../dev/replay/read-trace';
import { newCompany } from '../support/company';
import { near } from '../support/places';
import { NETWORKS } from './support/network';
import { phoneOf } from './support/Phone';
import { runClock, setClock } from './support/time';

/** Half an hour round town at a fix a second, with six minutes at a standstill. */
const generated = () =>
  Array.from({ length: 1800 }, (_, second) => {
    const driven = second - Math.min(360, Math.max(0, second - 500));
    return { ...near(driven * 5, 400 * Math.sin(driven / 90)), acc: 8, at: second * 1000 };
  });

// TRACE_FILE runs a clean recording in its place.
const trace = process.env.TRACE_FILE ? readTrace(process.env.TRACE_FILE) : generated();

const expected = trace.reduce((pings, fix) => {
  const last = pings.at(-1);
  return !last || fix.at - last.at >= 300_000 || metresBetween(last, fix) >= 100
    ? [...pings, fix]
    : pings;
}, []);

test(`a drive with no signal for its middle third reaches the manager as ${expected.length} pings, in order`, async () => {
  const { id, worker, manager } = await newCompany();
  const phone = await phoneOf(worker);
  const toPresent = Date.now() - trace.at(-1).at;

  for (const [index, { at, ...place }] of trace.entries()) {
    setClock(at + toPresent);
    phone.network =
      Math.floor((3 * index) / trace.length) === 1 ? NETWORKS.offline : NETWORKS.online;
    await (index === 0 ? phone.clockIn({ fix: place }) : phone.wake(place));
  }
  runClock();
  await phone.openApp();

  const { pings } = await manager.call('shift_story', { p_shift: phone.shift().id });
  expect(pings.map(([at]) => at - toPresent)).toEqual(expected.map(({ at }) => at));
  expect((await manager.call('live_map', { p_company: id })).crew[0]).toEqual(
    expect.arrayContaining(pings.at(-1)),
  );
});
