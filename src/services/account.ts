import type { NewCompany, Profile } from '@domain/account';
import { rpc, saved } from './call';

export const createCompany = (id: string, { name, adminName, npwp, timezone }: NewCompany) =>
  rpc(
    'create_company',
    { p_id: id, p_name: name, p_admin_name: adminName, p_npwp: npwp, p_timezone: timezone },
    saved,
  );

export const updateProfile = (companyId: string, { name, phone }: Profile) =>
  rpc('update_profile', { p_company: companyId, p_name: name, p_phone: phone }, saved);
