import { RECEIPTS } from '../../dev/demo/receipts';
import { button, field } from '../support/browser';
import { addMember } from '../support/company';
import { submitExpense } from '../support/expenses';
import { pick } from '../support/files';
import { openPurchases } from '../support/purchases';
import { LONG_NAME, starting, tour } from './tour';

const MOST = 999_999_999_999;

tour('expenses', async ({ open, company, shot, words: { expenses, approvals, attachments } }) => {
  const manager = await open('manager');
  await shot(manager, 'team', '/expenses');
  await shot(manager, 'waiting', /^Solar pikap, antar/);
  await shot(manager, 'approve', approvals.approve);
  await shot(manager, 'above-threshold', '/expenses', /^Sewa molen/);
  await shot(manager, 'void', '/expenses', /^Mata gerinda/, expenses.void);
  await shot(manager, 'approvals', '/approvals');
  await manager.getByRole('checkbox', { name: starting(expenses.title) }).click();
  await shot(manager, 'approvals');
  await shot(manager, 'from-approvals', /^Budi Santoso/);
  await shot(manager, 'project-cost', '/projects', /^Ruko Cibubur/);
  await shot(manager, 'of-project', starting(expenses.title));

  const worker = await open('worker');
  await shot(worker, 'mine', '/expenses');
  await shot(worker, 'draft', /^Air galon/);
  await shot(worker, 'rejected', '/expenses', /^Makan lembur/);
  await shot(worker, 'mend', expenses.mend);
  await shot(worker, 'form', '/expenses', expenses.add);
  await shot(worker, 'form-errors', expenses.submit);
  await field(worker, expenses.amount).fill('1,85jt');
  await worker.getByRole('checkbox', { name: /^(Sewa|Rent)$/ }).click();
  await pick(worker, attachments.from.gallery, `${RECEIPTS}/molen.jpg`);
  await button(worker, approvals.saveDraft).scrollIntoViewIfNeeded();
  await shot(worker, 'form-filled');
  await worker.context().setOffline(true);
  await shot(worker, 'offline', expenses.submit);
  await shot(worker, 'unsent', /^(Sewa|Rent) Rp/);

  const newcomer = await open(company.admin);
  await shot(newcomer, 'empty', '/expenses');
  const spender = await addMember(company.id, LONG_NAME, 'worker');
  const large = { p_amount: MOST, p_receipts: 1, p_note: 'Sewa tower crane. '.repeat(8) };
  await Promise.all([submitExpense(spender, large), submitExpense(spender, large)]);
  await shot(newcomer, 'long-list', '/expenses');
  await shot(newcomer, 'long', /^Sewa tower/);
});

tour('purchases', async ({ open, company, shot, words: { purchases } }) => {
  const manager = await open('manager');
  await shot(manager, 'list', '/purchases');
  await shot(manager, 'ordered', /^PT Baja/);
  await shot(manager, 'receive', purchases.receive);
  await shot(manager, 'own-waiting', '/purchases', /PO-0005/);
  await shot(manager, 'edit', purchases.edit);
  await button(manager, purchases.addProduct).scrollIntoViewIfNeeded();
  await shot(manager, 'edit-lines');
  await shot(manager, 'draft', '/purchases', /PO-0006/);
  await shot(manager, 'form', '/purchases/new');
  await shot(manager, 'form-errors', purchases.order);

  const admin = await open('admin');
  await shot(admin, 'waiting', '/approvals', /PO-0005/);
  await shot(admin, 'received', '/purchases', /PO-0003/);
  await shot(admin, 'undo', purchases.unreceive.label);
  await shot(admin, 'cancelled', '/purchases', /PO-0002/);

  const newcomer = await open(company.admin);
  await shot(newcomer, 'empty', '/purchases');
  await shot(newcomer, 'no-products', purchases.add);
  const shop = await openPurchases(company);
  const productId = await shop.saveProduct({ p_name: LONG_NAME, p_sku: 'X', p_unit: 'kontainer' });
  await shop.order({ p_supplier: LONG_NAME, p_lines: [{ productId, qty: '1', unitCost: MOST }] });
  await shot(newcomer, 'long-list', '/purchases');
  await shot(newcomer, 'long', /PO-0001/);
  await shot(newcomer, 'long-form', purchases.edit);
});
