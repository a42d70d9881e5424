-- Eko is the foreman at Cibubur, and Yanto left his phone at home today.
update public.members set permissions = permissions || '{crewClock}' where id = pg_temp.id('eko');

with clocked as (
  update public.shifts set tracking = 'noPhone', opened_by = pg_temp.id('eko')
  where member_id = pg_temp.id('yanto') and status = 'active'
  returning id
),
unseen as (delete from public.live_positions where shift_id in (select id from clocked))
delete from public.location_pings where shift_id in (select id from clocked);

-- Asep was held up in traffic.
update public.shifts
set clock_in_at = scheduled_start + interval '24 min', clock_in_received_at = scheduled_start + interval '24 min'
where member_id = pg_temp.id('asep') and status = 'active';

create temp table last_shifts as
select distinct on (key) key, s.id, s as was
from people join public.shifts s on s.member_id = pg_temp.id(key), day_plan
where s.clock_in_at + private.shift_limit() < start - interval '1h'
order by key, s.clock_in_at desc;

-- Fajar forgot to clock out. Togar's clock-out arrived after Ratna had closed his shift.
update public.shifts
set status = 'autoClosed', clock_out_at = clock_in_at + private.shift_limit(),
  clock_out_lat = null, clock_out_lng = null, clock_out_received_at = null
where id = (select id from last_shifts where key = 'fajar');

insert into public.shift_claims (shift_id, company_id, member_id, clock_out_at)
select id, pg_temp.id('company'), pg_temp.id(key), (was).clock_out_at + interval '85 min'
from last_shifts where key = 'togar';

update public.shifts set status = 'closedByManager', closed_by = pg_temp.id('ratna'), end_reviewed = key = 'agus'
from last_shifts where last_shifts.id = shifts.id and key in ('togar', 'agus');

insert into public.shift_edits (id, company_id, shift_id, member_id, kind, edited_by, edited_at, reason, before, after)
select id, pg_temp.id('company'), id, pg_temp.id(key), 'edited', pg_temp.id('ratna'), now() - interval '50 min',
  'Baterai HP habis. Jam pulang sesuai catatan mandor.',
  private.shift_values(was) || jsonb_build_object('clockOutAt', private.ms((was).clock_in_at + private.shift_limit())),
  private.shift_values(was)
from last_shifts where key = 'agus';

-- A night pour at the warehouse, in place of their next day's work.
update public.assignments
set project_id = pg_temp.id('cileungsi'), starts_at = starts_at + interval '12h', ends_at = ends_at + interval '11h'
where member_id in (pg_temp.id('budi'), pg_temp.id('dewi'))
  and work_date = (select min(work_date) from public.assignments where work_date > pg_temp.today());
