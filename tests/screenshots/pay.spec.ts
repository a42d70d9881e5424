import { MOST_RUPIAH } from '@domain/amounts';
import { askAdvance, giveAdvance, voidAdvance } from '../support/advances';
import { button, field } from '../support/browser';
import { addMember } from '../support/company';
import { inDays } from '../support/leave';
import { runPayroll, setWage, workDays } from '../support/payroll';
import { LONG_NAME, starting, tour } from './tour';

const scrollDown = (page) => page.mouse.move(180, 400).then(() => page.mouse.wheel(0, 2000));

tour('pay', async ({ open, company, shot, words }) => {
  const worker = await open('worker');
  await shot(worker, 'mine', '/pay');
  await scrollDown(worker);
  await shot(worker, 'mine-below');
  await shot(worker, 'rejected', /1.500.000/);
  await shot(worker, 'book', words.advances.mine);
  await shot(worker, 'repaid', /^Rp\s200.000/);
  await shot(worker, 'days', '/pay/days');
  await shot(worker, 'payslips', '/pay/payslips');
  await shot(worker, 'request', '/advances/new');
  await field(worker, words.advances.amount).fill('2jt');
  await shot(worker, 'request-large');

  const newcomer = await open(company.worker);
  await shot(newcomer, 'empty', '/pay');
  await newcomer.context().setOffline(true);
  await shot(newcomer, 'offline', words.common.refresh);
});

tour('advances', async ({ open, company, shot, words: { advances } }) => {
  const admin = await open('admin');
  await shot(admin, 'approvals', '/approvals');
  await shot(admin, 'waiting', /^Fajar.*2.000.000/);
  await shot(admin, 'owing', '/advances');
  await admin.getByRole('checkbox', { name: advances.views.all }).click();
  await shot(admin, 'all');

  const manager = await open('manager');
  await shot(manager, 'book', '/advances', /^Agus/);
  await shot(manager, 'waiting-manager', /^Rp\s300.000/);
  await shot(manager, 'void', '/advances', /^Dewi/, /^Rp\s600.000/, advances.void);
  await shot(manager, 'record', '/advances/record');
  await shot(manager, 'record-who', starting(`${advances.member}:`));

  await shot(await open(company.manager), 'empty', '/advances');
});

tour('advances-long', async ({ open, company: { id, admin }, shot, words }) => {
  const member = await addMember(id, LONG_NAME, 'worker');
  await setWage(admin, member, 99_999_999_999);
  await workDays(member, inDays(-9), 8, '08:00-17:20');
  const voided = await giveAdvance(admin, member, MOST_RUPIAH);
  await voidAdvance(admin, voided, 'Salah ketik, kelebihan angka nol.');
  const owed = await giveAdvance(admin, member, MOST_RUPIAH);
  await runPayroll(admin, inDays(-9), inDays(-7));
  const asked = await askAdvance(member, MOST_RUPIAH, { p_note: 'Renovasi rumah. '.repeat(8) });

  const page = await open(admin);
  await shot(page, 'owing', '/advances');
  await shot(page, 'book', /^Raden/);
  await shot(page, 'waiting', `/advances/${asked}`);
  await shot(page, 'part-repaid', `/advances/${owed}`);
  await shot(page, 'voided', `/advances/${voided}`);

  const own = await open(member);
  await shot(own, 'pay', '/pay');
  await scrollDown(own);
  await shot(own, 'pay-below');
  await button(own, words.advances.request).click();
  await shot(own, 'request');
});
