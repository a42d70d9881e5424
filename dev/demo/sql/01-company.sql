create function pg_temp.id(name text) returns uuid language sql return md5('regu-demo-' || name)::uuid;

-- The same fraction from 0 to 1 for the same text.
create function pg_temp.chance(seed text) returns float8 language sql
return ('x' || left(md5(seed), 6))::bit(24)::int / 16777216.0;

create function pg_temp.today() returns date language sql return private.local_date(now(), 'WIB');

create temp table people (key text, name text, role public.member_role, project text);
insert into people values
  ('hendra', 'Hendra Wijaya', 'admin', null),
  ('ratna', 'Ratna Sari', 'manager', 'cibubur'),
  ('siti', 'Siti Maryam', 'worker', 'cibubur'),
  ('budi', 'Budi Santoso', 'worker', 'cibubur'),
  ('agus', 'Agus Hidayat', 'worker', 'cibubur'),
  ('eko', 'Eko Prasetyo', 'worker', 'cibubur'),
  ('joko', 'Joko Susilo', 'worker', 'cibubur'),
  ('asep', 'Asep Saepudin', 'worker', 'cibubur'),
  ('yanto', 'Yanto', 'worker', 'cibubur'),
  ('rina', 'Rina Putri', 'worker', 'cikeas'),
  ('made', 'I Made Wirawan', 'worker', 'cikeas'),
  ('fajar', 'Fajar Nugroho', 'worker', 'cikeas'),
  ('togar', 'Togar Simanjuntak', 'worker', 'cikeas'),
  ('dewi', 'Dewi Wulandari', 'worker', 'cileungsi');

insert into public.companies (id, name, npwp, timezone, created_at)
values (pg_temp.id('company'), 'PT Karya Bangun Nusantara', '0000000000000001', 'WIB', now() - interval '45 days');

insert into public.members (id, company_id, name, role, permissions, created_at)
select pg_temp.id(key), pg_temp.id('company'), name, role, permissions, now() - interval '45 days'
from people join role_permissions using (role);

insert into public.member_contacts (member_id, company_id, email, phone)
select pg_temp.id(key), pg_temp.id('company'), key || '@karyabangun.test', '+6280000000' || 10 + row_number() over ()
from people;

insert into public.projects (id, company_id, name, client, budget, site_lat, site_lng, site_radius_m)
values
  (pg_temp.id('cibubur'), pg_temp.id('company'), 'Ruko Cibubur', 'CV Sinar Niaga', 850000000, -6.3700, 106.9020, 150),
  (pg_temp.id('cikeas'), pg_temp.id('company'), 'Perumahan Cikeas', 'PT Griya Asri', 1400000000, -6.3960, 106.9330, 250),
  (pg_temp.id('cileungsi'), pg_temp.id('company'), 'Gudang Cileungsi', 'PT Logistik Prima', 320000000, -6.3790, 106.9640, 200);

insert into public.project_members (project_id, member_id, company_id)
select pg_temp.id(project), pg_temp.id(key), pg_temp.id('company') from people where project is not null;
