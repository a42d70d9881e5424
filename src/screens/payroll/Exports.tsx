import { Bar, Button, Fill, IconButton, Inline, Text } from '@/components/kit';
import { useMember } from '@/context/MemberProvider';
import { sharePdf } from '@/device/pdf';
import { shareWorkbook } from '@/device/workbook';
import { type PayrollPeriod, useAllPayslips } from '@/hooks/payroll';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { payslipPaper } from './payslip-paper';
import { recapSheets } from './recap-sheets';

export function Exports({ periodId, period }: { periodId: string; period: PayrollPeriod }) {
  const t = useT();
  const format = useFormat();
  const { company } = useMember();
  const { load, loaded } = useAllPayslips(periodId);
  const dates = format.period(period);
  const all = period.lines.length;

  const sharePayslips = async () =>
    sharePdf(`${t('payroll.finalize.payslips')} ${dates}`, payslipPaper(await load(), t, format));
  const shareRecap = async () =>
    shareWorkbook(
      `${t('payroll.recap')} ${dates}`,
      recapSheets(await load(), `${company.name} · ${dates}`, t),
    );

  return (
    <>
      {loaded !== undefined && loaded > 0 && (
        <>
          <Text kind="caption" center aria-live="polite">
            {t('payroll.gathering', { loaded, all })}
          </Text>
          <Bar share={loaded / all} />
        </>
      )}
      <Inline gap={1}>
        <Fill>
          <Button icon="print-outline" label={t('payroll.allPayslips')} onPress={sharePayslips} />
        </Fill>
        <IconButton
          size={56}
          icon="download-outline"
          label={t('common.export')}
          onPress={shareRecap}
        />
      </Inline>
    </>
  );
}
