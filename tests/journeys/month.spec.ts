import { dayAfter, monthOf } from '@domain/time';
import { PASSWORD } from '../../dev/supabase/access';
import {
  approveRequest,
  button,
  enterMailedCode,
  expect,
  field,
  getAmount,
  getChip,
  tab,
  test,
  text,
} from '../support/browser';
import { connectMember, sql, uniqueEmail } from '../support/company';
import { inDays } from '../support/leave';
import { hoursOn } from '../support/payroll';
import { clockIn, clockOut } from '../support/shifts';

const WORK_MONTH = monthOf(inDays(0), -1);

// Labour:    20 days × 150.000 + 4 days × 2 overtime hours × 25.000  = 3.200.000
// Materials: 30 sacks × 68.000                                       = 2.040.000
// Cost:      labour + materials + 150.000 of fuel                    = 5.390.000
// Inflow:    10.000.000 opening balance + 8.000.000 from the client  = 18.000.000
// Outflow:   3.400.000 bill + 150.000 fuel + 500.000 advance + 2.700.000 net pay = 6.750.000
const EXPECTED_COST = {
  Labour: '3.200.000',
  Materials: '2.040.000',
  Expenses: '150.000',
  'Cost to date': '5.390.000',
};
const EXPECTED_CASH = { Inflow: '18.000.000', Outflow: '6.750.000', 'Balance after': '11.250.000' };

async function submitForm(page, valuesByLabel, submitLabel = 'Save') {
  for (const [label, value] of Object.entries(valuesByLabel)) await field(page, label).fill(value);
  await button(page, submitLabel).click();
  await expect(button(page, submitLabel)).toBeHidden();
}

async function createCompany(owner) {
  const email = uniqueEmail('owner');
  await button(owner, 'Create company').click();
  await submitForm(owner, { 'E-mail': email }, 'Send code');
  await enterMailedCode(owner, email);
  await owner.getByRole('radio', { name: /^WIB/ }).click();
  const names = { 'Company name': 'CV Maju Bersama', 'Your name': 'Hendra Wijaya' };
  await submitForm(owner, names, 'Create company');

  await button(owner, /^Choose the break/).click();
  await owner.getByRole('radio', { name: /^1 hour 08:00/ }).click();
  await submitForm(owner, {});
  await owner.goto('/cash');
  await button(owner, 'Enter opening balance').click();
  await submitForm(owner, { Amount: '10jt' });
}

/** Returns the worker's API client, which stands in for the phone's outbox. */
async function hireWorker(owner, worker) {
  const email = uniqueEmail('worker');
  await owner.goto('/members/invite');
  await submitForm(owner, { Name: 'Budi Santoso', 'E-mail': email }, 'Give access');
  await button(owner, 'Set their wage').click();
  await submitForm(owner, {
    'Daily wage': '150rb',
    'Overtime per hour': '25rb',
    'Applies from': WORK_MONTH.from,
  });

  await submitForm(worker, { 'E-mail': email }, 'Sign in with a code');
  await enterMailedCode(worker, email);
  await expect(tab(worker, 'Home')).toBeVisible();
  await worker.goto('/settings/password');
  await submitForm(worker, { 'New password': PASSWORD });
  const [member] = await sql(
    'select email, company_id as "companyId" from member_contacts where email = $1',
    email,
  );
  return connectMember(member);
}

async function createProject(owner) {
  await owner.goto('/projects/new');
  await button(owner, /^Team/).click();
  await getChip(owner, /^Budi/).click();
  await button(owner, 'Done (1)').click();
  await submitForm(owner, { 'Project name': 'Ruko Cibubur', 'Budget (optional)': '20jt' });
  await expect(owner).toHaveURL(/projects\/[\da-f-]{36}$/);
  return owner.url().split('/').at(-1);
}

async function buyCement(owner) {
  await owner.goto('/stock/new');
  await submitForm(owner, {
    'Product name': 'Semen 50 kg',
    SKU: 'SMN-50',
    Unit: 'sak',
    'Unit cost': '68.000',
  });
  await owner.goto('/purchases/new');
  await button(owner, 'Choose a product').click();
  await owner.getByRole('radio', { name: /^Semen/ }).click();
  await expect(field(owner, 'Unit price')).toHaveValue('68.000');
  await submitForm(owner, { Supplier: 'TB Sumber Jaya', Quantity: '50' }, 'Place order');
  await button(owner, 'Receive goods').click();
  await submitForm(owner, {}, 'Receive and make the bill');

  await owner.goto('/bills');
  await button(owner, /^TB Sumber Jaya/).click();
  await button(owner, 'Record payment').click();
  await submitForm(owner, {}, 'Save payment');
}

async function clockTwentyDays(member, projectId) {
  for (let dayIndex = 0; dayIndex < 20; dayIndex++) {
    const hours = dayIndex < 4 ? '08:00-19:00' : '08:00-17:00';
    const { start, end } = hoursOn(dayAfter(WORK_MONTH.from, dayIndex), hours);
    await clockOut(member, await clockIn(member, start, { p_project: projectId }), end);
  }
}

async function recordUsage(worker) {
  await worker.goto('/stock/usage');
  await button(worker, /^Product/).click();
  await worker.getByRole('radio', { name: /^Semen/ }).click();
  await submitForm(worker, { Quantity: '30' });
}

async function approveNextRequest(owner, amount) {
  await expect(async () => {
    await owner.goto('/approvals');
    await expect(text(owner, amount)).toBeVisible({ timeout: 3000 });
  }).toPass();
  await approveRequest(owner);
}

async function submitFuelExpense(worker) {
  await worker.goto('/expenses/new');
  await getChip(worker, 'Fuel').click();
  await button(worker, /^Project/).click();
  await worker.getByRole('radio', { name: 'Ruko Cibubur' }).click();
  await submitForm(worker, { Amount: '150.000' }, 'Submit');
}

async function invoiceClient(owner) {
  await owner.goto('/invoices/new');
  await submitForm(owner, { Client: 'CV Sinar Niaga', 'Item 1': 'Termin 1', 'Unit price': '12jt' });
  await button(owner, 'Record payment').click();
  await submitForm(owner, { Amount: '8jt' }, 'Save payment');
}

async function finalizeLastMonth(owner) {
  await owner.goto('/payroll');
  await button(owner, 'New period').click();
  await getChip(owner, 'Month').click();
  await button(owner, 'Previous').click();
  await button(owner, 'Preview pay').click();
  await button(owner, 'Finalize').click();
  await submitForm(owner, {}, 'Yes, finalize');
}

async function expectAmounts(page, path, amountsByLabel) {
  await page.goto(path);
  for (const [label, amount] of Object.entries(amountsByLabel)) {
    await expect(getAmount(page, label, amount)).toBeVisible();
  }
}

test("a new company's month ends with the expected project cost and cash flow", async ({
  open,
}) => {
  test.slow();
  const [owner, worker] = [await open(null), await open(null)];
  await createCompany(owner);
  const workerApi = await hireWorker(owner, worker);
  const projectId = await createProject(owner);

  await buyCement(owner);
  await clockTwentyDays(workerApi, projectId);
  await recordUsage(worker);
  await submitFuelExpense(worker);
  await approveNextRequest(owner, '150.000');
  await worker.goto('/advances/new');
  await submitForm(worker, { Amount: '500rb' }, 'Send request');
  await approveNextRequest(owner, '500.000');
  await invoiceClient(owner);
  await finalizeLastMonth(owner);

  await expectAmounts(owner, `/projects/${projectId}`, EXPECTED_COST);
  await expectAmounts(owner, '/cash', EXPECTED_CASH);
});
