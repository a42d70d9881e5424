import { Card, FormScreen, Loaded, SelectField, Text, toast } from '@/components/kit';
import { useAdvanceMembers } from '@/hooks/advances';
import { useGoBack, useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { rupiahText } from '@domain/amounts';
import { AdvanceFields, useAdvanceForm } from './AdvanceFields';

/** Writes down a request made in person, then opens it to be decided like any other. */
export function RecordAdvanceScreen({ memberId = '' }: { memberId?: string }) {
  const t = useT();
  const open = useOpen();
  const goBack = useGoBack();
  const members = useAdvanceMembers();
  const { form, amount } = useAdvanceForm(memberId, (advanceId) => {
    toast(t('advances.recorded'));
    goBack();
    open('advance', { advanceId });
  });

  return (
    <FormScreen
      form={form}
      title={t('advances.record')}
      submitLabel={t('advances.recordAndReview')}
    >
      <Card>
        <Loaded query={members}>
          {(people) => (
            <SelectField
              form={form}
              name="memberId"
              label={t('advances.member')}
              choices={people.map(({ id, name, hasLogin, owed }) => ({
                value: id,
                label: name,
                detail: [
                  !hasLogin && t('members.statuses.noLogin'),
                  owed > 0 && t('advances.owes', { amount: rupiahText(owed) }),
                ]
                  .filter(Boolean)
                  .join(' · '),
              }))}
            />
          )}
        </Loaded>
        <AdvanceFields form={form} amount={amount} />
        <Text kind="hint">{t('advances.recordHelp')}</Text>
      </Card>
    </FormScreen>
  );
}
