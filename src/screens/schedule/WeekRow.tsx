import { StyleSheet, View } from 'react-native';
import { Badge, Inline, Text, useIsDesk } from '@/components/kit';
import { StripRow } from '@/components/kit/StripRow';
import type { PersonWeek } from '@/hooks/schedule';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import type { Day } from '@domain/time';

const LOOKS = {
  free: { fill: 'transparent', text: theme.colors.hint },
  planned: { fill: theme.colors.field, text: theme.colors.heading },
  leave: theme.tones.neutral,
  clash: theme.tones.bad,
};

function DayCell({ person, day }: { person: PersonWeek; day: Day }) {
  const t = useT();
  const format = useFormat();
  const isDesk = useIsDesk();
  const slots = person.slots.filter((slot) => slot.day === day);
  const leave = person.leave.find((away) => away.day === day);
  const look =
    LOOKS[
      slots.some(({ clash }) => clash)
        ? 'clash'
        : slots.length > 0
          ? 'planned'
          : leave
            ? 'leave'
            : 'free'
    ];
  const line = {
    numberOfLines: 1,
    maxFontSizeMultiplier: 1,
    style: { color: look.text, maxWidth: '100%' },
  } as const;

  return (
    <View style={[styles.cell, isDesk && styles.wideCell, { backgroundColor: look.fill }]}>
      <Text kind="caption" {...line}>
        {isDesk ? format.shortDay(day) : format.weekday(day)}
      </Text>
      {slots.map(({ projectId, project, startsAt, endsAt }) => (
        <View key={[projectId, startsAt, endsAt].join()} style={styles.slot}>
          <Text kind="tag" {...line}>
            {isDesk ? format.span(startsAt, endsAt) : format.time(startsAt)}
          </Text>
          {isDesk && (
            <Text kind="caption" {...line}>
              {project}
            </Text>
          )}
        </View>
      ))}
      {slots.length === 0 && (
        <Text kind="tag" {...line}>
          {leave ? t('schedule.away') : '–'}
        </Text>
      )}
    </View>
  );
}

/** A person's load, over the days of their week. */
export function WeekRow({
  person,
  days,
  onPress,
}: {
  person: PersonWeek;
  days: Day[];
  onPress: () => void;
}) {
  const t = useT();
  const format = useFormat();
  const isDesk = useIsDesk();
  const projects = [...new Set(person.slots.map(({ project }) => project))];
  return (
    <StripRow
      onPress={onPress}
      title={person.name}
      badge={person.hasClash && <Badge tone="bad" label={t('schedule.clash.label')} />}
      detail={
        person.days > 0
          ? [
              t('schedule.days', { count: person.days }),
              format.duration(person.load),
              !isDesk && projects.join(', '),
            ]
          : t('clock.unscheduled')
      }
    >
      <Inline gap={isDesk ? 0.5 : 0.25} style={styles.week}>
        {days.map((day) => (
          <DayCell key={day} person={person} day={day} />
        ))}
      </Inline>
    </StripRow>
  );
}

const styles = StyleSheet.create({
  week: { alignItems: 'stretch' },
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: theme.space(0.5),
    borderRadius: theme.radius.small,
    borderWidth: 1,
    borderColor: theme.colors.divider,
  },
  wideCell: { paddingHorizontal: theme.space(0.5) },
  slot: { alignSelf: 'stretch', alignItems: 'center' },
});
