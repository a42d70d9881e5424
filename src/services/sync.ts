import { z } from 'zod';
import { membership } from '@domain/account';
import { projectPlace } from '@domain/geo';
import { shiftStatus, trackingMode } from '@domain/shifts';
import { rpc } from './call';

const syncState = z.object({
  now: z.number(),
  memberships: z.array(membership),
  shifts: z.array(
    z.object({
      id: z.string(),
      companyId: z.string(),
      project: projectPlace.nullable(),
      status: shiftStatus,
      clockInAt: z.number(),
      clockOutAt: z.number().nullable(),
      tracking: trackingMode,
      deviceId: z.string().nullable(),
    }),
  ),
});

export type SyncState = z.output<typeof syncState>;

export const fetchSyncState = (shiftId?: string) =>
  rpc('sync_state', { p_shift: shiftId }, syncState);
