-- Sums of the cash entries, kept as they are posted, so that no report reads the history.

create table private.cash_days (
  company_id uuid not null references public.companies,
  date date not null,
  inflow bigint not null,
  outflow bigint not null,
  -- At the end of the day.
  balance bigint not null default 0,
  primary key (company_id, date)
);

create table private.cash_months (
  company_id uuid not null references public.companies,
  month date not null,
  direction public.cash_direction not null,
  category public.cash_category not null,
  project_id uuid,
  amount bigint not null,
  unique nulls not distinct (company_id, month, direction, category, project_id)
);

create function private.month_start(day date) returns date
language sql immutable
return date_trunc('month', day::timestamp)::date;

create function private.cash_before(company uuid, day date) returns bigint
language plpgsql stable set search_path = '' as $$
begin
  return coalesce(
    (select balance from private.cash_days where company_id = company and date < day order by date desc limit 1), 0
  );
end $$;

create function private.add_to_cash_totals(company uuid, entries public.cash_entries[]) returns void
language plpgsql set search_path = '' as $$
declare
  earliest date := (select min(date) from unnest(entries));
  opening bigint;
begin
  -- A company's entries take turns, since one that is dated back moves every later balance.
  perform pg_advisory_xact_lock(hashtextextended('cash ' || company, 0));
  opening := private.cash_before(company, earliest);

  insert into private.cash_months as total
  select company, private.month_start(date), direction, category, project_id, sum(amount)
  from unnest(entries) group by 2, 3, 4, 5
  on conflict (company_id, month, direction, category, project_id)
  do update set amount = total.amount + excluded.amount;

  insert into private.cash_days as total
  select company, date,
    coalesce(sum(amount) filter (where direction = 'in'), 0), coalesce(sum(amount) filter (where direction = 'out'), 0)
  from unnest(entries) group by date
  on conflict (company_id, date)
  do update set inflow = total.inflow + excluded.inflow, outflow = total.outflow + excluded.outflow;

  update private.cash_days total set balance = opening + running.net
  from (
    select date, sum(inflow - outflow) over (order by date) as net
    from private.cash_days where company_id = company and date >= earliest
  ) running
  where total.company_id = company and total.date = running.date;
end $$;

create function private.total_posted_cash() returns trigger
language plpgsql set search_path = '' as $$
begin
  perform private.add_to_cash_totals(company_id, array_agg(row(posted.*)::public.cash_entries))
  from posted group by company_id;
  return null;
end $$;

create trigger total_posted_cash after insert on public.cash_entries
referencing new table as posted for each statement execute function private.total_posted_cash();

create function private.refuse_cash_change() returns trigger
language plpgsql set search_path = '' as $$
begin
  raise exception 'cash_entries is append-only: call private.reverse_cash instead of %', tg_op;
end $$;

-- The totals follow inserts only, so an update or delete would leave them wrong.
create trigger refuse_cash_change
before delete or update of company_id, direction, amount, category, project_id, date on public.cash_entries
for each row execute function private.refuse_cash_change();

-- Whole months come from their totals, and the days around them from the entries.
create function private.cash_sums(company uuid, first_day date, last_day date)
returns table (direction public.cash_direction, category public.cash_category, project_id uuid, amount bigint)
language plpgsql stable set search_path = '' as $$
declare
  months_from date := least(private.month_start(first_day - 1) + interval '1 month', last_day + 1);
  months_until date := greatest(private.month_start(last_day + 1), months_from);
begin
  return query
  select m.direction, m.category, m.project_id, m.amount from private.cash_months m
  where company_id = company and month >= months_from and month < months_until
  union all
  select e.* from (values (first_day, months_from), (months_until, last_day + 1)) edge (since, until), lateral (
    select e.direction, e.category, e.project_id, sum(e.amount)::bigint from public.cash_entries e
    where company_id = company and date >= since and date < until
    group by 1, 2, 3
  ) e;
end $$;
