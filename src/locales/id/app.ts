export const app = {
  home: 'Beranda',
  more: 'Lainnya',
  greeting: 'Halo, {{name}}',
  nextSteps: 'Langkah berikutnya',
  crashed: 'Layar ini bermasalah',
  crashedHelp: 'Shift Anda dan semua data yang belum terkirim tetap aman.',
  noSettings: 'Regu belum punya server',
  noSettingsHelp: 'Isi pengaturan ini di environment atau di .env, lalu build ulang aplikasi:',
};
