begin;
\ir fixture.psql
select no_plan();

insert into wages (company_id, member_id, effective_from, daily_wage, overtime_hourly)
select company_id, id, '2026-01-01', 150000, 25000 from members where company_id = pg_temp.id('ours');
insert into shifts (company_id, member_id, tracking, status, clock_in_at, clock_out_at)
select company_id, id, 'background', 'closed', '2026-03-02 08:00+07', '2026-03-02 16:00+07'
from members where company_id = pg_temp.id('ours');
insert into payroll_periods (id, company_id, from_date, to_date)
values (pg_temp.id('march'), pg_temp.id('ours'), '2026-03-01', '2026-03-31'),
  (pg_temp.id('april'), pg_temp.id('ours'), '2026-04-01', '2026-04-30');
insert into late_shifts (shift_id, company_id, member_id, work_date, clock_in_at)
values (gen_random_uuid(), pg_temp.id('ours'), pg_temp.id('colleague'), '2026-03-03', '2026-03-03 08:00+07');

select pg_temp.act_as('admin');
select add_adjustment(pg_temp.id('bonus'), pg_temp.id('ours'), pg_temp.id('april'), pg_temp.id('colleague'), 1, 'Bonus');
select throws_ok(
  $$ select finalize_payroll(pg_temp.id('admin'), pg_temp.id('ours'), pg_temp.id('march'), '') $$, '42501', null,
  'only the Edge Function finalizes'
);
reset role;
select finalize_payroll(
  pg_temp.id('admin'), pg_temp.id('ours'), pg_temp.id('march'),
  payroll_period(pg_temp.id('ours'), pg_temp.id('march')) ->> 'fingerprint'
);

create temp table slips as
select m.name, p.id from payslips p join members m on m.id = p.member_id where p.period_id = pg_temp.id('march');
grant select on slips to authenticated;

select is_empty(
  $$ select p.proname from pg_proc p
     where pronamespace = 'private'::regnamespace and has_function_privilege('authenticated', p.oid, 'execute')
       and pg_get_functiondef(p.oid) ~ '\m(wages|payslips|daily_earnings|unpaid_days|priced_days|pay_statement|labour_\w+)\M'
     union all
     select relname from pg_class
     where relname in ('labour_costs', 'deduction_limits', 'listed_wages') and has_table_privilege('authenticated', oid, 'select') $$,
  'no private routine or table that knows wages is open to users'
);

-- Each takes a company, a period and a member.
create function pg_temp.period_calls() returns setof text language sql as $$
  select unnest(array[
    'payroll_period(%L, %L)', 'payroll_line(%L, %L, %L)', 'period_payslips(%L, %L, 0, 10)',
    $c$add_adjustment(gen_random_uuid(), %L, %L, %L, 1, 'x')$c$, 'limit_deduction(%L, %L, %L, 0)',
    'lower_deductions_to_half(%L, %L)', $c$save_payroll_period(%2$L, %1$L, '2026-05-01', '2026-05-02')$c$
  ])
$$;

create function pg_temp.is_kept_out(who text) returns setof text language sql as $$
  select throws_ok(
    format('select ' || call, pg_temp.id('ours'), pg_temp.id('april'), pg_temp.id('colleague')), 'P0001', 'forbidden',
    who || ' is refused ' || split_part(call, '(', 1)
  )
  from unnest(array(select pg_temp.period_calls()) || array[
    'payroll_overview(%L)', 'delete_payroll_period(%L, %L)', $c$remove_adjustment(%L, pg_temp.id('bonus'))$c$,
    $c$dismiss_late_day(%1$L, %3$L, '2026-03-03', 'x')$c$
  ]) call
  union all
  select is_empty('select 1 from ' || name, who || ' reads no ' || name)
  from unnest(array['payroll_periods', 'salary_adjustments', 'late_shifts']) name
$$;

create function pg_temp.reads_only_own(who text) returns setof text language sql as $$
  select results_eq('select member_id from payslips', array[pg_temp.id(who)], who || ' reads only their own payslip')
  union all
  select is(payslip(pg_temp.id('ours'), id) ->> 'net', '150000', 'and opens it') from slips where name = who
  union all
  select throws_ok(format('select payslip(%L, %L)', pg_temp.id('ours'), id), 'P0001', 'no_such_payslip', 'but not that of ' || name)
  from slips where name <> who
$$;
grant execute on function pg_temp.period_calls, pg_temp.is_kept_out, pg_temp.reads_only_own to public;

select pg_temp.act_as('worker');
select pg_temp.is_kept_out('a worker');
select pg_temp.reads_only_own('worker');

select pg_temp.act_as('manager');
select pg_temp.is_kept_out('a manager');
select pg_temp.reads_only_own('manager');

reset role;
update members set permissions = array_remove(enum_range(null::permission), 'payroll') where id = pg_temp.id('manager');
select pg_temp.act_as('manager');
select pg_temp.reads_only_own('manager');
select is((select sum(total_net) from payroll_periods), 750000::numeric, 'finance reads only a payroll''s total');

select pg_temp.act_as('former');
select pg_temp.is_kept_out('a deactivated member');
select is_empty('select 1 from payslips', 'or any payslip');

select pg_temp.act_as('outsider');
select pg_temp.is_kept_out('another company''s admin');
select is_empty('select 1 from payslips', 'or any payslip');
select throws_ok(
  format('select ' || call, pg_temp.id('theirs'), pg_temp.id('april'), pg_temp.id('outsider')), 'P0001', 'no_such_period',
  'nor through their own: ' || split_part(call, '(', 1)
) from pg_temp.period_calls() call;
select throws_ok(format('select payslip(%L, %L)', pg_temp.id('theirs'), id), 'P0001', 'no_such_payslip', 'nor a payslip')
from slips where name = 'worker';
select remove_adjustment(pg_temp.id('theirs'), pg_temp.id('bonus')), delete_payroll_period(pg_temp.id('theirs'), pg_temp.id('april'));

select pg_temp.act_as('admin');
select is((select count(*) from salary_adjustments), 1::bigint, 'and deletes nothing of ours');
select is((select count(*) from payslips), 5::bigint, 'payroll reads the company''s payslips');
select is((select count(*) from late_shifts), 1::bigint, 'and its late shifts');

select * from finish();
rollback;
