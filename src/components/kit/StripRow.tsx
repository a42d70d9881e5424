import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '@/theme';
import { useIsDesk } from './layout';
import { Row } from './Row';
import { Touch } from './Touch';

type Props = ComponentProps<typeof Row> & { onPress: () => void; children: ReactNode };

/** A row with a picture of what it says: under it on a phone, and beside it at a desk. */
export function StripRow({ onPress, children, ...row }: Props) {
  const isDesk = useIsDesk();
  return (
    <Touch onPress={onPress} style={isDesk && styles.line}>
      <View style={isDesk && styles.words}>
        <Row {...row} />
      </View>
      <View aria-hidden style={isDesk ? styles.beside : styles.under}>
        {children}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: theme.space(2) },
  words: { width: '23%' },
  beside: { flex: 1, paddingVertical: theme.space(1) },
  under: { paddingBottom: theme.space(1.5) },
});
