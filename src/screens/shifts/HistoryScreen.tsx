import { useState } from 'react';
import { DayLabel } from '@/components/DayLabel';
import { Badge, Card, Figures, ListScreen, Row, Stepper, Text } from '@/components/kit';
import { UnsentBadge } from '@/components/UnsentBadge';
import { useOpen } from '@/hooks/navigation';
import { useMyShifts } from '@/hooks/shifts';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { closedTime, type ShiftSummary } from '@domain/shifts';
import { monthOf } from '@domain/time';

function ShiftRow({ shift }: { shift: ShiftSummary }) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const { date, clockInAt, clockOutAt, status } = shift;
  return (
    <Row
      leading={<DayLabel day={date} />}
      title={
        clockOutAt
          ? format.span(clockInAt, clockOutAt)
          : t('clock.inAt', { time: format.time(clockInAt) })
      }
      detail={[
        shift.project ?? t('clock.noProject'),
        status !== 'active' && status !== 'closed' && t(`shifts.status.${status}`),
        shift.flags.length > 0 && t('map.flagged'),
        shift.edited && !shift.voided && t('shifts.corrected'),
      ]}
      trailing={
        shift.voided ? (
          <Badge label={t('shifts.void.done')} />
        ) : clockOutAt ? (
          <Text kind="label">{format.duration(clockOutAt - clockInAt)}</Text>
        ) : (
          <Badge tone="good" label={t('shifts.status.active')} />
        )
      }
      onPress={() => open('shift', { shiftId: shift.id })}
    />
  );
}

export function HistoryScreen() {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const [monthsAhead, setMonthsAhead] = useState(0);
  const month = monthOf(useToday(), monthsAhead);
  const query = useMyShifts(month);

  const shifts = query.data ?? [];
  const counted = shifts.filter(({ voided }) => !voided);
  const days = new Set(counted.filter(({ clockOutAt }) => clockOutAt).map(({ date }) => date)).size;
  const worked = closedTime(counted);

  return (
    <ListScreen
      title={t('shifts.history.title')}
      actions={<UnsentBadge />}
      query={query}
      toolbar={
        <Stepper
          label={format.month(month.from)}
          atEnd={monthsAhead === 0}
          onStep={(step) => setMonthsAhead(monthsAhead + step)}
        />
      }
      header={
        days > 0 && (
          <Card>
            <Figures
              figures={[
                { label: t('shifts.history.days'), value: days },
                { label: t('shifts.history.total'), value: format.duration(worked) },
                { label: t('shifts.history.average'), value: format.duration(worked / days) },
              ]}
            />
          </Card>
        )
      }
      items={shifts}
      row={(shift) => <ShiftRow shift={shift} />}
      empty={{
        icon: 'time-outline',
        title: t('shifts.history.empty'),
        text: t('shifts.history.emptyHelp'),
        action:
          monthsAhead === 0
            ? { label: t('shifts.history.toClock'), onPress: () => open('home') }
            : undefined,
      }}
    />
  );
}
