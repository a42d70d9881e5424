create table public.deletion_requests (
  member_id uuid primary key,
  company_id uuid not null,
  requested_at timestamptz not null default now(),
  foreign key (member_id, company_id) references public.members (id, company_id)
);

alter table public.deletion_requests enable row level security;
grant select on public.deletion_requests to authenticated;

create policy "owners and admins read deletion requests" on public.deletion_requests
for select to authenticated
using (
  member_id = any (array(select private.my_member_ids()))
  or company_id = any (array(select private.my_companies('{admin}')))
);

create function public.my_deletion_request(p_company uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  me public.members := private.me(p_company);
begin
  return json_build_object(
    'requestedAt', (select private.ms(requested_at) from public.deletion_requests where member_id = me.id)
  );
end $$;

create function public.request_deletion(p_company uuid) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company);
begin
  perform private.keep_last_admin(me);
  insert into public.deletion_requests (member_id, company_id) values (me.id, p_company)
  on conflict do nothing;

  if found then
    perform private.notify(
      id,
      private.in_words('Deletion requested', 'Permintaan hapus akun'),
      private.in_words(me.name || ' asked to be deleted.', me.name || ' minta akunnya dihapus.'),
      '/members/' || me.id, me.id
    )
    from public.members where company_id = p_company and role = 'admin' and id <> me.id;
  end if;
  return 'true';
end $$;

create function public.withdraw_deletion_request(p_company uuid) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company);
begin
  delete from public.deletion_requests where member_id = me.id;
  -- So that no admin acts on it.
  delete from public.notifications where about_member_id = me.id and link = '/members/' || me.id;
  return 'true';
end $$;

grant execute on function
  public.my_deletion_request, public.request_deletion, public.withdraw_deletion_request
to authenticated;
