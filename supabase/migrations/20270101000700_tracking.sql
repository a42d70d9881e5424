create table public.tracking_consents (
  id uuid primary key,
  company_id uuid not null,
  member_id uuid not null,
  granted boolean not null,
  decided_at timestamptz not null,
  received_at timestamptz not null default now(),
  foreign key (member_id, company_id) references public.members (id, company_id)
);
create index on public.tracking_consents (member_id, received_at);

create table public.location_pings (
  shift_id uuid not null,
  -- The phone's own reading names the ping. A retry repeats it, whatever correction then applies.
  phone_ms bigint not null,
  company_id uuid not null,
  member_id uuid not null,
  recorded_at timestamptz not null,
  uploaded_at timestamptz not null default now(),
  lat private.latitude not null,
  lng private.longitude not null,
  acc real,
  primary key (shift_id, phone_ms),
  foreign key (shift_id, company_id) references public.shifts (id, company_id)
);

-- The newest ping of each active shift, so that the live map never searches the history.
create table public.live_positions (
  shift_id uuid primary key,
  company_id uuid not null,
  recorded_at timestamptz not null,
  lat private.latitude not null,
  lng private.longitude not null,
  acc real,
  moving boolean not null,
  battery smallint check (battery between 0 and 100),
  foreign key (shift_id, company_id) references public.shifts (id, company_id)
) with (fillfactor = 70);
create index on public.live_positions (company_id);

create table public.tracking_changes (
  shift_id uuid not null,
  phone_ms bigint not null,
  company_id uuid not null,
  changed_at timestamptz not null,
  mode public.tracking_mode not null check (mode <> 'noPhone'),
  primary key (shift_id, phone_ms, mode),
  foreign key (shift_id, company_id) references public.shifts (id, company_id)
);

alter table public.tracking_consents enable row level security;
alter table public.location_pings enable row level security;
alter table public.live_positions enable row level security;
alter table public.tracking_changes enable row level security;
grant select
on public.tracking_consents, public.location_pings, public.live_positions, public.tracking_changes
to authenticated;

create policy "owners and admins read consent" on public.tracking_consents for select to authenticated
using (
  member_id = any (array(select private.my_member_ids()))
  or company_id = any (array(select private.my_companies('{admin}')))
);

create policy "owners and managers read pings" on public.location_pings for select to authenticated
using (
  member_id = any (array(select private.my_member_ids()))
  or company_id = any (array(select private.companies_granting('map')))
);

create policy "managers read live positions" on public.live_positions for select to authenticated
using (company_id = any (array(select private.companies_granting('map'))));

create policy "changes are read with their shift" on public.tracking_changes for select to authenticated
using (exists (select from public.shifts where id = shift_id));

create function private.clock_tolerance() returns interval
language sql immutable
return interval '5 min';

-- A recorded time stands, unless the phone runs fast: then it moves back by that much.
create function private.corrected(phone_ms bigint, sent_ms bigint) returns timestamptz
language sql stable
return private.moment(least(phone_ms, sent_ms) - case
  when private.moment(coalesce(sent_ms, phone_ms)) > now() + private.clock_tolerance()
  then coalesce(sent_ms, phone_ms) - private.ms(now())
  else 0
end);

create function private.is_clock_off(sent_ms bigint) returns boolean
language sql stable
return coalesce(
  private.moment(sent_ms)
    not between now() - private.clock_tolerance() and now() + private.clock_tolerance(),
  true
);

-- By arrival, since the clock that dated an answer may have been wrong.
create function private.latest_consent(member uuid) returns public.tracking_consents
language sql stable
return (
  select c from public.tracking_consents c where member_id = member order by received_at desc limit 1
);

-- The caller's own shift, locked. Deactivated members pass, as their last sync hands in what is left.
create function private.lock_own_shift(shift_id uuid) returns public.shifts
language plpgsql set search_path = '' as $$
declare
  shift public.shifts;
begin
  select s.* into shift
  from public.shifts s join public.members m on m.id = s.member_id
  where s.id = shift_id and m.user_id = auth.uid()
  for no key update of s;
  if not found then
    perform private.refuse('shift_not_found');
  end if;
  return shift;
end $$;

-- Each ping is [at, lat, lng, accuracy, moving, battery]. Those outside the shift, or after
-- `until`, are left out.
create function private.store_pings(shift public.shifts, pings jsonb, sent_ms bigint, until timestamptz)
returns void
language plpgsql set search_path = '' as $$
begin
  with taken as (
    select * from (
      select
        (p->>0)::bigint as phone_ms, private.corrected((p->>0)::bigint, sent_ms) as recorded_at,
        (p->>1)::float8 as lat, (p->>2)::float8 as lng, (p->>3)::real as acc,
        coalesce((p->>4)::boolean, false) as moving, (p->>5)::smallint as battery
      from jsonb_array_elements(pings) p
    ) sent
    where recorded_at between shift.clock_in_at and least(shift.clock_out_at, until)
  ),
  stored as (
    insert into public.location_pings (shift_id, phone_ms, company_id, member_id, recorded_at, lat, lng, acc)
    select shift.id, phone_ms, shift.company_id, shift.member_id, recorded_at, lat, lng, acc from taken
    on conflict do nothing
  )
  insert into public.live_positions as live
  select shift.id, shift.company_id, recorded_at, lat, lng, acc, moving, battery
  from taken where shift.status = 'active' order by recorded_at desc limit 1
  on conflict (shift_id) do update
  set recorded_at = excluded.recorded_at, lat = excluded.lat, lng = excluded.lng,
    acc = excluded.acc, moving = excluded.moving, battery = excluded.battery
  where excluded.recorded_at > live.recorded_at;
end $$;

create function public.record_pings(
  p_shift uuid, p_pings jsonb, p_sent_at bigint,
  p_mocked boolean default false, p_clock_changed boolean default false
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  shift public.shifts := private.lock_own_shift(p_shift);
  consent public.tracking_consents := private.latest_consent(shift.member_id);
  new_flags public.shift_flag[] :=
    private.with_flags(shift.flags, false, p_mocked, p_clock_changed or private.is_clock_off(p_sent_at));
begin
  if jsonb_array_length(p_pings) > 1000 then
    perform private.refuse('too_large');
  end if;
  if consent.id is null or shift.pings_deleted then
    return 'true';
  end if;

  perform private.store_pings(shift, p_pings, p_sent_at, least(
    shift.clock_in_at + private.shift_limit(),
    case when not consent.granted then consent.decided_at end
  ));
  if new_flags <> shift.flags then
    update public.shifts set flags = new_flags where id = shift.id;
  end if;
  return 'true';
end $$;

create function public.report_tracking(
  p_shift uuid, p_mode public.tracking_mode, p_device uuid, p_at bigint, p_sent_at bigint
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  shift public.shifts := private.lock_own_shift(p_shift);
  changed timestamptz := greatest(private.corrected(p_at, p_sent_at), shift.clock_in_at);
begin
  insert into public.tracking_changes
  select shift.id, p_at, shift.company_id, changed, p_mode
  where changed <= coalesce(shift.clock_out_at, 'infinity')
  on conflict do nothing;
  if found then
    update public.shifts set tracking = p_mode, device_id = p_device where id = shift.id;
  end if;
  return 'true';
end $$;

create function public.record_consent(
  p_id uuid, p_company uuid, p_granted boolean, p_at bigint, p_sent_at bigint
) returns json
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.tracking_consents (id, company_id, member_id, granted, decided_at)
  values (p_id, p_company, (private.me(p_company)).id, p_granted, private.corrected(p_at, p_sent_at))
  on conflict do nothing;
  return 'true';
end $$;

grant execute on function public.record_pings, public.report_tracking, public.record_consent
to authenticated;

-- However a shift ends or shrinks, no position outside it is kept.
create function private.trim_pings() returns trigger
language plpgsql set search_path = '' as $$
begin
  delete from public.live_positions where shift_id = new.id and new.status <> 'active';
  delete from public.tracking_changes where shift_id = new.id and changed_at > new.clock_out_at;
  delete from public.location_pings
  where shift_id = new.id and (recorded_at < new.clock_in_at or recorded_at > new.clock_out_at);
  return null;
end $$;

create trigger trim_pings after update of clock_in_at, clock_out_at on public.shifts
for each row execute function private.trim_pings();

-- A shift's pings go together, so that no half of a path is ever shown as the whole.
create function private.delete_old_pings(members uuid[]) returns void
language plpgsql set search_path = '' as $$
begin
  with expired as (
    update public.shifts s set pings_deleted = true
    from public.companies c
    where c.id = s.company_id and s.member_id = any (members) and not s.pings_deleted
      and s.clock_in_at < now() - make_interval(days => c.ping_retention_days)
    returning s.id
  )
  delete from public.location_pings where shift_id = any (array(select id from expired));
end $$;
