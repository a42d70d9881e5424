begin;
select plan(5);

select is_empty(
  $$ select relname from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r' and not relrowsecurity $$,
  'every table has row-level security'
);
select is_empty(
  $$ select table_name, grantee, privilege_type from information_schema.column_privileges
     where table_schema in ('public', 'private') and (grantee in ('anon', 'PUBLIC') or grantee = 'authenticated' and privilege_type <> 'SELECT')
     union all
     select table_name, grantee, privilege_type from information_schema.table_privileges
     where table_schema in ('public', 'private') and grantee in ('anon', 'authenticated') and privilege_type <> 'SELECT' $$,
  'nobody signed out reads a table, and nobody writes one except through a function'
);
select is_empty(
  $$ select proname from pg_proc
     where pronamespace::regnamespace::text in ('public', 'private') and has_function_privilege('anon', oid, 'execute') $$,
  'nobody signed out calls a function'
);
select is_empty(
  $$ select proname from pg_proc
     where pronamespace::regnamespace::text in ('public', 'private') and prosecdef and not coalesce(proconfig @> '{"search_path=\"\""}', false) $$,
  'every function with its owner''s rights has an empty search path'
);
select is_empty(
  $$ select relname from pg_class
     where relnamespace::regnamespace::text in ('public', 'private') and relkind = 'v'
       and has_table_privilege('authenticated', oid, 'select') and not coalesce(reloptions @> '{security_invoker=true}', false) $$,
  'every view that users read applies their own rights'
);

select * from finish();
rollback;
