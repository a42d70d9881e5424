create type public.task_status as enum ('todo', 'inProgress', 'done');

create table public.tasks (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  project_id uuid not null,
  title text not null check (length(btrim(title)) between 1 and 100),
  assignee_id uuid,
  due_date date,
  status public.task_status not null default 'todo',
  weight integer not null default 1 check (weight between 1 and 1000),
  created_at timestamptz not null default now(),
  unique (id, company_id),
  foreign key (project_id, company_id) references public.projects (id, company_id),
  foreign key (assignee_id, company_id) references public.members (id, company_id)
);
create index on public.tasks (project_id);
create index on public.tasks (assignee_id, project_id);
create index on public.tasks (assignee_id) where status <> 'done';

alter table public.tasks enable row level security;
grant select on public.tasks to authenticated;

-- Every project for those who manage them. For others, those where they are on the team, have a
-- task, or are scheduled. A schedule counts for a week more, so that a late report still gets in.
create function private.projects_of(me public.members) returns setof uuid
language plpgsql stable rows 20 set search_path = '' as $$
begin
  if 'projectsManage' = any (me.permissions) then
    return query select id from public.projects where company_id = me.company_id;
  elsif 'projects' = any (me.permissions) then
    return query
    select project_id from public.project_members where member_id = me.id
    union select project_id from public.tasks where assignee_id = me.id
    union select project_id from public.assignments where member_id = me.id and ends_at > now() - interval '7 days';
  end if;
end $$;

create function private.is_on_project(me public.members, project uuid) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return exists (select from private.projects_of(me) mine where mine = project);
end $$;

-- The caller, who is refused unless they may work on the project.
create function private.me_on_project(company uuid, project uuid) returns public.members
language plpgsql stable set search_path = '' as $$
declare
  me public.members := private.me(company);
begin
  if not private.is_on_project(me, project) then
    perform private.refuse('not_on_project');
  end if;
  return me;
end $$;

create function private.my_projects() returns setof uuid
language plpgsql stable security definer set search_path = '' as $$
begin
  return query select private.projects_of(me) from public.members me where user_id = auth.uid() and active;
end $$;

grant execute on function private.my_projects to authenticated;

create policy "a project's people read its tasks" on public.tasks for select to authenticated
using (project_id = any (array(select private.my_projects())));
