import { StyleSheet, View } from 'react-native';
import { Figures, Inline, Sheet, Text, Touch, useIsDesk } from '@/components/kit';
import type { PersonMonth } from '@/hooks/attendance';
import { useOpen } from '@/hooks/navigation';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { weekdayOf } from '@domain/schedule';
import { type Day, daysIn, type Period, weekOf } from '@domain/time';
import { legendOf } from './recap-sheets';
import { markOf, STATUS_TONES } from './status';

const UNMARKED = { fill: 'transparent', text: theme.colors.hint };

function useMarks(person: PersonMonth, days: Day[]) {
  const t = useT();
  return days.map((day, index) => {
    const status = person.days.get(index + 1)?.status ?? 'off';
    const mark = markOf(status);
    const colors = mark ? theme.tones[STATUS_TONES[mark]] : UNMARKED;
    return { day, status, letter: mark ? t(`attendance.marks.${mark}`) : ' ', ...colors };
  });
}

/** A person's month at a glance. The totals beside it say the same in words. */
export function MonthStrip({ person, days }: { person: PersonMonth; days: Day[] }) {
  const isDesk = useIsDesk();
  return (
    <Inline gap={0.25}>
      {useMarks(person, days).map(({ day, status, letter, fill, text }, index) =>
        isDesk ? (
          <View key={day} style={[styles.mark, { backgroundColor: fill }]}>
            <Text kind="caption">{index + 1}</Text>
            <Text kind="tag" style={{ color: text }}>
              {letter}
            </Text>
          </View>
        ) : (
          <View
            key={day}
            style={[
              styles.tick,
              markOf(status) && {
                backgroundColor:
                  status === 'late'
                    ? theme.colors.accent
                    : status === 'leave'
                      ? theme.colors.outline
                      : text,
              },
            ]}
          />
        ),
      )}
    </Inline>
  );
}

interface SheetProps {
  person: PersonMonth;
  month: Period;
  onClose: () => void;
}

/** A person's month as a calendar, whose days open their attendance. */
export function MonthSheet({ person, month, onClose }: SheetProps) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const today = useToday();
  const marks = useMarks(person, daysIn(month));

  return (
    <Sheet title={person.name} onClose={onClose}>
      <Figures
        figures={[
          { label: t('shifts.history.days'), value: person.present },
          { label: t('attendance.hours'), value: format.duration(person.worked) },
          { label: t('clock.overtime'), value: format.duration(person.overtime) },
        ]}
      />
      <View style={styles.calendar}>
        {daysIn(weekOf(month.from)).map((day) => (
          <Text key={day} kind="caption" center style={styles.cell}>
            {format.weekday(day)}
          </Text>
        ))}
        <View style={{ width: `${(weekdayOf(month.from) - 1) * CELL_PERCENT}%` }} />
        {marks.map(({ day, status, letter, fill, text }, index) => (
          <Touch
            key={day}
            aria-label={`${format.shortDay(day)}: ${t(`attendance.status.${status}`)}`}
            disabled={day > today}
            style={[styles.cell, styles.day]}
            onPress={() => {
              onClose();
              open('memberDay', { memberId: person.id, day });
            }}
          >
            <View style={[styles.mark, { backgroundColor: fill }]}>
              <Text kind="label" style={{ color: text }}>
                {index + 1}
              </Text>
              <Text kind="tag" style={{ color: text }}>
                {letter}
              </Text>
            </View>
          </Touch>
        ))}
      </View>
      <Text kind="caption">{legendOf(t)}</Text>
    </Sheet>
  );
}

const CELL_PERCENT = 14.28;

const styles = StyleSheet.create({
  tick: { flex: 1, height: 12, borderRadius: 3, backgroundColor: theme.colors.divider },
  mark: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
    borderRadius: theme.radius.small,
  },
  calendar: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -theme.space(1.5) },
  cell: { width: `${CELL_PERCENT}%`, padding: 2 },
  day: { minHeight: theme.target },
});
