import { useEffect } from 'react';
import { AttachmentsField } from '@/components/attachments';
import {
  Card,
  ChoiceField,
  Columns,
  DateField,
  FormScreen,
  Loaded,
  SelectField,
  TextField,
  toast,
  useForm,
} from '@/components/kit';
import type { Form } from '@/components/kit/form';
import { useMember } from '@/context/MemberProvider';
import { useLeaveMembers, useSendLeave } from '@/hooks/leave';
import { useGoBack } from '@/hooks/navigation';
import { useToday } from '@/hooks/time';
import { useLanguage, useT } from '@/locales';
import { LEAVE_KINDS, LEAVE_NAMES, type LeaveForm, leaveForm } from '@domain/leave';

function MemberField({ form }: { form: Form<LeaveForm> }) {
  const t = useT();
  return (
    <Loaded query={useLeaveMembers()}>
      {(members) => (
        <SelectField
          form={form}
          name="memberId"
          label={t('leave.member')}
          hint={t('leave.recordHelp')}
          choices={members.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </Loaded>
  );
}

function LeaveFormScreen({ forAnother }: { forAnother: boolean }) {
  const t = useT();
  const language = useLanguage();
  const goBack = useGoBack();
  const today = useToday();
  const me = useMember();
  const send = useSendLeave({ approve: forAnother });
  const form = useForm(
    leaveForm,
    {
      memberId: forAnother ? '' : me.id,
      kind: 'permit',
      from: today,
      to: today,
      note: '',
      files: [],
    },
    async (leave) => {
      await send(leave);
      toast(t(forAnother ? 'leave.recorded' : 'leave.sent'));
      goBack();
    },
  );

  // Most leave is a single day, so the last day keeps up with the first.
  const { subscribe, setValue } = form.fields;
  useEffect(
    () =>
      subscribe({
        name: 'from',
        formState: { values: true },
        callback: ({ name, values }) => {
          if (name === 'from' && values.to < values.from)
            setValue('to', values.from, { shouldValidate: true });
        },
      }),
    [subscribe, setValue],
  );

  return (
    <FormScreen
      form={form}
      title={t(forAnother ? 'leave.record' : 'leave.request')}
      submitLabel={t(forAnother ? 'leave.recordAndApprove' : 'leave.send')}
      width="columns"
    >
      <Columns
        side={
          <Card>
            <TextField form={form} name="note" kind="note" label={t('leave.note')} />
            <AttachmentsField form={form} name="files" label={t('leave.attachment')} />
          </Card>
        }
      >
        <Card>
          {forAnother && <MemberField form={form} />}
          <ChoiceField
            form={form}
            name="kind"
            label={t('leave.kind')}
            choices={LEAVE_KINDS.map((kind) => ({
              value: kind,
              label: LEAVE_NAMES[kind][language],
              detail: t(`leave.kindHelp.${kind}`),
            }))}
          />
          <DateField form={form} name="from" label={t('leave.from')} />
          <DateField form={form} name="to" label={t('leave.to')} />
        </Card>
      </Columns>
    </FormScreen>
  );
}

export const RequestLeaveScreen = () => <LeaveFormScreen forAnother={false} />;
export const RecordLeaveScreen = () => <LeaveFormScreen forAnother />;
