import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { theme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Inline, useIsDesk } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';

interface ChipProps {
  label: string;
  /** Without it the chip is a plain button. */
  chosen?: boolean;
  onPress: () => void;
  icon?: IconName;
}

export function Chip({ label, chosen, onPress, icon }: ChipProps) {
  const color = chosen ? 'onPrimary' : 'body';
  return (
    <Touch
      role={chosen === undefined ? 'button' : 'checkbox'}
      aria-checked={chosen}
      onPress={onPress}
      style={styles.target}
    >
      <Inline gap={0.5} style={[styles.chip, chosen && styles.chosen]}>
        <Text kind="label" color={color} numberOfLines={1}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} color={theme.colors[color]} />}
      </Inline>
    </Touch>
  );
}

/** Scrolls horizontally on a phone. On a wide screen it wraps, since a mouse cannot swipe. */
export function Chips({ children }: { children: ReactNode }) {
  if (useIsDesk())
    return (
      <Inline gap={1} style={styles.wrapped}>
        {children}
      </Inline>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -theme.space(2) },
  chips: { gap: theme.space(1), paddingHorizontal: theme.space(2) },
  wrapped: { flexWrap: 'wrap', rowGap: 0 },
  target: { minHeight: theme.target, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    minWidth: theme.target,
    maxWidth: 240,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.colors.outline,
  },
  chosen: { backgroundColor: theme.colors.primary, borderColor: theme.colors.primary },
});
