import type { FieldValues } from 'react-hook-form';
import { Chip, Inline } from '@/components/kit';
import { type FieldProps, Labelled, useField } from '@/components/kit/form';
import { useToday } from '@/hooks/time';
import { useFormat } from '@/locales/format';
import { daysIn, weekOf } from '@domain/time';

/** Its value is a list of ISO weekdays, Monday being 1. */
export function WeekdaysField<Values extends FieldValues>({
  label,
  hint,
  ...field
}: FieldProps<Values>) {
  const format = useFormat();
  const week = daysIn(weekOf(useToday()));
  const { value, onChange, problem } = useField(field);
  const chosen: number[] = value;
  const toggle = (weekday: number) =>
    onChange(
      chosen.includes(weekday)
        ? chosen.filter((each) => each !== weekday)
        : [...chosen, weekday].sort(),
    );

  return (
    <Labelled label={label} hint={hint} problem={problem}>
      <Inline gap={1} role="group" aria-label={label} style={{ flexWrap: 'wrap', rowGap: 0 }}>
        {week.map((day, index) => (
          <Chip
            key={day}
            label={format.weekday(day)}
            chosen={chosen.includes(index + 1)}
            onPress={() => toggle(index + 1)}
          />
        ))}
      </Inline>
    </Labelled>
  );
}
