-- Each of the crew is [shift, name, project, clock-in, tracking, flagged, ping time, lat, lng,
-- accuracy, moving, battery]: managers poll this on mobile data.
create function public.live_map(p_company uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  perform private.me(p_company, '{map}');
  return (
    with crew as (
      select s.project_id, json_build_array(
        s.id, m.name, s.project_id, private.ms(s.clock_in_at), s.tracking, s.flags <> '{}',
        private.ms(p.recorded_at), p.lat, p.lng, p.acc, p.moving, p.battery
      ) as line
      from private.shifts_now s
      join public.members m on m.id = s.member_id and m.company_id = p_company
      left join public.live_positions p on p.shift_id = s.id and p.company_id = p_company
      where s.company_id = p_company and s.status = 'active' and s.status_now = 'active'
    )
    select json_build_object(
      'now', private.ms(now()),
      'crew', (select coalesce(json_agg(line), '[]') from crew),
      'projects', (
        select coalesce(json_agg(place order by name), '[]') from private.project_places
        where company_id = p_company and (status = 'active' or id in (select project_id from crew))
      )
    )
  );
end $$;

-- One JSON value, since the API cuts a list of rows at 1,000.
create function public.shift_story(p_shift uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  story json;
begin
  select json_build_object(
    'now', private.ms(now()),
    'id', s.id,
    'member', json_build_object('id', m.id, 'name', m.name, 'phone', contact.phone),
    'project', (select place from private.project_places where id = s.project_id),
    'status', s.status_now,
    'flags', s.flags,
    'tracking', s.tracking,
    'selfiePath', s.selfie_path,
    'clockInAt', private.ms(s.clock_in_at),
    'clockInReceivedAt', private.ms(s.clock_in_received_at),
    'clockInPlace', case when s.clock_in_lat is not null then
      json_build_object('lat', s.clock_in_lat, 'lng', s.clock_in_lng)
    end,
    'clockOutAt', private.ms(s.ended_at),
    'clockOutPlace', case when num_nulls(s.clock_out_lat, s.clock_out_lng) = 0 then
      json_build_object('lat', s.clock_out_lat, 'lng', s.clock_out_lng)
    end,
    'closedBy', (select name from public.members where id = s.closed_by),
    'openedBy', (select name from public.members where id = s.opened_by),
    'voided', s.voided,
    'isPaid', private.is_paid(s.company_id, s.work_date, s.carried_over),
    'endReviewed', s.end_reviewed,
    'claimedClockOutAt', (
      select private.ms(clock_out_at) from public.shift_claims where shift_id = s.id and settled_at is null
    ),
    'edits', (
      select coalesce(json_agg(json_build_object(
        'id', e.id, 'kind', e.kind, 'by', editor.name, 'at', private.ms(e.edited_at),
        'reason', e.reason, 'before', e.before, 'after', e.after
      ) order by e.edited_at desc), '[]')
      from public.shift_edits e join public.members editor on editor.id = e.edited_by
      where e.shift_id = s.id
    ),
    'pathAccess', case
      when s.pings_deleted then 'deleted'
      when m.user_id = auth.uid() or s.company_id in (select private.companies_granting('map')) then 'shown'
      else 'hidden'
    end,
    'trackingChanges', (
      select coalesce(json_agg(
        json_build_object('at', private.ms(changed_at), 'mode', mode) order by changed_at
      ), '[]')
      from public.tracking_changes where shift_id = s.id
    ),
    'pings', (
      select coalesce(json_agg(
        json_build_array(private.ms(recorded_at), lat, lng, acc) order by recorded_at
      ), '[]')
      from public.location_pings where shift_id = s.id
    )
  ) into story
  from private.recorded_shifts s
  join public.members m on m.id = s.member_id
  left join public.member_contacts contact on contact.member_id = m.id
  where s.id = p_shift;

  if not found then
    perform private.refuse('shift_not_found');
  end if;
  return story;
end $$;

create function public.shift_history(
  p_member uuid, p_from date, p_to date, p_with_voided boolean default false
) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (
    select coalesce(json_agg(json_build_object(
      'id', s.id, 'date', s.work_date, 'project', p.name, 'status', s.status_now, 'flags', s.flags,
      'clockInAt', private.ms(s.clock_in_at), 'clockOutAt', private.ms(s.ended_at),
      'voided', s.voided, 'edited', (select count(*) > 0 from public.shift_edits where shift_id = s.id)
    ) order by s.clock_in_at desc), '[]')
    from private.recorded_shifts s left join public.projects p on p.id = s.project_id
    where s.member_id = p_member and s.work_date between p_from and p_to and (p_with_voided or not s.voided)
  );
end $$;

grant execute on function public.live_map, public.shift_story, public.shift_history to authenticated;
