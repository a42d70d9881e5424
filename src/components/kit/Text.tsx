import { Text as NativeText, type TextProps } from 'react-native';
import { type Color, theme } from '@/theme';

interface Props extends TextProps {
  kind?: keyof typeof theme.type;
  color?: Color;
  center?: boolean;
}

export function Text({ kind = 'body', color, center, style, ...props }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...props}
      style={[
        theme.type[kind],
        { fontVariant: ['tabular-nums'], flexShrink: 1 },
        color && { color: theme.colors[color] },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
