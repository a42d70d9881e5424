import { randomUUID } from 'node:crypto';
import { HOUR } from '@domain/time';
import { addLabourer, makeForeman } from '../support/attendance';
import { newCompany } from '../support/company';
import { near } from '../support/places';
import { clockIn, clockOut, shiftsOf } from '../support/shifts';

let company, foreman, labourer, now;

beforeEach(async () => {
  company = await newCompany();
  foreman = company.worker;
  await makeForeman(foreman);
  labourer = await addLabourer(company, 'Wagiman');
  now = Date.now();
});

const ago = (hours) => now - hours * HOUR;
const event = (shift, at) => ({
  p_shift: shift,
  p_company: company.id,
  p_at: at,
  p_sent_at: Date.now(),
});

async function crewIn(member, at, more = {}, by = foreman) {
  const { lat, lng } = near(400);
  const args = { ...event(randomUUID(), at), p_member: member.id, p_lat: lat, p_lng: lng, ...more };
  await by.call('crew_clock_in', args);
  return args.p_shift;
}
const crewOut = (shift, at, by = foreman) => by.call('crew_clock_out', event(shift, at));

test('a shift is recorded once, as done by the foreman, and flagged by where they stood', async () => {
  const same = { p_shift: randomUUID(), p_project: company.project.id };
  await Promise.all([1, 2].map(() => crewIn(labourer, ago(9), same)));
  await Promise.all([1, 2].map(() => crewOut(same.p_shift, ago(1))));
  expect(await shiftsOf(labourer)).toMatchObject([
    {
      status: 'closed',
      tracking: 'noPhone',
      opened_by: foreman.id,
      closed_by: foreman.id,
      clock_out_at: new Date(ago(1)),
      flags: ['outsideSite'],
    },
  ]);
});

test("a day that was kept offline fits in front of today's shift, which cannot start twice", async () => {
  await crewIn(labourer, ago(1));
  await expect(crewIn(labourer, now)).rejects.toThrow('crew_already_in');
  await crewOut(await crewIn(labourer, ago(30), { p_ended_at: ago(22) }), ago(22));
  expect(await shiftsOf(labourer)).toMatchObject([
    { status: 'closed', closed_by: foreman.id },
    { status: 'active' },
  ]);
});

test('a late crew clock-out replaces an auto-close', async () => {
  await crewOut(await crewIn(labourer, ago(30)), ago(22));
  expect(await shiftsOf(labourer)).toMatchObject([
    { status: 'closed', clock_out_at: new Date(ago(22)) },
  ]);
});

test("the worker's own clock-out stands, and a later one is kept as a claim", async () => {
  const { worker, manager } = company;
  const first = await crewIn(worker, ago(9), {}, manager);
  await clockOut(worker, first, ago(6));
  await crewOut(first, ago(7), manager);
  const second = await crewIn(worker, ago(5), {}, manager);
  await crewOut(second, ago(2), manager);
  await clockOut(worker, second, ago(1));

  expect((await shiftsOf(worker)).map((shift) => shift.clock_out_at.getTime())).toEqual([
    ago(6),
    ago(2),
  ]);
  expect(await worker.call('shift_story', { p_shift: second })).toMatchObject({
    claimedClockOutAt: ago(1),
  });
});

test('nobody passes their own shift off as having no phone', async () => {
  await expect(clockIn(foreman, now, { p_tracking: 'noPhone' })).rejects.toThrow(
    'own_shift_has_a_phone',
  );
});
