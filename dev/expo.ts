import { createHash } from 'node:crypto';
import { existsSync, mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { run } from './shell';

/** Whether the environment or .env names a Supabase project. */
export function hasOwnSettings() {
  ['.env.local', '.env'].filter(existsSync).forEach((file) => process.loadEnvFile(file));
  return Boolean(
    process.env.EXPO_PUBLIC_SUPABASE_URL && process.env.EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY,
  );
}

/** Runs Expo with the given settings in place of the developer's own. */
export function expoWith(settings: Record<string, string>, args: string[]) {
  // Metro bakes settings into its cache, so each set of them gets a cache of its own.
  const cache = join(
    tmpdir(),
    `regu-${createHash('md5').update(JSON.stringify(settings)).digest('hex')}`,
  );
  mkdirSync(cache, { recursive: true });
  return run('expo', args, { ...settings, TMPDIR: cache, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1' });
}

export const exportApp = (
  settings: Record<string, string>,
  outputDirectory: string,
  exportArgs: string[],
) => expoWith(settings, ['export', '--output-dir', outputDirectory, ...exportArgs]);
