import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { theme, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 22, color = theme.colors.hint }: IconProps) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

interface DiscProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ name, tone, size = 40 }: DiscProps) {
  const { fill, text } = tone
    ? theme.tones[tone]
    : { fill: theme.colors.primary, text: theme.colors.onPrimary };
  return (
    <View style={discStyle(size, fill)}>
      <Icon name={name} size={size / 2} color={text} />
    </View>
  );
}

export const discStyle = (size: number, backgroundColor: string) =>
  ({
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor,
    alignItems: 'center',
    justifyContent: 'center',
  }) as const;
