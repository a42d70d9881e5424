-- Adds all of a list or none of it. A repeat skips what is there, so it never undoes a later edit.
create function public.add_products(p_company uuid, p_products jsonb, p_first_warehouse text) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.edit_catalogue(p_company);
  perform public.save_product(p_company, id, name, sku, unit, "unitCost", "minQty", p_first_warehouse, nullif(barcode, ''))
  from jsonb_to_recordset(p_products)
    as given (id uuid, name text, sku text, barcode text, unit text, "unitCost" bigint, "minQty" text)
  where not exists (select from public.products p where p.id = given.id and p.company_id = p_company);
  return 'true';
end $$;

grant execute on function public.add_products to authenticated;
