import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Fact, Inline, Text } from '@/components/kit';
import { useT } from '@/locales';
import { rupiahText } from '@domain/amounts';
import type { PayStatement } from '@domain/pay-statement';
import { earningsLines, type SumLine } from './pay-text';

/** One line of a sum, with its working underneath. */
export function SumRow({ label, detail, amount, action }: SumLine & { action?: ReactNode }) {
  return (
    <View>
      <Fact label={label} value={rupiahText(amount)} />
      <Inline gap={1} style={{ justifyContent: 'space-between' }}>
        {detail && <Text kind="hint">{detail}</Text>}
        {action}
      </Inline>
    </View>
  );
}

/** Daily wages and overtime, as lines for a card. */
export function EarningsFacts({ statement }: { statement: PayStatement }) {
  return earningsLines(useT(), statement).map((line) => <SumRow key={line.detail} {...line} />);
}
