import { createClient } from '@supabase/supabase-js';
import { Client } from 'pg';
import WebSocket from 'ws';
import type { Database } from '@domain/database.types';
import type { LocalSupabase } from './cli';

// The SDK asks for one even when Realtime is never used, and Node 20 has none.
globalThis.WebSocket ??= WebSocket as never;

export const PASSWORD = 'regu-demo';

export const clientFor = (local: LocalSupabase, key = local.publishableKey) =>
  createClient<Database>(local.url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
  });

export async function withDatabase<T>(local: LocalSupabase, work: (db: Client) => Promise<T>) {
  if (!['127.0.0.1', 'localhost'].includes(new URL(local.databaseUrl).hostname)) {
    throw new Error('Sample data goes only into a local Supabase.');
  }
  const db = new Client(local.databaseUrl);
  await db.connect();
  return work(db).finally(() => db.end());
}

export async function createLogin(local: LocalSupabase, email: string) {
  const { admin } = clientFor(local, local.secretKey).auth;
  const { data, error } = await admin.createUser({ email, email_confirm: true });
  if (error) throw error;
  // Afterwards, since confirming an address forgets any password set before.
  await withDatabase(local, (db) =>
    db.query(
      `update auth.users set encrypted_password = extensions.crypt($2, extensions.gen_salt('bf')) where id = $1`,
      [data.user.id, PASSWORD],
    ),
  );
  return data.user.id;
}

export async function signedInAs(local: LocalSupabase, email: string) {
  const client = clientFor(local);
  const { error } = await client.auth.signInWithPassword({ email, password: PASSWORD });
  if (error) throw error;
  return client;
}
