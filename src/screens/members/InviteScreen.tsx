import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Button,
  Card,
  ChoiceField,
  FormScreen,
  List,
  Notice,
  Row,
  Screen,
  TextField,
  useForm,
} from '@/components/kit';
import { useMay } from '@/context/MemberProvider';
import { useInviteMember } from '@/hooks/members';
import { useGoBack, useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { type InvitationForm, invitationForm } from '@domain/members';
import { InvitationCard } from './InvitationCard';
import { roleChoices } from './role-choices';

type Newcomer = InvitationForm & { memberId: string };

function NewcomerForm({ onAdded }: { onAdded: (newcomer: Newcomer) => void }) {
  const t = useT();
  const invite = useInviteMember();
  const form = useForm(
    invitationForm,
    { name: '', login: 'email', email: '', phone: '', role: 'worker' },
    async (person) => onAdded({ ...person, memberId: await invite(person) }),
  );
  const hasLogin = useWatch({ control: form.control, name: 'login' }) === 'email';

  return (
    <FormScreen
      title={t('members.invite')}
      form={form}
      submitLabel={t(hasLogin ? 'members.giveAccess' : 'members.addWorker')}
    >
      <Card>
        <TextField form={form} name="name" kind="name" label={t('members.name')} />
        <TextField form={form} name="phone" kind="phone" label={t('account.phone')} />
      </Card>
      <Card>
        <ChoiceField
          form={form}
          name="login"
          label={t('members.login')}
          choices={(['email', 'none'] as const).map((value) => ({
            value,
            label: t(`members.logins.${value}`),
            detail: t(`members.loginHelp.${value}`),
          }))}
        />
        {hasLogin && <TextField form={form} name="email" kind="email" label={t('account.email')} />}
      </Card>
      {hasLogin && (
        <Card>
          <ChoiceField form={form} name="role" label={t('members.role')} choices={roleChoices(t)} />
        </Card>
      )}
    </FormScreen>
  );
}

export function InviteScreen() {
  const t = useT();
  const open = useOpen();
  const goBack = useGoBack();
  const setsWages = useMay('payroll');
  const [newcomer, setNewcomer] = useState<Newcomer>();
  if (!newcomer) return <NewcomerForm onAdded={setNewcomer} />;

  const { memberId, name, email, phone } = newcomer;
  return (
    <Screen
      title={t('members.invite')}
      width="form"
      footer={
        <Button look={email ? 'outline' : 'primary'} label={t('common.done')} onPress={goBack} />
      }
    >
      <Notice
        tone="good"
        title={t(email ? 'members.invited' : 'members.added', { name })}
        text={t(email ? 'members.invitedHelp' : 'members.addedHelp')}
      />
      {email && <InvitationCard name={name} email={email} phone={phone} />}
      <List>
        {setsWages && (
          <Row
            icon="cash-outline"
            title={t('members.wages.set')}
            onPress={() => open('wage', { memberId })}
          />
        )}
        <Row
          icon="person-add-outline"
          title={t('members.inviteAnother')}
          onPress={() => setNewcomer(undefined)}
        />
      </List>
    </Screen>
  );
}
