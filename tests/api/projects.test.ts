import { randomUUID } from 'node:crypto';
import { dayAfter, dayOf, HOUR } from '@domain/time';
import { addMember, newCompany, sql } from '../support/company';
import { SITE } from '../support/places';
import { addNote, projectDetail, saveProject, saveTask, setStatus } from '../support/projects';
import { openStock } from '../support/stock';

let company, worker, manager, project;
beforeEach(async () => {
  company = await newCompany();
  ({ worker, manager, project } = company);
});

const inDays = (days) => dayAfter(dayOf(Date.now(), 'WIB'), days);
const progress = async () => (await projectDetail(manager, project)).card.progress;
const names = async (member, p_done = false) =>
  (await member.call('project_cards', { p_company: company.id, p_done })).map(({ name }) => name);

test('a project sent three times at once is saved once, and an edit replaces its team and site', async () => {
  const id = randomUUID();
  const args = {
    p_id: id,
    p_client: 'PT Sehat',
    p_budget: 999_999_999_999,
    p_team: [worker.id],
    p_site: SITE,
  };
  await Promise.all([1, 2, 3].map(() => saveProject(manager, args)));
  expect(await names(worker)).toEqual(['Klinik Depok', 'Ruko Cibubur']);
  expect(await projectDetail(manager, { id })).toMatchObject({
    card: { client: 'PT Sehat' },
    site: SITE,
    cost: { budget: 999_999_999_999 },
    team: [{ id: worker.id }],
  });

  await saveProject(manager, { p_id: id, p_status: 'done', p_team: [manager.id] });
  expect(await projectDetail(manager, { id })).toMatchObject({
    site: null,
    team: [{ id: manager.id }],
  });
  expect([await names(manager), await names(manager, true)]).toEqual([
    ['Ruko Cibubur'],
    ['Klinik Depok'],
  ]);
});

test('a task or a recent schedule opens a project to somebody off its team, without its money', async () => {
  const agus = await addMember(company.id, 'Agus', 'worker');
  await expect(projectDetail(agus, project)).rejects.toThrow('not_on_project');
  const task = await saveTask(company, { p_assignee: agus.id });
  expect((await projectDetail(agus, project)).cost).toBeNull();
  await saveTask(company, { p_id: task });

  const schedule = (days) =>
    sql(
      `insert into assignments (company_id, member_id, project_id, work_date, starts_at, ends_at)
       values ($1, $2, $3, $4::date, $4::date + time '01:00', $4::date + time '09:00')`,
      company.id,
      agus.id,
      project.id,
      inDays(days),
    );
  await schedule(-10);
  expect(await names(agus)).toEqual([]);
  await schedule(-3);
  expect(await names(agus)).toEqual(['Ruko Cibubur']);
});

test('progress is done weight over all weight, 0 with no tasks, and 100 only when all are done', async () => {
  expect(await progress()).toEqual({ percent: 0, tasks: 0, done: 0, overdue: 0 });
  const heavy = await saveTask(company, { p_weight: 3, p_due_date: inDays(-5) });
  const light = await saveTask(company, { p_due_date: inDays(-2) });
  await setStatus(worker, light, 'inProgress');
  await setStatus(worker, heavy, 'done');
  expect(await progress()).toEqual({ percent: 75, tasks: 2, done: 1, overdue: 1 });

  await saveTask(company, { p_id: heavy, p_weight: 1000 });
  expect((await progress()).percent).toBe(99);
  await setStatus(worker, light, 'done');
  expect((await progress()).percent).toBe(100);
});

test('material used on a task adds to the project’s cost, and keeps the task from being deleted', async () => {
  const stock = await openStock(company);
  const p_task = await saveTask(company);
  await stock.recordUsage(await stock.saveProduct({ p_unit_cost: 100 }, '559.8327'), '470.84', {
    p_task,
  });
  const { cost } = await projectDetail(manager, project);
  expect(cost.total).toBe(47_084);
  expect(cost.parts).toContainEqual({ part: 'materials', amount: 47_084 });
  expect(
    await worker.call('task_detail', { p_company: company.id, p_task, p_most: 1 }),
  ).toMatchObject({ usage: [{ qty: '470.84', cost: null }] });
  await expect(
    manager.call('delete_task', { p_company: company.id, p_id: p_task }),
  ).rejects.toThrow('task_in_use');
});

test('a status that waited for signal counts, unless somebody else changed it since', async () => {
  const task = await saveTask(company, { p_assignee: worker.id });
  const open = () => worker.call('my_tasks', { p_company: company.id });
  await setStatus(worker, task, 'done', HOUR);
  expect(await open()).toEqual([]);

  await setStatus(manager, task, 'inProgress');
  await setStatus(worker, task, 'done', HOUR);
  expect(await open()).toMatchObject([
    { id: task, status: 'inProgress', project: { name: project.name } },
  ]);
});

test('a task keeps a deactivated assignee, and no new one is given to them', async () => {
  const task = await saveTask(company, { p_assignee: worker.id });
  await sql('update members set deactivated_at = now() where id = $1', worker.id);
  await saveTask(company, { p_id: task, p_assignee: worker.id, p_weight: 2 });
  await expect(saveTask(company, { p_assignee: worker.id })).rejects.toThrow('assignee_inactive');
});

test('a task is deleted only while nothing is recorded on it', async () => {
  const task = await saveTask(company);
  const note = await addNote(worker, project, { p_task: task });
  const remove = () => manager.call('delete_task', { p_company: company.id, p_id: task });
  await expect(remove()).rejects.toThrow('task_in_use');
  await worker.call('delete_note', { p_company: company.id, p_id: note });
  await remove();
  await expect(addNote(worker, project, { p_task: task })).rejects.toThrow('task_gone');
});

test('a report is kept once, with the time it was written, and is never dated ahead', async () => {
  const args = { p_id: randomUUID(), p_report_date: inDays(-1), p_age_ms: 5 * HOUR };
  await Promise.all([1, 2, 3].map(() => addNote(worker, project, args)));
  const { reports } = await projectDetail(manager, project);
  expect(reports).toMatchObject([
    { text: 'Cor selesai', reportDate: args.p_report_date, by: { id: worker.id } },
  ]);
  expect((Date.now() - reports[0].at) / HOUR).toBeCloseTo(5, 1);
  await expect(addNote(worker, project, { p_report_date: inDays(2) })).rejects.toThrow(
    'report_in_future',
  );
});

test('tasks list the open ones first by due date, and a search takes words as plain text', async () => {
  await setStatus(
    manager,
    await saveTask(company, { p_title: 'Gali 100%', p_due_date: inDays(-9) }),
    'done',
  );
  await saveTask(company, { p_title: 'Cat dinding', p_assignee: worker.id });
  await saveTask(company, { p_title: 'Cat pagar', p_due_date: inDays(3) });
  const titles = async (p_search, p_most = 10) => {
    const args = {
      p_company: company.id,
      p_project: project.id,
      p_list: 'tasks',
      p_search,
      p_most,
    };
    return (await worker.call('project_list', args)).map(({ title }) => title);
  };
  expect(await titles('')).toEqual(['Cat pagar', 'Cat dinding', 'Gali 100%']);
  expect(await titles('', 2)).toEqual(['Cat pagar', 'Cat dinding']);
  expect(await titles('budi  CAT')).toEqual(['Cat dinding']);
  expect(await titles('%')).toEqual(['Gali 100%']);
});
