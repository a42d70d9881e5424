import { resultOf, service } from '../_shared/clients.ts';
import { finalization } from '../_shared/domain/payroll.ts';
import { serveAction } from '../_shared/serve.ts';

// The workers are notified inside the same transaction, so that none is paid without being told.
serveAction(finalization, ({ companyId, periodId, fingerprint }, actor) =>
  resultOf(
    service.rpc('finalize_payroll', {
      p_actor: actor,
      p_company: companyId,
      p_period: periodId,
      p_fingerprint: fingerprint,
    }),
  ),
);
