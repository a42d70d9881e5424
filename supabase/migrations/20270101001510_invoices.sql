create type public.invoice_kind as enum ('invoice', 'bill');
create type public.invoice_status as enum ('overdue', 'partial', 'unpaid', 'paid', 'void');
create type public.payment_method as enum ('transfer', 'cash', 'qris', 'giro', 'other');

-- An invoice is owed to the company, and a bill by it.
create table public.invoices (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  kind public.invoice_kind not null,
  -- A bill has its supplier's number, if there is one.
  number text check (number = btrim(number) and length(number) between 1 and 40),
  party text not null check (length(btrim(party)) between 1 and 100),
  total bigint not null check (total between 1 and 999999999999),
  -- The sum of the payments that stand.
  paid bigint not null default 0,
  date date not null,
  due_date date not null,
  -- Where its payments count in the cash flow.
  category public.cash_category not null,
  project_id uuid,
  purchase_id uuid,
  note text check (length(note) <= 2000),
  -- How to pay an invoice, such as a bank account.
  payment_note text check (length(payment_note) <= 2000),
  created_by uuid not null,
  created_at timestamptz not null default clock_timestamp(),
  voided_by uuid,
  voided_at timestamptz,
  void_reason text check (length(btrim(void_reason)) between 1 and 2000),
  open boolean not null generated always as (paid < total and voided_at is null) stored,
  search_text text not null generated always as (lower(party || ' ' || coalesce(number, ''))) stored,
  unique (id, company_id),
  check (paid between 0 and total),
  check (due_date >= date),
  check (kind = 'bill' or number is not null and purchase_id is null),
  check ((kind = 'invoice') = (category = 'sales') and category not in ('payroll', 'advances', 'opening', 'capital')),
  check (num_nulls(voided_by, voided_at, void_reason) in (0, 3)),
  check (voided_at is null or paid = 0),
  foreign key (project_id, company_id) references public.projects (id, company_id),
  foreign key (created_by, company_id) references public.members (id, company_id),
  foreign key (voided_by, company_id) references public.members (id, company_id)
);
create unique index on public.invoices (company_id, lower(number)) where kind = 'invoice';
create unique index on public.invoices (purchase_id) where voided_at is null;
create index on public.invoices (company_id, kind, due_date, created_at) where open;
create index on public.invoices (company_id, kind, created_at);
create index on public.invoices using gin (search_text extensions.gin_trgm_ops);

create table public.invoice_lines (
  invoice_id uuid not null,
  position smallint not null check (position between 1 and 50),
  company_id uuid not null,
  description text not null check (length(btrim(description)) between 1 and 200),
  qty private.quantity not null check (qty > 0),
  unit_price bigint not null check (unit_price between 1 and 999999999999),
  amount bigint not null generated always as (round(qty * unit_price)) stored,
  primary key (invoice_id, position),
  foreign key (invoice_id, company_id) references public.invoices (id, company_id)
);

create table public.payments (
  id uuid primary key,
  company_id uuid not null,
  invoice_id uuid not null,
  amount bigint not null check (amount between 1 and 999999999999),
  date date not null,
  method public.payment_method not null,
  note text check (length(note) <= 2000),
  created_by uuid not null,
  created_at timestamptz not null default clock_timestamp(),
  voided_by uuid,
  voided_at timestamptz,
  void_reason text check (length(btrim(void_reason)) between 1 and 2000),
  check (num_nulls(voided_by, voided_at, void_reason) in (0, 3)),
  foreign key (invoice_id, company_id) references public.invoices (id, company_id),
  foreign key (created_by, company_id) references public.members (id, company_id),
  foreign key (voided_by, company_id) references public.members (id, company_id)
);
create index on public.payments (invoice_id);

alter table public.invoices enable row level security;
alter table public.invoice_lines enable row level security;
alter table public.payments enable row level security;
grant select on public.invoices, public.invoice_lines, public.payments to authenticated;

create policy "finance reads invoices and bills" on public.invoices for select to authenticated
using (company_id = any (array(select private.companies_granting('finance'))));

create policy "finance reads invoice lines" on public.invoice_lines for select to authenticated
using (company_id = any (array(select private.companies_granting('finance'))));

create policy "finance reads payments" on public.payments for select to authenticated
using (company_id = any (array(select private.companies_granting('finance'))));

create function private.invoice_status(invoice public.invoices, today date) returns public.invoice_status
language sql stable
return case
  when invoice.voided_at is not null then 'void'
  when invoice.paid = invoice.total then 'paid'
  when invoice.due_date < today then 'overdue'
  when invoice.paid > 0 then 'partial'
  else 'unpaid'
end::public.invoice_status;

-- Bills a purchase that was received, and gives the bill's id. The caller has checked the actor's
-- permission. It is safe to repeat. Goods that cost nothing get no bill.
create function private.bill_purchase(
  actor public.members, p_purchase uuid, p_supplier text, p_total bigint, p_date date, p_due_date date,
  p_number text default null, p_project uuid default null
) returns uuid
language sql set search_path = '' as $$
  insert into public.invoices (
    company_id, kind, number, party, total, date, due_date, category, project_id, purchase_id, created_by
  )
  select actor.company_id, 'bill', nullif(btrim(p_number), ''), p_supplier, p_total, p_date, p_due_date,
    'materials', p_project, p_purchase, actor.id
  where p_total <> 0
  on conflict (purchase_id) where voided_at is null do nothing;

  select id from public.invoices where purchase_id = p_purchase and voided_at is null and company_id = actor.company_id;
$$;

-- Whatever changes an invoice or its payments takes this lock first.
create function private.lock_invoice(actor public.members, p_id uuid) returns public.invoices
language plpgsql set search_path = '' as $$
declare
  invoice public.invoices;
begin
  select * into invoice from public.invoices where id = p_id and company_id = actor.company_id for no key update;
  if not found then
    perform private.refuse('no_such_invoice');
  end if;
  return invoice;
end $$;

-- The caller has checked the actor's permission. It is safe to repeat.
create function private.void_invoice(actor public.members, p_id uuid, p_reason text) returns void
language plpgsql set search_path = '' as $$
begin
  if (private.lock_invoice(actor, p_id)).paid > 0 then
    perform private.refuse('has_payments');
  end if;
  update public.invoices set voided_by = actor.id, voided_at = now(), void_reason = btrim(p_reason)
  where id = p_id and voided_at is null;
end $$;
