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

create function public.unread_count(p_company uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  me public.members := private.me(p_company);
begin
  return (select to_json(count(*)) from public.notifications where member_id = me.id and read_at is null);
end $$;

-- Takes a range of ids, so that "mark all read" spares what arrived after the list was read.
create function public.mark_read(p_company uuid, p_first bigint, p_last bigint) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company);
begin
  update public.notifications set read_at = now()
  where member_id = me.id and read_at is null and id between p_first and p_last;
  return 'true';
end $$;

create function public.inbox_page(p_company uuid, p_search text, p_offset integer, p_limit integer) returns json
language plpgsql stable set search_path = '' as $$
declare
  me public.members := private.me(p_company);
begin
  return (
    select json_build_object('items', coalesce(json_agg(page), '[]'), 'unread', public.unread_count(p_company))
    from (
      select n.id::text, title, body, link, private.ms(created_at) as at, read_at is null as "isUnread"
      from public.notifications n
      where member_id = me.id
        and strpos(lower(concat_ws(' ', title ->> 'en', body ->> 'en', title ->> 'id', body ->> 'id')), lower(p_search)) > 0
      order by n.id desc
      offset p_offset limit p_limit
    ) page
  );
end $$;

grant execute on function public.unread_count, public.mark_read, public.inbox_page to authenticated;
