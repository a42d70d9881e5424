import { useMember } from '@/context/MemberProvider';
import {
  attachLogin,
  deactivateMember,
  deleteMember,
  fetchMemberPage,
  fetchMembers,
  fetchWageHistory,
  fetchWages,
  inviteMember,
  reactivateMember,
  removeWage,
  setAccess,
  setWage,
  updateMember,
} from '@/services/members';
import type { InvitationForm, MemberTarget } from '@domain/members';
import { useRead, useWrite } from './data';

export type { ListedMember, MemberPage, WageHistory } from '@/services/members';

export const useMembers = () => useRead(['members'], fetchMembers);

export const useMemberPage = (memberId: string) =>
  useRead(['memberPage', memberId], (companyId) => fetchMemberPage({ companyId, memberId }));

export const useWages = () => useRead(['wages'], fetchWages);

export const useWageHistory = (memberId: string) =>
  useRead(['wageHistory', memberId], (companyId) => fetchWageHistory({ companyId, memberId }));

export const useIsMe = (memberId: string) => useMember().id === memberId;

/** Resolves to the new member's id. */
export const useInviteMember = () =>
  useWrite(async (form: InvitationForm, request) => {
    await inviteMember({ ...form, ...request });
    return request.id;
  });

function useChange<Input = void>(
  memberId: string,
  change: (target: MemberTarget, input: Input) => Promise<unknown>,
) {
  return useWrite((input: Input, { companyId }) => change({ companyId, memberId }, input));
}

export const useMemberActions = (memberId: string) => ({
  update: useChange(memberId, updateMember),
  attachLogin: useChange(memberId, attachLogin),
  setAccess: useChange(memberId, setAccess),
  setWage: useChange(memberId, setWage),
  removeWage: useChange(memberId, removeWage),
  deactivate: useChange(memberId, deactivateMember),
  reactivate: useChange(memberId, reactivateMember),
  erase: useChange(memberId, deleteMember),
});
