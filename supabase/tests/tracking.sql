begin;
\ir fixture.psql
select no_plan();

create function pg_temp.clock_in(shift text, company text default 'ours') returns json language sql
return clock_in(pg_temp.id(shift), pg_temp.id(company), private.ms(now()) - 60000, private.ms(now()), -6.37, 106.9, 'background', pg_temp.id('phone'), p_has_selfie => true);

create function pg_temp.ping(shift text) returns json language sql
return record_pings(pg_temp.id(shift), jsonb_build_array(jsonb_build_array(private.ms(now()), -6.371, 106.9, 10)), private.ms(now()));

create function pg_temp.report(shift text) returns json language sql
return report_tracking(pg_temp.id(shift), 'foreground', pg_temp.id('phone'), private.ms(now()), private.ms(now()));

create function pg_temp.upload_selfie(shift text) returns void language sql as $$
  insert into storage.objects (bucket_id, name) values ('files', format('%s/%s/selfie.jpg', md5('ours')::uuid, md5(shift)::uuid))
$$;

create function pg_temp.visible() returns text language sql
return format(
  '%s shifts, %s pings, %s live, %s changes, %s consents, %s selfies, %s contacts, %s members, %s projects, %s assignments',
  (select count(*) from shifts), (select count(*) from location_pings), (select count(*) from live_positions),
  (select count(*) from tracking_changes), (select count(*) from tracking_consents), (select count(*) from storage.objects),
  (select count(*) from member_contacts), (select count(*) from members), (select count(*) from projects),
  (select count(*) from assignments)
);
grant execute on function pg_temp.clock_in, pg_temp.ping, pg_temp.report, pg_temp.upload_selfie, pg_temp.visible to public;

insert into projects (id, company_id, name) values (pg_temp.id('project'), pg_temp.id('ours'), 'Ruko');
insert into assignments (company_id, member_id, project_id, work_date, starts_at, ends_at)
values (pg_temp.id('ours'), pg_temp.id('colleague'), pg_temp.id('project'), current_date, now(), now() + interval '8h');

select pg_temp.act_as('colleague');
select record_consent(pg_temp.id('yes'), pg_temp.id('ours'), true, 0, private.ms(now()));
select pg_temp.clock_in('theirs to work'), pg_temp.ping('theirs to work'), pg_temp.report('theirs to work');

select pg_temp.act_as('worker');
select pg_temp.clock_in('mine'), pg_temp.ping('mine');
select throws_ok($$ select pg_temp.upload_selfie('theirs to work') $$, '42501', null, 'nobody uploads another''s selfie');
select pg_temp.act_as('colleague');
select pg_temp.upload_selfie('theirs to work');

select is(pg_temp.visible(), '1 shifts, 2 pings, 0 live, 1 changes, 1 consents, 1 selfies, 1 contacts, 5 members, 1 projects, 1 assignments', 'a worker reads their own');
select pg_temp.act_as('worker');
select is(pg_temp.visible(), '1 shifts, 1 pings, 0 live, 0 changes, 0 consents, 0 selfies, 1 contacts, 5 members, 1 projects, 0 assignments', 'and nothing of a colleague; without consent only the clock-in is kept');
select pg_temp.act_as('manager');
select is(pg_temp.visible(), '2 shifts, 3 pings, 2 live, 1 changes, 0 consents, 1 selfies, 5 contacts, 5 members, 1 projects, 1 assignments', 'a manager reads the crew');
select pg_temp.act_as('outsider');
select is(pg_temp.visible(), '0 shifts, 0 pings, 0 live, 0 changes, 0 consents, 0 selfies, 1 contacts, 1 members, 0 projects, 0 assignments', 'another company reads nothing of ours');
select pg_temp.act_as('former');
select is(pg_temp.visible(), '0 shifts, 0 pings, 0 live, 0 changes, 0 consents, 0 selfies, 0 contacts, 0 members, 0 projects, 0 assignments', 'a deactivated member reads nothing');
select throws_ok($$ select pg_temp.clock_in('new') $$, 'forbidden', 'and cannot clock in');

select pg_temp.act_as('outsider');
select throws_ok($$ select pg_temp.clock_in('new') $$, 'forbidden', 'an outsider cannot clock in with us');
select throws_ok($$ select pg_temp.clock_in('mine', 'theirs') $$, 'shift_not_found', 'nor take over a shift by its id');
select throws_ok($$ select live_map(pg_temp.id('ours')) $$, 'forbidden', 'nor see our map');
select throws_ok($$ select close_shift(pg_temp.id('mine')) $$, 'forbidden', 'nor close our shifts');
select throws_ok($$ select create_company(pg_temp.id('ours'), 'Mine', 'WIB', 'Me') $$, 'forbidden', 'nor join by creating our company again');

select pg_temp.act_as('admin');
select throws_ok($$ select pg_temp.ping('mine') $$, 'shift_not_found', 'not even an admin pings in another''s name');
select throws_ok($$ select pg_temp.report('mine') $$, 'shift_not_found', 'or reports their tracking');
select throws_ok($$ select clock_out(pg_temp.id('mine'), 1, 1) $$, 'shift_not_found', 'or clocks them out');
select throws_ok($$ select auto_close_shifts() $$, '42501', null, 'or runs the auto-close');
select throws_ok($$ select find_invited_login(pg_temp.id('admin'), pg_temp.id('ours'), 'x') $$, '42501', null, 'or looks up logins');
select pg_temp.act_as('manager');
select pg_temp.clock_in('own');
select throws_ok($$ select close_shift(pg_temp.id('own')) $$, 'own_attendance', 'a manager does not close their own shift');

select pg_temp.act_as('worker');
select throws_ok($$ select shift_story(pg_temp.id('theirs to work')) $$, 'shift_not_found', 'a worker gets no colleague''s story');
select is(shift_history(pg_temp.id('colleague'), '2000-01-01', '2100-01-01')::text, '[]', 'or history');
select throws_ok($$ select live_map(pg_temp.id('ours')) $$, 'forbidden', 'or the map');
select throws_ok($$ select member_list(pg_temp.id('ours')) $$, 'forbidden', 'or the list of users');
select throws_ok($$ select budget from projects $$, '42501', null, 'or a budget');
select throws_ok($$ select close_shift(pg_temp.id('theirs to work')) $$, 'forbidden', 'and closes no shift');

reset role;
select throws_ok($$ update members set permissions = '{map}' where id = pg_temp.id('worker') $$, '23514', null, 'a worker cannot be given the map');
update members set permissions = '{attendance}' where id = pg_temp.id('manager');
select pg_temp.act_as('manager');
select is(shift_story(pg_temp.id('mine'))->>'pings', '[]', 'a manager without the map gets no path');

select * from finish();
rollback;
