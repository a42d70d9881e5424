begin;
\ir fixture.psql
select no_plan();

insert into leave_requests (id, company_id, member_id, kind, from_date, to_date, status, note)
values
  (pg_temp.id('waiting'), pg_temp.id('ours'), pg_temp.id('worker'), 'sick', '2027-03-01', '2027-03-02', 'requested', 'Demam'),
  (pg_temp.id('taken'), pg_temp.id('ours'), pg_temp.id('worker'), 'annual', '2027-04-01', '2027-04-02', 'approved', null);
select private.notify(pg_temp.id(name), private.in_words('a', 'b'), private.in_words('c', 'd'))
from unnest('{worker,former}'::text[]) name;

create function pg_temp.visible() returns text language sql
return format('%s requests, %s notifications', (select count(*) from leave_requests), (select count(*) from notifications));
grant execute on function pg_temp.visible to public;

create function pg_temp.right_of(decider text, requester text, amount bigint) returns text language sql
return (
  select private.decision_right(m, 'leaveApprove', pg_temp.id(requester), amount)::text from members m where id = pg_temp.id(decider)
);

select is(pg_temp.right_of('manager', 'worker', 1000000), 'granted', 'a manager decides at the threshold');
select is(pg_temp.right_of('manager', 'worker', 1000001), 'aboveThreshold', 'but not one rupiah above it');
select is(pg_temp.right_of('manager', 'manager', 1), 'ownRequest', 'nor their own request');
select is(pg_temp.right_of('admin', 'admin', 1000001), 'granted', 'an admin decides both');
select is(pg_temp.right_of('colleague', 'worker', 1), 'none', 'nobody decides without the permission');
select is_empty($$ select from notifications where member_id = pg_temp.id('former') $$, 'a former member is not notified');
select throws_ok($$ select private.notify(pg_temp.id('worker'), '{"en": "a"}', '{"en": "b"}') $$, '23514', null, 'a notification needs both languages');

select pg_temp.act_as('worker');
select is(pg_temp.visible(), '2 requests, 1 notifications', 'a worker reads their own');
select throws_ok($$ select leave_page(pg_temp.id('ours'), true, '', 0, 30) $$, 'forbidden');
select throws_ok($$ select send_notification(pg_temp.id('admin'), '{}', '{}') $$, '42501', null, 'only the server sends notifications');

select pg_temp.act_as('colleague');
select is(pg_temp.visible(), '0 requests, 0 notifications', 'a colleague reads none of it');
select throws_ok($$ select leave_detail(pg_temp.id('ours'), pg_temp.id('taken')) $$, 'forbidden');
select throws_ok($$ select leave_members(pg_temp.id('ours')) $$, 'forbidden');
select throws_ok($$ select cancel_leave(pg_temp.id('ours'), pg_temp.id('waiting')) $$, 'leave_not_cancellable');
select mark_read(pg_temp.id('ours'), 0, 999999999);

select pg_temp.act_as('outsider');
select is(pg_temp.visible(), '0 requests, 0 notifications', 'nor does another company');
select throws_ok($$ select leave_detail(pg_temp.id('theirs'), pg_temp.id('taken')) $$, 'forbidden');
select throws_ok($$ select approvals_page(pg_temp.id('ours'), '', 0, 30) $$, 'forbidden');
select throws_ok($$ select cancel_leave(pg_temp.id('theirs'), pg_temp.id('taken')) $$, 'leave_not_cancellable');
select throws_ok(
  $$ select request_leave(pg_temp.id('new'), pg_temp.id('theirs'), pg_temp.id('worker'), 'sick', current_date, current_date) $$,
  'forbidden'
);

select pg_temp.act_as('former');
select throws_ok(
  $$ select request_leave(pg_temp.id('new'), pg_temp.id('ours'), pg_temp.id('former'), 'sick', current_date, current_date) $$,
  'forbidden'
);

select pg_temp.act_as('manager');
select is(pg_temp.visible(), '2 requests, 0 notifications', 'an approver reads requests, but nobody else''s inbox');
select throws_ok(
  $$ select decide(pg_temp.id('manager'), pg_temp.id('ours'), 'leave', pg_temp.id('waiting'), true) $$,
  '42501', null, 'decisions go through the Edge Function'
);

reset role;
select is_empty($$ select from notifications where member_id = pg_temp.id('worker') and read_at is not null $$, 'nobody marks another''s inbox');
update members set permissions = '{attendance}' where id = pg_temp.id('manager');

select pg_temp.act_as('manager');
select is(pg_temp.visible(), '1 requests, 0 notifications', 'attendance shows approved leave only');
select throws_ok($$ select note from leave_requests $$, '42501', null, 'and not why it was taken');
select throws_ok($$ select leave_detail(pg_temp.id('ours'), pg_temp.id('taken')) $$, 'forbidden');

select * from finish();
rollback;
