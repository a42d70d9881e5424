create type public.project_status as enum ('planned', 'active', 'done');

create table public.projects (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references public.companies,
  name text not null check (length(btrim(name)) between 1 and 100),
  client text check (length(client) <= 100),
  status public.project_status not null default 'active',
  budget bigint not null default 0 check (budget >= 0),
  site_lat private.latitude,
  site_lng private.longitude,
  site_radius_m integer check (site_radius_m between 20 and 20000),
  created_at timestamptz not null default now(),
  unique (id, company_id),
  check (num_nulls(site_lat, site_lng, site_radius_m) in (0, 3))
);
create index on public.projects (company_id);

create table public.project_members (
  project_id uuid not null,
  member_id uuid not null,
  company_id uuid not null,
  primary key (project_id, member_id),
  foreign key (project_id, company_id) references public.projects (id, company_id),
  foreign key (member_id, company_id) references public.members (id, company_id)
);
create index on public.project_members (member_id);

alter table public.projects enable row level security;
alter table public.project_members enable row level security;

-- Any member may need a project's name and site for a shift. Its client and budget are left out.
grant select (id, company_id, name, status, site_lat, site_lng, site_radius_m)
on public.projects to authenticated;
grant select on public.project_members to authenticated;

create policy "members read their company's projects" on public.projects for select to authenticated
using (company_id = any (array(select private.my_companies())));

create policy "members read project teams" on public.project_members for select to authenticated
using (company_id = any (array(select private.my_companies())));

-- A project as the clock and the maps show it.
create view private.project_places with (security_invoker) as
select id, company_id, name, status, json_build_object(
  'id', id,
  'name', name,
  'site', case when site_lat is not null then
    json_build_object('lat', site_lat, 'lng', site_lng, 'radiusM', site_radius_m)
  end
) as place
from public.projects;

grant select on private.project_places to authenticated;

-- Haversine on the sphere that the app measures with. False without a site or a position.
create function private.is_outside_site(project uuid, lat float8, lng float8) returns boolean
language sql stable
return exists (
  select from public.projects
  where id = project and site_radius_m < 2 * 6378137 * asin(sqrt(
    sind((lat - site_lat) / 2) ^ 2 + cosd(lat) * cosd(site_lat) * sind((lng - site_lng) / 2) ^ 2
  ))
);
