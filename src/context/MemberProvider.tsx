import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { membershipIn } from '@/db/account';
import { cachePersister } from '@/db/cache';
import { TimezoneContext } from '@/locales/format';
import { syncStatus } from '@/sync/status';
import type { Membership } from '@domain/account';
import { meetsAny, type Requirement } from '@domain/permissions';
import { DAY } from '@domain/time';
import { version } from '../../package.json';
import { invalidateReads } from './invalidate';
import { usePhone } from './phone';

const CACHE_LIFE = 14 * DAY;

const MemberContext = createContext<Membership | null>(null);

/** What was cached under one of these is never shown under another. */
export const accessOf = ({ id, role, permissions }: Membership) =>
  [version, id, role, ...permissions].join();

function openCache(member: Membership) {
  const identity = () => usePhone.getState().identity;
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        gcTime: CACHE_LIFE,
      },
    },
  });
  const persister = cachePersister(member.id, identity()?.memberships?.length ?? 1, () =>
    Boolean(membershipIn(identity(), member.company.id)),
  );
  return { client, persister };
}

/** Key it by `accessOf(member)`. */
export function MemberProvider({ member, children }: { member: Membership; children: ReactNode }) {
  const [{ client, persister }] = useState(() => openCache(member));

  useEffect(() => {
    const stop = syncStatus.subscribe((now, before) => {
      const isBackOnline = before.failures > 0 && now.failures === 0;
      if (isBackOnline || now.actionsSent !== before.actionsSent) void invalidateReads(client);
    });
    return () => {
      stop();
      // After the persister has let go, or it would store the emptied cache.
      queueMicrotask(() => client.clear());
    };
  }, [client]);

  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={{
        persister,
        maxAge: CACHE_LIFE,
        buster: accessOf(member),
        dehydrateOptions: {
          shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.fleeting,
        },
      }}
    >
      <MemberContext value={member}>
        <TimezoneContext value={member.company.timezone}>{children}</TimezoneContext>
      </MemberContext>
    </PersistQueryClientProvider>
  );
}

/** The signed-in user's membership in the open company. */
export function useMember() {
  const member = use(MemberContext);
  if (!member) throw new Error('useMember needs an open company');
  return member;
}

/** Whether the member meets any of the requirements. The database decides; this only tidies screens. */
export const useMay = (...requirements: Requirement[]) => meetsAny(useMember(), requirements);
