create table public.assignments (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  member_id uuid not null,
  project_id uuid not null,
  work_date date not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  unique (id, company_id),
  foreign key (member_id, company_id) references public.members (id, company_id),
  foreign key (project_id, company_id) references public.projects (id, company_id),
  check (ends_at > starts_at)
);
create index on public.assignments (member_id, ends_at);
create index on public.assignments (company_id, work_date);

alter table public.assignments enable row level security;
grant select on public.assignments to authenticated;

create policy "owners and managers read assignments" on public.assignments for select to authenticated
using (
  member_id = any (array(select private.my_member_ids()))
  or company_id = any (array(select private.companies_granting('attendance', 'schedule')))
);

-- A clock-in belongs to the earliest assignment that has opened and not ended. One opens with its
-- day, or four hours ahead if it starts soon after midnight.
create view private.assignment_windows with (security_invoker) as
select a.*, least(private.day_start(a.work_date, c.timezone), a.starts_at - interval '4h') as opens_at
from public.assignments a
join public.companies c on c.id = a.company_id;

grant select on private.assignment_windows to authenticated;
