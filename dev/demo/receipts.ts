import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import type { Client } from 'pg';
import { clientFor } from '../supabase/access';
import type { LocalSupabase } from '../supabase/cli';

export const RECEIPTS = 'dev/demo/receipts';

/** Each drawn receipt is named after the demo expense that it belongs to. */
export async function attachReceipts(db: Client, local: LocalSupabase) {
  const bucket = clientFor(local, local.secretKey).storage.from('files');
  for (const file of readdirSync(RECEIPTS)) {
    const bytes = readFileSync(join(RECEIPTS, file));
    const { rows } = await db.query(
      `with expense as (update public.expenses set receipts = 1 where id = pg_temp.id($2) returning *)
       insert into public.attachments
       select $1::uuid, company_id, 'expense', id, 'photo', 'photo.jpg', format('%s/%s/%s.jpg', company_id, id, $1::uuid),
         $3, member_id, saved_at
       from expense returning url`,
      [randomUUID(), `expense-${parse(file).name}`, bytes.length],
    );
    const { error } = await bucket.upload(rows[0].url, bytes, { contentType: 'image/jpeg' });
    if (error) throw error;
  }
}
