import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

const PREFIX = 'cache/';

/** A key for more of a member's data, which is dropped whenever their cache is. */
export const cacheKey = (memberId: string, name: string) => `${PREFIX}${memberId}/${name}`;

/** Characters, for all companies together. Android gives the cache and the outbox 6 MB to share. */
const BUDGET = 1_000_000;

function newestWithin(budget: number, client: PersistedClient) {
  let left = budget;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    // A failed refresh is not worth keeping, but the data from before it is.
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > left) return false;
      left -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** `isWanted` is asked at each save, because saves are delayed and may come after a logout. */
export const cachePersister = (memberId: string, companies: number, isWanted: () => boolean) =>
  createAsyncStoragePersister({
    key: PREFIX + memberId,
    serialize: (client) => newestWithin(BUDGET / companies, client),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      setItem: async (key, value) => isWanted() && AsyncStorage.setItem(key, value),
    },
  });

export async function dropCaches({ except = [] }: { except?: string[] } = {}) {
  const doomed = (await AsyncStorage.getAllKeys()).filter(
    (key) =>
      key.startsWith(PREFIX) && !except.some((memberId) => key.startsWith(PREFIX + memberId)),
  );
  if (doomed.length > 0) await AsyncStorage.multiRemove(doomed);
}
