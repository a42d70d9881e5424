import { useWatch } from 'react-hook-form';
import { Columns, FormScreen, Prefilled, List, Notice, Row, useForm } from '@/components/kit';
import { useSaveAndLeave } from '@/components/save-and-leave';
import { type MemberPage, useMemberActions, useMemberPage } from '@/hooks/members';
import { useT } from '@/locales';
import { accessForm } from '@domain/members';
import { DEFAULT_PERMISSIONS, grantableTo, type Permission, type Role } from '@domain/permissions';
import { roleChoices } from './role-choices';

function AccessForm({ member }: { member: MemberPage }) {
  const t = useT();
  const form = useForm(
    accessForm,
    { role: member.role, permissions: member.permissions },
    useSaveAndLeave(useMemberActions(member.id).setAccess),
  );
  const [role, held] = useWatch({ control: form.control, name: ['role', 'permissions'] });
  const hold = (permissions: string[]) =>
    form.fields.setValue('permissions', permissions, { shouldDirty: true });
  const toggle = (permission: Permission) =>
    hold(
      held.includes(permission)
        ? held.filter((each) => each !== permission)
        : [...held, permission],
    );

  function chooseRole(chosen: Role) {
    if (chosen === role) return;
    form.fields.setValue('role', chosen, { shouldDirty: true });
    hold(chosen === member.role ? member.permissions : DEFAULT_PERMISSIONS[chosen]);
  }

  const groups = grantableTo(role).map(({ group, permissions }) => (
    <List key={group} title={t(`members.groups.${group}`)}>
      {permissions.map((permission) => (
        <Row
          key={permission}
          several
          title={t(`members.permissions.${permission}.title`)}
          detail={t(`members.permissions.${permission}.help`)}
          chosen={held.includes(permission)}
          onPress={() => toggle(permission)}
        />
      ))}
    </List>
  ));
  const underRole = Math.floor(groups.length / 2);

  return (
    <FormScreen title={t('members.access')} subtitle={member.name} width="columns" form={form}>
      <Columns side={groups.slice(underRole)}>
        <List title={t('members.role')}>
          {roleChoices(t).map(({ value, label, detail }) => (
            <Row
              key={value}
              title={label}
              detail={detail}
              chosen={value === role}
              onPress={() => chooseRole(value)}
            />
          ))}
        </List>
        <Notice text={t(role === 'worker' ? 'members.workerAccessHelp' : 'members.accessHelp')} />
        {groups.slice(0, underRole)}
      </Columns>
    </FormScreen>
  );
}

export function AccessScreen({ memberId }: { memberId: string }) {
  const t = useT();
  return (
    <Prefilled title={t('members.access')} query={useMemberPage(memberId)}>
      {(member) => <AccessForm member={member} />}
    </Prefilled>
  );
}
