-- A wage holds from its date until the member's next one, so that a raise never reprices the past.
create table public.wages (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  member_id uuid not null,
  effective_from date not null,
  daily_wage bigint not null check (daily_wage between 0 and 999999999999),
  overtime_hourly bigint not null check (overtime_hourly between 0 and 999999999999),
  unique (member_id, effective_from),
  foreign key (member_id, company_id) references public.members (id, company_id)
);
create index on public.wages (company_id);

alter table public.wages enable row level security;
grant select on public.wages to authenticated;

create policy "owners and payroll read wages" on public.wages for select to authenticated
using (
  member_id = any (array(select private.my_member_ids()))
  or company_id = any (array(select private.companies_granting('payroll')))
);
