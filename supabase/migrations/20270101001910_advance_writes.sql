-- For oneself, or by an approver for a member who asked in person.
create function public.request_advance(
  p_id uuid, p_company uuid, p_member uuid, p_amount bigint, p_note text default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company);
  needs public.permission := case when p_member = me.id then 'advances' else 'advanceApprove' end;
  given_note text := nullif(btrim(p_note), '');
begin
  -- The lock waits for a deletion under way, which would miss this request's note.
  perform from public.members where id = p_member and company_id = p_company and active for share;
  if not found or needs <> all (me.permissions) then
    perform private.refuse('forbidden');
  end if;

  insert into public.cash_advances (id, company_id, member_id, amount, note, recorded_by)
  values (p_id, p_company, p_member, p_amount, given_note, nullif(me.id, p_member))
  on conflict do nothing;
  if not found and not exists (
    select from public.cash_advances
    where id = p_id and (member_id, amount, note) is not distinct from (p_member, p_amount, given_note)
  ) then
    perform private.refuse('advance_already_sent');
  end if;
  return 'true';
end $$;

create function private.may_cancel_advance(actor public.members, advance public.cash_advances) returns boolean
language sql stable
return ((advance).status = 'requested' and (actor).id in ((advance).member_id, (advance).recorded_by)) is true;

create function public.cancel_advance(p_company uuid, p_id uuid) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company);
  advance public.cash_advances;
begin
  select * into advance from public.cash_advances where id = p_id and company_id = p_company for no key update;
  if private.may_cancel_advance(me, advance) then
    update public.cash_advances set status = 'cancelled', withdrawn_by = me.id, withdrawn_at = now() where id = p_id;
  elsif (advance.status, advance.withdrawn_by) is distinct from ('cancelled', me.id) then
    perform private.refuse('advance_not_cancellable');
  end if;
  return 'true';
end $$;

grant execute on function public.request_advance, public.cancel_advance to authenticated;

create function private.advance_right(actor public.members, advance public.cash_advances)
returns public.decision_right
language sql stable
return private.decision_right(actor, 'advanceApprove', (advance).member_id, (advance).amount);

create function private.lock_advance(company uuid, advance_id uuid) returns public.cash_advances
language sql set search_path = '' as $$
  select private.lock_advances(company);
  select * from public.cash_advances where id = advance_id and company_id = company for no key update;
$$;

create function private.owed_by(company uuid, member uuid) returns bigint
language sql stable
return coalesce((select balance from private.advance_balances where company_id = company and member_id = member), 0);

create function private.decide_advance(decider public.members, request_id uuid, approve boolean, reason text)
returns json
language plpgsql set search_path = '' as $$
declare
  advance public.cash_advances := private.lock_advance(decider.company_id, request_id);
begin
  if not private.is_new_decision(
    private.advance_right(decider, advance), advance.status = 'requested',
    case advance.status when 'repaid' then 'approved' else advance.status::text end, approve
  ) then
    return null;
  elsif approve and not (private.colleague(decider, advance.member_id)).active then
    perform private.refuse('advance_member_left');
  end if;

  update public.cash_advances
  set status = case when approve then 'approved' else 'rejected' end::public.advance_status,
    balance = case when approve then amount else 0 end,
    decided_by = decider.id, decided_at = now(), rejection_reason = reason
  where id = request_id;
  if approve then
    perform private.post_cash(
      decider, 'advance', request_id, 'out', advance.amount, 'advances', private.company_today(decider.company_id)
    );
  end if;

  return json_build_object(
    'requesterId', advance.member_id, 'amount', advance.amount,
    'facts', json_build_object('owed', private.owed_by(advance.company_id, advance.member_id))
  );
end $$;

-- Whoever could have approved it may void it. `news` is null when the call only repeats itself.
create function public.void_advance(p_actor uuid, p_company uuid, p_id uuid, p_reason text) returns json
language plpgsql security definer set search_path = '' as $$
declare
  actor public.members := private.member_for(p_actor, p_company);
  advance public.cash_advances := private.lock_advance(p_company, p_id);
begin
  if private.advance_right(actor, advance) <> 'granted' then
    perform private.refuse('forbidden');
  elsif advance.status = 'voided' then
    return json_build_object('news', null);
  elsif advance.balance < advance.amount then
    perform private.refuse('advance_not_voidable');
  end if;

  update public.cash_advances
  set status = 'voided', balance = 0, void_reason = nullif(btrim(p_reason), ''),
    withdrawn_by = actor.id, withdrawn_at = now()
  where id = p_id;
  perform private.reverse_cash(actor, 'advance', p_id, p_reason);
  return json_build_object('news', json_build_object('memberId', advance.member_id, 'amount', advance.amount));
end $$;

grant execute on function public.void_advance to service_role;
