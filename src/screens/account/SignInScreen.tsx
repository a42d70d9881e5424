import { Button, Card, Notice, SubmitButton, Text, TextField, useForm } from '@/components/kit';
import { usePhone } from '@/context/phone';
import { enterWithPassword, mailCode } from '@/hooks/account';
import { useT } from '@/locales';
import { emailForm, passwordSignInForm } from '@domain/account';
import { EntryLayout, type EntryProps } from './EntryLayout';

export function SignInScreen({ navigation }: EntryProps<'signIn'>) {
  const t = useT();
  const reason = usePhone(({ signOutReason }) => signOutReason);
  const form = useForm(passwordSignInForm, { email: '', password: '' }, enterWithPassword);

  async function askForCode() {
    form.setError(undefined);
    form.fields.clearErrors();
    if (!(await form.fields.trigger('email', { shouldFocus: true }))) return;
    const { email } = emailForm.parse(form.fields.getValues());
    await mailCode(email, false).then(
      () => navigation.navigate('code', { email, purpose: 'sign-in' }),
      form.setError,
    );
  }

  return (
    <EntryLayout welcome title={t('account.signInTitle')}>
      {reason && <Notice tone="warning" text={t(`account.signedOut.${reason}`)} />}
      <Card gap={1.5}>
        <TextField form={form} name="email" kind="email" label={t('account.email')} />
        <TextField form={form} name="password" kind="password" label={t('account.password')} />
        <SubmitButton form={form} label={t('account.signIn')} />
        <Button
          look="outline"
          icon="mail-outline"
          label={t('account.mailCode')}
          onPress={askForCode}
        />
        <Text kind="caption" center>
          {t('account.mailCodeHint')}
        </Text>
      </Card>
      <Button
        compact
        look="plain"
        icon="business-outline"
        label={t('account.createCompany')}
        onPress={() => navigation.navigate('register')}
      />
    </EntryLayout>
  );
}
