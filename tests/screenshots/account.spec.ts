import { createLogin } from '../../dev/supabase/access';
import { field, signIn, text } from '../support/browser';
import { addMember, local, newCompany, uniqueEmail } from '../support/company';
import { tour } from './tour';

tour('account', async ({ open, company, shot, words: { account }, isDesk }) => {
  const page = await open(null);
  await shot(page, 'sign-in');
  await shot(page, 'sign-in-invalid', account.signIn);
  await shot(page, 'register', account.createCompany);
  await field(page, account.email).fill(uniqueEmail('owner'));
  await shot(page, 'code', account.sendCode);

  const email = uniqueEmail('stranger');
  await createLogin(local, email);
  await page.goto('/');
  await signIn(page, email);
  await text(page, account.askForAccess).waitFor();
  await shot(page, 'no-access');
  await shot(page, 'new-company', account.createCompany);

  const second = await newCompany({ name: 'CV Timur Jaya' });
  await addMember(second.id, company.manager.name, 'worker', company.manager);
  const both = await open(null);
  await signIn(both, company.manager.email);
  await text(both, account.chooseCompany).waitFor();
  await shot(both, 'choose-company');

  const worker = await open('worker');
  await shot(worker, 'settings', '/settings');
  await shot(worker, 'log-out', account.logOut);
  await shot(worker, 'profile', '/settings/profile');
  await shot(worker, 'password', '/settings/password');
  await shot(worker, 'not-allowed', '/map');
  if (isDesk) return;
  await shot(worker, 'more-worker', '/more');
  await shot(await open('admin'), 'more-admin', '/more');
});
