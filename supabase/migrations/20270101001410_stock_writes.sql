-- Edits of a company's products and warehouses take turns, so revisions commit in rising order.
create function private.edit_catalogue(company uuid) returns void
language plpgsql set search_path = '' as $$
begin
  perform private.me(company, '{stockManage}');
  perform pg_advisory_xact_lock(hashtextextended('catalogue ' || company, 0));
end $$;

create function public.save_warehouse(p_company uuid, p_id uuid, p_name text) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.edit_catalogue(p_company);
  if exists (
    select from public.warehouses
    where company_id = p_company and lower(name) = lower(p_name) and not archived and id <> p_id
  ) then
    perform private.refuse('warehouse_name_taken');
  end if;

  insert into public.warehouses as w (id, company_id, name) values (p_id, p_company, p_name)
  on conflict (id) do update set name = p_name where w.company_id = p_company;
  if not found then
    perform private.refuse('forbidden');
  end if;
  return 'true';
end $$;

create function public.archive_warehouse(p_company uuid, p_id uuid) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.edit_catalogue(p_company);
  -- Waits for any movement that is on its way in.
  perform from public.warehouses where id = p_id and company_id = p_company for update;
  if not found then
    perform private.refuse('warehouse_unavailable');
  elsif exists (select from public.stock_levels where warehouse_id = p_id and qty <> 0) then
    perform private.refuse('still_in_stock');
  elsif not exists (select from public.warehouses where company_id = p_company and not archived and id <> p_id) then
    perform private.refuse('last_warehouse');
  end if;
  update public.warehouses set archived = true where id = p_id;
  return 'true';
end $$;

-- A company with no warehouse gets one named `p_first_warehouse`, so that stock can come in at once.
create function public.save_product(
  p_company uuid, p_id uuid, p_name text, p_sku text, p_unit text, p_unit_cost bigint, p_min_qty text,
  p_first_warehouse text, p_barcode text default null
) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.edit_catalogue(p_company);
  if exists (
    select from public.products where company_id = p_company and lower(sku) = lower(p_sku) and id <> p_id
  ) then
    perform private.refuse('sku_taken');
  elsif exists (
    select from public.products
    where company_id = p_company and private.barcode_key(barcode) = private.barcode_key(p_barcode) and id <> p_id
  ) then
    perform private.refuse('barcode_taken');
  end if;

  insert into public.former_costs (product_id, company_id, unit_cost)
  select id, company_id, unit_cost from public.products
  where id = p_id and company_id = p_company and unit_cost <> p_unit_cost;

  insert into public.products as p (id, company_id, name, sku, barcode, unit, unit_cost, min_qty)
  values (p_id, p_company, p_name, p_sku, p_barcode, p_unit, p_unit_cost, p_min_qty::numeric)
  on conflict (id) do update set
    name = p_name, sku = p_sku, barcode = p_barcode, unit = p_unit, unit_cost = p_unit_cost,
    min_qty = excluded.min_qty, revision = default
  where p.company_id = p_company;
  if not found then
    perform private.refuse('forbidden');
  end if;

  insert into public.warehouses (company_id, name)
  select p_company, p_first_warehouse
  where not exists (select from public.warehouses where company_id = p_company and not archived);
  return 'true';
end $$;

create function public.archive_product(p_company uuid, p_id uuid, p_archived boolean) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.edit_catalogue(p_company);
  update public.products set archived = p_archived, revision = default where id = p_id and company_id = p_company;
  if not found then
    perform private.refuse('product_unavailable');
  elsif p_archived and exists (select from public.stock_levels where product_id = p_id and qty <> 0) then
    perform private.refuse('still_in_stock');
  end if;
  return 'true';
end $$;

-- In, out, a transfer or a count.
create function public.move_stock(
  p_company uuid, p_id uuid, p_type public.movement_type, p_product uuid, p_warehouse uuid, p_qty text,
  p_to_warehouse uuid default null, p_note text default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  needed public.permission := case p_type when 'adjust' then 'stockAdjust' else 'stockManage' end;
begin
  perform private.post_movement(
    private.me(p_company, array[needed]), p_id, p_type, p_product, p_warehouse, p_qty::numeric,
    p_to_warehouse => p_to_warehouse, p_note => p_note
  );
  return 'true';
end $$;

-- Where the caller may book usage: their own projects, or all for those who manage stock.
create function private.usage_projects(me public.members) returns setof public.projects
language plpgsql stable set search_path = '' as $$
begin
  return query select * from public.projects
  where company_id = me.company_id and (
    'stockManage' = any (me.permissions)
    or id in (select project_id from public.project_members where member_id = me.id)
    or id in (select private.my_projects())
  );
end $$;

-- It is dated by its age on the phone, so that a wrong clock cannot pick another day's price.
create function public.record_usage(
  p_company uuid, p_id uuid, p_product uuid, p_warehouse uuid, p_project uuid, p_qty text,
  p_at bigint, p_sent_at bigint, p_task uuid default null, p_note text default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company, '{stockUse,stockManage}');
begin
  if not exists (select from private.usage_projects(me) where id = p_project)
    and not exists (select from public.stock_movements where id = p_id)
  then
    perform private.refuse('project_unavailable');
  end if;

  perform private.post_movement(
    me, p_id, 'usage', p_product, p_warehouse, p_qty::numeric, p_project => p_project, p_note => p_note,
    -- If the task has gone since, the material was still used on the project.
    p_task => (select id from public.tasks where id = p_task and project_id = p_project),
    p_at => now() - greatest(p_sent_at - p_at, 0) * interval '1 ms'
  );
  return 'true';
end $$;

-- Undoes a mistake with an opposite movement at the same cost. A wrong count is mended by counting
-- again, and a purchase's movements belong to the purchase.
create function public.reverse_movement(p_company uuid, p_id uuid, p_movement uuid, p_reason text) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company, '{stockManage}');
  mistake public.stock_movements;
begin
  select * into mistake from public.stock_movements
  where id = p_movement and company_id = p_company for no key update;
  if not found or not private.is_reversible(mistake)
    or exists (select from public.stock_movements where reverses_id = p_movement and id <> p_id)
  then
    perform private.refuse('not_reversible');
  elsif coalesce(btrim(p_reason), '') = '' then
    perform private.refuse('invalid');
  end if;

  perform private.post_movement(
    me, p_id, mistake.type, mistake.product_id, mistake.warehouse_id, -mistake.qty,
    p_to_warehouse => mistake.to_warehouse_id, p_project => mistake.project_id, p_task => mistake.task_id,
    p_unit_cost => mistake.unit_cost, p_reverses => p_movement, p_note => p_reason
  );
  return 'true';
end $$;

create function private.is_reversible(movement public.stock_movements) returns boolean
language sql immutable
return movement.type <> 'adjust' and movement.source_id is null and movement.reverses_id is null;

grant execute on function
  public.save_warehouse, public.archive_warehouse, public.save_product, public.archive_product,
  public.move_stock, public.record_usage, public.reverse_movement
to authenticated;
