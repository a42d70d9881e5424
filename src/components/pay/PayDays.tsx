import { useState } from 'react';
import { DayLabel } from '@/components/DayLabel';
import { Badge, List, Row, Text } from '@/components/kit';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { rupiahText } from '@domain/amounts';
import { earnedOn, type PayDay } from '@domain/pay-statement';
import { SECOND } from '@domain/time';
import { exactTime } from './pay-text';
import { PayDaySheet } from './PayDaySheet';

/** A month, and a day carried into it. */
const FIRST_SHOWN = 32;

function PayDayRow({ day, onPress }: { day: PayDay; onPress: () => void }) {
  const t = useT();
  const format = useFormat();
  return (
    <Row
      leading={<DayLabel day={day.date} />}
      title={rupiahText(earnedOn(day))}
      badge={
        day.dailyWage === null ? (
          <Badge tone="bad" label={t('payroll.noWage')} />
        ) : (
          <Text kind="hint" style={{ flexShrink: 0 }}>
            {format.duration(day.workedSeconds * SECOND)}
          </Text>
        )
      }
      detail={[
        day.shifts.map((shift) => format.span(shift.clockInAt, shift.clockOutAt)).join(', '),
        day.overtimeSeconds > 0 &&
          t('payroll.day.overtime', { time: exactTime(t, day.overtimeSeconds) }),
        day.pendingOvertimeSeconds > 0 && t('payroll.day.pending'),
        day.isCarried && t('payroll.day.carried'),
      ]}
      onPress={onPress}
    />
  );
}

/** Pay day by day. A day opens to its sum, and from there to its shifts if the reader may see them. */
export function PayDays({ days, opensShifts }: { days: PayDay[]; opensShifts?: boolean }) {
  const t = useT();
  const [showsAll, setShowsAll] = useState(false);
  const [openedDate, setOpenedDate] = useState<string>();
  const opened = days.find(({ date }) => date === openedDate);
  const shown = showsAll ? days : days.slice(-FIRST_SHOWN);
  const seeAll = { label: t('common.seeAll'), onPress: () => setShowsAll(true) };
  if (days.length === 0) return null;

  return (
    <>
      <List title={t('payroll.dayByDay')} link={shown.length < days.length ? seeAll : undefined}>
        {shown.map((day) => (
          <PayDayRow key={day.date} day={day} onPress={() => setOpenedDate(day.date)} />
        ))}
      </List>
      {opened && (
        <PayDaySheet
          day={opened}
          opensShifts={opensShifts}
          onClose={() => setOpenedDate(undefined)}
        />
      )}
    </>
  );
}
