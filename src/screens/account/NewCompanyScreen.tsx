import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Card, ChoiceField, SubmitButton, TextField, useForm } from '@/components/kit';
import { setCreatingCompany, useOpenMembership } from '@/context/session';
import { useCreateCompany } from '@/hooks/account';
import { useT } from '@/locales';
import { companyForm } from '@domain/account';
import { EntryLayout } from './EntryLayout';
import { timezoneChoices } from './timezone-choices';

function goBack() {
  void setCreatingCompany(false);
  return true;
}

export function NewCompanyScreen() {
  // It stands outside any navigator, so Android's back button would close the app.
  useEffect(() => {
    if (Platform.OS === 'android')
      return BackHandler.addEventListener('hardwareBackPress', goBack).remove;
  }, []);
  const t = useT();
  const adminName = useOpenMembership()?.name ?? '';
  const form = useForm(
    companyForm,
    { name: '', adminName, npwp: '', timezone: 'WIB' },
    useCreateCompany(),
  );

  return (
    <EntryLayout
      title={t('account.yourCompany')}
      text={t('account.yourCompanyHelp')}
      back={goBack}
      footer={<SubmitButton form={form} label={t('account.createCompany')} />}
    >
      <Card>
        <TextField form={form} name="name" kind="name" label={t('account.companyName')} />
        <TextField form={form} name="adminName" kind="name" label={t('account.yourName')} />
        <TextField form={form} name="npwp" kind="digits" label={t('account.npwp')} />
        <ChoiceField
          form={form}
          name="timezone"
          label={t('account.timezone')}
          choices={timezoneChoices(t)}
        />
      </Card>
    </EntryLayout>
  );
}
