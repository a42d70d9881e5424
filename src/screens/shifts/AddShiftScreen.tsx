import { Loaded, Screen } from '@/components/kit';
import { useMemberDay } from '@/hooks/attendance';
import { useAddShift } from '@/hooks/corrections';
import { useNow } from '@/hooks/time';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { typedTimesOf } from '@domain/attendance';
import { type Day, MINUTE } from '@domain/time';
import { ShiftFormScreen } from './ShiftFormScreen';

/** It starts from the day's assignment, if that has no shift yet. */
export function AddShiftScreen({ memberId, day }: { memberId: string; day: Day }) {
  const t = useT();
  const { zone } = useFormat();
  const now = useNow(MINUTE);
  const query = useMemberDay(memberId, day);
  const addShift = useAddShift(memberId);
  const title = t('shifts.add');

  if (!query.data) {
    return (
      <Screen width="form" title={title}>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }

  const { name, assignments, shifts } = query.data;
  const planned = assignments[shifts.filter(({ voided }) => !voided).length];
  const times = planned
    ? typedTimesOf(
        { clockInAt: planned.startsAt, clockOutAt: planned.endsAt < now ? planned.endsAt : null },
        zone,
      )
    : { day, start: '', end: '', endsNextDay: false };

  return (
    <ShiftFormScreen
      title={title}
      name={name}
      values={{ ...times, projectId: planned?.projectId ?? '' }}
      onSave={addShift}
    />
  );
}
