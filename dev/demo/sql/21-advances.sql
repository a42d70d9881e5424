-- Since the last payday.
select
  pg_temp.advance('siti', 1500000, 6, 'rejected', 'Perbaikan atap rumah', 'Terlalu besar untuk sekali potong. Ajukan bertahap, ya.'),
  pg_temp.advance('siti', 500000, 5, 'approved', 'Perbaikan atap rumah'),
  pg_temp.advance('made', 1250000, 6, 'approved', 'Tiket pulang ke Gianyar'),
  pg_temp.advance('agus', 350000, 4, 'approved', 'Servis motor'),
  pg_temp.advance('eko', 200000, 4, 'approved', null),
  pg_temp.advance('yanto', 150000, 3, 'approved', 'Uang makan'),
  pg_temp.advance('dewi', 600000, 2, 'approved', 'Berobat ibu'),
  pg_temp.advance('fajar', 2000000, 2, 'requested', 'Biaya persalinan istri'),
  pg_temp.advance('agus', 300000, 1, 'requested', 'Bayar listrik dan air');
