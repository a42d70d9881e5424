-- The company pays every two weeks. Past periods are finalized by the real routine. The latest ended
-- yesterday and is still a draft, so that it is always payday.
create temp table paydays as
select ago, pg_temp.id('payroll' || ago) as id, last_day - 13 as from_date, last_day as to_date
from generate_series(0, 3) ago, lateral (select pg_temp.today() - 1 - 14 * ago as last_day) payday
where last_day >= (select min(work_date) from public.shifts where company_id = pg_temp.id('company'));

insert into public.payroll_periods (id, company_id, from_date, to_date)
select id, pg_temp.id('company'), from_date, to_date from paydays;

insert into public.salary_adjustments (company_id, period_id, member_id, amount, reason, created_by)
select pg_temp.id('company'), id, pg_temp.id(key), amount, reason, pg_temp.id('hendra')
from paydays join (
  values
    (null, 'eko', 200000, 'Tunjangan mandor'),
    (1, 'siti', 100000, 'Bonus pengecoran selesai lebih cepat'),
    (1, 'asep', -45000, 'Ganti meteran yang hilang'),
    (0, 'budi', 60000, 'Uang makan antar material')
) given (only_ago, key, amount, reason) on ago = coalesce(only_ago, ago);

do $$
declare
  period public.payroll_periods;
begin
  for period in select p.* from public.payroll_periods p join paydays using (id) where ago > 0 order by p.to_date loop
    perform private.pay_out(
      (select m from public.members m where id = pg_temp.id('hendra')), period,
      array(select private.payroll_lines(period)), private.day_start(period.to_date, 'WIB') + interval '19h 30m'
    );
  end loop;
end $$;

update public.notifications n set created_at = p.finalized_at, read_at = p.finalized_at
from public.payslips slip join public.payroll_periods p on p.id = slip.period_id
where n.company_id = pg_temp.id('company') and n.link = '/payslips/' || slip.id;

update public.advance_repayments r set repaid_at = p.finalized_at
from public.payslips slip join public.payroll_periods p on p.id = slip.period_id
where r.company_id = pg_temp.id('company') and r.payslip_id = slip.id;
