import { mailedCode } from '../../../dev/supabase/cli';
import { addMember, local, newCompany, sql, uniqueEmail } from '../../support/company';
import { install, reopen, see, tap, type } from '../support/app';

test('an owner creates a company and invites a worker', async () => {
  const [owner, worker] = [uniqueEmail('owner'), uniqueEmail('worker')];
  await install(null);
  await tap('Create company');
  await see(/^For owners/);
  await type('E-mail', owner);
  await tap('Send code');
  await see('Check your e-mail');
  await type('Code', await mailedCode(local, owner));
  await tap('Continue');
  await type('Company name', 'CV Baru');
  await type('Your name', 'Hendra');
  await tap('Create company');

  await tap(/^Invite your crew/);
  await type('Name', 'Budi');
  await type('E-mail', worker);
  await tap('Give access');
  await see('Budi can sign in now');
  await reopen('members');
  await tap(/Budi.*Invited/);
  expect(await see(worker)).toHaveLength(1);
});

test('a member of two companies chooses one, changes their settings and logs out', async () => {
  const [{ worker }, other] = await Promise.all([newCompany(), newCompany({ name: 'CV Maju' })]);
  await install(worker);
  await addMember(other.id, worker.name, 'manager', worker);

  await reopen('settings/profile');
  await type('Phone (optional)', '0812-3456-7890');
  await tap('Save');
  await see('Saved');
  expect(await sql('select phone from member_contacts where member_id = $1', worker.id)).toEqual([
    { phone: '+6281234567890' },
  ]);

  await reopen('more');
  await tap('Settings');
  await tap('Password');
  await type('New password', 'kata-sandi-baru');
  await tap('Save');
  await tap('Log out');
  await see('Log out of Regu?');
  await tap('Log out');

  await type('E-mail', worker.email);
  await type('Password', 'kata-sandi-baru');
  await tap('Sign in');
  await tap(/CV Maju/);
  await tap('Map', 'tab');
  await see('Nobody is on shift');
});
