import { View } from 'react-native';
import { Divider, Fact, Notice, Row, Sheet, Stack, Text } from '@/components/kit';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { rupiahText } from '@domain/amounts';
import { earnedOn, type PayDay } from '@domain/pay-statement';
import { exactTime } from './pay-text';
import { EarningsFacts } from './SumRow';

interface Props {
  day: PayDay;
  opensShifts?: boolean;
  onClose: () => void;
}

/** How one day's pay comes from its shifts. */
export function PayDaySheet({ day, opensShifts, onClose }: Props) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const statement = { ...day, daysPresent: 1, base: earnedOn(day), days: [day] };

  function openShift(shiftId: string) {
    onClose();
    open('shift', { shiftId });
  }

  return (
    <Sheet title={format.fullDay(day.date)} onClose={onClose}>
      {day.isCarried && <Notice text={t('payroll.day.carriedHelp')} />}
      <View>
        {day.shifts.map(({ id, clockInAt, clockOutAt, project, flags }) => (
          <Row
            key={id}
            icon="time-outline"
            title={format.span(clockInAt, clockOutAt)}
            detail={[
              project ?? t('clock.noProject'),
              ...flags.map((flag) => t(`shifts.flags.${flag}.title`)),
            ]}
            onPress={opensShifts ? () => openShift(id) : undefined}
          />
        ))}
        <Divider />
      </View>
      <Stack gap={1}>
        <Fact label={t('payroll.day.worked')} value={exactTime(t, day.workedSeconds)} />
        {day.breakSeconds > 0 && (
          <Fact label={t('payroll.day.break')} value={exactTime(t, day.breakSeconds)} />
        )}
      </Stack>
      <Divider />
      <EarningsFacts statement={statement} />
      <Fact total label={t('payroll.day.total')} value={rupiahText(statement.base)} />
      {day.pendingOvertimeSeconds > 0 && (
        <Notice
          tone="warning"
          text={t('payroll.day.pendingHelp', { time: exactTime(t, day.pendingOvertimeSeconds) })}
        />
      )}
      {day.overtimeSeconds > 0 && <Text kind="caption">{t('payroll.day.rounding')}</Text>}
    </Sheet>
  );
}
