import { type ReactNode, useState } from 'react';
import { Button, Card, ConfirmSheet, Notice } from '@/components/kit';
import { useMemberActions } from '@/hooks/members';
import { useOpen } from '@/hooks/navigation';
import { type DraftLine, useDraftActions } from '@/hooks/payroll';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { rupiahText } from '@domain/amounts';
import type { Concern } from '@domain/payroll';
import type { Day } from '@domain/time';
import { toneOf } from './Attention';

function ConcernCard({ concern, children }: { concern: Concern; children?: ReactNode }) {
  const t = useT();
  const notice = (
    <Notice
      tone={toneOf(concern)}
      title={t(`payroll.concerns.${concern}`)}
      text={t(`payroll.concernHelp.${concern}`)}
    />
  );
  if (!children) return notice;
  return (
    <Card gap={1}>
      {notice}
      {children}
    </Card>
  );
}

function MissingWage({ line: { memberId, name }, from }: { line: DraftLine; from: Day }) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const { setWage } = useMemberActions(memberId);
  const [isAsking, setAsking] = useState(false);
  return (
    <ConcernCard concern="noWage">
      <Button
        compact
        label={t('payroll.setWage')}
        onPress={() => open('wage', { memberId, from })}
      />
      <Button compact look="plain" label={t('payroll.unwaged')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={`${t('payroll.unwaged')}?`}
          text={t('payroll.unwagedHelp', { name, date: format.date(from) })}
          action={{
            label: t('payroll.confirmUnwaged'),
            onPress: () => setWage({ from, daily: 0, overtimeHourly: 0 }),
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </ConcernCard>
  );
}

/** What is amiss with a line's money, each with the way to settle it. */
export function PayConcerns({ periodId, line }: { periodId: string; line: DraftLine }) {
  const t = useT();
  const { limitDeduction } = useDraftActions(periodId);
  const { memberId, concerns, halfPay } = line;
  const unpriced = line.days.find(({ dailyWage }) => dailyWage === null);
  const cut = concerns.find((concern) => concern === 'negative' || concern === 'overHalf');

  return (
    <>
      {unpriced && <MissingWage line={line} from={unpriced.date} />}
      {cut && (
        <ConcernCard concern={cut}>
          {concerns.includes('overHalf') && (
            <Button
              compact
              label={t('payroll.deduction.lowerTo', { amount: rupiahText(halfPay) })}
              onPress={() => limitDeduction({ memberId, amount: halfPay })}
            />
          )}
        </ConcernCard>
      )}
    </>
  );
}
