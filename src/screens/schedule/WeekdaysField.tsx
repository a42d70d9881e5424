import { StyleSheet } from 'react-native';
import { Inline, Text, Touch } from '@/components/kit';
import { type Form, Labelled, useField } from '@/components/kit/form';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { type Plan, weekdayOf } from '@domain/schedule';
import { daysIn, weekOf } from '@domain/time';

export function WeekdaysField({ form }: { form: Form<Plan> }) {
  const t = useT();
  const format = useFormat();
  const { value, onChange, problem } = useField({ form, name: 'weekdays' });
  const chosen = value as number[];

  return (
    <Labelled label={t('schedule.weekdays')} problem={problem}>
      <Inline gap={0.25}>
        {daysIn(weekOf(useToday())).map((day) => {
          const weekday = weekdayOf(day);
          const isChosen = chosen.includes(weekday);
          return (
            <Touch
              key={day}
              role="checkbox"
              aria-checked={isChosen}
              onPress={() =>
                onChange(
                  isChosen ? chosen.filter((each) => each !== weekday) : [...chosen, weekday],
                )
              }
              style={[styles.day, isChosen && styles.chosen]}
            >
              <Text kind="tag" color={isChosen ? 'onPrimary' : 'body'} maxFontSizeMultiplier={1.2}>
                {format.weekday(day)}
              </Text>
            </Touch>
          );
        })}
      </Inline>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: theme.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.field,
    borderWidth: 1,
    borderColor: theme.colors.outline,
  },
  chosen: { backgroundColor: theme.colors.primary, borderColor: theme.colors.primary },
});
