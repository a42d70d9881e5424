import { HOUR, MINUTE, SECOND } from '@domain/time';
import { fixFromRow } from '@domain/tracking/fix';
import { routeOf } from '@domain/tracking/route';
import { addMember, newCompany, sql } from '../support/company';
import { near } from '../support/places';
import { pingTimesOf, shiftsOf } from '../support/shifts';
import { NETWORKS } from './support/network';
import { phoneOf } from './support/Phone';
import { advance, runClock, setClock } from './support/time';

let company, worker, phone;

beforeEach(async () => {
  company = await newCompany();
  worker = company.worker;
  phone = await phoneOf(worker);
});

/** Starts a shift some time back. The phone is offline, as its clock is not the server's. */
async function clockInAgo(ago) {
  phone.network = NETWORKS.offline;
  setClock(Date.now() - ago);
  await phone.clockIn();
  return Date.now();
}

function catchUp(clock?) {
  runClock(clock);
  phone.network = NETWORKS.online;
  return phone.sync();
}

const theShift = async () => (await shiftsOf(worker))[0];

test.each([
  ['outdoors', 10],
  ['indoors with only coarse fixes', 1500],
])('standing still for two hours %s gives a ping every 5 minutes', async (_, acc) => {
  const start = await clockInAgo(2 * HOUR);
  for (let fix = 0; fix < 480; fix++) {
    advance(15 * SECOND);
    await phone.wake({ ...near((fix % 3) * (acc / 4)), acc });
  }
  await catchUp();
  expect(await pingTimesOf(worker)).toEqual(
    Array.from({ length: 25 }, (_, n) => start + n * 5 * MINUTE),
  );
});

test('fixes delivered after the clock-out are dropped, and the task stops itself', async () => {
  const start = await clockInAgo(10 * MINUTE);
  await phone.run((app) => app.clockOut(null));
  phone.kill();
  expect(phone.hardware.taskOptions).not.toBeNull();

  await phone.drive(2);
  expect(phone.hardware.taskOptions).toBeNull();
  expect(phone.hardware.scheduled.size).toBe(0);
  await catchUp();
  expect(await pingTimesOf(worker)).toEqual([start]);
});

test('after 16 hours the phone ends the shift by itself, offline too', async () => {
  const start = await clockInAgo(17 * HOUR);
  expect(phone.hardware.scheduled.get('clockOutDue')).toBe(start + 9 * HOUR + 15 * MINUTE);
  advance(16 * HOUR);
  await phone.drive(1);
  expect(phone.hardware.taskOptions).toBeNull();
  expect(phone.hardware.shown).toEqual(['Your shift was closed after 16 hours']);

  await catchUp();
  expect(await theShift()).toMatchObject({
    status: 'autoClosed',
    clock_out_at: new Date(start + 16 * HOUR),
  });
  expect(await pingTimesOf(worker)).toEqual([start]);
});

test.each([
  ['revoked', (hardware, on) => (hardware.permissions.background = on ? 'granted' : 'denied')],
  ['locationOff', (hardware, on) => (hardware.locationOn = on)],
])('mid-shift "%s" is told to both, and tracking resumes when it is mended', async (cause, set) => {
  await phone.clockIn();
  set(phone.hardware, false);
  await phone.wake();
  expect(phone.hardware.shown).toEqual(['Tracking has stopped']);
  expect((await company.manager.call('live_map', { p_company: company.id })).crew[0]).toContain(
    cause,
  );

  set(phone.hardware, true);
  await phone.openApp();
  expect(phone.hardware.taskOptions).not.toBeNull();
  expect((await theShift()).tracking).toBe('background');
});

test('after a restart the worker is called back, tracking resumes, and the path shows the gap', async () => {
  await clockInAgo(HOUR);
  const [, lastBefore] = await phone.drive(2);
  phone.kill();
  phone.hardware.taskOptions = null;
  expect(phone.hardware.scheduled.get('silent')).toBe(lastBefore + 20 * MINUTE);

  advance(40 * MINUTE);
  await phone.openApp();
  expect(phone.hardware.taskOptions).toMatchObject({
    distanceInterval: 0,
    foregroundService: { killServiceOnDestroy: false },
  });
  const [firstAfter] = await phone.drive(1);

  await catchUp();
  const { pings } = await company.manager.call('shift_story', { p_shift: phone.shift().id });
  expect(routeOf(pings.map(fixFromRow), firstAfter).gaps).toEqual([
    { from: lastBefore, to: firstAfter },
  ]);
});

test.each([
  ['back', -2 * HOUR],
  ['forward', 20 * MINUTE],
])('a clock set %s mid-shift keeps order and duration, and flags the shift', async (_, aheadBy) => {
  const start = await clockInAgo(HOUR);
  await catchUp();
  runClock({ aheadBy });
  await phone.wake(near(150));
  await phone.clockOut();
  await phone.sync();

  const shift = await theShift();
  expect(shift.flags).toEqual(['clockOff']);
  expect(shift.clock_in_at.getTime()).toBe(start);
  expect(Math.round((shift.clock_out_at - shift.clock_in_at) / MINUTE)).toBe(60);
});

test('a timezone change mid-shift moves no time, and flags the shift', async () => {
  const start = await clockInAgo(HOUR);
  const zone = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-555);
  const times = await phone.drive(2);
  zone.mockRestore();
  await catchUp();
  expect((await theShift()).flags).toEqual(['clockOff']);
  expect(await pingTimesOf(worker)).toEqual([start, ...times]);
});

test('when storage is full the cache goes first, then the user is told', async () => {
  const { hardware } = phone;
  const used = () => [...hardware.storage].flat().join('').length;
  hardware.storage.set(`cache/${worker.id}`, 'x'.repeat(50_000));
  hardware.storageLimit = used();
  await clockInAgo(HOUR);
  expect(hardware.storage.has(`cache/${worker.id}`)).toBe(false);

  hardware.storageLimit = used();
  await phone.drive(2);
  await expect(phone.clockOut()).rejects.toMatchObject({ code: 'storage_full' });
  expect(hardware.shown).toEqual(['This phone’s storage is full']);
  expect(phone.shift().end).toBeNull();

  await catchUp();
  await phone.clockOut();
  await phone.sync();
  expect((await theShift()).status).toBe('closed');
});

test('past the limit old pings are thinned, and clock events never are', async () => {
  const start = await clockInAgo(15 * HOUR);
  const shiftId = phone.shift().id;
  await phone.run(async (app) => {
    for (let sent = 0; sent < 52_000; sent += 200) {
      const rows = Array.from({ length: 200 }, (_, n) => [
        start + (sent + n + 1) * SECOND,
        -6.370001,
        106.902001,
        10,
        1,
        80,
      ]);
      await app.transact((tx) => app.queuePings(tx, worker.userId, { shiftId, rows }));
    }
  });
  runClock();
  await phone.clockOut();

  const kept = await phone.queuedPings();
  expect(kept).toBeLessThanOrEqual(50_000);
  expect([...phone.hardware.storage].flat().join('').length).toBeLessThan(3_000_000);
  await catchUp();
  const times = await pingTimesOf(worker);
  expect(times).toHaveLength(kept + 1);
  expect(Math.max(...times.slice(1).map((at, n) => at - times[n]))).toBe(2 * SECOND);
  expect(times.at(-20_000)).toBe(start + 32_001 * SECOND);
  expect((await theShift()).status).toBe('closed');
});

test('logging out stops tracking and leaves the shift active', async () => {
  await phone.clockIn();
  await phone.signOut();
  expect(phone.hardware.taskOptions).toBeNull();
  expect(await theShift()).toMatchObject({ status: 'active', tracking: 'loggedOut' });

  await phone.signIn(worker);
  await phone.sync();
  expect((await theShift()).tracking).toBe('background');
});

test('the next person on the phone sees and sends nothing of the first', async () => {
  const colleague = await addMember(company.id, 'Agus Hidayat', 'worker');
  phone.network = NETWORKS.offline;
  await phone.clockIn();
  phone.hardware.storage.set(`cache/${worker.id}`, '{}');
  await phone.signOut();

  phone.network = NETWORKS.online;
  await phone.signIn(colleague);
  await phone.wake(near(150));
  expect([phone.shift(), await phone.unsent(), await shiftsOf(worker)]).toEqual([null, [], []]);
  expect(phone.hardware.storage.has(`cache/${worker.id}`)).toBe(false);

  await phone.signOut();
  await phone.signIn(worker);
  expect(await pingTimesOf(worker)).toHaveLength(1);
});

test('of two phones one gets the shift; the other says why, and can take over the tracking', async () => {
  const second = await phoneOf(worker);
  await Promise.all([phone.clockIn(), second.clockIn()]);
  await phone.sync();
  await second.sync();

  expect(await shiftsOf(worker)).toMatchObject([{ id: phone.shift().id }]);
  expect(await second.unsent()).toMatchObject([{ refusal: 'already_clocked_in' }]);
  expect(second.shift()).toMatchObject({ id: phone.shift().id, trackedHere: false });
  expect(second.hardware.taskOptions).toBeNull();

  await second.run((app) => app.trackOnThisPhone());
  await second.openApp();
  await phone.sync();
  expect(second.hardware.taskOptions).not.toBeNull();
  expect(phone.hardware.taskOptions).toBeNull();
});

test('withdrawing consent stops tracking at once, and is recorded with its time', async () => {
  const start = await clockInAgo(HOUR);
  const times = await phone.drive(1);
  await phone.run((app) => app.recordConsent(company.id, false));
  await phone.drive(2);
  expect(phone.hardware.taskOptions).toBeNull();

  await catchUp();
  expect(await pingTimesOf(worker)).toEqual([start, ...times]);
  expect(phone.stored('identity').memberships[0].consent).toEqual({ granted: false, at: times[0] });
  expect((await theShift()).tracking).toBe('refused');
});

test('a deactivated member hands in their clock events as a claim, and is signed out', async () => {
  const start = await clockInAgo(HOUR);
  await phone.drive(2);
  await sql('update members set deactivated_at = now() where id = $1', worker.id);
  await catchUp();

  expect(await sql('select * from shift_claims where member_id = $1', worker.id)).toMatchObject([
    { clock_in_at: new Date(start) },
  ]);
  expect([phone.stored('identity'), phone.stored('sign-out-reason')]).toEqual([
    null,
    'deactivated',
  ]);
  expect([phone.shift(), phone.hardware.taskOptions, await phone.queuedPings()]).toEqual([
    null,
    null,
    0,
  ]);
});
