-- Task counts and weights by project. A trigger maintains them, so that progress does not read finished tasks.
create table private.task_totals (
  project_id uuid primary key,
  company_id uuid not null,
  task_count integer not null,
  total_weight integer not null,
  done_count integer not null,
  done_weight integer not null,
  foreign key (project_id, company_id) references public.projects (id, company_id)
);

-- `sign` is 1 to add the task to its project's totals, and -1 to remove it.
create function private.add_to_task_totals(task public.tasks, sign integer) returns void
language sql set search_path = '' as $$
  insert into private.task_totals as totals
  select task.project_id, task.company_id, sign, sign * task.weight, done_sign, done_sign * task.weight
  from (select case when task.status = 'done' then sign else 0 end as done_sign) done
  on conflict (project_id) do update set
    task_count = totals.task_count + excluded.task_count, total_weight = totals.total_weight + excluded.total_weight,
    done_count = totals.done_count + excluded.done_count, done_weight = totals.done_weight + excluded.done_weight
$$;

create function private.update_task_totals() returns trigger
language plpgsql set search_path = '' as $$
begin
  if tg_op <> 'INSERT' then
    perform private.add_to_task_totals(old, -1);
  end if;
  if tg_op <> 'DELETE' then
    perform private.add_to_task_totals(new, 1);
  end if;
  return null;
end $$;

create trigger update_task_totals after insert or delete or update of project_id, status, weight on public.tasks
for each row execute function private.update_task_totals();
