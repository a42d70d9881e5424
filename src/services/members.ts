import { z } from 'zod';
import type { Invitation } from '@domain/members';
import { ROLES } from '@domain/permissions';
import { invoke, rpc, saved } from './call';

const memberList = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    role: z.enum(ROLES),
    active: z.boolean(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
  }),
);

export const fetchMembers = (companyId: string) =>
  rpc('member_list', { p_company: companyId }, memberList);

export const inviteMember = (invitation: Invitation) => invoke('invite-member', invitation, saved);
