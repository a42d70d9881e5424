import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { theme } from '@/theme';

const STROKE = 12;

/** Fills up to a `progress` of 1, then goes round again in the accent colour. */
export function Ring({
  progress,
  size,
  children,
}: {
  progress: number;
  size: number;
  children: ReactNode;
}) {
  const radius = (size - STROKE) / 2;
  const around = 2 * Math.PI * radius;
  const arc = (share: number, stroke: string) =>
    share > 0 && (
      <Circle
        cx={size / 2}
        cy={size / 2}
        r={radius}
        fill="none"
        stroke={stroke}
        strokeWidth={STROKE}
        strokeLinecap="round"
        strokeDasharray={`${Math.min(share, 1) * around} ${around}`}
      />
    );

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.arcs}>
        <Svg width={size} height={size}>
          {arc(1, theme.colors.divider)}
          {arc(progress, theme.colors.primary)}
          {arc(progress - 1, theme.colors.accent)}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
