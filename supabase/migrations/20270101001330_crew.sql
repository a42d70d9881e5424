-- A foreman clocks workers, and one who keeps the attendance clocks managers too. Never themselves.
create function private.is_in_crew(foreman public.members, person public.members) returns boolean
language sql immutable
return person.company_id = foreman.company_id and person.id <> foreman.id
  and (person.role = 'worker' or person.role = 'manager' and 'attendance' = any (foreman.permissions));

-- Each person is [id, name, project, active shift, its clock-in, last day of today's leave]. It holds
-- nobody's position.
create function public.crew_list(p_company uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company, '{crewClock}');
  today date := private.company_today(p_company);
begin
  return json_build_object(
    'people', (
      select coalesce(json_agg(json_build_array(
        m.id, m.name, coalesce(s.project_id, planned.project_id), s.id, private.ms(s.clock_in_at), away.to_date
      ) order by lower(m.name)), '[]')
      from public.members m
      left join lateral (
        select * from private.shifts_now where member_id = m.id and status = 'active' and status_now = 'active' limit 1
      ) s on true
      left join (
        select distinct on (member_id) member_id, project_id from public.assignments
        where company_id = p_company and work_date between today - 1 and today + 1 and ends_at > now()
        order by member_id, starts_at
      ) planned on planned.member_id = m.id
      left join public.leave_requests away on away.member_id = m.id and away.company_id = p_company
        and away.status = 'approved' and today between away.from_date and away.to_date
      where m.company_id = p_company and m.active and private.is_in_crew(me, m)
    ),
    'projects', (
      select coalesce(json_agg(place order by name), '[]') from private.project_places
      where company_id = p_company and status <> 'done'
    )
  );
end $$;

-- The position is the foreman's. An assignment decides the project, and `p_project` serves without one.
create function public.crew_clock_in(
  p_shift uuid, p_company uuid, p_member uuid, p_at bigint, p_sent_at bigint, p_lat float8, p_lng float8,
  p_acc real default null, p_project uuid default null, p_mocked boolean default false,
  p_ended_at bigint default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company, '{crewClock}');
  person public.members;
  span record;
  obstacle public.shift_status;
begin
  select * into person from public.members m where id = p_member and private.is_in_crew(me, m) for no key update;
  if not found then
    perform private.refuse('forbidden');
  elsif exists (select from public.shifts where id = p_shift and member_id = p_member) then
    return 'true';
  elsif not person.active then
    perform private.refuse('crew_member_left');
  elsif p_at is null or p_lat is null or p_lng is null or p_acc > 100 then
    perform private.refuse('fix_too_coarse');
  end if;

  select * into span from private.prepare_shift(p_member, p_at, p_ended_at, p_sent_at);
  obstacle := private.shift_in_the_way(p_member, p_shift, span.started, span.ended);
  if obstacle = 'active' then
    perform private.refuse('crew_already_in');
  elsif obstacle is not null then
    perform private.refuse('time_taken');
  elsif private.turn_away_late(p_shift, person, span.started, case when p_ended_at is not null then span.ended end) then
    return private.commit_and_refuse('shift_after_payroll');
  end if;

  insert into public.shifts (
    id, company_id, member_id, project_id, scheduled_start, tracking, opened_by,
    clock_in_at, clock_in_lat, clock_in_lng, clock_in_acc, clock_out_at, status, flags
  )
  select
    p_shift, p_company, p_member, project, plan.scheduled_start, 'noPhone', me.id,
    span.started, p_lat, p_lng, p_acc, span.ended, span.state,
    private.with_flags('{}', private.is_outside_site(project, p_lat, p_lng), p_mocked, private.is_clock_off(p_sent_at))
  from private.plan_for(p_member, span.started, null) plan, coalesce(plan.project_id, p_project) project;
  return 'true';
end $$;

-- The member's own clock-out always stands. Against any other close this counts as theirs would.
create function public.crew_clock_out(
  p_shift uuid, p_company uuid, p_at bigint, p_sent_at bigint,
  p_lat float8 default null, p_lng float8 default null, p_mocked boolean default false
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company, '{crewClock}');
  person uuid := (
    select m.id from public.shifts s join public.members m on m.id = s.member_id
    where s.id = p_shift and private.is_in_crew(me, m)
  );
  shift public.shifts;
  ended timestamptz;
begin
  if person is null then
    perform private.refuse('shift_not_found');
  end if;
  perform private.close_expired_shifts(array[person]);
  select * into shift from public.shifts where id = p_shift for no key update;
  if shift.voided or shift.closed_by = me.id or shift.clock_out_received_at is not null then
    return 'true';
  end if;

  ended := private.end_of(shift, p_at, p_sent_at);
  if private.takes_clock_out(shift, ended) then
    update public.shifts
    -- A phone that is tracking the shift tells its owner of a manager's close.
    set status = case when tracking = 'noPhone' then 'closed' else 'closedByManager' end::public.shift_status,
      closed_by = me.id, clock_out_lat = p_lat, clock_out_lng = p_lng,
      clock_out_at = least(ended, clock_out_at, clock_in_at + private.shift_limit()),
      flags = private.with_flags(
        flags, private.is_outside_site(project_id, p_lat, p_lng), p_mocked, private.is_clock_off(p_sent_at)
      )
    where id = p_shift;
  elsif shift.status <> 'closed' then
    insert into public.shift_claims (shift_id, company_id, member_id, clock_out_at, lat, lng)
    values (p_shift, p_company, person, ended, p_lat, p_lng)
    on conflict do nothing;
  end if;
  return 'true';
end $$;

grant execute on function public.crew_list, public.crew_clock_in, public.crew_clock_out to authenticated;
