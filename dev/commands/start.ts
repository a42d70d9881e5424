import { playDemoCrew } from '../demo/crew';
import { DEMO_LOGINS, loadDemo } from '../demo/load';
import { expoWith, hasOwnSettings } from '../expo';
import { command, run } from '../shell';
import { PASSWORD } from '../supabase/access';
import { appSettings, DEFAULT_PORT, instanceOn } from '../supabase/cli';

const args = ['start', ...process.argv.slice(2)];

command(async () => {
  // Expo's debugger window cannot open without a display.
  if (process.platform === 'linux' && !process.env.DISPLAY)
    process.env.EXPO_UNSTABLE_HEADLESS ??= '1';
  if (hasOwnSettings()) return run('expo', args);

  console.log('No Supabase settings, so starting the local one with the demo company…');
  await instanceOn(DEFAULT_PORT).use({ empty: false }, async (local) => {
    await loadDemo(local);
    await playDemoCrew(local);

    console.log(`\nDemo logins, all with the password ${PASSWORD}`);
    for (const [role, email] of Object.entries(DEMO_LOGINS))
      console.log(`  ${role.padEnd(8)} ${email}`);
    console.log(`One-time codes arrive in ${Object.values(local.mail).join()}\n`);

    const url = local.url.replace('127.0.0.1', process.env.REGU_HOST ?? '127.0.0.1');
    await expoWith(appSettings({ ...local, url }), args);
  });
});
