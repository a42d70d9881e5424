import { randomUUID } from 'node:crypto';
import { clientFor } from '../../dev/supabase/access';
import { mailedCode } from '../../dev/supabase/cli';
import { local, newCompany, sql, uniqueEmail } from '../support/company';

let company, invitation;

beforeEach(async () => {
  company = await newCompany();
  invitation = {
    id: randomUUID(),
    companyId: company.id,
    name: 'Agus',
    email: uniqueEmail('agus'),
    role: 'worker',
  };
});

const invite = (changes = {}, by = company.admin) =>
  by.invoke('invite-member', { ...invitation, ...changes });

const squat = () =>
  clientFor(local).auth.signUp({ email: invitation.email, password: 'not-the-owner' });
const squatterGetsIn = async () =>
  !(
    await clientFor(local).auth.signInWithPassword({
      email: invitation.email,
      password: 'not-the-owner',
    })
  ).error;

test('an invitation is safe to repeat, but an address joins a company once', async () => {
  await invite();
  await invite();
  await expect(
    invite({ id: randomUUID(), email: ` ${invitation.email.toUpperCase()} ` }),
  ).rejects.toThrow('already_member');
  expect(await sql('select from member_contacts where email = $1', invitation.email)).toHaveLength(
    1,
  );
});

test("only the company's own admin invites, and a refusal creates no login", async () => {
  await expect(invite({}, company.manager)).rejects.toThrow('forbidden');
  await expect(invite({}, (await newCompany()).admin)).rejects.toThrow('forbidden');
  expect(
    (await clientFor(local).functions.invoke('invite-member', { body: invitation })).error.context
      .status,
  ).toBe(403);
  await expect(invite({ role: 'owner' })).rejects.toThrow('invalid');
  expect(await sql('select from auth.users where email = $1', invitation.email)).toEqual([]);
});

test('a login from another company joins with its password untouched', async () => {
  const { worker } = await newCompany();
  await invite({ email: worker.email });
  expect((await worker.call('sync_state')).memberships).toHaveLength(2);
});

test("registering another person's address first gains nothing when they are invited", async () => {
  await squat();
  await invite();
  expect(await squatterGetsIn()).toBe(false);
});

test('nor when they confirm it themselves with a code', async () => {
  await squat();
  const { email } = invitation;
  const { auth } = clientFor(local);
  await auth.signInWithOtp({ email });
  expect(
    (await auth.verifyOtp({ email, type: 'email', token: await mailedCode(local, email) })).error,
  ).toBeNull();
  expect(await squatterGetsIn()).toBe(false);
});
