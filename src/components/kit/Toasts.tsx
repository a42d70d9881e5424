import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { theme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Inline } from './layout';
import { Text } from './Text';

export const toast = (message: string, type: 'success' | 'error' = 'success') =>
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 6000 : 3000 });

function Message({ text, icon }: { text?: string; icon: IconName }) {
  if (!text) return null;
  return (
    <Inline role="alert" style={styles.toast}>
      <Icon name={icon} color={theme.colors.accent} />
      <Text kind="label" color="onPrimary">
        {text}
      </Text>
    </Inline>
  );
}

const config: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <Message text={text1} icon="checkmark-circle" />,
  error: ({ text1, isVisible }) => isVisible && <Message text={text1} icon="alert-circle" />,
};

export function Toasts() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + theme.space(9)} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: theme.widths.form,
    marginHorizontal: theme.space(2),
    paddingHorizontal: theme.space(2),
    paddingVertical: theme.space(1.5),
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.primary,
  },
});
