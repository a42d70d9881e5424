insert into public.projects (id, company_id, name, client, status, budget)
values
  (pg_temp.id('klinik'), pg_temp.id('company'), 'Klinik Pratama Jatisampurna', 'Yayasan Sehat Bersama', 'planned', 610000000),
  (pg_temp.id('pagar'), pg_temp.id('company'), 'Pagar SD Harapan Bangsa', 'Yayasan Harapan Bangsa', 'done', 48000000);

insert into public.tasks (id, company_id, project_id, title, assignee_id, due_date, status, weight, status_at, created_at)
select pg_temp.id('task-' || key), pg_temp.id('company'), pg_temp.id(project), title, pg_temp.id(assignee),
  pg_temp.today() + due_in, status::public.task_status, weight,
  now() + least(due_in, -1) * interval '1 day', now() - interval '40 days'
from (values
  ('galian', 'cibubur', 'Galian dan fondasi', 'budi', -28, 'done', 5),
  ('sloof', 'cibubur', 'Sloof dan kolom lt. 1', 'agus', -16, 'done', 4),
  ('dinding', 'cibubur', 'Dinding bata lt. 1', 'joko', -5, 'done', 3),
  ('pipa', 'cibubur', 'Pipa air kotor lt. 1', 'eko', -2, 'inProgress', 1),
  ('bekisting', 'cibubur', 'Pasang bekisting lt. 2', 'siti', 1, 'inProgress', 2),
  ('besi', 'cibubur', 'Rakit besi pelat lt. 2', 'budi', 3, 'inProgress', 3),
  ('cor', 'cibubur', 'Cor pelat lt. 2', 'siti', 6, 'todo', 4),
  ('opname', 'cibubur', 'Opname bersama klien', 'ratna', 8, 'todo', 1),
  ('atap', 'cibubur', 'Rangka atap baja ringan', null, null, 'todo', 3),
  ('lahan', 'cikeas', 'Pematangan lahan', 'togar', -20, 'done', 4),
  ('fondasi', 'cikeas', 'Fondasi blok A', 'made', 4, 'inProgress', 5),
  ('saluran', 'cikeas', 'Saluran drainase', 'fajar', 9, 'inProgress', 3),
  ('patok', 'cikeas', 'Ukur dan patok blok B', 'rina', 12, 'todo', 1),
  ('paving', 'cikeas', 'Paving jalan utama', null, 30, 'todo', 4),
  ('baja', 'cileungsi', 'Struktur baja', 'dewi', -18, 'done', 6),
  ('lantai', 'cileungsi', 'Lantai beton', 'dewi', -6, 'done', 4),
  ('pintu', 'cileungsi', 'Pintu geser dan cat', 'dewi', 5, 'inProgress', 2),
  ('tembok', 'pagar', 'Tembok pagar dan gerbang', 'asep', -35, 'done', 1)
) as task (key, project, title, assignee, due_in, status, weight);

insert into public.project_notes (company_id, project_id, task_id, report_date, author_id, text, written_at)
select pg_temp.id('company'), pg_temp.id(project), pg_temp.id('task-' || task),
  case when task is null then pg_temp.today() - ago end, pg_temp.id(author), text,
  private.day_start(pg_temp.today() - ago, 'WIB') + interval '15h' + pg_temp.chance(text) * interval '2h'
from (values
  ('cibubur', null, 'ratna', 1, 'Bekisting lt. 2 sudah sekitar 70%. Besi 10 mm datang siang. Hujan pukul 14.00–15.00, kerja berhenti sebentar.'),
  ('cibubur', null, 'budi', 2, 'Perancah sisi timur selesai. Stok kawat bendrat menipis, mohon dikirim besok pagi.'),
  ('cibubur', null, 'ratna', 5, 'Dinding lt. 1 selesai dan sudah dicek bersama klien. Cuaca cerah seharian.'),
  ('cikeas', null, 'made', 1, 'Fondasi kavling A1–A4 selesai. Galian A5 tergenang, perlu pompa.'),
  ('cileungsi', null, 'dewi', 3, 'Rel pintu geser terpasang. Cat dasar menunggu dinding kering.'),
  ('cibubur', 'bekisting', 'siti', 1, 'Sisi utara dan timur selesai. Kurang 6 lembar tripleks untuk sisi barat.'),
  ('cibubur', 'bekisting', 'ratna', 3, 'Cek elevasi dulu sebelum dikunci. Jarak penyangga paling jauh 60 cm.'),
  ('cibubur', 'pipa', 'eko', 2, 'Masih menunggu sambungan 4 inci dari toko.')
) as note (project, task, author, ago, text);
