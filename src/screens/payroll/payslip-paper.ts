import { html, paperPage, paperTable, paperTotals } from '@/components/paper';
import { earningsLines, exactTime, type SumLine } from '@/components/pay/pay-text';
import type { Payslip } from '@/hooks/payroll';
import type { Translate } from '@/locales';
import type { Format } from '@/locales/format';
import { theme } from '@/theme';
import { grouped, rupiahText } from '@domain/amounts';
import { earnedOn, type PayDay } from '@domain/pay-statement';
import { dayOf } from '@domain/time';
import { adjustmentLine, deductionLine } from './sum-lines';

/** More days than this stand in two columns, so that a month fits on the page that is signed. */
const ONE_COLUMN = 8;

const styles = html`<style>
  .sum td {
    padding: 5pt 0;
  }
  .sum .figure {
    padding-left: 20pt;
  }
  .days,
  .signatures {
    display: flex;
    gap: 24pt;
    align-items: flex-start;
  }
  .days {
    font-size: 8pt;
  }
  .days td,
  .days th {
    padding: 2pt 0;
  }
  .days .words {
    white-space: nowrap;
  }
  .days .figure {
    width: 25%;
    padding-left: 6pt;
  }
  .signatures {
    gap: 64pt;
    break-inside: avoid;
    text-align: center;
  }
  .signatures div {
    flex: 1;
  }
  .signatures p {
    margin-top: 52pt;
    padding-top: 4pt;
    border-top: 0.5pt solid ${theme.colors.heading};
  }
</style>`;

function dayTables(days: PayDay[], t: Translate, format: Format) {
  const half = Math.ceil(days.length / 2);
  const columns = days.length > ONE_COLUMN ? [days.slice(0, half), days.slice(half)] : [days];
  return columns.map((column) =>
    paperTable(
      [t('payroll.date'), t('shifts.title'), t('payroll.overtime'), 'Rp'],
      column.map((day) => [
        format.shortDay(day.date) + (day.isCarried ? '*' : ''),
        html`${day.shifts.map((shift) => html`<p>${format.span(shift.clockInAt, shift.clockOutAt)}</p>`)}`,
        day.overtimeSeconds > 0 ? exactTime(t, day.overtimeSeconds) : '–',
        grouped(earnedOn(day)),
      ]),
    ),
  );
}

function bodyOf(slip: Payslip, t: Translate, format: Format) {
  const deduction = deductionLine(t, slip);
  const lines: SumLine[] = [
    ...earningsLines(t, slip),
    ...slip.adjustments.map((adjustment) => adjustmentLine(t, adjustment)),
    ...(deduction ? [deduction] : []),
  ];
  const rows = lines.map(({ label, detail, amount }) => [
    html`<p>${label}</p>
      <small class="prose">${detail}</small>`,
    rupiahText(amount),
  ]);

  return html`<section class="sum">
      ${paperTable([t('payroll.paper.item'), t('payroll.adjust.amount')], rows)}
      ${paperTotals([{ label: t('payroll.net'), value: rupiahText(slip.net) }])}
    </section>
    ${
      slip.days.length > 0 &&
      html`<section>
        <h2>${t('payroll.dayByDay')}</h2>
        <div class="days">${dayTables(slip.days, t, format)}</div>
        ${slip.days[0]?.isCarried && html`<p><small>* ${t('payroll.day.carriedHelp')}</small></p>`}
      </section>`
    }
    <section class="signatures">
      <div>
        <small>${t('payroll.paper.paidBy')}</small>
        <p>${slip.finalizedBy}</p>
      </div>
      <div>
        <small>${t('payroll.paper.receivedBy')}</small>
        <p>${slip.name}</p>
      </div>
    </section>`;
}

/** A page for each payslip, with room to sign for the cash. */
export const payslipPaper = (payslips: Payslip[], t: Translate, format: Format) =>
  paperPage(
    ...payslips.map((slip, index) => ({
      company: slip.company,
      title: t('payroll.payslip'),
      reference: format.period(slip),
      facts: [
        { label: t('payroll.name'), value: slip.name },
        { label: t('payroll.daysPresent'), value: String(slip.daysPresent) },
        {
          label: t('payroll.paper.issued'),
          value: format.date(dayOf(slip.finalizedAt, format.zone)),
        },
      ],
      body: html`${index === 0 && styles}${bodyOf(slip, t, format)}`,
    })),
  );
