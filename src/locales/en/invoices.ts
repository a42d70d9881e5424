export const invoices = {
  refusals: {
    no_such_invoice: 'This invoice or bill was not found.',
    has_payments: 'It has payments. Void those first.',
  },
  status: { overdue: 'Overdue', partial: 'Partial', unpaid: 'Unpaid', paid: 'Paid', void: 'Void' },
};
