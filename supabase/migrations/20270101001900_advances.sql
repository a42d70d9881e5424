create type public.advance_status as enum ('requested', 'approved', 'repaid', 'rejected', 'cancelled', 'voided');

create table public.cash_advances (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  member_id uuid not null,
  amount bigint not null check (amount between 1 and 999999999999),
  status public.advance_status not null default 'requested',
  -- What is still owed.
  balance bigint not null default 0 check (balance between 0 and amount),
  note text check (length(note) <= 2000),
  requested_at timestamptz not null default now(),
  -- Set when an approver wrote it down for the member.
  recorded_by uuid,
  decided_by uuid,
  decided_at timestamptz,
  rejection_reason text check (length(rejection_reason) <= 2000),
  -- Cancelled while it waited, or voided once approved.
  withdrawn_by uuid,
  withdrawn_at timestamptz,
  void_reason text check (length(void_reason) <= 2000),
  unique (id, company_id),
  check ((status = 'approved') = (balance > 0)),
  check ((status = 'voided') = (void_reason is not null)),
  foreign key (member_id, company_id) references public.members (id, company_id),
  foreign key (recorded_by, company_id) references public.members (id, company_id),
  foreign key (decided_by, company_id) references public.members (id, company_id),
  foreign key (withdrawn_by, company_id) references public.members (id, company_id)
);
create index on public.cash_advances (member_id, requested_at, id);
create index on public.cash_advances (company_id, requested_at, id);
create index on public.cash_advances (company_id, member_id) where status = 'requested';
create index on public.cash_advances (company_id, member_id) include (balance, decided_at) where status = 'approved';

create table public.advance_repayments (
  company_id uuid not null,
  advance_id uuid not null,
  payslip_id uuid not null,
  amount bigint not null check (amount > 0),
  repaid_at timestamptz not null default now(),
  primary key (advance_id, payslip_id),
  foreign key (advance_id, company_id) references public.cash_advances (id, company_id)
);
create index on public.advance_repayments (payslip_id);

alter table public.cash_advances enable row level security;
alter table public.advance_repayments enable row level security;
grant select on public.cash_advances, public.advance_repayments to authenticated;

create policy "owners, approvers, payroll and finance read advances" on public.cash_advances
for select to authenticated
using (
  member_id = any (array(select private.my_member_ids()))
  or company_id = any (array(select private.companies_granting('advanceApprove', 'payroll', 'finance')))
);

-- A repayment is a line of a payslip, and often the whole of its pay.
create policy "owners and payroll read repayments" on public.advance_repayments
for select to authenticated
using (
  advance_id = any (array(
    select id from public.cash_advances where member_id = any (array(select private.my_member_ids()))
  ))
  or company_id = any (array(select private.companies_granting('payroll')))
);

-- A row for each member who owes anything. Filter it by company_id.
create view private.advance_balances as
select company_id, member_id, sum(balance)::bigint as balance, min(decided_at) as since
from public.cash_advances
where status = 'approved'
group by company_id, member_id;

-- Whatever changes a company's balances takes turns, so that payroll repays exactly what it read.
create function private.lock_advances(company uuid) returns void
language sql set search_path = '' as $$
  select pg_advisory_xact_lock(hashtextextended('advances ' || company, 0))
$$;

-- Takes each payslip's deduction off its member's advances, oldest first. The arrays run in step, with
-- each member once. The caller took `lock_advances` before it read the balances.
create function private.repay_advances(company uuid, payslips uuid[], members uuid[], amounts bigint[])
returns void
language plpgsql set search_path = '' as $$
declare
  repaid numeric;
begin
  perform private.lock_advances(company);

  with shares as (
    select a.id, due.payslip_id, least(
      a.balance,
      due.amount + a.balance - sum(a.balance) over (partition by a.member_id order by a.decided_at, a.id)
    )::bigint as amount
    from unnest(payslips, members, amounts) due (payslip_id, member_id, amount)
    join public.cash_advances a on a.company_id = company and a.member_id = due.member_id and a.status = 'approved'
  ),
  recorded as (
    insert into public.advance_repayments (company_id, advance_id, payslip_id, amount)
    select company, id, payslip_id, amount from shares where amount > 0
    returning advance_id, amount
  ),
  lowered as (
    update public.cash_advances a
    set balance = a.balance - r.amount, status = case when a.balance = r.amount then 'repaid' else a.status end
    from recorded r where a.id = r.advance_id
  )
  select coalesce(sum(amount), 0) into repaid from recorded;

  if repaid <> (select sum(amount) from unnest(amounts) amount) then
    perform private.refuse('invalid');
  end if;
end $$;
