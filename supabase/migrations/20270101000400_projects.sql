create type public.project_status as enum ('planned', 'active', 'done');

create table public.projects (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references public.companies,
  name text not null check (length(btrim(name)) between 1 and 100),
  client text check (length(client) <= 100),
  status public.project_status not null default 'active',
  budget bigint not null default 0 check (budget between 0 and 999999999999),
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

-- Creates a project, or changes it.
create function public.save_project(
  p_id uuid, p_company uuid, p_name text, p_client text, p_status public.project_status,
  p_budget bigint, p_team jsonb, p_site jsonb default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  team uuid[] := array(select jsonb_array_elements_text(p_team));
begin
  perform private.me(p_company, '{projectsManage}');

  insert into public.projects (id, company_id, name) values (p_id, p_company, p_name) on conflict do nothing;
  update public.projects set
    name = p_name, client = nullif(p_client, ''), status = p_status, budget = p_budget,
    site_lat = (p_site ->> 'lat')::float8, site_lng = (p_site ->> 'lng')::float8,
    site_radius_m = (p_site ->> 'radiusM')::integer
  where id = p_id and company_id = p_company;
  if not found then
    perform private.refuse('forbidden');
  end if;

  delete from public.project_members where project_id = p_id and member_id <> all (team);
  insert into public.project_members (project_id, member_id, company_id)
  select p_id, unnest(team), p_company
  on conflict do nothing;
  return 'true';
end $$;

-- Who can be put on a team or given a task, starting with the project's own team.
create function public.project_people(p_company uuid, p_project uuid default null) returns json
language plpgsql stable security definer set search_path = '' as $$
begin
  perform private.me(p_company, '{projectsManage}');
  return (
    select coalesce(json_agg(
      json_build_object('id', m.id, 'name', m.name, 'role', m.role, 'onTeam', team.member_id is not null)
      order by team.member_id is null, lower(m.name)
    ), '[]')
    from public.members m
    left join public.project_members team on team.member_id = m.id and team.project_id = p_project
    where m.company_id = p_company and m.active
  );
end $$;

grant execute on function public.save_project, public.project_people to authenticated;
