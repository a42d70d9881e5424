import type { Tone } from '@/theme';
import type { AttendanceStatus } from '@domain/attendance';

export const STATUS_TONES: Record<AttendanceStatus, Tone> = {
  onShift: 'good',
  present: 'good',
  late: 'warning',
  absent: 'bad',
  leave: 'neutral',
  notInYet: 'neutral',
  off: 'neutral',
};

/** The statuses that a recap writes a letter for. */
export const MARKED = ['present', 'late', 'absent', 'leave', 'onShift'] as const;

export const markOf = (status?: AttendanceStatus) => MARKED.find((marked) => marked === status);

/** The days that a recap counts. */
export const COUNTED = ['present', 'late', 'absent', 'leave'] as const;
