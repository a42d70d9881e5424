import { z } from 'zod';
import { type ProjectPlace, projectPlace } from '@domain/geo';
import { shiftSummary, type TrackingMode } from '@domain/shifts';
import type { Fix } from '@domain/tracking/fix';
import { rpc, saved } from './call';

export interface ClockIn {
  shiftId: string;
  companyId: string;
  deviceId: string;
  fix: Fix;
  project: ProjectPlace | null;
  tracking: TrackingMode;
  battery: number | null;
  hasSelfie: boolean;
  endedAt?: number;
}

export interface ClockOut {
  shiftId: string;
  at: number;
  fix: Fix | null;
  clockChanged: boolean;
}

export const sendClockIn = (event: ClockIn, sentAt: number) =>
  rpc(
    'clock_in',
    {
      p_shift: event.shiftId,
      p_company: event.companyId,
      p_device: event.deviceId,
      p_at: event.fix.at,
      p_lat: event.fix.lat,
      p_lng: event.fix.lng,
      p_acc: event.fix.acc ?? undefined,
      p_mocked: event.fix.mocked,
      p_project: event.project?.id,
      p_tracking: event.tracking,
      p_battery: event.battery ?? undefined,
      p_has_selfie: event.hasSelfie,
      p_ended_at: event.endedAt,
      p_sent_at: sentAt,
    },
    saved,
  );

export const sendClockOut = ({ shiftId, at, fix, clockChanged }: ClockOut, sentAt: number) =>
  rpc(
    'clock_out',
    {
      p_shift: shiftId,
      p_at: at,
      p_lat: fix?.lat,
      p_lng: fix?.lng,
      p_mocked: fix?.mocked,
      p_clock_changed: clockChanged,
      p_sent_at: sentAt,
    },
    saved,
  );

const myDay = z.object({
  assignments: z.array(
    z.object({
      opensAt: z.number(),
      startsAt: z.number(),
      endsAt: z.number(),
      project: projectPlace,
    }),
  ),
  projects: z.array(projectPlace),
  unpaidBreakMinutes: z.number(),
  shifts: z.array(shiftSummary),
});

export const fetchMyDay = (companyId: string) => rpc('my_day', { p_company: companyId }, myDay);
