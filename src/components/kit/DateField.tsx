import type { FieldValues } from 'react-hook-form';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { IconButton } from './Button';
import { DateInput, type DateInputProps } from './DateInput';
import { type FieldProps, Labelled, useField } from './form';
import { Fill, Inline } from './layout';

type Props<Values extends FieldValues> = FieldProps<Values> & {
  mode?: DateInputProps['mode'];
  optional?: boolean;
};

export function DateField<Values extends FieldValues>({
  label,
  hint,
  mode = 'date',
  optional,
  ...field
}: Props<Values>) {
  const t = useT();
  const format = useFormat();
  const { value, onChange, problem } = useField(field);
  return (
    <Labelled label={label} hint={hint} problem={problem}>
      <Inline gap={0}>
        <Fill>
          <DateInput
            mode={mode}
            label={label}
            value={value}
            text={value ? format[mode === 'date' ? 'date' : 'clock'](value) : t('common.choose')}
            invalid={Boolean(problem)}
            onChange={onChange}
          />
        </Fill>
        {optional && value !== '' && (
          <IconButton
            look="plain"
            icon="close"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        )}
      </Inline>
    </Labelled>
  );
}
