import { Row } from '@/components/kit';
import { useOpen } from '@/hooks/navigation';
import type { ListedPayslip } from '@/hooks/pay';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { rupiahText } from '@domain/amounts';

export function PayslipRow({ payslip }: { payslip: ListedPayslip }) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  return (
    <Row
      title={rupiahText(payslip.net)}
      detail={[format.period(payslip), t('payroll.days', { count: payslip.daysPresent })]}
      onPress={() => open('payslip', { payslipId: payslip.id })}
    />
  );
}
