update public.companies set unpaid_break_minutes = 60 where id = pg_temp.id('company');

-- A day labourer who starts today, and one whose last day is long past. Neither has a login.
insert into public.members (id, company_id, name, role, permissions, created_at, deactivated_at)
select pg_temp.id(lower(name)), pg_temp.id('company'), name, role, permissions, joined, departed
from (
  values ('Wagiman', now(), null), ('Rohmat Basuki', now() - interval '45 days', now() - interval '44 days')
) labourers (name, joined, departed)
join role_permissions on role = 'worker';

insert into public.wages (company_id, member_id, effective_from, daily_wage, overtime_hourly)
select company_id, id, private.local_date(created_at, 'WIB'),
  case
    when role = 'manager' then 275000
    when id = pg_temp.id('siti') then 150000
    else 130000 + 10000 * floor(pg_temp.chance(name) * 6)
  end,
  case role when 'manager' then 40000 else 25000 end
from public.members where company_id = pg_temp.id('company') and role <> 'admin';

-- A raise.
insert into public.wages (company_id, member_id, effective_from, daily_wage, overtime_hourly)
select company_id, member_id, pg_temp.today() - 10, daily_wage + 15000, 27500
from public.wages where member_id = pg_temp.id('budi');
