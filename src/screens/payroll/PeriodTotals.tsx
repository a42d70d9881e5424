import { Badge, Card, Divider, Fact, Figures, Stack } from '@/components/kit';
import type { PayrollLine, PayrollPeriod } from '@/hooks/payroll';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { rupiahText } from '@domain/amounts';
import { Headline } from './Headline';

export function totalsOf(lines: PayrollLine[]) {
  const sum = (part: 'base' | 'adjustments' | 'deduction' | 'net') =>
    lines.reduce((total, line) => total + line[part], 0);
  return {
    people: lines.filter(({ getsPayslip }) => getsPayslip).length,
    base: sum('base'),
    adjustments: sum('adjustments'),
    deduction: sum('deduction'),
    net: sum('net'),
  };
}

export function PeriodTotals({ period, isWide }: { period: PayrollPeriod; isWide: boolean }) {
  const t = useT();
  const format = useFormat();
  const { people, base, adjustments, deduction, net } = totalsOf(period.lines);
  const isFinal = period.status === 'finalized';
  const parts = [
    { label: t('payroll.base'), value: rupiahText(base) },
    { label: t('payroll.adjustments'), value: rupiahText(adjustments) },
    { label: t('payroll.deduction.title'), value: rupiahText(-deduction) },
  ];

  return (
    <Card feature gap={1.5}>
      <Headline
        label={t('payroll.netFor', { people: t('payroll.people', { count: people }) })}
        amount={net}
        badge={isFinal && <Badge tone="good" label={t('payroll.finalized')} />}
        note={
          isFinal &&
          t('payroll.finalizedBy', {
            time: format.dateTime(period.finalizedAt),
            name: period.finalizedBy,
          })
        }
      />
      <Divider />
      {isWide ? (
        <Figures figures={parts} />
      ) : (
        <Stack gap={0.5}>
          {parts.map((part) => (
            <Fact key={part.label} {...part} />
          ))}
        </Stack>
      )}
    </Card>
  );
}
