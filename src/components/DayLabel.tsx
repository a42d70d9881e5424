import { View } from 'react-native';
import { Text } from '@/components/kit';
import { useFormat } from '@/locales/format';
import type { Day } from '@domain/time';

/** A date at the head of a row. */
export function DayLabel({ day }: { day: Day }) {
  const format = useFormat();
  return (
    <View style={{ minWidth: 40, alignItems: 'center' }}>
      <Text kind="heading">{format.dayOfMonth(day)}</Text>
      <Text kind="caption">{format.weekday(day)}</Text>
    </View>
  );
}
