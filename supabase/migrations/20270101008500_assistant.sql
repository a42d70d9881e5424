create type public.message_role as enum ('user', 'assistant');
create type public.draft_outcome as enum ('confirmed', 'dismissed', 'replaced');

-- A message's file or recording is its attachment.
create table public.assistant_messages (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  member_id uuid not null,
  role public.message_role not null,
  reply_to uuid unique,
  text text not null check (length(text) <= 8000),
  recording_ms integer check (recording_ms >= 0),
  -- A reply's tables, choices, form and draft.
  payload jsonb check (jsonb_typeof(payload) = 'object' and octet_length(payload::text) <= 1024 * 1024),
  language text check (language in ('en', 'id')),
  -- The members whom a reply names, so that it can be erased with them.
  named uuid[] not null default '{}',
  draft_id uuid generated always as ((payload #>> '{draft,id}')::uuid) stored,
  outcome public.draft_outcome,
  at timestamptz not null default clock_timestamp(),
  unique (id, member_id),
  check ((role = 'assistant') = (reply_to is not null) and (role = 'assistant') = (payload is not null)),
  foreign key (member_id, company_id) references public.members (id, company_id),
  foreign key (reply_to, member_id) references public.assistant_messages (id, member_id)
);
create index on public.assistant_messages (member_id, role, at);
create index on public.assistant_messages (company_id);
create index on public.assistant_messages (draft_id) where draft_id is not null;

alter table public.assistant_messages enable row level security;
grant select on public.assistant_messages to authenticated;

create policy "members read their own chat" on public.assistant_messages for select to authenticated
using (
  member_id = any (array(select private.my_member_ids()))
  and company_id = any (array(select private.companies_granting('assistant')))
);

-- True from the moment the record exists, even if word of the confirmation never arrived.
create function private.draft_is_saved(company uuid, draft jsonb) returns boolean
language plpgsql stable strict set search_path = '' as $$
declare
  record_id uuid := draft ->> 'id';
begin
  case draft ->> 'kind'
    when 'task' then return exists (select from public.tasks where id = record_id and company_id = company);
    when 'usage' then return exists (select from public.stock_movements where id = record_id and company_id = company);
    when 'products' then return not exists (
      select from jsonb_array_elements(draft -> 'products') product
      where not exists (select from public.products where id = (product ->> 'id')::uuid and company_id = company)
    );
    when 'expense' then return exists (select from public.expenses where id = record_id and company_id = company);
    when 'advance' then return exists (select from public.cash_advances where id = record_id and company_id = company);
    when 'bill' then return exists (select from public.invoices where id = record_id and company_id = company);
    else return false;
  end case;
end $$;

create function private.outcome_of(reply public.assistant_messages) returns public.draft_outcome
language sql stable
return case
  when reply.draft_id is null or reply.outcome in ('confirmed', 'replaced') then reply.outcome
  when private.draft_is_saved(reply.company_id, reply.payload -> 'draft') then 'confirmed'
  else reply.outcome
end;

create view private.exchanges as
select asked.id, asked.member_id, asked.at, json_build_object(
  'id', asked.id, 'at', private.ms(asked.at), 'text', asked.text, 'recordingMs', asked.recording_ms,
  'file', (
    select file from private.arrived_attachments
    where parent_id = asked.id and parent_type = 'assistantMessage' order by created_at limit 1
  ),
  'reply', reply.payload || jsonb_build_object('text', reply.text),
  'outcome', private.outcome_of(reply)
) as exchange
from public.assistant_messages asked
left join public.assistant_messages reply on reply.reply_to = asked.id
where asked.role = 'user';

create function private.exchange_of(me public.members, message uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  result json := (select exchange from private.exchanges where id = message and member_id = me.id);
begin
  if result is null then
    perform private.refuse('forbidden');
  end if;
  return result;
end $$;

-- Answers with the exchange as it stands, and with what the assistant needs next: who is asking, and what
-- they asked just before.
create function public.add_assistant_message(
  p_company uuid, p_id uuid, p_text text, p_recording_ms integer default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company, '{assistant}');
begin
  insert into public.assistant_messages (id, company_id, member_id, role, text, recording_ms)
  values (p_id, p_company, me.id, 'user', p_text, p_recording_ms)
  on conflict do nothing;
  return json_build_object(
    'exchange', private.exchange_of(me, p_id),
    'me', json_build_object('id', me.id, 'name', me.name, 'role', me.role, 'permissions', me.permissions),
    'previous', (
      select payload #> '{answers,0}' from public.assistant_messages
      where member_id = me.id and role = 'assistant' and at > now() - interval '30 min' order by at desc limit 1
    ),
    'company', (
      select json_build_object('id', id, 'name', name, 'timezone', timezone, 'today', private.company_today(id))
      from public.companies where id = p_company
    )
  );
end $$;

-- The Edge Function calls this as the member, who could only fool themselves with it. The first reply stands.
create function public.add_assistant_reply(
  p_company uuid, p_message uuid, p_reply jsonb, p_language text default null, p_heard text default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company, '{assistant}');
  added public.assistant_messages;
  whole text := p_reply::text;
begin
  insert into public.assistant_messages (company_id, member_id, role, reply_to, text, payload, language, named)
  select company_id, member_id, 'assistant', id, p_reply ->> 'text', p_reply - 'text', p_language, array(
    select m.id from public.members m
    where m.company_id = p_company and strpos(whole, left(substr(to_json(m.name)::text, 2), -1)) > 0
  )
  from public.assistant_messages where id = p_message and member_id = me.id and role = 'user'
  on conflict do nothing
  returning * into added;
  update public.assistant_messages set text = p_heard where id = added.reply_to and p_heard is not null;

  -- A changed draft keeps its id. One version stands: the one that was confirmed, or else the newest.
  update public.assistant_messages set outcome = 'replaced'
  where draft_id = added.draft_id and member_id = me.id and id <> (
    select id from public.assistant_messages version
    where draft_id = added.draft_id and member_id = me.id
    order by private.outcome_of(version) is distinct from 'confirmed', at desc limit 1
  );
  return private.exchange_of(me, p_message);
end $$;

-- A confirmation is final, since the record may be waiting in a phone's outbox.
create function public.settle_draft(p_company uuid, p_message uuid, p_outcome public.draft_outcome) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company, '{assistant}');
begin
  update public.assistant_messages set outcome = coalesce(nullif(outcome, 'dismissed'), p_outcome)
  where reply_to = p_message and member_id = me.id;
  if not found then
    perform private.refuse('forbidden');
  end if;
  return 'true';
end $$;

-- Newest first. The next page is the one before this page's last message.
create function public.assistant_history(p_company uuid, p_limit integer, p_before uuid default null) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company, '{assistant}');
  until timestamptz := coalesce((select at from public.assistant_messages where id = p_before and member_id = me.id), 'infinity');
begin
  return (
    select json_build_object('items', coalesce(json_agg(exchange), '[]'))
    from (select exchange from private.exchanges where member_id = me.id and at < until order by at desc limit p_limit) page
  );
end $$;

grant execute on function
  public.add_assistant_message, public.add_assistant_reply, public.settle_draft, public.assistant_history
to authenticated;
