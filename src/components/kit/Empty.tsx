import { StyleSheet } from 'react-native';
import { theme } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';

export interface EmptyProps {
  icon: IconName;
  title: string;
  text?: string;
  action?: ButtonProps;
}

export function Empty({ icon, title, text, action }: EmptyProps) {
  return (
    <Stack style={styles.empty}>
      <IconDisc name={icon} size={56} />
      <Stack gap={0.5}>
        <Text kind="heading" center role="heading" aria-level={2}>
          {title}
        </Text>
        {text && (
          <Text kind="hint" center>
            {text}
          </Text>
        )}
      </Stack>
      {action && <Button look="outline" compact {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.space(2),
    paddingVertical: theme.space(3),
  },
});
