import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { demoEmail } from './demo/load';
import { exportApp } from './expo';
import { PASSWORD } from './supabase/access';

const OUTPUT_DIRECTORY = '.local/bundles';
const PLATFORMS = ['android', 'ios', 'web'];

const DEVELOPMENT_PATH = /^\/(dev|tests|bench)\/|\.test\.tsx?$/;
const SECRET_KEY_OR_JWT = /sb_secret_[\w-]{16,}|eyJ[\w-]{16,}\.eyJ[\w-]{16,}/;

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

function readModules(platform: string) {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName): SourceMap => JSON.parse(readFileSync(join(directory, fileName), 'utf8')))
    .flatMap(({ sources, sourcesContent }) =>
      sources.map((path, index) => ({ path, code: sourcesContent[index] ?? '' })),
    )
    .filter(({ path }) => !path.startsWith('/node_modules/'));
}

const hasCredential = (code: string) =>
  SECRET_KEY_OR_JWT.test(code) ||
  [PASSWORD, demoEmail(''), 'SERVICE_ROLE', 'auth.admin'].some((text) => code.includes(text));

/** Exports every platform, and fails if a bundle includes development code or a credential. */
export async function checkReleaseBundles() {
  await exportApp({}, OUTPUT_DIRECTORY, ['--platform', 'all', '--source-maps']);
  for (const platform of PLATFORMS) {
    const modules = readModules(platform);
    assert(
      modules.some(({ path, code }) => path === '/src/settings.ts' && code !== ''),
      `The ${platform} source maps do not include /src/settings.ts.`,
    );
    const forbiddenPaths = modules
      .filter(({ path, code }) => DEVELOPMENT_PATH.test(path) || hasCredential(code))
      .map(({ path }) => path);
    assert(forbiddenPaths.length === 0, `The ${platform} bundle includes ${forbiddenPaths}.`);
  }
}
