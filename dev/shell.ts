import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a program with its output on ours, and throws if it fails. */
export async function run(program: string, args: string[], env: Record<string, string> = {}) {
  const child = spawn(program, args, {
    // A command that prints JSON keeps its standard output for that.
    stdio: ['inherit', process.argv.includes('--json') ? process.stderr : 'inherit', 'inherit'],
    env: { EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`\`${[program, ...args].join(' ')}\` failed.`);
}

/** Runs a command's body, and reports a failure as one plain message. */
export function command(body: () => Promise<void>) {
  body().catch((error: Error) => {
    console.error(`\n${error.message}`);
    process.exitCode = 1;
  });
}
