import { Card, SubmitButton, TextField, useForm } from '@/components/kit';
import { mailCode } from '@/hooks/account';
import { useT } from '@/locales';
import { emailForm } from '@domain/account';
import { EntryLayout, type EntryProps } from './EntryLayout';

export function RegisterScreen({ navigation }: EntryProps<'register'>) {
  const t = useT();
  const form = useForm(emailForm, { email: '' }, async ({ email }) => {
    await mailCode(email, true);
    navigation.navigate('code', { email, purpose: 'register' });
  });

  return (
    <EntryLayout
      title={t('account.createCompany')}
      text={t('account.registerHelp')}
      back={navigation.goBack}
      footer={<SubmitButton form={form} label={t('account.sendCode')} />}
    >
      <Card>
        <TextField form={form} name="email" kind="email" label={t('account.email')} />
      </Card>
    </EntryLayout>
  );
}
