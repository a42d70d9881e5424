import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@domain/time';
import { newCompany, sql } from '../support/company';
import { near } from '../support/places';
import { clockIn, pingTimesOf, shiftsOf } from '../support/shifts';
import { NETWORKS } from './support/network';
import { phoneOf } from './support/Phone';
import { advance, runClock, setClock } from './support/time';

let company, worker, phone;

beforeEach(async () => {
  company = await newCompany();
  worker = company.worker;
  phone = await phoneOf(worker);
});

/** Clocks in and drives a little with no signal. Resolves to the times of all the pings. */
async function workOffline(request = {}) {
  phone.network = NETWORKS.offline;
  setClock(Date.now() - 2 * MINUTE);
  await phone.clockIn(request);
  const times = [Date.now(), ...(await phone.drive(3))];
  runClock();
  return times;
}

const reconnect = () => {
  phone.network = NETWORKS.online;
  return phone.sync();
};

test('a ping stored just before the app is killed arrives, once', async () => {
  const times = await workOffline();
  phone.kill();
  await reconnect();
  await reconnect();
  expect(await pingTimesOf(worker)).toEqual(times);
  expect(await phone.queuedPings()).toBe(0);
});

test('a retry after a lost reply changes nothing', async () => {
  const times = await workOffline();
  await phone.clockOut();

  const seen = new Set();
  phone.network = (url, init) =>
    seen.has(url) ? NETWORKS.online(url, init) : seen.add(url) && NETWORKS.losesReplies(url, init);
  const outcomes = [];
  while (!outcomes.at(-1)) outcomes.push(await phone.sync());

  expect(outcomes).toHaveLength(5);
  expect(await shiftsOf(worker)).toMatchObject([
    { status: 'closed', clock_out_at: new Date(phone.shift().end.at) },
  ]);
  expect(await pingTimesOf(worker)).toEqual(times);
  expect(await phone.unsent()).toEqual([]);
});

test('a report that never gets through holds up no clock event', async () => {
  const [id, at] = [randomUUID(), Date.now()];
  const report = { projectId: company.project.id, reportDate: '2026-01-05', text: 'Cor kolom' };
  await phone.run((app) =>
    app.transact((tx) =>
      app.enqueue(tx, worker.userId, {
        kind: 'report',
        id,
        at,
        payload: { ...report, companyId: company.id, id, at },
      }),
    ),
  );
  await workOffline();
  await phone.clockOut();

  phone.network = (url, init) => NETWORKS[/add_note/.test(url) ? 'offline' : 'online'](url, init);
  await phone.sync();
  expect(await shiftsOf(worker)).toMatchObject([{ status: 'closed' }]);
  expect(await phone.unsent()).toMatchObject([{ kind: 'report' }]);

  await reconnect();
  expect(await sql('select text from project_notes where id = $1', id)).toEqual([
    { text: 'Cor kolom' },
  ]);
});

test('two wakes and a sync at once lose nothing and double nothing', async () => {
  const start = Date.now() - 2 * MINUTE;
  setClock(start);
  await phone.clockIn();
  runClock();
  const fixes = [1, 2, 3].map((step) => ({ ...near(step * 150), at: start + step * 30_000 }));

  await Promise.all([phone.wake(fixes[0], fixes[1]), phone.sync(), phone.wake(fixes[1], fixes[2])]);
  await phone.sync();
  expect(await pingTimesOf(worker)).toEqual([start, ...fixes.map(({ at }) => at)]);
});

test('three days offline arrive in order with their original times, in front of a newer shift', async () => {
  const now = Date.now();
  await clockIn(worker, now);
  phone.network = NETWORKS.offline;
  const shifts = [];
  const pings = [];
  for (const ago of [3 * DAY, 2 * DAY, DAY, 9 * HOUR]) {
    setClock(now - ago);
    phone.north = 0;
    await phone.clockIn();
    pings.push(Date.now(), ...(await phone.drive(5)));
    advance(8 * HOUR);
    await phone.clockOut();
    shifts.push({
      status: 'closed',
      flags: [],
      clock_in_at: new Date(now - ago),
      clock_out_at: new Date(Date.now()),
    });
  }

  runClock();
  await reconnect();
  expect(await shiftsOf(worker)).toMatchObject([...shifts, { status: 'active' }]);
  expect(await pingTimesOf(worker)).toEqual([...pings, now]);
});

test('with a token that expired offline, a restart stays signed in and sends nothing anonymously', async () => {
  const expire = () =>
    phone.hardware.storage.set(
      'session',
      JSON.stringify({ ...phone.stored('session'), expires_at: 1 }),
    );
  const dataRequests = [];
  expire();
  phone.kill();
  phone.network = (url, init) =>
    url.includes('/auth/')
      ? NETWORKS.forbiddingLoginPage()
      : dataRequests.push(url) && NETWORKS.online(url, init);

  await phone.clockIn();
  const read = phone.run((app) => app.supabase().rpc('server_time').retry(false));
  expect(await phone.sync()).toBe(false);
  expect((await read).status).toBe(0);
  expect(dataRequests).toEqual([]);
  expect(phone.stored('identity').userId).toBe(worker.userId);
  expect(await phone.unsent()).toEqual([
    expect.not.objectContaining({ refusal: expect.anything() }),
  ]);

  phone.kill();
  await reconnect();
  expect(await shiftsOf(worker)).toHaveLength(1);
});

test('a refused item shows its reason, and only what depends on it waits', async () => {
  const times = await workOffline({ project: company.project });
  await phone.clockOut();
  await phone.clockIn();
  await sql('delete from project_members where member_id = $1', worker.id);
  await reconnect();

  const [refused, ...waiting] = await phone.unsent();
  expect(refused).toMatchObject({ kind: 'clockIn', refusal: 'project_unavailable' });
  expect(waiting.map(({ kind, refusal }) => [kind, refusal])).toEqual([['clockOut', undefined]]);
  expect(await shiftsOf(worker)).toMatchObject([{ status: 'active' }]);

  await phone.run((app) => app.retryItem(worker.userId, refused.id, { project: null }));
  await phone.sync();
  expect(await shiftsOf(worker)).toMatchObject([{ status: 'closed' }, { status: 'active' }]);
  expect((await pingTimesOf(worker)).slice(0, -1)).toEqual(times);
});

test.each(['loginPage', 'forbiddingLoginPage', 'emptyOk', 'neverAnswers'])(
  'on Wi-Fi that gives %s, nothing is marked sent or failed',
  async (wifi) => {
    const times = await workOffline();
    const before = await phone.unsent();
    phone.network = NETWORKS[wifi];
    expect(await phone.sync()).toBe(false);
    expect(await phone.unsent()).toEqual(before);

    await reconnect();
    expect(await pingTimesOf(worker)).toEqual(times);
  },
);

test('a selfie that cannot get through does not hold up the clock-out', async () => {
  phone.hardware.files.set('cache/selfie.jpg', new Uint8Array([255, 216, 255]).buffer);
  await workOffline({ selfieUri: 'cache/selfie.jpg' });
  await phone.clockOut();
  phone.hardware.files.delete('cache/selfie.jpg');

  phone.network = (url, init) =>
    NETWORKS[url.includes('/storage/') ? 'losesReplies' : 'online'](url, init);
  await phone.sync();
  expect(await shiftsOf(worker)).toMatchObject([{ status: 'closed' }]);
  expect(await phone.unsent()).toMatchObject([{ kind: 'selfie' }]);

  await reconnect();
  expect(await phone.unsent()).toEqual([]);
  expect(phone.hardware.files.size).toBe(0);
});
