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
};
