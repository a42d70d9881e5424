import { useState } from 'react';
import { Button, Card, Notice, Row } from '@/components/kit';
import { ReasonSheet } from '@/components/ReasonSheet';
import { useOpen } from '@/hooks/navigation';
import { type DraftLine, useDraftActions } from '@/hooks/payroll';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { rupiahText } from '@domain/amounts';

interface Props {
  periodId: string;
  memberId: string;
  day: DraftLine['lateDays'][number];
}

/** Hours that reached the server after their payroll, to be paid in this one or dismissed. */
export function LateDayCard({ periodId, memberId, day: { date, worth, shifts } }: Props) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const { dismissLateDay } = useDraftActions(periodId);
  const [isDismissing, setDismissing] = useState(false);

  const times = shifts.map(({ clockInAt, clockOutAt, paidUntil }) => {
    if (clockOutAt === null) return t('payroll.late.noEnd', { time: format.time(clockInAt) });
    if (paidUntil === null) return format.span(clockInAt, clockOutAt);
    return t('payroll.late.otherEnd', {
      end: format.dateTime(clockOutAt),
      paid: format.span(clockInAt, paidUntil),
    });
  });

  return (
    <Card gap={1} style={{ paddingTop: theme.space(0.5) }}>
      <Row title={format.longDay(date)} detail={times.join('\n')} />
      <Notice
        tone="warning"
        title={t('payroll.concerns.late')}
        text={
          worth === null
            ? t('payroll.late.noWage')
            : t('payroll.late.worth', { amount: rupiahText(worth) })
        }
      />
      <Button
        compact
        label={t('payroll.late.pay')}
        onPress={() =>
          open('payAdjustment', { periodId, memberId, lateDay: date, amount: String(worth ?? 0) })
        }
      />
      <Button
        compact
        look="plain"
        label={t('shifts.review.dismiss')}
        onPress={() => setDismissing(true)}
      />
      {isDismissing && (
        <ReasonSheet
          title={t('payroll.late.dismissTitle')}
          text={t('payroll.late.dismissHelp')}
          label={t('payroll.late.confirmDismiss')}
          onConfirm={(reason) => dismissLateDay({ memberId, day: date, reason })}
          onClose={() => setDismissing(false)}
        />
      )}
    </Card>
  );
}
