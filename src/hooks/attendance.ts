import { useMemo } from 'react';
import { useMember } from '@/context/MemberProvider';
import {
  fetchMemberDay,
  fetchMonthRecap,
  fetchTeamDay,
  type MemberDay,
} from '@/services/attendance';
import type { AttendanceStatus } from '@domain/attendance';
import { type Day, MINUTE } from '@domain/time';
import { useRead } from './data';
import { useToday } from './time';

export type { MemberDay };
export type Attendee = Awaited<ReturnType<typeof fetchTeamDay>>['people'][number];

export const GROUPS = {
  present: ({ inAt }: Attendee) => inAt !== null,
  late: ({ lateBy }: Attendee) => lateBy > 0,
  missing: ({ status }: Attendee) => status === 'absent' || status === 'notInYet',
  leave: ({ status }: Attendee) => status === 'leave',
};

export type Group = keyof typeof GROUPS;

/** In the order that a manager should look at them. */
const URGENCY: AttendanceStatus[] = [
  'absent',
  'late',
  'notInYet',
  'onShift',
  'present',
  'leave',
  'off',
];

const urgencyOf = (person: Attendee) =>
  URGENCY.indexOf(GROUPS.late(person) ? 'late' : person.status);

export function useTeamDay(day: Day) {
  const isToday = day === useToday();
  const query = useRead(['team-day', day], (companyId) => fetchTeamDay(companyId, day), {
    refetchInterval: isToday && MINUTE,
  });
  const { data } = query;
  const people = useMemo(
    () =>
      [...(data?.people ?? [])].sort(
        (a, b) =>
          urgencyOf(a) - urgencyOf(b) || (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1),
      ),
    [data],
  );
  return { query, people };
}

export const useMemberDay = (memberId: string, day: Day) =>
  useRead(['member-day', memberId, day], (companyId) => fetchMemberDay(companyId, memberId, day));

function addStatusCounts(person: Awaited<ReturnType<typeof fetchMonthRecap>>[number]) {
  const countDays = (status: AttendanceStatus) =>
    person.days.filter((day) => day.status === status).length;
  return {
    ...person,
    days: new Map(person.days.map((day) => [day.dayOfMonth, day])),
    late: countDays('late'),
    absent: countDays('absent'),
    leave: countDays('leave'),
  };
}

export type PersonMonth = ReturnType<typeof addStatusCounts>;

export function useMonthRecap(month: Day) {
  const query = useRead(['month-recap', month], (companyId) => fetchMonthRecap(companyId, month), {
    // A large company's month would push everything else out of the stored cache.
    meta: { fleeting: true },
    gcTime: 5 * MINUTE,
  });
  const { data } = query;
  const { company } = useMember();
  return {
    query,
    people: useMemo(() => (data ?? []).map(addStatusCounts), [data]),
    fetchWithDailyHours: async () =>
      (await fetchMonthRecap(company.id, month, { withDailyHours: true })).map(addStatusCounts),
  };
}
