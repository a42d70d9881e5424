import { Button } from '@/components/kit';
import { useMember } from '@/context/MemberProvider';
import { sharePdf } from '@/device/pdf';
import { usePayslip } from '@/hooks/payroll';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { payslipPaper } from './payslip-paper';
import { PaySum } from './PaySum';
import { StatementScreen } from './StatementScreen';

/** The worker sees exactly what payroll does. */
export function PayslipScreen({ payslipId }: { payslipId: string }) {
  const t = useT();
  const format = useFormat();
  const me = useMember();
  const query = usePayslip(payslipId);
  const slip = query.data;
  const dates = slip && format.period(slip);
  const isAnothers = slip && slip.memberId !== me.id;

  return (
    <StatementScreen
      title={isAnothers ? slip.name : t('payroll.payslip')}
      subtitle={isAnothers ? `${t('payroll.payslip')} · ${dates}` : dates}
      query={query}
      pay={slip}
      footer={
        slip && (
          <Button
            icon="print-outline"
            label={t('payroll.savePdf')}
            onPress={() =>
              sharePdf(
                `${t('payroll.payslip')} ${slip.name} ${dates}`,
                payslipPaper([slip], t, format),
              )
            }
          />
        )
      }
    >
      {slip && (
        <PaySum
          pay={slip}
          note={t('payroll.finalizedBy', {
            time: format.dateTime(slip.finalizedAt),
            name: slip.finalizedBy,
          })}
        />
      )}
    </StatementScreen>
  );
}
