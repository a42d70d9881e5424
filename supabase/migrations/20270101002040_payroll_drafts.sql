-- A period, locked, so that nothing about it changes while it is being finalized.
create function private.lock_period(company uuid, period uuid) returns public.payroll_periods
language plpgsql set search_path = '' as $$
declare
  locked public.payroll_periods;
begin
  select * into locked from public.payroll_periods where id = period and company_id = company for no key update;
  if not found then
    perform private.refuse('no_such_period');
  end if;
  return locked;
end $$;

create function private.lock_draft(company uuid, period uuid) returns void
language plpgsql set search_path = '' as $$
begin
  if (private.lock_period(company, period)).status <> 'draft' then
    perform private.refuse('period_finalized');
  end if;
end $$;

-- Starts a period, or moves a draft's dates.
create function public.save_payroll_period(p_id uuid, p_company uuid, p_from date, p_to date) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.me(p_company, '{payroll}');
  -- Without this lock, two at once deadlock on the overlap constraint.
  perform pg_advisory_xact_lock(hashtextextended('payroll periods ' || p_company, 0));
  insert into public.payroll_periods (id, company_id, from_date, to_date) values (p_id, p_company, p_from, p_to)
  on conflict (id) do nothing;
  if not found then
    perform private.lock_draft(p_company, p_id);
    update public.payroll_periods set from_date = p_from, to_date = p_to where id = p_id;
  end if;
  return 'true';
exception when exclusion_violation then
  perform private.refuse('periods_overlap');
end $$;

create function public.delete_payroll_period(p_company uuid, p_period uuid) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.me(p_company, '{payroll}');
  delete from public.payroll_periods where id = p_period and company_id = p_company;
  return 'true';
end $$;

-- With `p_late_day`, it pays the member's late shifts of that day.
create function public.add_adjustment(
  p_id uuid, p_company uuid, p_period uuid, p_member uuid, p_amount bigint, p_reason text,
  p_late_day date default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.payer_of(p_company, p_member);
begin
  perform private.lock_draft(p_company, p_period);
  -- A retry, perhaps with the form changed since, takes the place of the first try.
  perform public.remove_adjustment(p_company, p_id);
  insert into public.salary_adjustments (id, company_id, period_id, member_id, amount, reason, created_by)
  values (p_id, p_company, p_period, p_member, p_amount, p_reason, me.id);

  if p_late_day is not null then
    update public.late_shifts set adjustment_id = p_id where member_id = p_member and work_date = p_late_day and is_open;
    if not found then
      perform private.refuse('already_reviewed');
    end if;
  end if;
  return 'true';
end $$;

create function public.remove_adjustment(p_company uuid, p_adjustment uuid) returns json
language plpgsql security definer set search_path = '' as $$
declare
  adjustment public.salary_adjustments;
begin
  perform private.me(p_company, '{payroll}');
  select * into adjustment from public.salary_adjustments where id = p_adjustment and company_id = p_company;
  if found then
    perform private.payer_of(p_company, adjustment.member_id);
    perform private.lock_draft(p_company, adjustment.period_id);
    delete from public.salary_adjustments where id = p_adjustment;
  end if;
  return 'true';
end $$;

-- With no amount, the line repays all that it can again.
create function public.limit_deduction(p_company uuid, p_period uuid, p_member uuid, p_amount bigint default null)
returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.payer_of(p_company, p_member);
  perform private.lock_draft(p_company, p_period);
  delete from private.deduction_limits where period_id = p_period and member_id = p_member;
  insert into private.deduction_limits select p_period, p_member, p_company, p_amount where p_amount is not null;
  return 'true';
end $$;

grant execute on function
  public.save_payroll_period, public.delete_payroll_period, public.add_adjustment, public.remove_adjustment,
  public.limit_deduction
to authenticated;
