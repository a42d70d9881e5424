-- Cash that has no other source, such as an opening balance or the owner's capital.
create function public.record_cash(
  p_company uuid, p_id uuid, p_direction public.cash_direction, p_amount bigint, p_category public.cash_category,
  p_date date, p_project uuid default null, p_note text default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company, '{finance}');
begin
  perform private.check_cash_date(p_company, p_date);
  if p_category not in ('opening', 'capital', 'other') or coalesce(p_amount, 0) <= 0 then
    perform private.refuse('invalid');
  end if;

  perform private.post_cash(me, 'manual', p_id, p_direction, p_amount, p_category, p_date, p_project, nullif(btrim(p_note), ''));
  if not exists (
    select from public.cash_entries
    where (company_id, source_type, source_id, direction, amount, category, date)
      = (p_company, 'manual', p_id, p_direction, p_amount, p_category, p_date)
      and project_id is not distinct from p_project
  ) then
    perform private.refuse('cash_differs');
  end if;
  return 'true';
end $$;

create function public.void_cash(p_company uuid, p_id uuid, p_reason text) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.reverse_cash(private.me(p_company, '{finance}'), 'manual', p_id, p_reason);
  if not exists (
    select from public.cash_entries where company_id = p_company and source_type = 'manual' and source_id = p_id
  ) then
    perform private.refuse('invalid');
  end if;
  return 'true';
end $$;

-- The balance before and after a period, and what came and went in it.
create function private.cash_summary(company uuid, first_day date, last_day date) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    select jsonb_build_object(
      'opening', private.cash_before(company, first_day), 'closing', private.cash_before(company, last_day + 1),
      'inflow', coalesce(sum(inflow), 0), 'outflow', coalesce(sum(outflow), 0),
      'net', coalesce(sum(inflow - outflow), 0),
      'hasHistory', exists (select from private.cash_days where company_id = company)
    )
    from private.cash_days where company_id = company and date between first_day and last_day
  );
end $$;

-- The breakdowns have their largest amounts first.
create function public.cash_flow(p_company uuid, p_from date, p_to date) returns json
language plpgsql stable security definer set search_path = '' as $$
begin
  perform private.me(p_company, '{finance}');
  return (
    with sums as (select * from private.cash_sums(p_company, p_from, p_to)),
    categories as (select direction, category, sum(amount) as amount from sums group by 1, 2),
    projects as (
      select direction, project_id as id, sum(amount) as amount,
        (select name from public.projects where id = project_id) as name
      from sums group by direction, project_id
    ),
    days as (
      select date, inflow, outflow from private.cash_days where company_id = p_company and date between p_from and p_to
    )
    select json_build_object(
      'summary', private.cash_summary(p_company, p_from, p_to),
      'days', (select coalesce(json_agg(days order by date), '[]') from days),
      'categories', (select coalesce(json_agg(c order by amount desc, category), '[]') from categories c where amount <> 0),
      'projects', (select coalesce(json_agg(p order by amount desc, name), '[]') from projects p where amount <> 0)
    )
  );
end $$;

-- For the owner's Home.
create function public.money_overview(p_company uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company, '{finance}');
  today date := private.company_today(p_company);
begin
  return json_build_object(
    'today', today,
    'month', private.cash_summary(p_company, private.month_start(today), today),
    'invoice', private.outstanding(p_company, 'invoice', today),
    'bill', private.outstanding(p_company, 'bill', today),
    'lowStock', case when me.permissions && private.stock_permissions() then private.low_stock_count(p_company) end
  );
end $$;

grant execute on function public.record_cash, public.void_cash, public.cash_flow, public.money_overview to authenticated;
