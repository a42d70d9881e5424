import { StyleSheet, View } from 'react-native';
import { type Color, theme } from '@/theme';
import { rupiahText } from '@domain/amounts';
import { Inline } from './layout';
import { Text } from './Text';

/** A label with its value at the far end of the line. */
export function Fact({
  label,
  value,
  total,
  color,
}: {
  label: string;
  value: string;
  total?: boolean;
  color?: Color;
}) {
  return (
    <Inline accessible style={styles.fact}>
      <Text kind={total ? 'strong' : 'body'}>{label}</Text>
      <Text kind={total ? 'heading' : 'strong'} color={color} style={styles.value}>
        {value}
      </Text>
    </Inline>
  );
}

/** The one amount that matters on a screen. A long one is set smaller, to stay on one line. */
export function BigAmount({ amount, color }: { amount: number; color?: Color }) {
  const text = rupiahText(amount);
  return (
    <Text kind={text.length > 14 ? 'title' : 'figure'} color={color} maxFontSizeMultiplier={1.1}>
      {text}
    </Text>
  );
}

/** A share from 0 to 1. Say it in words beside it too. */
export function Bar({ share, color = 'primary' }: { share: number; color?: Color }) {
  return (
    <View aria-hidden style={styles.bar}>
      <View
        style={[
          styles.bar,
          {
            width: `${Math.min(1, Math.max(0, share || 0)) * 100}%`,
            backgroundColor: theme.colors[color],
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexWrap: 'wrap', rowGap: 0 },
  value: { flexGrow: 1, textAlign: 'right' },
  bar: { height: 6, borderRadius: 3, backgroundColor: theme.colors.divider },
});
