create type public.shift_status as enum ('active', 'closed', 'closedByManager', 'autoClosed');
create type public.shift_flag as enum ('outsideSite', 'mockLocation', 'clockOff');
create type public.tracking_mode as enum (
  'background', 'foreground', 'refused', 'revoked', 'locationOff', 'loggedOut', 'noPhone'
);

create function private.shift_limit() returns interval
language sql immutable
return interval '16h';

create table public.shifts (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  member_id uuid not null,
  project_id uuid,
  scheduled_start timestamptz,
  work_date date not null,
  status public.shift_status not null default 'active',
  flags public.shift_flag[] not null default '{}',

  clock_in_at timestamptz not null,
  clock_in_lat private.latitude,
  clock_in_lng private.longitude,
  clock_in_acc real check (clock_in_acc >= 0),
  clock_in_received_at timestamptz not null default now(),
  selfie_path text,
  -- The foreman or manager who recorded it in the member's place.
  opened_by uuid,

  clock_out_at timestamptz,
  clock_out_lat private.latitude,
  clock_out_lng private.longitude,
  clock_out_received_at timestamptz,
  closed_by uuid,
  -- A manager has set or confirmed the end, so no phone moves it any more.
  end_reviewed boolean not null default false,
  -- It counts nowhere and blocks nothing. Only its history stays.
  voided boolean not null default false,
  -- Begun on a payroll's last day, after it was finalized. The next payroll pays for it.
  carried_over boolean not null default false,

  tracking public.tracking_mode not null,
  -- Only this phone records pings, so that a second one cannot bend the path.
  device_id uuid,
  pings_deleted boolean not null default false,

  unique (id, company_id),
  foreign key (member_id, company_id) references public.members (id, company_id),
  foreign key (opened_by, company_id) references public.members (id, company_id),
  foreign key (closed_by, company_id) references public.members (id, company_id),
  foreign key (project_id, company_id) references public.projects (id, company_id),
  constraint ends_after_start check (clock_out_at >= clock_in_at),
  constraint open_while_active check ((status = 'active') = (clock_out_at is null)),
  constraint closed_if_voided check (not voided or status <> 'active'),
  constraint own_shift_has_a_phone check (tracking <> 'noPhone' or opened_by is not null),
  -- An active shift has no end, so this also allows only one of those.
  constraint never_overlap exclude using gist (
    member_id with =, tstzrange(clock_in_at, clock_out_at) with &&
  ) where (not voided)
);
create index on public.shifts (company_id, work_date);
create index on public.shifts (company_id) where status = 'autoClosed' and not end_reviewed;
create index on public.shifts (member_id, work_date);
create index on public.shifts (project_id, work_date) include (member_id);
create index on public.shifts (company_id, work_date) where carried_over;
create index on public.shifts (company_id) where status = 'active';
create index on public.shifts (member_id) where status = 'active';
create index on public.shifts (member_id, clock_in_at) where not pings_deleted;
create index on public.shifts (selfie_path) where selfie_path is not null;

-- Clock events that came too late to stand by themselves, kept for a manager to judge: a clock-out
-- after the shift was closed, or anything from a deactivated member, whose shift may not exist.
create table public.shift_claims (
  shift_id uuid primary key,
  company_id uuid not null,
  member_id uuid not null,
  clock_in_at timestamptz,
  clock_out_at timestamptz,
  lat private.latitude,
  lng private.longitude,
  received_at timestamptz not null default now(),
  -- Null while it waits for a manager.
  settled_at timestamptz,
  settled_by uuid,
  accepted boolean,
  reason text check (length(reason) <= 2000),
  foreign key (member_id, company_id) references public.members (id, company_id),
  foreign key (settled_by, company_id) references public.members (id, company_id)
);
create index on public.shift_claims (company_id) where settled_at is null;

alter table public.shifts enable row level security;
alter table public.shift_claims enable row level security;
grant select on public.shifts, public.shift_claims to authenticated;

create policy "owners and managers read shifts" on public.shifts for select to authenticated
using (
  member_id = any (array(select private.my_member_ids()))
  or company_id = any (array(select private.companies_granting('map', 'attendance')))
);

create policy "owners and managers read claims" on public.shift_claims for select to authenticated
using (
  member_id = any (array(select private.my_member_ids()))
  or company_id = any (array(select private.companies_granting('attendance')))
);

create policy "a selfie is read with its shift" on storage.objects for select to authenticated
using (bucket_id = 'files' and exists (select from public.shifts where selfie_path = objects.name));

create policy "workers upload their own selfie" on storage.objects for insert to authenticated
with check (
  bucket_id = 'files' and exists (
    select from public.shifts
    where selfie_path = objects.name and member_id = any (array(select private.my_member_ids()))
  )
);

create function private.set_work_date() returns trigger
language plpgsql set search_path = '' as $$
begin
  select private.local_date(new.clock_in_at, timezone) into new.work_date
  from public.companies where id = new.company_id;
  return new;
end $$;

create trigger set_work_date before insert or update of clock_in_at on public.shifts
for each row execute function private.set_work_date();

create function private.with_flags(
  flags public.shift_flag[], outside_site boolean, mock_location boolean, clock_off boolean
) returns public.shift_flag[]
language sql immutable
return array_remove(array[
  case when outside_site or 'outsideSite' = any (flags) then 'outsideSite'::public.shift_flag end,
  case when mock_location or 'mockLocation' = any (flags) then 'mockLocation'::public.shift_flag end,
  case when clock_off or 'clockOff' = any (flags) then 'clockOff'::public.shift_flag end
], null);

-- Shifts as they stand now: one past the limit reads as auto-closed before anything has closed it.
create view private.recorded_shifts with (security_invoker) as
select
  s.*,
  case when due.expired then 'autoClosed' else s.status end as status_now,
  case when due.expired then s.clock_in_at + private.shift_limit() else s.clock_out_at end as ended_at
from public.shifts s,
lateral (select s.status = 'active' and s.clock_in_at <= now() - private.shift_limit() as expired) due;

-- Those of them that count.
create view private.shifts_now with (security_invoker) as
select * from private.recorded_shifts where not voided;

grant select on private.recorded_shifts, private.shifts_now to authenticated;
grant execute on function private.shift_limit to authenticated;

create function private.close_expired_shifts(members uuid[]) returns integer
language plpgsql set search_path = '' as $$
declare
  closed integer;
begin
  update public.shifts s set status = due.status_now, clock_out_at = due.ended_at
  from private.shifts_now due
  where due.id = s.id and due.member_id = any (members)
    and due.status = 'active' and due.status_now = 'autoClosed' and s.status = 'active';
  get diagnostics closed = row_count;
  return closed;
end $$;

-- The status of another of the member's shifts that shares this time, or null.
create function private.shift_in_the_way(member uuid, shift uuid, started timestamptz, ended timestamptz)
returns public.shift_status
language sql stable
return (
  select min(status) from public.shifts
  where member_id = member and id <> shift and not voided
    and tstzrange(clock_in_at, clock_out_at) && tstzrange(started, ended)
);

create function public.auto_close_shifts() returns json
language sql security definer set search_path = ''
return to_json(private.close_expired_shifts(
  array(select member_id from public.shifts where status = 'active')
));

grant execute on function public.auto_close_shifts to service_role;

create function public.close_shift(p_shift uuid) returns json
language plpgsql security definer set search_path = '' as $$
declare
  shift public.shifts;
  me public.members;
begin
  select * into shift from public.shifts where id = p_shift;
  me := private.me(shift.company_id, '{attendance}');
  if shift.member_id = me.id and me.role <> 'admin' then
    perform private.refuse('own_attendance');
  end if;

  perform private.close_expired_shifts(array[shift.member_id]);
  update public.shifts
  set status = 'closedByManager', closed_by = me.id,
    clock_out_at = greatest(date_trunc('milliseconds', now()), clock_in_at)
  where id = p_shift and status = 'active';
  return 'true';
end $$;

grant execute on function public.close_shift to authenticated;
