import { IconDisc, List, Row } from '@/components/kit';
import { TrackingRow } from '@/components/TrackingRow';
import { useOpen } from '@/hooks/navigation';
import { useUnsent } from '@/hooks/outbox';
import { useT } from '@/locales';

/** How this phone is doing: tracking, and what it has yet to send. */
export function PhoneList() {
  const t = useT();
  const open = useOpen();
  const unsent = useUnsent().length;
  return (
    <List>
      <TrackingRow onPress={() => open('tracking')} />
      <Row
        leading={<IconDisc name="cloud-upload-outline" tone={unsent > 0 ? 'warning' : 'neutral'} />}
        title={t('outbox.title')}
        detail={unsent > 0 ? t('outbox.badge', { number: unsent }) : t('outbox.none')}
        onPress={() => open('outbox')}
      />
    </List>
  );
}
