import { z } from 'zod';
import type { CompanySettingsForm, NewCompany, Profile } from '@domain/account';
import { TIMEZONES } from '@domain/time';
import { rpc, saved } from './call';

export const createCompany = (id: string, { name, adminName, npwp, timezone }: NewCompany) =>
  rpc(
    'create_company',
    { p_id: id, p_name: name, p_admin_name: adminName, p_npwp: npwp, p_timezone: timezone },
    saved,
  );

export const updateProfile = (companyId: string, { name, phone }: Profile) =>
  rpc('update_profile', { p_company: companyId, p_name: name, p_phone: phone }, saved);

const companySettings = z.object({
  name: z.string(),
  npwp: z.string().nullable(),
  timezone: z.enum(TIMEZONES),
  workingDays: z.array(z.number()),
  unpaidBreakMinutes: z.number().nullable(),
  approvalThreshold: z.number(),
  pingRetentionDays: z.number(),
});

export type CompanySettings = z.output<typeof companySettings>;

export const fetchCompanySettings = (companyId: string) =>
  rpc('company_settings', { p_company: companyId }, companySettings);

export const updateCompany = (companyId: string, form: CompanySettingsForm) =>
  rpc(
    'update_company',
    {
      p_company: companyId,
      p_name: form.name,
      p_npwp: form.npwp,
      p_timezone: form.timezone,
      p_working_days: form.workingDays,
      p_break_minutes: form.unpaidBreakMinutes,
      p_approval_threshold: form.approvalThreshold,
      p_retention_days: form.pingRetentionDays,
    },
    saved,
  );

export const chooseBreak = (companyId: string, minutes: number) =>
  rpc('choose_break', { p_company: companyId, p_minutes: minutes }, saved);

export const fetchSetUp = (companyId: string) =>
  rpc(
    'company_set_up',
    { p_company: companyId },
    z.object({ break: z.boolean(), project: z.boolean(), crew: z.boolean(), wages: z.boolean() }),
  );

export const fetchDeletionRequest = (companyId: string) =>
  rpc(
    'my_deletion_request',
    { p_company: companyId },
    z.object({ requestedAt: z.number().nullable() }),
  );

export const requestDeletion = (companyId: string) =>
  rpc('request_deletion', { p_company: companyId }, saved);

export const withdrawDeletionRequest = (companyId: string) =>
  rpc('withdraw_deletion_request', { p_company: companyId }, saved);
