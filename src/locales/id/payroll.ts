export const payroll = {
  units: { hours: '{{number}}j', minutes: '{{number}}m', seconds: '{{number}}dtk' },
  days_one: '{{count}} hari',
  days_other: '{{count}} hari',
  dailyWage: 'Upah harian',
  noWage: 'Upah belum diatur',
  overtime: 'Lembur',
  timeAtRate: '{{time}} × {{rate}} per jam',
  dayByDay: 'Rincian per hari',
  day: {
    worked: 'Lama shift',
    break: 'Istirahat tak dibayar',
    total: 'Pendapatan',
    overtime: 'lembur\u00a0{{time}}',
    pending: 'lembur menunggu ditinjau',
    pendingHelp:
      'Lembur {{time}} dihitung setelah manajer mengonfirmasi atau mengoreksi jam pulang.',
    carried: 'susulan periode lalu',
    carriedHelp:
      'Masih ada kerja setelah gaji tanggal ini difinalkan. Ini bagian yang belum dibayar saat itu.',
    rounding:
      'Lembur adalah kerja di atas 8 jam. Pembulatannya sekali untuk seluruh periode, jadi per hari bisa selisih Rp 1.',
  },
  refusals: {
    period_finalized:
      'Gaji periode ini sudah final, jadi tidak bisa diubah. Gunakan penyesuaian di periode berikutnya.',
    shift_after_payroll:
      'Gaji tanggal itu sudah final sebelum shift ini terkirim. Jamnya sudah diterima admin, dan bisa dibayar sebagai penyesuaian di periode berikutnya.',
    wage_finalized:
      'Ini akan mengubah hari yang gajinya sudah final. Mulai upah baru setelah periode final terakhir.',
    periods_overlap: 'Tanggal ini bertumpuk dengan periode gaji lain.',
    no_such_period: 'Periode gaji ini tidak ada, atau sudah dihapus.',
    no_such_payslip: 'Slip gaji ini tidak ada, atau bukan milik Anda.',
    period_not_over: 'Periode baru bisa difinalkan mulai hari terakhirnya.',
    figures_changed: 'Angkanya berubah sejak Anda lihat. Periksa dulu, lalu finalkan lagi.',
    payroll_shift_active: 'Masih ada yang sedang bekerja di periode ini.',
    payroll_needs_review: 'Ada shift di periode ini yang perlu ditinjau.',
    payroll_wage_missing: 'Ada yang bekerja di periode ini tetapi upahnya belum diatur.',
    payroll_net_negative: 'Ada gaji bersih yang minus.',
    payroll_empty: 'Tidak ada yang perlu dibayar di periode ini.',
  },
  invalid: {
    periodEndsFirst: 'Tidak boleh sebelum hari pertama.',
    payPeriodTooLong: 'Satu periode paling lama 92 hari.',
    aboveDeduction: 'Tidak boleh melebihi sisa kasbon atau upah periode ini.',
  },
};
