import type { ReactNode } from 'react';
import { Card, Divider } from '@/components/kit';
import { EarningsFacts, SumRow } from '@/components/pay/SumRow';
import type { Pay } from '@/hooks/payroll';
import { useT } from '@/locales';
import { Headline } from './Headline';
import { adjustmentLine, deductionLine } from './sum-lines';

interface Props {
  pay: Pay;
  note?: string;
  adjustmentAction?: (adjustment: Pay['adjustments'][number]) => ReactNode;
  deductionAction?: ReactNode;
}

/** The net pay, and the lines that add up to it. */
export function PaySum({ pay, note, adjustmentAction, deductionAction }: Props) {
  const t = useT();
  const deduction = deductionLine(t, pay);
  const hasLines = pay.days.length + pay.adjustments.length > 0;
  return (
    <Card feature gap={1.5}>
      <Headline label={t('payroll.net')} amount={pay.net} note={note} />
      {hasLines && <Divider />}
      <EarningsFacts statement={pay} />
      {pay.adjustments.map((adjustment) => (
        <SumRow
          key={adjustment.id}
          {...adjustmentLine(t, adjustment)}
          action={adjustmentAction?.(adjustment)}
        />
      ))}
      {hasLines && deduction && <SumRow {...deduction} action={deductionAction} />}
    </Card>
  );
}
