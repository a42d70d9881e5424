import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  ConfirmSheet,
  Fact,
  Fill,
  IconButton,
  Inline,
  Notice,
  Sheet,
  Stack,
  Text,
  toast,
} from '@/components/kit';
import { useOpen } from '@/hooks/navigation';
import { type PayrollDraft, useDraftActions } from '@/hooks/payroll';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { rupiahText } from '@domain/amounts';
import { isObstacle } from '@domain/payroll';
import { Refusal } from '@domain/refusal';
import { ConcernRow, concernsIn } from './Attention';
import { totalsOf } from './PeriodTotals';

interface Props {
  periodId: string;
  draft: PayrollDraft;
  /** Reads the draft again, so that the sheet shows what changed. */
  onRefused: () => Promise<unknown>;
}

function FinalizeSheet({ periodId, draft, onRefused, onClose }: Props & { onClose: () => void }) {
  const t = useT();
  const format = useFormat();
  const actions = useDraftActions(periodId);
  const { people, deduction, net } = totalsOf(draft.lines);
  const concerns = concernsIn(draft.lines);
  const obstacles = concerns.filter(isObstacle);
  const isEarly = draft.to > draft.today;

  if (isEarly || obstacles.length > 0) {
    return (
      <Sheet title={t('payroll.finalize.notYet')} onClose={onClose}>
        <Text>
          {isEarly
            ? t('payroll.finalize.early', { day: format.longDay(draft.to) })
            : t('payroll.finalize.settleFirst')}
        </Text>
        <View>
          {obstacles.map((concern) => (
            <ConcernRow key={concern} concern={concern} lines={draft.lines} />
          ))}
        </View>
        <Button look="outline" label={t('payroll.finalize.backToDraft')} onPress={onClose} />
      </Sheet>
    );
  }

  async function finalize() {
    try {
      await actions.finalize(draft.fingerprint);
      toast(t('payroll.finalize.done'));
    } catch (error) {
      if (error instanceof Refusal) await onRefused();
      throw error;
    }
  }

  return (
    <ConfirmSheet
      title={t('payroll.finalize.title', { period: format.period(draft) })}
      text={t('payroll.finalize.help')}
      action={{ look: 'primary', label: t('payroll.finalize.confirm'), onPress: finalize }}
      onClose={onClose}
    >
      <Stack gap={1}>
        <Fact label={t('payroll.finalize.payslips')} value={String(people)} />
        {deduction > 0 && (
          <Fact label={t('payroll.finalize.repaid')} value={rupiahText(deduction)} />
        )}
        <Fact total label={t('payroll.finalize.cashOut')} value={rupiahText(net)} />
      </Stack>
      {draft.to === draft.today && (
        <Notice
          tone="warning"
          title={t('payroll.finalize.today')}
          text={t('payroll.finalize.todayHelp')}
        />
      )}
      {concerns.includes('overHalf') && <ConcernRow concern="overHalf" lines={draft.lines} />}
    </ConfirmSheet>
  );
}

export function DraftFooter(props: Props) {
  const t = useT();
  const open = useOpen();
  const [isAsking, setAsking] = useState(false);
  const adjust = {
    icon: 'add',
    label: t('payroll.adjust.add'),
    onPress: () => open('payAdjustment', { periodId: props.periodId }),
  } as const;
  if (props.draft.lines.length === 0) return <Button look="outline" {...adjust} />;

  return (
    <Inline gap={1}>
      <Fill>
        <Button
          icon="lock-closed-outline"
          label={t('payroll.finalize.action')}
          onPress={() => setAsking(true)}
        />
      </Fill>
      <IconButton size={56} {...adjust} />
      {isAsking && <FinalizeSheet {...props} onClose={() => setAsking(false)} />}
    </Inline>
  );
}
