export const inbox = {
  title: 'Notifikasi',
  bell: 'Notifikasi, {{number}} belum dibaca',
  unread: 'Baru',
  search: 'Cari notifikasi',
  markAllRead: 'Tandai semua dibaca',
  empty: 'Belum ada notifikasi',
  emptyHelp: 'Keputusan atas pengajuan Anda dan kabar lainnya muncul di sini.',
};
