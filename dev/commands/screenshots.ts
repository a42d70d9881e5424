import { loadDemo } from '../demo/load';
import { command, run } from '../shell';
import { scratchInstance } from '../supabase/cli';
import { withWebApp } from '../web';

command(() =>
  scratchInstance().use({ empty: true }, (local) =>
    withWebApp(local, async (url) => {
      await loadDemo(local);
      await run('playwright', ['test', '--project=screenshots', ...process.argv.slice(2)], {
        REGU_TEST_SUPABASE: JSON.stringify(local),
        REGU_WEB_URL: url,
      });
      console.log('The pictures are in screenshots/.');
    }),
  ),
);
