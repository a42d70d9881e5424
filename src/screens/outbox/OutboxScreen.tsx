import { Button, Empty, IconDisc, List, Row, Screen, Text } from '@/components/kit';
import { syncOrThrow } from '@/hooks/account';
import { useQueuedPings, useUnsent } from '@/hooks/outbox';
import { useT } from '@/locales';
import { UnsentItem } from './UnsentItem';

export function OutboxScreen() {
  const t = useT();
  const items = useUnsent();
  const pings = useQueuedPings();
  const isWaiting = pings > 0 || items.some((item) => !item.refusal);

  return (
    <Screen
      title={t('outbox.title')}
      width="form"
      footer={
        isWaiting && (
          <Button icon="cloud-upload-outline" label={t('outbox.sendNow')} onPress={syncOrThrow} />
        )
      }
    >
      {items.map((item) => (
        <UnsentItem key={item.id} item={item} />
      ))}
      {pings > 0 && (
        <List>
          <Row
            leading={<IconDisc name="navigate-outline" tone="neutral" />}
            title={t('outbox.kinds.pings')}
            trailing={<Text kind="label">{pings}</Text>}
          />
        </List>
      )}
      {isWaiting && (
        <Text kind="hint" center>
          {t('outbox.savedOnPhone')}. {t('outbox.waitingHelp')}.
        </Text>
      )}
      {items.length === 0 && pings === 0 && (
        <Empty icon="cloud-done-outline" title={t('outbox.empty')} text={t('outbox.emptyHelp')} />
      )}
    </Screen>
  );
}
