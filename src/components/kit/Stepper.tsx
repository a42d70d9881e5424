import { StyleSheet } from 'react-native';
import { useT } from '@/locales';
import { theme } from '@/theme';
import { IconButton } from './Button';
import { Inline } from './layout';
import { Text } from './Text';

interface Props {
  label: string;
  onStep: (direction: -1 | 1) => void;
  atEnd?: boolean;
}

export function Stepper({ label, onStep, atEnd }: Props) {
  const t = useT();
  return (
    <Inline gap={0} style={styles.stepper}>
      <IconButton
        look="plain"
        icon="chevron-back"
        label={t('common.previous')}
        onPress={() => onStep(-1)}
      />
      <Text kind="strong" center aria-live="polite">
        {label}
      </Text>
      <IconButton
        look="plain"
        icon="chevron-forward"
        label={t('common.next')}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  stepper: {
    justifyContent: 'space-between',
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.pill,
  },
});
