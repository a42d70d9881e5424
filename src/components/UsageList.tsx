import { Badge, Button, List, Row, Stack, Text } from '@/components/kit';
import { useMay } from '@/context/MemberProvider';
import { useRecordedTime } from '@/hooks/clock';
import { useOpen } from '@/hooks/navigation';
import type { Queued } from '@/hooks/outbox';
import { useQueuedUsage } from '@/hooks/stock';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { rupiahText } from '@domain/amounts';
import { type MaterialUsage, MOVEMENT_NEEDS, quantityText } from '@domain/stock';

export function QueuedUsageRow({ item: { at, payload, refusal } }: { item: Queued<'usage'> }) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const recorded = useRecordedTime();
  return (
    <Row
      title={payload.product.name}
      detail={[quantityText(payload.qty, payload.product.unit), format.dateTime(recorded(at))]}
      badge={
        <Badge
          tone={refusal ? 'bad' : 'warning'}
          label={t(refusal ? 'outbox.refused' : 'outbox.waiting')}
        />
      }
      onPress={() => open('outbox')}
    />
  );
}

interface Props {
  usage: MaterialUsage;
  projectId: string;
  taskId?: string;
}

/** A project's or task's latest usage, below what still waits on this phone, and the way to add more. */
export function UsageList({ usage, projectId, taskId }: Props) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const mayRecord = useMay(...MOVEMENT_NEEDS.usage);
  const queued = useQueuedUsage().filter(
    ({ id, payload }) =>
      payload.projectId === projectId &&
      (!taskId || payload.taskId === taskId) &&
      !usage.some((arrived) => arrived.id === id),
  );

  return (
    <List title={t('stock.usage.title')}>
      {queued.map((item) => (
        <QueuedUsageRow key={item.id} item={item} />
      ))}
      {usage.map(({ id, productId, product, qty, unit, by, at, cost }) => (
        <Row
          key={id}
          title={product}
          badge={
            <Text kind="label" style={{ flexShrink: 0, maxWidth: '50%' }}>
              {quantityText(qty, unit)}
            </Text>
          }
          detail={[format.dateTime(at), by, cost !== null && rupiahText(cost)]}
          onPress={mayRecord ? () => open('product', { productId }) : undefined}
        />
      ))}
      {(mayRecord || usage.length === 0) && (
        <Stack gap={1.5} style={{ paddingVertical: theme.space(1.5) }}>
          {usage.length + queued.length === 0 && <Text kind="hint">{t('stock.usage.empty')}</Text>}
          {mayRecord && (
            <Button
              compact
              look="outline"
              icon="barcode-outline"
              label={t('stock.usage.record')}
              onPress={() => open('recordUsage', { projectId, ...(taskId && { taskId }) })}
            />
          )}
        </Stack>
      )}
    </List>
  );
}
