create function private.admin_for(login uuid, company uuid) returns public.members
language plpgsql stable set search_path = '' as $$
declare
  actor public.members := private.member_for(login, company);
begin
  if actor.role <> 'admin' then
    perform private.refuse('forbidden');
  end if;
  return actor;
end $$;

create function private.colleague(actor public.members, member uuid) returns public.members
language plpgsql stable set search_path = '' as $$
declare
  colleague public.members;
begin
  select * into colleague from public.members where id = member and company_id = actor.company_id;
  if not found then
    perform private.refuse('no_such_member');
  end if;
  return colleague;
end $$;

-- A company's members are changed one at a time. Otherwise two admins could remove each other.
create function private.lock_member(login uuid, company uuid, member uuid) returns public.members
language plpgsql set search_path = '' as $$
declare
  locked public.members;
begin
  perform from public.companies where id = company for no key update;
  select * into locked from private.colleague(private.admin_for(login, company), member);
  if locked.deleted_at is not null then
    perform private.refuse('no_such_member');
  end if;
  return locked;
end $$;

create function private.keep_last_admin(member public.members) returns void
language plpgsql stable set search_path = '' as $$
begin
  if member.role = 'admin' and not exists (
    select from public.members
    where company_id = member.company_id and id <> member.id
      and role = 'admin' and active and user_id is not null
  ) then
    perform private.refuse('last_admin');
  end if;
end $$;

create function private.lock_other_member(login uuid, company uuid, member uuid) returns public.members
language plpgsql set search_path = '' as $$
declare
  locked public.members := private.lock_member(login, company, member);
begin
  perform private.keep_last_admin(locked);
  if locked.user_id = login then
    perform private.refuse('own_access');
  end if;
  return locked;
end $$;

create function private.permissions_in(list jsonb) returns public.permission[]
language sql stable
return array(select distinct jsonb_array_elements_text(list)::public.permission order by 1);

create function public.update_member(p_company uuid, p_member uuid, p_name text, p_phone text default null)
returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_member(auth.uid(), p_company, p_member);
  update public.members set name = p_name where id = p_member;
  insert into public.member_contacts (member_id, company_id, phone) values (p_member, p_company, p_phone)
  on conflict (member_id) do update set phone = excluded.phone;
  return 'true';
end $$;

create function public.set_access(
  p_company uuid, p_member uuid, p_role public.member_role, p_permissions jsonb
) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_other_member(auth.uid(), p_company, p_member);
  update public.members set role = p_role, permissions = private.permissions_in(p_permissions)
  where id = p_member;
  return 'true';
end $$;

create function private.deactivate(login uuid, company uuid, member uuid) returns void
language plpgsql set search_path = '' as $$
begin
  perform private.lock_other_member(login, company, member);
  -- First, so that it waits for a clock-in under way, whose shift is then closed too.
  update public.members set deactivated_at = now() where id = member and active;

  perform private.close_expired_shifts(array[member]);
  update public.shifts
  set status = 'closedByManager', closed_by = (private.admin_for(login, company)).id,
    clock_out_at = greatest(date_trunc('milliseconds', now()), clock_in_at)
  where member_id = member and status = 'active';
end $$;

create function public.deactivate_member(p_company uuid, p_member uuid) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.deactivate(auth.uid(), p_company, p_member);
  return 'true';
end $$;

create function public.reactivate_member(p_company uuid, p_member uuid) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_member(auth.uid(), p_company, p_member);
  update public.members set deactivated_at = null where id = p_member;
  return 'true';
end $$;

grant execute on function
  public.update_member, public.set_access, public.deactivate_member, public.reactivate_member
to authenticated;
