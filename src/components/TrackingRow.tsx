import { IconDisc, type IconName, Row } from '@/components/kit';
import { useTrackingStatus } from '@/hooks/tracking';
import { useT } from '@/locales';
import type { Tone } from '@/theme';

type Status = NonNullable<ReturnType<typeof useTrackingStatus>>;

const OFF = { name: 'alert-circle-outline', tone: 'bad' } as const;

const LOOKS: Record<Status, { name: IconName; tone: Tone }> = {
  unasked: { name: 'navigate-outline', tone: 'neutral' },
  ready: { name: 'navigate-outline', tone: 'neutral' },
  background: { name: 'navigate', tone: 'good' },
  foreground: { name: 'navigate', tone: 'good' },
  elsewhere: { name: 'phone-portrait-outline', tone: 'warning' },
  noPhone: { name: 'people-outline', tone: 'neutral' },
  refused: OFF,
  revoked: OFF,
  locationOff: OFF,
  loggedOut: OFF,
};

export function TrackingRow({ onPress }: { onPress?: () => void }) {
  const t = useT();
  const status = useTrackingStatus();
  if (!status) return <Row icon="navigate-outline" title={t('tracking.title')} onPress={onPress} />;
  return (
    <Row
      leading={<IconDisc {...LOOKS[status]} />}
      title={t(`tracking.status.${status}.title`)}
      detail={t(`tracking.status.${status}.text`)}
      onPress={onPress}
    />
  );
}
