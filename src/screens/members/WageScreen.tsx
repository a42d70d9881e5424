import { useState } from 'react';
import {
  Card,
  ConfirmSheet,
  DateField,
  FormScreen,
  Prefilled,
  IconButton,
  List,
  MoneyField,
  Row,
  useForm,
} from '@/components/kit';
import { useSaveAndLeave } from '@/components/save-and-leave';
import { useMemberActions, useWageHistory, type WageHistory } from '@/hooks/members';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { grouped } from '@domain/amounts';
import { type Wage, wageForm } from '@domain/members';
import { dailyText, overtimeText } from './wage-text';

function History({ memberId, wages }: { memberId: string; wages: Wage[] }) {
  const t = useT();
  const format = useFormat();
  const { removeWage } = useMemberActions(memberId);
  const [removing, setRemoving] = useState<Wage>();
  const dated = ({ from }: Wage) => ({ date: format.date(from) });

  return (
    <>
      <List title={t('members.wages.history')}>
        {wages.map((wage) => (
          <Row
            key={wage.from}
            title={dailyText(t, wage)}
            detail={`${overtimeText(t, wage)}\n${t('members.wages.since', dated(wage))}`}
            trailing={
              <IconButton
                look="plain"
                icon="trash-outline"
                label={t('members.wages.remove', dated(wage))}
                onPress={() => setRemoving(wage)}
              />
            }
          />
        ))}
      </List>
      {removing && (
        <ConfirmSheet
          title={`${t('members.wages.remove', dated(removing))}?`}
          text={t('members.wages.removeHelp')}
          action={{ label: t('common.delete'), onPress: () => removeWage(removing) }}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
}

interface Props {
  memberId: string;
  /** A day that has no wage yet. */
  from?: string;
}

function WageForm({ memberId, from: unpricedDay, name, firstDay, wages }: WageHistory & Props) {
  const t = useT();
  const today = useToday();
  const current = wages.find(({ from }) => from <= today);
  const form = useForm(
    wageForm,
    {
      // A first wage covers the days already worked.
      from: unpricedDay ?? (current ? today : firstDay),
      daily: grouped(current?.daily ?? ''),
      overtimeHourly: grouped(current?.overtimeHourly ?? ''),
    },
    useSaveAndLeave(useMemberActions(memberId).setWage),
  );

  return (
    <FormScreen title={t('members.wages.one')} subtitle={name} form={form}>
      <Card>
        <MoneyField form={form} name="daily" label={t('members.wages.daily')} />
        <MoneyField
          form={form}
          name="overtimeHourly"
          label={t('members.wages.overtime')}
          hint={t('members.wages.overtimeHint')}
        />
        <DateField
          form={form}
          name="from"
          label={t('members.wages.from')}
          hint={t('members.wages.fromHint')}
        />
      </Card>
      {wages.length > 0 && <History memberId={memberId} wages={wages} />}
    </FormScreen>
  );
}

export function WageScreen({ memberId, from }: Props) {
  const t = useT();
  return (
    <Prefilled title={t('members.wages.one')} query={useWageHistory(memberId)}>
      {(history) => <WageForm memberId={memberId} from={from} {...history} />}
    </Prefilled>
  );
}
