import { giveAdvance } from '../support/advances';
import { addLabourer } from '../support/attendance';
import { printPdf } from '../support/exports';
import { draftPayroll, setWage, workDays } from '../support/payroll';
import { LONG_NAME, starting, tour } from './tour';

async function createDraftWithConcerns(company) {
  const { admin, worker } = company;
  const labourer = await addLabourer(company, LONG_NAME);
  await setWage(admin, labourer, 99_999_999);
  await workDays(labourer, '2026-03-02', 3);
  await giveAdvance(admin, labourer, 999_999_999);
  await workDays(worker, '2026-03-02', 1, '08:00-10:00');
  await workDays(worker, '2026-03-03', 1, '08:00-00:00', { status: 'autoClosed' });
  return draftPayroll(admin, '2026-03-02', '2026-03-08');
}

tour('payroll', async ({ open, company, shot, words: { payroll, common } }) => {
  const admin = await open('admin');
  await shot(admin, 'periods', '/payroll');
  await shot(admin, 'new-period', payroll.start);
  await shot(admin, 'draft', common.close, payroll.continue);
  await shot(admin, 'finalize', payroll.finalize.action);
  await shot(admin, 'line', common.close, /^Budi Santoso/);
  await shot(admin, 'adjustment', payroll.adjust.add);
  await shot(admin, 'finalized', '/payroll', new RegExp(`${payroll.finalized}.*Rp`));
  await printPdf(admin, payroll.allPayslips, `screenshots/${payroll.payslip}.pdf`);
  await shot(admin, 'payslip', /^Siti Maryam/);

  const newAdmin = await open(company.admin);
  await shot(newAdmin, 'empty', '/payroll');
  const draft = await createDraftWithConcerns(company);
  await shot(newAdmin, 'concerns', `/payroll/${draft.id}`);
  await shot(newAdmin, 'review', starting(payroll.concerns.review));
  await shot(newAdmin, 'long', `/payroll/${draft.id}`, starting(payroll.concerns.overHalf));
  await shot(newAdmin, 'deduction', payroll.deduction.change);
});
