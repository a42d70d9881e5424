create function public.company_settings(p_company uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  perform private.me(p_company);
  return (
    select json_build_object(
      'name', name, 'npwp', npwp, 'timezone', timezone, 'workingDays', working_days,
      'unpaidBreakMinutes', unpaid_break_minutes, 'approvalThreshold', approval_threshold,
      'pingRetentionDays', ping_retention_days
    )
    from public.companies where id = p_company
  );
end $$;

create function public.update_company(
  p_company uuid, p_name text, p_timezone public.timezone, p_working_days jsonb,
  p_approval_threshold bigint, p_retention_days integer,
  p_npwp text default null, p_break_minutes integer default null
) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.admin_for(auth.uid(), p_company);
  update public.companies
  set name = p_name, npwp = p_npwp, timezone = p_timezone,
    working_days = array(select distinct jsonb_array_elements_text(p_working_days)::smallint order by 1),
    unpaid_break_minutes = p_break_minutes, approval_threshold = p_approval_threshold,
    ping_retention_days = p_retention_days
  where id = p_company;
  return 'true';
end $$;

create function public.choose_break(p_company uuid, p_minutes integer) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.admin_for(auth.uid(), p_company);
  update public.companies set unpaid_break_minutes = p_minutes where id = p_company;
  return 'true';
end $$;

-- Which of a new company's first steps are done.
create function public.company_set_up(p_company uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.members := private.admin_for(auth.uid(), p_company);
begin
  return json_build_object(
    'break', (select unpaid_break_minutes is not null from public.companies where id = p_company),
    'project', not 'projectsManage' = any (me.permissions)
      or exists (select from public.projects where company_id = p_company),
    'crew', exists (select from public.members where company_id = p_company and id <> me.id),
    'wages', not 'payroll' = any (me.permissions) or (
      exists (select from public.wages where company_id = p_company) and not exists (
        select from public.members m
        where company_id = p_company and active and role = 'worker'
          and not exists (select from public.wages where member_id = m.id)
      )
    )
  );
end $$;

grant execute on function
  public.company_settings, public.update_company, public.choose_break, public.company_set_up
to authenticated;
