import type { Membership } from '@domain/account';
import type { Key } from './store';

/** Who is signed in. The app starts from this, since a session cannot be checked offline. */
export interface Identity {
  userId: string;
  email: string;
  /** Null until the first sync. */
  memberships: Membership[] | null;
  companyId: string | null;
  creatingCompany: boolean;
  /** How far the phone's clock is ahead of the server's, or 0 while that is within tolerance. */
  clockSkew: number;
}

export type SignOutReason = 'deactivated' | 'sessionEnded';

export const identityKey: Key<Identity> = 'identity';
export const signOutReasonKey: Key<SignOutReason> = 'sign-out-reason';
export const languageKey: Key<'id' | 'en'> = 'language';

export const membershipIn = (identity: Identity | null, companyId?: string | null) =>
  identity?.memberships?.find(({ company }) => company.id === companyId);
