import type { Looks } from './look';

export const attendanceLooks: Looks = {
  crewClockIn: {
    icon: 'people-outline',
    title: 'attendance.crew.in.unsent',
    detail: ({ payload }) => payload.name,
  },
  crewClockOut: {
    icon: 'people-outline',
    title: 'attendance.crew.out.unsent',
    detail: ({ payload }) => payload.name,
  },
};
