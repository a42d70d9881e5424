create temp table demo_purchases (
  key text, days_ago integer, supplier text, status public.purchase_status, note text, reason text, received_ago integer
);
insert into demo_purchases values
  ('keramik', 16, 'Toko Keramik Indah', 'received', '', null, 12),
  ('pasir', 9, 'CV Alam Jaya', 'cancelled', '', 'Tambang tutup seminggu, stok kita masih cukup.', null),
  ('bekisting', 4, 'TB Sumber Jaya', 'received', 'Untuk bekisting lantai 2.', null, 1),
  ('besi', 2, 'PT Baja Perkasa', 'ordered', 'Kirim ke Gudang Utama sebelum jam 10.', null, null),
  ('cat', 1, 'TB Sumber Jaya', 'submitted', 'Warna harus satu batch.', null, null),
  ('paku', 1, 'TB Sumber Jaya', 'draft', '', null, null);

insert into public.purchases (id, company_id, position, supplier, date, note, status, requested_by, warehouse_id)
select pg_temp.id('purchase-' || key), pg_temp.id('company'), row_number() over (), supplier, pg_temp.today() - days_ago,
  note, status, pg_temp.id('ratna'), case status when 'received' then pg_temp.id('main store') end
from demo_purchases;

insert into public.purchase_lines (purchase_id, company_id, position, product_id, qty, unit_cost, received_qty)
select pg_temp.id('purchase-' || key), pg_temp.id('company'), row_number() over (partition by key), pg_temp.id(sku),
  qty, unit_cost, received
from (values
  ('keramik', 'KRM-60', 80, 80), ('pasir', 'PSR-BT', 14, null), ('bekisting', 'TRP-09', 40, 40),
  ('bekisting', 'KSO-46', 120, 100), ('besi', 'BSI-13', 150, null), ('besi', 'KWT-BD', 50, null),
  ('cat', 'CAT-20', 12, null), ('cat', 'MRT-40', 20, null), ('paku', 'PKU-07', 25, null)
) line (key, sku, qty, received)
join materials using (sku);

update public.purchases p set total = (select sum(cost) from public.purchase_lines where purchase_id = p.id)
where company_id = pg_temp.id('company');

select private.post_movement(
  m, gen_random_uuid(), 'in', product_id, warehouse_id, received_qty, p_unit_cost => unit_cost, p_source => p.id,
  p_note => number || ' · ' || p.supplier, p_at => private.day_start(pg_temp.today() - received_ago, 'WIB') + interval '16.5h'
)
from demo_purchases
join public.purchases p on p.id = pg_temp.id('purchase-' || key)
join public.purchase_lines on purchase_id = p.id
join public.members m on m.id = requested_by
where received_qty > 0;

update public.purchases p set bill_id = private.bill_purchase(
  m, p.id, p.supplier, (select sum(received_cost)::bigint from public.purchase_lines where purchase_id = p.id),
  pg_temp.today() - received_ago, pg_temp.today() - received_ago + 14, p.number
)
from demo_purchases, public.members m
where p.id = pg_temp.id('purchase-' || key) and m.id = requested_by and received_ago is not null;

insert into public.spending_steps (id, company_id, subject_id, step, amount, reason, member_id, at)
select gen_random_uuid(), company_id, p.id, step::public.spending_step, case step when 'requested' then total end,
  case step when 'cancelled' then reason end, pg_temp.id(who), private.day_start(pg_temp.today() - ago, 'WIB') + hour * interval '1h'
from demo_purchases
join public.purchases p on p.id = pg_temp.id('purchase-' || key),
lateral (values
  ('requested', 'ratna', days_ago, 9.2, p.status <> 'draft'),
  ('approved', 'hendra', days_ago, 11.7, p.status >= 'ordered'),
  ('received', 'ratna', received_ago, 16.5, p.status = 'received'),
  ('cancelled', 'ratna', days_ago - 1, 8.4, p.status = 'cancelled')
) steps (step, who, ago, hour, taken)
where taken;
