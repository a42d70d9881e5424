import { StyleSheet } from 'react-native';
import { theme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Fill, Inline } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  warning: 'warning-outline',
  bad: 'alert-circle-outline',
};

interface Props {
  tone?: Tone;
  title?: string;
  text: string;
  onPress?: () => void;
}

export function Notice({ tone = 'neutral', title, text, onPress }: Props) {
  const { text: color, fill } = theme.tones[tone];
  const notice = (
    <Inline
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: fill }]}
    >
      <Icon name={ICONS[tone]} color={color} />
      <Fill>
        {title && (
          <Text kind="label" style={{ color }}>
            {title}
          </Text>
        )}
        <Text kind="hint" style={{ color }}>
          {text}
        </Text>
      </Fill>
      {onPress && <Icon name="chevron-forward" size={20} color={color} />}
    </Inline>
  );
  return onPress ? <Touch onPress={onPress}>{notice}</Touch> : notice;
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: theme.radius.card,
    paddingHorizontal: theme.space(2),
    paddingVertical: theme.space(1.5),
  },
});
