import {
  Button,
  Divider,
  Figures,
  IconDisc,
  List,
  Notice,
  Row,
  Stack,
  Text,
} from '@/components/kit';
import { type PhoneShift, useClockActions, useRecordedTime, useTrail } from '@/hooks/clock';
import { useOpen } from '@/hooks/navigation';
import { useUnsent } from '@/hooks/outbox';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { dayOf } from '@domain/time';
import { type ClockProps, DayCard } from './DayCard';

type Props = ClockProps & { shift: PhoneShift; end: NonNullable<PhoneShift['end']> };

export function AfterShift({ shift, end, Layout }: Props) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const trail = useTrail(shift);
  const recorded = useRecordedTime();
  const { dismissSummary } = useClockActions();
  const isUnsent = useUnsent().some(
    ({ id, after, kind }) => id === shift.id || (after === shift.id && kind === 'clockOut'),
  );
  const hours = { startsAt: recorded(shift.clockInAt), endsAt: recorded(end.at) };

  return (
    <Layout
      card={
        <DayCard
          day={dayOf(hours.startsAt, format.zone)}
          status={{ label: t('clock.clockedOut') }}
          project={shift.project}
          hours={hours}
        >
          <Stack gap={0.5} style={{ alignItems: 'center', paddingVertical: theme.space(2) }}>
            <IconDisc name="checkmark" tone="good" size={56} />
            <Text kind="hero">{format.duration(end.at - shift.clockInAt)}</Text>
            <Text kind="hint">{t('clock.summary')}</Text>
          </Stack>
          {end.status !== 'closed' && (
            <Notice
              tone="warning"
              title={t(`tracking.notices.${end.status}.title`)}
              text={t(`tracking.notices.${end.status}.body`)}
            />
          )}
          <Divider />
          <Figures
            figures={[
              { label: t('clock.in'), value: format.time(hours.startsAt) },
              { label: t('clock.out'), value: format.time(hours.endsAt) },
              {
                label: t('shifts.distance'),
                value: trail ? format.distance(trail.distanceM) : '–',
              },
            ]}
          />
        </DayCard>
      }
      action={<Button label={t('common.done')} onPress={dismissSummary} />}
    >
      <List>
        {isUnsent ? (
          <Row
            leading={<IconDisc name="cloud-offline-outline" tone="warning" />}
            title={t('outbox.savedOnPhone')}
            detail={t('outbox.waitingHelp')}
            onPress={() => open('outbox')}
          />
        ) : (
          <Row
            leading={<IconDisc name="map-outline" />}
            title={t('clock.seeShift')}
            detail={t('clock.seeShiftHelp')}
            onPress={() => open('shift', { shiftId: shift.id })}
          />
        )}
      </List>
    </Layout>
  );
}
