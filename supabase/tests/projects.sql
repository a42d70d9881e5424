begin;
\ir fixture.psql
select no_plan();

create function pg_temp.save_project(company text, team text default 'worker') returns json language sql
return save_project(pg_temp.id('project'), pg_temp.id(company), 'Ruko', 'CV Sinar', 'active', 5000, jsonb_build_array(pg_temp.id(team)));

create function pg_temp.save_task(company text, assignee text default 'manager') returns json language sql
return save_task(pg_temp.id('task'), pg_temp.id(company), pg_temp.id('project'), 'Cor', 1, pg_temp.id(assignee));

create function pg_temp.report(name text, company text default 'ours') returns json language sql
return add_note(pg_temp.id(name), pg_temp.id(company), pg_temp.id('project'), 'Hujan', 0, null, '2026-01-05');

create function pg_temp.attach(name text, company text default 'ours') returns json language sql
return add_attachment(pg_temp.id(name), pg_temp.id(company), 'project', pg_temp.id('project'), 'Denah.pdf', 'pdf', 9);

create function pg_temp.visible() returns text language sql
return format(
  '%s tasks, %s notes, %s attachments, %s files', (select count(*) from tasks), (select count(*) from project_notes),
  (select count(*) from attachments), (select count(*) from storage.objects)
);
grant execute on function pg_temp.save_project, pg_temp.save_task, pg_temp.report, pg_temp.attach, pg_temp.visible to public;

select pg_temp.act_as('manager');
select pg_temp.save_project('ours');
select pg_temp.save_task('ours'), pg_temp.report('report'), pg_temp.attach('plan');
insert into storage.objects (bucket_id, name) select 'files', url from attachments;
select throws_ok($$ select pg_temp.save_project('ours', 'outsider') $$, '23503', null, 'a team stays within its company');
select throws_ok($$ select pg_temp.save_task('ours', 'outsider') $$, '23503', null, 'so does an assignee');

select pg_temp.act_as('worker');
select is(pg_temp.visible(), '1 tasks, 1 notes, 1 attachments, 1 files', 'the team reads its project');
select throws_ok($$ select budget from projects $$, '42501', null, 'but not its budget');
select throws_ok($$ select pg_temp.save_project('ours') $$, 'forbidden', 'a worker edits no project');
select throws_ok($$ select pg_temp.save_task('ours') $$, 'forbidden', 'nor a task');
select throws_ok($$ select project_people(pg_temp.id('ours')) $$, 'forbidden', 'nor picks people');
select throws_ok($$ select delete_task(pg_temp.id('ours'), pg_temp.id('task')) $$, 'forbidden', 'nor deletes a task');
select throws_ok($$ select set_task_status(pg_temp.id('ours'), pg_temp.id('task'), 'done', 0) $$, 'not_your_task', 'nor finishes another''s');
select throws_ok($$ select delete_note(pg_temp.id('ours'), pg_temp.id('report')) $$, 'forbidden', 'nor deletes another''s report');
select throws_ok($$ select pg_temp.attach('plan') $$, 'forbidden', 'nor takes over another''s attachment');

select pg_temp.act_as('colleague');
select is(pg_temp.visible(), '0 tasks, 0 notes, 0 attachments, 0 files', 'somebody off the project reads none of it');
select throws_ok($$ select project_list(pg_temp.id('ours'), pg_temp.id('project'), 'tasks', '', 9) $$, 'not_on_project', 'not as a list');
select throws_ok($$ select task_detail(pg_temp.id('ours'), pg_temp.id('task'), 9) $$, 'not_on_project', 'not as a task');
select throws_ok($$ select pg_temp.report('uninvited') $$, 'not_on_project', 'and writes no report');
select throws_ok($$ select pg_temp.attach('uninvited') $$, 'forbidden', 'and attaches nothing');

select pg_temp.act_as('outsider');
select is(pg_temp.visible(), '0 tasks, 0 notes, 0 attachments, 0 files', 'another company reads none of it');
select throws_ok($$ select project_detail(pg_temp.id('theirs'), pg_temp.id('project'), 9) $$, 'not_on_project', 'not under its own name');
select throws_ok($$ select project_cards(pg_temp.id('ours'), false) $$, 'forbidden', 'nor under ours');
select throws_ok($$ select pg_temp.save_project('theirs', 'outsider') $$, 'forbidden', 'it overwrites no project');
select throws_ok($$ select pg_temp.save_task('theirs', 'outsider') $$, 'forbidden', 'nor a task');
select throws_ok($$ select pg_temp.attach('foreign', 'theirs') $$, 'forbidden', 'and attaches nothing');

reset role;
insert into project_members values (pg_temp.id('project'), pg_temp.id('former'), pg_temp.id('ours'));
update members set permissions = '{clock}' where id = pg_temp.id('worker');
select pg_temp.act_as('former');
select is(pg_temp.visible(), '0 tasks, 0 notes, 0 attachments, 0 files', 'a deactivated member of the team reads nothing');
select pg_temp.act_as('worker');
select is(pg_temp.visible(), '0 tasks, 0 notes, 0 attachments, 0 files', 'nor does one without the permission');

select * from finish();
rollback;
