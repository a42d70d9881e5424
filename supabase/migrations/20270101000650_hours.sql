-- What is left of the unpaid break after the time between a day's shifts.
create function private.unpaid_break(minutes integer, closed_seconds integer, gap_seconds integer)
returns integer
language sql immutable
return least(closed_seconds, greatest(0, coalesce(minutes, 0) * 60 - gap_seconds));

create function private.regular_seconds() returns integer
language sql immutable
return 8 * 3600;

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
create view private.daily_hours as
select
  d.company_id, d.member_id, d.work_date, d.is_present, d.is_active,
  d.closed_seconds, unpaid.break_seconds, overtime.settled as overtime_seconds,
  overtime.whole - overtime.settled as pending_overtime_seconds, d.unreviewed_seconds > 0 as needs_review,
  d.is_flagged, d.first_in_at, d.late_seconds
from private.work_days d
join public.companies c on c.id = d.company_id,
lateral (select private.unpaid_break(c.unpaid_break_minutes, d.closed_seconds, d.gap_seconds) as break_seconds) unpaid,
lateral (select d.closed_seconds - unpaid.break_seconds - private.regular_seconds() as seconds) beyond,
lateral (
  select greatest(0, beyond.seconds) as whole, greatest(0, beyond.seconds - d.unreviewed_seconds) as settled
) overtime;
