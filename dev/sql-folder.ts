import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Client } from 'pg';
import { DEFAULT_PERMISSIONS } from '@domain/permissions';

/** Runs a folder's SQL files in order, as one transaction. They may read `role_permissions`. */
export async function runSqlFolder(db: Client, folder: string) {
  await db.query('begin');
  await db.query(
    'create temp table role_permissions (role public.member_role, permissions public.permission[])',
  );
  for (const entry of Object.entries(DEFAULT_PERMISSIONS)) {
    await db.query('insert into role_permissions values ($1, $2)', entry);
  }
  for (const file of readdirSync(folder).sort()) {
    await db.query(readFileSync(join(folder, file), 'utf8')).catch((error: Error) => {
      throw new Error(`${file}: ${error.message}`);
    });
  }
  await db.query('commit');
  await db.query('vacuum analyze');
}
