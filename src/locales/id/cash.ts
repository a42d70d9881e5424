export const cash = {
  categories: {
    fuel: 'BBM',
    transport: 'Transportasi',
    meals: 'Konsumsi',
    materials: 'Material',
    tools: 'Peralatan',
    rent: 'Sewa',
    utilities: 'Listrik, air, pulsa',
    other: 'Lain-lain',
    sales: 'Penjualan',
    bills: 'Tagihan pemasok',
    payroll: 'Gaji',
    advances: 'Kasbon',
    opening: 'Saldo awal',
    capital: 'Modal pemilik',
  },
};
