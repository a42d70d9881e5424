create type public.task_status as enum ('todo', 'inProgress', 'done');

create table public.tasks (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  project_id uuid not null,
  title text not null check (length(btrim(title)) between 1 and 100),
  assignee_id uuid,
  due_date date,
  status public.task_status not null default 'todo',
  status_at timestamptz not null default now(),
  status_by uuid,
  weight integer not null default 1 check (weight between 1 and 1000),
  created_at timestamptz not null default now(),
  unique (id, company_id),
  foreign key (project_id, company_id) references public.projects (id, company_id),
  foreign key (assignee_id, company_id) references public.members (id, company_id),
  foreign key (status_by, company_id) references public.members (id, company_id)
);
create index on public.tasks (project_id, status, status_at) include (weight, due_date);
create index on public.tasks (project_id, due_date, created_at) where status <> 'done';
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

-- Creates a task, or changes it.
create function public.save_task(
  p_id uuid, p_company uuid, p_project uuid, p_title text,
  p_weight integer default 1, p_assignee uuid default null, p_due_date date default null
) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.me(p_company, '{projectsManage}');
  if exists (select from public.members where id = p_assignee and company_id = p_company and not active)
    and not exists (select from public.tasks where id = p_id and assignee_id = p_assignee)
  then
    perform private.refuse('assignee_inactive');
  end if;

  insert into public.tasks (id, company_id, project_id, title) values (p_id, p_company, p_project, p_title)
  on conflict do nothing;
  update public.tasks set title = p_title, assignee_id = p_assignee, due_date = p_due_date, weight = p_weight
  where id = p_id and company_id = p_company and project_id = p_project;
  if not found then
    perform private.refuse('forbidden');
  end if;
  return 'true';
end $$;

create function public.delete_task(p_company uuid, p_id uuid) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.me(p_company, '{projectsManage}');
  delete from public.tasks where id = p_id and company_id = p_company;
  return 'true';
exception when foreign_key_violation then
  perform private.refuse('task_in_use');
end $$;

create function private.task_for(me public.members, task_id uuid) returns public.tasks
language plpgsql stable set search_path = '' as $$
declare
  task public.tasks;
begin
  select * into task from public.tasks where id = task_id and company_id = me.company_id;
  if not found then
    perform private.refuse('task_gone');
  elsif not private.is_on_project(me, task.project_id) then
    perform private.refuse('not_on_project');
  end if;
  return task;
end $$;

-- A task with no assignee is anybody's on its project.
create function private.may_set_status(me public.members, task public.tasks) returns boolean
language sql immutable
return coalesce(task.assignee_id = me.id, true) or 'projectsManage' = any (me.permissions);

-- A queued write says how long it waited, which holds even when the phone's clock is wrong.
create function private.ago(age_ms bigint) returns timestamptz
language sql stable
return now() - greatest(age_ms, 0) * interval '1 millisecond';

-- A change that waited for signal does not undo what somebody else did since.
create function public.set_task_status(p_company uuid, p_task uuid, p_status public.task_status, p_age_ms bigint)
returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company);
begin
  if not private.may_set_status(me, private.task_for(me, p_task)) then
    perform private.refuse('not_your_task');
  end if;
  update public.tasks set status = p_status, status_at = private.ago(p_age_ms), status_by = me.id
  where id = p_task and (coalesce(status_by = me.id, true) or status_at <= private.ago(p_age_ms));
  return 'true';
end $$;

grant execute on function public.save_task, public.delete_task, public.set_task_status to authenticated;
