// `npm test` runs every step. `npm test -- STEP [FILTER…]` runs one.
import { readdirSync, readFileSync } from 'node:fs';
import { loadDemo } from '../demo/load';
import { checkReleaseBundles } from '../release-bundles';
import { command, run } from '../shell';
import { appSettings, type LocalSupabase, scratchInstance } from '../supabase/cli';
import { databaseTypes, TYPES_FILE } from '../supabase/types';
import { withWebApp } from '../web';

const [only, ...filters] = process.argv.slice(2);

const testSettings = (local: LocalSupabase) => ({
  ...appSettings(local),
  REGU_TEST_SUPABASE: JSON.stringify(local),
});

const withEmptySupabase = (work: (local: LocalSupabase) => Promise<void>) =>
  scratchInstance().use({ empty: true }, work);

const STEPS: Record<string, () => Promise<void>> = {
  async static() {
    await run('prettier', ['--check', '--log-level', 'warn', '.']);
    await run('eslint', [
      '--max-warnings',
      '0',
      '--cache',
      '--cache-location',
      '.local/eslint',
      '.',
    ]);
    await run('tsc', []);
    await run('knip', []);
    const functions = readdirSync('supabase/functions').filter((name) => /^[a-z-]+$/.test(name));
    await run('deno', [
      'check',
      '--quiet',
      '--config=supabase/functions/deno.json',
      '--node-modules-dir=none',
      '--no-lock',
      ...functions.map((name) => `supabase/functions/${name}/index.ts`),
    ]);
  },

  unit: () => run('jest', [...filters, '--selectProjects', 'unit']),

  async database() {
    const instance = scratchInstance();
    await instance.use({ empty: true }, async (local) => {
      if ((await databaseTypes(local)) !== readFileSync(TYPES_FILE, 'utf8')) {
        throw new Error('The database types are stale. Run `npm run types`.');
      }
      await instance.testDatabase();
      await run('jest', [...filters, '--selectProjects', 'api'], testSettings(local));
    });
  },

  phone: () =>
    withEmptySupabase(async (local) => {
      await loadDemo(local);
      await run('jest', [...filters, '--selectProjects', 'android', 'ios'], testSettings(local));
    }),

  browser: () =>
    withEmptySupabase((local) =>
      withWebApp(local, (url) =>
        run('playwright', ['test', '--project=tests', ...filters], {
          ...testSettings(local),
          REGU_WEB_URL: url,
        }),
      ),
    ),

  load: () =>
    withEmptySupabase((local) => run('jest', ['--selectProjects', 'load'], testSettings(local))),

  bundles: checkReleaseBundles,
};

command(async () => {
  if (only && !STEPS[only]) throw new Error(`The steps are: ${Object.keys(STEPS).join(', ')}.`);
  for (const [name, step] of Object.entries(STEPS)) {
    if (only && name !== only) continue;
    console.log(`\n── ${name} ──`);
    await step();
  }
});
