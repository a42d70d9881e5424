import { useState } from 'react';
import {
  Card,
  ConfirmSheet,
  DateField,
  Screen,
  SelectField,
  SubmitButton,
  Text,
  toast,
  useForm,
} from '@/components/kit';
import { useGoBack } from '@/hooks/navigation';
import { useUnassign } from '@/hooks/schedule';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { type PeopleAndDays, peopleAndDaysForm } from '@domain/schedule';
import type { Day } from '@domain/time';
import { type Planning, WithWeek } from './WithWeek';

function ClearForm({ period, people }: Planning) {
  const t = useT();
  const goBack = useGoBack();
  const format = useFormat();
  const unassign = useUnassign();
  const [asked, setAsked] = useState<PeopleAndDays>();
  const form = useForm(peopleAndDaysForm, { ...period, memberIds: [] }, async (values) =>
    setAsked(values),
  );

  async function clear(values: PeopleAndDays) {
    await unassign(values);
    toast(t('schedule.saved'));
    goBack();
  }

  return (
    <Screen
      width="form"
      title={t('schedule.clear.title')}
      footer={<SubmitButton form={form} label={t('common.continue')} />}
    >
      <Card>
        <Text kind="hint">{t('schedule.clear.help')}</Text>
        <SelectField form={form} name="memberIds" label={t('schedule.people')} choices={people} />
        <DateField form={form} name="from" label={t('schedule.from')} />
        <DateField form={form} name="to" label={t('schedule.to')} />
      </Card>
      {asked && (
        <ConfirmSheet
          title={t('schedule.clear.title')}
          text={t('schedule.clear.question', {
            count: asked.memberIds.length,
            period: format.period(asked),
          })}
          action={{ label: t('schedule.remove.confirm'), onPress: () => clear(asked) }}
          onClose={() => setAsked(undefined)}
        />
      )}
    </Screen>
  );
}

export function ClearDaysScreen({ week }: { week?: Day }) {
  const t = useT();
  return (
    <WithWeek title={t('schedule.clear.title')} week={week}>
      {(planning) => <ClearForm {...planning} />}
    </WithWeek>
  );
}
