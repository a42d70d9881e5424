create type public.purchase_status as enum ('draft', 'submitted', 'rejected', 'ordered', 'received', 'cancelled');

create table public.purchases (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  position integer not null,
  number text not null generated always as ('PO-' || lpad(position::text, greatest(4, length(position::text)), '0')) stored,
  supplier text not null check (length(btrim(supplier)) between 1 and 100),
  date date not null,
  note text not null default '' check (length(note) <= 2000),
  -- Of its lines, as ordered.
  total bigint not null default 0 check (total between 0 and 999999999999),
  status public.purchase_status not null default 'draft',
  -- Who last changed what is ordered.
  requested_by uuid not null,
  warehouse_id uuid,
  bill_id uuid,
  unique (id, company_id),
  unique (company_id, position),
  check ((status = 'received') = (warehouse_id is not null)),
  check (status = 'received' or bill_id is null),
  foreign key (requested_by, company_id) references public.members (id, company_id),
  foreign key (warehouse_id, company_id) references public.warehouses (id, company_id),
  foreign key (bill_id, company_id) references public.invoices (id, company_id)
);
create index on public.purchases (company_id, status, position) include (total);
create index on public.purchases using gin ((number || ' ' || supplier) extensions.gin_trgm_ops);

alter table public.invoices add foreign key (purchase_id, company_id) references public.purchases (id, company_id);

create table public.purchase_lines (
  purchase_id uuid not null,
  product_id uuid not null,
  company_id uuid not null,
  position smallint not null check (position between 1 and 50),
  qty private.quantity not null check (qty > 0),
  unit_cost bigint not null check (unit_cost between 0 and 999999999999),
  cost bigint not null generated always as (round(qty * unit_cost)) stored,
  received_qty private.quantity check (received_qty between 0 and qty),
  received_cost bigint generated always as (round(received_qty * unit_cost)) stored,
  primary key (purchase_id, product_id),
  foreign key (purchase_id, company_id) references public.purchases (id, company_id) on delete cascade,
  foreign key (product_id, company_id) references public.products (id, company_id)
);

alter table public.purchases enable row level security;
alter table public.purchase_lines enable row level security;
grant select on public.purchases, public.purchase_lines to authenticated;

create policy "buyers and finance read purchases" on public.purchases for select to authenticated
using (company_id = any (array(select private.companies_granting('purchases', 'finance'))));

create policy "buyers and finance read their lines" on public.purchase_lines for select to authenticated
using (company_id = any (array(select private.companies_granting('purchases', 'finance'))));

-- Whatever changes a purchase takes this lock first.
create function private.lock_purchase(company uuid, p_id uuid) returns public.purchases
language plpgsql set search_path = '' as $$
declare
  purchase public.purchases;
begin
  select * into purchase from public.purchases where id = p_id and company_id = company for no key update;
  if not found then
    perform private.refuse('purchase_unavailable');
  end if;
  return purchase;
end $$;

create function private.given_lines(lines jsonb)
returns table (product_id uuid, qty numeric, unit_cost bigint, place bigint)
language sql immutable set search_path = '' as $$
  select (line ->> 'productId')::uuid, (line ->> 'qty')::numeric, (line ->> 'unitCost')::bigint, place
  from jsonb_array_elements(lines) with ordinality given (line, place)
$$;

create function private.is_same_order(purchase public.purchases, supplier text, lines jsonb) returns boolean
language sql stable
return purchase.supplier = supplier and
  array(select (product_id, qty::numeric, unit_cost) from public.purchase_lines where purchase_id = purchase.id order by product_id)
  = array(select (product_id, qty, unit_cost) from private.given_lines(lines) order by product_id);

-- Gives their total.
create function private.replace_lines(purchase public.purchases, lines jsonb) returns bigint
language plpgsql set search_path = '' as $$
begin
  if jsonb_array_length(lines) = 0 then
    perform private.refuse('invalid');
  elsif exists (
    select from private.given_lines(lines) given
    where not exists (select from public.products where id = given.product_id and company_id = purchase.company_id and not archived)
  ) then
    perform private.refuse('purchase_product_gone');
  end if;

  delete from public.purchase_lines where purchase_id = purchase.id;
  insert into public.purchase_lines (purchase_id, company_id, product_id, qty, unit_cost, position)
  select purchase.id, purchase.company_id, * from private.given_lines(lines);
  return (select sum(cost) from public.purchase_lines where purchase_id = purchase.id);
end $$;

create function private.needs_admin(buyer public.members, total bigint) returns boolean
language sql stable
return buyer.role <> 'admin' and total > (select approval_threshold from public.companies where id = buyer.company_id);

-- Creates a purchase or changes it, as a draft or to be ordered. Above the threshold it is ordered only
-- by an admin, or else waits for one. A change of supplier or lines is judged again, and one of date or
-- note is not.
create function public.save_purchase(
  p_company uuid, p_id uuid, p_request uuid, p_supplier text, p_date date, p_lines jsonb, p_order boolean,
  p_note text default ''
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company, '{purchases}');
  purchase public.purchases;
  stands boolean;
begin
  -- Numbers are given out in turn.
  perform pg_advisory_xact_lock(hashtextextended('purchases ' || p_company, 0));
  insert into public.purchases (id, company_id, position, supplier, date, requested_by)
  select p_id, p_company, coalesce(max(position), 0) + 1, p_supplier, p_date, me.id
  from public.purchases where company_id = p_company
  on conflict (id) do nothing;

  purchase := private.lock_purchase(p_company, p_id);
  stands := private.is_same_order(purchase, p_supplier, p_lines) and purchase.status <> 'draft'
    and (purchase.status in ('submitted', 'ordered') or private.is_recorded(p_request, p_id));

  if purchase.status in ('received', 'cancelled') and not stands then
    perform private.refuse('purchase_closed');
  elsif purchase.status <> 'draft' and not p_order then
    perform private.refuse('purchase_placed');
  elsif purchase.status in ('received', 'cancelled') then
    return to_json(purchase.status);
  elsif abs(p_date - private.company_today(p_company)) > 366 then
    perform private.refuse('purchase_date');
  end if;

  if not stands then
    purchase.total := private.replace_lines(purchase, p_lines);
    purchase.requested_by := me.id;
    if p_order then
      purchase.status := case when private.needs_admin(me, purchase.total) then 'submitted' else 'ordered' end;
      perform private.record_step(
        me, p_id, case purchase.status when 'ordered' then 'ordered' else 'requested' end::public.spending_step, purchase.total,
        -- A form that was changed after a lost reply comes with the same id.
        p_id => case when private.is_recorded(p_request, p_id) then gen_random_uuid() else p_request end
      );
    end if;
  end if;

  update public.purchases set
    supplier = p_supplier, date = p_date, note = btrim(p_note),
    total = purchase.total, status = purchase.status, requested_by = purchase.requested_by
  where id = p_id;
  return to_json(purchase.status);
end $$;

create function public.delete_purchase(p_company uuid, p_id uuid) returns json
language plpgsql security definer set search_path = '' as $$
declare
  was public.purchase_status;
begin
  perform private.me(p_company, '{purchases}');
  select status into was from public.purchases where id = p_id and company_id = p_company for update;
  if was <> 'draft' then
    perform private.refuse('purchase_placed');
  end if;
  delete from public.purchases where id = p_id and company_id = p_company and status = 'draft';
  return 'true';
end $$;

create function public.cancel_purchase(p_company uuid, p_id uuid, p_reason text) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company, '{purchases}');
  purchase public.purchases := private.lock_purchase(p_company, p_id);
begin
  if purchase.status = 'received' then
    perform private.refuse('purchase_closed');
  elsif purchase.status <> 'cancelled' then
    update public.purchases set status = 'cancelled' where id = p_id;
    perform private.record_step(me, p_id, 'cancelled', p_reason => p_reason);
  end if;
  return 'true';
end $$;

create function private.purchase_facts(purchase public.purchases) returns json
language sql stable
return json_build_object('number', purchase.number, 'supplier', purchase.supplier);

create view private.pending_purchase as
select id, company_id, requested_by as requester_id, 'purchases'::public.permission as needs, total as amount,
  (select max(at) from public.spending_steps where subject_id = p.id) as requested_at,
  note, private.purchase_facts(p) as facts
from public.purchases p
where status = 'submitted';

-- Approving orders it. No cash moves until its bill is paid.
create function private.decide_purchase(decider public.members, request_id uuid, approve boolean, reason text)
returns json
language plpgsql set search_path = '' as $$
declare
  purchase public.purchases := private.lock_purchase(decider.company_id, request_id);
begin
  if not private.is_new_decision(
    private.decision_right(decider, 'purchases', purchase.requested_by, purchase.total),
    purchase.status = 'submitted',
    case when purchase.status in ('ordered', 'received') then 'approved' else purchase.status::text end, approve
  ) then
    return null;
  end if;

  update public.purchases set status = case when approve then 'ordered' else 'rejected' end::public.purchase_status
  where id = request_id;
  perform private.record_step(
    decider, request_id, case when approve then 'approved' else 'rejected' end::public.spending_step, p_reason => reason
  );
  return json_build_object(
    'requesterId', purchase.requested_by, 'amount', purchase.total, 'facts', private.purchase_facts(purchase)
  );
end $$;

grant execute on function public.save_purchase, public.delete_purchase, public.cancel_purchase to authenticated;
