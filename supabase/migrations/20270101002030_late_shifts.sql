-- A shift, or another end for one, that reached the server after its payroll. It counts nowhere, and
-- waits to be paid as an adjustment or dismissed.
create table public.late_shifts (
  shift_id uuid primary key,
  company_id uuid not null,
  member_id uuid not null,
  work_date date not null,
  clock_in_at timestamptz not null,
  clock_out_at timestamptz check (clock_out_at >= clock_in_at),
  received_at timestamptz not null default now(),
  adjustment_id uuid,
  dismissed_by uuid,
  dismissal_reason text check (length(btrim(dismissal_reason)) between 1 and 2000),
  is_open boolean not null generated always as (adjustment_id is null and dismissed_by is null) stored,
  check ((dismissed_by is null) = (dismissal_reason is null)),
  foreign key (member_id, company_id) references public.members (id, company_id),
  foreign key (dismissed_by, company_id) references public.members (id, company_id),
  foreign key (adjustment_id, company_id) references public.salary_adjustments (id, company_id)
    on delete set null (adjustment_id)
);
create index on public.late_shifts (company_id) where is_open;
create index on public.late_shifts (member_id, work_date);
create index on public.late_shifts (adjustment_id);

alter table public.late_shifts enable row level security;
grant select on public.late_shifts to authenticated;

create policy "payroll reads late shifts" on public.late_shifts for select to authenticated
using (company_id = any (array(select private.companies_granting('payroll'))));

-- A refusal as a function's answer. Raising it would undo what the function has written down.
create function private.commit_and_refuse(code text) returns json
language sql stable
return json_build_object('refusal', code);

-- Safe to repeat. A repeat may bring the end that was missing, which is news if it was settled without.
create function private.keep_late_shift(
  shift uuid, member public.members, day date, started timestamptz, ended timestamptz
) returns void
language plpgsql set search_path = '' as $$
declare
  zone interval := (select private.utc_offset(timezone) from public.companies where id = member.company_id);
  notice text := member.name || ' · ' || concat_ws(
    '–', to_char(started at time zone zone, 'DD/MM/YYYY HH24:MI'), to_char(ended at time zone zone, 'HH24:MI')
  );
  is_news boolean := true;
begin
  ended := case when ended < started then started else ended end;
  insert into public.late_shifts (shift_id, company_id, member_id, work_date, clock_in_at, clock_out_at)
  values (shift, member.company_id, member.id, day, started, ended)
  on conflict do nothing;
  if not found then
    update public.late_shifts set clock_out_at = ended
    where shift_id = shift and member_id = member.id and clock_out_at is null and ended is not null
    returning not is_open into is_news;
  end if;

  perform private.notify(
    id, private.in_words('Hours arrived after payroll', 'Jam kerja masuk setelah penggajian'),
    private.in_words(
      notice || '. You can pay them as an adjustment in the next period.',
      notice || '. Bisa dibayar sebagai penyesuaian di periode berikutnya.'
    ),
    '/payroll', member.id
  )
  from public.members where is_news and company_id = member.company_id and 'payroll' = any (permissions);
end $$;

-- True if a shift that the server does not have falls on a paid day. It is then kept as a late one.
create function private.turn_away_late(shift uuid, member public.members, started timestamptz, ended timestamptz)
returns boolean
language plpgsql set search_path = '' as $$
declare
  day date := (select private.local_date(started, timezone) from public.companies where id = member.company_id);
begin
  perform private.hold_off_payroll(member.company_id);
  if not private.is_paid(member.company_id, day, private.begins_after_payroll(member.company_id, day, started)) then
    return false;
  end if;
  perform private.keep_late_shift(shift, member, day, started, ended);
  return true;
end $$;

-- No manager could accept a claim on a paid day, so it goes to payroll instead.
create function private.pass_on_late_claim() returns trigger
language plpgsql set search_path = '' as $$
declare
  member public.members := (select m from public.members m where id = new.member_id);
  shift public.shifts := (select s from public.shifts s where id = new.shift_id);
begin
  perform private.hold_off_payroll(new.company_id);
  if shift.id is null then
    if not private.turn_away_late(new.shift_id, member, new.clock_in_at, new.clock_out_at) then
      return new;
    end if;
  elsif not private.is_paid(shift.company_id, shift.work_date, shift.carried_over) then
    return new;
  -- A fast phone's clock-out is corrected anew at each upload, so it may miss its own first copy by seconds.
  elsif new.clock_out_at not between shift.clock_out_at - interval '1 min' and shift.clock_out_at + interval '1 min' then
    perform private.keep_late_shift(shift.id, member, shift.work_date, shift.clock_in_at, new.clock_out_at);
  end if;
  new.settled_at := now();
  return new;
end $$;

create trigger pass_on_late_claim before insert or update of clock_out_at on public.shift_claims
for each row when (new.settled_by is null) execute function private.pass_on_late_claim();

-- What a day is worth with the late shifts that were paid, and with or without those that wait.
create function private.worth_with_late(member public.members, day date, with_open boolean) returns bigint
language sql stable set search_path = '' as $$
  with late as (
    select * from public.late_shifts
    where member_id = member.id and work_date = day and (adjustment_id is not null or with_open and is_open)
  ),
  times as (
    select clock_in_at, clock_out_at from public.shifts
    where member_id = member.id and work_date = day and not voided and status <> 'active'
      and id not in (select shift_id from late)
    union all
    select clock_in_at, least(coalesce(clock_out_at, clock_in_at), clock_in_at + private.shift_limit()) from late
  ),
  worked as (
    -- Merged, as a foreman and the worker may each have sent the same hours.
    select date_part('epoch', sum(upper(span) - lower(span)))::integer as seconds,
      date_part('epoch', max(upper(span)) - min(lower(span)))::integer as elapsed_seconds
    from unnest((select range_agg(tstzrange(clock_in_at, clock_out_at, '[]')) from times)) span
  )
  select case when seconds is null then 0 else daily_wage + private.overtime_pay(overtime_hourly * greatest(
    0, seconds - private.unpaid_break(c.unpaid_break_minutes, seconds, elapsed_seconds - seconds) - private.regular_seconds()
  )) end
  from worked, public.companies c, private.wage_spans(member.company_id, day, day) wage
  where c.id = member.company_id and wage.member_id = member.id
$$;

-- A member's late shifts by day, since a day earns one wage. `worth` is null with no wage set.
create function private.late_days(member public.members) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (
    select coalesce(json_agg(late_day order by date), '[]')
    from (
      select late.work_date as date,
        private.worth_with_late(member, late.work_date, true) - private.worth_with_late(member, late.work_date, false) as worth,
        json_agg(json_build_object(
          'clockInAt', private.ms(late.clock_in_at), 'clockOutAt', private.ms(late.clock_out_at),
          'paidUntil', private.ms(paid.clock_out_at)
        ) order by late.clock_in_at) as shifts
      from public.late_shifts late left join public.shifts paid on paid.id = late.shift_id and paid.member_id = member.id
      where late.member_id = member.id and late.is_open
      group by late.work_date
    ) late_day
  );
end $$;

-- The caller, if they may change this member's pay. As with wages, only an admin changes their own.
create function private.payer_of(company uuid, member uuid) returns public.members
language plpgsql stable set search_path = '' as $$
begin
  perform private.check_wage_setter(company, member);
  return private.me(company);
end $$;

create function public.dismiss_late_day(p_company uuid, p_member uuid, p_day date, p_reason text) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.payer_of(p_company, p_member);
  notice text := to_char(p_day, 'DD/MM/YYYY') || ' · ' || p_reason;
begin
  update public.late_shifts set dismissed_by = me.id, dismissal_reason = p_reason
  where member_id = p_member and work_date = p_day and is_open;
  if found then
    perform private.notify(
      p_member, private.in_words('Hours sent after payroll were not counted', 'Jam kerja susulan tidak dihitung'),
      private.in_words(notice, notice)
    );
  elsif not exists (
    select from public.late_shifts where member_id = p_member and work_date = p_day and dismissed_by is not null
  ) then
    perform private.refuse('already_reviewed');
  end if;
  return 'true';
end $$;

grant execute on function public.dismiss_late_day to authenticated;
