import { useWatch } from 'react-hook-form';
import { Chip, Fact, Inline, MoneyField, Sheet, SubmitButton, useForm } from '@/components/kit';
import { type DraftLine, useDraftActions } from '@/hooks/payroll';
import { useT } from '@/locales';
import { grouped, rupiahText } from '@domain/amounts';
import { deductionForm } from '@domain/payroll';

export function DeductionSheet({
  periodId,
  line,
  onClose,
}: {
  periodId: string;
  line: DraftLine;
  onClose: () => void;
}) {
  const t = useT();
  const { limitDeduction } = useDraftActions(periodId);
  const owed = line.advanceDeduction + line.advanceLeft;
  const most = Math.min(owed, line.base);
  const form = useForm(
    deductionForm(most),
    { amount: grouped(line.advanceDeduction) },
    ({ amount }) =>
      // The most is no limit, so that it still follows the pay while the period runs.
      limitDeduction({
        memberId: line.memberId,
        amount: amount > 0 && amount === most ? undefined : amount,
      }).then(onClose),
  );
  const typed = useWatch({ control: form.control, name: 'amount' });
  const shortcuts = [
    { label: t('payroll.deduction.none'), amount: 0 },
    ...(line.halfPay < most ? [{ label: t('payroll.deduction.half'), amount: line.halfPay }] : []),
    { label: t('payroll.deduction.most'), amount: most },
  ];

  return (
    <Sheet title={t('payroll.deduction.title')} onClose={onClose}>
      <Fact label={t('payroll.deduction.owed')} value={rupiahText(owed)} />
      <MoneyField
        form={form}
        name="amount"
        label={t('payroll.deduction.amount')}
        hint={t('payroll.deduction.hint')}
      />
      <Inline gap={1} style={{ flexWrap: 'wrap', rowGap: 0 }}>
        {shortcuts.map(({ label, amount }) => (
          <Chip
            key={label}
            label={label}
            chosen={typed === grouped(amount)}
            onPress={() =>
              form.fields.setValue('amount', grouped(amount), { shouldValidate: true })
            }
          />
        ))}
      </Inline>
      <SubmitButton form={form} label={t('common.save')} />
    </Sheet>
  );
}
