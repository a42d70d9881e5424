// Plays the demo workers' phones through the public API, so that the live map moves.
import { randomUUID } from 'node:crypto';
import { computeDestinationPoint, getRhumbLineBearing } from 'geolib';
import type { ShiftStory } from '@/services/shifts';
import type { SyncState } from '@/services/sync';
import { metresBetween, type Point } from '@domain/geo';
import { SECOND } from '@domain/time';
import { fixFromRow, rowOfFix } from '@domain/tracking/fix';
import { type PingMemory, takePings } from '@domain/tracking/ping-rule';
import { signedInAs } from '../supabase/access';
import type { LocalSupabase } from '../supabase/cli';
import { demoEmail } from './load';

const CIBUBUR = { lat: -6.37, lng: 106.902 };
const CIKEAS = { lat: -6.396, lng: 106.933 };
const CILEUNGSI = { lat: -6.379, lng: 106.964 };

/** Each starts at their first place, and drives round if there are more. */
const ROUNDS: Record<string, [Point, ...Point[]]> = {
  budi: [CIBUBUR, { lat: -6.366, lng: 106.951 }, CILEUNGSI, { lat: -6.377, lng: 106.925 }],
  fajar: [CIKEAS, { lat: -6.405, lng: 106.951 }, CILEUNGSI, { lat: -6.385, lng: 106.944 }],
  asep: [CIBUBUR, { lat: -6.386, lng: 106.911 }, CIKEAS],
  eko: [CIBUBUR],
  yanto: [CIBUBUR],
  made: [CIKEAS],
  togar: [CIKEAS],
  dewi: [CILEUNGSI],
};

const DEVICE = '00000000-0000-4000-8000-000000000000';
const STEP = 15 * SECOND;
const STEP_M = 130;

async function playPhone(local: LocalSupabase, key: string, round: [Point, ...Point[]]) {
  const client = await signedInAs(local, demoEmail(key));
  const readState = async () =>
    (await client.rpc('sync_state', {}).throwOnError()).data as SyncState;
  const { memberships, shifts } = await readState();
  if (!memberships[0]) return;

  const shiftId = shifts.find(({ status }) => status === 'active')?.id ?? randomUUID();
  await client
    .rpc('clock_in', {
      p_shift: shiftId,
      p_company: memberships[0].company.id,
      p_at: Date.now(),
      p_sent_at: Date.now(),
      p_lat: round[0].lat,
      p_lng: round[0].lng,
      p_tracking: 'background',
      p_device: DEVICE,
    })
    .throwOnError();

  const story = (await client.rpc('shift_story', { p_shift: shiftId })).data as ShiftStory;
  let place: Point = story.pings.map(fixFromRow).at(-1) ?? round[0];
  let leg = 1;
  let memory: PingMemory | null = null;

  async function step() {
    const target = round[leg % round.length]!;
    if (metresBetween(place, target) < STEP_M) leg++;
    else if (round.length > 1) {
      const next = computeDestinationPoint(place, STEP_M, getRhumbLineBearing(place, target));
      place = { lat: next.latitude, lng: next.longitude };
    }
    const at = Date.now();
    const taken = takePings(memory, [{ ...place, at, acc: 12 }], { from: at, to: at });
    memory = taken.memory;
    if (taken.pings.length === 0) return;

    // Somebody who signs in as this worker may end the shift, or track it themselves.
    const shift = (await readState()).shifts.find(({ id }) => id === shiftId);
    if (!shift || (shift.deviceId ?? DEVICE) !== DEVICE) return clearInterval(timer);
    const pings = taken.pings.map((ping) => [...rowOfFix(ping), ping.moving, 76]);
    await client.rpc('record_pings', { p_shift: shiftId, p_pings: pings, p_sent_at: at });
  }

  const timer = setInterval(() => step().catch(report(key)), STEP).unref();
  await step();
}

const report = (key: string) => (error: Error) =>
  console.error(`Demo worker ${key}: ${error.message}`);

export const playDemoCrew = (local: LocalSupabase) =>
  Promise.all(
    Object.entries(ROUNDS).map(([key, round]) => playPhone(local, key, round).catch(report(key))),
  );
