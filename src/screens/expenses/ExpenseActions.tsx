import { DecisionControl } from '@/components/DecisionControl';
import { Button, toast } from '@/components/kit';
import { ReasonButton } from '@/components/ReasonButton';
import { CancelRequestButton } from '@/components/RequestParts';
import {
  type ShownExpense,
  useDeleteExpense,
  useMayChangeExpense,
  useSetExpenseStatus,
  useVoidExpense,
} from '@/hooks/expenses';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { rupiahText } from '@domain/amounts';

/** For an expense that waits for a decision, or one that the member may change. */
export function NextStep({ expense }: { expense: ShownExpense }) {
  const t = useT();
  const open = useOpen();
  const setStatus = useSetExpenseStatus(expense);
  const mayChange = useMayChangeExpense(expense);
  const { id, status, amount, unsent, decisionRight = 'none' } = expense;

  if (status === 'rejected' || unsent?.refusal) {
    return (
      <Button label={t('expenses.mend')} onPress={() => open('editExpense', { expenseId: id })} />
    );
  }
  if (status === 'draft') {
    const submit = () => setStatus('submitted').then(() => toast(t('expenses.saved.submitted')));
    return <Button icon="paper-plane-outline" label={t('expenses.submit')} onPress={submit} />;
  }
  if (unsent || (mayChange && decisionRight !== 'granted')) return null;
  return <DecisionControl kind="expense" id={id} amount={amount} right={decisionRight} />;
}

/** How it is undone, which depends on how far it has come. */
export function WayBack({ expense, onDeleted }: { expense: ShownExpense; onDeleted?: () => void }) {
  const t = useT();
  const setStatus = useSetExpenseStatus(expense);
  const remove = useDeleteExpense();
  const sendVoid = useVoidExpense(expense.id);
  const mayChange = useMayChangeExpense(expense);

  if (expense.status === 'approved' && expense.decisionRight === 'granted') {
    return (
      <ReasonButton
        label={t('expenses.void')}
        title={t('expenses.voidTitle')}
        text={t('expenses.voidHelp', { amount: rupiahText(expense.amount) })}
        confirmLabel={t('expenses.confirmVoid')}
        onConfirm={sendVoid}
      />
    );
  }
  if (!mayChange) return null;
  if (expense.status === 'submitted') {
    const withdraw = () => setStatus('draft').then(() => toast(t('expenses.withdrawn')));
    return <Button compact look="outline" label={t('expenses.withdraw')} onPress={withdraw} />;
  }
  return (
    <CancelRequestButton
      label={t('expenses.delete')}
      title={t('expenses.deleteTitle')}
      text={t('expenses.deleteHelp')}
      confirmLabel={t('attachments.confirmDelete')}
      onConfirm={() => remove(expense).then(onDeleted)}
    />
  );
}
