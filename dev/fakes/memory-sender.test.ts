import { announce } from '@domain/approvals/announce';
import { bestEffort } from '@domain/notifications';
import { MemorySender } from './memory-sender';

const approval = { companyId: 'ours', kind: 'leave', id: 'request', approve: true };
const news = {
  requesterId: 'budi',
  facts: { kind: 'annual', from: '2027-05-03', to: '2027-05-05' },
};

async function sentFor(decision, answer) {
  const sender = new MemorySender();
  await announce(sender, decision, answer);
  return sender.sent;
}

test('an approval is announced to the requester in both languages, with a link', async () => {
  expect(await sentFor(approval, { news })).toEqual([
    {
      memberId: 'budi',
      title: { en: 'Annual leave approved', id: 'Cuti disetujui' },
      body: { en: '3–5 May 2027', id: '3–5 Mei 2027' },
      link: '/leave/request',
    },
  ]);
});

test('a rejection carries its reason as it was typed, after any amount', async () => {
  const rejection = { ...approval, approve: false, reason: 'Cor <b>{{dak}}</b>' };
  const [{ title, body }] = await sentFor(rejection, { news: { ...news, amount: 1_250_000 } });
  expect(title.id).toBe('Cuti ditolak');
  expect(body.id).toBe('Rp\u00a01.250.000 · 3–5 Mei 2027\nAlasan: Cor <b>{{dak}}</b>');
});

test('a repeated decision is not announced', async () => {
  expect(await sentFor(approval, { news: null })).toEqual([]);
});

test('a sender that fails is logged, and does not fail the decision', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const failure = new Error('The inbox is down');
  await announce(bestEffort({ send: () => Promise.reject(failure) }), approval, { news });
  expect(logged).toHaveBeenCalledWith(failure);
});
