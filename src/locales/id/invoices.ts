export const invoices = {
  refusals: {
    no_such_invoice: 'Faktur atau tagihan ini tidak ditemukan.',
    has_payments: 'Sudah ada pembayaran. Batalkan dulu pembayarannya.',
  },
  status: {
    overdue: 'Lewat tempo',
    partial: 'Sebagian',
    unpaid: 'Belum dibayar',
    paid: 'Lunas',
    void: 'Batal',
  },
};
