import { randomInt, randomUUID } from 'node:crypto';
import { DEFAULT_PERMISSIONS } from '@domain/permissions';
import { HOUR, MINUTE } from '@domain/time';
import { clientFor } from '../../dev/supabase/access';
import { addMember, local, newCompany, sql } from '../support/company';
import { askLeave, decideLeave, inDays } from '../support/leave';
import { clockIn, clockOut, consent, shiftsOf } from '../support/shifts';
import { tracesOf } from '../support/traces';

const service = clientFor(local, local.secretKey);
const JPEG = new Uint8Array([255, 216, 255]);

let company, admin, manager, worker;

beforeEach(async () => {
  company = await newCompany();
  ({ admin, manager, worker } = company);
});

const erase = (member = worker, by = admin) =>
  by.invoke('delete-member', { companyId: member.companyId, memberId: member.id });

async function upload(member, path) {
  const { error } = await (
    await member.client()
  ).storage
    .from('files')
    .upload(path, JPEG, { contentType: 'image/jpeg' });
  expect(error).toBeNull();
  return path;
}

const addTask = (title) =>
  sql(
    'insert into tasks (company_id, project_id, assignee_id, title) values ($1, $2, $3, $4)',
    company.id,
    company.project.id,
    worker.id,
    title,
  );
const taskTitles = async () =>
  (await sql('select title from tasks where company_id = $1 order by created_at', company.id)).map(
    ({ title }) => title,
  );

/** The worker uses the whole app under values that nothing else in the database has. */
async function useEverything() {
  const digits = () => `${randomInt(1e7, 1e8)}7`;
  const [name, phone] = [`Sumarno Uji${digits()}`, `81${digits()}`];
  const [lat, lng] = [Number(`-6.3${digits()}`), Number(`106.9${digits()}`)];
  const place = { p_lat: lat, p_lng: lng };
  const ours = { p_company: company.id };
  const now = Date.now();

  await worker.call('update_profile', { ...ours, p_name: name, p_phone: `+62${phone}` });
  await admin.call('set_wage', {
    ...ours,
    p_member: worker.id,
    p_from: '2026-01-01',
    p_daily: 150_000,
    p_overtime_hourly: 25_000,
  });
  await consent(worker, true, now - 60 * HOUR);

  const forgotten = await clockIn(worker, now - 50 * HOUR, place);
  await clockOut(worker, forgotten, now - 30 * HOUR, place);
  const worked = await clockIn(worker, now - 10 * HOUR, { ...place, p_has_selfie: true });
  const files = [await upload(worker, `${company.id}/${worked}/selfie.jpg`)];
  await clockOut(worker, worked, now - 2 * HOUR, place);
  const active = await clockIn(worker, now - HOUR, place);
  await worker.call('record_pings', {
    p_shift: active,
    p_sent_at: Date.now(),
    p_pings: [[now - MINUTE, lat, lng, 9, 0, 80]],
  });

  await addTask(`Hubungi ${name.toUpperCase()} di 0${phone}`);
  await manager.call('edit_shift', {
    p_id: randomUUID(),
    p_shift: worked,
    p_start: now - 10 * HOUR,
    p_end: now - 110 * MINUTE,
    p_reason: `Kata ${name}`,
  });

  await admin.call('set_access', {
    ...ours,
    p_member: worker.id,
    p_role: 'manager',
    p_permissions: DEFAULT_PERMISSIONS.admin,
  });
  const labourer = await addMember(company.id, 'Ujang', 'worker');
  const crewShift = { ...ours, ...place, p_shift: randomUUID(), p_sent_at: Date.now() };
  await worker.call('crew_clock_in', { ...crewShift, p_member: labourer.id, p_at: now - 3 * HOUR });
  await worker.call('crew_clock_out', { ...crewShift, p_at: now - HOUR });
  const lateCrewShift = { ...crewShift, p_shift: randomUUID() };
  await worker.call('crew_clock_in', {
    ...lateCrewShift,
    p_member: labourer.id,
    p_at: now - 30 * HOUR,
  });
  await worker.call('crew_clock_out', { ...lateCrewShift, p_at: now - 10 * HOUR });

  const leave = await askLeave(worker, 3, 4, { p_note: `Surat dari ${worker.email}` });
  await decideLeave(manager, leave);
  await decideLeave(worker, await askLeave(labourer, 3), `Tanya ${name}`);
  const report = randomUUID();
  await worker.call('add_note', {
    ...ours,
    p_id: report,
    p_project: company.project.id,
    p_text: `Cor selesai.\n${name}`,
    p_age_ms: 0,
    p_report_date: inDays(0),
  });
  for (const [by, type, parent] of [
    [worker, 'report', report],
    [worker, 'leave', leave],
    [manager, 'leave', leave],
    [worker, 'project', company.project.id],
  ]) {
    const id = randomUUID();
    await by.call('add_attachment', {
      ...ours,
      p_id: id,
      p_parent_type: type,
      p_parent: parent,
      p_name: `${name}.jpg`,
      p_extension: 'jpg',
      p_size: JPEG.length,
    });
    files.push(await upload(by, `${company.id}/${parent}/${id}.jpg`));
  }

  const product = randomUUID();
  await worker.call('save_product', {
    ...ours,
    p_id: product,
    p_name: 'Semen',
    p_sku: 'S1',
    p_unit: 'sak',
    p_unit_cost: 60_000,
    p_min_qty: '0',
    p_first_warehouse: 'Gudang',
  });
  const [warehouse] = await sql('select id from warehouses where company_id = $1', company.id);
  const movement = {
    ...ours,
    p_product: product,
    p_warehouse: warehouse.id,
    p_qty: '2',
    p_note: `Oleh ${name}`,
  };
  await worker.call('move_stock', { ...movement, p_id: randomUUID(), p_type: 'in' });
  await worker.call('record_usage', {
    ...movement,
    p_id: randomUUID(),
    p_project: company.project.id,
    p_at: now,
    p_sent_at: Date.now(),
  });

  await worker.call('request_deletion', ours);

  return {
    files,
    personal: [name, worker.email, phone, String(lat), String(lng), worker.userId, ...files],
  };
}

async function expectGone({ files, personal }) {
  expect(await tracesOf(personal)).toEqual([]);
  expect(
    await sql(`select name from storage.objects where name like $1 || '/%'`, company.id),
  ).toEqual([]);
  for (const path of files)
    expect((await service.storage.from('files').download(path)).data).toBeNull();
}

test('a deleted member is found nowhere in the database or storage, while hours and amounts stay', async () => {
  const used = await useEverything();
  const before = (await tracesOf(used.personal)).join();
  for (const value of used.personal) expect(before).toContain(value);
  const hours = async () =>
    (await shiftsOf(worker)).slice(0, 2).map((shift) => [shift.clock_in_at, shift.clock_out_at]);
  const worked = await hours();

  await erase();

  await expectGone(used);
  expect(await hours()).toEqual(worked);
  expect(
    await sql(
      'select name, daily_wage from wages join members m on m.id = member_id where m.id = $1',
      worker.id,
    ),
  ).toEqual([{ name: 'Former\u00a0member', daily_wage: '150000' }]);
  await expect(
    admin.call('reactivate_member', { p_company: company.id, p_member: worker.id }),
  ).rejects.toThrow('no_such_member');
});

test.each(['database', 'files', 'login'])(
  'a deletion that stopped after the %s is listed, and a retry completes it',
  async (step) => {
    const used = await useEverything();
    const listed = async () =>
      (await admin.call('member_list', { p_company: company.id })).find(
        ({ id }) => id === worker.id,
      );
    await service
      .rpc('erase_member', { p_actor: admin.userId, p_company: company.id, p_member: worker.id })
      .throwOnError();
    if (step !== 'database') await service.storage.from('files').remove(used.files);
    if (step === 'login') await service.auth.admin.deleteUser(worker.userId);
    expect((await listed()).status).toBe('deleting');

    await erase();
    await erase();

    await expectGone(used);
    expect(await listed()).toBeUndefined();
  },
);

test('the login stays until its last company deletes it', async () => {
  const other = await newCompany();
  const elsewhere = await addMember(other.id, worker.name, 'worker', worker);
  await erase();
  expect((await worker.call('sync_state')).memberships).toMatchObject([
    { id: elsewhere.id, name: worker.name },
  ]);
  await erase(elsewhere, other.admin);
  expect(await tracesOf([worker.email])).toEqual([]);
});

test("only the company's own admin deletes", async () => {
  await expect(erase(worker, manager)).rejects.toThrow('forbidden');
  await expect(erase(worker, worker)).rejects.toThrow('forbidden');
  await expect(erase(worker, (await newCompany()).admin)).rejects.toThrow('forbidden');
  expect((await worker.call('sync_state')).memberships).toHaveLength(1);
});

test.each([
  ['Yanto', 'Yanto dan Haryanto', '… dan Haryanto'],
  ['Untung', 'Untung hitung untung rugi', '… hitung untung rugi'],
  ["M. Ma'ruf (Aruf)", "Temui m. ma'ruf (aruf), 0812-3456-7890", 'Temui …, …'],
  ['Ratna', 'Lapor ke Ratna Sari', 'Lapor ke Ratna Sari'],
])('deleting %s turns "%s" into "%s"', async (name, written, left) => {
  await worker.call('update_profile', {
    p_company: company.id,
    p_name: name,
    p_phone: '+6281234567890',
  });
  await addTask(written);
  await erase();
  expect(await taskTitles()).toEqual([left]);
});
