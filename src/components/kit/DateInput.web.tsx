import { View } from 'react-native';
import { theme } from '@/theme';
import type { DateInputProps } from './DateInput';
import { inputStyles } from './Input';

export function DateInput({ mode, label, value, invalid, onChange }: DateInputProps) {
  return (
    <View style={[inputStyles.box, invalid && inputStyles.invalid]}>
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={(event) => onChange(event.target.value)}
        style={{
          height: theme.target,
          minWidth: 0,
          marginRight: theme.space(1.5),
          border: 0,
          background: 'none',
          fontFamily: theme.fonts.regular,
          fontSize: theme.type.body.fontSize,
          color: theme.colors.heading,
        }}
      />
    </View>
  );
}
