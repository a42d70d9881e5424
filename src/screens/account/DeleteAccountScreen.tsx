import { useState } from 'react';
import {
  Button,
  ConfirmSheet,
  IconDisc,
  List,
  Loaded,
  Notice,
  Row,
  Screen,
} from '@/components/kit';
import { useMember } from '@/context/MemberProvider';
import { useDeletionRequest } from '@/hooks/account';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';

const POINTS = [
  ['removed', 'trash-outline'],
  ['kept', 'document-text-outline'],
  ['who', 'person-outline'],
] as const;

export function DeleteAccountScreen() {
  const t = useT();
  const format = useFormat();
  const { company } = useMember();
  const { query, request, withdraw } = useDeletionRequest();
  const [isAsking, setAsking] = useState(false);
  const requestedAt = query.data?.requestedAt;

  return (
    <Screen
      title={t('account.deletion.title')}
      subtitle={company.name}
      width="form"
      query={query}
      footer={
        requestedAt ? (
          <Button look="outline" label={t('account.deletion.withdraw')} onPress={withdraw} />
        ) : (
          query.data && (
            <Button
              look="danger"
              label={t('account.deletion.ask')}
              onPress={() => setAsking(true)}
            />
          )
        )
      }
    >
      {requestedAt && (
        <Notice
          tone="warning"
          title={t('account.deletion.sent')}
          text={t('account.deletion.sentHelp', { time: format.dateTime(requestedAt) })}
        />
      )}
      <Loaded query={query}>
        {() => (
          <List>
            {POINTS.map(([point, icon]) => (
              <Row
                key={point}
                leading={<IconDisc name={icon} tone="neutral" />}
                title={t(`account.deletion.${point}`)}
                detail={t(`account.deletion.${point}Help`)}
              />
            ))}
          </List>
        )}
      </Loaded>
      {isAsking && (
        <ConfirmSheet
          title={t('account.deletion.askTitle')}
          text={t('account.deletion.askHelp')}
          action={{ label: t('account.deletion.send'), onPress: request }}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
