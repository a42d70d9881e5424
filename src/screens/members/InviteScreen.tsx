import { useState } from 'react';
import {
  Button,
  Card,
  ChoiceField,
  Empty,
  Screen,
  SubmitButton,
  TextField,
  useForm,
} from '@/components/kit';
import { useInviteMember } from '@/hooks/members';
import { useGoBack } from '@/hooks/navigation';
import { useT } from '@/locales';
import { type InvitationForm, invitationForm } from '@domain/members';
import { ROLES } from '@domain/permissions';

export function InviteScreen() {
  const t = useT();
  const goBack = useGoBack();
  const invite = useInviteMember();
  const [invited, setInvited] = useState<InvitationForm>();
  const form = useForm(
    invitationForm,
    { name: '', email: '', phone: '', role: 'worker' },
    async (person) => {
      await invite(person);
      setInvited(person);
    },
  );

  if (invited) {
    const inviteAnother = () => {
      form.fields.reset();
      setInvited(undefined);
    };
    return (
      <Screen
        title={t('members.invite')}
        width="form"
        footer={<Button label={t('common.done')} onPress={goBack} />}
      >
        <Card feature>
          <Empty
            icon="checkmark"
            title={t('members.invited', { name: invited.name })}
            text={t('members.invitedHelp', { email: invited.email })}
            action={{ label: t('members.inviteAnother'), onPress: inviteAnother }}
          />
        </Card>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('members.invite')}
      width="form"
      footer={<SubmitButton form={form} label={t('members.giveAccess')} />}
    >
      <Card>
        <TextField form={form} name="name" kind="name" label={t('members.name')} />
        <TextField form={form} name="email" kind="email" label={t('account.email')} />
        <TextField form={form} name="phone" kind="phone" label={t('account.phone')} />
        <ChoiceField
          form={form}
          name="role"
          label={t('members.role')}
          choices={[...ROLES].reverse().map((role) => ({
            value: role,
            label: t(`members.roles.${role}`),
            detail: t(`members.roleHelp.${role}`),
          }))}
        />
      </Card>
    </Screen>
  );
}
