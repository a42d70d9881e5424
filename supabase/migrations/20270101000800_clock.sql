-- The assignment decides the project. Without one, the worker may name a project of their own.
create function private.plan_for(
  member uuid, started timestamptz, picked uuid, out project_id uuid, out scheduled_start timestamptz
)
language plpgsql stable set search_path = '' as $$
begin
  select a.project_id, a.starts_at into project_id, scheduled_start
  from private.assignment_windows a
  where a.member_id = member and started >= a.opens_at and started < a.ends_at
  order by a.starts_at limit 1;
  if found then
    return;
  end if;

  if picked is not null and not exists (
    select from public.project_members team where team.project_id = picked and team.member_id = member
  ) then
    perform private.refuse('project_unavailable');
  end if;
  project_id := picked;
end $$;

-- Readies a member for a clock-in that a phone dated, and says how its shift is stored. `ended_ms`
-- comes with a shift that ended before it could be sent, so that it fits in front of any shift
-- that has started since.
create function private.prepare_shift(
  member uuid, started_ms bigint, ended_ms bigint, sent_ms bigint,
  out started timestamptz, out ended timestamptz, out state public.shift_status
)
language plpgsql set search_path = '' as $$
declare
  deadline timestamptz;
begin
  perform private.close_expired_shifts(array[member]);
  perform private.delete_old_pings(array[member]);

  started := private.corrected(started_ms, sent_ms);
  deadline := started + private.shift_limit();
  ended := case
    when ended_ms is not null then least(private.corrected(ended_ms, sent_ms), deadline)
    when deadline <= now() then deadline
  end;
  state := case when ended is null then 'active' when ended = deadline then 'autoClosed' else 'closed' end;

  -- A phone that is a little slow may date this just before a close that the server dated.
  select coalesce(max(clock_out_at), started) into started from public.shifts
  where member_id = member and not voided and tstzrange(clock_in_at, clock_out_at) @> started
    and clock_out_at <= least(started + private.clock_tolerance(), ended);
end $$;

-- A clock so slow that the shift would end before it began is read against the server's.
create function private.end_of(shift public.shifts, ended_ms bigint, sent_ms bigint) returns timestamptz
language sql stable
return (
  select case
    when ended >= shift.clock_in_at then ended
    else greatest(ended + (now() - private.moment(sent_ms)), shift.clock_in_at)
  end
  from private.corrected(ended_ms, sent_ms) ended
);

-- A clock-out replaces somebody else's close only if it is earlier. It never replaces a manager's
-- correction, or an end that payroll has paid.
create function private.takes_clock_out(shift public.shifts, ended timestamptz) returns boolean
language plpgsql set search_path = '' as $$
begin
  perform private.hold_off_payroll(shift.company_id);
  return not shift.end_reviewed and not private.is_paid(shift.company_id, shift.work_date, shift.carried_over)
    and (shift.status in ('active', 'closed') and shift.closed_by is null or ended <= shift.clock_out_at);
end $$;

create function public.clock_in(
  p_shift uuid, p_company uuid, p_at bigint, p_sent_at bigint, p_lat float8, p_lng float8,
  p_tracking public.tracking_mode, p_device uuid,
  p_acc real default null, p_project uuid default null, p_battery integer default null,
  p_mocked boolean default false, p_has_selfie boolean default false, p_ended_at bigint default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  started timestamptz := private.corrected(p_at, p_sent_at);
  span record;
  obstacle public.shift_status;
  me public.members;
  shift public.shifts;
begin
  -- Without this lock, two clock-ins at once deadlock on the overlap constraint.
  select * into me from public.members
  where user_id = auth.uid() and company_id = p_company for no key update;
  if not found or started >= me.deactivated_at then
    perform private.refuse('forbidden');
  end if;
  if exists (select from public.shifts where id = p_shift) then
    perform private.lock_own_shift(p_shift);
    return 'true';
  end if;
  if p_at is null or p_lat is null or p_lng is null or p_acc > 100 then
    perform private.refuse('fix_too_coarse');
  end if;
  if not me.active then
    insert into public.shift_claims (shift_id, company_id, member_id, clock_in_at, lat, lng)
    values (p_shift, p_company, me.id, started, p_lat, p_lng)
    on conflict do nothing;
    return 'true';
  end if;

  select * into span from private.prepare_shift(me.id, p_at, p_ended_at, p_sent_at);
  started := span.started;
  obstacle := private.shift_in_the_way(me.id, p_shift, started, span.ended);
  if obstacle = 'active' then
    perform private.refuse('already_clocked_in');
  elsif obstacle is not null then
    perform private.refuse('shift_overlaps');
  elsif private.turn_away_late(p_shift, me, started, case when p_ended_at is not null then span.ended end) then
    return private.commit_and_refuse('shift_after_payroll');
  end if;

  insert into public.shifts (
    id, company_id, member_id, project_id, scheduled_start, tracking, device_id,
    clock_in_at, clock_in_lat, clock_in_lng, clock_in_acc, clock_out_at, status, selfie_path, flags
  )
  select
    p_shift, p_company, me.id, plan.project_id, plan.scheduled_start, p_tracking, p_device,
    started, p_lat, p_lng, p_acc, span.ended, span.state,
    case when p_has_selfie then format('%s/%s/selfie.jpg', p_company, p_shift) end,
    private.with_flags(
      '{}', private.is_outside_site(plan.project_id, p_lat, p_lng), p_mocked, private.is_clock_off(p_sent_at)
    )
  from private.plan_for(me.id, started, p_project) plan
  returning * into shift;

  perform private.store_pings(
    shift,
    jsonb_build_array(jsonb_build_array(private.ms(started), p_lat, p_lng, p_acc, false, p_battery)),
    private.ms(started), started + private.shift_limit()
  );
  return 'true';
end $$;

create function public.clock_out(
  p_shift uuid, p_at bigint, p_sent_at bigint, p_lat float8 default null, p_lng float8 default null,
  p_mocked boolean default false, p_clock_changed boolean default false
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  ended timestamptz := private.corrected(p_at, p_sent_at);
  shift public.shifts;
  is_active_member boolean;
begin
  -- The end of a shift that itself arrived only as a claim.
  update public.shift_claims claim
  set clock_out_at = coalesce(claim.clock_out_at, greatest(ended, claim.clock_in_at))
  from public.members m
  where claim.shift_id = p_shift and m.id = claim.member_id and m.user_id = auth.uid();
  if found then
    return 'true';
  end if;

  perform private.close_expired_shifts(array(select private.my_member_ids()));
  shift := private.lock_own_shift(p_shift);
  if shift.clock_out_received_at is not null or shift.voided then
    return 'true';
  end if;
  select active into is_active_member from public.members where id = shift.member_id;
  ended := private.end_of(shift, p_at, p_sent_at);

  update public.shifts set clock_out_received_at = now(), flags = private.with_flags(
    flags, false, p_mocked, p_clock_changed or private.is_clock_off(p_sent_at)
  )
  where id = p_shift;

  if is_active_member and private.takes_clock_out(shift, ended) then
    update public.shifts
    set status = 'closed', closed_by = null, clock_out_lat = p_lat, clock_out_lng = p_lng,
      clock_out_at = least(ended, clock_out_at, clock_in_at + private.shift_limit()),
      flags = private.with_flags(flags, private.is_outside_site(project_id, p_lat, p_lng), false, false)
    where id = p_shift;
  elsif ended is distinct from shift.clock_out_at then
    insert into public.shift_claims (shift_id, company_id, member_id, clock_out_at, lat, lng)
    values (p_shift, shift.company_id, shift.member_id, ended, p_lat, p_lng);
  end if;
  return 'true';
end $$;

-- What Home shows. It holds a week of assignments, so that it stays right offline.
create function public.my_day(p_company uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  me public.members := private.me(p_company);
  today date := private.company_today(p_company);
begin
  return json_build_object(
    'assignments', (
      select coalesce(json_agg(json_build_object(
        'opensAt', private.ms(a.opens_at), 'startsAt', private.ms(a.starts_at),
        'endsAt', private.ms(a.ends_at), 'project', p.place
      ) order by a.starts_at), '[]')
      from private.assignment_windows a join private.project_places p on p.id = a.project_id
      where a.member_id = me.id and a.ends_at between now() and now() + interval '8 days'
    ),
    'projects', (
      select coalesce(json_agg(p.place order by p.name), '[]')
      from public.project_members team join private.project_places p on p.id = team.project_id
      where team.member_id = me.id and p.status = 'active'
    ),
    'unpaidBreakMinutes', (select coalesce(unpaid_break_minutes, 0) from public.companies where id = p_company),
    -- With yesterday's, as a night shift adds to the day on which it began.
    'shifts', public.shift_history(me.id, today - 1, today)
  );
end $$;

-- What every sync learns: the caller's memberships, their active shifts, and how `p_shift` stands.
create function public.sync_state(p_shift uuid default null) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  mine uuid[] := array(select private.my_member_ids());
begin
  return json_build_object(
    'now', private.ms(now()),
    'memberships', (
      select coalesce(json_agg(json_build_object(
        'id', m.id, 'name', m.name, 'phone', contact.phone, 'role', m.role,
        'permissions', m.permissions,
        'consent', case when consent.id is not null then
          json_build_object('granted', consent.granted, 'at', private.ms(consent.decided_at))
        end,
        'company', json_build_object(
          'id', c.id, 'name', c.name, 'timezone', c.timezone, 'pingRetentionDays', c.ping_retention_days
        )
      ) order by c.name), '[]')
      from public.members m
      join public.companies c on c.id = m.company_id
      left join public.member_contacts contact on contact.member_id = m.id
      cross join private.latest_consent(m.id) consent
      where m.id = any (mine)
    ),
    'shifts', (
      select coalesce(json_agg(json_build_object(
        'id', s.id, 'companyId', s.company_id, 'project', p.place, 'status', s.status_now,
        'clockInAt', private.ms(s.clock_in_at), 'clockOutAt', private.ms(s.ended_at),
        'tracking', s.tracking, 'deviceId', s.device_id
      ) order by s.clock_in_at desc), '[]')
      from private.recorded_shifts s left join private.project_places p on p.id = s.project_id
      where s.member_id = any (mine) and s.id = any (
        p_shift || array(select id from public.shifts where member_id = any (mine) and status = 'active')
      )
    )
  );
end $$;

grant execute on function public.clock_in, public.clock_out, public.my_day, public.sync_state
to authenticated;
