import type { Translate } from '@/locales';
import { rupiahText } from '@domain/amounts';
import { daysByWage, type PayStatement } from '@domain/pay-statement';

/** Such as "1h 5m 12s". Overtime is paid by the second, so none is dropped. */
export function exactTime(t: Translate, seconds: number) {
  const parts = [
    ['hours', Math.floor(seconds / 3600)],
    ['minutes', Math.floor(seconds / 60) % 60],
    ['seconds', seconds % 60],
  ] as const;
  const words = parts
    .filter(([, number]) => number > 0)
    .map(([unit, number]) => t(`payroll.units.${unit}`, { number }));
  return words.join('\u00a0') || '0';
}

export interface SumLine {
  label: string;
  /** How the amount comes about. */
  detail?: string;
  amount: number;
}

/** The lines that add up to a statement's base pay. */
export function earningsLines(t: Translate, statement: PayStatement): SumLine[] {
  const { days, overtimeSeconds, overtimePay } = statement;
  const wages = daysByWage(days).map(({ dailyWage, count }) => ({
    label: t('payroll.dailyWage'),
    detail:
      dailyWage === null
        ? `${t('payroll.days', { count })} · ${t('payroll.noWage')}`
        : `${t('payroll.days', { count })} × ${rupiahText(dailyWage)}`,
    amount: count * (dailyWage ?? 0),
  }));
  if (overtimeSeconds === 0) return wages;

  const secondsByRate = new Map<number, number>();
  for (const day of days.filter((each) => each.overtimeSeconds > 0)) {
    const rate = day.overtimeHourly ?? 0;
    secondsByRate.set(rate, (secondsByRate.get(rate) ?? 0) + day.overtimeSeconds);
  }
  const detail = [...secondsByRate]
    .map(([rate, seconds]) =>
      t('payroll.timeAtRate', { time: exactTime(t, seconds), rate: rupiahText(rate) }),
    )
    .join('\n');
  return [...wages, { label: t('payroll.overtime'), detail, amount: overtimePay }];
}
