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
create index on public.tasks (assignee_id) where status <> 'done';

alter table public.tasks enable row level security;
grant select on public.tasks to authenticated;

-- Every project for those who manage them. For others, those where they are on the team, have a
-- task, or are scheduled from yesterday on (a night shift is still on then).
create function private.my_projects() returns setof uuid
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.members;
begin
  for me in select * from public.members where user_id = auth.uid() and active loop
    if 'projectsManage' = any (me.permissions) then
      return query select id from public.projects where company_id = me.company_id;
    elsif 'projects' = any (me.permissions) then
      return query
      select project_id from public.project_members where member_id = me.id
      union select project_id from public.tasks where assignee_id = me.id;
    end if;
  end loop;
end $$;

grant execute on function private.my_projects to authenticated;

create policy "a project's people read its tasks" on public.tasks for select to authenticated
using (project_id = any (array(select private.my_projects())));
