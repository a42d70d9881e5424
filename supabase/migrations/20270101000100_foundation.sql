create extension if not exists btree_gist with schema extensions;
create extension if not exists pg_trgm with schema extensions;

-- Helpers live here, out of the API's reach.
create schema private;
grant usage on schema private to authenticated, service_role;

-- Everything starts with nothing granted.
alter default privileges revoke execute on functions from public;
alter default privileges in schema public revoke all on functions from anon, authenticated, service_role;
alter default privileges in schema public revoke all on tables from anon, authenticated, service_role;
alter default privileges in schema public revoke all on sequences from anon, authenticated, service_role;

-- A refusal is a stable code that the app translates. Any other error is retried.
create function private.refuse(code text) returns void
language plpgsql set search_path = '' as $$
begin
  raise exception using errcode = 'P0001', message = code;
end $$;

-- Moments cross the API as milliseconds since 1970.
create function private.ms(moment timestamptz) returns bigint
language sql stable
return (date_part('epoch', moment) * 1000)::bigint;

create function private.moment(ms bigint) returns timestamptz
language sql immutable
return to_timestamp(ms / 1000.0::float8);

-- For `lower(text) like all (…)`: every word that was typed occurs, with no wildcards of its own.
create function private.search_patterns(search text) returns text[]
language sql immutable
return array(
  select '%' || word || '%'
  from regexp_split_to_table(regexp_replace(lower(search), '[\\%_]', '\\\&', 'g'), '\s+') word
);

create domain private.latitude as float8 check (value between -90 and 90);
create domain private.longitude as float8 check (value between -180 and 180);

grant execute on function private.refuse, private.ms, private.moment to authenticated, service_role;

-- The cheapest call there is, which benchmarks take as their floor.
create function public.server_time() returns json
language sql stable
return to_json(private.ms(now()));

grant execute on function public.server_time to authenticated;

insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values ('files', 'files', false, 10 * 1024 * 1024, array[
  'image/jpeg',
  'audio/mp4',
  'audio/webm',
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'application/msword'
]);
