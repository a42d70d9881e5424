import { randomUUID } from 'node:crypto';
import { exchange } from '@domain/assistant/reply';
import { newCompany } from '../support/company';

test('a message is stored with its reply, and asking again gives the same one', async () => {
  const { id: companyId, worker } = await newCompany();
  const request = { companyId, id: randomUUID(), language: 'id', text: 'halo' };

  const answers = await Promise.all([1, 2].map(() => worker.invoke('assistant', request)));

  expect(exchange.parse(answers[0]).reply).not.toBeNull();
  expect(answers[1]).toEqual(answers[0]);
  const history = await worker.call('assistant_history', { p_company: companyId, p_limit: 20 });
  expect(history.items).toEqual([answers[0]]);
});
