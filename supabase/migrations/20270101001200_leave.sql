create type public.leave_kind as enum ('permit', 'sick', 'annual');
create type public.leave_status as enum ('requested', 'approved', 'rejected', 'cancelled');

create table public.leave_requests (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  member_id uuid not null,
  kind public.leave_kind not null,
  from_date date not null,
  to_date date not null check (to_date - from_date between 0 and 365),
  note text check (length(note) <= 2000),
  status public.leave_status not null default 'requested',
  requested_at timestamptz not null default now(),
  -- Set when a manager wrote it down for the member.
  recorded_by uuid,
  decided_by uuid,
  decided_at timestamptz,
  rejection_reason text check (length(rejection_reason) <= 2000),
  cancelled_by uuid,
  cancelled_at timestamptz,
  unique (id, company_id),
  foreign key (member_id, company_id) references public.members (id, company_id),
  foreign key (recorded_by, company_id) references public.members (id, company_id),
  foreign key (decided_by, company_id) references public.members (id, company_id),
  foreign key (cancelled_by, company_id) references public.members (id, company_id),
  constraint leave_never_overlaps exclude using gist (
    member_id with =, daterange(from_date, to_date, '[]') with &&
  ) where (status in ('requested', 'approved'))
);
create index on public.leave_requests (member_id, to_date, id);
create index on public.leave_requests (company_id, to_date, id);
create index on public.leave_requests (company_id) where status = 'requested';

alter table public.leave_requests enable row level security;

-- Those who plan or check attendance see who is away. Why stays with the member and the approvers.
grant select (id, company_id, member_id, kind, from_date, to_date, status)
on public.leave_requests to authenticated;

create policy "owners and approvers read leave, planners once it is approved"
on public.leave_requests for select to authenticated
using (
  member_id = any (array(select private.my_member_ids()))
  or company_id = any (array(select private.companies_granting('leaveApprove')))
  or status = 'approved'
    and company_id = any (array(select private.companies_granting('attendance', 'schedule')))
);
