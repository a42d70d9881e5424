import { ChoiceField, Sheet, SubmitButton, Text, useForm } from '@/components/kit';
import { useChooseBreak } from '@/hooks/account';
import { useT } from '@/locales';
import { breakForm } from '@domain/account';

const USUAL_MINUTES = ['60', '30', '0'] as const;

export function BreakSheet({ onClose }: { onClose: () => void }) {
  const t = useT();
  const chooseBreak = useChooseBreak();
  const form = useForm(breakForm, { minutes: '' }, ({ minutes }) =>
    chooseBreak(minutes).then(onClose),
  );

  return (
    <Sheet title={t('account.steps.break.title')} onClose={onClose}>
      <Text>{t('account.break.why')}</Text>
      <ChoiceField
        form={form}
        name="minutes"
        label={t('account.break.label')}
        hint={t('account.break.later')}
        choices={USUAL_MINUTES.map((value) => ({
          value,
          label: t(`account.break.choices.of${value}`),
          detail: t(`account.break.results.of${value}`),
        }))}
      />
      <SubmitButton form={form} label={t('common.save')} />
    </Sheet>
  );
}
