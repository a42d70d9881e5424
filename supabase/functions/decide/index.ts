import { resultOf, service } from '../_shared/clients.ts';
import { announce } from '../_shared/domain/approvals/announce.ts';
import { decision } from '../_shared/domain/approvals/decision.ts';
import { bestEffort } from '../_shared/domain/notifications.ts';
import { inboxSender } from '../_shared/inbox-sender.ts';
import { serveAction } from '../_shared/serve.ts';

serveAction(decision, async (input, actor) => {
  const answer = await resultOf(
    service.rpc('decide', {
      p_actor: actor,
      p_company: input.companyId,
      p_kind: input.kind,
      p_id: input.id,
      p_amount: input.amount ?? undefined,
      p_approve: input.approve,
      p_reason: input.approve ? undefined : input.reason,
    }),
  );
  await announce(bestEffort(inboxSender), input, answer);
  return true;
});
