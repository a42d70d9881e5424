-- A member's payslips as lists show them. Filter it by member_id.
create view private.listed_payslips as
select s.member_id, s.id, p.from_date as "from", p.to_date as "to", s.days_present as "daysPresent", s.net
from public.payslips s
join public.payroll_periods p on p.id = s.period_id;

create function public.my_pay(p_company uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company);
  latest constant integer := 3;
begin
  return json_build_object(
    'wage', (select wage from private.listed_wages where company_id = p_company and member_id = me.id),
    'earned', private.earned_so_far(me),
    'standing', private.advance_standing(me),
    'advances', private.advance_book(me, me.id, '', 0, latest),
    'payslips', array(
      select to_jsonb(s) - 'member_id' from private.listed_payslips s
      where member_id = me.id order by "to" desc limit latest
    )
  );
end $$;

-- Those whose period ended in a year: the one given, or else that of the latest.
create function public.my_payslips(p_company uuid, p_year integer default null) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company);
begin
  return (
    with mine as (
      select *, extract(year from "to")::integer as year from private.listed_payslips where member_id = me.id
    )
    select json_build_object(
      'years', array(select distinct year from mine order by year desc),
      'items', array(
        select to_jsonb(mine) - '{member_id,year}'::text[] from mine
        where year = coalesce(p_year, (select max(year) from mine)) order by "to" desc
      )
    )
  );
end $$;

grant execute on function public.my_pay, public.my_payslips to authenticated;
