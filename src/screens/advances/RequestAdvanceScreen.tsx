import { Card, Fact, FormScreen, Notice, Text, toast } from '@/components/kit';
import { useMember } from '@/context/MemberProvider';
import { useGoBack } from '@/hooks/navigation';
import { useMyPay } from '@/hooks/pay';
import { useT } from '@/locales';
import { MOST_RUPIAH, rupiahText } from '@domain/amounts';
import { AdvanceFields, useAdvanceForm } from './AdvanceFields';
import { StandingFacts } from './StandingFacts';

export function RequestAdvanceScreen() {
  const t = useT();
  const goBack = useGoBack();
  const pay = useMyPay().data;
  const { form, amount } = useAdvanceForm(useMember().id, () => {
    toast(t('advances.sent'));
    goBack();
  });
  const isTyped = amount > 0 && amount <= MOST_RUPIAH;
  const beyond = pay && isTyped ? pay.standing.owed + amount - pay.earned.base : 0;

  return (
    <FormScreen form={form} title={t('advances.request')} submitLabel={t('advances.send')}>
      <Card>
        <AdvanceFields form={form} amount={amount} />
        <Text kind="hint">{t('advances.requestHelp')}</Text>
      </Card>
      {beyond > 0 && (
        <Notice tone="warning" text={t('advances.beyondEarned', { amount: rupiahText(beyond) })} />
      )}
      {pay && (
        <Card gap={1}>
          <Fact label={t('pay.earned')} value={rupiahText(pay.earned.base)} />
          <StandingFacts standing={pay.standing} />
        </Card>
      )}
    </FormScreen>
  );
}
