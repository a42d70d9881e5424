import { randomUUID } from 'node:crypto';
import { sql } from './company';
import { near } from './places';

export const shiftsOf = (member) =>
  sql('select *, flags::text[] from shifts where member_id = $1 order by clock_in_at', member.id);

export const pingTimesOf = async (member) =>
  (
    await sql(
      'select recorded_at from location_pings where member_id = $1 order by recorded_at',
      member.id,
    )
  ).map((row) => row.recorded_at.getTime());

export const consent = (member, granted = true, at = Date.now()) =>
  member.call('record_consent', {
    p_id: randomUUID(),
    p_company: member.companyId,
    p_granted: granted,
    p_at: at,
    p_sent_at: Date.now(),
  });

/** Clocks in through the API, and resolves to the shift's id. */
export async function clockIn(member, at = Date.now(), more = {}) {
  const { lat, lng } = near();
  const args = {
    p_shift: randomUUID(),
    p_company: member.companyId,
    p_at: at,
    p_sent_at: Date.now(),
    p_lat: lat,
    p_lng: lng,
    p_acc: 10,
    p_tracking: 'background',
    p_device: randomUUID(),
    ...more,
  };
  await member.call('clock_in', args);
  return args.p_shift;
}

export const clockOut = (member, shiftId, at = Date.now(), more = {}) =>
  member.call('clock_out', { p_shift: shiftId, p_at: at, p_sent_at: Date.now(), ...more });

export const sendPings = (member, shiftId, pings, more = {}) =>
  member.call('record_pings', {
    p_shift: shiftId,
    p_pings: pings.map(({ at, north = 0, east = 0, acc = 10, moving = 0, battery = 80 }) => {
      const { lat, lng } = near(north, east);
      return [at, lat, lng, acc, moving, battery];
    }),
    p_sent_at: Date.now(),
    ...more,
  });
