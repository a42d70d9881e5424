import { giveAdvance } from '../support/advances';
import { button, expect, field, getChip, tab, test } from '../support/browser';
import { setWage, workDays } from '../support/payroll';

test('20 days at Rp 150.000 with a Rp 500.000 advance preview as Rp 2.500.000', async ({
  company,
  open,
}) => {
  await setWage(company.admin, company.worker, 150_000);
  await workDays(company.worker, '2026-03-02', 20);
  await giveAdvance(company.admin, company.worker, 500_000);

  const admin = await open(company.admin);
  await tab(admin, 'More').click();
  await button(admin, 'Payroll').click();
  await button(admin, 'New period').click();
  await getChip(admin, 'Custom').click();
  await field(admin, 'First day').fill('2026-03-01');
  await field(admin, 'Last day').fill('2026-03-31');
  await button(admin, 'Preview pay').click();

  await expect(button(admin, /^Budi Santoso.*Rp\s2\.500\.000/)).toContainText('20 days');
});
