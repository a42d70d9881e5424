import { useState } from 'react';
import { DecisionControl } from '@/components/DecisionControl';
import { Button, toast } from '@/components/kit';
import { ReasonSheet } from '@/components/ReasonSheet';
import { CancelRequestButton } from '@/components/RequestParts';
import { type Advance, useCancelAdvance, useVoidAdvance } from '@/hooks/advances';
import { describeError, useT } from '@/locales';
import { rupiahText } from '@domain/amounts';
import { Refusal } from '@domain/refusal';

export function AdvanceActions({ advance, refresh }: { advance: Advance; refresh: () => unknown }) {
  const t = useT();
  const { id, amount } = advance;
  const cancel = useCancelAdvance();
  const sendVoid = useVoidAdvance(id);
  const [isVoiding, setVoiding] = useState(false);

  /** A refusal means that a decision or a payroll came first. */
  function catchUp(error: unknown) {
    if (!(error instanceof Refusal)) throw error;
    toast(describeError(t, error), 'error');
    refresh();
  }

  return (
    <>
      {advance.status === 'requested' && (
        <DecisionControl kind="advance" id={id} amount={amount} right={advance.decisionRight} />
      )}
      {advance.mayCancel && (
        <CancelRequestButton
          label={t('advances.cancel')}
          title={t('advances.cancelTitle')}
          text={t('advances.cancelHelp')}
          confirmLabel={t('advances.confirmCancel')}
          onConfirm={() => cancel(id).catch(catchUp)}
        />
      )}
      {advance.mayVoid && (
        <Button compact look="danger" label={t('advances.void')} onPress={() => setVoiding(true)} />
      )}
      {isVoiding && (
        <ReasonSheet
          title={t('advances.voidTitle')}
          text={t('advances.voidHelp', { amount: rupiahText(amount) })}
          label={t('advances.confirmVoid')}
          onConfirm={(reason) => sendVoid(reason).catch(catchUp)}
          onClose={() => setVoiding(false)}
        />
      )}
    </>
  );
}
