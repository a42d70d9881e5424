import { randomUUID } from 'node:crypto';
import {
  advanceOf,
  askAdvance,
  cashOf,
  decideAdvance,
  giveAdvance,
  voidAdvance,
} from '../support/advances';
import { addLabourer } from '../support/attendance';
import { newCompany, sql } from '../support/company';
import { inDays } from '../support/leave';
import { setWage, workDays } from '../support/payroll';

let company, admin, manager, worker;

beforeEach(async () => {
  company = await newCompany();
  ({ admin, manager, worker } = company);
});

const page = (member, list, args = {}) =>
  member.call(list, { p_company: company.id, p_search: '', p_offset: 0, p_limit: 30, ...args });
const cancel = (member, id) => member.call('cancel_advance', { p_company: company.id, p_id: id });
const newsFor = async (member) => (await page(member, 'inbox_page')).items;

describe('a request', () => {
  test('is stored once however often it is sent, and never silently changed', async () => {
    const same = { p_id: randomUUID(), p_note: ' Obat ' };
    await Promise.all([1, 2, 3].map(() => askAdvance(worker, 200_000, same)));
    await expect(askAdvance(worker, 300_000, same)).rejects.toThrow('advance_already_sent');
    await expect(askAdvance(manager, 200_000, same)).rejects.toThrow('advance_already_sent');
    expect(await page(worker, 'member_advances', { p_member: worker.id })).toMatchObject({
      standing: { owed: 0, waiting: 200_000 },
      items: [{ id: same.p_id, status: 'requested', note: 'Obat' }],
    });
    expect(await cashOf(same.p_id)).toEqual([]);
  });

  test('is refused with an amount that makes no sense', async () => {
    for (const amount of [0, -1, 1e12]) {
      await expect(askAdvance(worker, amount)).rejects.toMatchObject({ code: '23514' });
    }
  });

  test('is cancelled while it waits, by its member or whoever recorded it', async () => {
    const own = await askAdvance(worker, 200_000);
    await expect(cancel(manager, own)).rejects.toThrow('advance_not_cancellable');
    await cancel(worker, own);
    await cancel(worker, own);
    await expect(decideAdvance(admin, own)).rejects.toThrow('already_decided');

    await cancel(manager, await askAdvance(manager, 5_000_000, { p_member: worker.id }));
    await expect(cancel(worker, await giveAdvance(manager, worker, 1000))).rejects.toThrow(
      'advance_not_cancellable',
    );
  });

  test('is either cancelled or paid when both come at once', async () => {
    for (const delay of [0, 10, 20, 40]) {
      const id = await askAdvance(worker, 200_000);
      const [approval, cancelling] = await Promise.allSettled([
        decideAdvance(manager, id),
        new Promise((resolve) => setTimeout(resolve, delay)).then(() => cancel(worker, id)),
      ]);
      expect(approval.status).not.toBe(cancelling.status);
      expect(await cashOf(id)).toHaveLength(approval.status === 'fulfilled' ? 1 : 0);
    }
  });
});

describe('a decision', () => {
  test('pays the cash and tells the member once, however many approve at once', async () => {
    const id = await askAdvance(worker, 500_000);
    await Promise.all([manager, admin, manager].map((member) => decideAdvance(member, id)));
    expect(await cashOf(id)).toEqual([
      { direction: 'out', amount: '500000', category: 'advances', date: inDays(0), note: null },
    ]);
    expect(await newsFor(worker)).toMatchObject([
      {
        title: { id: 'Kasbon disetujui' },
        body: { id: 'Rp\u00a0500.000 · Sisa kasbon Rp\u00a0500.000' },
        link: `/advances/${id}`,
      },
    ]);
    await expect(decideAdvance(admin, id, 'Batal')).rejects.toThrow('already_decided');
  });

  test('needs an admin strictly above the threshold, or for one’s own', async () => {
    await decideAdvance(manager, await askAdvance(worker, 1_000_000));
    const large = await askAdvance(worker, 1_000_001);
    const own = await askAdvance(manager, 1000);
    await expect(decideAdvance(worker, large)).rejects.toThrow('forbidden');
    await expect(decideAdvance(manager, large)).rejects.toThrow('above_threshold');
    await expect(decideAdvance(manager, own)).rejects.toThrow('own_request');
    expect((await page(manager, 'approvals_page')).items).toEqual([]);

    await decideAdvance(admin, large);
    expect((await advanceOf(worker, large)).standing.owed).toBe(2_000_001);
  });

  test('to reject moves nothing, and gives the reason', async () => {
    const id = await askAdvance(worker, 500_000);
    await decideAdvance(manager, id, 'Tunggu gajian');
    expect(await advanceOf(worker, id)).toMatchObject({
      status: 'rejected',
      reason: 'Tunggu gajian',
      steps: { rejected: { by: manager.name } },
      standing: { owed: 0, waiting: 0 },
    });
    expect(await cashOf(id)).toEqual([]);
  });

  test('stands beside what is owed, and beside earnings only for payroll', async () => {
    await setWage(admin, worker);
    await workDays(worker, inDays(-5), 3);
    await giveAdvance(manager, worker, 100_000);
    await askAdvance(worker, 200_000);
    const factsFor = async (member) => (await page(member, 'approvals_page')).items[0].facts;
    expect(await factsFor(admin)).toEqual({ owed: 100_000, earned: 450_000 });
    expect(await factsFor(manager)).toEqual({ owed: 100_000, earned: null });
  });

  test('pays nobody who has left', async () => {
    const id = await askAdvance(worker, 200_000);
    await admin.call('deactivate_member', { p_company: company.id, p_member: worker.id });
    expect((await page(admin, 'approvals_page')).items).toEqual([]);
    await expect(decideAdvance(admin, id)).rejects.toThrow('advance_member_left');
    await expect(giveAdvance(admin, worker, 1000)).rejects.toThrow('forbidden');
    await decideAdvance(admin, id, 'Sudah keluar');
  });
});

describe('a void', () => {
  test('clears the debt, reverses the cash and tells the member, once', async () => {
    const id = await giveAdvance(manager, worker, 500_000);
    await Promise.all([voidAdvance(manager, id), voidAdvance(admin, id)]);
    expect(await cashOf(id)).toMatchObject([
      { amount: '500000' },
      { amount: '-500000', note: 'Salah orang' },
    ]);
    expect(await advanceOf(worker, id)).toMatchObject({ status: 'voided', standing: { owed: 0 } });
    expect((await newsFor(worker)).map(({ title }) => title.en)).toEqual([
      'Cash advance voided',
      'Cash advance approved',
    ]);
    await expect(decideAdvance(manager, id)).rejects.toThrow('already_decided');
  });

  test('needs a reason, an approved advance, and the right to have approved it', async () => {
    const large = await giveAdvance(admin, worker, 1_000_001);
    const managers = await giveAdvance(admin, manager, 1000);
    const outsider = (await newCompany()).admin;
    await expect(voidAdvance(admin, large, ' ')).rejects.toThrow('invalid');
    await expect(voidAdvance(manager, managers)).rejects.toThrow('forbidden');
    for (const member of [worker, manager, outsider]) {
      await expect(voidAdvance(member, large)).rejects.toThrow('forbidden');
    }
    await expect(voidAdvance(admin, await askAdvance(worker, 1000))).rejects.toThrow(
      'advance_not_voidable',
    );
  });
});

test('the lists show who owes what, searched and paged', async () => {
  const labourer = await addLabourer(company, 'Yanto');
  await giveAdvance(manager, worker, 100_000);
  await giveAdvance(manager, labourer, 150_000);
  await giveAdvance(manager, labourer, 250_000);
  await askAdvance(worker, 900_000, { p_note: 'Diskon 100% sekolah' });
  const items = async (list, args) => (await page(manager, list, args)).items;

  expect(await page(manager, 'advance_debtors')).toMatchObject({
    totals: { owed: 500_000, debtors: 2, requests: 1 },
    items: [
      { name: 'Yanto', owed: 400_000 },
      { name: worker.name, owed: 100_000 },
    ],
  });
  expect(await items('advance_debtors', { p_search: 'santoso BU' })).toHaveLength(1);
  expect(await items('advances_page', { p_search: '%' })).toEqual([]);
  expect(await items('advances_page', { p_status: 'requested' })).toHaveLength(1);
  expect(await items('advances_page', { p_search: 'yan', p_offset: 1 })).toMatchObject([
    { name: 'Yanto', amount: 150_000 },
  ]);
  for (const p_search of ['100%', '900.0']) {
    expect(await items('member_advances', { p_member: worker.id, p_search })).toMatchObject([
      { amount: 900_000 },
    ]);
  }
  expect(await manager.call('advance_members', { p_company: company.id })).toMatchObject([
    { name: 'Yanto', hasLogin: false, owed: 400_000 },
    { name: worker.name },
    { name: admin.name, owed: 0 },
  ]);
});

test('a deleted member leaves their amounts, and nothing that they wrote', async () => {
  await decideAdvance(manager, await askAdvance(worker, 500_000, { p_note: 'Berobat' }));
  await decideAdvance(manager, await askAdvance(worker, 1000, { p_note: 'Utang' }), 'Tidak');
  await askAdvance(worker, 2000, { p_note: 'Sekolah' });
  await admin.invoke('delete-member', { companyId: company.id, memberId: worker.id });
  expect(
    await sql('select balance, note from cash_advances where company_id = $1', company.id),
  ).toEqual([{ balance: '500000', note: null }]);
});
