-- Done weight over all weight, in percent. It reads 100 only when everything is done.
create function private.project_progress(project uuid, today date) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (
    select json_build_object(
      'percent', case when done = 0 then 0 when done = tasks then 100 else least(99, round(100.0 * done_weight / weight)) end,
      'tasks', tasks, 'done', done, 'overdue', overdue
    )
    from (
      select coalesce(sum(task_count), 0) as tasks, sum(total_weight) as weight,
        coalesce(sum(done_count), 0) as done, sum(done_weight) as done_weight,
        (select count(*) from public.tasks where project_id = project and status <> 'done' and due_date < today) as overdue
      from private.task_totals where project_id = project
    ) sums
  );
end $$;

-- One line for each part of the cost. A part that the member may not see gives no row.
create function private.project_cost_parts(me public.members, project uuid)
returns table (part text, amount bigint)
language plpgsql stable set search_path = '' as $$
begin
  return query select 'materials', private.material_cost(project);
  return query select 'expenses', private.expense_cost(project);
  if me.permissions && '{payroll,finance}' then
    return query select 'labour', private.labour_cost(me.company_id, project);
  end if;
end $$;

create function private.project_cost(me public.members, project public.projects) returns json
language plpgsql stable set search_path = '' as $$
begin
  return case when 'projectsManage' = any (me.permissions) then (
    select json_build_object('budget', project.budget, 'total', sum(amount), 'parts', json_agg(parts))
    from private.project_cost_parts(me, project.id) parts
  ) end;
end $$;

create function private.project_card(project public.projects, today date) returns jsonb
language sql stable
return jsonb_build_object(
  'id', project.id, 'name', project.name, 'client', project.client, 'status', project.status,
  'progress', private.project_progress(project.id, today)
);

-- Finished projects are read apart from the others, since only they pile up.
create function public.project_cards(p_company uuid, p_done boolean) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company, '{projects,projectsManage}');
  today date := private.company_today(p_company);
begin
  return (
    select coalesce(json_agg(private.project_card(p, today) order by p.status desc, lower(p.name)), '[]')
    from public.projects p
    where p.id = any (array(select private.projects_of(me))) and (p.status = 'done') = p_done
  );
end $$;

create function public.project_detail(p_company uuid, p_project uuid, p_most integer) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.members := private.me_on_project(p_company, p_project);
begin
  return (
    select json_build_object(
      'card', private.project_card(p, private.local_date(now(), c.timezone)),
      'site', (select place -> 'site' from private.project_places where id = p.id),
      'cost', private.project_cost(me, p),
      'team', (
        select coalesce(json_agg(json_build_object('id', m.id, 'name', m.name, 'role', m.role) order by m.role, lower(m.name)), '[]')
        from public.project_members team join public.members m on m.id = team.member_id
        where team.project_id = p.id and m.active
      ),
      'usage', private.material_usage(p.id, null),
      'tasks', private.project_tasks(p.id, '', p_most),
      'reports', private.project_reports(p.id, '', p_most),
      'photos', private.project_photos(p.id, p_most),
      'documents', private.project_documents(p.id, '', p_most)
    )
    from public.projects p join public.companies c on c.id = p.company_id
    where p.id = p_project
  );
end $$;

create function public.task_detail(p_company uuid, p_task uuid, p_most integer) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  task public.tasks := private.task_for(private.me(p_company), p_task);
begin
  return json_build_object(
    'task', (select line from private.task_lines where id = p_task),
    'project', (select json_build_object('id', id, 'name', name) from public.projects where id = task.project_id),
    'maySetStatus', private.may_set_status(private.me(p_company), task),
    'notes', private.task_notes(task.project_id, p_task, p_most),
    'usage', private.material_usage(task.project_id, p_task)
  );
end $$;

grant execute on function public.project_cards, public.project_detail, public.task_detail to authenticated;
