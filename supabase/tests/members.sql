begin;
\ir fixture.psql
select no_plan();

insert into wages (company_id, member_id, effective_from, daily_wage, overtime_hourly)
select company_id, id, '2027-01-01', 150000, 25000 from members where id = user_id;
insert into deletion_requests (member_id, company_id) values (pg_temp.id('colleague'), pg_temp.id('ours'));

create function pg_temp.is_kept_out(who text) returns setof text language sql as $$
  select throws_ok(
    format('select ' || call, pg_temp.id('ours'), pg_temp.id('colleague')), 'P0001', 'forbidden',
    who || ' is refused ' || split_part(call, '(', 1)
  )
  from unnest(array[
    'member_list(%L)', 'member_page(%L, %L)', $c$update_member(%L, %L, 'X')$c$,
    $c$set_access(%L, %L, 'admin', '[]')$c$, 'deactivate_member(%L, %L)', 'reactivate_member(%L, %L)',
    'wage_list(%L)', 'wage_history(%L, %L)', $c$set_wage(%L, %L, '2027-01-01', 1, 1)$c$,
    $c$remove_wage(%L, %L, '2027-01-01')$c$, $c$update_company(%L, 'X', 'WIT', '[]', 0, 7)$c$,
    'choose_break(%L, 0)', 'company_set_up(%L)'
  ]) call
$$;
grant execute on function pg_temp.is_kept_out to public;

select is_empty(
  $$ select proname from pg_proc where has_function_privilege('authenticated', oid, 'execute')
     and proname in ('find_invited_login', 'add_member', 'attach_login', 'erase_member', 'finish_erasure') $$,
  'only Edge Functions invite and delete'
);

select pg_temp.act_as('worker');
select pg_temp.is_kept_out('a worker');
select results_eq('select member_id from wages', array[pg_temp.id('worker')], 'a worker reads only their own wage');

select pg_temp.act_as('manager');
select pg_temp.is_kept_out('a manager');
select results_eq('select member_id from wages', array[pg_temp.id('manager')], 'so does a manager');
select is_empty('select 1 from deletion_requests', 'a manager is not told who asked for deletion');

select pg_temp.act_as('outsider');
select pg_temp.is_kept_out('another company''s admin');
select results_eq('select member_id from wages', array[pg_temp.id('outsider')], 'wages stay in their company');
select throws_ok(format('select ' || call, pg_temp.id('theirs'), pg_temp.id('worker')), 'P0001', 'no_such_member', 'nor through their own: ' || call)
from unnest(array['member_page(%L, %L)', 'deactivate_member(%L, %L)', 'wage_history(%L, %L)', $c$remove_wage(%L, %L, '2027-01-01')$c$]) call;

select pg_temp.act_as('former');
select is_empty('select 1 from wages', 'a deactivated member reads no wage');

select pg_temp.act_as('admin');
select is((select count(*) from wages), 5::bigint, 'payroll reads the company''s wages');
reset role;
update members set permissions = '{}' where id = pg_temp.id('admin');
select pg_temp.act_as('admin');
select is((select count(*) from wages), 1::bigint, 'an admin without payroll reads only their own');
select is(member_page(pg_temp.id('ours'), pg_temp.id('worker')) ->> 'wage', null, 'and sees none on a member''s page');

select * from finish();
rollback;
