import type { SumLine } from '@/components/pay/pay-text';
import type { Pay } from '@/hooks/payroll';
import type { Translate } from '@/locales';
import { rupiahText } from '@domain/amounts';

export const adjustmentLine = (
  t: Translate,
  { amount, reason }: Pay['adjustments'][number],
): SumLine => ({
  label: t(amount > 0 ? 'payroll.adjust.signs.add' : 'payroll.adjust.signs.deduct'),
  detail: reason,
  amount,
});

/** None for somebody who owed nothing. */
export function deductionLine(
  t: Translate,
  { advanceDeduction, advanceLeft }: Pay,
): SumLine | undefined {
  if (advanceDeduction + advanceLeft === 0) return undefined;
  return {
    label: t('payroll.deduction.title'),
    detail:
      advanceLeft > 0
        ? `${t('payroll.deduction.left')} ${rupiahText(advanceLeft)}`
        : t('payroll.deduction.repaid'),
    amount: -advanceDeduction,
  };
}
