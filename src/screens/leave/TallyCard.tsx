import { Card, Figures, Text } from '@/components/kit';
import type { LeaveTally } from '@/hooks/leave';
import { useLanguage, useT } from '@/locales';
import { LEAVE_KINDS, LEAVE_NAMES } from '@domain/leave';

export function TallyCard({ tally }: { tally: LeaveTally }) {
  const t = useT();
  const language = useLanguage();
  return (
    <Card gap={1.5}>
      <Text kind="strong" role="heading" aria-level={2}>
        {t('leave.tally', { year: tally.year })}
      </Text>
      <Figures
        figures={LEAVE_KINDS.map((kind) => ({
          label: LEAVE_NAMES[kind][language],
          value: tally.days[kind],
        }))}
      />
    </Card>
  );
}
