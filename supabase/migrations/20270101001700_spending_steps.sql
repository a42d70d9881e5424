create type public.spending_step as enum (
  'drafted', 'requested', 'withdrawn', 'approved', 'rejected', 'voided', 'ordered', 'received', 'unreceived', 'cancelled'
);

-- What happened to an expense or a purchase, either of which may go round several times. A step has
-- the id of the request that caused it, which is how a repeated request is known.
create table public.spending_steps (
  id uuid primary key,
  company_id uuid not null,
  subject_id uuid not null,
  step public.spending_step not null,
  amount bigint,
  reason text check (length(reason) between 1 and 2000),
  member_id uuid not null,
  at timestamptz not null default clock_timestamp(),
  check ((reason is not null) = (step in ('rejected', 'voided', 'unreceived', 'cancelled'))),
  foreign key (member_id, company_id) references public.members (id, company_id)
);
create index on public.spending_steps (subject_id);

alter table public.spending_steps enable row level security;

create function private.record_step(
  actor public.members, subject uuid, p_step public.spending_step,
  p_amount bigint default null, p_reason text default null, p_id uuid default gen_random_uuid()
) returns void
language sql set search_path = '' as $$
  insert into public.spending_steps (id, company_id, subject_id, step, amount, reason, member_id)
  values (p_id, actor.company_id, subject, p_step, p_amount, btrim(p_reason), actor.id)
$$;

create function private.is_recorded(request uuid, subject uuid) returns boolean
language sql stable
return exists (select from public.spending_steps where id = request and subject_id = subject);

-- Oldest first, for a function that has checked that the caller may see the subject.
create function private.steps_of(company uuid, subject uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (
    select coalesce(json_agg(json_build_object(
      'name', s.step, 'by', m.name, 'at', private.ms(s.at), 'amount', s.amount, 'reason', s.reason
    ) order by s.at), '[]')
    from public.spending_steps s join public.members m on m.id = s.member_id
    where s.subject_id = subject and s.company_id = company and s.step <> 'drafted'
  );
end $$;
