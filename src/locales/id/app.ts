export const app = {
  home: 'Beranda',
  more: 'Lainnya',
  groups: { team: 'Personalia', materials: 'Material', money: 'Keuangan', personal: 'Pribadi' },
  greeting: 'Halo, {{name}}',
  nextSteps: 'Langkah berikutnya',
  crashed: 'Layar ini bermasalah',
  crashedHelp: 'Shift Anda dan semua data yang belum terkirim tetap aman.',
  noSettings: 'Regu belum punya server',
  noSettingsHelp: 'Isi pengaturan ini di environment atau di .env, lalu build ulang aplikasi:',
};
