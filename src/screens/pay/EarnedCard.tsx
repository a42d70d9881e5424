import type { ReactNode } from 'react';
import { BigAmount, Card, Notice, Stack, Text } from '@/components/kit';
import { useActiveShift } from '@/hooks/clock';
import { useOpen } from '@/hooks/navigation';
import { useUnsent } from '@/hooks/outbox';
import type { MyPay } from '@/hooks/pay';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import type { PayDay } from '@domain/pay-statement';

/** Work that the figure leaves out for now, so that nobody takes it for lost. */
function Uncounted({ days }: { days: PayDay[] }) {
  const t = useT();
  const open = useOpen();
  const isOnShift = useActiveShift() !== null;
  const hasUnsent = useUnsent().some(({ kind }) => kind === 'clockOut');
  return (
    <>
      {hasUnsent && (
        <Notice tone="warning" text={t('pay.uncounted.unsent')} onPress={() => open('outbox')} />
      )}
      {days.some(({ dailyWage }) => dailyWage === null) && (
        <Notice tone="warning" text={t('pay.uncounted.noWage')} />
      )}
      {days.some(({ pendingOvertimeSeconds }) => pendingOvertimeSeconds > 0) && (
        <Notice tone="warning" text={t('pay.uncounted.overtime')} />
      )}
      {isOnShift && <Notice tone="good" text={t('pay.uncounted.active')} />}
    </>
  );
}

export function EarnedCard({ earned, children }: Pick<MyPay, 'earned'> & { children: ReactNode }) {
  const t = useT();
  const format = useFormat();
  const [first] = earned.days;
  return (
    <>
      <Card feature dark>
        <Stack accessible gap={0.25}>
          <Text kind="label" color="onPrimary">
            {t('pay.earned')}
          </Text>
          <BigAmount amount={earned.base} color="onPrimary" />
          <Text kind="hint" color="border">
            {first
              ? t('pay.since', {
                  days: t('payroll.days', { count: earned.days.length }),
                  date: format.date(first.date),
                })
              : t(earned.from ? 'pay.nothingSincePayday' : 'pay.nothingYet')}
          </Text>
        </Stack>
        {children}
      </Card>
      <Uncounted days={earned.days} />
    </>
  );
}
