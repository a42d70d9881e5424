create type public.payroll_status as enum ('draft', 'finalized');

create table public.payroll_periods (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references public.companies,
  from_date date not null,
  to_date date not null check (to_date - from_date between 0 and 91),
  status public.payroll_status not null default 'draft',
  finalized_at timestamptz,
  finalized_by uuid,
  -- Kept here, so that the history never sums payslips.
  payslip_count integer,
  total_net bigint,
  -- Of the preview that was finalized.
  fingerprint text,
  unique (id, company_id),
  check (num_nulls(finalized_at, finalized_by, payslip_count, total_net) = case status when 'draft' then 4 else 0 end),
  foreign key (finalized_by, company_id) references public.members (id, company_id),
  constraint periods_never_overlap exclude using gist (company_id with =, daterange(from_date, to_date, '[]') with &&)
);
create index on public.payroll_periods (company_id, to_date);

create table public.salary_adjustments (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  period_id uuid not null,
  member_id uuid not null,
  amount bigint not null check (abs(amount) between 1 and 999999999999),
  reason text not null check (length(btrim(reason)) between 1 and 2000),
  created_by uuid not null,
  created_at timestamptz not null default clock_timestamp(),
  unique (id, company_id),
  foreign key (period_id, company_id) references public.payroll_periods (id, company_id) on delete cascade,
  foreign key (member_id, company_id) references public.members (id, company_id),
  foreign key (created_by, company_id) references public.members (id, company_id)
);
create index on public.salary_adjustments (period_id, member_id);

-- The most that a line repays of its advances, where the admin has lowered it.
create table private.deduction_limits (
  period_id uuid not null,
  member_id uuid not null,
  company_id uuid not null,
  amount bigint not null check (amount between 0 and 999999999999),
  primary key (period_id, member_id),
  foreign key (period_id, company_id) references public.payroll_periods (id, company_id) on delete cascade,
  foreign key (member_id, company_id) references public.members (id, company_id)
);

create table public.payslips (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  period_id uuid not null,
  member_id uuid not null,
  days_present integer not null,
  overtime_seconds integer not null,
  overtime_pay bigint not null,
  -- The daily wages and the overtime pay together.
  base bigint not null,
  adjustments bigint not null,
  advance_deduction bigint not null check (advance_deduction between 0 and base),
  -- What the member still owed afterwards.
  advance_left bigint not null,
  net bigint not null generated always as (base + adjustments - advance_deduction) stored check (net >= 0),
  -- Each day with its rates and shifts, as `private.pay_statement` gave them.
  days jsonb not null,
  unique (id, company_id),
  unique (period_id, member_id),
  foreign key (period_id, company_id) references public.payroll_periods (id, company_id),
  foreign key (member_id, company_id) references public.members (id, company_id)
);
create index on public.payslips (member_id);

alter table public.advance_repayments
add foreign key (payslip_id, company_id) references public.payslips (id, company_id);

alter table public.payroll_periods enable row level security;
alter table public.salary_adjustments enable row level security;
alter table public.payslips enable row level security;
grant select on public.payroll_periods, public.salary_adjustments, public.payslips to authenticated;

create policy "payroll and finance read periods" on public.payroll_periods for select to authenticated
using (company_id = any (array(select private.companies_granting('payroll', 'finance'))));

create policy "owners and payroll read payslips" on public.payslips for select to authenticated
using (
  member_id = any (array(select private.my_member_ids()))
  or company_id = any (array(select private.companies_granting('payroll')))
);

-- An owner reads theirs with the payslip, once they are final.
create policy "payroll reads adjustments" on public.salary_adjustments for select to authenticated
using (company_id = any (array(select private.companies_granting('payroll'))));

-- The last day of the company's latest finalized payroll, or null.
create function private.paid_until(company uuid) returns date
language plpgsql stable set search_path = '' as $$
begin
  return (select max(to_date) from public.payroll_periods where company_id = company and status = 'finalized');
end $$;
