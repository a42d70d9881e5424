import { resultOf, service } from '../_shared/clients.ts';
import { newPayment } from '../_shared/domain/invoices.ts';
import { serveAction } from '../_shared/serve.ts';

serveAction(newPayment, (payment, actor) =>
  resultOf(
    service.rpc('record_payment', {
      p_actor: actor,
      p_company: payment.companyId,
      p_id: payment.id,
      p_invoice: payment.invoiceId,
      p_amount: payment.amount,
      p_date: payment.date,
      p_method: payment.method,
      p_paid_before: payment.paidBefore,
      p_note: payment.note,
    }),
  ),
);
