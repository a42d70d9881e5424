import { Button, Card, Cover, IconDisc, List, Row, Screen, Text } from '@/components/kit';
import { useMember } from '@/context/MemberProvider';
import { hasBackgroundLocation } from '@/device/background-location';
import { useTrackingActions } from '@/hooks/tracking';
import { useT } from '@/locales';

const FACTS = [
  ['what', 'navigate-outline'],
  ['when', 'time-outline'],
  ['who', 'eye-outline'],
  ['howLong', 'trash-outline'],
] as const;

interface Props {
  declineLabel: string;
  /** Runs after either answer has been recorded. */
  onAnswered: () => unknown;
  onClose: () => void;
}

/** Comes before any system prompt for background location, as Google Play requires. */
export function TrackingExplanation({ declineLabel, onAnswered, onClose }: Props) {
  const t = useT();
  const { company } = useMember();
  const { agree, decline } = useTrackingActions();
  const facts = { company: company.name, days: company.pingRetentionDays };

  return (
    <Cover title={t('tracking.consent.title')} onClose={onClose}>
      <Screen
        title={t('tracking.consent.title')}
        width="form"
        footer={
          <>
            <Button label={t('tracking.consent.agree')} onPress={() => agree().then(onAnswered)} />
            <Button
              look="outline"
              label={declineLabel}
              onPress={() => decline().then(onAnswered)}
            />
          </>
        }
      >
        <Card gap={1}>
          <Text kind="strong">
            {t(hasBackgroundLocation ? 'tracking.consent.lead' : 'tracking.consent.leadWhileOpen')}
          </Text>
          {hasBackgroundLocation && <Text kind="hint">{t('tracking.consent.next')}</Text>}
        </Card>
        <List>
          {FACTS.map(([fact, icon]) => (
            <Row
              key={fact}
              leading={<IconDisc name={icon} />}
              title={t(`tracking.consent.${fact}.title`)}
              detail={t(`tracking.consent.${fact}.text`, facts)}
            />
          ))}
        </List>
      </Screen>
    </Cover>
  );
}
