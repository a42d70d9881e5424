create type public.attachment_parent as enum ('assistantMessage', 'project', 'taskNote', 'report', 'expense', 'leave', 'invoice');
create type public.attachment_kind as enum ('photo', 'document', 'recording');

create table public.attachments (
  id uuid primary key,
  company_id uuid not null,
  parent_type public.attachment_parent not null,
  parent_id uuid not null,
  kind public.attachment_kind not null,
  name text not null check (length(name) between 1 and 200),
  -- Its path in the bucket: company/parent/file.
  url text not null unique check (url ~ '^([0-9a-f-]{36}/){2}[0-9a-f-]{36}\.[a-z0-9]{2,5}$'),
  size_bytes integer not null check (size_bytes between 1 and 10 * 1024 * 1024),
  created_by uuid not null,
  created_at timestamptz not null default now(),
  foreign key (created_by, company_id) references public.members (id, company_id)
);
create index on public.attachments (parent_id, kind, created_at);
create index on public.attachments (created_by);

-- One line for each type of parent. It gives a row only if the member may see that parent.
create function private.parent_rule(me public.members, type public.attachment_parent, parent uuid)
returns table (company uuid, may_add boolean, may_remove boolean)
language plpgsql stable rows 1 set search_path = '' as $$
begin
  case type
    when 'assistantMessage' then return query
      select company_id, true, false from public.assistant_messages where id = parent and member_id = me.id and role = 'user' and 'assistant' = any (me.permissions);
    when 'project' then return query
      select company_id, true, true from public.projects where id = parent and private.is_on_project(me, id);
    when 'taskNote', 'report' then return query
      select company_id, author_id = me.id, true from public.project_notes where id = parent and private.is_on_project(me, project_id);
    when 'expense' then return query
      select company_id, member_id = me.id, member_id = me.id and status in ('draft', 'rejected') from public.expenses e where id = parent and private.may_see_expense(me, e);
    when 'leave' then return query
      select company_id, true, false from public.leave_requests where id = parent and (member_id = me.id or 'leaveApprove' = any (me.permissions));
    when 'invoice' then return query
      select company_id, true, true from public.invoices where id = parent and 'finance' = any (me.permissions);
  end case;
end $$;

create function private.my_parent_access(company uuid, type public.attachment_parent, parent uuid)
returns table (member public.members, may_add boolean, may_remove boolean)
language plpgsql stable security definer rows 1 set search_path = '' as $$
begin
  return query select me, rule.may_add, rule.may_remove
  from public.members me, private.parent_rule(me, type, parent) rule
  where me.user_id = auth.uid() and me.active and me.company_id = my_parent_access.company
    and rule.company = me.company_id;
end $$;

-- What was put on a project is taken off by whoever put it there, or by a manager of projects.
create function private.may_take_down(me public.members, author uuid) returns boolean
language sql immutable
return author = me.id or 'projectsManage' = any (me.permissions);

create function private.may_remove_attachment(file public.attachments) returns boolean
language sql stable security definer set search_path = ''
return exists (
  select from private.my_parent_access(file.company_id, file.parent_type, file.parent_id) access
  where access.may_remove and private.may_take_down(access.member, file.created_by)
);

grant execute on function private.my_parent_access, private.may_remove_attachment to authenticated;

alter table public.attachments enable row level security;
grant select on public.attachments to authenticated;

create policy "an attachment is read with its parent" on public.attachments for select to authenticated
using (
  company_id = any (array(select private.my_companies()))
  and exists (select from private.my_parent_access(company_id, parent_type, parent_id))
);

create policy "a file is read with its attachment" on storage.objects for select to authenticated
using (bucket_id = 'files' and (select true from public.attachments where url = objects.name));

create policy "members upload what they attached" on storage.objects for insert to authenticated
with check (
  bucket_id = 'files'
  and (select created_by from public.attachments where url = objects.name) = any (array(select private.my_member_ids()))
);

create policy "a file is removed with its attachment" on storage.objects for delete to authenticated
using (
  bucket_id = 'files'
  and (select private.may_remove_attachment(a) from public.attachments a where a.url = objects.name)
);

-- Comes before the upload, so that the bucket never holds a file that no row accounts for.
create function public.add_attachment(
  p_id uuid, p_company uuid, p_parent_type public.attachment_parent, p_parent uuid,
  p_name text, p_extension text, p_size integer
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company);
  path text := format('%s/%s/%s.%s', p_company, p_parent, p_id, p_extension);
begin
  if not exists (select from private.my_parent_access(p_company, p_parent_type, p_parent) where may_add) then
    perform private.refuse('forbidden');
  end if;

  insert into public.attachments (id, company_id, parent_type, parent_id, kind, name, url, size_bytes, created_by)
  values (
    p_id, p_company, p_parent_type, p_parent,
    case when p_extension = 'jpg' then 'photo' when p_extension in ('m4a', 'webm') then 'recording' else 'document' end::public.attachment_kind,
    p_name, path, p_size, me.id
  )
  on conflict do nothing;

  if not exists (select from public.attachments where url = path and created_by = me.id) then
    perform private.refuse('forbidden');
  end if;
  return 'true';
end $$;

-- The attachments whose upload has finished.
create view private.arrived_attachments as
select a.*, jsonb_build_object(
  'id', a.id, 'kind', a.kind, 'name', a.name, 'path', a.url, 'sizeBytes', a.size_bytes,
  'at', private.ms(a.created_at),
  'by', (select jsonb_build_object('id', m.id, 'name', m.name) from public.members m where m.id = a.created_by)
) as file
from public.attachments a
where (select true from storage.objects o where o.bucket_id = 'files' and o.name = a.url);

-- A parent's files, for a function that has checked that the caller may see them.
create function private.attachments_of(type public.attachment_parent, parent uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (
    select coalesce(json_agg(file order by created_at), '[]')
    from private.arrived_attachments where parent_id = parent and parent_type = type
  );
end $$;

-- Comes after the file has left the bucket, which SQL cannot do.
create function public.remove_attachment(p_id uuid) returns json
language plpgsql security definer set search_path = '' as $$
begin
  if exists (select from public.attachments a where id = p_id and not private.may_remove_attachment(a)) then
    perform private.refuse('forbidden');
  elsif exists (select from private.arrived_attachments where id = p_id) then
    perform private.refuse('file_still_stored');
  end if;
  delete from public.attachments where id = p_id;
  return 'true';
end $$;

grant execute on function public.add_attachment, public.remove_attachment to authenticated;
