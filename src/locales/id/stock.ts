export const stock = {
  refusals: {
    not_enough_stock: 'Stok di gudang itu tidak cukup. Kurangi jumlahnya, atau pilih gudang lain.',
    warehouse_unavailable: 'Gudang itu sudah tidak dipakai. Pilih gudang lain.',
    product_unavailable: 'Produk ini sudah diarsipkan, atau tidak ada.',
    movement_differs:
      'Percobaan sebelumnya ternyata tersimpan, dengan isian lain. Periksa riwayat produknya.',
  },
};
