import { Button, Card, SubmitButton, TextField, toast, useForm } from '@/components/kit';
import { enterWithCode, mailCode } from '@/hooks/account';
import { useT } from '@/locales';
import { codeForm } from '@domain/account';
import { EntryLayout, type EntryProps } from './EntryLayout';

export function CodeScreen({ navigation, route }: EntryProps<'code'>) {
  const t = useT();
  const { email, purpose } = route.params;
  const isRegistering = purpose === 'register';
  const form = useForm(codeForm, { code: '' }, ({ code }) =>
    enterWithCode(email, code, isRegistering),
  );
  const resend = () => mailCode(email, isRegistering).then(() => toast(t('account.codeResent')));

  return (
    <EntryLayout
      title={t('account.checkMail')}
      text={t('account.codeSentTo', { email })}
      back={navigation.goBack}
      footer={<SubmitButton form={form} label={t('common.continue')} />}
    >
      <Card>
        <TextField
          form={form}
          name="code"
          kind="code"
          label={t('account.code')}
          hint={t('account.codeHint')}
        />
      </Card>
      <Button
        compact
        look="plain"
        icon="refresh"
        label={t('account.resendCode')}
        onPress={resend}
      />
    </EntryLayout>
  );
}
