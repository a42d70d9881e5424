import { Linking, View } from 'react-native';
import { Avatar, Card, Divider, Fill, Inline, List, Row, Text } from '@/components/kit';
import { type MemberPage, useIsMe } from '@/hooks/members';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { grantableTo } from '@domain/permissions';
import { dayOf } from '@domain/time';
import { StatusBadge } from './StatusBadge';
import { dailyText, overtimeText } from './wage-text';

interface Props {
  member: MemberPage;
}

export function PersonCard({ member: { id, name, role, status, email, phone, addedAt } }: Props) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const attachLogin =
    status === 'noLogin' || status === 'invited'
      ? () => open('attachLogin', { memberId: id })
      : undefined;

  return (
    <Card feature>
      <Inline gap={2}>
        <Avatar solid name={name} size={64} />
        <Fill gap={0.5}>
          <Text kind="heading" role="heading" aria-level={2}>
            {name}
          </Text>
          <Inline gap={1} style={{ flexWrap: 'wrap' }}>
            <Text>{t(`members.roles.${role}`)}</Text>
            <StatusBadge status={status} />
          </Inline>
        </Fill>
      </Inline>
      <View>
        <Divider />
        {email && (
          <Row
            icon="mail-outline"
            title={t('account.email')}
            detail={email}
            onPress={attachLogin}
          />
        )}
        {!email && attachLogin && (
          <Row
            icon="key-outline"
            title={t('members.giveLogin')}
            detail={t('members.giveLoginHelp')}
            onPress={attachLogin}
          />
        )}
        {phone && (
          <Row
            icon="call-outline"
            title={t('members.call')}
            detail={phone}
            onPress={() => Linking.openURL(`tel:${phone}`)}
          />
        )}
        <Row
          icon="calendar-outline"
          title={t('members.addedOn')}
          detail={format.date(dayOf(addedAt, format.zone))}
        />
      </View>
    </Card>
  );
}

export function WageCard({ member: { id, wage } }: Props) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  return (
    <List title={t('members.wages.one')}>
      <Row
        icon="cash-outline"
        title={wage ? dailyText(t, wage) : t('members.wages.set')}
        detail={
          wage
            ? `${overtimeText(t, wage)}\n${t('members.wages.since', { date: format.date(wage.from) })}`
            : t('members.wages.needed')
        }
        onPress={() => open('wage', { memberId: id })}
      />
    </List>
  );
}

export function AccessCard({ member }: Props) {
  const t = useT();
  const open = useOpen();
  const isMe = useIsMe(member.id);
  return (
    <List title={t('members.access')}>
      {grantableTo(member.role).map(({ group, permissions }) => (
        <Row
          key={group}
          title={t(`members.groups.${group}`)}
          detail={
            permissions
              .filter((permission) => member.permissions.includes(permission))
              .map((permission) => t(`members.permissions.${permission}.title`))
              .join(', ') || t('members.noPermission')
          }
        />
      ))}
      {!isMe && (
        <Row
          icon="options-outline"
          title={t('members.changeAccess')}
          onPress={() => open('memberAccess', { memberId: member.id })}
        />
      )}
    </List>
  );
}
