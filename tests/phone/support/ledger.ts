import { randomUUID } from 'node:crypto';

const { Response } = globalThis.nodeNetwork;

/**
 * Stands in for the server where a thousand runs would be too slow on the real one. It keeps what
 * it is sent and filters nothing, so a ping outside its shift would show.
 */
export function newLedger() {
  const member = {
    id: randomUUID(),
    userId: randomUUID(),
    companyId: randomUUID(),
    email: 'budi@regu.test',
  };
  const shifts = new Map();
  let isRefusing = false;

  const withShift = (change) => (body) =>
    shifts.has(body.p_shift) ? (change(shifts.get(body.p_shift), body), true) : 'shift_not_found';

  const answers = {
    token: () => ({
      access_token: 'token',
      refresh_token: 'refresh',
      expires_in: 864_000,
      user: { id: member.userId },
    }),
    record_consent: () => true,
    clock_in({ p_shift: id, p_at, p_device, p_ended_at = null }) {
      if (shifts.has(id)) return true;
      if (isRefusing) return 'project_unavailable';
      shifts.set(id, {
        id,
        deviceId: p_device,
        clockInAt: p_at,
        clockOutAt: p_ended_at,
        pings: new Set([p_at]),
      });
      return true;
    },
    record_pings: withShift((shift, { p_pings }) => p_pings.forEach(([at]) => shift.pings.add(at))),
    clock_out: withShift((shift, { p_at }) => (shift.clockOutAt = p_at)),
    sync_state: () => ({
      now: Date.now(),
      memberships: [
        {
          id: member.id,
          name: 'Budi',
          phone: null,
          role: 'worker',
          permissions: ['clock'],
          consent: { granted: true, at: 0 },
          company: { id: member.companyId, name: 'PT Uji', timezone: 'WIB', pingRetentionDays: 90 },
        },
      ],
      shifts: [...shifts.values()].map((shift) => ({
        ...shift,
        companyId: member.companyId,
        project: null,
        tracking: 'background',
        status: shift.clockOutAt ? 'closed' : 'active',
      })),
    }),
  };

  return {
    member,
    project: null,
    async network(url, { body }) {
      const answer = answers[/(\w+)(\?|$)/.exec(url)[1]](JSON.parse(body));
      return typeof answer === 'string'
        ? Response.json({ code: 'P0001', message: answer }, { status: 400 })
        : Response.json(answer);
    },
    refuse: async (refusing) => void (isRefusing = refusing),
    shifts: async () =>
      [...shifts.values()]
        .map(({ clockInAt, clockOutAt, pings }) => ({ clockInAt, clockOutAt, pings: [...pings] }))
        .sort((a, b) => a.clockInAt - b.clockInAt),
  };
}
