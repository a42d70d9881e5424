import { readdirSync, readFileSync } from 'node:fs';
import * as en from '@/locales/en';
import * as id from '@/locales/id';

const placeholders = (words) =>
  typeof words === 'string'
    ? (words.match(/{{\w+}}/g) ?? []).sort()
    : Object.fromEntries(Object.entries(words).map(([key, value]) => [key, placeholders(value)]));

test('Indonesian and English have the same keys and placeholders', () => {
  expect(placeholders(id)).toEqual(placeholders(en));
});

test('every refusal that the code can give is worded, once', () => {
  const source = ['src', 'supabase/migrations', 'supabase/functions']
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
    )
    .filter((file) => /(?<!\.test)\.(sql|tsx?)$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join();
  const given = [...source.matchAll(/(?:refuse|new Refusal)\('(\w+)'/g)].map(([, code]) => code);
  const worded = Object.values(en).flatMap((area) => Object.keys(area.refusals ?? {}));

  expect(given.filter((code) => !worded.includes(code))).toEqual([]);
  expect(worded.filter((code, index) => worded.indexOf(code) !== index)).toEqual([]);
});
