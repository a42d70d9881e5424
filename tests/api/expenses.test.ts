import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { EXPENSE_CATEGORIES } from '@domain/expense-categories';
import { addMember, newCompany, sql } from '../support/company';
import { cashOf, decideExpense, submitExpense, voidExpense } from '../support/expenses';
import { inDays } from '../support/leave';
import { announce, attach, bucketOf, projectDetail, saveProject } from '../support/projects';

let company, admin, manager, worker;

beforeEach(async () => {
  company = await newCompany();
  ({ admin, manager, worker } = company);
});

const call = (member, fn, args) => member.call(fn, { p_company: member.companyId, ...args });
const page = (member, list, args = {}) =>
  call(member, list, { p_search: '', p_offset: 0, p_limit: 30, ...args });
const idsIn = async (...request) => (await page(...request)).items.map(({ id }) => id);
const detail = (member, p_id) => call(member, 'expense_detail', { p_id });
const remove = (member, p_id) => call(member, 'delete_expense', { p_id });
const newsFor = async (member) =>
  (await page(member, 'inbox_page')).items.map(({ title }) => title.en).reverse();
const projectExpenses = async () =>
  (await projectDetail(manager, company.project)).cost.parts.find(({ part }) => part === 'expenses')
    .amount;

describe('cash moves once', () => {
  test('under a double tap, two approvers at once and a late retry', async () => {
    const id = await submitExpense(worker, { p_project: company.project.id, p_date: inDays(-3) });
    expect(await projectExpenses()).toBe(0);
    await Promise.all([manager, manager, admin, admin].map((each) => decideExpense(each, id)));
    await decideExpense(manager, id);

    expect(
      await sql(
        'select direction, amount::int, category, project_id, date::text from cash_entries where company_id = $1',
        company.id,
      ),
    ).toEqual([
      {
        direction: 'out',
        amount: 85_000,
        category: 'fuel',
        project_id: company.project.id,
        date: inDays(-3),
      },
    ]);
    expect(await projectExpenses()).toBe(85_000);
    expect(await newsFor(worker)).toEqual(['Expense approved']);
  });

  test('and back once when it is voided, which no approval undoes', async () => {
    const id = await submitExpense(worker, { p_project: company.project.id });
    await expect(voidExpense(admin, id)).rejects.toThrow('invalid');
    await decideExpense(manager, id);
    await expect(voidExpense(admin, id, ' ')).rejects.toThrow('invalid');
    await Promise.all([manager, admin, admin].map((each) => voidExpense(each, id, 'Nota ganda')));
    await expect(decideExpense(manager, id)).rejects.toThrow('already_decided');

    expect(await cashOf(id)).toEqual([85_000, -85_000]);
    expect(await projectExpenses()).toBe(0);
    expect(await newsFor(worker)).toEqual(['Expense approved', 'Expense voided']);
    expect((await detail(worker, id)).steps.at(-1)).toMatchObject({ reason: 'Nota ganda' });
  });

  test('whatever is done to an expense, in whatever order and at the same moment', async () => {
    const moves = {
      submit: (p_id, p_amount) => submitExpense(worker, { p_id, p_amount }),
      withdraw: (p_id, p_amount) => submitExpense(worker, { p_id, p_amount, p_submit: false }),
      approve: (id) => decideExpense(manager, id),
      adminApproves: (id) => decideExpense(admin, id),
      reject: (id) => decideExpense(manager, id, 'Nota buram'),
      void: (id) => voidExpense(admin, id),
      delete: (id) => remove(worker, id),
    };
    const move = fc.tuple(fc.constantFrom(...Object.keys(moves)), fc.integer({ min: 1, max: 2e6 }));
    const rounds = fc.array(fc.array(move, { minLength: 2, maxLength: 3 }), { maxLength: 3 });

    await fc.assert(
      fc.asyncProperty(rounds, async (plan) => {
        const id = await submitExpense(worker);
        for (const round of plan) {
          const results = await Promise.allSettled(
            round.map(([name, amount]) => moves[name](id, amount)),
          );
          // A refusal is one word. A deadlock or a crash would be a sentence.
          results.forEach(({ reason }) => expect(reason?.message ?? 'done').toMatch(/^\w+$/));
        }
        const [left] = await sql('select status, amount::int from expenses where id = $1', id);
        const posted = { approved: [left?.amount], voided: [left?.amount, -left?.amount] };
        expect(await cashOf(id)).toEqual(posted[left?.status] ?? []);
      }),
      { numRuns: 15 },
    );
  });
});

test('above the threshold, or one’s own, is for an admin to approve and to void', async () => {
  const atThreshold = await submitExpense(worker, { p_amount: 1_000_000 });
  const above = await submitExpense(worker, { p_amount: 1_000_001 });
  const managers = await submitExpense(manager);
  const admins = await submitExpense(admin, { p_amount: 5_000_000 });
  await submitExpense(worker, { p_submit: false });

  expect(await idsIn(manager, 'approvals_page')).toEqual([atThreshold]);
  expect(await idsIn(admin, 'approvals_page')).toEqual([atThreshold, above, managers, admins]);
  await expect(decideExpense(manager, above)).rejects.toThrow('above_threshold');
  await expect(decideExpense(manager, managers)).rejects.toThrow('own_request');
  await expect(decideExpense((await newCompany()).admin, above)).rejects.toThrow('forbidden');

  for (const id of [above, managers, admins]) {
    await decideExpense(admin, id);
    await expect(voidExpense(manager, id)).rejects.toThrow('forbidden');
    await expect(voidExpense(worker, id)).rejects.toThrow('forbidden');
    expect(await cashOf(id)).toHaveLength(1);
  }
});

test('a rejected expense comes back when it is mended, and not when a lost reply is retried', async () => {
  const first = { p_id: randomUUID(), p_request: randomUUID() };
  const [id] = await Promise.all([1, 2, 3].map(() => submitExpense(worker, first)));
  await decideExpense(manager, id, 'Di nota tertulis 58.000');
  await submitExpense(worker, first);
  expect((await detail(worker, id)).status).toBe('rejected');

  await submitExpense(worker, { p_id: id, p_amount: 58_000 });
  await decideExpense(manager, id);
  await submitExpense(worker, first);
  await expect(submitExpense(worker, { p_id: id })).rejects.toThrow('expense_approved');
  expect(await cashOf(id)).toEqual([58_000]);
  expect((await detail(manager, id)).steps).toMatchObject([
    { name: 'requested', by: worker.name, amount: 85_000 },
    { name: 'rejected', by: manager.name, reason: 'Di nota tertulis 58.000' },
    { name: 'requested', amount: 58_000 },
    { name: 'approved' },
  ]);
});

test('nobody approves an amount that they have not seen', async () => {
  const id = await submitExpense(worker);
  await submitExpense(worker, { p_id: id, p_amount: 850_000 });
  await expect(decideExpense(manager, id, undefined, 85_000)).rejects.toThrow('request_changed');
  expect(await cashOf(id)).toEqual([]);
  await decideExpense(manager, id, undefined, 850_000);
  expect(await cashOf(id)).toEqual([850_000]);
});

test('an expense is its owner’s, on their projects, dated within the past year', async () => {
  const id = await submitExpense(worker);
  const p_project = await saveProject(manager);
  await expect(submitExpense(admin, { p_id: id })).rejects.toThrow('forbidden');
  await expect(submitExpense(worker, { p_project })).rejects.toThrow('project_unavailable');
  await expect(submitExpense(worker, { p_date: inDays(1) })).rejects.toThrow('expense_date');
  await expect(submitExpense(worker, { p_date: inDays(-367) })).rejects.toThrow('expense_date');
  for (const wrong of [{ p_amount: 0 }, { p_amount: 1e12 }, { p_category: 'payroll' }]) {
    await expect(submitExpense(worker, wrong)).rejects.toMatchObject({ code: '23514' });
  }
  expect(await idsIn(worker, 'expense_page', { p_team: false })).toEqual([id]);

  expect((await call(worker, 'expense_choices')).projects).toMatchObject([
    { name: 'Ruko Cibubur' },
  ]);
  await Promise.all(
    EXPENSE_CATEGORIES.map((p_category) => submitExpense(manager, { p_category, p_project })),
  );
});

test('a receipt is for its owner and the approvers, and stays once it is evidence', async () => {
  const colleague = await addMember(company.id, 'Agus', 'worker');
  const id = await submitExpense(worker, { p_submit: false });
  const { path } = await attach(worker, 'expense', id);
  const opensFor = async (member) => !(await (await bucketOf(member)).download(path)).error;
  const takeOut = async () => (await bucketOf(worker)).remove([path]);
  expect(await opensFor(manager)).toBe(false);

  await submitExpense(worker, { p_id: id });
  await takeOut();
  expect(await Promise.all([worker, manager, colleague].map(opensFor))).toEqual([
    true,
    true,
    false,
  ]);
  await expect(announce(manager, 'expense', id)).rejects.toThrow('forbidden');
  await expect(remove(worker, id)).rejects.toThrow('expense_not_deletable');

  await decideExpense(manager, id, 'Bukan untuk proyek');
  await expect(remove(admin, id)).rejects.toThrow('forbidden');
  await expect(remove(worker, id)).rejects.toThrow('file_still_stored');
  await takeOut();
  await Promise.all([remove(worker, id), remove(worker, id)]);
  await expect(detail(worker, id)).rejects.toThrow('expense_unavailable');
  expect(await sql('select from attachments where parent_id = $1', id)).toEqual([]);
});

test('the list is searched as text, filtered, totalled, and keeps drafts to their owner', async () => {
  const fuel = await submitExpense(worker, { p_project: company.project.id, p_note: 'Solar 100%' });
  const meals = await submitExpense(manager, { p_category: 'meals', p_amount: 40_000 });
  const draft = await submitExpense(worker, { p_submit: false, p_date: inDays(-40) });
  await decideExpense(admin, meals);
  const found = (args) => idsIn(admin, 'expense_page', { p_team: true, ...args });

  expect(await page(admin, 'expense_page', { p_team: true })).toMatchObject({
    items: [{ id: meals }, { id: fuel }],
    waiting: 85_000,
    approvedThisMonth: 40_000,
  });
  expect(await page(worker, 'expense_page', { p_team: false })).toMatchObject({
    items: [{ id: fuel }, { id: draft }],
    approvedThisMonth: 0,
  });
  for (const p_search of ['SOLAR', '%', 'budi', 'cibubur']) {
    expect(await found({ p_search })).toEqual([fuel]);
  }
  expect(await found({ p_search: '_\\' })).toEqual([]);
  expect(await found({ p_search: 'konsum', p_categories: ['meals'] })).toEqual([meals]);
  expect(await found({ p_status: 'approved' })).toEqual([meals]);
  expect(await found({ p_project: company.project.id })).toEqual([fuel]);
  expect(await found({ p_offset: 1 })).toEqual([fuel]);
});

test('an approver is told of a likely double, unless that one was rejected', async () => {
  const [first, second] = [await submitExpense(worker), await submitExpense(worker)];
  expect((await detail(manager, second)).twinId).toBe(first);
  await decideExpense(manager, first, 'Ganda');
  expect((await detail(manager, second)).twinId).toBeNull();
});

test('a deleted member’s approved expenses stay in the totals, and all else goes', async () => {
  const approved = await submitExpense(worker, {
    p_project: company.project.id,
    p_note: `Motor ${worker.name}`,
  });
  await attach(worker, 'expense', approved);
  await decideExpense(manager, approved);
  await decideExpense(manager, await submitExpense(worker), 'Ganda');
  await admin.invoke('delete-member', { companyId: company.id, memberId: worker.id });

  expect(await idsIn(admin, 'expense_page', { p_team: true })).toEqual([approved]);
  expect(await detail(admin, approved)).toMatchObject({
    by: { name: 'Former\u00a0member' },
    note: 'Motor …',
    files: [],
  });
  expect(await projectExpenses()).toBe(85_000);
  expect(
    await sql('select distinct subject_id from spending_steps where company_id = $1', company.id),
  ).toEqual([{ subject_id: approved }]);
});
