import { sendCrewClockIn, sendCrewClockOut } from '@/services/crew';
import { queuedKind } from './kind';

export const attendanceKinds = {
  crewClockIn: queuedKind({ role: 'action', send: sendCrewClockIn }),
  crewClockOut: queuedKind({ role: 'action', send: sendCrewClockOut }),
};
