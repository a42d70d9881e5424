import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from './layout';

/** Two short fields on one line, or one under the other where they would not fit. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  return (
    <Inline style={styles.pair}>
      <View style={styles.field}>{first}</View>
      <View style={styles.field}>{second}</View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start', flexWrap: 'wrap' },
  field: { flexGrow: 1, flexBasis: 140 },
});
