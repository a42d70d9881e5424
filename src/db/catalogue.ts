import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Catalogue } from '@domain/catalogue';
import { identityKey } from './account';
import { cacheKey } from './cache';
import { type Key, read } from './store';

const catalogueKey = (memberId: string): Key<Catalogue> => cacheKey(memberId, 'catalogue');

export const readCatalogue = (memberId: string) => read(catalogueKey(memberId));

/** Like the read cache, it is not stored after a logout, and nothing is dropped to make room for it. */
export async function storeCatalogue(memberId: string, catalogue: Catalogue) {
  const identity = await read(identityKey);
  if (!identity?.memberships?.some(({ id }) => id === memberId)) return;
  await AsyncStorage.setItem(catalogueKey(memberId), JSON.stringify(catalogue)).catch(() => {});
}

export const dropCatalogue = (memberId: string) => AsyncStorage.removeItem(catalogueKey(memberId));
