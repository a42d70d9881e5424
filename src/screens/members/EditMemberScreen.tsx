import { Card, FormScreen, Prefilled, TextField, useForm } from '@/components/kit';
import { useSaveAndLeave } from '@/components/save-and-leave';
import { type MemberPage, useMemberActions, useMemberPage } from '@/hooks/members';
import { useT } from '@/locales';
import { profileForm } from '@domain/account';

function MemberForm({ member: { id, name, phone } }: { member: MemberPage }) {
  const t = useT();
  const form = useForm(
    profileForm,
    { name, phone: phone ?? '' },
    useSaveAndLeave(useMemberActions(id).update),
  );
  return (
    <FormScreen title={t('members.edit')} form={form}>
      <Card>
        <TextField form={form} name="name" kind="name" label={t('members.name')} />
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

export function EditMemberScreen({ memberId }: { memberId: string }) {
  const t = useT();
  return (
    <Prefilled title={t('members.edit')} query={useMemberPage(memberId)}>
      {(member) => <MemberForm member={member} />}
    </Prefilled>
  );
}
