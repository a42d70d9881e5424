import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { theme } from '@/theme';
import { Fill } from './layout';

/** A list screen, with another screen beside it if there is one. */
export function Panes({ beside, children }: { beside: ReactNode; children: ReactNode }) {
  return (
    <Fill style={styles.panes}>
      <Fill style={Boolean(beside) && styles.list}>{children}</Fill>
      {beside}
    </Fill>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  list: { maxWidth: theme.widths.form, borderRightWidth: 1, borderRightColor: theme.colors.border },
});
