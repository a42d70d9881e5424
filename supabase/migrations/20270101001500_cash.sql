create type public.cash_direction as enum ('in', 'out');
create type public.cash_source as enum ('expense', 'advance', 'payroll', 'payment', 'manual');
create type public.cash_category as enum (
  'fuel', 'transport', 'meals', 'materials', 'tools', 'rent', 'utilities', 'other',
  'sales', 'bills', 'payroll', 'advances', 'opening', 'capital'
);

create table public.cash_entries (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  direction public.cash_direction not null,
  -- Negative for a reversal, so that a mistake swells neither the inflow nor the outflow.
  amount bigint not null check (abs(amount) <= 999999999999),
  category public.cash_category not null,
  project_id uuid,
  source_type public.cash_source not null,
  source_id uuid not null,
  date date not null,
  reverses_id uuid,
  -- A manual entry's own words, or the reason for a reversal.
  note text check (length(note) <= 2000),
  created_by uuid not null,
  created_at timestamptz not null default clock_timestamp(),
  unique (id, company_id),
  check (sign(amount) = case when reverses_id is null then 1 else -1 end),
  check (reverses_id is null or note is not null),
  foreign key (project_id, company_id) references public.projects (id, company_id),
  foreign key (reverses_id, company_id) references public.cash_entries (id, company_id),
  foreign key (created_by, company_id) references public.members (id, company_id)
);
-- Cash moves once for each source, and back at most once.
create unique index on public.cash_entries (source_id, source_type, company_id, (reverses_id is null));
create index on public.cash_entries (company_id, date, created_at);

alter table public.cash_entries enable row level security;
grant select on public.cash_entries to authenticated;

create policy "finance reads cash entries" on public.cash_entries for select to authenticated
using (company_id = any (array(select private.companies_granting('finance'))));

-- The one way that cash moves. The caller has checked the actor's permission. It is safe to repeat.
create function private.post_cash(
  actor public.members, p_source_type public.cash_source, p_source uuid, p_direction public.cash_direction,
  p_amount bigint, p_category public.cash_category, p_date date,
  p_project uuid default null, p_note text default null
) returns void
language sql set search_path = '' as $$
  insert into public.cash_entries (
    company_id, direction, amount, category, project_id, source_type, source_id, date, note, created_by
  )
  select actor.company_id, p_direction, p_amount, p_category, p_project, p_source_type, p_source, p_date, p_note, actor.id
  where p_amount <> 0
  on conflict do nothing
$$;

-- Voids a source's entry. The reversal takes the entry's date, since that cash never moved.
create function private.reverse_cash(
  actor public.members, p_source_type public.cash_source, p_source uuid, p_reason text
) returns void
language sql set search_path = '' as $$
  insert into public.cash_entries (
    company_id, direction, amount, category, project_id, source_type, source_id, date, reverses_id, note, created_by
  )
  select company_id, direction, -amount, category, project_id, source_type, source_id, date, id,
    nullif(btrim(p_reason), ''), actor.id
  from public.cash_entries
  where company_id = actor.company_id and source_type = p_source_type and source_id = p_source and reverses_id is null
  on conflict do nothing
$$;
