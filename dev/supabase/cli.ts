// The one place that knows how `supabase` commands differ. Supabase's own CLI reads its ports from
// config.toml and catches mail in Mailpit; the Docker-free emulator takes --port and logs its mail.
import { execFile, spawnSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { run } from '../shell';

const execFileAsync = promisify(execFile);

export interface LocalSupabase {
  url: string;
  publishableKey: string;
  secretKey: string;
  databaseUrl: string;
  mail: { log: string } | { mailpit: string };
}

export const DEFAULT_PORT = 54321;

function supabase(...args: string[]) {
  const { error, status, stdout, stderr } = spawnSync('supabase', args, { encoding: 'utf8' });
  if (error) {
    throw new Error(
      'The `supabase` command is not on PATH. Install it: https://supabase.com/docs/guides/local-development',
    );
  }
  if (status !== 0) throw new Error(`\`supabase ${args.join(' ')}\` failed:\n${stdout}${stderr}`);
  return stdout;
}

function copyProjectTo(port: number) {
  const folder = `.local/supabase-${port}`;
  rmSync(folder, { recursive: true, force: true });
  cpSync('supabase', `${folder}/supabase`, { recursive: true });
  const config = readFileSync('supabase/config.toml', 'utf8')
    .replace('project_id = "regu"', `project_id = "regu-${port}"`)
    .replace(/(?<=port = )\d+/g, (old) => String(Number(old) - DEFAULT_PORT + port));
  writeFileSync(`${folder}/supabase/config.toml`, config);
  return folder;
}

/** The local Supabase on a port. Each port has its own data. */
export function instanceOn(port: number) {
  const takesPort = supabase('--help').includes('--port');
  const target = takesPort
    ? ['--port', String(port)]
    : ['--workdir', port === DEFAULT_PORT ? '.' : copyProjectTo(port)];

  function describe(): LocalSupabase {
    const status = JSON.parse(supabase('status', '-o', 'json', ...target));
    const log = /^Log.*: (.+)$/m.exec(supabase('status', ...target))?.[1];
    return {
      url: status.API_URL,
      publishableKey: status.PUBLISHABLE_KEY ?? status.ANON_KEY,
      secretKey: status.SECRET_KEY ?? status.SERVICE_ROLE_KEY,
      databaseUrl: status.DB_URL,
      mail: log ? { log } : { mailpit: status.MAILPIT_URL ?? status.INBUCKET_URL },
    };
  }

  return {
    /** Starts it, does the work, and stops it, after Ctrl-C too. */
    async use<T>({ empty }: { empty: boolean }, work: (local: LocalSupabase) => Promise<T>) {
      const stop = () => void supabase('stop', ...target);
      const quit = () => process.exit(130);
      process.once('exit', stop).once('SIGINT', quit).once('SIGTERM', quit);
      try {
        if (!empty || !takesPort) supabase('start', ...target);
        if (empty) supabase('db', 'reset', ...target);
        const local = describe();
        // The emulator sets itself up on its first request, and fails if several come at once.
        await fetch(`${local.url}/rest/v1/companies`, {
          headers: { apikey: local.publishableKey },
        });
        return await work(local);
      } finally {
        process.off('exit', stop).off('SIGINT', quit).off('SIGTERM', quit);
        stop();
      }
    },
    /** Stops it for `downtimeMs`, then starts it again with its data. */
    async restart(downtimeMs: number) {
      await execFileAsync('supabase', ['stop', ...target]);
      await sleep(downtimeMs);
      await execFileAsync('supabase', ['start', ...target]);
    },
    testDatabase: () => run('supabase', ['test', 'db', ...target]),
  };
}

/** An instance for tests and tools, apart from the one that `npm start` keeps its data in. */
export const scratchInstance = () => instanceOn(Number(process.env.REGU_TEST_PORT ?? 54421));

export const appSettings = (local: LocalSupabase) => ({
  EXPO_PUBLIC_SUPABASE_URL: local.url,
  EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY: local.publishableKey,
});

/** The newest one-time code mailed to an address. */
export async function mailedCode({ mail }: LocalSupabase, email: string) {
  if ('log' in mail) {
    const log = readFileSync(mail.log, 'utf8');
    return /code(?: is)?:\s*(\d{6})/i.exec(log.slice(log.lastIndexOf(email)))?.[1];
  }
  const query = encodeURIComponent(`to:${email}`);
  const message = await fetch(`${mail.mailpit}/view/latest.txt?query=${query}`);
  return /\b\d{6}\b/.exec(await message.text())?.[0];
}
