import { createAssistantCompany, sendMessage } from '../../support/assistant';
import { sql } from '../../support/company';
import { inDays } from '../../support/leave';

let company;

beforeAll(async () => {
  company = await createAssistantCompany();
});

test.each([
  [
    'worker',
    'catat bensin 50rb proyek cibubur',
    { kind: 'expense', amount: 50_000, category: 'fuel', project: { name: 'Ruko Cibubur' } },
  ],
  ['worker', 'ajukan kasbon 1,5jt', { kind: 'advance', amount: 1_500_000 }],
  [
    'worker',
    'pakai pasir 0,5 m3 di cibubur',
    { kind: 'usage', qty: '0.5', product: { name: 'Pasir beton' } },
  ],
  [
    'manager',
    'create a task clean the site for Budi at Cibubur due tomorrow',
    { kind: 'task', assignee: { name: 'Budi Santoso' }, dueDate: inDays(1) },
  ],
  [
    'admin',
    'catat tagihan dari Toko Makmur 2,4jt jatuh tempo besok',
    { kind: 'bill', party: 'Toko Makmur', total: 2_400_000, dueDate: inDays(1) },
  ],
])('%s gets a draft from "%s"', async (role, text, expectedDraft) => {
  expect((await sendMessage(company[role], { text })).draft).toMatchObject(expectedDraft);
});

test('a draft creates no record', async () => {
  const { draft } = await sendMessage(company.worker, { text: 'catat bensin 50rb' });

  expect(await sql('select from expenses where id = $1', draft.id)).toHaveLength(0);
});

test('a missing amount returns a form and no draft', async () => {
  const reply = await sendMessage(company.worker, { text: 'catat bensin' });

  expect(reply.draft).toBeUndefined();
  expect(reply.form.fields).toContainEqual(expect.objectContaining({ name: 'amount', value: '' }));
});

test('a quantity in another unit is not converted', async () => {
  const reply = await sendMessage(company.worker, { text: 'pakai semen 25 kg di cibubur' });

  expect(reply.draft).toBeUndefined();
  expect(reply.text).toContain('Semen 50 kg is counted in sak.');
});
