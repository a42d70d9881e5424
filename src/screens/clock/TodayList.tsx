import { IconDisc, List, Row, Text } from '@/components/kit';
import { TrackingRow } from '@/components/TrackingRow';
import { useTodaysShifts } from '@/hooks/clock';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';

/** Under the clock: how tracking stands, and the shifts already worked today. */
export function TodayList() {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const shifts = useTodaysShifts();
  return (
    <List>
      <TrackingRow onPress={() => open('tracking')} />
      {shifts.map(({ id, project, clockInAt, clockOutAt }) => (
        <Row
          key={id}
          leading={<IconDisc name="checkmark" tone="neutral" />}
          title={format.span(clockInAt, clockOutAt)}
          detail={project ?? t('clock.noProject')}
          trailing={<Text kind="label">{format.duration(clockOutAt - clockInAt)}</Text>}
          onPress={() => open('shift', { shiftId: id })}
        />
      ))}
    </List>
  );
}
