import {
  Card,
  ChoiceField,
  FormScreen,
  Loaded,
  MoneyField,
  SelectField,
  TextField,
  useForm,
} from '@/components/kit';
import { useSaveAndLeave } from '@/components/save-and-leave';
import { useWages } from '@/hooks/members';
import { useDraftActions, useMayChangePayOf } from '@/hooks/payroll';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { grouped } from '@domain/amounts';
import { day } from '@domain/fields';
import { type Adjustment, adjustmentForm } from '@domain/payroll';

interface Props {
  periodId: string;
  memberId?: string;
  /** The day whose late hours it pays, and what they are worth. */
  lateDay?: string;
  amount?: string;
}

export function AdjustmentScreen({ periodId, memberId, ...late }: Props) {
  const t = useT();
  const format = useFormat();
  const people = useWages();
  const mayChangePayOf = useMayChangePayOf();
  const { adjust } = useDraftActions(periodId);
  const lateDay = day.safeParse(late.lateDay).data;
  const worth = Number(late.amount) || 0;

  const form = useForm(
    adjustmentForm,
    {
      memberId: memberId ?? '',
      sign: worth < 0 ? 'deduct' : 'add',
      amount: grouped(Math.abs(worth) || ''),
      reason: lateDay ? t('payroll.late.reason', { date: format.date(lateDay) }) : '',
    },
    useSaveAndLeave((adjustment: Adjustment) => adjust({ ...adjustment, lateDay })),
  );

  return (
    <FormScreen
      title={t('payroll.adjust.title')}
      subtitle={people.data?.find(({ id }) => id === memberId)?.name}
      form={form}
    >
      <Card>
        {!memberId && (
          <Loaded query={people}>
            {(members) => (
              <SelectField
                form={form}
                name="memberId"
                label={t('payroll.adjust.member')}
                choices={members
                  .filter(({ id }) => mayChangePayOf(id))
                  .map(({ id, name }) => ({ value: id, label: name }))}
              />
            )}
          </Loaded>
        )}
        <ChoiceField
          form={form}
          name="sign"
          label={t('payroll.adjust.kind')}
          choices={(['add', 'deduct'] as const).map((sign) => ({
            value: sign,
            label: t(`payroll.adjust.signs.${sign}`),
            detail: t(`payroll.adjust.examples.${sign}`),
          }))}
        />
        <MoneyField form={form} name="amount" label={t('payroll.adjust.amount')} />
        <TextField
          form={form}
          name="reason"
          kind="text"
          label={t('payroll.adjust.reason')}
          hint={t('payroll.adjust.reasonHint')}
        />
      </Card>
    </FormScreen>
  );
}
