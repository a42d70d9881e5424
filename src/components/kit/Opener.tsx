import { StyleSheet } from 'react-native';
import { theme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { inputStyles } from './Input';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  label: string;
  text: string;
  icon: IconName;
  isBlank: boolean;
  invalid: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens whatever picks its value. */
export function Opener({ label, text, icon, isBlank, invalid, onPress }: Props) {
  return (
    <Touch
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[inputStyles.box, styles.opener, invalid && inputStyles.invalid]}
    >
      <Text color={isBlank ? 'hint' : 'heading'} numberOfLines={2}>
        {text}
      </Text>
      <Icon name={icon} size={20} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  opener: {
    minHeight: theme.target + 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.space(1),
    paddingRight: theme.space(1.5),
    paddingVertical: theme.space(0.5),
  },
});
