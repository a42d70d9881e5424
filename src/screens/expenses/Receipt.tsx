import { Gallery, PickButtons } from '@/components/attachments';
import { Card, Notice, Text } from '@/components/kit';
import { useMember } from '@/context/MemberProvider';
import { type ShownExpense, useReceipts } from '@/hooks/expenses';
import { useT } from '@/locales';

/** Its owner can add one that is missing at any time, also after the approval. */
export function Receipt({ expense }: { expense: ShownExpense }) {
  const t = useT();
  const { files, add } = useReceipts(expense);
  const isMine = useMember().id === expense.by.id;
  const isAwaited = expense.receipts > files.length;

  return (
    <Card gap={1.5}>
      <Text kind="strong" role="heading" aria-level={2}>
        {t(files.length > 0 || isAwaited ? 'expenses.receipt' : 'expenses.noReceipt')}
      </Text>
      <Gallery large files={files} />
      {isAwaited &&
        (expense.files ? (
          <Notice
            tone="warning"
            title={t('expenses.receiptComing')}
            text={t('expenses.receiptComingHelp')}
          />
        ) : (
          <Text kind="hint">{t('expenses.receiptOffline')}</Text>
        ))}
      {isMine && files.length === 0 && expense.status !== 'voided' && (
        <PickButtons sources={['camera', 'gallery']} onPick={(picking) => picking.then(add)} />
      )}
    </Card>
  );
}
