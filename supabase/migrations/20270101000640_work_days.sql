-- Shift totals by member and date. A trigger stores them, so that reports do not aggregate shifts.

-- `gap_seconds` is the time between the day's closed shifts.
create view private.computed_work_days as
select
  s.company_id, s.member_id, s.work_date,
  min(s.clock_in_at) as first_in_at,
  bool_or(s.ended_at is not null) as is_present,
  bool_or(s.ended_at is null) as is_active,
  bool_or(s.flags <> '{}') as is_flagged,
  coalesce(date_part('epoch', sum(s.ended_at - s.clock_in_at)), 0)::integer as closed_seconds,
  coalesce(
    date_part('epoch', max(s.ended_at) - min(s.clock_in_at))::integer
      - date_part('epoch', sum(s.ended_at - s.clock_in_at))::integer,
    0
  ) as gap_seconds,
  coalesce(date_part('epoch', sum(s.ended_at - s.clock_in_at) filter (
    where s.status_now = 'autoClosed' and not s.end_reviewed
  )), 0)::integer as unreviewed_seconds,
  date_part('epoch', max(s.clock_in_at - s.scheduled_start) filter (
    -- Coming back from a break is not late, even after midnight.
    where s.clock_in_at > s.scheduled_start + interval '10 min' and not exists (
      select from public.shifts earlier
      where earlier.member_id = s.member_id and earlier.work_date between s.work_date - 1 and s.work_date
        and earlier.scheduled_start = s.scheduled_start and earlier.clock_in_at < s.clock_in_at
        and not earlier.voided
    )
  ))::integer as late_seconds
from private.shifts_now s
group by s.company_id, s.member_id, s.work_date;

-- A day with an active shift is not stored, because its totals change without a write when the shift expires.
create table private.stored_work_days (
  like private.computed_work_days,
  primary key (member_id, work_date),
  foreign key (member_id, company_id) references public.members (id, company_id)
);
create index on private.stored_work_days (company_id, work_date);

create view private.work_days as
select * from private.stored_work_days
union all
select
  active.company_id, active.member_id, active.work_date, first_in_at, is_present, is_active, is_flagged,
  closed_seconds, gap_seconds, unreviewed_seconds, late_seconds
from public.shifts active, lateral (
  -- `offset 0` keeps this an index lookup for each active shift.
  select * from private.computed_work_days where member_id = active.member_id and work_date = active.work_date offset 0
) computed
where active.status = 'active';

create function private.store_work_days(member uuid, first_day date, last_day date) returns void
language plpgsql set search_path = '' as $$
begin
  -- Serializes writers, so that the statements below see every committed shift of `member`. Members
  -- share 256 locks, so that a large auto-close cannot exhaust the lock table.
  perform pg_advisory_xact_lock(hashtext('work_days'), hashtext(member::text) & 255);

  delete from private.stored_work_days where member_id = member and work_date between first_day and last_day;
  insert into private.stored_work_days
  select * from private.computed_work_days
  where member_id = member and work_date between first_day and last_day
    and work_date not in (select work_date from public.shifts where member_id = member and status = 'active');
end $$;

-- The next date is included, because its `late_seconds` depends on this date's shifts.
create function private.refresh_work_days() returns trigger
language plpgsql set search_path = '' as $$
begin
  perform private.store_work_days(member_id, work_date, work_date + 1)
  from (select old.member_id, old.work_date union select new.member_id, new.work_date) changed
  where member_id is not null and old is distinct from new;
  return null;
end $$;

create trigger refresh_work_days
after insert or delete or update of
  member_id, scheduled_start, work_date, status, flags, clock_in_at, clock_out_at, end_reviewed, voided
on public.shifts for each row execute function private.refresh_work_days();
