-- What people write on a project: a note on a task, or the site report of a day.
create table public.project_notes (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  project_id uuid not null,
  task_id uuid,
  report_date date,
  author_id uuid not null,
  -- Empty when a task's note is only photos.
  text text not null check (length(text) <= 2000),
  written_at timestamptz not null default now(),
  foreign key (project_id, company_id) references public.projects (id, company_id),
  foreign key (task_id, company_id) references public.tasks (id, company_id),
  foreign key (author_id, company_id) references public.members (id, company_id),
  check (num_nonnulls(task_id, report_date) = 1),
  check (report_date is null or btrim(text) <> '')
);
create index on public.project_notes (project_id, written_at);
create index on public.project_notes (project_id, report_date, written_at) where report_date is not null;
create index on public.project_notes using gin (lower(text) extensions.gin_trgm_ops) where report_date is not null;
create index on public.project_notes (task_id, written_at) where task_id is not null;

alter table public.project_notes enable row level security;
grant select on public.project_notes to authenticated;

create policy "a project's people read its notes" on public.project_notes for select to authenticated
using (project_id = any (array(select private.my_projects())));

create function public.add_note(
  p_id uuid, p_company uuid, p_project uuid, p_text text, p_age_ms bigint,
  p_task uuid default null, p_report_date date default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company);
begin
  if exists (select from public.project_notes where id = p_id and author_id = me.id) then
    return 'true';
  end if;

  perform private.me_on_project(p_company, p_project);
  if p_task is not null and not exists (select from public.tasks where id = p_task and project_id = p_project) then
    perform private.refuse('task_gone');
  elsif p_report_date > private.company_today(p_company) then
    perform private.refuse('report_in_future');
  end if;

  insert into public.project_notes (id, company_id, project_id, task_id, report_date, author_id, text, written_at)
  values (p_id, p_company, p_project, p_task, p_report_date, me.id, p_text, private.ago(p_age_ms))
  on conflict (id) do nothing;
  return 'true';
end $$;

-- Comes after its files have left the bucket.
create function public.delete_note(p_company uuid, p_id uuid) returns json
language plpgsql security definer set search_path = '' as $$
declare
  note public.project_notes;
begin
  perform private.me(p_company);
  delete from public.project_notes where id = p_id and company_id = p_company returning * into note;
  if not found then
    return 'true';
  elsif not private.may_take_down(private.me_on_project(p_company, note.project_id), note.author_id) then
    perform private.refuse('forbidden');
  elsif json_array_length(private.attachments_of(private.note_type(note), p_id)) > 0 then
    perform private.refuse('file_still_stored');
  end if;
  delete from public.attachments where parent_id = p_id and parent_type = private.note_type(note);
  return 'true';
end $$;

grant execute on function public.add_note, public.delete_note to authenticated;

create function private.note_type(note public.project_notes) returns public.attachment_parent
language sql immutable
return case when note.task_id is null then 'report'::public.attachment_parent else 'taskNote' end;
