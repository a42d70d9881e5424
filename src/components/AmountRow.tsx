import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fill, Inline, Text, Touch } from '@/components/kit';
import { type Color, theme } from '@/theme';

interface Props {
  title: string;
  amount: string;
  color?: Color;
  isVoid?: boolean;
  /** Parts are joined with a dot, and empty ones left out. */
  detail: (string | false | null | undefined)[];
  badge?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

/** A row about money. The amount moves under a title that would leave it no room. */
export function AmountRow({
  title,
  amount,
  color,
  isVoid,
  detail,
  badge,
  onPress,
  children,
}: Props) {
  const Frame = onPress ? Touch : View;
  return (
    <Frame onPress={onPress} style={styles.row}>
      <Inline style={styles.titleLine}>
        <Text kind="strong" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Text kind="strong" color={isVoid ? 'hint' : color} style={isVoid && styles.struck}>
          {amount}
        </Text>
      </Inline>
      <Inline>
        <Fill>
          <Text kind="hint" numberOfLines={3}>
            {detail.filter(Boolean).join(' · ')}
          </Text>
        </Fill>
        {badge}
      </Inline>
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { gap: theme.space(0.5), paddingVertical: theme.space(1.5) },
  titleLine: { flexWrap: 'wrap', alignItems: 'flex-start', rowGap: 0 },
  title: { flexGrow: 1, flexBasis: 130 },
  struck: { textDecorationLine: 'line-through' },
});
