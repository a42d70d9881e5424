import { sendCrewClockIn, sendCrewClockOut } from '@/services/crew';
import { queuedKind } from './kind';

export const attendanceKinds = {
  crewClockIn: queuedKind({ lane: 'clock', role: 'action', send: sendCrewClockIn }),
  crewClockOut: queuedKind({ lane: 'clock', role: 'action', send: sendCrewClockOut }),
};
