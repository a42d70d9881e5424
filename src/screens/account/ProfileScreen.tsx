import { Card, Screen, SubmitButton, TextField, toast, useForm } from '@/components/kit';
import { useMember } from '@/context/MemberProvider';
import { useUpdateProfile } from '@/hooks/account';
import { useGoBack } from '@/hooks/navigation';
import { useT } from '@/locales';
import { profileForm } from '@domain/account';

export function ProfileScreen() {
  const t = useT();
  const goBack = useGoBack();
  const { name, phone, company } = useMember();
  const update = useUpdateProfile();
  const form = useForm(profileForm, { name, phone: phone ?? '' }, async (profile) => {
    await update(profile);
    toast(t('common.saved'));
    goBack();
  });

  return (
    <Screen
      title={t('account.profile')}
      subtitle={company.name}
      width="form"
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <Card>
        <TextField form={form} name="name" kind="name" label={t('account.yourName')} />
        <TextField
          form={form}
          name="phone"
          kind="phone"
          label={t('account.phone')}
          hint={t('account.phoneHint')}
        />
      </Card>
    </Screen>
  );
}
