create type public.shift_edit_kind as enum (
  'added', 'edited', 'voided', 'confirmed', 'claimAccepted', 'claimDismissed'
);

create table public.shift_edits (
  id uuid primary key,
  company_id uuid not null,
  shift_id uuid not null,
  member_id uuid not null,
  kind public.shift_edit_kind not null,
  edited_by uuid not null,
  edited_at timestamptz not null default clock_timestamp(),
  reason text check (length(reason) <= 2000),
  before jsonb,
  after jsonb,
  foreign key (shift_id, company_id) references public.shifts (id, company_id),
  foreign key (member_id, company_id) references public.members (id, company_id),
  foreign key (edited_by, company_id) references public.members (id, company_id)
);
create index on public.shift_edits (shift_id);

alter table public.shift_edits enable row level security;
grant select on public.shift_edits to authenticated;

create policy "edits are read with their shift" on public.shift_edits for select to authenticated
using (
  member_id = any (array(select private.my_member_ids()))
  or company_id = any (array(select private.companies_granting('map', 'attendance')))
);

-- The caller, if they may correct this member's attendance. It takes the lock that a clock-in does.
create function private.corrector_of(member uuid) returns public.members
language plpgsql set search_path = '' as $$
declare
  me public.members := private.me((select company_id from public.members where id = member), '{attendance}');
begin
  -- An admin may have nobody else to ask, and payroll waits for a forgotten clock-out.
  if member = me.id and me.role <> 'admin' then
    perform private.refuse('own_attendance');
  end if;
  perform from public.members where id = member for no key update;
  perform private.close_expired_shifts(array[member]);
  return me;
end $$;

-- The shift, locked. Null if this correction has been made already.
create function private.shift_to_correct(edit uuid, target uuid) returns public.shifts
language plpgsql set search_path = '' as $$
declare
  shift public.shifts;
begin
  if exists (select from public.shift_edits where id = edit and shift_id = target) then
    return null;
  end if;
  select * into shift from public.shifts where id = target for no key update;
  if shift.voided then
    perform private.refuse('shift_voided');
  end if;
  return shift;
end $$;

create function private.check_shift_times(member uuid, shift uuid, started timestamptz, ended timestamptz)
returns void
language plpgsql set search_path = '' as $$
begin
  if ended <= started then
    perform private.refuse('shift_ends_first');
  elsif greatest(started, ended) > now() + private.clock_tolerance() then
    perform private.refuse('shift_in_future');
  elsif ended > started + interval '24h' then
    perform private.refuse('shift_too_long');
  elsif ended is null and started <= now() - private.shift_limit() then
    perform private.refuse('shift_needs_end');
  elsif private.shift_in_the_way(member, shift, started, ended) is not null then
    perform private.refuse('time_taken');
  end if;
end $$;

create function private.shift_values(shift public.shifts) returns jsonb
language sql stable
return case when not shift.voided then jsonb_build_object(
  'clockInAt', private.ms(shift.clock_in_at), 'clockOutAt', private.ms(shift.clock_out_at),
  'project', (select name from public.projects where id = shift.project_id)
) end;

-- Writes down a correction that has just been made, and tells the worker.
create function private.record_edit(
  edit uuid, target uuid, kind public.shift_edit_kind, editor uuid, reason text, was public.shifts
) returns json
language plpgsql set search_path = '' as $$
declare
  shift public.shifts := (select s from public.shifts s where id = target);
  notice text := concat_ws(' · ', to_char(shift.work_date, 'DD/MM/YYYY'), reason);
begin
  reason := nullif(btrim(reason), '');
  if reason is null and kind not in ('confirmed', 'claimAccepted') then
    perform private.refuse('correction_needs_reason');
  end if;
  insert into public.shift_edits (id, company_id, shift_id, member_id, kind, edited_by, reason, before, after)
  values (
    edit, shift.company_id, target, shift.member_id, kind, editor, reason,
    private.shift_values(was), private.shift_values(shift)
  );
  perform private.notify(
    shift.member_id,
    case kind
      when 'added' then private.in_words('A shift was added for you', 'Shift ditambahkan untuk Anda')
      when 'edited' then private.in_words('Your shift was corrected', 'Shift Anda dikoreksi')
      when 'voided' then private.in_words('Your shift was voided', 'Shift Anda dibatalkan')
      when 'confirmed' then private.in_words('Your hours were confirmed', 'Jam kerja Anda dikonfirmasi')
      when 'claimAccepted' then private.in_words('Your clock-out was accepted', 'Jam pulang Anda diterima')
      else private.in_words('Your clock-out was not accepted', 'Jam pulang Anda tidak diterima')
    end,
    private.in_words(notice, notice), '/shifts/' || target
  );
  return 'true';
end $$;

create function private.insert_missed_shift(
  shift uuid, member uuid, editor public.members, started timestamptz, ended timestamptz, project uuid
) returns void
language plpgsql set search_path = '' as $$
begin
  perform private.check_shift_times(member, shift, started, ended);
  insert into public.shifts (
    id, company_id, member_id, project_id, scheduled_start, tracking, opened_by,
    clock_in_at, clock_out_at, end_reviewed, status, closed_by
  )
  select
    shift, editor.company_id, member, coalesce(project, plan.project_id), plan.scheduled_start, 'noPhone', editor.id,
    started, ended, ended is not null,
    case when ended is null then 'active' else 'closed' end::public.shift_status,
    case when ended is not null then editor.id end
  from private.plan_for(member, started, null) plan;
end $$;

-- With no end, the member is on shift from then on.
create function public.add_shift(
  p_id uuid, p_member uuid, p_start bigint, p_reason text, p_end bigint default null, p_project uuid default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.corrector_of(p_member);
begin
  if exists (select from public.shift_edits where id = p_id and member_id = p_member) then
    return 'true';
  end if;
  perform private.insert_missed_shift(
    p_id, p_member, me, private.moment(p_start), private.moment(p_end), p_project
  );
  return private.record_edit(p_id, p_id, 'added', me.id, p_reason, null);
end $$;

-- A time that is left out stays as it is, so a clock-out made meanwhile is not lost.
create function public.edit_shift(
  p_id uuid, p_shift uuid, p_reason text,
  p_start bigint default null, p_end bigint default null, p_project uuid default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.corrector_of((select member_id from public.shifts where id = p_shift));
  was public.shifts := private.shift_to_correct(p_id, p_shift);
  started timestamptz := coalesce(private.moment(p_start), was.clock_in_at);
  ended timestamptz := coalesce(private.moment(p_end), was.clock_out_at);
begin
  if was.id is null then
    return 'true';
  end if;
  if (started, ended, p_project) is not distinct from (was.clock_in_at, was.clock_out_at, was.project_id) then
    perform private.refuse('shift_unchanged');
  end if;
  perform private.check_shift_times(was.member_id, p_shift, started, ended);

  update public.shifts
  set clock_in_at = started, clock_out_at = ended, project_id = p_project,
    scheduled_start = case
      when started = clock_in_at then scheduled_start
      else (private.plan_for(member_id, started, null)).scheduled_start
    end,
    end_reviewed = end_reviewed or new_end.is_set,
    status = case when new_end.is_set and status <> 'closed' then 'closedByManager' else status end,
    closed_by = case when new_end.is_set and status <> 'closed' then me.id else closed_by end
  from (select ended is distinct from was.clock_out_at as is_set) new_end
  where id = p_shift;
  return private.record_edit(p_id, p_shift, 'edited', me.id, p_reason, was);
end $$;

create function public.void_shift(p_id uuid, p_shift uuid, p_reason text) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.corrector_of((select member_id from public.shifts where id = p_shift));
  was public.shifts := private.shift_to_correct(p_id, p_shift);
begin
  if was.id is null then
    return 'true';
  end if;
  perform public.close_shift(p_shift);
  update public.shifts set voided = true, end_reviewed = true where id = p_shift;
  update public.shift_claims set settled_at = now(), settled_by = me.id, accepted = false
  where shift_id = p_shift and settled_at is null;
  return private.record_edit(p_id, p_shift, 'voided', me.id, p_reason, was);
end $$;

-- Agrees that an auto-closed shift did last that long, which releases its overtime.
create function public.confirm_shift(p_id uuid, p_shift uuid) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.corrector_of((select member_id from public.shifts where id = p_shift));
  was public.shifts := private.shift_to_correct(p_id, p_shift);
begin
  if was.id is null then
    return 'true';
  end if;
  if was.status <> 'autoClosed' or was.end_reviewed then
    perform private.refuse('already_reviewed');
  end if;
  update public.shifts set end_reviewed = true where id = p_shift;
  return private.record_edit(p_id, p_shift, 'confirmed', me.id, null, was);
end $$;

-- Claims that wait. One with no clock-out runs until its member was deactivated.
create view private.open_claims as
select
  c.shift_id, c.company_id, c.member_id, c.clock_in_at, c.lat, c.lng,
  coalesce(c.clock_out_at, least(m.deactivated_at, c.received_at, c.clock_in_at + private.shift_limit())) as ended_at
from public.shift_claims c join public.members m on m.id = c.member_id
where c.settled_at is null;

create function public.settle_claim(p_id uuid, p_shift uuid, p_accept boolean, p_reason text default null)
returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.corrector_of((select member_id from public.shift_claims where shift_id = p_shift));
  was public.shifts := private.shift_to_correct(p_id, p_shift);
  claim private.open_claims;
begin
  select * into claim from private.open_claims where shift_id = p_shift;
  if not found then
    if not exists (select from public.shift_claims where shift_id = p_shift and accepted = p_accept) then
      perform private.refuse('already_reviewed');
    end if;
    return 'true';
  end if;
  update public.shift_claims set settled_at = now(), settled_by = me.id, accepted = p_accept, reason = p_reason
  where shift_id = p_shift;

  if p_accept is not true then
    return case
      when was.id is null then 'true'
      else private.record_edit(p_id, p_shift, 'claimDismissed', me.id, p_reason, was)
    end;
  elsif was.id is null then
    perform private.insert_missed_shift(p_shift, claim.member_id, me, claim.clock_in_at, claim.ended_at, null);
    update public.shifts set clock_in_lat = claim.lat, clock_in_lng = claim.lng where id = p_shift;
  else
    perform private.check_shift_times(was.member_id, p_shift, was.clock_in_at, claim.ended_at);
    update public.shifts
    set status = 'closed', closed_by = null, end_reviewed = true,
      clock_out_at = claim.ended_at, clock_out_lat = claim.lat, clock_out_lng = claim.lng
    where id = p_shift;
  end if;
  return private.record_edit(p_id, p_shift, 'claimAccepted', me.id, p_reason, was);
end $$;

-- What a manager has to settle before payroll: auto-closed shifts, and claims.
create view private.shifts_to_review as
select s.id, s.company_id, s.member_id, s.clock_in_at, s.ended_at, null::timestamptz as claimed_end
from private.shifts_now s
where (s.status = 'active' or s.status = 'autoClosed' and not s.end_reviewed) and s.status_now = 'autoClosed'
  and not exists (select from public.shift_claims where shift_id = s.id and settled_at is null)
union all
select c.shift_id, c.company_id, c.member_id, coalesce(s.clock_in_at, c.clock_in_at), s.ended_at, c.ended_at
from private.open_claims c left join private.shifts_now s on s.id = c.shift_id;

create function public.attendance_reviews(p_company uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
begin
  perform private.me(p_company, '{attendance}');
  return (
    select coalesce(json_agg(json_build_object(
      'id', r.id, 'memberId', m.id, 'name', m.name, 'clockInAt', private.ms(r.clock_in_at),
      'clockOutAt', private.ms(r.ended_at), 'claimedClockOutAt', private.ms(r.claimed_end)
    ) order by r.clock_in_at), '[]')
    from private.shifts_to_review r join public.members m on m.id = r.member_id
    where r.company_id = p_company
  );
end $$;

grant execute on function
  public.add_shift, public.edit_shift, public.void_shift, public.confirm_shift, public.settle_claim,
  public.attendance_reviews
to authenticated;
