import { Card, Divider, Empty, Fact, Loaded, Screen, Text } from '@/components/kit';
import { EarningsFacts, PayDays } from '@/components/pay';
import { type MyPay, useMyPay } from '@/hooks/pay';
import { useT } from '@/locales';
import { rupiahText } from '@domain/amounts';

export function Breakdown({ earned }: Pick<MyPay, 'earned'>) {
  const t = useT();
  return (
    <>
      <Card gap={1.5}>
        <EarningsFacts statement={earned} />
        <Divider />
        <Fact total label={t('payroll.total')} value={rupiahText(earned.base)} />
        <Text kind="caption">{t('pay.beforeDeductions')}</Text>
      </Card>
      <PayDays opensShifts days={earned.days} />
    </>
  );
}

export function PayDaysScreen() {
  const t = useT();
  const query = useMyPay();
  return (
    <Screen title={t('pay.earned')} query={query}>
      <Loaded query={query}>
        {({ earned }) =>
          earned.days.length > 0 ? (
            <Breakdown earned={earned} />
          ) : (
            <Empty icon="calendar-outline" title={rupiahText(0)} text={t('pay.nothingYet')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
