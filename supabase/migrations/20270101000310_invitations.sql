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
  p_actor uuid, p_company uuid, p_id uuid, p_name text, p_role public.member_role, p_permissions jsonb,
  p_login uuid default null, p_email text default null, p_phone text default null
) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.admin_for(p_actor, p_company);

  insert into public.members (id, company_id, user_id, name, role, permissions)
  values (p_id, p_company, p_login, p_name, p_role, private.permissions_in(p_permissions))
  on conflict do nothing;

  if found then
    insert into public.member_contacts (member_id, company_id, email, phone)
    values (p_id, p_company, p_email, p_phone);
  elsif not exists (
    select from public.members
    where id = p_id and company_id = p_company and user_id is not distinct from p_login
  ) then
    perform private.refuse('already_member');
  end if;
  return 'true';
end $$;

create function private.if_unused(login uuid) returns uuid
language sql stable
return (select login where not exists (select from public.members where user_id = login));

-- Also mends a mistyped address, until somebody has signed in with it.
create function public.attach_login(p_actor uuid, p_company uuid, p_member uuid, p_login uuid, p_email text)
returns table (unused_login uuid)
language plpgsql security definer set search_path = '' as $$
declare
  member public.members := private.lock_member(p_actor, p_company, p_member);
begin
  if exists (
    select from auth.users where id = member.user_id and id <> p_login and last_sign_in_at is not null
  ) then
    perform private.refuse('login_in_use');
  end if;
  if exists (
    select from public.members where company_id = p_company and user_id = p_login and id <> p_member
  ) then
    perform private.refuse('already_member');
  end if;

  update public.members set user_id = p_login where id = p_member;
  insert into public.member_contacts (member_id, company_id, email) values (p_member, p_company, p_email)
  on conflict (member_id) do update set email = excluded.email;
  return query select private.if_unused(member.user_id);
end $$;

grant execute on function public.find_invited_login, public.add_member, public.attach_login to service_role;
