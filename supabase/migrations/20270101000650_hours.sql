-- What is left of the unpaid break after the time between a day's shifts.
create function private.unpaid_break(minutes integer, closed_seconds integer, first_in_to_last_out interval)
returns integer
language sql immutable
return least(closed_seconds, greatest(
  0, coalesce(minutes, 0) * 60 - (date_part('epoch', first_in_to_last_out)::integer - closed_seconds)
));

create function private.regular_seconds() returns integer
language sql immutable
return 8 * 3600;

grant execute on function private.unpaid_break, private.regular_seconds to authenticated;

-- Hours by member and day: the one source for attendance, payroll and project cost. Filter it by
-- company_id or member_id, and by work_date.
--   is_present                the day has a closed shift
--   is_active                 a shift is still running; it counts once it is closed
--   closed_seconds            the closed shifts together, before any break
--   break_seconds             what is left of the unpaid break after the time between those shifts
--   overtime_seconds          beyond 8 hours and the break, and ready to be paid
--   pending_overtime_seconds  more of it, which waits until an auto-closed shift is reviewed
--   needs_review              the day has such a shift
--   late_seconds              null unless the first clock-in for an assignment was late
create view private.daily_hours with (security_invoker) as
select
  d.company_id, d.member_id, d.work_date, d.last_out_at is not null as is_present, d.is_active,
  d.closed_seconds, unpaid.break_seconds, overtime.settled as overtime_seconds,
  overtime.whole - overtime.settled as pending_overtime_seconds, d.unreviewed_seconds > 0 as needs_review,
  d.is_flagged, d.first_in_at, d.last_out_at, d.late_seconds
from (
  select
    s.company_id, s.member_id, s.work_date,
    min(s.clock_in_at) as first_in_at,
    max(s.ended_at) as last_out_at,
    bool_or(s.ended_at is null) as is_active,
    bool_or(s.flags <> '{}') as is_flagged,
    coalesce(date_part('epoch', sum(s.ended_at - s.clock_in_at)), 0)::integer as closed_seconds,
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
  group by s.company_id, s.member_id, s.work_date
) d
join public.companies c on c.id = d.company_id,
lateral (
  select private.unpaid_break(c.unpaid_break_minutes, d.closed_seconds, d.last_out_at - d.first_in_at) as break_seconds
) unpaid,
lateral (select d.closed_seconds - unpaid.break_seconds - private.regular_seconds() as seconds) beyond,
lateral (
  select greatest(0, beyond.seconds) as whole, greatest(0, beyond.seconds - d.unreviewed_seconds) as settled
) overtime;

grant select on private.daily_hours to authenticated;
