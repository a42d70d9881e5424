import { randomUUID } from 'node:crypto';
import { callTool, sendMessage } from '../../support/assistant';
import { newCompany, sql } from '../../support/company';

const getHistory = async (member) =>
  (await member.call('assistant_history', { p_company: member.companyId, p_limit: 20 })).items;

const revokePermission = (member, permission) =>
  sql(
    'update members set permissions = array_remove(permissions, $2) where id = $1',
    member.id,
    permission,
  );

test('two concurrent requests with one message id store one exchange', async () => {
  const { id: companyId, worker } = await newCompany();
  const request = { companyId, id: randomUUID(), language: 'id', text: 'halo' };

  const [first, second] = await Promise.all([1, 2].map(() => worker.invoke('assistant', request)));

  expect(second).toEqual(first);
  expect(await getHistory(worker)).toEqual([first]);
});

test('a member without the assistant permission is refused', async () => {
  const { worker } = await newCompany();
  await revokePermission(worker, 'assistant');

  await expect(sendMessage(worker, { text: 'halo' })).rejects.toThrow('forbidden');
});

test("an admin cannot read a worker's message by its id", async () => {
  const { admin, worker } = await newCompany();
  const id = randomUUID();
  await sendMessage(worker, { id, text: 'gaji saya' });

  await expect(sendMessage(admin, { id, text: 'halo' })).rejects.toThrow('forbidden');
});

test("deleting a member removes their chat, and their name from other members' chats", async () => {
  const { id: companyId, admin, manager, worker } = await newCompany();
  await sendMessage(worker, { text: 'gaji saya' });
  await sendMessage(manager, { text: 'jam kerja Budi Santoso' });

  await admin.invoke('delete-member', { companyId, memberId: worker.id });

  const messages = await sql('select * from assistant_messages where company_id = $1', companyId);
  expect(messages.map((message) => message.member_id)).toEqual([manager.id, manager.id]);
  expect(JSON.stringify(messages)).not.toContain('Budi');
});

test('stored answers are removed when their reader loses a permission', async () => {
  const { manager } = await newCompany();
  await callTool(manager, 'projects');

  await revokePermission(manager, 'projectsManage');

  const [{ reply }] = await getHistory(manager);
  expect(reply).toEqual({ text: 'This answer was removed because your access changed.' });
});
