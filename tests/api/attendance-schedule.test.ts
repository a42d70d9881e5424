import { dayAfter, dayOf, HOUR, weekOf } from '@domain/time';
import { grantLeave } from '../support/attendance';
import { newCompany, sql } from '../support/company';

let company, worker, manager;
const monday = weekOf(dayOf(Date.now(), 'WIT'), 2).from;
const day = (ahead) => dayAfter(monday, ahead);

beforeEach(async () => {
  company = await newCompany({ timezone: 'WIT' });
  ({ worker, manager } = company);
});

const assign = (days, start, end, more = {}) =>
  manager.call('assign', {
    p_company: company.id,
    p_members: [worker.id],
    p_project: company.project.id,
    p_days: days.map(day),
    p_start: start,
    p_end: end,
    ...more,
  });
const slots = async (from = monday) =>
  (await manager.call('schedule_week', { p_company: company.id, p_from: from })).slots;
/** Starts, in hours since that Monday began. */
const starts = async (from = monday) =>
  (await slots(from)).flatMap(([, , start, , people]) =>
    people.map(() => (start - Date.parse(`${from}T00:00+09:00`)) / HOUR),
  );

test('many people get many nights in one go, once even if it is sent twice', async () => {
  const crew = { p_members: [worker.id, manager.id] };
  const answers = await Promise.all([1, 2].map(() => assign([0, 1], '22:00', '06:00', crew)));
  expect(answers).toEqual([{ clashes: [] }, { clashes: [] }]);
  expect(await starts()).toEqual([22, 22, 46, 46]);
  expect(
    await sql('select member_id from notifications where company_id = $1', company.id),
  ).toEqual([{ member_id: worker.id }]);
  expect((await slots())[0][3]).toBe(Date.parse(`${day(1)}T06:00+09:00`));
});

test.each([
  ['skip', [8, 60]],
  ['replace', [12, 60]],
  ['keep', [8, 12, 36, 60]],
])('clashes save nothing until the planner chooses to %s', async (choice, expected) => {
  await assign([0], '08:00', '17:00');
  await grantLeave(company, worker, day(1));
  expect((await assign([0, 1, 2], '12:00', '20:00')).clashes).toEqual([
    { id: worker.id, name: worker.name, days: [day(0), day(1)], isAway: true, isBooked: true },
  ]);
  expect(await starts()).toEqual([8]);
  await assign([0, 1, 2], '12:00', '20:00', { p_on_clash: choice });
  expect(await starts()).toEqual(expected);
});

test('copying a week skips leave, planned days and people who left, and is safe to repeat', async () => {
  await assign([0, 1, 2], '08:00', '17:00', { p_members: [worker.id, company.admin.id] });
  await sql('update members set deactivated_at = now() where id = $1', worker.id);
  await grantLeave(company, company.admin, day(7));
  await assign([8], '10:00', '12:00', { p_members: [company.admin.id] });

  const copy = () => manager.call('copy_week', { p_company: company.id, p_from: day(7) });
  expect(await copy()).toEqual({ added: 1, skipped: 5 });
  expect(await copy()).toEqual({ added: 0, skipped: 6 });
  expect(await starts(day(7))).toEqual([34, 56]);
});

test('one slot, or whole days, can be removed', async () => {
  await assign([0, 1, 2], '08:00', '12:00');
  await assign([0], '12:00', '17:00');
  const [[project, , start, end]] = await slots();
  const whose = { p_company: company.id, p_members: [worker.id] };
  await manager.call('unassign', {
    ...whose,
    p_from: monday,
    p_to: monday,
    p_project: project,
    p_starts_at: start,
    p_ends_at: end,
  });
  await manager.call('unassign', { ...whose, p_from: day(2), p_to: day(6) });
  expect(await starts()).toEqual([12, 32]);
});

test("a finished project and another company's people cannot be planned", async () => {
  const other = await newCompany();
  await expect(assign([0], '08:00', '17:00', { p_members: [other.worker.id] })).rejects.toThrow(
    'person_not_plannable',
  );
  await sql(`update projects set status = 'done' where id = $1`, company.project.id);
  await expect(assign([0], '08:00', '17:00')).rejects.toThrow('project_not_plannable');
});
