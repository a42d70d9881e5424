import { button, expect, field, test, text } from '../support/browser';
import { runPayroll, setWage, workDays } from '../support/payroll';
import { shiftsOf } from '../support/shifts';

async function createShift({ admin, worker }) {
  await setWage(admin, worker);
  const [shiftId] = await workDays(worker, '2026-03-02', 1);
  return shiftId;
}

test('an edit that is saved after its period was finalized is rejected', async ({
  company,
  open,
}) => {
  const shiftId = await createShift(company);
  const shiftsBefore = await shiftsOf(company.worker);
  const manager = await open(company.manager);
  await manager.goto(`/shifts/${shiftId}`);
  await button(manager, 'Edit shift').click();
  await field(manager, 'Clock-out time').fill('20:00');
  await field(manager, 'Reason').fill('Lembur cor');

  await runPayroll(company.admin, '2026-03-01', '2026-03-31');
  await button(manager, 'Save').click();

  await expect(text(manager, /^Payroll for this period is finalized/)).toBeVisible();
  expect(await shiftsOf(company.worker)).toEqual(shiftsBefore);
});

test('a shift in a finalized period has no edit button', async ({ company, open }) => {
  const shiftId = await createShift(company);
  await runPayroll(company.admin, '2026-03-01', '2026-03-31');

  const manager = await open(company.manager);
  await manager.goto(`/shifts/${shiftId}`);

  await expect(text(manager, 'Payroll is finalized')).toBeVisible();
  await expect(button(manager, 'Edit shift')).toHaveCount(0);
});
