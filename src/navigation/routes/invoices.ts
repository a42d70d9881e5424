import {
  EditInvoiceScreen,
  NewBillScreen,
  NewInvoiceScreen,
} from '@/screens/invoices/InvoiceFormScreen';
import { BillScreen, InvoiceScreen } from '@/screens/invoices/InvoiceScreen';
import { BillsScreen, InvoicesScreen } from '@/screens/invoices/InvoicesScreen';
import type { RouteTable } from './route';

const needs = ['finance'] as const;

export const invoicesRoutes = {
  invoices: {
    path: 'invoices',
    title: 'invoices.invoice.title',
    screen: InvoicesScreen,
    needs,
    module: { icon: 'document-text', group: 'money' },
  },
  newInvoice: {
    path: 'invoices/new',
    title: 'invoices.invoice.add',
    screen: NewInvoiceScreen,
    needs,
  },
  invoice: {
    path: 'invoices/:invoiceId',
    title: 'invoices.invoice.one',
    screen: InvoiceScreen,
    needs,
  },
  editInvoice: {
    path: 'invoices/:invoiceId/edit',
    title: 'common.edit',
    screen: EditInvoiceScreen,
    needs,
  },
  bills: {
    path: 'bills',
    title: 'invoices.bill.title',
    screen: BillsScreen,
    needs,
    module: { icon: 'file-tray-full', group: 'money' },
  },
  newBill: { path: 'bills/new', title: 'invoices.bill.add', screen: NewBillScreen, needs },
  bill: { path: 'bills/:invoiceId', title: 'invoices.bill.one', screen: BillScreen, needs },
  editBill: {
    path: 'bills/:invoiceId/edit',
    title: 'common.edit',
    screen: EditInvoiceScreen,
    needs,
  },
} satisfies RouteTable;
