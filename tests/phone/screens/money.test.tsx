import { waitFor } from '@testing-library/react-native';
import { addInvoice } from '../../support/cash';
import { newCompany, sql } from '../../support/company';
import { runPayroll, setWage, workDays } from '../../support/payroll';
import { hardware, install, reopen, see, setNetwork, tap, type } from '../support/app';

async function waitForSharedFile() {
  await waitFor(() => expect(hardware.shared).toHaveLength(1));
  const [{ mimeType, bytes }] = hardware.shared;
  return { mimeType, content: bytes.toString() };
}

const selectExpenses = (member) =>
  sql(
    `select amount::int, status, (select count(*)::int from private.arrived_attachments where parent_id = e.id) as "fileCount"
     from expenses e where member_id = $1`,
    member.id,
  );

test('an expense and its photo, saved offline, are sent after the app restarts', async () => {
  const { worker } = await newCompany();
  await install(worker);
  setNetwork('offline');
  await reopen('expenses/new');
  await type('Amount', '85rb');
  await tap('Fuel', 'checkbox');
  await tap('Camera');
  await waitFor(() => expect(hardware.files.has('cache/small.jpg')).toBe(true));
  await tap('Submit');
  await see(/unsent$/);

  setNetwork('online');
  await reopen();

  await waitFor(async () =>
    expect(await selectExpenses(worker)).toEqual([
      { amount: 85_000, status: 'submitted', fileCount: 1 },
    ]),
  );
});

test('an invoice goes to the share sheet as a PDF', async () => {
  const { admin } = await newCompany();
  const invoiceId = await addInvoice(admin, 1_000_000);
  await install(admin);
  await reopen(`invoices/${invoiceId}`);

  await tap('Share PDF');

  expect(await waitForSharedFile()).toEqual({
    mimeType: 'application/pdf',
    content: expect.stringContaining('CV Sinar Niaga'),
  });
});

test('a payslip goes to the share sheet as a PDF', async () => {
  const { admin, worker } = await newCompany();
  await setWage(admin, worker);
  await workDays(worker, '2026-03-02', 2);
  const [payslip] = await (await runPayroll(admin, '2026-03-02', '2026-03-08')).payslips();
  await install(worker);
  await reopen(`payslips/${payslip.id}`);

  await tap('Save as PDF');

  expect(await waitForSharedFile()).toEqual({
    mimeType: 'application/pdf',
    content: expect.stringContaining('300.000'),
  });
});
