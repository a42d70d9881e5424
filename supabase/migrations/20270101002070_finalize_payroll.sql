create function private.check_ready(period public.payroll_periods, lines private.payroll_line[]) returns void
language plpgsql stable set search_path = '' as $$
declare
  concerns text[] := array(select distinct unnest(line.concerns) from unnest(lines) line);
begin
  if period.to_date > private.company_today(period.company_id) then
    perform private.refuse('period_not_over');
  elsif 'active' = any (concerns) then
    perform private.refuse('payroll_shift_active');
  elsif 'review' = any (concerns) then
    perform private.refuse('payroll_needs_review');
  elsif 'noWage' = any (concerns) then
    perform private.refuse('payroll_wage_missing');
  elsif 'negative' = any (concerns) then
    perform private.refuse('payroll_net_negative');
  elsif not exists (select from unnest(lines) where gets_payslip) then
    perform private.refuse('payroll_empty');
  end if;
end $$;

create function private.write_payslips(period public.payroll_periods, lines private.payroll_line[]) returns void
language plpgsql set search_path = '' set jit = off as $$
declare
  paid_until date := private.paid_until(period.company_id);
begin
  insert into public.payslips (
    company_id, period_id, member_id, days_present, overtime_seconds, base, adjustments,
    advance_deduction, advance_left, overtime_pay, days
  )
  select period.company_id, period.id, member_id, days_present, overtime_seconds, base, adjustments,
    advance_deduction, advance_balance - advance_deduction, (statement ->> 'overtimePay')::bigint, statement -> 'days'
  from unnest(lines) line, private.pay_statement(
    (select m from public.members m where id = line.member_id), period.from_date, period.to_date
  ) statement
  where gets_payslip;

  insert into private.labour_costs (company_id, period_id, project_id, amount)
  select period.company_id, period.id, project_id, sum(amount)
  from unnest(lines) line,
    private.labour_shares(period.company_id, line.member_id, period.from_date, period.to_date, paid_until)
  group by project_id;
end $$;

create function private.announce_payslips(period public.payroll_periods) returns void
language plpgsql set search_path = '' as $$
declare
  dates text := to_char(period.from_date, 'DD/MM') || '–' || to_char(period.to_date, 'DD/MM/YYYY');
begin
  perform private.notify(
    member_id, private.in_words('Your payslip is ready', 'Slip gaji Anda sudah terbit'),
    private.in_words(notice, notice), '/payslips/' || id
  )
  from public.payslips, concat(U&'Rp\00A0', regexp_replace(net::text, '\Y(?=(\d{3})+$)', '.', 'g'), ' · ', dates) notice
  where period_id = period.id;
end $$;

create function private.pay_out(
  actor public.members, period public.payroll_periods, lines private.payroll_line[], moment timestamptz
) returns void
language plpgsql set search_path = '' as $$
begin
  perform private.write_payslips(period, lines);
  perform private.repay_advances(period.company_id, array_agg(id), array_agg(member_id), array_agg(advance_deduction))
  from public.payslips where period_id = period.id;
  perform private.announce_payslips(period);

  update public.payroll_periods
  set status = 'finalized', finalized_at = moment, finalized_by = actor.id, fingerprint = private.fingerprint(period, lines),
    (payslip_count, total_net) = (select count(*), sum(net) from public.payslips where period_id = period.id)
  where id = period.id
  returning * into period;
  perform private.post_cash(actor, 'payroll', period.id, 'out', period.total_net, 'payroll', private.local_date(moment, timezone))
  from public.companies where id = period.company_id;
end $$;

create function public.finalize_payroll(p_actor uuid, p_company uuid, p_period uuid, p_fingerprint text) returns json
language plpgsql security definer set search_path = '' as $$
declare
  actor public.members := private.member_for(p_actor, p_company, '{payroll}');
  period public.payroll_periods := private.lock_period(p_company, p_period);
  lines private.payroll_line[];
begin
  if period.fingerprint = p_fingerprint then
    return 'true';
  elsif period.status = 'finalized' then
    perform private.refuse('period_finalized');
  end if;

  perform pg_advisory_xact_lock(private.payroll_lock(p_company));
  perform private.lock_advances(p_company);
  lines := array(select private.payroll_lines(period));
  perform private.check_ready(period, lines);
  if private.fingerprint(period, lines) is distinct from p_fingerprint then
    perform private.refuse('figures_changed');
  end if;

  perform private.pay_out(actor, period, lines, clock_timestamp());
  return 'true';
end $$;

grant execute on function public.finalize_payroll to service_role;
