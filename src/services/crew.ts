import { z } from 'zod';
import { projectPlace } from '@domain/geo';
import type { Fix } from '@domain/tracking/fix';
import { rpc, saved } from './call';

const maybeText = z.string().nullable();

const crewList = z.object({
  projects: z.array(projectPlace),
  people: z.array(
    z.tuple([z.string(), z.string(), maybeText, maybeText, z.number().nullable(), maybeText]),
  ),
});

export async function fetchCrew(companyId: string) {
  const { projects, people } = await rpc('crew_list', { p_company: companyId }, crewList);
  return {
    projects,
    people: people.map(([id, name, projectId, shiftId, clockInAt, awayUntil]) => ({
      id,
      awayUntil,
      name,
      projectId,
      shift: shiftId && clockInAt ? { id: shiftId, clockInAt } : null,
    })),
  };
}

export type Crew = Awaited<ReturnType<typeof fetchCrew>>;
export type CrewPerson = Crew['people'][number];

interface CrewEvent {
  shiftId: string;
  companyId: string;
  memberId: string;
  name: string;
  at: number;
}

export const sendCrewClockIn = (
  { fix, ...event }: CrewEvent & { fix: Fix; projectId: string | null; endedAt?: number },
  sentAt: number,
) =>
  rpc(
    'crew_clock_in',
    {
      p_shift: event.shiftId,
      p_company: event.companyId,
      p_member: event.memberId,
      p_project: event.projectId ?? undefined,
      p_at: event.at,
      p_ended_at: event.endedAt,
      p_lat: fix.lat,
      p_lng: fix.lng,
      p_acc: fix.acc ?? undefined,
      p_mocked: fix.mocked,
      p_sent_at: sentAt,
    },
    saved,
  );

export const sendCrewClockOut = (
  { fix, ...event }: CrewEvent & { fix: Fix | null },
  sentAt: number,
) =>
  rpc(
    'crew_clock_out',
    {
      p_shift: event.shiftId,
      p_company: event.companyId,
      p_at: event.at,
      p_lat: fix?.lat,
      p_lng: fix?.lng,
      p_mocked: fix?.mocked,
      p_sent_at: sentAt,
    },
    saved,
  );
