import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import { settings } from '@/settings';
import type { Database } from '@domain/database.types';
import { guardedFetch } from './transport';

let client: SupabaseClient<Database> | undefined;

/** Made on first use, so that an app with no settings can still start and say so. */
export function supabase() {
  if (!settings.supabase) throw new Error('Supabase settings are missing');
  const { url, key } = settings.supabase;
  return (client ??= createClient<Database>(url, key, {
    auth: { storage: AsyncStorage, storageKey: 'session', detectSessionInUrl: false },
    global: { fetch: guardedFetch(key) },
  }));
}
