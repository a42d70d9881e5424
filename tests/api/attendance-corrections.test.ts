import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@domain/time';
import { addMissedShift, hoursOf } from '../support/attendance';
import { newCompany, sql } from '../support/company';
import { clockIn, clockOut, shiftsOf } from '../support/shifts';

let company, worker, manager, now;

beforeEach(async () => {
  company = await newCompany({ timezone: 'WITA' });
  ({ worker, manager } = company);
  now = Date.now();
});

const ago = (hours) => now - hours * HOUR;
const correct = (action, shift, more = {}) =>
  manager.call(action, { p_id: randomUUID(), p_shift: shift, p_reason: 'Catatan mandor', ...more });
const story = (shift) => worker.call('shift_story', { p_shift: shift });
const reviews = () => manager.call('attendance_reviews', { p_company: company.id });

test('an edit sent twice at once is kept once, with who, why, before and after, and the worker is told', async () => {
  const id = await clockIn(worker, ago(30));
  const edit = { p_id: randomUUID(), p_end: ago(21) };
  await Promise.all([correct('edit_shift', id, edit), correct('edit_shift', id, edit)]);

  expect(await story(id)).toMatchObject({
    status: 'closedByManager',
    edits: [
      {
        kind: 'edited',
        by: manager.name,
        reason: 'Catatan mandor',
        before: { clockInAt: ago(30), clockOutAt: ago(14) },
        after: { clockInAt: ago(30), clockOutAt: ago(21) },
      },
    ],
  });
  expect(await hoursOf(worker)).toMatchObject([{ overtime_seconds: 3600, needs_review: false }]);
  expect(await sql('select link from notifications where member_id = $1', worker.id)).toEqual([
    { link: `/shifts/${id}` },
  ]);
});

test('a correction with no reason, no change or impossible times is refused, and changes nothing', async () => {
  const id = await addMissedShift(company, worker, ago(9), ago(1));
  for (const [change, code] of [
    [{ p_end: ago(2), p_reason: ' ' }, 'correction_needs_reason'],
    [{}, 'shift_unchanged'],
    [{ p_end: now + HOUR }, 'shift_in_future'],
    [{ p_start: ago(26) }, 'shift_too_long'],
  ]) {
    await expect(correct('edit_shift', id, change)).rejects.toThrow(code);
  }
  await expect(addMissedShift(company, worker, ago(40), undefined)).rejects.toThrow(
    'shift_needs_end',
  );
  expect(await story(id)).toMatchObject({
    clockInAt: ago(9),
    clockOutAt: ago(1),
    edits: [{ kind: 'added', before: null }],
  });
});

test('changing only the project leaves an auto-close to be reviewed', async () => {
  const id = await clockIn(worker, now - DAY);
  await correct('edit_shift', id, { p_project: company.project.id });
  expect(await reviews()).toMatchObject([{ id, claimedClockOutAt: null }]);
});

test('a queued clock-out closes a shift whose start was edited', async () => {
  const id = await clockIn(worker, ago(5));
  await correct('edit_shift', id, { p_start: ago(6) });
  await clockOut(worker, id, ago(1));
  expect(await story(id)).toMatchObject({
    status: 'closed',
    clockInAt: ago(6),
    clockOutAt: ago(1),
  });
});

test.each([
  ['accepted', true, 4],
  ['dismissed', false, 2],
])(
  'a queued clock-out does not undo an edit: it is a claim, which is %s',
  async (_, accept, endsAgo) => {
    const id = await clockIn(worker, ago(9));
    await correct('edit_shift', id, { p_end: ago(2) });
    await clockOut(worker, id, ago(4));
    expect(await reviews()).toMatchObject([{ clockOutAt: ago(2), claimedClockOutAt: ago(4) }]);

    await Promise.all([1, 2].map(() => correct('settle_claim', id, { p_accept: accept })));
    await clockOut(worker, id, ago(4));
    await expect(correct('settle_claim', id, { p_accept: !accept })).rejects.toThrow(
      'already_reviewed',
    );
    expect(await story(id)).toMatchObject({
      clockOutAt: ago(endsAgo),
      claimedClockOutAt: null,
      edits: [{}, {}],
    });
    expect(await reviews()).toEqual([]);
  },
);

test("a deactivated member's claim becomes a shift once it is accepted", async () => {
  await sql('update members set deactivated_at = now() where id = $1', worker.id);
  const id = await clockIn(worker, ago(9));
  await clockOut(worker, id, ago(1));
  expect(await reviews()).toMatchObject([
    { clockInAt: ago(9), clockOutAt: null, claimedClockOutAt: ago(1) },
  ]);
  await correct('settle_claim', id, { p_accept: true });
  expect(await hoursOf(worker)).toMatchObject([{ closed_seconds: 8 * 3600 }]);
});

test('a voided shift counts nowhere, blocks nothing, takes its queued events, and keeps its history', async () => {
  const id = await clockIn(worker, ago(3));
  await correct('void_shift', id);
  await clockIn(worker, ago(3), { p_shift: id });
  await clockOut(worker, id, ago(1));

  expect(await hoursOf(worker)).toEqual([]);
  expect(await reviews()).toEqual([]);
  expect((await worker.call('my_day', { p_company: company.id })).shifts).toEqual([]);
  expect((await worker.call('sync_state', { p_shift: id })).shifts).toMatchObject([
    { status: 'closedByManager' },
  ]);
  expect(await story(id)).toMatchObject({ voided: true, edits: [{ kind: 'voided', after: null }] });
  await expect(correct('edit_shift', id, { p_end: ago(2) })).rejects.toThrow('shift_voided');

  await clockIn(worker, ago(2));
  expect(await shiftsOf(worker)).toMatchObject([
    { voided: true },
    { status: 'active', clock_in_at: new Date(ago(2)) },
  ]);
});
