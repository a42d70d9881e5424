-- What a deletion has yet to remove outside the database. The row goes when that is done.
create table private.erasures (
  member_id uuid primary key references public.members,
  login uuid,
  files text[] not null
);

-- Those that they uploaded, and those that others put on their leave, such as a doctor's letter.
create function private.personal_attachments(member uuid) returns setof public.attachments
language sql stable set search_path = '' as $$
  select * from public.attachments where created_by = member
  union
  select * from public.attachments
  where parent_type = 'leave' and parent_id in (select id from public.leave_requests where member_id = member)
$$;

create function private.files_of(member uuid) returns text[]
language sql stable
return array(
  select selfie_path from public.shifts where member_id = member and selfie_path is not null
  union all
  select url from private.personal_attachments(member)
);

-- A table that holds anything personal needs a line here. Hours and amounts stay.
create function private.erase_records(company uuid, member uuid) returns void
language sql set search_path = '' as $$
  -- First, so that an upload under way ends before its pings are deleted.
  update public.shifts
  set clock_in_lat = null, clock_in_lng = null, clock_in_acc = null, clock_out_lat = null,
    clock_out_lng = null, selfie_path = null, device_id = null, pings_deleted = true
  where member_id = member;
  delete from public.location_pings
  where shift_id = any (array(select id from public.shifts where member_id = member));
  update public.shift_claims set lat = null, lng = null where member_id = member;
  delete from public.tracking_consents where member_id = member;
  -- A crew's shifts hold their foreman's position.
  update public.shifts set clock_in_lat = null, clock_in_lng = null, clock_in_acc = null
  where company_id = company and opened_by = member;
  update public.shifts set clock_out_lat = null, clock_out_lng = null
  where company_id = company and closed_by = member;
  update public.shift_claims claim set lat = null, lng = null
  from public.shifts s
  where claim.company_id = company and s.id = claim.shift_id
    and s.opened_by = member and s.clock_out_received_at is null;

  delete from public.attachments where id in (select id from private.personal_attachments(member));
  delete from public.leave_requests where member_id = member and status <> 'approved';
  update public.leave_requests set note = null where member_id = member;
  with unposted as (delete from public.expenses where member_id = member and approver_id is null returning id)
  delete from public.spending_steps where subject_id in (select id from unposted) and company_id = company;
  delete from public.cash_advances where member_id = member and status in ('requested', 'rejected', 'cancelled');
  update public.cash_advances set note = null where member_id = member;

  delete from public.assignments where member_id = member and starts_at > now();
  update public.tasks set assignee_id = null where assignee_id = member and status <> 'done';
  delete from public.project_members where member_id = member;

  delete from public.notifications where member in (member_id, about_member_id);
  delete from public.deletion_requests where member_id = member;
  delete from public.member_contacts where member_id = member;
$$;

create function private.as_pattern(literal text) returns text
language sql immutable
return regexp_replace(literal, '[][\\.^$*+?(){}|]', '\\\&', 'g');

-- Matches a member's e-mail, phone and whole name. A name that a colleague shares is left alone.
create function private.mention_pattern(member public.members) returns text
language sql stable
return (
  select '(?<!\w)(' || nullif(concat_ws(
    '|',
    private.as_pattern(contact.email),
    '(\+?62|0)' || regexp_replace(substr(contact.phone, 4), '\d', '[ .-]?\&', 'g'),
    case when not exists (
      select from public.members other
      where other.company_id = member.company_id and other.id <> member.id
        and strpos(lower(' ' || other.name || ' '), lower(' ' || member.name || ' ')) > 0
    ) then private.as_pattern(member.name) end
  ), '') || ')(?!\w)'
  from (select) one left join public.member_contacts contact on contact.member_id = member.id
);

-- Blanks the member out of what people wrote, in every column that is named as prose.
create function private.erase_mentions(member public.members) returns void
language plpgsql set search_path = '' as $$
declare
  -- A name of one word is often an everyday word too, such as Untung, so its capital must match.
  pattern text := case when member.name like '% %' then '(?i)' else '' end || private.mention_pattern(member);
  prose record;
begin
  delete from public.notifications
  where company_id = member.company_id and concat_ws(' ', title ->> 'en', body ->> 'en') ~ pattern;
  for prose in
    select c.oid::regclass as relation, a.attname
    from pg_class c
    join pg_attribute a on a.attrelid = c.oid and a.atttypid = 'text'::regtype and a.attgenerated = ''
    where c.relnamespace = 'public'::regnamespace and c.relkind = 'r'
      and a.attname ~ '(^|_)(note|reason|title|body|text|description|caption)$'
  loop
    execute format(
      'update %s set %2$I = regexp_replace(%2$I, $1, ''…'', ''g'') where company_id = $2 and %2$I ~ $1',
      prose.relation, prose.attname
    ) using pattern, member.company_id;
  end loop;
end $$;

-- Erases what the database holds, and answers with what is left for the Edge Function to remove.
create function public.erase_member(p_actor uuid, p_company uuid, p_member uuid)
returns table (stored_files text[], unused_login uuid)
language plpgsql security definer set search_path = '' as $$
declare
  member public.members;
begin
  perform from public.companies where id = p_company for no key update;
  select * into member from private.colleague(private.admin_for(p_actor, p_company), p_member);

  if member.deleted_at is null then
    perform private.deactivate(p_actor, p_company, p_member);
    -- Two companies deleting one person at once must not each leave the login to the other.
    perform pg_advisory_xact_lock(hashtext(member.user_id::text));

    insert into private.erasures values (p_member, member.user_id, private.files_of(p_member));
    perform private.erase_mentions(member);
    perform private.erase_records(p_company, p_member);
    -- The app knows this name by its no-break space, and shows it in the reader's language.
    update public.members
    set name = U&'Former\00A0member', user_id = null, permissions = '{}', deleted_at = now()
    where id = p_member;
  end if;

  return query select files, private.if_unused(login) from private.erasures where member_id = p_member;
end $$;

create function public.finish_erasure(p_member uuid) returns json
language plpgsql security definer set search_path = '' as $$
declare
  deleted_login text;
begin
  delete from private.erasures where member_id = p_member
  returning private.if_unused(login) into deleted_login;

  -- Auth's own log, where it keeps one, names the address at every sign-in.
  if deleted_login is not null and has_table_privilege(to_regclass('auth.audit_log_entries'), 'delete') then
    delete from auth.audit_log_entries
    where deleted_login in (payload ->> 'actor_id', payload -> 'traits' ->> 'user_id');
  end if;
  return 'true';
end $$;

grant execute on function public.erase_member, public.finish_erasure to service_role;
