import { View } from 'react-native';
import { type Color, theme } from '@/theme';
import { discStyle } from './Icon';
import { Text } from './Text';

export function Logo({ size = 28, color = 'primary' }: { size?: number; color?: Color }) {
  return (
    <View role="img" aria-label="Regu" style={{ flexDirection: 'row', alignItems: 'flex-end' }}>
      <Text
        kind="title"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size, lineHeight: size * 1.3, letterSpacing: -size / 28 }}
      >
        regu
      </Text>
      <View
        style={[
          discStyle(size * 0.32, theme.colors.accent),
          { marginLeft: size / 12, marginBottom: size * 0.3 },
        ]}
      />
    </View>
  );
}
