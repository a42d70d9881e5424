export const outbox = {
  title: 'Data belum terkirim',
  badge: '{{number}} belum terkirim',
  none: 'Tidak ada',
  empty: 'Semua sudah terkirim',
  emptyHelp: 'Yang Anda catat tanpa sinyal menunggu di sini, lalu terkirim sendiri.',
  savedOnPhone: 'Tersimpan di HP ini',
  waitingHelp: 'Akan terkirim sendiri, dengan jam aslinya',
  waiting: 'Menunggu',
  refused: 'Ditolak',
  refusedTitle: 'Ditolak: {{what}}',
  sendNow: 'Kirim sekarang',
  saveAndSend: 'Simpan dan kirim',
  timeStands: 'Jam dan tempat tetap seperti yang tercatat.',
  discard: 'Buang',
  discardTitle: 'Buang data ini?',
  discardHelp: 'Data dihapus dari HP ini dan tidak akan dikirim.',
  discardShiftHelp:
    'Absen pulang, selfie, dan posisinya ikut terbuang, dan jam kerja ini tidak dihitung.',
  confirmDiscard: 'Ya, buang',
  kinds: { clockIn: 'Absen masuk', clockOut: 'Absen pulang', pings: 'Titik posisi' },
  refusals: {
    storage_full:
      'Penyimpanan HP penuh, jadi Regu tidak bisa menyimpan. Kosongkan ruang, lalu coba lagi.',
    file_lost: 'Berkasnya sudah tidak ada di HP ini.',
  },
};
