import { html, paperPage, paperTable, paperTotals } from '@/components/paper';
import type { Invoice } from '@/hooks/invoices';
import { i18n, type Translate } from '@/locales';
import type { Format } from '@/locales/format';
import { grouped, rupiahText } from '@domain/amounts';
import { remainingOn } from '@domain/invoices';
import { terbilang } from '@domain/terbilang';

const paragraph = (heading: string, text: string | null, look = '') =>
  text &&
  html`<section class="${look}">
    <h2>${heading}</h2>
    <p class="prose">${text}</p>
  </section>`;

/** The invoice as the client gets it. What was noted on its payments stays inside the company. */
export function invoicePage(invoice: Invoice, t: Translate, format: Format) {
  const { status, total, paid } = invoice;
  const remaining = remainingOn(invoice);
  const isPartlyPaid = paid > 0 && remaining > 0;

  const lines = paperTable(
    [t('invoices.item'), t('invoices.qty'), t('invoices.unitPrice'), t('cash.amount')],
    invoice.lines.map(({ description, qty, unitPrice, amount }) => [
      description,
      grouped(qty),
      rupiahText(unitPrice),
      rupiahText(amount),
    ]),
  );
  const totals = paperTotals([
    { label: t('invoices.total'), value: rupiahText(total) },
    { label: t('invoices.paidSoFar'), value: isPartlyPaid && rupiahText(-paid) },
    { label: t('invoices.remaining'), value: isPartlyPaid && rupiahText(remaining) },
  ]);
  const inWords =
    i18n.language === 'id' &&
    html`<p><small>Terbilang</small><br /><em>${terbilang(remaining || total)} rupiah</em></p>`;
  const payments = paperTable(
    [t('invoices.payment.received'), t('cash.amount')],
    invoice.payments
      .filter(({ voided }) => !voided)
      .map(({ date, method, amount }) => [
        `${format.date(date)} · ${t(`invoices.methods.${method}`)}`,
        rupiahText(amount),
      ]),
  );

  return paperPage({
    company: invoice.company,
    title: t('invoices.invoice.one'),
    reference: invoice.number ?? '',
    stamp:
      remaining > 0
        ? undefined
        : { label: t(`invoices.status.${status}`), tone: status === 'paid' ? 'good' : 'bad' },
    facts: [
      { label: t('invoices.billedTo'), value: invoice.party },
      { label: t('invoices.date'), value: format.date(invoice.date) },
      { label: t('invoices.dueDate'), value: format.date(invoice.dueDate) },
      { label: t('cash.project'), value: invoice.project?.name },
    ],
    body: html`${[
      lines,
      totals,
      inWords,
      paid > 0 && payments,
      remaining > 0 && paragraph(t('invoices.howToPay'), invoice.paymentNote, 'box'),
      paragraph(t('cash.note'), invoice.note),
    ]}`,
  });
}
