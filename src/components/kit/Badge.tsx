import { theme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Inline } from './layout';
import { Text } from './Text';

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  const { text, fill } = theme.tones[tone];
  return (
    <Inline
      gap={0.5}
      style={{
        backgroundColor: fill,
        borderRadius: theme.radius.pill,
        paddingHorizontal: 10,
        paddingVertical: 5,
      }}
    >
      {icon && <Icon name={icon} size={16} color={text} />}
      <Text kind="tag" numberOfLines={1} maxFontSizeMultiplier={1.2} style={{ color: text }}>
        {label}
      </Text>
    </Inline>
  );
}
