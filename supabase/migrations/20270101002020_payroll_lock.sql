-- Finalizing holds this lock alone, and whatever changes earnings shares it. So a change either is
-- in the figures, or waits and then meets a finalized period.
create function private.payroll_lock(company uuid) returns bigint
language sql immutable
return hashtextextended('payroll ' || company::text, 0);

-- Call it in a statement of its own: only a later one sees the payroll that it waited for.
create function private.hold_off_payroll(company uuid) returns void
language sql
return pg_advisory_xact_lock_shared(private.payroll_lock(company));

-- Whether a shift begins after the payroll that ends on its day, allowing for a phone that is a little slow.
create function private.begins_after_payroll(company uuid, day date, started timestamptz) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return exists (
    select from public.payroll_periods
    where company_id = company and to_date = day and started >= finalized_at - private.clock_tolerance()
  );
end $$;

-- Whether payroll has closed a shift of this day. One that was carried over is open until the next payroll.
create function private.is_paid(company uuid, day date, carried_over boolean) returns boolean
language plpgsql stable security definer set search_path = '' as $$
begin
  return case when carried_over then day < private.paid_until(company) else exists (
    select from public.payroll_periods
    where company_id = company and status = 'finalized' and day between from_date and to_date
  ) end;
end $$;

grant execute on function private.is_paid to authenticated;

create function private.spare_paid_shifts() returns trigger
language plpgsql set search_path = '' as $$
begin
  perform private.hold_off_payroll(coalesce(new.company_id, old.company_id));
  if tg_op <> 'INSERT' and private.is_paid(old.company_id, old.work_date, old.carried_over) then
    perform private.refuse('period_finalized');
  elsif tg_op = 'DELETE' then
    return old;
  end if;

  new.carried_over := private.begins_after_payroll(new.company_id, new.work_date, new.clock_in_at);
  if private.is_paid(new.company_id, new.work_date, new.carried_over) then
    perform private.refuse('period_finalized');
  end if;
  return new;
end $$;

-- Triggers fire by name, so this comes after `set_work_date`. It leaves out positions, selfies and
-- flags, which deleting a member, ping retention and late pings still change.
create trigger spare_paid_shifts
before insert or delete or update of
  member_id, project_id, scheduled_start, work_date, status, clock_in_at, clock_out_at, end_reviewed, voided,
  carried_over
on public.shifts for each row execute function private.spare_paid_shifts();

-- Whether a wage from this date would be in force at any time that a payslip has paid.
create function private.reaches_paid_days(member uuid, starts date) returns boolean
language sql stable
return exists (
  select from public.payslips slip join public.payroll_periods p on p.id = slip.period_id
  where slip.member_id = member and p.to_date >= starts and (slip.days -> 0 ->> 'date')::date < coalesce(
    (select min(effective_from) from public.wages where member_id = member and effective_from > starts), 'infinity'
  )
);

create function private.spare_paid_wages() returns trigger
language plpgsql set search_path = '' as $$
begin
  perform private.hold_off_payroll(coalesce(new.company_id, old.company_id));
  if new is distinct from old and (
    private.reaches_paid_days(old.member_id, old.effective_from)
    or private.reaches_paid_days(new.member_id, new.effective_from)
  ) then
    perform private.refuse('wage_finalized');
  end if;
  return null;
end $$;

create trigger spare_paid_wages after insert or update or delete on public.wages
for each row execute function private.spare_paid_wages();

create function private.wait_for_payroll() returns trigger
language plpgsql set search_path = '' as $$
begin
  perform private.hold_off_payroll(new.id);
  return null;
end $$;

create trigger wait_for_payroll after update of unpaid_break_minutes on public.companies
for each row execute function private.wait_for_payroll();

create function private.stay_final() returns trigger
language plpgsql set search_path = '' as $$
begin
  perform private.refuse('period_finalized');
end $$;

create trigger stay_final before update or delete on public.payslips
for each row execute function private.stay_final();

create trigger stay_final before update or delete on public.payroll_periods
for each row when (old.status = 'finalized') execute function private.stay_final();
