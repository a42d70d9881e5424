import { plainWords } from '../text.ts';

const GOODS =
  'barang|brg|produk|products?|items?|materials?|bahan|goods|artikel|article|parts?|spare ?part|alat';
const MONEY =
  'harga|hrg|prices?|costs?|biaya|nilai|value|nominal|amount|gaji|upah|wages?|salary|pay|ongkos|tarif|rp|idr|rupiah';
const PAID =
  'debit|debet|kredit|credit|pemasukan|pengeluaran|penerimaan|pendapatan|income|expenses?|revenue|tagihan|bayar|dibayar|pembayaran|payment|paid|kasbon|advance|potongan|deduction|tunjangan|allowance|bonus|uang|anggaran|budget|ppn|pajak|tax|dpp|fee|ongkir';

const has = (words: string) => new RegExp(String.raw`\b(${words})\b`);
const is = (words: string) => new RegExp(`^(${words})$`);

/** What a heading says its column holds. The first that fits wins. */
const ROLES = [
  ['barcode', has(String.raw`bar ?codes?|barkode?|kode batang|ean\d*|upc|gtin\d*|qr`)],
  ['sku', has('sku|plu')],
  ['sku', is(`(kode|kd|code)( (${GOODS}|stok))?|(no|nomor|id) (${GOODS}|katalog)|p per n`)],
  ['sku', is(`(${GOODS}|stock|catalog|catalogue) (code|no|number|id)`)],
  ['validity', has('updated?|diperbarui|berlaku|valid|expired?|expiry|exp|ke?a?daluw?arsa')],
  ['date', /\b(tanggal|tgl|date|jatuh tempo)\b(?! \d)/],
  ['quantity', /^(no|number) of /],
  ['identifier', /^(no|nomor|nomer|nr|id|kode|ref|referensi|reference)\b|\b(no|number|id|code)$/],
  ['identifier', has('nik|nip|npwp|ktp|telp|telepon|phone|hp|wa|whatsapp|rekening|norek')],
  ['identifier', is('(tahun|bulan|minggu|hari) ke|tahun|year|bulan|month|week|periode?|lantai')],
  ['identifier', is('invoice|faktur|nota|po|akun|account|lat|lng|latitude|longitude')],
  ['rate', /%|\b(persen|persentase|percent|rata|average|avg|umur|usia|age|kurs|koef|koefisien)\b/],
  ['rate', /\b(moq|max|maks|maksimum|maximum)\b|\bmin\w* (order|beli|pembelian|pesan\w*)/],
  ['minimum', /^(?!.*\b(harga|price|upah)\b).*\b(min|minimum|minimal|reorder|rop)\b/],
  ['minimum', has('safety stock|stok aman|batas stok|stok pengaman')],
  [
    'amount',
    new RegExp(`\\b(jumlah|jml|(sub)?total) (${MONEY})\\b|\\b(${MONEY}|line) (total|jumlah)\\b`),
  ],
  ['price', has('harga|hrg|prices?|hpp|modal|costs?|biaya (satuan|per unit)|h (beli|jual)')],
  ['rate', has('tarif|rate|per (hari|jam|unit|orang|day|hour)|harian|daily|hourly')],
  [
    'unit',
    is('(satuan|sat|stn|units?)( (barang|produk|dasar|ukur|beli|name|per unit|per satuan))?'),
  ],
  ['unit', is('uom|u o m|unit of measure(ment)?')],
  ['quantity', has('qty|quantity|kuantitas|kwantitas|banyak|banyaknya|vol|volume')],
  ['amount', has(`${MONEY}|${PAID}`)],
  ['stock', has('stok|stock|persediaan|on hand')],
  ['quantity', has('jam|hours?|hari|days?|hadir|berat|weight|kg|liter|km|pcs|sak|meter|m2|m3|rit')],
  ['quantity', new RegExp(`^(jumlah|jml|total) (${GOODS}|unit|orang|pekerja)$`)],
  ['balance', has('saldo|balance')],
  [
    'sum',
    has('jumlah|jml|jmlh|total|subtotal|masuk|keluar|sisa|lembur|overtime|diskon|discount|net'),
  ],
  ['product', is(`((nama|nm|jenis|deskripsi|uraian) ?)?(${GOODS})( (per |dan |or )?\\w+){0,1}`)],
  ['product', is(`(description|name) of (${GOODS})`)],
  ['name', is('nama|name')],
  ['description', /^(uraian|deskripsi|description|keterangan|ket|rincian|details?|keperluan)\b/],
  ['variant', /^(mere?k|brand|ukuran|size|spesifikasi|spek|specs?|specification|tipe|type)\b/],
  ['variant', is('warna|colou?r|variant?|kemasan')],
  ['other', /^(nama|name|kategori|category|jenis|proyek|project|lokasi|location|status)\b/],
  ['other', is('catatan|notes?|remarks?|gudang|warehouse|supplier|pemasok|vendor|alamat|address')],
  ['other', is('karyawan|pekerja|employee|worker|jabatan|position|pelanggan|customer|e ?mail')],
] as const;

export type Role = (typeof ROLES)[number][0];

const IS_MONEY = has(`${MONEY}|${PAID}|hpp|modal|rate|beli|jual`);
const NO_PRODUCT = has('type|group|category|status|image|photo|foto');

const wordsIn = (heading: string) =>
  plainWords(heading.replace(/(?<=[a-z]{2})(?=[A-Z])/g, ' ').replace(/[/@]/g, ' per '));

export function roleOf(heading: string): Role | undefined {
  if (heading === '#') return 'identifier';
  const words = wordsIn(heading);
  if (words.length > 45) return undefined;
  const role = ROLES.find(([, pattern]) => pattern.test(words))?.[0];
  if (role === 'product' && NO_PRODUCT.test(words)) return 'other';
  // Such as "Satuan (wajib diisi)".
  const bare = heading.replace(/\(.*\)/, '');
  return (bare === heading || role === 'rate' || role === 'amount' ? role : roleOf(bare)) ?? role;
}

export const namesMoney = (heading: string) =>
  IS_MONEY.test(wordsIn(heading)) && !heading.includes('%');
