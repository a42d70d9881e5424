create type public.timezone as enum ('WIB', 'WITA', 'WIT');
create type public.member_role as enum ('admin', 'manager', 'worker');
create type public.permission as enum (
  'clock', 'crewClock', 'map', 'attendance', 'schedule', 'leaveApprove',
  'projects', 'projectsManage', 'stockUse', 'stockManage', 'stockAdjust', 'purchases',
  'expenses', 'expenseApprove', 'advances', 'advanceApprove', 'finance', 'payroll', 'assistant'
);

create table public.companies (
  id uuid primary key default gen_random_uuid(),
  name text not null check (length(btrim(name)) between 1 and 100),
  npwp text check (npwp ~ '^\d{15,16}$'),
  timezone public.timezone not null,
  currency text not null default 'IDR' check (currency = 'IDR'),
  -- ISO weekdays, Monday being 1.
  working_days smallint[] not null default '{1,2,3,4,5,6}' check (working_days <@ '{1,2,3,4,5,6,7}'),
  -- Null until the admin has chosen, which counts as none.
  unpaid_break_minutes integer check (unpaid_break_minutes between 0 and 240),
  approval_threshold bigint not null default 1000000 check (approval_threshold >= 0),
  ping_retention_days integer not null default 90 check (ping_retention_days between 7 and 365),
  created_at timestamptz not null default now()
);

create table public.members (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references public.companies,
  user_id uuid references auth.users on delete set null,
  name text not null check (length(btrim(name)) between 1 and 100),
  role public.member_role not null,
  permissions public.permission[] not null,
  deactivated_at timestamptz,
  active boolean not null generated always as (deactivated_at is null) stored,
  -- The row outlives the person, so that their hours and amounts still add up.
  deleted_at timestamptz check (deleted_at is null or deactivated_at is not null),
  created_at timestamptz not null default now(),
  unique (id, company_id),
  unique (user_id, company_id),
  constraint workers_watch_nobody check (
    role <> 'worker' or not permissions && '{map,attendance,schedule,leaveApprove,advanceApprove,finance,payroll}'
  )
);
create index on public.members (company_id);

-- Apart from the member, because colleagues see each other's names but not how to reach them.
create table public.member_contacts (
  member_id uuid primary key,
  company_id uuid not null,
  email text check (email = lower(email) and length(email) <= 254),
  phone text check (phone ~ '^\+62\d{8,13}$'),
  foreign key (member_id, company_id) references public.members (id, company_id)
);
create index on public.member_contacts (company_id);

create function private.utc_offset(zone public.timezone) returns interval
language sql immutable
return case zone when 'WIB' then interval '7h' when 'WITA' then interval '8h' else interval '9h' end;

create function private.local_date(moment timestamptz, zone public.timezone) returns date
language sql immutable
return (moment at time zone private.utc_offset(zone))::date;

create function private.day_start(day date, zone public.timezone) returns timestamptz
language sql immutable
return day::timestamp at time zone private.utc_offset(zone);

create function private.company_today(company uuid) returns date
language sql stable
return (select private.local_date(now(), timezone) from public.companies where id = company);

-- Policies call these as `= any (array(select …))`, which runs once a query instead of once a row.
create function private.my_member_ids() returns setof uuid
language plpgsql stable security definer set search_path = '' as $$
begin
  return query select id from public.members where user_id = auth.uid() and active;
end $$;

create function private.my_companies(roles public.member_role[] default null) returns setof uuid
language plpgsql stable security definer set search_path = '' as $$
begin
  return query select company_id from public.members
  where user_id = auth.uid() and active and (roles is null or role = any (roles));
end $$;

create function private.companies_granting(variadic any_of public.permission[]) returns setof uuid
language plpgsql stable security definer set search_path = '' as $$
begin
  return query select company_id from public.members
  where user_id = auth.uid() and active and permissions && any_of;
end $$;

-- The member that a login acts as in a company. Refuses unless it holds one of the permissions.
create function private.member_for(login uuid, company uuid, any_of public.permission[] default null)
returns public.members
language plpgsql stable set search_path = '' as $$
declare
  actor public.members;
begin
  select * into actor from public.members where user_id = login and company_id = company and active;
  if not found or not coalesce(actor.permissions && any_of, true) then
    perform private.refuse('forbidden');
  end if;
  return actor;
end $$;

create function private.me(company uuid, any_of public.permission[] default null)
returns public.members
language plpgsql stable security definer set search_path = '' as $$
begin
  return private.member_for(auth.uid(), company, any_of);
end $$;

grant execute on function
  private.utc_offset, private.local_date, private.day_start, private.company_today,
  private.my_member_ids, private.my_companies, private.companies_granting, private.me
to authenticated;

alter table public.companies enable row level security;
alter table public.members enable row level security;
alter table public.member_contacts enable row level security;
grant select on public.companies, public.members, public.member_contacts to authenticated;

create policy "members read their company" on public.companies for select to authenticated
using (id = any (array(select private.my_companies())));

create policy "members read their colleagues" on public.members for select to authenticated
using (company_id = any (array(select private.my_companies())));

create policy "owners and managers read contacts" on public.member_contacts for select to authenticated
using (
  member_id = any (array(select private.my_member_ids()))
  or company_id = any (array(select private.my_companies('{admin,manager}')))
);

create function public.create_company(
  p_id uuid, p_name text, p_timezone public.timezone, p_admin_name text, p_npwp text default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  admin_id uuid;
begin
  insert into public.companies (id, name, npwp, timezone)
  values (p_id, p_name, p_npwp, p_timezone)
  on conflict (id) do nothing;
  if not found then
    perform private.me(p_id);
    return 'true';
  end if;

  insert into public.members (company_id, user_id, name, role, permissions)
  values (p_id, auth.uid(), p_admin_name, 'admin', enum_range(null::public.permission))
  returning id into admin_id;

  insert into public.member_contacts (member_id, company_id, email)
  select admin_id, p_id, lower(email) from auth.users where id = auth.uid();
  return 'true';
end $$;

create function public.update_profile(p_company uuid, p_name text, p_phone text default null)
returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company);
begin
  update public.members set name = p_name where id = me.id;
  update public.member_contacts set phone = p_phone where member_id = me.id;
  return 'true';
end $$;

grant execute on function public.create_company, public.update_profile to authenticated;

-- Anyone can register another person's address with a password. It must not outlive the moment
-- when the real owner confirms that address with a mailed code.
create function private.forget_unproven_password() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.encrypted_password := '';
  return new;
end $$;

create trigger forget_unproven_password before update on auth.users for each row
when (
  old.email_confirmed_at is null and new.email_confirmed_at is not null
  and old.confirmation_sent_at is not null and new.encrypted_password = old.encrypted_password
)
execute function private.forget_unproven_password();
