-- What every kind of approval shares.

create type public.decision_right as enum ('granted', 'none', 'ownRequest', 'aboveThreshold');

-- Whether a member may decide a request, or else why not. A request that was not found has no requester.
create function private.decision_right(
  decider public.members, needs public.permission, requester uuid, amount bigint default null
) returns public.decision_right
language sql stable
return case
  when requester is null or needs <> all ((decider).permissions) then 'none'
  when (decider).role = 'admin' then 'granted'
  when (decider).id = requester then 'ownRequest'
  when amount > (select approval_threshold from public.companies where id = (decider).company_id) then 'aboveThreshold'
  else 'granted'
end::public.decision_right;

-- True if the decision is to be written, and false if it only repeats the one that stands.
-- Refuses anything else. The caller has locked the request's row.
create function private.is_new_decision(
  held public.decision_right, is_pending boolean, status text, approve boolean
) returns boolean
language plpgsql set search_path = '' as $$
begin
  if held = 'none' then
    perform private.refuse('forbidden');
  elsif held = 'ownRequest' then
    perform private.refuse('own_request');
  elsif held = 'aboveThreshold' then
    perform private.refuse('above_threshold');
  elsif not is_pending and (status, approve) not in (('approved', true), ('rejected', false)) then
    perform private.refuse('already_decided');
  end if;
  return is_pending;
end $$;

-- Who took a step and when, or null if nobody has.
create function private.request_step(member uuid, moment timestamptz) returns json
language sql stable
return (select json_build_object('by', name, 'at', private.ms(moment)) from public.members where id = member);

grant execute on function private.decision_right to authenticated;
