import { Cover, Notice, Screen, SubmitButton, useForm } from '@/components/kit';
import { type Queued, useOutboxActions } from '@/hooks/outbox';
import { describeRefusal, useT } from '@/locales';
import { grouped } from '@domain/amounts';
import { movementForm } from '@domain/stock';
import { MovementFields } from './MovementFields';

/** Mends usage that the server refused. Its time stands as recorded. */
export function UsageEditor({ item, onClose }: { item: Queued<'usage'>; onClose: () => void }) {
  const t = useT();
  const { retry } = useOutboxActions();
  const form = useForm(
    movementForm,
    { ...item.payload, type: 'usage', toWarehouseId: '', qty: grouped(item.payload.qty) },
    (usage) => retry(item, usage).then(onClose),
  );

  return (
    <Cover title={t('stock.usage.title')} onClose={onClose}>
      <Screen
        title={t('stock.usage.title')}
        width="form"
        footer={<SubmitButton form={form} label={t('outbox.saveAndSend')} />}
      >
        {item.refusal && <Notice tone="bad" text={describeRefusal(t, item.refusal)} />}
        <MovementFields form={form} />
      </Screen>
    </Cover>
  );
}
