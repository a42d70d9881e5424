import type { ProjectPlace } from '@domain/geo';
import type { ShiftStatus, TrackingMode } from '@domain/shifts';
import type { FixLag } from '@domain/tracking/clocks';
import type { PingMemory } from '@domain/tracking/ping-rule';
import type { Key } from './store';

/** A user's latest shift as this phone knows it, in this phone's time. */
export interface PhoneShift {
  id: string;
  companyId: string;
  project: ProjectPlace | null;
  clockInAt: number;
  plannedEnd: number | null;
  tracking: TrackingMode;
  /** False for a shift that was started, or taken over, on another phone. */
  trackedHere: boolean;
  pingCount: number;
  utcOffset: number;
  clockChanged: boolean;
  end: { at: number; status: Exclude<ShiftStatus, 'active'>; seen: boolean } | null;
}

export const shiftKey = (userId: string): Key<PhoneShift> => `shift/${userId}`;

/** Apart from the shift, since it changes with every fix and no screen shows it. */
export const trackerKey = (
  userId: string,
): Key<{ memory: PingMemory | null; fixLag: FixLag | null }> => `tracker/${userId}`;

export const deviceIdKey: Key<string> = 'device-id';

export const freshShift = (
  known: Pick<
    PhoneShift,
    'id' | 'companyId' | 'project' | 'clockInAt' | 'tracking' | 'trackedHere'
  >,
): PhoneShift => ({
  ...known,
  plannedEnd: null,
  pingCount: 0,
  utcOffset: new Date().getTimezoneOffset(),
  clockChanged: false,
  end: null,
});
