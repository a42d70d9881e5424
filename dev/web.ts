import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { delimiter, join } from 'node:path';
import sirv from 'sirv';
import { exportApp } from './expo';
import { appSettings, type LocalSupabase } from './supabase/cli';

/** Builds the web app against a local Supabase, and serves it while the work runs. */
export async function withWebApp<T>(local: LocalSupabase, work: (url: string) => Promise<T>) {
  const outputDirectory = '.local/web';
  await exportApp(appSettings(local), outputDirectory, ['--platform', 'web']);
  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return work(url).finally(() => server.close().closeAllConnections());
}

export function chromiumOptions() {
  const executablePath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
    )
    .find((path) => existsSync(path));
  if (!executablePath && !process.env.CHROMIUM) {
    throw new Error('No Chromium on PATH. Install it, or set CHROMIUM to the path of Chrome.');
  }
  return {
    executablePath: process.env.CHROMIUM ?? executablePath,
    args: ['--use-fake-device-for-media-stream', '--enable-unsafe-swiftshader'],
  };
}
