import { useState } from 'react';
import {
  Button,
  ConfirmSheet,
  Fill,
  Inline,
  Notice,
  Sheet,
  SubmitButton,
  TextField,
  toast,
  useForm,
} from '@/components/kit';
import { useDecide } from '@/hooks/approvals';
import { describeError, useT } from '@/locales';
import { rupiahText } from '@domain/amounts';
import {
  type ApprovalKind,
  type DecisionRight,
  rejectionForm,
  type Verdict,
} from '@domain/approvals/decision';
import { Refusal } from '@domain/refusal';

function RejectionSheet({
  onReject,
  onClose,
}: {
  onReject: (reason: string) => Promise<void>;
  onClose: () => void;
}) {
  const t = useT();
  const form = useForm(rejectionForm, { reason: '' }, ({ reason }) =>
    onReject(reason).then(onClose),
  );
  return (
    <Sheet title={t('approvals.rejectTitle')} onClose={onClose}>
      <TextField
        form={form}
        name="reason"
        kind="note"
        label={t('approvals.reason')}
        hint={t('approvals.reasonHelp')}
      />
      <SubmitButton form={form} look="danger" label={t('approvals.confirmReject')} />
    </Sheet>
  );
}

interface Props {
  kind: ApprovalKind;
  id: string;
  /** As `private.decision_right` gives it. */
  right: DecisionRight;
  /** Approving money asks first. */
  amount?: number | null;
  compact?: boolean;
}

/** Approve and Reject for a pending request, or why the member may not decide it. */
export function DecisionControl({ kind, id, right, amount, compact }: Props) {
  const t = useT();
  const send = useDecide(kind, id, amount);
  const [asking, setAsking] = useState<'approve' | 'reject'>();
  const stopAsking = () => setAsking(undefined);

  // A question about one amount never turns into a question about another.
  const [askedAmount, setAskedAmount] = useState(amount);
  if (amount !== askedAmount) {
    setAskedAmount(amount);
    stopAsking();
  }

  async function decide(verdict: Verdict) {
    try {
      await send(verdict);
      toast(t(verdict.approve ? 'approvals.approved' : 'approvals.rejected'));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // A refusal takes this control off the screen, and a message in its sheet would go with it.
      toast(describeError(t, error), 'error');
    }
  }
  const approve = () => decide({ approve: true });

  if (right === 'none') return null;
  if (right === 'ownRequest') return <Notice text={t('approvals.refusals.own_request')} />;
  if (right === 'aboveThreshold') return <Notice text={t('approvals.refusals.above_threshold')} />;

  return (
    <>
      <Inline gap={1}>
        <Fill>
          <Button
            compact={compact}
            look="outline"
            label={t('approvals.reject')}
            onPress={() => setAsking('reject')}
          />
        </Fill>
        <Fill>
          <Button
            compact={compact}
            label={t('approvals.approve')}
            onPress={amount ? () => setAsking('approve') : approve}
          />
        </Fill>
      </Inline>
      {asking === 'approve' && (
        <ConfirmSheet
          title={t('approvals.approveTitle', { amount: rupiahText(amount ?? 0) })}
          text={t('approvals.approveHelp')}
          action={{ look: 'primary', label: t('approvals.confirmApprove'), onPress: approve }}
          onClose={stopAsking}
        />
      )}
      {asking === 'reject' && (
        <RejectionSheet
          onReject={(reason) => decide({ approve: false, reason })}
          onClose={stopAsking}
        />
      )}
    </>
  );
}
