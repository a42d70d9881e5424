export const tracking = {
  title: 'Pelacakan',
  consent: {
    title: 'Lokasi saat bekerja',
    lead: 'Regu mengumpulkan lokasi Anda agar manajer tahu posisi Anda selama shift, bahkan saat aplikasi ditutup atau tidak digunakan.',
    leadWhileOpen:
      'Regu mengumpulkan lokasi Anda agar manajer tahu posisi Anda selama shift. Di sini, hanya saat Regu dibuka.',
    next: 'Jika setuju, HP akan meminta izin. Pilih izinkan sepanjang waktu.',
    what: { title: 'Apa', text: 'Posisi dan sisa baterai, setiap 5 menit atau 100 m.' },
    when: { title: 'Kapan', text: 'Hanya sejak absen masuk sampai absen pulang.' },
    who: { title: 'Siapa yang melihat', text: 'Anda, serta admin dan manajer {{company}}.' },
    howLong: {
      title: 'Berapa lama',
      text: 'Dihapus setelah {{days}} hari. Persetujuan bisa ditarik kapan saja.',
    },
    agree: 'Setuju dan lanjut',
    decline: 'Tidak setuju',
  },
  status: {
    ready: { title: 'Pelacakan siap', text: 'Mulai saat absen masuk' },
    background: { title: 'Pelacakan aktif', text: 'Berhenti saat absen pulang' },
    foreground: { title: 'Pelacakan aktif', text: 'Hanya saat aplikasi dibuka' },
    elsewhere: { title: 'HP ini tidak melacak', text: 'Shift ini berjalan di HP lain' },
    refused: { title: 'Pelacakan mati', text: 'Belum Anda izinkan' },
    revoked: { title: 'Pelacakan mati', text: 'Izin lokasi dicabut' },
    locationOff: { title: 'Pelacakan mati', text: 'Lokasi HP dimatikan' },
    loggedOut: { title: 'Pelacakan mati', text: 'Anda keluar dari akun' },
    unasked: { title: 'Lokasi saat bekerja', text: 'Anda tentukan saat absen pertama' },
    noPhone: { title: 'Anda sudah diabsenkan', text: 'Shift ini bisa Anda lacak di HP ini' },
  },
  checkUp: {
    title: 'Cek pelacakan',
    trackHere: 'Lacak di HP ini',
    onlyWhileOpen:
      'Di sini, pelacakan hanya berjalan saat Regu dibuka. Aplikasi yang terpasang di HP juga melacak di latar belakang.',
    makerHelp:
      'HP ini bisa menghentikan Regu demi hemat baterai. Nama menu bisa berbeda tiap model.',
    privacy: 'Privasi Anda',
    privacyHelp:
      'Anda setuju pada {{time}}. Posisi hanya dicatat selama shift, dan dihapus setelah {{days}} hari.',
    withdraw: 'Tarik persetujuan',
    withdrawHelp:
      'Pelacakan langsung berhenti. Anda tetap bisa absen, dan manajer melihat “pelacakan mati”.',
    confirmWithdraw: 'Ya, tarik',
  },
  checks: {
    consent: {
      good: 'Pelacakan disetujui',
      bad: 'Pelacakan belum disetujui',
      help: 'Baca apa yang dikumpulkan, lalu putuskan.',
    },
    switchedOn: { good: 'Lokasi menyala', bad: 'Lokasi mati', help: 'Nyalakan di pengaturan HP.' },
    permission: {
      good: 'Izin lokasi diberikan',
      bad: 'Izin lokasi belum diberikan',
      help: 'Izinkan lokasi untuk Regu.',
    },
    background: {
      good: 'Diizinkan sepanjang waktu',
      bad: 'Belum diizinkan di latar belakang',
      help: 'Izinkan lokasi sepanjang waktu, agar tetap jalan saat HP di saku.',
    },
    precise: {
      good: 'Lokasi akurat menyala',
      bad: 'Lokasi akurat mati',
      help: 'Nyalakan di izin lokasi Regu.',
    },
    saver: {
      good: 'Penghemat baterai mati',
      bad: 'Penghemat baterai menyala',
      help: 'Lokasi bisa terhenti saat layar mati.',
    },
    unrestricted: {
      good: 'Regu bebas berjalan di latar belakang',
      bad: 'Pengoptimalan baterai bisa menghentikan Regu',
      help: 'Cari Regu di daftar, lalu pilih jangan optimalkan.',
    },
    notifications: {
      good: 'Notifikasi menyala',
      bad: 'Notifikasi mati',
      help: 'Regu tidak bisa mengingatkan absen pulang atau memberi tahu saat pelacakan berhenti.',
    },
  },
  makers: {
    xiaomi: {
      title: 'Di Xiaomi, Redmi, dan POCO',
      steps:
        '1. Di info aplikasi Regu, nyalakan Mulai otomatis.\n2. Di Penghemat baterai, pilih Tidak ada pembatasan.\n3. Kunci Regu di daftar aplikasi terbaru.',
    },
    oppo: {
      title: 'Di OPPO, realme, dan OnePlus',
      steps:
        '1. Di info aplikasi Regu, buka Penggunaan baterai.\n2. Izinkan aktivitas latar belakang dan mulai otomatis.\n3. Kunci Regu di daftar aplikasi terbaru.',
    },
    vivo: {
      title: 'Di vivo dan iQOO',
      steps:
        '1. Di izin aplikasi Regu, nyalakan Mulai otomatis.\n2. Di Baterai, izinkan pemakaian daya tinggi di latar belakang.\n3. Kunci Regu di daftar aplikasi terbaru.',
    },
    infinix: {
      title: 'Di Infinix, TECNO, dan itel',
      steps:
        '1. Di Phone Master, izinkan Regu mulai otomatis.\n2. Di Baterai, matikan penghematan daya untuk Regu.\n3. Kunci Regu di daftar aplikasi terbaru.',
    },
    samsung: {
      title: 'Di Samsung',
      steps:
        '1. Di info aplikasi Regu, buka Baterai, lalu pilih Tidak dibatasi.\n2. Di Batas penggunaan latar belakang, keluarkan Regu dari aplikasi nonaktif.',
    },
    other: {
      title: 'Di HP Android',
      steps: '1. Di info aplikasi Regu, buka Baterai.\n2. Pilih Tidak dibatasi.',
    },
  },
  notices: {
    running: {
      title: 'Anda sedang bekerja',
      body: 'Regu membagikan posisi Anda sampai absen pulang.',
    },
    clockOutDue: {
      title: 'Sudah selesai bekerja?',
      body: 'Shift Anda masih berjalan. Jangan lupa absen pulang.',
    },
    autoCloseNear: {
      title: 'Shift ditutup satu jam lagi',
      body: 'Absen pulang sendiri, agar jam kerja Anda tepat.',
    },
    autoClosed: {
      title: 'Shift Anda ditutup setelah 16 jam',
      body: 'Beri tahu manajer jam pulang Anda yang sebenarnya.',
    },
    closedByManager: {
      title: 'Manajer menutup shift Anda',
      body: 'Jika masih bekerja, absen masuk lagi.',
    },
    silent: {
      title: 'Regu kehilangan posisi Anda',
      body: 'Buka Regu agar pelacakan berjalan lagi.',
    },
    revoked: {
      title: 'Pelacakan berhenti',
      body: 'Izin lokasi Regu dicabut. Manajer melihat “pelacakan mati”.',
    },
    locationOff: {
      title: 'Pelacakan berhenti',
      body: 'Lokasi HP dimatikan. Manajer melihat “pelacakan mati”.',
    },
    storageFull: {
      title: 'Penyimpanan HP penuh',
      body: 'Regu tidak bisa menyimpan posisi Anda. Kosongkan ruang.',
    },
  },
};
