import { withDatabase } from '../../dev/supabase/access';
import { local } from './company';

/** Every "table: text" where one of the texts occurs, in any column of any table of any schema. */
export const tracesOf = (texts) =>
  withDatabase(local, async (db) => {
    const tables = await db.query(
      `select oid::regclass::text as name from pg_class
       where relkind in ('r', 'm') and relpersistence <> 't' and has_table_privilege(oid, 'select')
         and has_schema_privilege(relnamespace, 'usage')
         and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema')`,
    );
    const searches = tables.rows.map(
      ({ name }) =>
        `select '${name}: ' || needle as trace from ${name} whole_row, unnest($1::text[]) needle
         where strpos(lower(whole_row::text), lower(needle)) > 0`,
    );
    return (await db.query(searches.join(' union '), [texts])).rows
      .map(({ trace }) => trace)
      .sort();
  });
