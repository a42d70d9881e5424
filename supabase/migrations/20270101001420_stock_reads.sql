-- Refuses those who may not see the stock at all.
create function private.sees_stock_costs(company uuid) returns boolean
language sql stable
return 'stockManage' = any ((private.me(company, private.stock_permissions())).permissions);

create function private.product_json(p public.products, with_cost boolean) returns json
language plpgsql stable set search_path = '' as $$
begin
  return json_build_object(
    'id', p.id, 'name', p.name, 'sku', p.sku, 'barcode', p.barcode, 'unit', p.unit,
    'minQty', private.decimal_text(p.min_qty), 'onHand', private.decimal_text(p.on_hand),
    'low', p.low and not p.archived, 'archived', p.archived,
    'unitCost', case when with_cost then p.unit_cost end,
    'value', case when with_cost then round(p.on_hand * p.unit_cost) end,
    'levels', (
      select coalesce(json_agg(
        json_build_object('warehouseId', w.id, 'warehouse', w.name, 'qty', private.decimal_text(l.qty))
        order by w.created_at, w.name
      ), '[]')
      from public.stock_levels l join public.warehouses w on w.id = l.warehouse_id
      where l.product_id = p.id and l.qty <> 0
    )
  );
end $$;

create function private.warehouses_json(company uuid) returns json
language sql stable
return (
  select coalesce(json_agg(json_build_object('id', id, 'name', name) order by created_at, name), '[]')
  from public.warehouses where company_id = company and not archived
);

-- A page of products by name. Every word of the search must occur in the name, SKU or barcode.
-- The totals are of the whole stock, whatever the filter.
create function public.stock_list(
  p_company uuid, p_search text default '', p_low_only boolean default false, p_archived boolean default false,
  p_warehouse uuid default null, p_offset integer default 0, p_limit integer default 30
) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  with_cost boolean := private.sees_stock_costs(p_company);
  patterns text[] := private.search_patterns(p_search);
  page public.products[] := array(
    select p from public.products p
    where company_id = p_company and archived = p_archived and (low or not p_low_only)
      and search_text like all (patterns)
      and (p_warehouse is null or id in (
        select product_id from public.stock_levels where warehouse_id = p_warehouse and qty <> 0
      ))
    order by lower(name), id offset p_offset limit least(p_limit, 500)
  );
begin
  return json_build_object(
    'items', (select coalesce(json_agg(private.product_json(p, with_cost)), '[]') from unnest(page) p),
    'warehouses', private.warehouses_json(p_company),
    'totals', (
      select json_build_object(
        'products', count(*) filter (where not archived),
        'low', count(*) filter (where low and not archived),
        'archived', count(*) filter (where archived),
        'value', case when with_cost then coalesce(sum(round(on_hand * unit_cost)), 0) end
      )
      from public.products where company_id = p_company
    )
  );
end $$;

create function public.stock_product(p_company uuid, p_product uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  with_cost boolean := private.sees_stock_costs(p_company);
  product public.products;
begin
  select * into product from public.products where id = p_product and company_id = p_company;
  if not found then
    perform private.refuse('product_unavailable');
  end if;
  return private.product_json(product, with_cost);
end $$;

-- A label that the company printed itself may carry the SKU. A barcode comes first.
create function public.product_by_code(p_company uuid, p_code text) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  with_cost boolean := private.sees_stock_costs(p_company);
begin
  return json_build_object('product', coalesce(
    (
      select private.product_json(p, with_cost) from public.products p
      where company_id = p_company and private.barcode_key(barcode) = private.barcode_key(p_code)
    ),
    (
      select private.product_json(p, with_cost) from public.products p
      where company_id = p_company and lower(sku) = lower(p_code)
    )
  ));
end $$;

-- A product with a page of its movements, the last to arrive first.
create function public.product_history(
  p_company uuid, p_product uuid, p_offset integer default 0, p_limit integer default 30
) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  product json := public.stock_product(p_company, p_product);
  with_cost boolean := private.sees_stock_costs(p_company);
begin
  return (
    select json_build_object(
      'product', product,
      'items', coalesce(json_agg(json_build_object(
        'id', (m).id, 'type', (m).type, 'at', private.ms((m).at), 'note', (m).note,
        'qty', private.decimal_text(abs((m).qty)),
        'change', private.decimal_text(
          case when (m).type in ('in', 'adjust') then (m).qty when (m).type = 'transfer' then 0 else -(m).qty end
        ),
        'balance', private.decimal_text((m).balance),
        'warehouseBalance', private.decimal_text((m).warehouse_balance),
        'warehouse', (select name from public.warehouses where id = (m).warehouse_id),
        'toWarehouse', (select name from public.warehouses where id = (m).to_warehouse_id),
        'project', (select name from public.projects where id = (m).project_id),
        'by', (select name from public.members where id = (m).created_by),
        'unitCost', case when with_cost then (m).unit_cost end,
        'cost', case when with_cost then (m).cost end,
        'standing', case
          when (m).reverses_id is not null then 'reversal'
          when (select true from public.stock_movements where reverses_id = (m).id) then 'reversed'
          when private.is_reversible(m) then 'reversible'
          else 'final'
        end
      ) order by (m).position desc), '[]')
    )
    from (
      select m from public.stock_movements m
      where product_id = p_product
      order by position desc offset p_offset limit least(p_limit, 500)
    ) page
  );
end $$;

create function public.warehouse_list(p_company uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
begin
  perform private.me(p_company, '{stockManage}');
  return (
    select coalesce(json_agg(
      json_build_object('id', w.id, 'name', w.name, 'products', held.products, 'value', held.value)
      order by w.created_at, w.name
    ), '[]')
    from public.warehouses w, lateral (
      select count(*) as products, coalesce(sum(round(l.qty * p.unit_cost)), 0) as value
      from public.stock_levels l join public.products p on p.id = l.product_id and p.company_id = p_company
      where l.warehouse_id = w.id and l.qty <> 0
    ) held
    where w.company_id = p_company and not w.archived
  );
end $$;

-- What a phone keeps to scan and record usage offline: the products edited since a revision, in pages
-- small enough for a weak signal. An archived product comes as its id alone.
create function public.stock_catalogue(p_company uuid, p_since bigint default 0) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.members := private.me(p_company, private.stock_permissions());
  page_size constant integer := 250;
begin
  return (
    select json_build_object(
      'revision', coalesce(max(revision), p_since),
      'complete', count(*) < page_size,
      'products', coalesce(jsonb_agg(jsonb_build_array(id, name, sku, barcode, unit)) filter (where not archived), '[]'),
      'archived', coalesce(json_agg(id) filter (where archived), '[]'),
      'warehouses', private.warehouses_json(p_company),
      'projects', (
        select coalesce(json_agg(json_build_object(
          'id', project.id, 'name', project.name,
          'lastWarehouseId', (
            select warehouse_id from public.stock_movements where project_id = project.id order by at desc limit 1
          )
        ) order by lower(project.name)), '[]')
        from private.usage_projects(me) project where status <> 'done'
      )
    )
    from (
      select * from public.products where company_id = p_company and revision > p_since
      order by revision limit page_size
    ) changed
  );
end $$;

grant execute on function
  public.stock_list, public.stock_product, public.product_by_code, public.product_history,
  public.warehouse_list, public.stock_catalogue
to authenticated;
