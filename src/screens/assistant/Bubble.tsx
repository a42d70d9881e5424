import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/kit';
import { theme } from '@/theme';

export function Bubble({ own, children }: { own?: boolean; children: ReactNode }) {
  return (
    <Card gap={0.5} style={[styles.bubble, own ? styles.own : styles.reply]}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '88%', paddingVertical: theme.space(1.25) },
  reply: { alignSelf: 'flex-start', borderTopLeftRadius: theme.radius.small },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: theme.radius.small,
    borderColor: theme.colors.primary,
    backgroundColor: theme.colors.primary,
  },
});
