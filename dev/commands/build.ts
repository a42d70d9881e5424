import { hasOwnSettings } from '../expo';
import { command, run } from '../shell';

command(async () => {
  if (!hasOwnSettings()) {
    throw new Error(
      'Set EXPO_PUBLIC_SUPABASE_URL and EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY, in the environment or in .env.',
    );
  }
  // Without --clear, Metro would reuse the settings of an earlier build.
  await run('expo', ['export', '--clear', '--platform', 'all', '--output-dir', 'dist']);
});
