import { RECEIPTS } from '../../dev/demo/receipts';
import {
  approveRequest,
  button,
  DESK,
  expect,
  expectAccessible,
  field,
  getAmount,
  getChip,
  tab,
  test,
  text,
} from '../support/browser';
import { cameraShowing } from '../support/camera';
import { addBill, addInvoice, cashFlow, pay } from '../support/cash';
import { cashOf, decideExpense, submitExpense } from '../support/expenses';
import { downloadSheets, printPdfText } from '../support/exports';
import { pick } from '../support/files';
import { openPurchases } from '../support/purchases';
import { CEMENT_BARCODE, movementsOf } from '../support/stock';

test.use(cameraShowing(CEMENT_BARCODE));

test('an expense submitted offline reaches its approver with the receipt', async ({
  company,
  open,
}) => {
  const worker = await open(company.worker);
  await tab(worker, 'More').click();
  await button(worker, 'Expenses').click();
  await expect(text(worker, 'No expenses yet')).toBeVisible();
  await worker.context().setOffline(true);
  await button(worker, 'Add expense').click();
  await field(worker, 'Amount').fill('Rp150.000,-');
  await getChip(worker, 'Fuel').click();
  await pick(worker, 'Gallery', `${RECEIPTS}/solar.jpg`);
  await expect(button(worker, /^Remove/)).toBeVisible();
  await expectAccessible(worker);
  await button(worker, 'Submit').click();
  await expect(text(worker, 'Not sent yet')).toBeVisible();
  await worker.context().setOffline(false);
  await expect(button(worker, /unsent$/)).toBeHidden();

  const manager = await open(company.manager);
  await button(manager, /^Budi Santoso.*Rp\s150\.000/).click();
  await expect(manager.locator('img[src*="/storage/v1/object/sign/"]').last()).toBeAttached();
  await approveRequest(manager);

  expect((await cashFlow(company.admin)).summary.outflow).toBe(150_000);
});

test('a rejected expense is corrected and approved', async ({ company, open }) => {
  const expenseId = await submitExpense(company.worker, { p_amount: 850_000 });
  await decideExpense(company.manager, expenseId, 'Di nota 85 ribu');

  const worker = await open(company.worker);
  await worker.goto(`/expenses/${expenseId}`);
  await expect(text(worker, 'Di nota 85 ribu')).toBeVisible();
  await button(worker, 'Mend and submit again').click();
  await field(worker, 'Amount').fill('85rb');
  await button(worker, 'Submit').click();
  await expect(text(worker, /^Waiting$/)).toBeVisible();
  await decideExpense(company.manager, expenseId);

  expect(await cashOf(expenseId)).toEqual([85_000]);
});

test('a scanned purchase above the threshold is approved, received and billed', async ({
  company,
  open,
}) => {
  const purchases = await openPurchases(company);
  const manager = await open(company.manager);
  await manager.goto('/purchases/new');
  await field(manager, 'Supplier').fill('TB Sumber Jaya');
  await button(manager, 'Scan a code').click();
  await field(manager, 'Quantity').fill('20');
  await expect(getAmount(manager, 'Total', '1.360.000')).toBeVisible();
  await expectAccessible(manager);
  await button(manager, 'Submit for approval').click();
  await expect(text(manager, 'Sent to an admin for approval')).toBeVisible();

  const admin = await open(company.admin);
  await button(admin, /^Ratna Sari.*Rp\s1\.360\.000/).click();
  await approveRequest(admin);
  await button(admin, 'Receive goods').click();
  await button(admin, 'Receive and make the bill').click();
  await expect(text(admin, 'The goods are in stock')).toBeVisible();

  expect(await movementsOf(company)).toEqual(['in 20']);
  expect(await purchases.bills()).toMatchObject([{ party: 'TB Sumber Jaya', total: 1_360_000 }]);
});

test('a payment retried after a lost response is recorded once', async ({ company, open }) => {
  const invoiceId = await addInvoice(company.admin, 1_000_000);
  const admin = await open(company.admin);
  await admin.goto(`/invoices/${invoiceId}`);
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await admin.route('**/record-payment', dropResponse, { times: 1 });

  await button(admin, 'Record payment').click();
  await field(admin, 'Amount').fill('400.000');
  await button(admin, 'Save payment').click();
  await expect(text(admin, 'No connection to the server')).toBeVisible();
  await button(admin, 'Save payment').click();

  await expect(getAmount(admin, 'Paid so far', '400.000')).toBeVisible();
  expect((await cashFlow(company.admin)).summary.inflow).toBe(400_000);
});

test('a cash flow figure leads to its source', async ({ company, open }) => {
  const expenseId = await submitExpense(company.worker, { p_note: 'Solar pikap' });
  await decideExpense(company.manager, expenseId);

  const admin = await open(company.admin);
  await button(admin, /^Net cash/).click();
  await expectAccessible(admin);
  await button(admin, /^Fuel.*Rp\s85\.000/).click();
  await button(admin, /Solar pikap/).click();

  await expect(admin).toHaveURL(`/expenses/${expenseId}`);
});

test('offline, the cash flow shows its last figures as of last sync', async ({ company, open }) => {
  await pay(company.admin, await addInvoice(company.admin, 1_000_000), 400_000);
  const admin = await open(company.admin, DESK);
  await tab(admin, 'Cash flow').click();
  await expect(button(admin, /^Inflow Rp\s400\.000/)).toBeVisible();

  await admin.context().setOffline(true);
  await button(admin, 'Refresh').click();

  await expect(text(admin, /^As of last sync/)).toBeVisible();
  await expect(button(admin, /^Inflow Rp\s400\.000/)).toBeVisible();
});

for (const name of ['=1+1', '<b>x</b>']) {
  test(`a supplier named ${name} is text in the workbook`, async ({ company, open }) => {
    const billId = await addBill(company.admin, 750_000, { p_party: name, p_date: '2026-01-02' });
    await pay(company.admin, billId, 750_000, { date: '2026-01-07' });
    const admin = await open(company.admin);
    await admin.goto('/cash?from=2026-01-01&to=2026-01-31');

    const [, [, entry]] = await downloadSheets(admin, 'Export to Excel');

    const dateSerial = 46_029;
    expect(entry).toEqual(expect.arrayContaining([dateSerial, name, 750_000]));
  });

  test(`a client named ${name} is text in the invoice PDF`, async ({ company, open }) => {
    const admin = await open(company.admin);
    await admin.goto('/invoices/new');
    await field(admin, 'Client').fill(name);
    await field(admin, 'Item 1').fill('Termin 1');
    await field(admin, 'Unit price').fill('1,5jt');
    await button(admin, 'Save').click();

    const [pageText] = await printPdfText(admin, 'Share PDF');

    expect(pageText).toContain(name);
    expect(pageText).toContain('Rp 1.500.000');
  });
}
