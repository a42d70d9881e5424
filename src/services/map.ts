import { z } from 'zod';
import { projectPlace } from '@domain/geo';
import { trackingMode } from '@domain/shifts';
import { rpc } from './call';

const maybeNumber = z.number().nullable();

const liveMap = z.object({
  now: z.number(),
  projects: z.array(projectPlace),
  crew: z.array(
    z.tuple([
      z.string(),
      z.string(),
      z.string().nullable(),
      z.number(),
      trackingMode,
      z.boolean(),
      maybeNumber,
      maybeNumber,
      maybeNumber,
      maybeNumber,
      z.boolean().nullable(),
      maybeNumber,
    ]),
  ),
});

export async function fetchLiveMap(companyId: string) {
  const { now, projects, crew } = await rpc('live_map', { p_company: companyId }, liveMap);
  return {
    now,
    projects,
    crew: crew.map(
      ([
        shiftId,
        name,
        projectId,
        clockInAt,
        tracking,
        flagged,
        at,
        lat,
        lng,
        acc,
        moving,
        battery,
      ]) => ({
        shiftId,
        name,
        projectId,
        clockInAt,
        tracking,
        flagged,
        battery,
        ping:
          at === null || lat === null || lng === null
            ? null
            : { at, lat, lng, acc, moving: !!moving },
      }),
    ),
  };
}
