import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { Refusal } from '@domain/refusal';
import { dropCaches } from './cache';

/** A storage key that knows the type of its value. */
export type Key<T> = string & { readonly holds?: T };

export interface Transaction {
  get<T>(key: Key<T>): Promise<T | null>;
  /** Null removes the key. */
  set<T>(key: Key<T>, value: NoInfer<T> | null): void;
}

/** Changes with every write, and tells whether the last one found room. */
export const storeStatus = createStore(() => ({ writes: 0, full: false }));

const writing = new Mutex();

const parse = <T>(text: string | null) => (text === null ? null : (JSON.parse(text) as T));

export const read = async <T>(key: Key<T>) => parse<T>(await AsyncStorage.getItem(key));

export const keysUnder = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();

async function commit(changes: [string, string | null][]) {
  const sets = changes.filter((change): change is [string, string] => change[1] !== null);
  const removals = changes.filter(([, value]) => value === null).map(([key]) => key);
  try {
    if (sets.length > 0) {
      await AsyncStorage.multiSet(sets).catch(async () => {
        await dropCaches();
        await AsyncStorage.multiSet(sets);
      });
    }
  } catch {
    storeStatus.setState({ full: true });
    throw new Refusal('storage_full');
  }
  if (removals.length > 0) await AsyncStorage.multiRemove(removals);
  storeStatus.setState(({ writes }) => ({ writes: writes + 1, full: false }));
}

/** Runs alone, and writes all its changes in one call: wakes overlap, and any can be killed. */
export function transact<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
  return writing.runExclusive(async () => {
    const before = new Map<string, string | null>();
    const after = new Map<string, string | null>();
    const result = await work({
      async get(key) {
        if (!after.has(key) && !before.has(key)) before.set(key, await AsyncStorage.getItem(key));
        return parse((after.has(key) ? after : before).get(key) ?? null);
      },
      set: (key, value) => void after.set(key, value === null ? null : JSON.stringify(value)),
    });
    const changes = [...after].filter(([key, value]) => value !== before.get(key));
    if (changes.length > 0) await commit(changes);
    return result;
  });
}

/** Changes a stored value, if there is one. */
export const amend = <T>(key: Key<T>, change: (value: T) => NoInfer<T> | null) =>
  transact(async (tx) => {
    const value = await tx.get(key);
    if (value !== null) tx.set(key, change(value));
  });
