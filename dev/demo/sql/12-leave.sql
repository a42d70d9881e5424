insert into public.leave_requests (
  id, company_id, member_id, kind, from_date, to_date, note, status, requested_at, decided_by, decided_at, rejection_reason
)
select pg_temp.id('leave-' || who || first_day), pg_temp.id('company'), pg_temp.id(who), kind::public.leave_kind,
  pg_temp.today() + first_day, pg_temp.today() + last_day, note, status::public.leave_status, asked,
  case when status <> 'requested' then pg_temp.id('ratna') end,
  case when status <> 'requested' then asked + interval '95 minutes' end, reason
from (
  values
    ('made', 'annual', 9, 13, 3, 'requested', 'Pulang ke Gianyar untuk upacara keluarga.', null),
    ('siti', 'permit', 4, 4, 2, 'requested', 'Mengambil rapor anak.', null),
    ('asep', 'sick', 2, 3, 1, 'requested', 'Cabut gigi di puskesmas, diminta istirahat dua hari.', null),
    ('ratna', 'annual', 20, 22, 1, 'requested', 'Pernikahan adik di Solo.', null),
    ('joko', 'sick', 0, 1, 1, 'approved', 'Demam sejak sore.', null),
    ('siti', 'annual', 16, 18, 4, 'approved', 'Menengok orang tua di Garut.', null),
    ('siti', 'annual', 7, 9, 6, 'rejected', 'Menengok orang tua di Garut.', 'Minggu itu ada pengecoran lantai 2. Bisa digeser?'),
    ('togar', 'permit', 6, 6, 5, 'approved', 'Memperpanjang SIM.', null)
) requests (who, kind, first_day, last_day, days_ago, status, note, reason),
lateral (
  select private.day_start(pg_temp.today() - days_ago, 'WIB') + interval '17h' + pg_temp.chance(who || first_day) * interval '2h'
) moment (asked);

insert into public.notifications (company_id, member_id, title, body, link, created_at, read_at)
select company_id, member_id,
  case status
    when 'approved' then private.in_words('Annual leave approved', 'Cuti disetujui')
    else private.in_words('Annual leave rejected', 'Cuti ditolak')
  end,
  private.in_words(concat(dates, E'\nReason: ' || rejection_reason), concat(dates, E'\nAlasan: ' || rejection_reason)),
  '/leave/' || id, decided_at, case status when 'rejected' then decided_at + interval '1h' end
from public.leave_requests, concat(to_char(from_date, 'DD/MM'), '–', to_char(to_date, 'DD/MM/YYYY')) dates
where member_id = pg_temp.id('siti') and decided_at is not null
order by decided_at;
