import { StyleSheet, View } from 'react-native';
import { theme } from '@/theme';
import { Text } from './Text';

export function Figures({ figures }: { figures: { label: string; value: string | number }[] }) {
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value }, index) => (
        <View key={label} accessible style={[styles.figure, index > 0 && styles.divided]}>
          <Text kind="heading" center maxFontSizeMultiplier={1.2} style={styles.value}>
            {value}
          </Text>
          <Text kind="caption" center>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  figure: { flexGrow: 1, flexShrink: 1, minWidth: '20%', paddingHorizontal: theme.space(0.5) },
  divided: { borderLeftWidth: 1, borderLeftColor: theme.colors.divider },
  value: { fontFamily: theme.fonts.semibold },
});
