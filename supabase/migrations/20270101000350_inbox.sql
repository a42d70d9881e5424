-- A text in both languages, as { en, id }. The reader's app picks one.
create domain private.words as jsonb
check (value is null or (jsonb_typeof(value -> 'en'), jsonb_typeof(value -> 'id')) is not distinct from ('string', 'string'));

create function private.in_words(en text, id text) returns jsonb
language sql stable
return jsonb_build_object('en', en, 'id', id);

create table public.notifications (
  id bigint primary key generated always as identity,
  company_id uuid not null,
  member_id uuid not null,
  -- The other member whom the text names. The notification goes when either of them is deleted.
  about_member_id uuid,
  title private.words not null,
  body private.words not null,
  -- The record's path in the app, such as /leave/ID.
  link text check (link ~ '^/[a-z]'),
  created_at timestamptz not null default now(),
  read_at timestamptz,
  foreign key (member_id, company_id) references public.members (id, company_id),
  foreign key (about_member_id, company_id) references public.members (id, company_id)
);
create index on public.notifications (member_id, id);
create index on public.notifications (member_id) where read_at is null;
create index on public.notifications (about_member_id);

alter table public.notifications enable row level security;
grant select on public.notifications to authenticated;

create policy "members read their own inbox" on public.notifications for select to authenticated
using (member_id = any (array(select private.my_member_ids())));

-- Does nothing for a member who cannot sign in to read it.
create function private.notify(
  receiver uuid, title jsonb, body jsonb, link text default null, about uuid default null
) returns void
language sql set search_path = '' as $$
  insert into public.notifications (company_id, member_id, about_member_id, title, body, link)
  select company_id, id, about, title, body, link
  from public.members where id = receiver and active and user_id is not null
$$;

create function public.send_notification(
  p_member uuid, p_title jsonb, p_body jsonb, p_link text default null, p_about uuid default null
) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.notify(p_member, p_title, p_body, p_link, p_about);
  return 'true';
end $$;

grant execute on function public.send_notification to service_role;
