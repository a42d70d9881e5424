import { z } from 'zod';
import type { Profile } from '@domain/account';
import type { Access, Invitation, MemberTarget, Wage } from '@domain/members';
import { ROLES } from '@domain/permissions';
import { invoke, rpc, saved } from './call';

export const wage = z.object({ from: z.string(), daily: z.number(), overtimeHourly: z.number() });

const listedMember = z.object({
  id: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  status: z.enum(['active', 'invited', 'noLogin', 'inactive', 'deleting']),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  deletionRequestedAt: z.number().nullable(),
});

const memberList = z.array(listedMember);

const memberPage = listedMember.extend({
  permissions: z.array(z.string()),
  addedAt: z.number(),
  isOnShift: z.boolean(),
  wage: wage.nullable(),
});

const wageList = z.array(
  z.object({ id: z.string(), name: z.string(), active: z.boolean(), wage: wage.nullable() }),
);

const wageHistory = z.object({ name: z.string(), firstDay: z.string(), wages: z.array(wage) });

export type ListedMember = z.output<typeof listedMember>;
export type MemberPage = z.output<typeof memberPage>;
export type WageHistory = z.output<typeof wageHistory>;

const who = ({ companyId, memberId }: MemberTarget) => ({
  p_company: companyId,
  p_member: memberId,
});

export const fetchMembers = (companyId: string) =>
  rpc('member_list', { p_company: companyId }, memberList);

export const fetchMemberPage = (target: MemberTarget) =>
  rpc('member_page', who(target), memberPage);

export const inviteMember = (invitation: Invitation) => invoke('invite-member', invitation, saved);

export const attachLogin = (target: MemberTarget, email: string) =>
  invoke('attach-login', { ...target, email }, saved);

export const updateMember = (target: MemberTarget, { name, phone }: Profile) =>
  rpc('update_member', { ...who(target), p_name: name, p_phone: phone }, saved);

export const setAccess = (target: MemberTarget, { role, permissions }: Access) =>
  rpc('set_access', { ...who(target), p_role: role, p_permissions: permissions }, saved);

export const deactivateMember = (target: MemberTarget) =>
  rpc('deactivate_member', who(target), saved);

export const reactivateMember = (target: MemberTarget) =>
  rpc('reactivate_member', who(target), saved);

export const deleteMember = (target: MemberTarget) => invoke('delete-member', target, saved);

export const fetchWages = (companyId: string) =>
  rpc('wage_list', { p_company: companyId }, wageList);

export const fetchWageHistory = (target: MemberTarget) =>
  rpc('wage_history', who(target), wageHistory);

export const setWage = (target: MemberTarget, { from, daily, overtimeHourly }: Wage) =>
  rpc(
    'set_wage',
    { ...who(target), p_from: from, p_daily: daily, p_overtime_hourly: overtimeHourly },
    saved,
  );

export const removeWage = (target: MemberTarget, { from }: Wage) =>
  rpc('remove_wage', { ...who(target), p_from: from }, saved);
