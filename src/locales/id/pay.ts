export const pay = {
  title: 'Gaji saya',
  earned: 'Upah berjalan',
  since: '{{days}} kerja sejak {{date}}\nBelum termasuk potongan',
  nothingYet: 'Upah dihitung setelah Anda absen pulang.',
  nothingSincePayday:
    'Hari sebelumnya sudah masuk slip gaji. Hari baru dihitung setelah absen pulang.',
  seeDays: 'Lihat rincian per hari',
  beforeDeductions: 'Kasbon dan penyesuaian dihitung saat gajian.',
  uncounted: {
    unsent: 'Ada absen yang masih di HP ini. Upahnya dihitung setelah terkirim.',
    noWage: 'Ada hari yang upahnya belum diatur admin, jadi belum dihitung.',
    overtime: 'Ada shift tanpa absen pulang. Lemburnya dihitung setelah dikonfirmasi manajer.',
    active: 'Shift yang sedang berjalan dihitung setelah absen pulang.',
  },
  noWage: 'Upah belum diatur',
  noWageHelp: 'Upah diatur oleh admin perusahaan.',
  payslips: 'Slip gaji',
  noPayslips: 'Belum ada slip gaji',
  noPayslipsHelp: 'Slip muncul di sini setiap gajian.',
  paidIn: 'Total {{year}}',
};
