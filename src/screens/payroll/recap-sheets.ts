import { type Sheet, table } from '@/device/workbook';
import type { Payslip } from '@/hooks/payroll';
import type { Translate } from '@/locales';
import { earnedOn } from '@domain/pay-statement';

const hours = (seconds: number) => Number((seconds / 3600).toFixed(4));

const sum = <Item>(items: Item[], amountOf: (item: Item) => number) =>
  items.reduce((total, item) => total + amountOf(item), 0);

/** A line a person with the totals, then every day, then every adjustment. */
export function recapSheets(payslips: Payslip[], title: string, t: Translate): Sheet[] {
  const amounts: [string, (slip: Payslip) => number][] = [
    [t('payroll.dailyWages'), (slip) => slip.base - slip.overtimePay],
    [t('payroll.overtimePay'), (slip) => slip.overtimePay],
    [t('payroll.adjustments'), (slip) => sum(slip.adjustments, ({ amount }) => amount)],
    [t('payroll.deduction.title'), (slip) => slip.advanceDeduction],
    [t('payroll.net'), (slip) => slip.net],
    [t('payroll.deduction.left'), (slip) => slip.advanceLeft],
  ];
  const summed = (label: string, slips: Payslip[]) => [
    label,
    sum(slips, (slip) => slip.daysPresent),
    hours(sum(slips, (slip) => slip.overtimeSeconds)),
    ...amounts.map(([, amountOf]) => ({ rupiah: sum(slips, amountOf) })),
  ];

  return [
    {
      name: t('payroll.recap'),
      rows: [
        [title],
        [
          t('payroll.name'),
          t('payroll.daysPresent'),
          t('payroll.overtimeHours'),
          ...amounts.map(([heading]) => heading),
        ],
        ...payslips.map((slip) => summed(slip.name, [slip])),
        summed(t('payroll.total'), payslips),
      ],
    },
    {
      name: t('payroll.dayByDay'),
      rows: table(
        payslips.flatMap(({ name, days }) => days.map((day) => ({ ...day, name }))),
        [
          [t('payroll.name'), (day) => day.name],
          [t('payroll.date'), (day) => ({ day: day.date })],
          [t('payroll.hoursOnShift'), (day) => hours(day.workedSeconds)],
          [t('payroll.overtimeHours'), (day) => hours(day.overtimeSeconds)],
          [t('members.wages.overtime'), (day) => ({ rupiah: day.overtimeHourly ?? 0 })],
          [t('payroll.dailyWage'), (day) => ({ rupiah: day.wagePay })],
          [t('payroll.overtimePay'), (day) => ({ rupiah: day.overtimePay })],
          [t('payroll.day.total'), (day) => ({ rupiah: earnedOn(day) })],
        ],
      ),
    },
    {
      name: t('payroll.adjustments'),
      rows: table(
        payslips.flatMap(({ name, adjustments }) => adjustments.map((each) => ({ ...each, name }))),
        [
          [t('payroll.name'), ({ name }) => name],
          [t('payroll.adjust.amount'), ({ amount }) => ({ rupiah: amount })],
          [t('payroll.adjust.reason'), ({ reason }) => reason],
        ],
      ),
    },
  ];
}
