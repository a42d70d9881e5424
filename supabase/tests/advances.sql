begin;
\ir fixture.psql
select no_plan();

insert into wages (company_id, member_id, effective_from, daily_wage, overtime_hourly)
values (pg_temp.id('ours'), pg_temp.id('worker'), '2020-01-01', 151515, 0);
insert into shifts (company_id, member_id, tracking, status, clock_in_at, clock_out_at)
values (pg_temp.id('ours'), pg_temp.id('worker'), 'background', 'closed', '2025-02-03 08:00+07', '2025-02-03 16:00+07');
insert into payroll_periods (id, company_id, from_date, to_date)
values (pg_temp.id('period'), pg_temp.id('ours'), '2025-01-01', '2025-01-31');
insert into payslips (
  id, company_id, period_id, member_id, days_present, overtime_seconds, overtime_pay, base, adjustments, advance_deduction, advance_left, days
)
values (pg_temp.id('payslip'), pg_temp.id('ours'), pg_temp.id('period'), pg_temp.id('worker'), 2, 0, 0, 300000, 0, 300000, 200000, '[]');
insert into cash_advances (id, company_id, member_id, amount, balance, status)
values
  (pg_temp.id('owed'), pg_temp.id('ours'), pg_temp.id('worker'), 500000, 500000, 'approved'),
  (pg_temp.id('waiting'), pg_temp.id('ours'), pg_temp.id('worker'), 100000, 0, 'requested');

create function pg_temp.repay(amount bigint) returns void language sql
return private.repay_advances(pg_temp.id('ours'), array[pg_temp.id('payslip')], array[pg_temp.id('worker')], array[amount]);

select throws_ok($$ select pg_temp.repay(500001) $$, 'P0001', 'invalid', 'nobody repays more than they owe');
select pg_temp.repay(300000);
select throws_ok(
  $$ insert into cash_advances (company_id, member_id, amount) values (pg_temp.id('theirs'), pg_temp.id('worker'), 1) $$,
  '23503', null, 'an advance never crosses companies'
);

create function pg_temp.visible() returns text language sql
return format('%s advances, %s repayments', (select count(*) from cash_advances), (select count(*) from advance_repayments));

-- All that the functions say about the worker's advances.
create function pg_temp.told() returns text language sql
return concat(
  advance_detail(pg_temp.id('ours'), pg_temp.id('waiting')), advance_detail(pg_temp.id('ours'), pg_temp.id('owed')),
  member_advances(pg_temp.id('ours'), pg_temp.id('worker'), '', 0, 30), approvals_page(pg_temp.id('ours'), '', 0, 30),
  my_pay(pg_temp.id('ours')), my_payslips(pg_temp.id('ours'))
);

create function pg_temp.manage_with(given permission[]) returns void language sql as $$
  update members set permissions = given where id = pg_temp.id('manager');
  select pg_temp.act_as('manager');
$$;
grant execute on function pg_temp.visible, pg_temp.told to public;

select pg_temp.act_as('worker');
select is(pg_temp.visible(), '2 advances, 1 repayments', 'a worker reads their own');
select matches(pg_temp.told(), '151515.*' || pg_temp.id('payslip'), 'with their earnings and payslips');
select throws_ok(
  $$ select request_advance(pg_temp.id('new'), pg_temp.id('ours'), pg_temp.id('worker'), 1000) $$,
  'P0001', 'forbidden', 'asking needs the permission'
);
select throws_ok($$ select advance_debtors(pg_temp.id('ours'), '', 0, 30) $$, 'forbidden');
select throws_ok($$ select advances_page(pg_temp.id('ours'), '', 0, 30) $$, 'forbidden');
select throws_ok($$ select advance_members(pg_temp.id('ours')) $$, 'forbidden');
select throws_ok(call, '42501', null, 'users cannot ' || call)
from unnest(array[
  $$ select void_advance(pg_temp.id('admin'), pg_temp.id('ours'), pg_temp.id('owed'), 'x') $$,
  $$ select private.repay_advances(pg_temp.id('ours'), '{}', '{}', '{}') $$,
  $$ select from private.advance_balances $$,
  $$ select from private.pending_advance $$,
  $$ select from private.listed_payslips $$
]) call;

select pg_temp.act_as('colleague');
select is(pg_temp.visible(), '0 advances, 0 repayments', 'a colleague reads none of it');
select throws_ok($$ select advance_detail(pg_temp.id('ours'), pg_temp.id('owed')) $$, 'forbidden');
select throws_ok($$ select member_advances(pg_temp.id('ours'), pg_temp.id('worker'), '', 0, 30) $$, 'forbidden');
select throws_ok($$ select cancel_advance(pg_temp.id('ours'), pg_temp.id('waiting')) $$, 'advance_not_cancellable');

select pg_temp.act_as('former');
select throws_ok($$ select my_pay(pg_temp.id('ours')) $$, 'forbidden');

select pg_temp.act_as('outsider');
select is(pg_temp.visible(), '0 advances, 0 repayments', 'nor does another company');
select throws_ok($$ select my_payslips(pg_temp.id('ours')) $$, 'forbidden');
select throws_ok($$ select advance_debtors(pg_temp.id('ours'), '', 0, 30) $$, 'forbidden');
select throws_ok($$ select advance_detail(pg_temp.id('theirs'), pg_temp.id('owed')) $$, 'forbidden');
select throws_ok($$ select member_advances(pg_temp.id('theirs'), pg_temp.id('worker'), '', 0, 30) $$, 'no_such_member');
select throws_ok($$ select request_advance(pg_temp.id('new'), pg_temp.id('theirs'), pg_temp.id('worker'), 1000) $$, 'forbidden');
select throws_ok($$ select cancel_advance(pg_temp.id('theirs'), pg_temp.id('waiting')) $$, 'advance_not_cancellable');

reset role;
select pg_temp.manage_with('{advances,attendance}');
select is(pg_temp.visible(), '0 advances, 0 repayments', 'nor a manager without a permission for it');
select throws_ok($$ select request_advance(pg_temp.id('new'), pg_temp.id('ours'), pg_temp.id('worker'), 1000) $$, 'forbidden');

reset role;
select pg_temp.manage_with('{advanceApprove}');
select is(pg_temp.visible(), '2 advances, 0 repayments', 'an approver reads advances');
select doesnt_match(pg_temp.told(), '151515|' || pg_temp.id('payslip'), 'but neither earnings nor payslips');

reset role;
select pg_temp.manage_with('{finance}');
select is(pg_temp.visible(), '2 advances, 0 repayments', 'so does finance');
select doesnt_match(pg_temp.told(), '151515|' || pg_temp.id('payslip'), 'with no more than that');
select throws_ok($$ select advance_members(pg_temp.id('ours')) $$, 'forbidden');

reset role;
select pg_temp.manage_with('{payroll}');
select is(pg_temp.visible(), '2 advances, 1 repayments', 'payroll reads both');
select matches(pg_temp.told(), '151515.*' || pg_temp.id('payslip'), 'with earnings and payslips');

select * from finish();
rollback;
