import { screen, waitFor } from '@testing-library/react-native';
import { askAdvance, giveAdvance } from '../../support/advances';
import { newCompany, sql } from '../../support/company';
import { inDays } from '../../support/leave';
import { runPayroll, setWage, workDays } from '../../support/payroll';
import { hardware, install, reopen, see, setNetwork, tap, type } from '../support/app';

const advancesOf = (member) =>
  sql(
    'select amount, status from cash_advances where member_id = $1 order by requested_at',
    member.id,
  );

test('a worker checks their pay and asks for an advance, and My pay opens offline', async () => {
  const { admin, worker } = await newCompany();
  await setWage(admin, worker);
  await workDays(worker, inDays(-8), 7);
  await giveAdvance(admin, worker, 100_000);
  await runPayroll(admin, inDays(-8), inDays(-5));
  await install(worker);

  await tap('My pay', 'tab');
  await see('Rp 450.000');
  await tap('Request an advance');
  await tap('200.000', 'checkbox');
  await type('What is it for? (optional)', 'Obat');
  await tap('Send request');
  await tap(/^Rp 200.000.*Waiting/);
  await see('Owed if approved');
  await tap('My advances');
  await see(/Taken from pay/);
  expect(await advancesOf(worker)).toEqual([
    { amount: '100000', status: 'repaid' },
    { amount: '200000', status: 'requested' },
  ]);
  await waitFor(() => expect([...hardware.storage.values()].join()).toContain('my-pay'));

  await reopen('pay/payslips');
  await see(/^Total for/);
  await see('Rp 500.000');

  setNetwork('offline');
  await reopen('pay');
  await see(/^As of last sync/);
  await see('Rp 450.000');
  await tap('See day by day');
  expect(await screen.findAllByRole('button', { name: /08:00–16:00/ })).toHaveLength(3);
});

test('a worker who may not ask for advances still has My pay', async () => {
  const { worker } = await newCompany();
  await sql(`update members set permissions = '{clock}' where id = $1`, worker.id);
  await workDays(worker, inDays(-2), 1);
  await install(worker);
  await tap('My pay', 'tab');
  await see('No wage set yet');
  await see(/^Some days have no wage set/);
  expect(screen.queryByRole('button', { name: 'Request an advance' })).toBeNull();
});

test('a manager approves one advance, and records another from the member’s page', async () => {
  const { manager, worker } = await newCompany();
  await askAdvance(worker, 300_000);
  await install(manager);
  await reopen('advances');
  await tap('Waiting 1', 'checkbox');
  await tap(/^Budi Santoso/);
  await tap('Approve');
  await tap('Yes, approve');
  await see('Left to repay');

  await reopen('advances');
  await tap(/^Budi Santoso.*Rp 300.000/);
  await see('Still owed');
  await tap('Record an advance');
  await type('Amount', '50rb');
  await tap('Record and review');
  await see('Rp 350.000');
  expect(await advancesOf(worker)).toEqual([
    { amount: '300000', status: 'approved' },
    { amount: '50000', status: 'requested' },
  ]);
});
