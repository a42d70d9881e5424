import { randomUUID } from 'node:crypto';
import { DEFAULT_PERMISSIONS, grantableTo } from '@domain/permissions';
import { dayAfter, dayOf, HOUR } from '@domain/time';
import { addMember, newCompany, sql, uniqueEmail } from '../support/company';
import { clockIn, shiftsOf } from '../support/shifts';

let company, admin, manager, worker;

beforeEach(async () => {
  company = await newCompany();
  ({ admin, manager, worker } = company);
});

const on = (member, fn, args = {}, by = admin) =>
  by.call(fn, { p_company: company.id, p_member: member.id, ...args });
const ofCompany = (fn, args = {}) => admin.call(fn, { p_company: company.id, ...args });
const setAccess = (member, role, permissions, by = admin) =>
  on(member, 'set_access', { p_role: role, p_permissions: permissions }, by);
const erase = (member, by = admin) =>
  by.invoke('delete-member', { companyId: company.id, memberId: member.id });
const setWage = (member, from, daily, by = admin) =>
  on(member, 'set_wage', { p_from: from, p_daily: daily, p_overtime_hourly: 25_000 }, by);
const membershipsOf = async (member) => (await member.call('sync_state')).memberships;

test('a change of access reaches the next sync, and the database at once', async () => {
  await setAccess(manager, 'worker', ['crewClock', 'clock', 'clock']);
  expect(await membershipsOf(manager)).toMatchObject([
    { role: 'worker', permissions: ['clock', 'crewClock'] },
  ]);
  await expect(manager.call('live_map', { p_company: company.id })).rejects.toThrow('forbidden');
});

test('the database gives a worker exactly what the screen offers', async () => {
  const accepted = [];
  for (const permission of DEFAULT_PERMISSIONS.admin) {
    if (await setAccess(worker, 'worker', [permission]).catch(() => false))
      accepted.push(permission);
  }
  expect(accepted.sort()).toEqual(
    grantableTo('worker')
      .flatMap(({ permissions }) => permissions)
      .sort(),
  );
  expect(accepted).toContain('crewClock');
  expect(accepted).not.toContain('map');
});

test('the last admin stays, and nobody changes their own access', async () => {
  const attempts = () => [
    setAccess(admin, 'manager', []),
    on(admin, 'deactivate_member'),
    erase(admin),
  ];
  const refusals = (calls) =>
    Promise.all(calls.map((call) => call.catch(({ message }) => message)));

  expect(await refusals([...attempts(), ofCompany('request_deletion')])).toEqual(
    Array(4).fill('last_admin'),
  );
  await setAccess(manager, 'admin', []);
  expect(await refusals(attempts())).toEqual(Array(3).fill('own_access'));
});

test.each([
  ['demote', 8, (member, by) => setAccess(member, 'worker', [], by)],
  ['deactivate', 8, (member, by) => on(member, 'deactivate_member', {}, by)],
  ['delete', 1, erase],
])('when two admins %s each other at once, one stays', async (_, rounds, remove) => {
  const other = await addMember(company.id, 'Lina Hartono', 'admin');
  await Promise.all([admin.client(), other.client()]);
  for (let round = 0; round < rounds; round++) {
    await sql(`update members set role = 'admin', deactivated_at = null where id = any ($1)`, [
      admin.id,
      other.id,
    ]);
    await Promise.allSettled([remove(admin, other), remove(other, admin)]);
    expect(
      await sql(
        `select from members where company_id = $1 and role = 'admin' and active`,
        company.id,
      ),
    ).toHaveLength(1);
  }
});

test('deactivating closes the shift, is safe to repeat, and can be undone', async () => {
  await clockIn(worker, Date.now() - HOUR);
  await on(worker, 'deactivate_member');
  const closed = await shiftsOf(worker);
  expect(closed).toMatchObject([{ status: 'closedByManager', closed_by: admin.id }]);
  await on(worker, 'deactivate_member');
  expect(await shiftsOf(worker)).toEqual(closed);
  expect(await membershipsOf(worker)).toEqual([]);

  await on(worker, 'reactivate_member');
  expect(await membershipsOf(worker)).toMatchObject([{ permissions: DEFAULT_PERMISSIONS.worker }]);
});

test('a forgotten shift still ends at 16 hours when its member is deactivated', async () => {
  await clockIn(worker);
  await sql(
    `update shifts set clock_in_at = clock_in_at - interval '20h' where member_id = $1`,
    worker.id,
  );
  await on(worker, 'deactivate_member');
  const [shift] = await shiftsOf(worker);
  expect([shift.status, shift.clock_out_at - shift.clock_in_at]).toEqual(['autoClosed', 16 * HOUR]);
});

test('a member with no login gets one later, which can be corrected until it is used', async () => {
  const labourer = { id: randomUUID(), companyId: company.id, name: 'Ujang', role: 'worker' };
  const attach = (member, email) =>
    admin.invoke('attach-login', { companyId: company.id, memberId: member.id, email });
  await Promise.all([
    admin.invoke('invite-member', labourer),
    admin.invoke('invite-member', labourer),
  ]);
  expect(await on(labourer, 'member_page')).toMatchObject({ status: 'noLogin', email: null });

  const [mistyped, email] = [uniqueEmail('ujnag'), uniqueEmail('ujang')];
  await expect(attach(labourer, worker.email)).rejects.toThrow('already_member');
  for (const address of [mistyped, email, email]) await attach(labourer, address);
  expect(await on(labourer, 'member_page')).toMatchObject({ status: 'invited', email });
  expect(
    await sql('select email from auth.users where email = any ($1)', [mistyped, email]),
  ).toEqual([{ email }]);

  await worker.client();
  expect((await on(worker, 'member_page')).status).toBe('active');
  await expect(attach(worker, mistyped)).rejects.toThrow('login_in_use');
});

test('a raise leaves earlier wages as they were', async () => {
  const today = dayOf(Date.now(), 'WIB');
  const listed = async () =>
    (await ofCompany('wage_list')).find(({ id }) => id === worker.id).wage.daily;
  await setWage(worker, dayAfter(today, -30), 150_000);
  await setWage(worker, today, 16_000);
  await setWage(worker, today, 160_000);
  await setWage(worker, dayAfter(today, 5), 175_000);

  expect((await on(worker, 'wage_history')).wages.map(({ daily }) => daily)).toEqual([
    175_000, 160_000, 150_000,
  ]);
  expect(await listed()).toBe(160_000);
  await on(worker, 'remove_wage', { p_from: today });
  expect(await listed()).toBe(150_000);
});

test('only an admin sets their own wage', async () => {
  await setAccess(manager, 'manager', ['payroll']);
  expect(await setWage(worker, '2027-01-01', 150_000, manager)).toBe(true);
  await expect(setWage(manager, '2027-01-01', 900_000, manager)).rejects.toThrow('own_wage');
  expect(await setWage(admin, '2027-01-01', 400_000)).toBe(true);
});

test('company settings are saved, checked, and reach every phone', async () => {
  const settings = {
    p_name: 'CV Timur',
    p_npwp: '012345678901000',
    p_timezone: 'WIT',
    p_working_days: [5, 1, 1, 7],
    p_break_minutes: 45,
    p_approval_threshold: 999_999_999_999,
    p_retention_days: 30,
  };
  await ofCompany('update_company', settings);
  for (const wrong of [
    { p_working_days: [8] },
    { p_retention_days: 1 },
    { p_npwp: '12' },
    { p_name: ' ' },
  ]) {
    await expect(ofCompany('update_company', { ...settings, ...wrong })).rejects.toThrow(
      'check constraint',
    );
  }
  expect(await ofCompany('company_settings')).toEqual({
    name: 'CV Timur',
    npwp: '012345678901000',
    timezone: 'WIT',
    workingDays: [1, 5, 7],
    unpaidBreakMinutes: 45,
    approvalThreshold: 999_999_999_999,
    pingRetentionDays: 30,
  });
  expect(await membershipsOf(worker)).toMatchObject([
    { company: { timezone: 'WIT', pingRetentionDays: 30 } },
  ]);
});

test('choosing no break counts as a choice, and wages are set once every worker has one', async () => {
  await setWage(manager, '2027-01-01', 250_000);
  expect(await ofCompany('company_set_up')).toEqual({
    break: false,
    project: true,
    crew: true,
    wages: false,
  });
  await ofCompany('choose_break', { p_minutes: 0 });
  await setWage(worker, '2027-01-01', 150_000);
  expect(await ofCompany('company_set_up')).toMatchObject({ break: true, wages: true });
});

test('admins are told once of a request for deletion, which can be withdrawn', async () => {
  const told = () =>
    sql('select member_id from notifications where about_member_id = $1', worker.id);
  const ask = () => worker.call('request_deletion', { p_company: company.id });
  await Promise.all([ask(), ask()]);
  expect(await told()).toEqual([{ member_id: admin.id }]);

  await worker.call('withdraw_deletion_request', { p_company: company.id });
  expect(await told()).toEqual([]);
  expect((await on(worker, 'member_page')).deletionRequestedAt).toBeNull();
});
