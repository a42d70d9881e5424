insert into public.warehouses (id, company_id, name, created_at)
values
  (pg_temp.id('main store'), pg_temp.id('company'), 'Gudang Utama', now() - interval '45 days'),
  (pg_temp.id('cibubur store'), pg_temp.id('company'), 'Bedeng Cibubur', now() - interval '40 days'),
  (pg_temp.id('cikeas store'), pg_temp.id('company'), 'Bedeng Cikeas', now() - interval '35 days');

-- `portion` is what a crew uses at a time. Bulk goods are sent to the site sheds first.
create temp table materials (
  sku text, name text, barcode text, unit text, unit_cost bigint, min_qty numeric, opening numeric, portion numeric, bulk boolean
);
insert into materials values
  ('SMN-50', 'Semen PCC 50 kg', '2000000000015', 'sak', 68000, 60, 480, 12, true),
  ('MRT-40', 'Mortar perekat 40 kg', '2000000000022', 'sak', 92000, 20, 140, 4, true),
  ('BSI-10', 'Besi beton 10 mm', '2000000000039', 'batang', 78500, 80, 600, 20, true),
  ('BSI-13', 'Besi ulir 13 mm', '2000000000046', 'batang', 132000, 100, 150, 10, false),
  ('BTR-10', 'Bata ringan 10 cm', null, 'm³', 615000, 8, 54, 1.5, true),
  ('PSR-BT', 'Pasir beton', null, 'm³', 340000, 10, 72, 2.5, false),
  ('SPL-12', 'Batu split 1/2', null, 'm³', 365000, 8, 48, 1.75, false),
  ('KWT-BD', 'Kawat bendrat', '2000000000053', 'kg', 21000, 25, 50, 4.5, false),
  ('PKU-07', 'Paku 7 cm', '2000000000060', 'kg', 19500, 10, 60, 2, false),
  ('TRP-09', 'Tripleks 9 mm', '2000000000077', 'lembar', 118000, 20, 120, 6, false),
  ('KSO-46', 'Kayu kaso 4×6', null, 'batang', 27000, 50, 300, 15, false),
  ('PVC-04', 'Pipa PVC 4 inci', '2000000000084', 'batang', 164000, 10, 48, 2, false),
  ('CAT-20', 'Cat tembok putih 20 kg', '2000000000091', 'pail', 685000, 4, 0, 0, false),
  ('KRM-60', 'Keramik lantai 60×60', '2000000000107', 'dus', 142000, 0, 160, 0, false);

insert into public.products (id, company_id, name, sku, barcode, unit, unit_cost, min_qty)
select pg_temp.id(sku), pg_temp.id('company'), name, sku, barcode, unit, unit_cost, min_qty from materials;

create temp table stock_diary (
  days_ago integer, hour numeric, who text, type public.movement_type, sku text, qty numeric,
  store text, to_store text, project text, note text
);

insert into stock_diary
select 30, 8, 'ratna', 'in', sku, opening, 'main', null, null, 'Stok awal' from materials where opening > 0;

insert into stock_diary
select 28, 9.5, 'ratna', 'transfer', sku, portion * 8, 'main', site, null, null
from materials, unnest('{cibubur,cikeas}'::text[]) site where bulk;

insert into stock_diary
select 1 + turn * 7 + floor(pg_temp.chance(sku || site) * 5), 8 + pg_temp.chance(site || sku || turn) * 8,
  crew[1 + turn % cardinality(crew)], 'usage', sku, portion,
  case when bulk and site <> 'cileungsi' then site else 'main' end, null, site, null
from materials,
  (values ('cibubur', '{budi,agus,siti}'::text[], 4), ('cikeas', '{made,rina}', 3), ('cileungsi', '{dewi}', 1)) sites (site, crew, turns),
  generate_series(0, turns - 1) turn
where portion > 0;

insert into stock_diary values
  (9, 10.25, 'ratna', 'out', 'SMN-50', 6, 'main', null, null, 'Mengeras, kena hujan'),
  (4, 16.5, 'hendra', 'adjust', 'SMN-50', 268, 'main', null, null, 'Opname bulanan');

select private.post_movement(
  m, gen_random_uuid(), type, pg_temp.id(sku), pg_temp.id(store || ' store'), qty,
  p_to_warehouse => pg_temp.id(to_store || ' store'), p_project => pg_temp.id(project), p_note => note,
  p_task => (
    select id from public.tasks
    where project_id = pg_temp.id(project) and assignee_id = m.id and status <> 'todo' and days_ago < 7 and bulk
    order by title limit 1
  ),
  p_at => private.day_start(pg_temp.today() - days_ago, 'WIB') + hour * interval '1 hour'
)
from stock_diary join materials using (sku) join public.members m on m.id = pg_temp.id(who)
order by days_ago desc, hour;
