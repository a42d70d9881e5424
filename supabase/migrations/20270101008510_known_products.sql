-- For each { sku, barcode, name } of a list, which of the three a product already has, or null.
-- Archived products count, since they keep their codes.
create function public.known_products(p_company uuid, p_products jsonb) returns json
language plpgsql stable security definer set search_path = '' as $$
begin
  perform private.me(p_company, '{stockManage}');
  return (
    with ours as (select sku, barcode, name from public.products where company_id = p_company)
    select coalesce(json_agg(
      case
        when lower(listed ->> 'sku') in (select lower(sku) from ours) then 'sku'
        when private.barcode_key(listed ->> 'barcode') in (select private.barcode_key(barcode) from ours) then 'barcode'
        when lower(listed ->> 'name') in (select lower(name) from ours) then 'name'
      end order by position
    ), '[]')
    from jsonb_array_elements(p_products) with ordinality as list (listed, position)
  );
end $$;

grant execute on function public.known_products to authenticated;
