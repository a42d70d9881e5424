import { List, Row, Stack } from '@/components/kit';
import { useMember } from '@/context/MemberProvider';
import { useOpen } from '@/hooks/navigation';
import type { MyPay } from '@/hooks/pay';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { BookRow } from '@/screens/advances/BookRow';
import { StandingFacts } from '@/screens/advances/StandingFacts';
import { dailyText, overtimeText } from '@/screens/members/wage-text';
import { theme } from '@/theme';
import { PayslipRow } from './PayslipRow';

/** What the pay is worked out from. */
export function BasisList({ wage }: Pick<MyPay, 'wage'>) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  return (
    <List>
      <Row
        icon="cash-outline"
        title={wage ? dailyText(t, wage) : t('pay.noWage')}
        detail={
          wage
            ? `${overtimeText(t, wage)}\n${t('members.wages.since', { date: format.date(wage.from) })}`
            : t('pay.noWageHelp')
        }
      />
      <Row
        icon="time-outline"
        title={t('shifts.history.title')}
        onPress={() => open('payShifts')}
      />
    </List>
  );
}

export function LatestAdvances({ standing, advances }: Pick<MyPay, 'standing' | 'advances'>) {
  const t = useT();
  const open = useOpen();
  const memberId = useMember().id;
  if (advances.length === 0) return null;

  return (
    <List
      title={t('advances.title')}
      link={{ label: t('common.seeAll'), onPress: () => open('advanceBook', { memberId }) }}
    >
      <Stack gap={1} style={{ paddingVertical: theme.space(1.5) }}>
        <StandingFacts total standing={standing} />
      </Stack>
      {advances.map((entry) => (
        <BookRow key={entry.id} entry={entry} />
      ))}
    </List>
  );
}

export function LatestPayslips({ payslips }: Pick<MyPay, 'payslips'>) {
  const t = useT();
  const open = useOpen();
  if (payslips.length === 0) {
    return (
      <List>
        <Row icon="receipt-outline" title={t('pay.noPayslips')} detail={t('pay.noPayslipsHelp')} />
      </List>
    );
  }

  return (
    <List
      title={t('pay.payslips')}
      link={{ label: t('common.seeAll'), onPress: () => open('myPayslips') }}
    >
      {payslips.map((payslip) => (
        <PayslipRow key={payslip.id} payslip={payslip} />
      ))}
    </List>
  );
}
