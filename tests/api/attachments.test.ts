import { randomUUID } from 'node:crypto';
import { addMember, newCompany, sql } from '../support/company';
import {
  addNote,
  announce,
  attach,
  bucketOf,
  projectDetail,
  saveProject,
  saveTask,
  upload,
} from '../support/projects';

let company, worker, manager, project;
beforeEach(async () => {
  company = await newCompany();
  ({ worker, manager, project } = company);
});

async function canRead(member, { path }) {
  const { data } = await (await bucketOf(member)).createSignedUrl(path, 60);
  return data !== null && (await fetch(data.signedUrl)).ok;
}

const photoIds = async (of = project) =>
  (await projectDetail(manager, of)).photos.map(({ id }) => id);

async function sickNote() {
  const [{ id }] = await sql(
    `insert into leave_requests (company_id, member_id, kind, from_date, to_date, status)
     values ($1, $2, 'sick', current_date, current_date, 'approved') returning id`,
    company.id,
    worker.id,
  );
  return { leaveId: id, ...(await attach(worker, 'leave', id)) };
}

test('a project’s file is read by its people, and by nobody once they leave it', async () => {
  const file = await attach(worker, 'project', project.id);
  const others = [await addMember(company.id, 'Agus', 'worker'), (await newCompany()).admin];
  const readers = [worker, manager, ...others].map((member) => canRead(member, file));
  expect(await Promise.all(readers)).toEqual([true, true, false, false]);

  await saveProject(manager, { p_id: project.id, p_team: [] });
  expect(await canRead(worker, file)).toBe(false);
});

test('a sick note is read by its owner and approvers, not by those who only see who is away', async () => {
  const file = await sickNote();
  expect([await canRead(worker, file), await canRead(manager, file)]).toEqual([true, true]);
  await sql(
    `update members set permissions = array_remove(permissions, 'leaveApprove') where id = $1`,
    manager.id,
  );
  expect(await canRead(manager, file)).toBe(false);
  await expect(worker.call('remove_attachment', { p_id: file.id })).rejects.toThrow('forbidden');
});

test('a report or project with the id of another record shows none of its files', async () => {
  const { leaveId } = await sickNote();
  await addNote(manager, project, { p_id: leaveId, p_report_date: '2026-01-05' });
  await saveProject(manager, { p_id: leaveId });
  expect([await photoIds(), await photoIds({ id: leaveId })]).toEqual([[], []]);
  expect((await projectDetail(manager, project)).reports).toMatchObject([{ files: [] }]);
});

test('a file shows once its upload has finished, and once however often it is sent', async () => {
  const p_id = randomUUID();
  const [file] = await Promise.all(
    [1, 2, 3].map(() => announce(worker, 'project', project.id, { p_id })),
  );
  expect(await photoIds()).toEqual([]);
  expect((await upload(manager, file.path)).error).toMatchObject({ statusCode: '403' });
  expect((await upload(worker, file.path)).error).toBeNull();
  expect((await upload(worker, file.path)).error).toMatchObject({ statusCode: '409' });
  expect(await photoIds()).toEqual([p_id]);
});

test('10 MB is the most, and nothing is uploaded without its row', async () => {
  const sized = (p_size) => announce(worker, 'project', project.id, { p_size });
  await sized(10 * 1024 * 1024);
  await expect(sized(10 * 1024 * 1024 + 1)).rejects.toThrow('size_bytes');
  const { error } = await upload(worker, `${company.id}/${project.id}/${randomUUID()}.jpg`);
  expect(error).toMatchObject({ statusCode: '403' });
});

test('a project’s photos include those of its reports and tasks, latest first', async () => {
  const report = await addNote(worker, project, { p_report_date: '2026-01-05' });
  const first = await attach(worker, 'report', report);
  const second = await attach(manager, 'project', project.id);
  const note = await addNote(worker, project, { p_task: await saveTask(company) });
  const third = await attach(worker, 'taskNote', note);
  expect(await photoIds()).toEqual([third.id, second.id, first.id]);
  await expect(announce(manager, 'report', report)).rejects.toThrow('forbidden');
});

test('a file is removed by whoever added it or a manager, and leaves the bucket before its row goes', async () => {
  const [theirs, mine] = [
    await attach(manager, 'project', project.id),
    await attach(worker, 'project', project.id),
  ];
  await (await bucketOf(worker)).remove([theirs.path]);
  await expect(worker.call('remove_attachment', { p_id: theirs.id })).rejects.toThrow('forbidden');
  expect(await canRead(manager, theirs)).toBe(true);

  const removeRow = () => manager.call('remove_attachment', { p_id: mine.id });
  await expect(removeRow()).rejects.toThrow('file_still_stored');
  expect((await (await bucketOf(manager)).remove([mine.path])).error).toBeNull();
  expect([await removeRow(), await removeRow()]).toEqual([true, true]);
  expect(await photoIds()).toEqual([theirs.id]);
});
