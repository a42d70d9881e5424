create temp table demo_expenses (
  key text, who text, days_ago integer, amount bigint, category public.cash_category, status public.expense_status,
  note text, reason text
);
insert into demo_expenses values
  ('solar', 'budi', 1, 250000, 'fuel', 'submitted', 'Solar pikap, antar semen', null),
  ('molen', 'made', 2, 1850000, 'rent', 'submitted', 'Sewa molen 7 hari', null),
  ('parkir', 'siti', 1, 15000, 'transport', 'submitted', 'Parkir di toko bangunan', null),
  ('galon', 'siti', 1, 42000, 'meals', 'draft', 'Air galon', null),
  ('nasi', 'siti', 3, 184000, 'meals', 'rejected', 'Makan lembur 7 orang', 'Di nota tertulis Rp 154.000. Tolong disesuaikan.'),
  ('gerinda', 'siti', 5, 137000, 'tools', 'approved', 'Mata gerinda, benang, sarung tangan', null),
  ('token', 'dewi', 4, 202500, 'utilities', 'approved', 'Token listrik bedeng', null),
  ('tol', 'fajar', 6, 64000, 'transport', 'approved', 'Tol ke Cikarang, ambil besi', null),
  ('tol2', 'fajar', 7, 64000, 'transport', 'voided', 'Tol ke Cikarang', 'Tercatat dua kali.'),
  ('terpal', 'agus', 11, 380000, 'materials', 'approved', 'Terpal 6×8 untuk tutup semen', null),
  ('pompa', 'ratna', 15, 2450000, 'tools', 'approved', 'Pompa celup untuk galian', null),
  ('iuran', 'ratna', 19, 500000, 'other', 'approved', 'Iuran keamanan RW', null),
  ('ojek', 'siti', 22, 38000, 'transport', 'approved', 'Ojek antar gambar kerja', null),
  ('cor', 'rina', 26, 420000, 'meals', 'approved', 'Konsumsi pengecoran sloof', null);

insert into demo_expenses
select 'solar' || week, 'budi', 1 + week * 7, 200000 + week % 3 * 50000, 'fuel', 'approved', 'Solar pikap', null
from generate_series(1, 5) week;

insert into public.expenses (id, company_id, member_id, amount, category, project_id, date, note, status, saved_at, approver_id)
select pg_temp.id('expense-' || e.key), pg_temp.id('company'), pg_temp.id(who), amount, category, pg_temp.id(project),
  pg_temp.today() - days_ago, note, status,
  private.day_start(pg_temp.today() - days_ago, 'WIB') + interval '13h' + pg_temp.chance(e.key) * interval '4h',
  case when status >= 'approved' then pg_temp.id(case who when 'ratna' then 'hendra' else 'ratna' end) end
from demo_expenses e join people on people.key = who;

insert into public.spending_steps (id, company_id, subject_id, step, amount, reason, member_id, at)
select gen_random_uuid(), company_id, e.id, step::public.spending_step, case step when 'requested' then e.amount end,
  case step when e.status::text then reason end,
  case step when 'requested' then member_id else coalesce(approver_id, pg_temp.id('ratna')) end, saved_at + minutes * interval '1 minute'
from demo_expenses
join public.expenses e on e.id = pg_temp.id('expense-' || key),
lateral (values
  ('requested', 0, e.status <> 'draft'), ('rejected', 47, e.status = 'rejected'),
  ('approved', 83, e.status >= 'approved'), ('voided', 1630, e.status = 'voided')
) steps (step, minutes, taken)
where taken;

select private.post_cash(m, 'expense', e.id, 'out', amount, category, date, project_id)
from public.expenses e join public.members m on m.id = approver_id
where e.company_id = pg_temp.id('company')
order by date;

select private.reverse_cash(m, 'expense', pg_temp.id('expense-' || key), reason)
from demo_expenses, public.members m where status = 'voided' and m.id = pg_temp.id('ratna');
