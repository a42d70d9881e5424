import { createClient } from '@supabase/supabase-js';
import type { Database } from './domain/database.types.ts';

export { resultOf } from './result.ts';

export function clientWithKey(key: string, headers: Record<string, string> = {}) {
  return createClient<Database>(Deno.env.get('SUPABASE_URL')!, key, {
    auth: { persistSession: false, autoRefreshToken: false },
    global: { headers },
  });
}

/** Acts as whoever sent the request, with no more rights than their app has. */
export function clientOf(request: Request) {
  const Authorization = request.headers.get('authorization');
  return clientWithKey(Deno.env.get('SUPABASE_ANON_KEY')!, Authorization ? { Authorization } : {});
}

export const service = clientWithKey(Deno.env.get('SUPABASE_SERVICE_ROLE_KEY')!);
