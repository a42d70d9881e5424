import { runSqlFolder } from '../sql-folder';
import { createLogin, withDatabase } from '../supabase/access';
import type { LocalSupabase } from '../supabase/cli';
import { attachReceipts } from './receipts';

export const demoEmail = (key: string) => `${key}@karyabangun.test`;

export const DEMO_LOGINS = {
  admin: demoEmail('hendra'),
  manager: demoEmail('ratna'),
  worker: demoEmail('siti'),
};

/** Loads the demo company, unless it is there already. */
export const loadDemo = (local: LocalSupabase) =>
  withDatabase(local, async (db) => {
    const loaded = await db.query(
      `select from public.companies where id = md5('regu-demo-company')::uuid`,
    );
    if (loaded.rowCount) return;

    await runSqlFolder(db, 'dev/demo/sql');
    await attachReceipts(db, local);
    const { rows } = await db.query<{ key: string }>('select key from people');
    for (const { key } of rows) {
      const login = await createLogin(local, demoEmail(key));
      await db.query('update public.members set user_id = $1 where id = pg_temp.id($2)', [
        login,
        key,
      ]);
      // They have worked for weeks, so none of them reads as just invited.
      await db.query('update auth.users set last_sign_in_at = now() where id = $1', [login]);
    }
  });
