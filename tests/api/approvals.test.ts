import { randomUUID } from 'node:crypto';
import { addMember, newCompany, sql } from '../support/company';
import { askLeave, decideLeave, inDays } from '../support/leave';

const page = (member, list, args = {}) =>
  member.call(list, {
    p_company: member.companyId,
    p_search: '',
    p_offset: 0,
    p_limit: 30,
    ...args,
  });
const about = (fn) => (member, id) => member.call(fn, { p_company: member.companyId, p_id: id });
const detail = about('leave_detail');
const cancel = about('cancel_leave');
const waitingFor = async (member, args?) =>
  (await page(member, 'approvals_page', args)).items.map(({ id }) => id);
const newsFor = async (member) =>
  (await page(member, 'inbox_page')).items.map(({ title }) => title.en);
const outcomes = async (calls) =>
  (await Promise.allSettled(calls)).map((result) => result.reason?.message ?? 'done').sort();

describe('a leave request', () => {
  test('is stored once however often it is sent, and never silently changed', async () => {
    const { worker } = await newCompany();
    const same = { p_id: randomUUID(), p_from: inDays(3), p_to: inDays(4) };
    await Promise.all([1, 2, 3].map(() => askLeave(worker, 3, 4, same)));
    await expect(askLeave(worker, 3, 9, { p_id: same.p_id })).rejects.toThrow('leave_already_sent');
    expect((await page(worker, 'leave_page', { p_team: false })).items).toMatchObject([
      { id: same.p_id, to: same.p_to, status: 'requested' },
    ]);
  });

  test('never overlaps another, even at the same moment, until that one is out of the way', async () => {
    const { worker, manager } = await newCompany();
    expect(await outcomes([askLeave(worker, 3, 5), askLeave(worker, 5, 7)])).toEqual([
      'done',
      'leave_overlaps',
    ]);

    await decideLeave(manager, (await waitingFor(manager))[0], 'Ada pengecoran');
    await cancel(worker, await askLeave(worker, 5));
    await decideLeave(manager, await askLeave(worker, 4, 6));
    await expect(askLeave(worker, 5)).rejects.toThrow('leave_overlaps');
  });

  test('is refused with dates that make no sense', async () => {
    const { worker } = await newCompany();
    await expect(askLeave(worker, 5, 3)).rejects.toMatchObject({ code: '23514' });
    await expect(askLeave(worker, 400)).rejects.toThrow('leave_too_far');
  });

  test('is recorded by an approver for a member with no login', async () => {
    const { id: companyId, manager, worker } = await newCompany();
    const [{ id: p_member }] = await sql(
      `insert into members (company_id, name, role, permissions) values ($1, 'Yanto', 'worker', '{}') returning id`,
      companyId,
    );
    await expect(askLeave(worker, 0, 1, { p_member })).rejects.toThrow('forbidden');

    const id = await askLeave(manager, 0, 1, { p_member });
    await decideLeave(manager, id);
    expect(await detail(manager, id)).toMatchObject({
      name: 'Yanto',
      status: 'approved',
      requested: { by: manager.name },
    });
    expect(await sql('select from notifications where company_id = $1', companyId)).toEqual([]);
  });

  test('is cancelled by its owner until it begins, and then only by an approver', async () => {
    const { worker, manager } = await newCompany();
    const [begun, ahead] = [await askLeave(worker, 0, 1), await askLeave(worker, 5)];
    await Promise.all([decideLeave(manager, begun), decideLeave(manager, ahead)]);

    await Promise.all([cancel(worker, ahead), cancel(worker, ahead)]);
    expect(
      await sql('select about_member_id from notifications where member_id = $1', manager.id),
    ).toEqual([{ about_member_id: worker.id }]);

    await expect(cancel(worker, begun)).rejects.toThrow('leave_not_cancellable');
    await cancel(manager, begun);
    expect((await newsFor(worker))[0]).toBe('Leave cancelled');
  });

  test('counts working days, each in its own year', async () => {
    const { id: companyId, worker } = await newCompany();
    // Wednesday to Monday, and Sunday is no working day.
    const [{ id }] = await sql(
      `insert into leave_requests (company_id, member_id, kind, from_date, to_date, status)
       values ($1, $2, 'annual', '2026-12-30', '2027-01-04', 'approved'),
         ($1, $2, 'annual', '2027-02-01', '2027-02-02', 'approved'),
         ($1, $2, 'sick', '2026-06-01', '2026-06-02', 'rejected')
       returning id`,
      companyId,
      worker.id,
    );
    expect(await detail(worker, id)).toMatchObject({
      workingDays: 5,
      tally: { year: 2026, days: { permit: 0, sick: 0, annual: 2 } },
    });
  });
});

describe('a decision', () => {
  test('notifies once, however often it is sent', async () => {
    const { worker, manager, admin } = await newCompany();
    const id = await askLeave(worker, 2);
    await Promise.all([manager, manager, admin].map((decider) => decideLeave(decider, id)));
    expect(await page(worker, 'inbox_page')).toMatchObject({
      unread: 1,
      items: [
        { title: { en: 'Sick leave approved', id: 'Izin sakit disetujui' }, link: `/leave/${id}` },
      ],
    });
    expect(await waitingFor(manager)).toEqual([]);
  });

  test('stands against an opposite one at the same moment, and against a cancellation', async () => {
    const { worker, manager, admin } = await newCompany();
    const id = await askLeave(worker, 2);
    expect(await outcomes([decideLeave(manager, id), decideLeave(admin, id, 'Tidak')])).toEqual([
      'already_decided',
      'done',
    ]);
    expect(await newsFor(worker)).toEqual([`Sick leave ${(await detail(worker, id)).status}`]);

    const withdrawn = await askLeave(worker, 9);
    await cancel(worker, withdrawn);
    await expect(decideLeave(manager, withdrawn)).rejects.toThrow('already_decided');
  });

  test('to reject needs a reason', async () => {
    const { worker, manager } = await newCompany();
    const id = await askLeave(worker, 2);
    await expect(decideLeave(manager, id, '  ')).rejects.toThrow('invalid');
    await decideLeave(manager, id, ' Ada pengecoran ');
    expect(await detail(worker, id)).toMatchObject({
      status: 'rejected',
      rejectionReason: 'Ada pengecoran',
    });
  });

  test('on one’s own request is for an admin alone, and the list agrees', async () => {
    const [{ worker, manager, admin }, other] = await Promise.all([newCompany(), newCompany()]);
    const ids = [await askLeave(worker, 2), await askLeave(manager, 2), await askLeave(admin, 2)];
    const [workers, managers, admins] = ids;

    expect(await waitingFor(worker)).toEqual([]);
    expect(await waitingFor(manager)).toEqual([workers, admins]);
    expect(await waitingFor(admin)).toEqual(ids);
    expect(await waitingFor(admin, { p_search: 'RATNA' })).toEqual([managers]);
    expect(await page(admin, 'approvals_page', { p_offset: 2 })).toMatchObject({
      counts: [{ kind: 'leave', count: 3 }],
      items: [{ id: admins }],
    });

    await expect(decideLeave(worker, workers)).rejects.toThrow('forbidden');
    await expect(decideLeave(other.admin, workers)).rejects.toThrow('forbidden');
    await expect(decideLeave(manager, managers)).rejects.toThrow('own_request');
    expect(await decideLeave(admin, admins)).toBe(true);
  });

  test('succeeds though its notification cannot be stored', async () => {
    const { worker, manager } = await newCompany();
    const id = await askLeave(worker, 2);
    await sql(
      `alter table notifications add constraint "${id}" check (member_id <> '${worker.id}') not valid`,
    );
    expect(await decideLeave(manager, id)).toBe(true);
    await sql(`alter table notifications drop constraint "${id}"`);
    expect((await detail(worker, id)).status).toBe('approved');
    expect(await newsFor(worker)).toEqual([]);
  });
});

test('the inbox is paged, kept by company, and marked read only as far as it was seen', async () => {
  const [{ worker }, other] = await Promise.all([newCompany(), newCompany()]);
  const elsewhere = await addMember(other.id, worker.name, 'worker', worker);
  const notify = (first, last) =>
    sql(
      `select private.notify($1, private.in_words('News ' || n, 'Kabar ' || n), private.in_words('', ''))
       from generate_series($2::int, $3::int) n`,
      worker.id,
      first,
      last,
    );
  await notify(1, 32);

  const [newest] = (await page(worker, 'inbox_page')).items;
  expect((await page(worker, 'inbox_page', { p_offset: 30 })).items).toMatchObject([
    { title: { en: 'News 2' } },
    { title: { en: 'News 1' } },
  ]);
  expect((await page(worker, 'inbox_page', { p_search: 'kabar 32' })).items).toEqual([newest]);
  expect(await newsFor(elsewhere)).toEqual([]);

  await notify(33, 33);
  await worker.call('mark_read', {
    p_company: worker.companyId,
    p_first: 0,
    p_last: Number(newest.id),
  });
  expect(await worker.call('unread_count', { p_company: worker.companyId })).toBe(1);
});
