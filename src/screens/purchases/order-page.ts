import { html, paperPage, paperTable, paperTotals } from '@/components/paper';
import type { Purchase } from '@/hooks/purchases';
import type { Translate } from '@/locales';
import type { Format } from '@/locales/format';
import { costOf, rupiahText } from '@domain/amounts';
import { quantityText } from '@domain/stock';

/** The order as its supplier gets it. */
export function orderPage(purchase: Purchase, t: Translate, format: Format) {
  const { company, number, supplier, date, lines, total, note } = purchase;
  const table = paperTable(
    [t('stock.product'), t('stock.quantity'), t('purchases.unitPrice'), t('purchases.subtotal')],
    lines.map(({ product, qty, unitCost }) => [
      product.name,
      quantityText(qty, product.unit),
      rupiahText(unitCost),
      rupiahText(costOf(qty, unitCost)),
    ]),
  );
  const remarks =
    note &&
    html`<section>
      <h2>${t('purchases.noteHeading')}</h2>
      <p class="prose">${note}</p>
    </section>`;

  return paperPage({
    company,
    title: t('purchases.paperTitle'),
    reference: number,
    facts: [
      { label: t('purchases.supplier'), value: supplier },
      { label: t('purchases.date'), value: format.date(date) },
    ],
    body: html`${[
      table,
      paperTotals([{ label: t('purchases.total'), value: rupiahText(total) }]),
      remarks,
    ]}`,
  });
}
