-- Members as their admins see them. A deleted one stays only while their deletion is unfinished.
create view private.member_cards as
select m.id, m.company_id, m.name, m.role, contact.email, contact.phone,
  private.ms(request.requested_at) as "deletionRequestedAt",
  case
    when m.deleted_at is not null then 'deleting'
    when not m.active then 'inactive'
    when m.user_id is null then 'noLogin'
    when login.last_sign_in_at is null then 'invited'
    else 'active'
  end as status
from public.members m
left join public.member_contacts contact on contact.member_id = m.id and contact.company_id = m.company_id
left join public.deletion_requests request on request.member_id = m.id
left join auth.users login on login.id = m.user_id
where m.deleted_at is null or m.id in (select member_id from private.erasures);

create function public.member_list(p_company uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
begin
  perform private.admin_for(auth.uid(), p_company);
  return (
    select coalesce(json_agg(listed order by lower(listed.name)), '[]')
    from (
      select id, name, role, email, phone, status, "deletionRequestedAt"
      from private.member_cards where company_id = p_company
    ) listed
  );
end $$;

create function public.member_page(p_company uuid, p_member uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.members := private.admin_for(auth.uid(), p_company);
  page json;
begin
  select to_jsonb(card) - 'company_id' || jsonb_build_object(
    'permissions', m.permissions,
    'addedAt', private.ms(m.created_at),
    'isOnShift', exists (
      select from private.shifts_now where member_id = m.id and status = 'active' and status_now = 'active'
    ),
    'wage', (
      select wage from private.listed_wages where member_id = p_member and 'payroll' = any (me.permissions)
    )
  ) into page
  from private.member_cards card join public.members m using (id)
  where card.id = p_member and card.company_id = p_company;

  if not found then
    perform private.refuse('no_such_member');
  end if;
  return page;
end $$;

grant execute on function public.member_list, public.member_page to authenticated;
