-- A kind of approval joins with one line in this view and one in `decide`. See docs/approvals.md.

create view private.pending_approvals (kind, id, company_id, requester_id, needs, amount, requested_at, note, facts) as
select 'leave'::text, * from private.pending_leave
union all select 'expense', * from private.pending_expense
union all select 'purchase', * from private.pending_purchase
union all select 'advance', * from private.pending_advance
;

-- Its `news` is what the requester is to be told, or null when the decision only repeats itself.
-- `p_amount` is what the decider saw. If the request has been changed since, nothing is decided.
create function public.decide(
  p_actor uuid, p_company uuid, p_kind text, p_id uuid, p_approve boolean, p_reason text default null,
  p_amount bigint default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  decider public.members := private.member_for(p_actor, p_company);
  reason text := case when not p_approve then nullif(btrim(p_reason), '') end;
  news json;
begin
  if not p_approve and reason is null then
    perform private.refuse('invalid');
  end if;

  case p_kind
    when 'leave' then news := private.decide_leave(decider, p_id, p_approve, reason);
    when 'advance' then news := private.decide_advance(decider, p_id, p_approve, reason);
    when 'expense' then news := private.decide_expense(decider, p_id, p_approve, reason);
    when 'purchase' then news := private.decide_purchase(decider, p_id, p_approve, reason);
  end case;
  if (news ->> 'amount')::bigint <> p_amount then
    perform private.refuse('request_changed');
  end if;
  return json_build_object('news', news);
end $$;

grant execute on function public.decide to service_role;

-- What the caller may decide, longest waiting first.
create function public.approvals_page(
  p_company uuid, p_search text, p_offset integer, p_limit integer, p_kind text default null
) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company);
begin
  return (
    with mine as (
      select id, kind, requester_id, amount, note, requested_at from private.pending_approvals
      where company_id = p_company and private.decision_right(me, needs, requester_id, amount) = 'granted'
    ),
    counted as (select kind, count(*) from mine group by kind order by kind),
    page as (
      -- `facts` is expensive, so it is computed only for the rows of the page.
      select a.id, a.kind, m.name, a.amount, a.note,
        (select facts from private.pending_approvals where id = a.id and kind = a.kind) as facts
      from mine a
      join public.members m on m.id = a.requester_id
      where a.kind = coalesce(p_kind, a.kind) and strpos(lower(concat_ws(' ', m.name, a.note)), lower(p_search)) > 0
      order by a.requested_at, a.id
      offset p_offset limit p_limit
    )
    select json_build_object(
      'counts', (select coalesce(json_agg(counted), '[]') from counted),
      'items', (select coalesce(json_agg(page), '[]') from page)
    )
  );
end $$;

grant execute on function public.approvals_page to authenticated;
