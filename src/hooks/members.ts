import { fetchMembers, inviteMember } from '@/services/members';
import type { InvitationForm } from '@domain/members';
import { useRead, useWrite } from './data';

export const useMembers = () => useRead(['members'], fetchMembers);

export const useInviteMember = () =>
  useWrite((form: InvitationForm, request) => inviteMember({ ...form, ...request }));
