// Model-labelled. Each entry is [role, question, expected tool, expected arguments].
// An entry without `period` expects the tool's default period.
import { monthOf, weekOf } from '@domain/time';
import { inDays } from '../../support/leave';

const formatPeriod = ({ from, to }) => `${from}..${to}`;
const getMonthName = (locale, day) =>
  new Date(day).toLocaleString(locale, { month: 'long', timeZone: 'UTC' });

const today = inDays(0);
const yesterday = inDays(-1);
const tomorrow = inDays(1);
const thisWeek = formatPeriod(weekOf(today));
const lastWeek = formatPeriod(weekOf(today, -1));
const nextWeek = formatPeriod(weekOf(today, 1));
const thisMonth = formatPeriod(monthOf(today));
const lastMonth = formatPeriod(monthOf(today, -1));
const thisYear = `${today.slice(0, 4)}-01-01..${today.slice(0, 4)}-12-31`;
const getLastDays = (count) => `${inDays(1 - count)}..${today}`;
const lastMonthId = getMonthName('id', monthOf(today, -1).from);
const lastMonthEn = getMonthName('en', monthOf(today, -1).from);

// prettier-ignore
export const QUESTIONS = [
  ['manager', 'ada yg terlambat ga pagi ini', 'attendance', { status: 'late' }],
  ['manager', 'Siapa saja yang sudah absen masuk?', 'attendance', { status: 'present' }],
  ['manager', 'kemarin siapa yang bolos', 'attendance', { status: 'absent', period: yesterday }],
  ['manager', 'brp orang yg hadir kmrn', 'attendance', { status: 'present', period: yesterday }],
  ['admin', 'siapa yg paling sering telat bulan ini?', 'attendance', { status: 'late', period: thisMonth }],
  ['manager', 'Budi udah dateng belum?', 'attendance', { person: 'Budi' }],
  ['manager', 'rekap kehadiran agus minggu lalu', 'attendance', { person: 'Agus', period: lastWeek }],
  ['manager', 'siapa yang izin hari ini', 'attendance', { status: 'leave' }],
  ['admin', `absensi bulan ${lastMonthId}`, 'attendance', { period: lastMonth }],
  ['manager', 'siapa yg masih di lapangan sekarang', 'attendance', { status: 'working' }],
  ['worker', 'saya telat berapa kali bulan ini', 'attendance', { status: 'late', period: thisMonth }],
  ['manager', "who hasn't shown up today?", 'attendance', { status: 'absent' }],
  ['manager', 'Was anybody late yesterday?', 'attendance', { status: 'late', period: yesterday }],
  ['admin', 'show me attendance for the last 7 days', 'attendance', { period: getLastDays(7) }],
  ['manager', 'what time did Agus Salem clock in yesterday', 'attendance', { person: 'Agus', period: yesterday }],
  ['manager', "who's off sick this week", 'attendance', { status: 'sick', period: thisWeek }],

  ['worker', 'jam kerja saya minggu ini berapa', 'hours', { period: thisWeek }],
  ['worker', 'lemburku bulan kemarin brp jam ya', 'hours', { show: 'overtime', period: lastMonth }],
  ['manager', 'total lembur semua karyawan bulan ini', 'hours', { show: 'overtime' }],
  ['manager', 'pak agus kerja berapa jam kemarin', 'hours', { person: 'Agus', period: yesterday }],
  ['manager', 'jam kerja di proyek cibubur 2 minggu terakhir', 'hours', { project: 'Cibubur', period: getLastDays(14) }],
  ['worker', 'How many hours have I put in this month?', 'hours', {}],
  ['admin', 'who did the most overtime last week', 'hours', { show: 'overtime', period: lastWeek }],
  ['manager', `Budi's hours in ${lastMonthEn}`, 'hours', { person: 'Budi', period: lastMonth }],

  ['worker', 'besok saya kerja dimana', 'schedule', { period: tomorrow }],
  ['manager', 'jadwal minggu depan', 'schedule', { period: nextWeek }],
  ['worker', 'bsk masuk jam brp', 'schedule', { period: tomorrow }],
  ['manager', 'who is scheduled for tomorrow at Ruko Cibubur?', 'schedule', { project: 'Cibubur', period: tomorrow }],
  ['worker', "when's my next shift", 'schedule', {}],

  ['worker', 'gaji saya sudah berapa', 'pay', {}],
  ['worker', 'upah harian sy berapa sih', 'pay', { show: 'rate' }],
  ['worker', 'mau lihat slip gaji terakhir', 'pay', { show: 'payslip' }],
  ['worker', 'minggu lalu aku dapat bayaran berapa', 'pay', { period: lastWeek }],
  ['admin', 'total gaji yang harus dibayar berapa', 'pay', {}],
  ['admin', 'gajinya budi santosa bulan ini', 'pay', { person: 'Budi', period: thisMonth }],
  ['worker', 'how much have I earned so far?', 'pay', {}],
  ['worker', 'my payslip for last month please', 'pay', { show: 'payslip', period: lastMonth }],
  ['admin', "what is Siti's daily rate", 'pay', { person: 'Siti', show: 'rate' }],

  ['worker', 'kasbon aku tinggal berapa lagi', 'advances', {}],
  ['worker', 'pinjaman saya udah lunas blm', 'advances', {}],
  ['admin', 'siapa aja yang masih punya kasbon', 'advances', {}],
  ['manager', 'sisa bon agus', 'advances', { person: 'Agus' }],
  ['worker', 'was my cash advance approved?', 'advances', {}],
  ['admin', 'total outstanding advances', 'advances', {}],

  ['worker', 'apa tugas saya', 'tasks', {}],
  ['worker', 'kerjaan gue yg belum kelar apa aja', 'tasks', {}],
  ['manager', 'tugas yang lewat deadline', 'tasks', { status: 'overdue' }],
  ['manager', 'daftar tugas klinik depok', 'tasks', { project: 'Depok' }],
  ['manager', 'what is Budi working on?', 'tasks', { person: 'Budi' }],
  ['manager', 'which tasks are finished at cibubur', 'tasks', { project: 'Cibubur', status: 'done' }],
  ['worker', 'anything on my to-do list?', 'tasks', {}],

  ['manager', 'progres ruko cibubur sudah berapa persen', 'projects', { project: 'Cibubur' }],
  ['admin', 'proyek cibubr udah habis biaya berapa', 'projects', { project: 'Cibubur', show: 'cost' }],
  ['admin', 'sisa anggaran klinik', 'projects', { project: 'Klinik', show: 'cost' }],
  ['manager', 'proyek apa saja yang sedang berjalan', 'projects', { status: 'active' }],
  ['admin', 'is any project over budget?', 'projects', { show: 'cost' }],
  ['manager', 'how far along is the Depok job', 'projects', { project: 'Depok' }],
  ['admin', 'how much has Ruko Cibubur cost us so far', 'projects', { project: 'Cibubur', show: 'cost' }],

  ['worker', 'semen masih ada berapa sak', 'stock', { product: 'semen' }],
  ['manager', 'cek stock pasir', 'stock', { product: 'pasir' }],
  ['manager', 'barang apa yg mau habis', 'stock', { status: 'low' }],
  ['worker', 'sisa cat tembok di gudang utama', 'stock', { product: 'cat tembok', warehouse: 'Utama' }],
  ['manager', 'stok smen', 'stock', { product: 'semen' }],
  ['admin', 'nilai persediaan kita berapa', 'stock', {}],
  ['manager', 'what do we need to reorder?', 'stock', { status: 'low' }],
  ['manager', 'how much pasir beton is left', 'stock', { product: 'pasir' }],
  ['manager', 'pemakaian semen minggu ini', 'material_usage', { product: 'semen', period: thisWeek }],
  ['admin', 'materials used on cibubur last month', 'material_usage', { project: 'Cibubur', period: lastMonth }],

  ['admin', 'ada yang perlu saya acc?', 'approvals', {}],
  ['manager', 'pengajuan yang belum disetujui', 'approvals', {}],
  ['manager', 'permohonan cuti yg masih pending', 'approvals', { kind: 'leave' }],
  ['admin', 'anything waiting for my sign-off?', 'approvals', {}],
  ['admin', 'expenses I need to approve', 'approvals', { kind: 'expense' }],
  ['worker', 'cuti saya sudah di-acc belum', 'my_leave', {}],

  ['admin', 'faktur mana yang sudah lewat jatuh tempo', 'invoices_bills', { kind: 'invoice', status: 'overdue' }],
  ['admin', 'total piutang', 'invoices_bills', { kind: 'invoice' }],
  ['admin', 'hutang ke supplier berapa', 'invoices_bills', { kind: 'bill' }],
  ['admin', 'sinar niaga udah bayar belum', 'invoices_bills', { search: 'sinar niaga' }],
  ['admin', 'tagihan yang jatuh tempo minggu depan', 'invoices_bills', { kind: 'bill', status: 'due', period: nextWeek }],
  ['admin', 'which clients still owe us money?', 'invoices_bills', { kind: 'invoice' }],
  ['admin', 'any bills past due', 'invoices_bills', { kind: 'bill', status: 'overdue' }],
  ['admin', 'unpaid invocies', 'invoices_bills', { kind: 'invoice' }],

  ['admin', 'saldo kas sekarang berapa', 'cash_flow', {}],
  ['admin', 'uang masuk minggu ini', 'cash_flow', { period: thisWeek }],
  ['admin', 'laporan arus kas bln lalu', 'cash_flow', { period: lastMonth }],
  ['admin', 'pemasukan dan pengeluaran tahun ini', 'cash_flow', { period: thisYear }],
  ['admin', 'how much money came in today', 'cash_flow', { period: today }],
  ['admin', 'cashflow past 30 days by project', 'cash_flow', { show: 'project', period: getLastDays(30) }],
  ['admin', 'habis berapa buat bensin bulan ini', 'expenses', { category: 'fuel' }],
  ['worker', 'have my expenses been approved', 'expenses', {}],

  ['worker', 'tadi beli solar 120rb buat proyek cibubur', 'draft_expense', { amount: '120000', category: 'fuel', project: 'Cibubur' }],
  ['worker', 'tolong catat makan siang tukang Rp 175.000 kemarin', 'draft_expense', { amount: '175000', category: 'meals', date: yesterday }],
  ['manager', 'I paid 1.5jt for scaffolding rent at Klinik Depok', 'draft_expense', { amount: '1500000', category: 'rent', project: 'Depok' }],
  ['worker', 'bayar parkir 10 ribu', 'draft_expense', { amount: '10000', category: 'transport' }],
  ['worker', 'mau kasbon 300rb buat bayar sekolah anak', 'draft_advance', { amount: '300000' }],
  ['worker', 'pak boleh pinjam lima ratus ribu', 'draft_advance', { amount: '500000' }],
  ['worker', 'can I get an advance of 250,000?', 'draft_advance', { amount: '250000' }],
  ['worker', 'pakai semen 5 sak di ruko cibubur', 'draft_usage', { product: 'semen', qty: '5', project: 'Cibubur' }],
  ['worker', 'we used 1.5 m3 of pasir on cibubur', 'draft_usage', { product: 'pasir', qty: '1,5', project: 'Cibubur' }],
  ['manager', 'buat tugas cor lantai 2 untuk budi di cibubur deadline besok', 'draft_task', { title: 'cor lantai 2', project: 'Cibubur', assignee: 'Budi', dueDate: tomorrow }],
];
