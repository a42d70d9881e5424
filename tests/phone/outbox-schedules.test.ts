import fc from 'fast-check';
import { HOUR, SECOND } from '@domain/time';
import { newCompany, sql } from '../support/company';
import { near } from '../support/places';
import { newLedger } from './support/ledger';
import { NETWORKS } from './support/network';
import { phoneOf } from './support/Phone';
import { advance, runClock, setClock } from './support/time';

const step = fc.record({
  act: fc.constantFrom('clock', 'wake', 'wake', 'overlappingWakes', 'sync'),
  signal: fc.constantFrom('online', 'online', 'offline', 'losesReplies'),
  refusing: fc.constantFrom(false, false, true),
  killAfterCalls: fc.oneof(
    { weight: 4, arbitrary: fc.constant(Infinity) },
    { weight: 1, arbitrary: fc.nat(30) },
  ),
});

const schedule = fc.array(step, { minLength: 4, maxLength: 12 });

async function realServer() {
  const { id, worker, project } = await newCompany();
  return {
    member: worker,
    project,
    network: NETWORKS.online,
    refuse: (refusing) =>
      refusing
        ? sql('delete from project_members where member_id = $1', worker.id)
        : sql(
            'insert into project_members values ($1, $2, $3) on conflict do nothing',
            project.id,
            worker.id,
            id,
          ),
    shifts: () =>
      sql(
        `select private.ms(clock_in_at)::float8 as "clockInAt", private.ms(clock_out_at)::float8 as "clockOutAt",
           array(select phone_ms::float8 from location_pings where shift_id = id order by uploaded_at, phone_ms) as pings
         from shifts where member_id = $1 order by clock_in_at`,
        worker.id,
      ),
  };
}

/** Does one step, and notes in `worked` what the server must end up with. */
async function take({ act }, phone, server, worked) {
  const open = worked.at(-1)?.clockOutAt === null ? worked.at(-1) : null;
  const now = Date.now();

  if (act === 'sync') return phone.sync();
  if (act === 'clock') {
    const [outcome] = await Promise.all([
      open ? phone.clockOut() : phone.clockIn({ project: server.project }),
      phone.sync(),
    ]);
    // Only an act that was killed may have been lost, and then the worker sees that on the phone.
    const showsOnShift = phone.shift()?.end === null;
    if (outcome === 'killed' && showsOnShift === Boolean(open)) return;
    if (open) open.clockOutAt = now;
    else worked.push({ clockInAt: now, clockOutAt: null, pings: [now] });
    return;
  }

  const count = open?.pings.length ?? 1;
  const fixes = [0, 1].map((n) => ({
    ...near((count + n) * 150),
    at: now - (1 - n) * 20 * SECOND,
  }));
  const outcomes = await Promise.all(
    act === 'wake'
      ? [phone.wake(...fixes)]
      : [phone.wake(fixes[0]), phone.sync(), phone.wake(...fixes)],
  );
  const stored = outcomes.includes('killed') ? phone.shift()?.pingCount - count : fixes.length;
  open?.pings.push(...fixes.slice(0, stored).map(({ at }) => at));
}

async function holdsFor(steps, server) {
  runClock();
  const phone = await phoneOf(server.member, server.network);
  const signals = {
    online: server.network,
    offline: NETWORKS.offline,
    losesReplies: (...sent) => server.network(...sent).then(NETWORKS.offline),
  };
  const worked = [];

  setClock(Date.now() - HOUR);
  for (const each of [{ ...steps[0], act: 'clock' }, ...steps.slice(1)]) {
    advance(70 * SECOND);
    await server.refuse(each.refusing);
    await phone.run(async () => {});
    Object.assign(phone, { network: signals[each.signal], callsLeft: each.killAfterCalls });
    await take(each, phone, server, worked);
    phone.callsLeft = Infinity;
  }

  runClock();
  phone.network = server.network;
  await server.refuse(false);
  for (const { id } of await phone.unsent())
    await phone.run((app) => app.retryItem(server.member.userId, id));
  await phone.sync();

  expect(await server.shifts()).toEqual(worked);
  expect([await phone.unsent(), await phone.queuedPings()]).toEqual([[], 0]);
  phone.kill();
}

describe('through kills, lost replies, overlapping wakes and refusals, everything arrives once and in order', () => {
  test(
    'in 1,000 schedules',
    () =>
      fc.assert(
        fc.asyncProperty(schedule, (steps) => holdsFor(steps, newLedger())),
        { numRuns: 1000 },
      ),
    600_000,
  );

  test(
    'in 15 schedules against Supabase',
    () =>
      fc.assert(
        fc.asyncProperty(schedule, async (steps) => holdsFor(steps, await realServer())),
        { numRuns: 15, endOnFailure: true },
      ),
    600_000,
  );
});
