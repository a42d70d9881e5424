import { HOUR, DAY, MINUTE } from '@domain/time';
import { clientFor } from '../../dev/supabase/access';
import { local, newCompany, sql } from '../support/company';
import { near } from '../support/places';
import { clockIn, clockOut, consent, pingTimesOf, sendPings, shiftsOf } from '../support/shifts';

let company, worker, manager, now;

beforeEach(async () => {
  company = await newCompany({ timezone: 'WIT' });
  ({ worker, manager } = company);
  await consent(worker);
  now = Date.now();
});

const crew = async () => (await manager.call('live_map', { p_company: company.id })).crew;
const story = (id) => manager.call('shift_story', { p_shift: id });

test('of several clock-ins at once, one becomes the shift', async () => {
  const outcomes = await Promise.allSettled([1, 2, 3, 4].map(() => clockIn(worker)));
  expect(outcomes.map(({ reason }) => reason?.message).sort()).toEqual([
    ...Array(3).fill('already_clocked_in'),
    undefined,
  ]);
});

test('shifts may touch but not overlap', async () => {
  await clockOut(worker, await clockIn(worker, now - 3 * HOUR), now - HOUR);
  await expect(clockIn(worker, now - 2 * HOUR)).rejects.toThrow('shift_overlaps');
  await clockIn(worker, now - HOUR);
});

test("a slightly slow phone can clock in again right after a manager's close", async () => {
  await manager.call('close_shift', { p_shift: await clockIn(worker, now - HOUR) });
  await clockIn(worker, now - 2 * MINUTE, { p_sent_at: now - 2 * MINUTE });
  const [closed, next] = await shiftsOf(worker);
  expect(next.clock_in_at).toEqual(closed.clock_out_at);
});

test('a fix coarser than 100 m is refused', async () => {
  await expect(clockIn(worker, now, { p_acc: 101 })).rejects.toThrow('fix_too_coarse');
});

test("a shift belongs to its clock-in date in the company's timezone", async () => {
  await clockIn(worker, Date.parse('2026-03-01T15:00:00Z'));
  const history = await worker.call('shift_history', {
    p_member: worker.id,
    p_from: '2026-03-01',
    p_to: '2026-03-31',
  });
  expect(history).toMatchObject([{ date: '2026-03-02' }]);
});

test('an assignment supplies the project and the scheduled start', async () => {
  await sql(
    `insert into assignments (company_id, member_id, project_id, work_date, starts_at, ends_at)
     values ($1, $2, $3, private.local_date($4, 'WIT'), $4, $4 + interval '8h')`,
    company.id,
    worker.id,
    company.project.id,
    new Date(now + HOUR),
  );
  await clockIn(worker);
  expect(await shiftsOf(worker)).toMatchObject([
    { project_id: company.project.id, scheduled_start: new Date(now + HOUR) },
  ]);
});

test.each([
  [[], { p_lat: near(149).lat }],
  [['outsideSite'], { p_lat: near(151).lat }],
  [['mockLocation'], { p_mocked: true }],
])('a clock-in is flagged %j, never blocked, for %j', async (flags, how) => {
  await clockIn(worker, now, { p_project: company.project.id, ...how });
  expect(await shiftsOf(worker)).toMatchObject([{ status: 'active', flags }]);
});

test.each([
  [4, 4, []],
  [90, 0, ['clockOff']],
  [-90, -90, ['clockOff']],
])('a phone %d minutes ahead is recorded %d minutes ahead', async (ahead, recorded, flags) => {
  await clockIn(worker, now + ahead * MINUTE, { p_sent_at: now + ahead * MINUTE });
  const [shift] = await shiftsOf(worker);
  expect((shift.clock_in_at - now) / MINUTE).toBeCloseTo(recorded, 0);
  expect(shift.flags).toEqual(flags);
  expect(await pingTimesOf(worker)).toEqual([shift.clock_in_at.getTime()]);
});

describe('a forgotten shift', () => {
  let id, closed;
  beforeEach(async () => {
    id = await clockIn(worker);
    await sql('update shifts set clock_in_at = $2 where id = $1', id, new Date(now - 2 * DAY));
    closed = { status: 'autoClosed', clock_out_at: new Date(now - 2 * DAY + 16 * HOUR) };
  });

  test('with no scheduler is not live, and does not block the next clock-in', async () => {
    expect(await crew()).toEqual([]);
    expect(await story(id)).toMatchObject({ status: 'autoClosed' });
    await clockIn(worker);
    expect(await shiftsOf(worker)).toMatchObject([closed, { status: 'active' }]);
  });

  test('is closed at exactly 16 hours by the Edge Function, for the secret key alone', async () => {
    const { error } = await (await company.admin.client()).functions.invoke('auto-close');
    expect(error.context.status).toBe(403);
    await clientFor(local, local.secretKey).functions.invoke('auto-close');
    expect(await shiftsOf(worker)).toMatchObject([closed]);
  });

  test('takes an earlier queued clock-out', async () => {
    await clockOut(worker, id, now - 2 * DAY + 9 * HOUR);
    expect(await shiftsOf(worker)).toMatchObject([
      { status: 'closed', clock_out_at: new Date(now - 2 * DAY + 9 * HOUR) },
    ]);
  });

  test('keeps a later one as a claim', async () => {
    await clockOut(worker, id, now - DAY);
    await clockOut(worker, id, now - DAY);
    expect(await shiftsOf(worker)).toMatchObject([closed]);
    expect(await story(id)).toMatchObject({ claimedClockOutAt: now - DAY });
  });
});

test('no ping outside its shift is taken or kept', async () => {
  const id = await clockIn(worker, now - HOUR);
  await sendPings(
    worker,
    id,
    [61, 40, 10].map((ago) => ({ at: now - ago * MINUTE })),
  );
  await clockOut(worker, id, now - 30 * MINUTE);
  await sendPings(worker, id, [{ at: now - 20 * MINUTE }]);
  expect(await pingTimesOf(worker)).toEqual([now - HOUR, now - 40 * MINUTE]);
});

test('a late upload of old pings does not move the marker back', async () => {
  const id = await clockIn(worker, now - HOUR);
  await sendPings(worker, id, [{ at: now, north: 500, battery: 7 }]);
  await sendPings(worker, id, [{ at: now - MINUTE }]);
  expect((await crew())[0].slice(6)).toEqual([now, near(500).lat, near().lng, 10, false, 7]);
});

test('no ping is taken from after a withdrawal of consent', async () => {
  const id = await clockIn(worker, now - HOUR);
  await consent(worker, false, now - 30 * MINUTE);
  await sendPings(worker, id, [{ at: now - 40 * MINUTE }, { at: now - 20 * MINUTE }]);
  expect(await pingTimesOf(worker)).toEqual([now - HOUR, now - 40 * MINUTE]);
});

test('pings are deleted after 90 days, and their shifts stay', async () => {
  const old = await clockIn(worker, now - 91 * DAY);
  await clockIn(worker, now - 89 * DAY);
  await clockIn(worker, now);
  expect(await pingTimesOf(worker)).toEqual([now - 89 * DAY, now]);
  expect(await story(old)).toMatchObject({ pathAccess: 'deleted', clockInAt: now - 91 * DAY });
});

test('a path of 4,000 pings arrives whole, and an oversized batch is refused', async () => {
  const id = await clockIn(worker, now - 5 * HOUR);
  const pings = Array.from({ length: 3999 }, (_, n) => ({ at: now - n * 4000 }));
  await expect(sendPings(worker, id, pings)).rejects.toThrow('too_large');
  while (pings.length > 0) await sendPings(worker, id, pings.splice(0, 1000));
  expect((await story(id)).pings).toHaveLength(4000);
});
