import { button, field } from '../support/browser';
import { addBill, addInvoice, pay } from '../support/cash';
import { sql } from '../support/company';
import { inDays } from '../support/leave';
import { printPdf } from '../support/exports';
import { LONG_NAME, starting, tour } from './tour';

const MOST = 999_999_999_999;

tour('cash', async ({ open, company, shot, words: { cash, invoices, common } }) => {
  const admin = await open('admin');
  const chip = (name) => admin.getByRole('checkbox', { name, exact: true }).click();
  const reach = (page, name) => button(page, name).last().scrollIntoViewIfNeeded();
  const print = (page, name) =>
    printPdf(page, invoices.sharePdf, `screenshots/${invoices.invoice.one}-${name}.pdf`);

  await reach(admin, starting(invoices.bill.outstanding));
  await shot(admin, 'home');
  await shot(admin, 'flow', '/cash', common.previous);
  await reach(admin, starting(cash.categories.materials));
  await shot(admin, 'breakdowns');
  await shot(admin, 'entries', cash.entries.all);
  await shot(admin, 'entry', starting(cash.categories.capital));
  await admin.goto('/cash');
  await chip(cash.period.week);
  await shot(admin, 'week');
  await chip(cash.period.day);
  await shot(admin, 'day');
  await chip(cash.period.custom);
  await field(admin, cash.period.from).fill(inDays(-364));
  await shot(admin, 'custom');
  await shot(admin, 'year', common.show);
  await shot(admin, 'entry-form', cash.form.title);

  await shot(admin, 'invoices', '/invoices');
  await button(admin, /^CV Sinar Niaga/)
    .first()
    .click();
  await shot(admin, 'invoice');
  await shot(admin, 'payment', /Giro no/);
  await shot(admin, 'void-payment', invoices.payment.void);
  await shot(admin, 'pay', common.close, invoices.payment.record);
  await shot(admin, 'invoice-lines', '/invoices', /023\/INV/);
  await print(admin, 'partial');
  await shot(admin, 'voided', '/invoices', /021\/INV/);
  await shot(admin, 'invoice-form', '/invoices/new');
  await shot(admin, 'invoice-errors', invoices.addItem, common.save);
  await shot(admin, 'bills', '/bills');
  await shot(admin, 'bill', /0488/);
  await shot(admin, 'bill-form', common.edit);

  const owner = await open(company.admin);
  await shot(owner, 'empty', '/cash');
  await shot(owner, 'empty-invoices', '/invoices');
  await sql('update projects set name = $1 where company_id = $2', LONG_NAME, company.id);
  await sql(
    `update companies set name = $1, npwp = '012345678901000' where id = $2`,
    LONG_NAME,
    company.id,
  );
  const long = {
    p_party: LONG_NAME,
    p_project: company.project.id,
    p_date: inDays(-9),
    p_due_date: inDays(-1),
  };
  const description = `<b>x</b> ${LONG_NAME}`;
  const p_lines = [MOST - 29, ...Array(29).fill(1)].map((unitPrice) => ({
    description,
    qty: '1',
    unitPrice,
  }));
  const invoice = await addInvoice(company.admin, MOST, { ...long, p_lines, p_note: '=1+1' });
  await pay(company.admin, invoice, 111_111_111_111);
  await pay(company.admin, await addBill(company.admin, MOST, long), MOST);
  await shot(owner, 'long-flow', '/cash');
  await shot(owner, 'long-entries', cash.entries.all);
  await shot(owner, 'long-invoices', '/invoices');
  await shot(owner, 'long-invoice', `/invoices/${invoice}`);
  await print(owner, 'long');
});
