import { planForm, plannedDays, withClashes } from './schedule.ts';

const id = '00000000-0000-0000-0000-000000000001';
const plan = {
  memberIds: [id],
  projectId: id,
  from: '2027-02-26',
  to: '2027-03-02',
  weekdays: [1, 5, 7],
  start: '22:00',
  end: '06:00',
};

test('a plan covers the chosen weekdays between its dates', () => {
  expect(plannedDays(planForm.parse(plan))).toEqual(['2027-02-26', '2027-02-28', '2027-03-01']);
});

test.each([
  [{ memberIds: [] }, 'nobodyChosen'],
  [{ from: '' }, 'date'],
  [{ to: '2027-02-25' }, 'planEndsFirst'],
  [{ to: '2099-01-01' }, 'planTooLong'],
  [{ weekdays: [3] }, 'planHasNoDays'],
  [{ end: '22:00' }, 'planHasNoHours'],
])('%j is refused as %s', (change, message) => {
  expect(planForm.safeParse({ ...plan, ...change }).error.issues[0].message).toBe(message);
});

test('slots clash with leave and where they overlap, but not where they touch', () => {
  const slots = [
    ['a', 0, 8],
    ['a', 8, 30],
    ['b', 29, 40],
    ['c', 50, 60],
  ].map(([day, startsAt, endsAt]) => ({ day, startsAt, endsAt }));
  expect(withClashes(slots, [{ day: 'c' }]).map(({ clash }) => clash)).toEqual([
    null,
    'overlap',
    'overlap',
    'leave',
  ]);
});
