import { type ComponentProps, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { theme } from '@/theme';
import { Inline } from './layout';

export interface InputProps extends ComponentProps<typeof TextInput> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
  round?: boolean;
}

export function Input({ leading, trailing, invalid, round, style, ...props }: InputProps) {
  const [focused, setFocused] = useState(false);
  return (
    <Inline
      gap={1}
      style={[
        inputStyles.box,
        round && (props.multiline ? { borderRadius: theme.radius.card } : inputStyles.round),
        focused && inputStyles.focused,
        invalid && inputStyles.invalid,
      ]}
    >
      {leading}
      <TextInput
        placeholderTextColor={theme.colors.hint}
        maxFontSizeMultiplier={1.6}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={() => setFocused(false)}
        style={[inputStyles.text, !trailing && inputStyles.padded, style]}
      />
      {trailing}
    </Inline>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    paddingLeft: theme.space(2),
    borderRadius: theme.radius.field,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.field,
  },
  round: { borderRadius: theme.radius.pill },
  focused: { borderColor: theme.colors.primary, boxShadow: `0 0 0 1px ${theme.colors.primary}` },
  invalid: { borderColor: theme.colors.bad },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.target,
    paddingVertical: theme.space(1.5),
    fontFamily: theme.fonts.regular,
    fontSize: theme.type.body.fontSize,
    color: theme.colors.heading,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  padded: { paddingRight: theme.space(2) },
});
