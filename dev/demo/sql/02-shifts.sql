-- Outside office hours, today's work began three hours ago, so that the map always has a crew.
create temp table day_plan as
select case
  when (now() at time zone interval '7h')::time between '09:30' and '16:30'
  then private.day_start(pg_temp.today(), 'WIB') + interval '8h'
  else date_trunc('hour', now()) - interval '3h'
end as start;

insert into public.assignments (company_id, member_id, project_id, work_date, starts_at, ends_at)
select pg_temp.id('company'), pg_temp.id(key), pg_temp.id(project), private.local_date(begins, 'WIB'), begins, begins + interval '9h'
from people, (
  select start as begins from day_plan
  union all
  select morning
  from day_plan, generate_series(-45, 14) ahead,
    lateral (select private.day_start(pg_temp.today() + ahead, 'WIB') + interval '8h' as morning) m
  where extract(isodow from pg_temp.today() + ahead) < 7
    and morning not between start - interval '13h' and start + interval '13h'
) days
where project is not null;

insert into public.tracking_consents (id, company_id, member_id, granted, decided_at)
select gen_random_uuid(), pg_temp.id('company'), pg_temp.id(key), key <> 'rina', now() - interval '45 days'
from people where key not in ('hendra', 'siti');

insert into public.shifts (
  company_id, member_id, project_id, scheduled_start, tracking, status,
  clock_in_at, clock_in_received_at, clock_in_lat, clock_in_lng, clock_in_acc,
  clock_out_at, clock_out_received_at, clock_out_lat, clock_out_lng
)
select
  a.company_id, a.member_id, a.project_id, a.starts_at,
  case key when 'rina' then 'refused' else 'background' end::public.tracking_mode,
  case when is_past then 'closed' else 'active' end::public.shift_status,
  came, came, p.site_lat + (pg_temp.chance(key) - 0.5) / 900, p.site_lng + (pg_temp.chance(people.name) - 0.5) / 900, 12,
  went, went, case when is_past then p.site_lat end, case when is_past then p.site_lng end
from day_plan, people
join public.assignments a on a.member_id = pg_temp.id(key)
join public.projects p on p.id = a.project_id,
lateral (select a.starts_at < start as is_past, pg_temp.chance(key || a.work_date) as luck) roll,
lateral (
  select date_trunc('second', a.starts_at + (luck ^ 4 * 40 - 14) * interval '1 min') as came,
    case when is_past then date_trunc('second', a.ends_at + pg_temp.chance(a.work_date || key) ^ 6 * interval '2h') end as went
) times
where case when is_past then luck > 0.04 else a.starts_at = start and key not in ('siti', 'ratna', 'joko') end;

-- Where people drive, by the share of their shift that has passed. `quiet` legs have no signal.
create temp table itinerary (key text, share float8, lat float8, lng float8, quiet boolean default false);
insert into itinerary values
  ('budi', 0.42, -6.3700, 106.9020, false), ('budi', 0.43, -6.3655, 106.9075, false),
  ('budi', 0.44, -6.3570, 106.9090, false), ('budi', 0.455, -6.3550, 106.9190, false),
  ('budi', 0.47, -6.3470, 106.9235, false), ('budi', 0.78, -6.3470, 106.9235, false),
  ('budi', 0.97, -6.3505, 106.9370, true), ('budi', 0.985, -6.3560, 106.9400, false),
  ('budi', 1, -6.3600, 106.9365, false),
  ('agus', 0.5, -6.3700, 106.9020, false), ('agus', 0.53, -6.3830, 106.8990, false),
  ('agus', 0.57, -6.4020, 106.9010, false), ('agus', 1, -6.4020, 106.9010, false);

with worked as (
  select s.*, key, coalesce(clock_out_at, now() - case key when 'agus' then interval '41 min' else '0' end) - clock_in_at as length
  from public.shifts s join people on s.member_id = pg_temp.id(key)
),
waypoints as (
  select id, 0 as share, clock_in_lat::float8 as lat, clock_in_lng::float8 as lng, false as quiet from worked
  union all
  select id, coalesce(share, 1), coalesce(lat, clock_in_lat), coalesce(lng, clock_in_lng), coalesce(quiet, false)
  from worked left join itinerary using (key) where tracking = 'background'
),
legs as (
  select *, lag(share, 1, share) over trip as from_share, lag(lat, 1, lat) over trip as from_lat, lag(lng, 1, lng) over trip as from_lng
  from waypoints window trip as (partition by id order by share)
)
insert into public.location_pings (shift_id, phone_ms, company_id, member_id, recorded_at, uploaded_at, lat, lng, acc)
select id, private.ms(at), company_id, member_id, at, at,
  from_lat + (lat - from_lat) * part + sign(share) * (pg_temp.chance(at::text) - 0.5) / 9000,
  from_lng + (lng - from_lng) * part, 8 + floor(pg_temp.chance(key || at) * 14)
from legs join worked using (id),
lateral (
  select case when quiet then 1 else greatest(
    1, floor(extract(epoch from length) * (share - from_share) / 300), floor((abs(lat - from_lat) + abs(lng - from_lng)) * 700)
  ) end::int as pings
) pace,
generate_series(1, pings) step,
lateral (select step::float8 / pings as part) progress,
lateral (select date_trunc('second', clock_in_at + length * (from_share + (share - from_share) * part)) as at) moment;

insert into public.live_positions
select distinct on (s.id) s.id, s.company_id, recorded_at, lat, lng, acc, key = 'budi',
  case key when 'agus' then 3 else 40 + pg_temp.chance(key) * 55 end
from people
join public.shifts s on s.member_id = pg_temp.id(key) and s.status = 'active'
join public.location_pings on shift_id = s.id
order by s.id, recorded_at desc;
