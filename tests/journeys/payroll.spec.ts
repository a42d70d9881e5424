import { giveAdvance } from '../support/advances';
import { addLabourer } from '../support/attendance';
import { button, expect, expectAccessible, field, getAmount, test, text } from '../support/browser';
import { cashOf } from '../support/expenses';
import { downloadSheets, printPdfText } from '../support/exports';
import { draftPayroll, runPayroll, setWage, workDays } from '../support/payroll';

const WEEK = ['2026-03-02', '2026-03-08'];

async function openDraft(company, open) {
  const payroll = await draftPayroll(company.admin, ...WEEK);
  const admin = await open(company.admin);
  await admin.goto(`/payroll/${payroll.id}`);
  return { admin, payroll };
}

/** Budi earns Rp 350.000 in two days, and a labourer Rp 120.000 in one. */
async function finalizeWeek(company) {
  const labourer = await addLabourer(company, '=Yanto <b>');
  await setWage(company.admin, company.worker);
  await setWage(company.admin, labourer, 120_000);
  await workDays(company.worker, '2026-03-02', 1);
  await workDays(company.worker, '2026-03-03', 1, '08:00-18:00');
  await workDays(labourer, '2026-03-02', 1);
  return runPayroll(company.admin, ...WEEK);
}

test('an owner settles what needs attention, adds a bonus and finalizes', async ({
  company,
  open,
}) => {
  await workDays(company.worker, '2026-03-02', 4);
  await workDays(company.worker, '2026-03-06', 1, '08:00-00:00', { status: 'autoClosed' });
  const { admin, payroll } = await openDraft(company, open);

  await button(admin, 'Finalize').click();
  await expect(text(admin, 'Not ready to finalize')).toBeVisible();
  await button(admin, 'Back to the draft').click();
  await button(admin, /^No wage set Budi/).click();
  await expectAccessible(admin);
  await button(admin, 'Set the wage').click();
  await field(admin, 'Daily wage').fill('150rb');
  await field(admin, 'Overtime per hour').fill('25.000');
  await button(admin, 'Save').click();
  await button(admin, 'Confirm').click();
  await button(admin, 'Yes, count it').click();
  await button(admin, 'Add an adjustment').click();
  await field(admin, 'Amount').fill('50rb');
  await field(admin, 'Reason').fill('Uang makan');
  await button(admin, 'Save').click();
  await expect(text(admin, 'Uang makan')).toBeVisible();
  await button(admin, 'Back').click();
  await expect(button(admin, /^Budi Santoso.*Rp\s1\.000\.000/)).toBeVisible();
  await button(admin, 'Finalize').click();
  await button(admin, 'Yes, finalize').click();

  await expect(button(admin, 'All payslips (PDF)')).toBeVisible();
  // 5 × 150.000, 8 overtime hours × 25.000, and the bonus.
  expect(await cashOf(payroll.id)).toEqual([1_000_000]);
});

test('a deduction above half the pay is lowered to half', async ({ company, open }) => {
  await setWage(company.admin, company.worker);
  await workDays(company.worker, '2026-03-02', 4);
  await giveAdvance(company.admin, company.worker, 1_000_000);
  const { admin } = await openDraft(company, open);

  await button(admin, /^Deduction above half/).click();
  await button(admin, /^Deduct only Rp\s300\.000/).click();

  await expect(getAmount(admin, 'Net pay', '300.000')).toBeVisible();
});

test('the period after the last finalized one is suggested', async ({ company, open }) => {
  await finalizeWeek(company);

  const admin = await open(company.admin);
  await admin.goto('/payroll');

  await expect(text(admin, /^Next period9–15 Mar 2026/)).toBeVisible();
});

test('a worker opens their payslip from its notification and checks each day', async ({
  company,
  open,
}) => {
  await finalizeWeek(company);

  const worker = await open(company.worker);
  await button(worker, /^Notifications/).click();
  await button(worker, /^Your payslip is ready/).click();

  await expect(getAmount(worker, 'Net pay', '350.000')).toBeVisible();
  await expect(button(worker, /Rp\s150\.000.*08:00–16:00/)).toBeVisible();
  await expect(button(worker, /Rp\s200\.000.*08:00–18:00/)).toBeVisible();
  await expectAccessible(worker);
});

test('all payslips print one to a page, with a signature line', async ({ company, open }) => {
  const payroll = await finalizeWeek(company);
  const admin = await open(company.admin);
  await admin.goto(`/payroll/${payroll.id}`);

  expect(await printPdfText(admin, 'All payslips (PDF)')).toEqual([
    expect.stringMatching(/=Yanto <b>.*Rp 120\.000.*Received by/),
    expect.stringMatching(/Budi Santoso.*Rp 350\.000.*Received by/),
  ]);
});

test('the Excel recap holds names as text and pay as numbers', async ({ company, open }) => {
  const payroll = await finalizeWeek(company);
  const admin = await open(company.admin);
  await admin.goto(`/payroll/${payroll.id}`);

  const [recapRows] = await downloadSheets(admin, 'Export to Excel');

  expect(recapRows).toContainEqual(expect.arrayContaining(['=Yanto <b>', 120_000]));
  expect(recapRows).toContainEqual(expect.arrayContaining(['Total', 470_000]));
});
