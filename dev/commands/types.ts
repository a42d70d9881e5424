import { writeFileSync } from 'node:fs';
import { command } from '../shell';
import { scratchInstance } from '../supabase/cli';
import { databaseTypes, TYPES_FILE } from '../supabase/types';

command(async () => {
  writeFileSync(TYPES_FILE, await scratchInstance().use({ empty: true }, databaseTypes));
});
