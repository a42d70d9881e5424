import { z } from 'zod';
import { resultOf, service } from '../_shared/clients.ts';
import { announceVoid } from '../_shared/domain/approvals/announce.ts';
import { requiredText } from '../_shared/domain/fields.ts';
import { bestEffort } from '../_shared/domain/notifications.ts';
import { inboxSender } from '../_shared/inbox-sender.ts';
import { serveAction } from '../_shared/serve.ts';

const voiding = z.object({ companyId: z.guid(), id: z.guid(), reason: requiredText });

serveAction(voiding, async (input, actor) => {
  const answer = await resultOf(
    service.rpc('void_expense', {
      p_actor: actor,
      p_company: input.companyId,
      p_id: input.id,
      p_reason: input.reason,
    }),
  );
  await announceVoid(bestEffort(inboxSender), { ...input, kind: 'expense' }, answer);
  return true;
});
