create function public.payroll_overview(p_company uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  perform private.me(p_company, '{payroll}');
  return json_build_object(
    'periods', (
      select coalesce(json_agg(period order by period.to desc), '[]')
      from (
        select id, from_date as from, to_date as to, payslip_count as payslips, total_net as net
        from public.payroll_periods where company_id = p_company
      ) period
    ),
    'lateShifts', (select count(*) from public.late_shifts where company_id = p_company and is_open)
  );
end $$;

create function private.period_for_payroll(company uuid, period uuid) returns public.payroll_periods
language plpgsql stable set search_path = '' as $$
declare
  wanted public.payroll_periods;
begin
  perform private.me(company, '{payroll}');
  select * into wanted from public.payroll_periods where id = period and company_id = company;
  if not found then
    perform private.refuse('no_such_period');
  end if;
  return wanted;
end $$;

-- The first and last day of work that lies between a period and the one before it, or null.
create function private.work_skipped(period public.payroll_periods) returns json
language plpgsql stable set search_path = '' as $$
declare
  covered_until date := coalesce((
    select max(to_date) from public.payroll_periods where company_id = period.company_id and to_date < period.from_date
  ), '-infinity');
begin
  return (
    select json_build_object('from', min(work_date), 'to', max(work_date)) from public.shifts
    where company_id = period.company_id and work_date > covered_until and work_date < period.from_date and not voided
    having min(work_date) is not null
  );
end $$;

-- A draft's preview, or what a finalized period paid. Each line is [member, name, days present,
-- overtime seconds, base, adjustments, advance deduction, net, concerns, gets a payslip, payslip].
create function public.payroll_period(p_company uuid, p_period uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  period public.payroll_periods := private.period_for_payroll(p_company, p_period);
  lines private.payroll_line[];
begin
  if period.status = 'finalized' then
    return json_build_object(
      'status', period.status, 'from', period.from_date, 'to', period.to_date,
      'finalizedAt', private.ms(period.finalized_at),
      'finalizedBy', (select name from public.members where id = period.finalized_by),
      'lines', (
        select json_agg(json_build_array(
          member_id, (select name from public.members where id = member_id), days_present, overtime_seconds,
          base, adjustments, advance_deduction, net, '[]'::json, true, id
        ))
        from public.payslips where period_id = p_period
      )
    );
  end if;

  lines := array(select private.payroll_lines(period));
  return json_build_object(
    'status', period.status, 'from', period.from_date, 'to', period.to_date,
    'today', private.company_today(p_company),
    'fingerprint', private.fingerprint(period, lines),
    'skipped', private.work_skipped(period),
    'lines', (
      select coalesce(json_agg(json_build_array(
        member_id, (select name from public.members where id = member_id), days_present, overtime_seconds,
        base, adjustments, advance_deduction, net, concerns, gets_payslip, null
      )), '[]')
      from unnest(lines)
    )
  );
end $$;

create function private.adjustment_list(period uuid, member uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    select coalesce(jsonb_agg(jsonb_build_object('id', id, 'amount', amount, 'reason', reason) order by created_at), '[]')
    from public.salary_adjustments where period_id = period and member_id = member
  );
end $$;

-- A draft's line down to its shifts. Once the period is finalized, it only points to the payslip.
create function public.payroll_line(p_company uuid, p_period uuid, p_member uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  period public.payroll_periods := private.period_for_payroll(p_company, p_period);
  member public.members := private.colleague(private.me(p_company), p_member);
  paid_until date := private.paid_until(p_company);
  line private.payroll_line;
begin
  if period.status = 'finalized' then
    return json_build_object(
      'status', period.status,
      'payslipId', (select id from public.payslips where period_id = p_period and member_id = p_member)
    );
  end if;

  select * into line from private.payroll_lines(period, p_member);
  return private.pay_statement(member, period.from_date, period.to_date) || jsonb_build_object(
    'status', period.status, 'from', period.from_date, 'to', period.to_date, 'memberId', p_member, 'name', member.name,
    'adjustments', private.adjustment_list(p_period, p_member),
    'advanceDeduction', coalesce(line.advance_deduction, 0),
    'advanceLeft', coalesce(line.advance_balance - line.advance_deduction, 0),
    'net', coalesce(line.net, 0), 'halfPay', coalesce(line.half_pay, 0), 'concerns', coalesce(line.concerns, '{}'),
    'lateDays', private.late_days(member),
    'unsettled', (
      select coalesce(json_agg(json_build_object(
        'id', id, 'isActive', is_active, 'clockInAt', private.ms(clock_in_at),
        'clockOutAt', private.ms(ended_at), 'claimedClockOutAt', private.ms(claimed_end)
      ) order by clock_in_at), '[]')
      from private.unsettled_shifts(period, paid_until) where member_id = p_member
    )
  );
end $$;

create function private.payslip_json(slip public.payslips) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (
    select json_build_object(
      'id', slip.id, 'memberId', m.id, 'name', m.name, 'company', json_build_object('name', c.name, 'npwp', c.npwp),
      'from', p.from_date, 'to', p.to_date, 'finalizedAt', private.ms(p.finalized_at), 'finalizedBy', payer.name,
      'daysPresent', slip.days_present, 'overtimeSeconds', slip.overtime_seconds, 'overtimePay', slip.overtime_pay,
      'base', slip.base, 'adjustments', private.adjustment_list(p.id, m.id),
      'advanceDeduction', slip.advance_deduction, 'advanceLeft', slip.advance_left, 'net', slip.net, 'days', slip.days
    )
    from public.payroll_periods p
    join public.companies c on c.id = p.company_id
    join public.members payer on payer.id = p.finalized_by
    join public.members m on m.id = slip.member_id
    where p.id = slip.period_id
  );
end $$;

create function public.payslip(p_company uuid, p_payslip uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company);
  slip public.payslips;
begin
  select * into slip from public.payslips
  where id = p_payslip and company_id = p_company and (member_id = me.id or 'payroll' = any (me.permissions));
  if not found then
    perform private.refuse('no_such_payslip');
  end if;
  return private.payslip_json(slip);
end $$;

-- For exports, a page at a time.
create function public.period_payslips(p_company uuid, p_period uuid, p_offset integer, p_limit integer) returns json
language plpgsql stable security definer set search_path = '' as $$
begin
  perform private.period_for_payroll(p_company, p_period);
  return (
    select coalesce(json_agg(private.payslip_json(slip)), '[]')
    from (
      select slip from public.payslips slip where period_id = p_period order by member_id offset p_offset limit p_limit
    ) page
  );
end $$;

grant execute on function
  public.payroll_overview, public.payroll_period, public.payroll_line, public.payslip, public.period_payslips
to authenticated;
