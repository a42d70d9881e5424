import { button, expect, field, getAmount, tab, test, text } from '../support/browser';
import { addInvoice, recordCash } from '../support/cash';

test('paying Rp 400.000 of Rp 1.000.000 makes the invoice partial and raises the inflow', async ({
  company,
  open,
}) => {
  await recordCash(company.admin, 2_000_000);
  await addInvoice(company.admin, 1_000_000);
  const admin = await open(company.admin);
  await tab(admin, 'More').click();
  await button(admin, 'Cash flow').click();
  await expect(button(admin, /^Inflow Rp\s2\.000\.000/)).toBeVisible();

  await tab(admin, 'More').click();
  await button(admin, 'Invoices').click();
  await button(admin, /^CV Sinar Niaga/).click();
  await button(admin, 'Record payment').click();
  await field(admin, 'Amount').fill('400rb');
  await button(admin, 'Save payment').click();

  await expect(text(admin, /^Partial$/)).toBeVisible();
  await expect(getAmount(admin, 'Paid so far', '400.000')).toBeVisible();
  await button(admin, 'Back').click();
  await tab(admin, 'More').click();
  await button(admin, 'Cash flow').click();
  await expect(button(admin, /^Inflow Rp\s2\.400\.000/)).toBeVisible();
});
