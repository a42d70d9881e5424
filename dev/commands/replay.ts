import { resolve } from 'node:path';
import { readTrace } from '../replay/read-trace';
import { replay } from '../replay/replay';
import { command } from '../shell';

command(async () => {
  const [file] = process.argv.slice(2);
  if (!file) throw new Error('Usage: npm run replay -- FILE.csv');
  console.log(JSON.stringify(replay(readTrace(resolve(process.env.INIT_CWD ?? '.', file)))));
});
