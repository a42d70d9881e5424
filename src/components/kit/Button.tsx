import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { describeError, useT } from '@/locales';
import { theme } from '@/theme';
import { discStyle, Icon, type IconName } from './Icon';
import { Text } from './Text';
import { toast } from './Toasts';
import { Touch } from './Touch';

const { colors } = theme;

const LOOKS = {
  primary: { fill: colors.primary, line: colors.primary, text: colors.onPrimary },
  accent: { fill: colors.accent, line: colors.accent, text: colors.heading },
  outline: { fill: 'transparent', line: colors.outline, text: colors.heading },
  danger: { fill: 'transparent', line: colors.bad, text: colors.bad },
  plain: { fill: 'transparent', line: 'transparent', text: colors.heading },
};

/** While the action runs it cannot be started again, and if it fails the user is told. */
function usePress(action: () => unknown) {
  const t = useT();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  function press() {
    if (running.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    result
      .catch((error) => toast(describeError(t, error), 'error'))
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }
  return { busy, press };
}

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({ label, onPress, look = 'primary', icon, compact, ...state }: ButtonProps) {
  const { fill, line, text } = LOOKS[look];
  const action = usePress(onPress);
  const busy = state.busy || action.busy;
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      disabled={state.disabled || busy}
      onPress={action.press}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: fill, borderColor: line },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        icon && <Icon name={icon} size={20} color={text} />
      )}
      <Text kind={compact ? 'label' : 'strong'} center style={{ color: text }}>
        {label}
      </Text>
    </Touch>
  );
}

type IconButtonProps = Omit<ButtonProps, 'compact'> & { icon: IconName; size?: number };

export function IconButton({
  label,
  icon,
  onPress,
  look = 'outline',
  size = theme.target,
  disabled,
}: IconButtonProps) {
  const { fill, line, text } = LOOKS[look];
  const { busy, press } = usePress(onPress);
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={press}
      style={[discStyle(size, fill), { borderWidth: 1, borderColor: line }]}
    >
      {busy ? <ActivityIndicator aria-hidden color={text} /> : <Icon name={icon} color={text} />}
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space(1),
    paddingHorizontal: theme.space(3),
    paddingVertical: theme.space(1),
    borderRadius: theme.radius.card,
    borderWidth: 1,
  },
  compact: { minHeight: theme.target, paddingHorizontal: theme.space(2) },
});
