import { DecisionControl } from '@/components/DecisionControl';
import { Button, toast } from '@/components/kit';
import { ReasonButton } from '@/components/ReasonButton';
import { CancelRequestButton } from '@/components/RequestParts';
import { useOpen } from '@/hooks/navigation';
import {
  type Purchase,
  useCancelPurchase,
  useDeletePurchase,
  useSavePurchase,
  useUnreceivePurchase,
} from '@/hooks/purchases';
import { useT } from '@/locales';
import { savedWords } from './saved-words';

export function NextStep({ purchase }: { purchase: Purchase }) {
  const t = useT();
  const open = useOpen();
  const { id: purchaseId, status, total, decisionRight } = purchase;
  const save = useSavePurchase(purchaseId);

  async function order() {
    const saved = await save({ ...purchase, isDraft: false });
    toast(t(savedWords(saved.status)));
  }

  switch (status) {
    case 'draft':
      return (
        <Button
          label={t(purchase.needsAdmin ? 'purchases.submit' : 'purchases.order')}
          onPress={order}
        />
      );
    case 'submitted':
      return (
        <DecisionControl
          kind="purchase"
          id={purchaseId}
          amount={total}
          right={purchase.needsAdmin ? 'aboveThreshold' : decisionRight}
        />
      );
    case 'rejected':
      return (
        <Button label={t('expenses.mend')} onPress={() => open('editPurchase', { purchaseId })} />
      );
    case 'ordered':
      return (
        <Button
          icon="cube-outline"
          label={t('purchases.receive')}
          onPress={() => open('receivePurchase', { purchaseId })}
        />
      );
    default:
      return (
        <Button
          look="outline"
          icon="repeat-outline"
          label={t('purchases.again')}
          onPress={() => open('repeatPurchase', { purchaseId })}
        />
      );
  }
}

/** How it is undone, which depends on how far it has come. */
export function WayBack({ purchase, onDeleted }: { purchase: Purchase; onDeleted?: () => void }) {
  const t = useT();
  const { id, status } = purchase;
  const remove = useDeletePurchase();
  const undo = { cancel: useCancelPurchase(id), unreceive: useUnreceivePurchase(id) };

  if (status === 'cancelled') return null;
  const way = status === 'draft' ? 'delete' : status === 'received' ? 'unreceive' : 'cancel';
  const words = {
    label: t(`purchases.${way}.label`),
    title: t(`purchases.${way}.title`),
    text: t(`purchases.${way}.help`),
    confirmLabel: t(`purchases.${way}.confirm`),
  };
  return way === 'delete' ? (
    <CancelRequestButton {...words} onConfirm={() => remove(id).then(onDeleted)} />
  ) : (
    <ReasonButton key={way} {...words} onConfirm={undo[way]} />
  );
}
