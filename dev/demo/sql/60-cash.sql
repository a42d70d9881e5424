create temp table demo_lines (key text, position integer, description text, qty numeric, unit_price bigint);
insert into demo_lines values
  ('pagar', 1, 'Tembok pagar bata, tinggi 2 m (per meter)', 84, 450000),
  ('pagar', 2, 'Gerbang besi hollow, terpasang', 1, 10200000),
  ('muka', 1, 'Uang muka 10% sesuai kontrak', 1, 140000000),
  ('termin1', 1, 'Termin 1: galian, fondasi dan sloof', 1, 127500000),
  ('salah', 1, 'Struktur baja', 1, 69000000),
  ('baja', 1, 'Struktur baja WF, terpasang (per kg)', 3200, 30000),
  ('lantai', 1, 'Lantai beton K-300, tebal 15 cm (per m²)', 412.5, 185000),
  ('lantai', 2, 'Floor hardener (per m²)', 412.5, 28000),
  ('lantai', 3, 'Sewa pompa beton (per hari)', 2, 3750000),
  ('termin2', 1, 'Termin 2: kolom dan dinding lt. 1', 1, 170000000),
  ('termin2', 2, 'Pekerjaan tambah: bak kontrol', 4, 850000);

insert into public.invoices (
  id, company_id, kind, number, party, total, date, due_date, category, project_id, payment_note, created_by, created_at
)
select pg_temp.id('invoice-' || key), p.company_id, 'invoice',
  format('%s/INV/KBN/%s', lpad((17 + row_number() over (order by ago desc))::text, 3, '0'), to_char(pg_temp.today() - ago, 'YYYY')),
  p.client, (select sum(round(qty * unit_price)) from demo_lines line where line.key = invoice.key),
  pg_temp.today() - ago, pg_temp.today() - ago + 14, 'sales', p.id,
  E'Transfer ke rekening 000-000-0001\na.n. PT Karya Bangun Nusantara', pg_temp.id('hendra'), now() - ago * interval '1 day'
from (values
  ('muka', 'cikeas', 42), ('pagar', 'pagar', 34), ('termin1', 'cibubur', 26), ('salah', 'cileungsi', 18),
  ('baja', 'cileungsi', 17), ('lantai', 'cileungsi', 5), ('termin2', 'cibubur', 3)
) as invoice (key, project, ago)
join public.projects p on p.id = pg_temp.id(project);

insert into public.invoice_lines (invoice_id, company_id, position, description, qty, unit_price)
select pg_temp.id('invoice-' || key), pg_temp.id('company'), position, description, qty, unit_price from demo_lines;

insert into public.invoices (
  id, company_id, kind, number, party, total, date, due_date, category, project_id, note, created_by, created_at
)
select pg_temp.id('invoice-' || key), pg_temp.id('company'), 'bill', number, party, total, pg_temp.today() - ago,
  pg_temp.today() - ago + term, category::public.cash_category, pg_temp.id(project), note, pg_temp.id('hendra'),
  now() - ago * interval '1 day'
from (values
  ('wf', 'BP-1182', 'PT Baja Perkasa', 58400000, 38, 30, 'materials', 'cileungsi', 'Baja WF 200 dan gording'),
  ('ekskavator', '0457/SA', 'CV Sarana Alat', 21600000, 31, 14, 'rent', 'cikeas', 'Ekskavator, 12 hari'),
  ('beton', 'RM-20931', 'PT Beton Mandiri', 54250000, 16, 14, 'materials', 'cileungsi', 'Readymix K-300, 62 m³'),
  ('perancah', '0488/SA', 'CV Sarana Alat', 7800000, 9, 14, 'rent', 'cibubur', 'Perancah 120 set, satu bulan'),
  ('listrik', null, 'Pengelola Ruko Kranggan', 1845000, 4, 10, 'utilities', null, 'Listrik dan air kantor')
) as bill (key, number, party, total, ago, term, category, project, note);

insert into public.payments (id, company_id, invoice_id, amount, date, method, note, created_by, created_at)
select pg_temp.id('payment-' || key || ago), company_id, id, coalesce(amount, total), pg_temp.today() - ago,
  method::public.payment_method, payment.note, created_by, now() - ago * interval '1 day'
from (values
  ('muka', null, 36, 'transfer', null),
  ('pagar', 24000000, 29, 'transfer', null),
  ('pagar', 24000000, 20, 'transfer', 'Pelunasan'),
  ('termin1', 50000000, 15, 'giro', 'Giro no. 204418'),
  ('termin1', 30000000, 2, 'transfer', 'Sisanya dijanjikan minggu depan'),
  ('baja', 60000000, 9, 'transfer', null),
  ('baja', 36000000, 5, 'transfer', null),
  ('lantai', 40000000, 0, 'transfer', null),
  ('wf', 30000000, 33, 'transfer', 'Uang muka'),
  ('wf', 28400000, 11, 'transfer', null),
  ('ekskavator', null, 22, 'transfer', null),
  ('beton', 30000000, 4, 'transfer', null),
  ('listrik', null, 1, 'qris', null)
) as payment (key, amount, ago, method, note)
join public.invoices on id = pg_temp.id('invoice-' || key);

update public.invoices i set paid = coalesce((select sum(amount) from public.payments where invoice_id = i.id), 0)
where company_id = pg_temp.id('company');

select private.post_cash(
  m, 'payment', p.id, case kind when 'invoice' then 'in' else 'out' end::public.cash_direction,
  amount, category, p.date, project_id
)
from public.payments p join public.invoices i on i.id = invoice_id join public.members m on m.id = p.created_by
where p.company_id = pg_temp.id('company');

select private.void_invoice(m, pg_temp.id('invoice-salah'), 'Salah ketik nilai, diganti faktur baru')
from public.members m where id = pg_temp.id('hendra');

select private.post_cash(
  m, 'manual', pg_temp.id('cash-' || ago), direction::public.cash_direction, amount, category::public.cash_category,
  pg_temp.today() - ago, p_note => note
)
from public.members m, (values
  ('in', 85000000, 'opening', 45, 'Rekening giro dan kas kecil'),
  ('in', 50000000, 'capital', 27, 'Tambahan modal untuk Cikeas'),
  ('out', 3710000, 'other', 24, 'PPh final jasa konstruksi'),
  ('out', 15000000, 'capital', 3, 'Prive')
) as entry (direction, amount, category, ago, note)
where m.id = pg_temp.id('hendra');
