import { useStore } from 'zustand';
import { usePhone } from '@/context/phone';
import { catchUp } from '@/context/upkeep';
import { shiftKey } from '@/db/shift';
import { amend, storeStatus } from '@/db/store';
import type { KindName, PayloadOf, Queued } from '@/sync/kinds';
import { countQueuedPings } from '@/sync/ping-queue';
import { discardItem, retryItem } from '@/sync/queue';
import { syncStatus } from '@/sync/status';
import { SECOND } from '@domain/time';
import { useUserId } from './clock';
import { useRead } from './data';

export type { KindName, Queued };

export const useUnsent = () => usePhone(({ unsent }) => unsent);

export const useIsOffline = () => useStore(syncStatus, ({ failures }) => failures > 0);

export const useIsStorageFull = () => useStore(storeStatus, ({ full }) => full);

export function useQueuedPings() {
  const userId = useUserId();
  const options = { refetchInterval: 3 * SECOND, meta: { fleeting: true } };
  return useRead(['queued-pings'], () => countQueuedPings(userId), options).data ?? 0;
}

export function useOutboxActions() {
  const userId = useUserId();
  return {
    async retry<Name extends KindName>(
      item: { id: string; kind: Name },
      changes?: Partial<PayloadOf<Name>>,
    ) {
      await retryItem(userId, item.id, changes);
      void catchUp();
    },
    async discard({ id }: Queued) {
      // A shift goes with its clock-in, and first, so that it queues nothing more.
      await amend(shiftKey(userId), (shift) => (shift.id === id ? null : shift));
      await discardItem(userId, id);
      void catchUp();
    },
  };
}
