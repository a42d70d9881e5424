import { Card, FormScreen, Prefilled, Text, TextField, useForm } from '@/components/kit';
import { useSaveAndLeave } from '@/components/save-and-leave';
import { type MemberPage, useMemberActions, useMemberPage } from '@/hooks/members';
import { useT } from '@/locales';
import { emailForm } from '@domain/account';

function LoginForm({ member }: { member: MemberPage }) {
  const t = useT();
  const { attachLogin } = useMemberActions(member.id);
  const save = useSaveAndLeave(attachLogin);
  const form = useForm(emailForm, { email: member.email ?? '' }, ({ email }) => save(email));
  return (
    <FormScreen
      title={t('members.login')}
      subtitle={member.name}
      form={form}
      submitLabel={t('members.giveAccess')}
    >
      <Card>
        <Text>{t('members.attachHelp')}</Text>
        <TextField
          form={form}
          name="email"
          kind="email"
          label={t('account.email')}
          hint={t('members.attachHint')}
        />
      </Card>
    </FormScreen>
  );
}

export function AttachLoginScreen({ memberId }: { memberId: string }) {
  const t = useT();
  return (
    <Prefilled title={t('members.login')} query={useMemberPage(memberId)}>
      {(member) => <LoginForm member={member} />}
    </Prefilled>
  );
}
