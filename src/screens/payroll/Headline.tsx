import type { ReactNode } from 'react';
import { BigAmount, Inline, Stack, Text } from '@/components/kit';

interface Props {
  label: string;
  amount: number;
  badge?: ReactNode;
  note?: string | false;
}

/** A card's one figure that matters. */
export function Headline({ label, amount, badge, note }: Props) {
  return (
    <Stack accessible gap={0.25}>
      <Inline gap={1} style={{ justifyContent: 'space-between' }}>
        <Text kind="hint">{label}</Text>
        {badge}
      </Inline>
      <BigAmount amount={amount} color={amount < 0 ? 'bad' : undefined} />
      {note && <Text kind="caption">{note}</Text>}
    </Stack>
  );
}
