import { StyleSheet, View } from 'react-native';
import { Inline, Text } from '@/components/kit';
import { theme } from '@/theme';
import { metresPerPixel } from './scene';

const LONGEST_PX = 80;

export function Scale({ zoom }: { zoom: number }) {
  const longest = metresPerPixel(zoom) * LONGEST_PX;
  const power = 10 ** Math.floor(Math.log10(longest));
  const metres = [5 * power, 2 * power].find((round) => round <= longest) ?? power;
  return (
    <Inline aria-hidden gap={0.75} style={styles.scale}>
      <View style={[styles.bar, { width: metres / metresPerPixel(zoom) }]} />
      <Text kind="caption" color="body" allowFontScaling={false}>
        {metres < 1000 ? `${metres} m` : `${metres / 1000} km`}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  // At the top, as the system maps keep their maker's mark at the bottom.
  scale: {
    position: 'absolute',
    top: theme.space(1.5),
    left: theme.space(2),
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: theme.colors.hint },
});
