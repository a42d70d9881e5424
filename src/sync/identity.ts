import {
  type Identity,
  identityKey,
  membershipIn,
  type SignOutReason,
  signOutReasonKey,
} from '@/db/account';
import { dropCaches } from '@/db/cache';
import { readClock } from '@/db/clock';
import { transact } from '@/db/store';
import { endSession } from '@/services/auth';
import type { SyncState } from '@/services/sync';
import { CLOCK_TOLERANCE } from '@domain/shifts';
import { queuedOfKind } from './queue';

export const rememberIdentity = (who: Pick<Identity, 'userId' | 'email' | 'creatingCompany'>) =>
  transact(async (tx) => {
    tx.set(identityKey, { ...who, memberships: null, companyId: null, clockSkew: 0 });
    tx.set(signOutReasonKey, null);
  });

/** Signs out. The outbox and the shift stay, under their owner. */
export async function forgetIdentity(reason: SignOutReason | null) {
  await transact(async (tx) => {
    tx.set(identityKey, null);
    tx.set(signOutReasonKey, reason);
  });
  endSession();
  await dropCaches();
}

/** Stores what the server said of the user. Resolves to nothing if they have signed out since. */
export async function learnIdentity(userId: string, state: SyncState) {
  const learned = await transact(async (tx) => {
    const before = await tx.get(identityKey);
    if (before?.userId !== userId) return null;

    const hasUnsentConsent = (await queuedOfKind(userId, 'consent')).length > 0;
    const memberships = state.memberships.map((fresh) => {
      const known = membershipIn(before, fresh.company.id);
      return hasUnsentConsent && known ? { ...fresh, consent: known.consent } : fresh;
    });
    const current =
      memberships.find(({ company }) => company.id === before.companyId) ??
      (memberships.length === 1 ? memberships[0] : undefined);
    const skew = (await readClock(tx)).now - state.now;

    const identity: Identity = {
      ...before,
      memberships,
      companyId: current?.company.id ?? null,
      clockSkew: Math.abs(skew) > CLOCK_TOLERANCE ? skew : 0,
    };
    tx.set(identityKey, identity);
    const lostAny = before.memberships?.some(({ company }) => !membershipIn(identity, company.id));
    return { identity, lostAny, lostAll: Boolean(lostAny) && memberships.length === 0 };
  });

  if (learned?.lostAny) await dropCaches({ except: state.memberships.map(({ id }) => id) });
  return learned;
}
