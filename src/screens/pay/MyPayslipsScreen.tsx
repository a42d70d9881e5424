import { useState } from 'react';
import { Card, Chip, Chips, Fact, ListScreen } from '@/components/kit';
import { useMyPayslips } from '@/hooks/pay';
import { useT } from '@/locales';
import { rupiahText } from '@domain/amounts';
import { PayslipRow } from './PayslipRow';

export function MyPayslipsScreen() {
  const t = useT();
  const [earlier, setEarlier] = useState<number>();
  const years = useMyPayslips().data?.years ?? [];
  const query = useMyPayslips(earlier);
  const year = earlier ?? years[0];
  const payslips = query.data?.items ?? [];
  const paid = payslips.reduce((sum, { net }) => sum + net, 0);

  return (
    <ListScreen
      title={t('pay.payslips')}
      query={query}
      toolbar={
        years.length > 1 && (
          <Chips>
            {years.map((each) => (
              <Chip
                key={each}
                label={String(each)}
                chosen={each === year}
                onPress={() => setEarlier(each === years[0] ? undefined : each)}
              />
            ))}
          </Chips>
        )
      }
      header={
        year !== undefined && (
          <Card>
            <Fact total label={t('pay.paidIn', { year })} value={rupiahText(paid)} />
          </Card>
        )
      }
      items={payslips}
      row={(payslip) => <PayslipRow payslip={payslip} />}
      empty={{ icon: 'receipt-outline', title: t('pay.noPayslips'), text: t('pay.noPayslipsHelp') }}
    />
  );
}
