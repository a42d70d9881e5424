begin;
\ir fixture.psql
select no_plan();

create function pg_temp.crew_in(person text) returns json language sql
return crew_clock_in(pg_temp.id(person || ' shift'), pg_temp.id('ours'), pg_temp.id(person), private.ms(now()) - 60000, private.ms(now()), -6.37, 106.9);

create function pg_temp.corrections(person text) returns setof text language sql as $$
  select format(call, md5(person || ' shift')::uuid, md5(person)::uuid) from unnest(array[
    'select add_shift(gen_random_uuid(), %2$L, 1000, ''why'', 2000)',
    'select edit_shift(gen_random_uuid(), %L, ''why'')',
    'select void_shift(gen_random_uuid(), %L, ''why'')',
    'select confirm_shift(gen_random_uuid(), %L)',
    'select settle_claim(gen_random_uuid(), %L, true)'
  ]) call
$$;

create function pg_temp.team_calls() returns setof text language sql as $$
  select pg_temp.corrections('manager')
  union all
  select format(call, md5('ours')::uuid, md5('manager')::uuid, md5('manager shift')::uuid) from unnest(array[
    'select team_day(%L, current_date)', 'select member_day(%L, %L, current_date)',
    'select month_recap(%L, current_date)', 'select attendance_reviews(%L)',
    'select schedule_week(%L, current_date)', 'select copy_week(%L, current_date)',
    'select assign(%L, ''[]'', %L, ''[]'', ''08:00'', ''17:00'')',
    'select unassign(%L, ''[]'', current_date, current_date)',
    'select crew_list(%L)', 'select pg_temp.crew_in(''colleague'')', 'select crew_clock_out(%3$L, %1$L, 0, 0)'
  ]) call
$$;
grant execute on function pg_temp.crew_in, pg_temp.corrections, pg_temp.team_calls to public;

select pg_temp.act_as('admin');
select pg_temp.crew_in('manager');
select edit_shift(gen_random_uuid(), pg_temp.id('manager shift'), 'why', private.ms(now()) - 120000);
reset role;
insert into shift_claims (shift_id, company_id, member_id, clock_out_at)
values (pg_temp.id('manager shift'), pg_temp.id('ours'), pg_temp.id('manager'), now());
update members set permissions = '{crewClock}' where id = pg_temp.id('former');

select pg_temp.act_as('worker');
select throws_ok(call, 'P0001', 'forbidden', 'a worker may not ' || call) from pg_temp.team_calls() call;
select is_empty('select id from shift_edits', 'a worker reads no edits of another''s shift');
select pg_temp.act_as('former');
select throws_ok(call, 'P0001', 'forbidden', 'a former member may not ' || call) from pg_temp.team_calls() call;
select pg_temp.act_as('outsider');
select throws_ok(call, 'P0001', 'forbidden', 'another company may not ' || call) from pg_temp.team_calls() call;
select is_empty('select id from shift_edits', 'another company reads no edits');
select is(shift_projects(pg_temp.id('ours'))::text, '[]', 'nor any projects');

select pg_temp.act_as('manager');
select throws_ok(call, 'P0001', 'own_attendance', 'a manager may not, for themselves, ' || call) from pg_temp.corrections('manager') call;
select isnt_empty('select id from shift_edits', 'but they read the edits of their shift');
select pg_temp.act_as('admin');
select lives_ok(
  $$ select add_shift(gen_random_uuid(), pg_temp.id('admin'), private.ms(now() - interval '80h'), 'Lupa', private.ms(now() - interval '72h')) $$,
  'an admin corrects their own attendance'
);

reset role;
update members set permissions = permissions || '{crewClock}' where id = pg_temp.id('worker');
select pg_temp.act_as('worker');
select lives_ok($$ select pg_temp.crew_in('colleague') $$, 'a foreman clocks a worker in');
select throws_ok($$ select pg_temp.crew_in('worker') $$, 'P0001', 'forbidden', 'but not themselves');
select throws_ok($$ select pg_temp.crew_in('admin') $$, 'P0001', 'forbidden', 'nor an admin');
select throws_ok($$ select pg_temp.crew_in('outsider') $$, 'P0001', 'forbidden', 'nor a stranger');
select throws_ok($$ select pg_temp.crew_in('former') $$, 'P0001', 'crew_member_left', 'nor somebody who left');
select throws_ok(
  $$ select crew_clock_out(pg_temp.id('manager shift'), pg_temp.id('ours'), 0, 0) $$,
  'P0001', 'shift_not_found', 'and clocks no manager out'
);
select is_empty(
  'select id from shifts union all select shift_id from live_positions',
  'a foreman gains nobody''s shifts or positions'
);

select * from finish();
rollback;
