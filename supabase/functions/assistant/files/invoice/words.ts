import type { Words } from '../../../_shared/domain/notifications.ts';
import type { BillFields } from '../reader.ts';
import { firstFew } from '../text.ts';

export const FIELD_NAMES: Record<keyof BillFields, Words> = {
  party: { en: 'Supplier', id: 'Pemasok' },
  number: { en: 'Number', id: 'Nomor' },
  total: { en: 'Total', id: 'Total' },
  date: { en: 'Date', id: 'Tanggal' },
  dueDate: { en: 'Due date', id: 'Jatuh tempo' },
};

const listed = (names: Words[], language: keyof Words) =>
  new Intl.ListFormat(language === 'en' ? 'en-GB' : language).format(
    names.map((name) => name[language].toLowerCase()),
  );

export const say = {
  factHeadings: [
    { en: 'Detail', id: 'Rincian' },
    { en: 'In the invoice', id: 'Isi faktur' },
  ],

  read: (number: string, supplier: string): Words => ({
    en: `I read ${number ? `invoice ${number}` : 'an invoice'}${supplier && ` from ${supplier.replace(/\.$/, '')}`}.`,
    id: `Faktur${number && ` ${number}`}${supplier && ` dari ${supplier}`} sudah saya baca.`,
  }),

  check: {
    en: 'Check the draft against it before you confirm.',
    id: 'Cocokkan drafnya dengan faktur sebelum konfirmasi.',
  },

  unsure: (names: Words[]): Words => ({
    en: `I could not be sure of the ${listed(names, 'en')}, so please fill ${names.length > 1 ? 'those' : 'that'} in.`,
    id: `Saya belum yakin soal ${listed(names, 'id')}, jadi mohon isi sendiri.`,
  }),

  notAllowed: {
    en: 'To record it as a bill, pass it to someone with access to finance.',
    id: 'Untuk mencatatnya sebagai tagihan, teruskan ke rekan yang punya akses keuangan.',
  },

  terms: (days: number): Words =>
    days === 0
      ? {
          en: 'Its terms are payment at once, so it is due on its date.',
          id: 'Syaratnya bayar langsung, jadi jatuh tempo sama dengan tanggal faktur.',
        }
      : {
          en: `The due date is from its terms of ${days} days.`,
          id: `Jatuh tempo dihitung dari termin ${days} hari.`,
        },

  remainder: (paid: string, rest: string): Words => ({
    en: `It takes off ${paid} as paid beforehand, so the bill is for the remaining ${rest}.`,
    id: `Faktur ini sudah dikurangi pembayaran di muka ${paid}, jadi tagihannya sebesar sisanya, ${rest}.`,
  }),

  downPayment: (paid: string): Words => ({
    en: `It mentions a payment of ${paid}, which I have not taken off the total.`,
    id: `Faktur ini menyebut pembayaran ${paid}, yang tidak saya kurangkan dari total.`,
  }),

  settled: {
    en: 'It is marked as paid, so make sure that it is not recorded already.',
    id: 'Faktur ini tertulis lunas, jadi pastikan belum pernah dicatat.',
  },

  rounded: {
    en: 'The total is rounded to the rupiah.',
    id: 'Totalnya dibulatkan ke rupiah terdekat.',
  },

  foreign: {
    en: 'Its amounts are not in rupiah.',
    id: 'Nilainya tidak dalam rupiah.',
  },

  otherBuyer: (buyer: string, company: string): Words => ({
    en: `It is addressed to ${buyer}, not to ${company}.`,
    id: `Faktur ini ditujukan kepada ${buyer}, bukan ${company}.`,
  }),

  ourOwn: (company: string): Words => ({
    en: `This invoice is from ${company} itself, so it is not a bill to pay.`,
    id: `Faktur ini diterbitkan oleh ${company} sendiri, jadi bukan tagihan yang harus dibayar.`,
  }),

  several: (numbers: string[]): Words => ({
    en: `This PDF holds ${numbers.length} invoices (${firstFew(numbers)}). Send them one at a time.`,
    id: `PDF ini berisi ${numbers.length} faktur (${firstFew(numbers)}). Kirim satu per satu.`,
  }),
};
