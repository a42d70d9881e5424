import { StyleSheet } from 'react-native';
import { Inline, Text, Touch } from '@/components/kit';
import { type Attendee, type Group, GROUPS } from '@/hooks/attendance';
import { useT } from '@/locales';
import { theme } from '@/theme';

export function useDayCounts(people: Attendee[], isToday: boolean) {
  const t = useT();
  return (Object.keys(GROUPS) as Group[]).map((group) => ({
    group,
    label: t(
      group !== 'missing'
        ? `attendance.status.${group}`
        : isToday
          ? 'attendance.missing'
          : 'attendance.status.absent',
    ),
    value: people.filter(GROUPS[group]).length,
  }));
}

interface Props {
  counts: ReturnType<typeof useDayCounts>;
  chosen?: Group;
  onChoose: (group?: Group) => void;
}

/** The day in four figures, each of which narrows the list to its people. */
export function DayCounts({ counts, chosen, onChoose }: Props) {
  return (
    <Inline gap={0} style={styles.strip}>
      {counts.map(({ group, label, value }) => {
        const isChosen = group === chosen;
        const color = isChosen ? 'onPrimary' : undefined;
        return (
          <Touch
            key={group}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={`${label} ${value}`}
            onPress={() => onChoose(isChosen ? undefined : group)}
            style={[styles.count, isChosen && styles.chosen]}
          >
            <Text kind="heading" center color={color} maxFontSizeMultiplier={1.2}>
              {value}
            </Text>
            <Text kind="caption" center color={color} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touch>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: 'stretch', margin: -theme.space(1.25) },
  count: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '20%',
    paddingVertical: theme.space(1),
    borderRadius: theme.radius.card - theme.space(0.75),
  },
  chosen: { backgroundColor: theme.colors.primary },
});
