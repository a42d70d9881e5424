import { identityKey, membershipIn } from '@/db/account';
import { amend } from '@/db/store';
import { rememberIdentity } from '@/sync/identity';
import { sync } from '@/sync/sync';
import { usePhone } from './phone';

export { signOut } from '@/tracking/sign-out';

export const beginSession = (...who: Parameters<typeof rememberIdentity>) =>
  rememberIdentity(...who).then(sync);

export const openCompany = (companyId: string) =>
  amend(identityKey, (identity) => ({ ...identity, companyId, creatingCompany: false }));

export const setCreatingCompany = (creatingCompany: boolean) =>
  amend(identityKey, (identity) => ({ ...identity, creatingCompany }));

export const useOpenMembership = () =>
  usePhone(({ identity }) => membershipIn(identity, identity?.companyId));
