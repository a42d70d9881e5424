import { Button, Columns, Loaded, Screen, useIsDesk } from '@/components/kit';
import { UnsentBadge } from '@/components/UnsentBadge';
import { useMember } from '@/context/MemberProvider';
import { useOpen } from '@/hooks/navigation';
import { useMyPay } from '@/hooks/pay';
import { useT } from '@/locales';
import { useNewAdvanceButton } from '@/screens/advances/NewAdvanceButton';
import { EarnedCard } from './EarnedCard';
import { Breakdown } from './PayDaysScreen';
import { BasisList, LatestAdvances, LatestPayslips } from './PayLists';

export function MyPayScreen() {
  const t = useT();
  const open = useOpen();
  const isDesk = useIsDesk();
  const query = useMyPay();
  const requestAdvance = useNewAdvanceButton(useMember().id);

  return (
    <Screen
      title={t('pay.title')}
      width="columns"
      actions={<UnsentBadge />}
      query={query}
      footer={!isDesk && requestAdvance}
    >
      <Loaded query={query}>
        {({ earned, wage, standing, advances, payslips }) => (
          <Columns
            side={
              <>
                {isDesk && requestAdvance}
                <BasisList wage={wage} />
                <LatestAdvances standing={standing} advances={advances} />
                <LatestPayslips payslips={payslips} />
              </>
            }
          >
            <EarnedCard earned={earned}>
              {!isDesk && earned.days.length > 0 && (
                <Button
                  compact
                  look="accent"
                  icon="calendar-outline"
                  label={t('pay.seeDays')}
                  onPress={() => open('payDays')}
                />
              )}
            </EarnedCard>
            {isDesk && earned.days.length > 0 && <Breakdown earned={earned} />}
          </Columns>
        )}
      </Loaded>
    </Screen>
  );
}
