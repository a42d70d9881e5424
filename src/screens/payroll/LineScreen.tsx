import { useState } from 'react';
import { Button, ConfirmSheet, IconButton, Notice } from '@/components/kit';
import { useOpen } from '@/hooks/navigation';
import {
  type DraftLine,
  useDraftActions,
  useMayChangePayOf,
  usePayrollLine,
} from '@/hooks/payroll';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { rupiahText } from '@domain/amounts';
import { DeductionSheet } from './DeductionSheet';
import { LateDayCard } from './LateDayCard';
import { PayConcerns } from './PayConcerns';
import { PayslipScreen } from './PayslipScreen';
import { PaySum } from './PaySum';
import { ShiftsToCheck, UnsettledShifts } from './ShiftConcerns';
import { StatementScreen } from './StatementScreen';

function LineBody({ periodId, line }: { periodId: string; line: DraftLine }) {
  const t = useT();
  const mayChange = useMayChangePayOf()(line.memberId);
  const { removeAdjustment } = useDraftActions(periodId);
  const [removing, setRemoving] = useState<DraftLine['adjustments'][number]>();
  const [isLimiting, setLimiting] = useState(false);

  return (
    <>
      <UnsettledShifts line={line} />
      {mayChange ? (
        <>
          <PayConcerns periodId={periodId} line={line} />
          {line.lateDays.map((day) => (
            <LateDayCard key={day.date} periodId={periodId} memberId={line.memberId} day={day} />
          ))}
        </>
      ) : (
        <Notice text={t('payroll.ownLine')} />
      )}
      <PaySum
        pay={line}
        adjustmentAction={(adjustment) =>
          mayChange && (
            <IconButton
              look="plain"
              icon="trash-outline"
              label={t('payroll.adjust.remove', { amount: rupiahText(adjustment.amount) })}
              onPress={() => setRemoving(adjustment)}
            />
          )
        }
        deductionAction={
          mayChange && (
            <IconButton
              look="plain"
              icon="create-outline"
              label={t('payroll.deduction.change')}
              onPress={() => setLimiting(true)}
            />
          )
        }
      />
      <ShiftsToCheck line={line} />
      {removing && (
        <ConfirmSheet
          title={`${t('payroll.adjust.remove', { amount: rupiahText(removing.amount) })}?`}
          text={removing.reason}
          action={{ label: t('common.delete'), onPress: () => removeAdjustment(removing.id) }}
          onClose={() => setRemoving(undefined)}
        />
      )}
      {isLimiting && (
        <DeductionSheet periodId={periodId} line={line} onClose={() => setLimiting(false)} />
      )}
    </>
  );
}

/** One person's line in a draft, with what needs settling first. */
export function LineScreen({ periodId, memberId }: { periodId: string; memberId: string }) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const mayChange = useMayChangePayOf()(memberId);
  const query = usePayrollLine(periodId, memberId);
  const { data } = query;
  if (data?.status === 'finalized' && data.payslipId)
    return <PayslipScreen payslipId={data.payslipId} />;

  const line = data?.status === 'draft' ? data : undefined;
  return (
    <StatementScreen
      title={line?.name ?? t('payroll.title')}
      subtitle={line && `${t('payroll.draft')} · ${format.period(line)}`}
      query={query}
      pay={line}
      footer={
        line &&
        mayChange && (
          <Button
            look="outline"
            icon="add"
            label={t('payroll.adjust.add')}
            onPress={() => open('payAdjustment', { periodId, memberId })}
          />
        )
      }
    >
      {line ? (
        <LineBody periodId={periodId} line={line} />
      ) : (
        <Notice text={t('payroll.noPayslip')} />
      )}
    </StatementScreen>
  );
}
