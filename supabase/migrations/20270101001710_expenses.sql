create type public.expense_status as enum ('draft', 'submitted', 'rejected', 'approved', 'voided');

create table public.expenses (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  member_id uuid not null,
  amount bigint not null check (amount between 1 and 999999999999),
  category public.cash_category not null check (category <= 'other'),
  project_id uuid,
  -- The day on which the money was spent, which its cash entry takes too.
  date date not null,
  note text not null default '' check (length(note) <= 2000),
  -- How many files the phone had for it. They follow by themselves, and may take a while.
  receipts integer not null default 0 check (receipts >= 0),
  status public.expense_status not null,
  saved_at timestamptz not null default clock_timestamp(),
  approver_id uuid,
  check ((approver_id is not null) = (status in ('approved', 'voided'))),
  foreign key (member_id, company_id) references public.members (id, company_id),
  foreign key (project_id, company_id) references public.projects (id, company_id),
  foreign key (approver_id, company_id) references public.members (id, company_id)
);
create index on public.expenses (company_id, date, saved_at);
create index on public.expenses (company_id, status, date, saved_at) include (amount);
create index on public.expenses (member_id, date, saved_at);
create index on public.expenses (project_id, status, date, saved_at) include (amount);

alter table public.expenses enable row level security;
grant select on public.expenses to authenticated;

create policy "owners read expenses, approvers and finance once submitted"
on public.expenses for select to authenticated
using (
  member_id = any (array(select private.my_member_ids()))
  or status <> 'draft' and company_id = any (array(select private.companies_granting('expenseApprove', 'finance')))
);

create function private.sees_all_expenses(me public.members) returns boolean
language sql immutable
return me.permissions && '{expenseApprove,finance}';

create function private.may_see_expense(me public.members, expense public.expenses) returns boolean
language sql immutable
return expense.member_id = me.id or expense.status <> 'draft' and private.sees_all_expenses(me);

-- Where the member may book an expense.
create function private.expense_projects(me public.members) returns setof public.projects
language plpgsql stable set search_path = '' as $$
begin
  return query select * from public.projects
  where company_id = me.company_id and (
    private.sees_all_expenses(me)
    or id in (select project_id from public.project_members where member_id = me.id)
    or id in (select private.projects_of(me))
  );
end $$;

-- Creates the caller's expense or changes it, as a draft or submitted. A repeated `p_request` changes
-- nothing, so a phone that missed the reply does not resubmit what has been rejected since.
create function public.save_expense(
  p_company uuid, p_id uuid, p_request uuid, p_amount bigint, p_category public.cash_category, p_date date,
  p_submit boolean, p_project uuid default null, p_note text default '', p_receipts integer default 0
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company, '{expenses}');
  today date := private.company_today(p_company);
  before public.expenses;
begin
  insert into public.expenses (id, company_id, member_id, amount, category, date, status)
  values (p_id, p_company, me.id, p_amount, p_category, p_date, 'draft')
  on conflict do nothing;
  select * into before from public.expenses where id = p_id and member_id = me.id for update;

  if not found then
    perform private.refuse('forbidden');
  elsif private.is_recorded(p_request, p_id) then
    return 'true';
  elsif before.approver_id is not null then
    perform private.refuse('expense_approved');
  elsif p_date not between today - 366 and today then
    perform private.refuse('expense_date');
  elsif p_project is not null and p_project is distinct from before.project_id
    and not exists (select from private.expense_projects(me) where id = p_project)
  then
    perform private.refuse('project_unavailable');
  end if;

  update public.expenses set
    amount = p_amount, category = p_category, project_id = p_project, date = p_date, note = btrim(p_note),
    receipts = p_receipts, saved_at = default,
    status = case when p_submit then 'submitted' else 'draft' end::public.expense_status
  where id = p_id;
  perform private.record_step(
    me, p_id,
    case when p_submit then 'requested' when before.status = 'submitted' then 'withdrawn' else 'drafted' end::public.spending_step,
    p_amount => case when p_submit then p_amount end, p_id => p_request
  );
  return 'true';
end $$;

-- Comes after its files have left the bucket.
create function public.delete_expense(p_company uuid, p_id uuid) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company);
  expense public.expenses;
begin
  delete from public.expenses where id = p_id and company_id = p_company returning * into expense;
  if not found then
    return 'true';
  elsif expense.member_id <> me.id then
    perform private.refuse('forbidden');
  elsif expense.status not in ('draft', 'rejected') then
    perform private.refuse('expense_not_deletable');
  elsif json_array_length(private.attachments_of('expense', p_id)) > 0 then
    perform private.refuse('file_still_stored');
  end if;
  delete from public.attachments where parent_id = p_id and parent_type = 'expense';
  delete from public.spending_steps where subject_id = p_id and company_id = p_company;
  return 'true';
end $$;

create function private.expense_facts(expense public.expenses) returns json
language sql stable
return (
  select json_build_object(
    'category', expense.category, 'date', expense.date, 'hasReceipt', greatest(expense.receipts, count(*)) > 0,
    'photo', (array_agg(url order by created_at desc) filter (where kind = 'photo'))[1]
  )
  from public.attachments where parent_id = expense.id and parent_type = 'expense'
);

create function private.expense_news(expense public.expenses) returns json
language sql stable
return json_build_object('requesterId', expense.member_id, 'amount', expense.amount, 'facts', private.expense_facts(expense));

-- Also those of a member who has left, who may still be owed the money.
create view private.pending_expense as
select id, company_id, member_id as requester_id, 'expenseApprove'::public.permission as needs,
  amount, saved_at as requested_at, note, private.expense_facts(e) as facts
from public.expenses e
where status = 'submitted';

create function private.decide_expense(decider public.members, request_id uuid, approve boolean, reason text)
returns json
language plpgsql set search_path = '' as $$
declare
  expense public.expenses;
begin
  select * into expense from public.expenses where id = request_id and company_id = decider.company_id for update;
  if not private.is_new_decision(
    private.decision_right(decider, 'expenseApprove', expense.member_id, expense.amount),
    expense.status = 'submitted', expense.status::text, approve
  ) then
    return null;
  end if;

  if approve then
    update public.expenses set status = 'approved', approver_id = decider.id where id = request_id;
    perform private.record_step(decider, request_id, 'approved');
    perform private.post_cash(
      decider, 'expense', request_id, 'out', expense.amount, expense.category, expense.date, expense.project_id
    );
  else
    update public.expenses set status = 'rejected' where id = request_id;
    perform private.record_step(decider, request_id, 'rejected', p_reason => reason);
  end if;
  return private.expense_news(expense);
end $$;

-- For whoever could have approved it. It answers as `decide` does.
create function public.void_expense(p_actor uuid, p_company uuid, p_id uuid, p_reason text) returns json
language plpgsql security definer set search_path = '' as $$
declare
  actor public.members := private.member_for(p_actor, p_company);
  expense public.expenses;
begin
  select * into expense from public.expenses where id = p_id and company_id = p_company for update;
  if private.decision_right(actor, 'expenseApprove', expense.member_id, expense.amount) <> 'granted' then
    perform private.refuse('forbidden');
  elsif expense.status = 'voided' then
    return json_build_object('news', null);
  elsif expense.status <> 'approved' then
    perform private.refuse('invalid');
  end if;

  update public.expenses set status = 'voided' where id = p_id;
  perform private.record_step(actor, p_id, 'voided', p_reason => p_reason);
  perform private.reverse_cash(actor, 'expense', p_id, p_reason);
  return json_build_object('news', private.expense_news(expense));
end $$;

create function private.expense_cost(project uuid) returns bigint
language sql stable
return (select coalesce(sum(amount), 0) from public.expenses where project_id = project and status = 'approved');

grant execute on function public.save_expense, public.delete_expense to authenticated;
grant execute on function public.void_expense to service_role;
