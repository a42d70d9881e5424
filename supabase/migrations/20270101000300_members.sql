create function public.member_list(p_company uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  if (private.me(p_company)).role <> 'admin' then
    perform private.refuse('forbidden');
  end if;
  return (
    select coalesce(json_agg(listed order by lower(listed.name)), '[]')
    from (
      select m.id, m.name, m.role, m.active, c.email, c.phone
      from public.members m
      left join public.member_contacts c on c.member_id = m.id
      where m.company_id = p_company
    ) listed
  );
end $$;

grant execute on function public.member_list to authenticated;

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

-- Tells an inviting admin's Edge Function whether the address has a login already.
create function public.find_invited_login(p_actor uuid, p_company uuid, p_email text)
returns table (id uuid, confirmed boolean)
language plpgsql stable security definer set search_path = '' as $$
begin
  perform private.admin_for(p_actor, p_company);
  return query
  select u.id, u.email_confirmed_at is not null from auth.users u where u.email = p_email;
end $$;

create function public.add_member(
  p_actor uuid, p_company uuid, p_id uuid, p_login uuid, p_name text, p_email text,
  p_role public.member_role, p_permissions jsonb, p_phone text default null
) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.admin_for(p_actor, p_company);

  insert into public.members (id, company_id, user_id, name, role, permissions)
  values (
    p_id, p_company, p_login, p_name, p_role,
    array(select jsonb_array_elements_text(p_permissions))::public.permission[]
  )
  on conflict do nothing;

  if found then
    insert into public.member_contacts (member_id, company_id, email, phone)
    values (p_id, p_company, p_email, p_phone);
  elsif not exists (
    select from public.members where id = p_id and company_id = p_company and user_id = p_login
  ) then
    perform private.refuse('already_member');
  end if;
  return 'true';
end $$;

grant execute on function public.find_invited_login, public.add_member to service_role;
