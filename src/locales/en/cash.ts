export const cash = {
  categories: {
    fuel: 'Fuel',
    transport: 'Transport',
    meals: 'Meals',
    materials: 'Materials',
    tools: 'Tools',
    rent: 'Rent',
    utilities: 'Power, water and data',
    other: 'Other',
    sales: 'Sales',
    bills: 'Supplier bills',
    payroll: 'Wages',
    advances: 'Cash advances',
    opening: 'Opening balance',
    capital: 'Owner’s capital',
  },
};
