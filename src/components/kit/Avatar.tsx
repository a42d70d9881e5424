import { View } from 'react-native';
import { theme } from '@/theme';
import { discStyle } from './Icon';
import { Text } from './Text';

export function initialsOf(name: string) {
  const [first = '', ...others] = name.trim().split(/\s+/);
  return [first, others.at(-1) ?? '']
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

export function Avatar({
  name,
  solid,
  size = 40,
}: {
  name: string;
  solid?: boolean;
  size?: number;
}) {
  return (
    <View aria-hidden style={discStyle(size, solid ? theme.colors.primary : theme.colors.divider)}>
      <Text
        kind={size > 48 ? 'heading' : 'label'}
        color={solid ? 'onPrimary' : 'heading'}
        allowFontScaling={false}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}
