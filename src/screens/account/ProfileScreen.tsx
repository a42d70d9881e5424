import { Card, FormScreen, TextField, useForm } from '@/components/kit';
import { useSaveAndLeave } from '@/components/save-and-leave';
import { useMember } from '@/context/MemberProvider';
import { useUpdateProfile } from '@/hooks/account';
import { useT } from '@/locales';
import { profileForm } from '@domain/account';

export function ProfileScreen() {
  const t = useT();
  const { name, phone, company } = useMember();
  const form = useForm(
    profileForm,
    { name, phone: phone ?? '' },
    useSaveAndLeave(useUpdateProfile()),
  );

  return (
    <FormScreen title={t('account.profile')} subtitle={company.name} form={form}>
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
    </FormScreen>
  );
}
