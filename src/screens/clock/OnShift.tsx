import { useState } from 'react';
import { Button, ConfirmSheet, Divider, Figures, Ring, Text } from '@/components/kit';
import { usePhone } from '@/context/phone';
import {
  type PhoneShift,
  useAssignmentAt,
  useClockActions,
  useMyDay,
  useRecordedTime,
  useTrail,
} from '@/hooks/clock';
import { useCurrentFix } from '@/hooks/position';
import { useNow } from '@/hooks/time';
import { useLocationAccess } from '@/hooks/tracking';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { closedTime, overtimeBeginsAfter } from '@domain/shifts';
import { type Day, dayOf, MINUTE, SECOND } from '@domain/time';
import { type ClockProps, DayCard } from './DayCard';
import { TodayList } from './TodayList';

function useElapsed({ clockInAt }: PhoneShift) {
  const correction = usePhone((phone) => phone.clockCorrection);
  return Math.max(0, useNow(SECOND) + correction - clockInAt);
}

function Timer({ shift, day, startedAt }: { shift: PhoneShift; day: Day; startedAt: number }) {
  const t = useT();
  const format = useFormat();
  const trail = useTrail(shift);
  const elapsed = useElapsed(shift);
  const { shifts = [], unpaidBreakMinutes = 0 } = useMyDay().data ?? {};
  const earlier = shifts.filter(({ id, date }) => date === day && id !== shift.id);
  const regular = overtimeBeginsAfter(earlier, startedAt, unpaidBreakMinutes * MINUTE);
  const worked = closedTime(earlier) + elapsed;

  return (
    <>
      <Ring size={220} progress={worked / regular}>
        <Text kind="hero" role="timer" allowFontScaling={false}>
          {format.stopwatch(elapsed)}
        </Text>
        <Text kind="hint" maxFontSizeMultiplier={1.2}>
          {t('clock.inAt', { time: format.zonedTime(startedAt) })}
        </Text>
      </Ring>
      <Divider />
      <Figures
        figures={[
          {
            label: t(worked > regular ? 'clock.overtime' : 'clock.untilOvertime'),
            value: format.duration(Math.abs(regular - worked)),
          },
          { label: t('shifts.distance'), value: trail ? format.distance(trail.distanceM) : '–' },
          {
            label: t('clock.lastPing'),
            value: trail ? format.time(trail.lastPingAt + startedAt - shift.clockInAt) : '–',
          },
        ]}
      />
    </>
  );
}

function ClockOutSheet({ shift, onClose }: { shift: PhoneShift; onClose: () => void }) {
  const t = useT();
  const format = useFormat();
  const elapsed = useElapsed(shift);
  const { clockOut } = useClockActions();
  // Taken if it comes while the question is open. A clock-out never waits for it.
  const fix = useCurrentFix(useLocationAccess()?.foreground === 'granted');
  return (
    <ConfirmSheet
      title={t('clock.clockOutTitle')}
      text={t('clock.clockOutHelp', { time: format.duration(elapsed) })}
      action={{ look: 'accent', label: t('clock.confirmClockOut'), onPress: () => clockOut(fix) }}
      onClose={onClose}
    />
  );
}

export function OnShift({ shift, Layout }: ClockProps & { shift: PhoneShift }) {
  const t = useT();
  const startedAt = useRecordedTime()(shift.clockInAt);
  const day = dayOf(startedAt, useFormat().zone);
  const assignment = useAssignmentAt(startedAt);
  const [isAsking, setAsking] = useState(false);

  return (
    <Layout
      card={
        <DayCard
          day={day}
          status={{ label: t('shifts.status.active'), tone: 'good' }}
          project={shift.project}
          hours={assignment}
        >
          <Timer shift={shift} day={day} startedAt={startedAt} />
        </DayCard>
      }
      action={<Button look="accent" label={t('clock.clockOut')} onPress={() => setAsking(true)} />}
    >
      <TodayList />
      {isAsking && <ClockOutSheet shift={shift} onClose={() => setAsking(false)} />}
    </Layout>
  );
}
