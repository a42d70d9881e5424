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

create function private.wage_json(wage public.wages) returns json
language sql stable
return json_build_object(
  'from', wage.effective_from, 'daily', wage.daily_wage, 'overtimeHourly', wage.overtime_hourly
);

-- The wage that lists show: the one in force, or else the first to come.
create view private.listed_wages as
select m.company_id, m.id as member_id, coalesce(
  (
    select private.wage_json(w) from public.wages w
    where member_id = m.id and effective_from <= private.local_date(now(), c.timezone)
    order by effective_from desc limit 1
  ),
  (select private.wage_json(w) from public.wages w where member_id = m.id order by effective_from limit 1)
) as wage
from public.members m
join public.companies c on c.id = m.company_id;

create function public.wage_list(p_company uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
begin
  perform private.me(p_company, '{payroll}');
  return (
    with wages as materialized (select * from private.listed_wages where company_id = p_company)
    select coalesce(json_agg(listed order by not listed.active, lower(listed.name)), '[]')
    from (
      select m.id, m.name, m.active, w.wage
      from public.members m left join wages w on w.member_id = m.id
      where m.company_id = p_company and m.deleted_at is null
    ) listed
  );
end $$;

create function public.wage_history(p_company uuid, p_member uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company, '{payroll}');
  member public.members := private.colleague(me, p_member);
begin
  return json_build_object(
    'name', member.name,
    'firstDay', least(
      (select private.local_date(member.created_at, timezone) from public.companies where id = p_company),
      (select min(work_date) from public.shifts where member_id = p_member)
    ),
    'wages', (
      select coalesce(json_agg(private.wage_json(w) order by effective_from desc), '[]')
      from public.wages w where member_id = p_member
    )
  );
end $$;

create function private.check_wage_setter(company uuid, member uuid) returns void
language plpgsql stable set search_path = '' as $$
declare
  me public.members := private.me(company, '{payroll}');
begin
  if (private.colleague(me, member)).id = me.id and me.role <> 'admin' then
    perform private.refuse('own_wage');
  end if;
end $$;

create function public.set_wage(
  p_company uuid, p_member uuid, p_from date, p_daily bigint, p_overtime_hourly bigint
) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.check_wage_setter(p_company, p_member);
  insert into public.wages (company_id, member_id, effective_from, daily_wage, overtime_hourly)
  values (p_company, p_member, p_from, p_daily, p_overtime_hourly)
  on conflict (member_id, effective_from) do update
  set daily_wage = excluded.daily_wage, overtime_hourly = excluded.overtime_hourly;
  return 'true';
end $$;

create function public.remove_wage(p_company uuid, p_member uuid, p_from date) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.check_wage_setter(p_company, p_member);
  delete from public.wages where member_id = p_member and effective_from = p_from;
  return 'true';
end $$;

grant execute on function public.wage_list, public.wage_history, public.set_wage, public.remove_wage
to authenticated;
