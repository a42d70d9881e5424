import { resultOf, service } from '../_shared/clients.ts';
import { paymentVoiding } from '../_shared/domain/invoices.ts';
import { serveAction } from '../_shared/serve.ts';

serveAction(paymentVoiding, ({ companyId, id, reason }, actor) =>
  resultOf(
    service.rpc('void_payment', {
      p_actor: actor,
      p_company: companyId,
      p_id: id,
      p_reason: reason,
    }),
  ),
);
