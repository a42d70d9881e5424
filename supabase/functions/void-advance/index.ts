import { resultOf, service } from '../_shared/clients.ts';
import { advanceVoid, announceVoid } from '../_shared/domain/advances.ts';
import { bestEffort } from '../_shared/domain/notifications.ts';
import { inboxSender } from '../_shared/inbox-sender.ts';
import { serveAction } from '../_shared/serve.ts';

serveAction(advanceVoid, async (input, actor) => {
  const answer = await resultOf(
    service.rpc('void_advance', {
      p_actor: actor,
      p_company: input.companyId,
      p_id: input.id,
      p_reason: input.reason,
    }),
  );
  await announceVoid(bestEffort(inboxSender), input, answer);
  return true;
});
