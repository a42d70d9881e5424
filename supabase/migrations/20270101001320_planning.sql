create type public.clash_choice as enum ('skip', 'replace', 'keep');

-- A slot is [project, date, start, end, people], and leave is [person, date, kind]. Both name
-- people by their place in `people`.
create function public.schedule_week(p_company uuid, p_from date) returns json
language plpgsql stable security definer set search_path = '' set jit = off as $$
begin
  perform private.me(p_company, '{schedule}');
  return (
    with people as (
      select id, name, (row_number() over (order by lower(name), id) - 1)::integer as place
      from public.members where company_id = p_company and active
    ),
    slots as (
      select a.project_id, a.work_date, a.starts_at, a.ends_at, array_agg(people.place) as places
      from public.assignments a join people on people.id = a.member_id
      where a.company_id = p_company and a.work_date between p_from and p_from + 6
      group by a.project_id, a.work_date, a.starts_at, a.ends_at
    )
    select json_build_object(
      'workingDays', (select working_days from public.companies where id = p_company),
      'people', (select json_agg(json_build_array(id, name) order by place) from people),
      'projects', (
        select coalesce(json_agg(json_build_object('id', id, 'name', name, 'isOpen', status <> 'done') order by name), '[]')
        from public.projects
        where company_id = p_company and (status <> 'done' or id in (select project_id from slots))
      ),
      'slots', (
        select coalesce(json_agg(json_build_array(
          project_id, work_date, private.ms(starts_at), private.ms(ends_at), places
        ) order by starts_at), '[]')
        from slots
      ),
      'leave', (
        select coalesce(json_agg(json_build_array(people.place, away.day, away.kind)), '[]')
        from private.leave_days(p_company, p_from, p_from + 6) away join people on people.id = away.member_id
      )
    )
  );
end $$;

-- One plan of a company is saved at a time, so that two at once see each other's clashes.
create function private.begin_planning(company uuid) returns public.timezone
language plpgsql set search_path = '' as $$
begin
  perform private.me(company, '{schedule}');
  perform pg_advisory_xact_lock(hashtextextended('schedule' || company, 0));
  return (select timezone from public.companies where id = company);
end $$;

create function private.tell_of_new_schedule(people uuid[], first_day date, last_day date) returns void
language plpgsql set search_path = '' as $$
declare
  dates text := concat_ws('–', to_char(nullif(first_day, last_day), 'DD/MM'), to_char(last_day, 'DD/MM/YYYY'));
begin
  perform private.notify(
    m.id, private.in_words('Your schedule changed', 'Jadwal Anda berubah'),
    private.in_words(dates || '. Home shows your coming days.', dates || '. Lihat jadwal berikutnya di Beranda.')
  )
  from public.members m join public.companies c on c.id = m.company_id
  where m.id = any (people) and m.user_id <> auth.uid() and last_day >= private.local_date(now(), c.timezone);
end $$;

create function private.is_on_leave(member uuid, day date) returns boolean
language sql stable
return exists (
  select from public.leave_requests
  where member_id = member and status = 'approved' and day between from_date and to_date
);

-- No assignment lasts longer than a day, which bounds the search.
create function private.assignments_during(member uuid, started timestamptz, ended timestamptz)
returns setof public.assignments
language sql stable as $$
  select * from public.assignments
  where member_id = member and ends_at > started and ends_at <= ended + interval '24h' and starts_at < ended
$$;

-- An end that is earlier than the start lies on the next day. Where the plan meets other work or
-- leave and `p_on_clash` does not say what to do, nothing is saved and the clashes are returned.
create function public.assign(
  p_company uuid, p_members jsonb, p_project uuid, p_days jsonb, p_start time, p_end time,
  p_on_clash public.clash_choice default null
) returns json
language plpgsql security definer set search_path = '' set jit = off as $$
declare
  zone public.timezone := private.begin_planning(p_company);
  people uuid[] := array(select distinct jsonb_array_elements_text(p_members));
  days date[] := array(select distinct jsonb_array_elements_text(p_days));
  changed uuid[];
  outcome json;
begin
  if cardinality(days) > 62 then
    perform private.refuse('too_large');
  elsif not exists (select from public.projects where id = p_project and company_id = p_company and status <> 'done') then
    perform private.refuse('project_not_plannable');
  elsif cardinality(people) <> (
    select count(*) from public.members where id = any (people) and company_id = p_company and active
  ) then
    perform private.refuse('person_not_plannable');
  end if;

  with wanted as (
    select member, day, span.*, other.ids as overlapped, private.is_on_leave(member, day) as is_away
    from unnest(people) member, unnest(days) day,
    lateral (
      select private.day_start(day, zone) + p_start as starts_at,
        private.day_start(day + (p_end < p_start)::integer, zone) + p_end as ends_at
    ) span,
    lateral (
      select array_agg(a.id) as ids,
        bool_or((a.project_id, a.starts_at, a.ends_at) = (p_project, span.starts_at, span.ends_at)) as has_this
      from private.assignments_during(member, span.starts_at, span.ends_at) a
    ) other
    where other.has_this is not true
  ),
  undecided as (select * from wanted where p_on_clash is null and (is_away or overlapped is not null)),
  chosen as (
    select * from wanted
    where not exists (select from undecided)
      and (p_on_clash = 'keep' or not is_away and (overlapped is null or p_on_clash = 'replace'))
  ),
  replaced as (
    delete from public.assignments
    where p_on_clash = 'replace' and id = any (array(select unnest(overlapped) from chosen))
  ),
  added as (
    insert into public.assignments (company_id, member_id, project_id, work_date, starts_at, ends_at)
    select p_company, member, p_project, day, starts_at, ends_at from chosen
    returning member_id
  )
  select json_build_object('clashes', coalesce(json_agg(clash order by lower(clash.name)), '[]')),
    array(select distinct member_id from added)
  into outcome, changed
  from (
    select m.id, m.name, array_agg(day order by day) as days, bool_or(is_away) as "isAway",
      bool_or(overlapped is not null) as "isBooked"
    from undecided join public.members m on m.id = member group by m.id
  ) clash;
  perform private.tell_of_new_schedule(changed, min(day), max(day)) from unnest(days) day;
  return outcome;
end $$;

-- Repeats the week before `p_from`. It leaves out days that have passed, people who have left,
-- finished projects, and whatever would clash.
create function public.copy_week(p_company uuid, p_from date) returns json
language plpgsql security definer set search_path = '' set jit = off as $$
declare
  today date := private.local_date(now(), private.begin_planning(p_company));
  week constant interval := '168h';
  changed uuid[];
  outcome json;
begin
  with source as (
    select * from public.assignments where company_id = p_company and work_date between p_from - 7 and p_from - 1
  ),
  added as (
    insert into public.assignments (company_id, member_id, project_id, work_date, starts_at, ends_at)
    select p_company, a.member_id, a.project_id, a.work_date + 7, a.starts_at + week, a.ends_at + week
    from source a
    join public.members m on m.id = a.member_id and m.active
    join public.projects p on p.id = a.project_id and p.status <> 'done'
    where a.work_date + 7 >= today and not private.is_on_leave(a.member_id, a.work_date + 7)
      and not exists (select from private.assignments_during(a.member_id, a.starts_at + week, a.ends_at + week))
    returning member_id
  )
  select json_build_object('added', count(*), 'skipped', (select count(*) from source) - count(*)),
    array_agg(distinct member_id)
  into outcome, changed
  from added;
  perform private.tell_of_new_schedule(changed, greatest(p_from, today), p_from + 6);
  return outcome;
end $$;

-- Clears people's days, or only one slot in them.
create function public.unassign(
  p_company uuid, p_members jsonb, p_from date, p_to date,
  p_project uuid default null, p_starts_at bigint default null, p_ends_at bigint default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  changed uuid[];
begin
  perform private.begin_planning(p_company);
  with removed as (
    delete from public.assignments
    where company_id = p_company and work_date between p_from and p_to
      and member_id in (select jsonb_array_elements_text(p_members)::uuid)
      and (
        p_project is null
        or (project_id, private.ms(starts_at), private.ms(ends_at)) = (p_project, p_starts_at, p_ends_at)
      )
    returning member_id
  )
  select array_agg(distinct member_id) into changed from removed;
  perform private.tell_of_new_schedule(changed, p_from, p_to);
  return 'true';
end $$;

grant execute on function public.schedule_week, public.assign, public.copy_week, public.unassign to authenticated;
