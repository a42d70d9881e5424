import { Card, FormScreen, Text, TextField, toast, useForm } from '@/components/kit';
import { setPassword } from '@/hooks/account';
import { useGoBack } from '@/hooks/navigation';
import { useT } from '@/locales';
import { newPasswordForm } from '@domain/account';

export function PasswordScreen() {
  const t = useT();
  const goBack = useGoBack();
  const form = useForm(newPasswordForm, { password: '' }, async ({ password }) => {
    await setPassword(password);
    toast(t('account.passwordSaved'));
    goBack();
  });

  return (
    <FormScreen title={t('account.password')} form={form}>
      <Card>
        <Text>{t('account.passwordHelp')}</Text>
        <TextField
          form={form}
          name="password"
          kind="newPassword"
          label={t('account.newPassword')}
          hint={t('account.passwordHint')}
        />
      </Card>
    </FormScreen>
  );
}
