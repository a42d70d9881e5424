import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '@/theme';
import type { DateInputProps } from './DateInput';
import { inputStyles } from './Input';
import { Text } from './Text';

/** A browser may write the month first, so the app's own wording covers it except while typing. */
export function DateInput({ mode, label, value, text, invalid, onChange }: DateInputProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[inputStyles.box, focused && inputStyles.focused, invalid && inputStyles.invalid]}>
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          height: theme.target,
          minWidth: 0,
          marginRight: theme.space(0.5),
          border: 0,
          outline: 0,
          background: 'none',
          fontFamily: theme.fonts.regular,
          fontSize: theme.type.body.fontSize,
          color: focused ? theme.colors.heading : 'transparent',
        }}
      />
      {!focused && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.cover]}>
          <Text color={value ? 'heading' : 'hint'} numberOfLines={1}>
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'center', paddingLeft: theme.space(2), pointerEvents: 'none' },
});
