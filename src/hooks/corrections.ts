import { useMay, useMember } from '@/context/MemberProvider';
import {
  addShift,
  confirmShift,
  editShift,
  fetchReviews,
  fetchShiftProjects,
  type Review,
  settleClaim,
  voidShift,
} from '@/services/corrections';
import { changedTimes, momentOf, type ShiftForm } from '@domain/attendance';
import { useRead, useWrite } from './data';
import type { Story } from './shifts';

export type { Review };

/** Only an admin corrects their own attendance. */
export function useMayCorrect(memberId: string | undefined) {
  const me = useMember();
  return useMay('attendance') && (memberId !== me.id || me.role === 'admin');
}

export const useReviews = () => useRead(['attendance-reviews'], fetchReviews);

export const useShiftProjects = () => useRead(['shift-projects'], fetchShiftProjects).data ?? [];

export function useAddShift(memberId: string) {
  const zone = useMember().company.timezone;
  return useWrite((form: ShiftForm, { id }) =>
    addShift(id, memberId, {
      ...form,
      start: momentOf(form.day, form.start, zone),
      end: changedTimes(form, zone).end,
    }),
  );
}

export function useEditShift(shift: Story) {
  const zone = useMember().company.timezone;
  return useWrite((form: ShiftForm, { id }) =>
    editShift(id, shift.id, { ...form, ...changedTimes(form, zone, shift) }),
  );
}

export const useVoidShift = (shiftId: string) =>
  useWrite((reason: string, { id }) => voidShift(id, shiftId, reason));

export const useReviewActions = (shiftId: string) => ({
  confirm: useWrite((_: void, { id }) => confirmShift(id, shiftId)),
  accept: useWrite((_: void, { id }) => settleClaim(id, shiftId, true)),
  dismiss: useWrite((reason: string, { id }) => settleClaim(id, shiftId, false, reason)),
});
