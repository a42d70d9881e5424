-- Puts what arrived into a warehouse and bills it, all or nothing. `p_lines` are the order's lines as the
-- receiver saw them, each with the quantity that came.
create function public.receive_purchase(
  p_company uuid, p_id uuid, p_request uuid, p_warehouse uuid, p_due_date date, p_lines jsonb,
  p_bill_number text default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company, '{purchases}');
  purchase public.purchases := private.lock_purchase(p_company, p_id);
  line public.purchase_lines;
begin
  if private.is_recorded(p_request, p_id) then
    if purchase.warehouse_id is distinct from p_warehouse or exists (
      select product_id, qty from private.given_lines(p_lines)
      except select product_id, received_qty from public.purchase_lines where purchase_id = p_id
    ) then
      perform private.refuse('receipt_differs');
    end if;
    return 'true';
  elsif purchase.status in ('received', 'cancelled') then
    perform private.refuse('purchase_closed');
  end if;

  update public.purchase_lines l set received_qty = given.qty
  from private.given_lines(p_lines) given
  where l.purchase_id = p_id and (l.product_id, l.unit_cost) = (given.product_id, given.unit_cost) and given.qty <= l.qty;

  if purchase.status <> 'ordered' or exists (
    select from public.purchase_lines where purchase_id = p_id
    having count(received_qty) < greatest(count(*), jsonb_array_length(p_lines))
  ) then
    perform private.refuse('request_changed');
  end if;

  for line in select * from public.purchase_lines where purchase_id = p_id and received_qty > 0 order by product_id loop
    perform private.post_movement(
      me, gen_random_uuid(), 'in', line.product_id, p_warehouse, line.received_qty,
      p_unit_cost => line.unit_cost, p_source => p_id, p_note => purchase.number || ' · ' || purchase.supplier
    );
  end loop;
  if not found then
    perform private.refuse('nothing_arrived');
  end if;

  update public.purchases set status = 'received', warehouse_id = p_warehouse, bill_id = private.bill_purchase(
    me, p_id, purchase.supplier, (select sum(received_cost)::bigint from public.purchase_lines where purchase_id = p_id),
    least(private.company_today(p_company), p_due_date), p_due_date, coalesce(nullif(btrim(p_bill_number), ''), purchase.number)
  )
  where id = p_id;
  perform private.record_step(me, p_id, 'received', p_id => p_request);
  return 'true';
end $$;

-- Undoes a mistaken receipt: its movements are reversed, its bill is voided, and the order is open again.
create function public.unreceive_purchase(p_company uuid, p_id uuid, p_request uuid, p_reason text) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company, '{purchases}');
  purchase public.purchases := private.lock_purchase(p_company, p_id);
  posted public.stock_movements;
begin
  if purchase.status <> 'received' or private.is_recorded(p_request, p_id) then
    return 'true';
  end if;

  perform private.record_step(me, p_id, 'unreceived', p_reason => p_reason, p_id => p_request);
  perform private.void_invoice(me, purchase.bill_id, p_reason) where purchase.bill_id is not null;
  for posted in
    select * from public.stock_movements m
    where source_id = p_id and company_id = p_company and reverses_id is null
      and not exists (select from public.stock_movements where reverses_id = m.id)
    order by product_id
  loop
    perform private.post_movement(
      me, gen_random_uuid(), 'in', posted.product_id, posted.warehouse_id, -posted.qty,
      p_unit_cost => posted.unit_cost, p_source => p_id, p_reverses => posted.id, p_note => p_reason
    );
  end loop;

  update public.purchase_lines set received_qty = null where purchase_id = p_id;
  update public.purchases set status = 'ordered', warehouse_id = null, bill_id = null where id = p_id;
  return 'true';
end $$;

grant execute on function public.receive_purchase, public.unreceive_purchase to authenticated;
