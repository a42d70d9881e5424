import { AmountRow } from '@/components/AmountRow';
import { Card, Fact } from '@/components/kit';
import { StatusList, useStatusFilter } from '@/components/StatusList';
import { useMay } from '@/context/MemberProvider';
import { useOpen } from '@/hooks/navigation';
import { usePurchases } from '@/hooks/purchases';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { rupiahText } from '@domain/amounts';
import type { PurchaseStatus } from '@domain/purchases';
import { PurchaseBadge } from './PurchaseBadge';
import { PurchaseScreen } from './PurchaseScreen';

/** Those that need somebody come first. */
const STATUSES = ['ordered', 'submitted', 'draft', 'rejected', 'received', 'cancelled'] as const;

export function PurchasesScreen() {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const mayBuy = useMay('purchases');
  const filter = useStatusFilter<PurchaseStatus>();
  const { firstPage, ...list } = usePurchases(filter.search, filter.status);

  return (
    <StatusList
      {...list}
      title={t('purchases.title')}
      filter={filter}
      searchLabel={t('purchases.search')}
      statuses={STATUSES.map((value) => ({ value, label: t(`purchases.status.${value}`) }))}
      totals={
        firstPage && (
          <Card gap={0.5}>
            <Fact label={t('purchases.onOrder')} value={rupiahText(firstPage.onOrder)} />
            {firstPage.waiting > 0 && (
              <Fact label={t('purchases.waiting')} value={rupiahText(firstPage.waiting)} />
            )}
          </Card>
        )
      }
      row={({ supplier, total, number, date, status }, onPress) => (
        <AmountRow
          title={supplier}
          amount={rupiahText(total)}
          isVoid={status === 'cancelled'}
          detail={[number, format.date(date)]}
          badge={<PurchaseBadge status={status} />}
          onPress={onPress}
        />
      )}
      beside={(id) => <PurchaseScreen key={id} purchaseId={id} isBeside />}
      onOpen={(purchaseId) => open('purchase', { purchaseId })}
      empty={{ icon: 'cart-outline', title: t('purchases.empty'), text: t('purchases.emptyHelp') }}
      add={mayBuy ? { label: t('purchases.add'), onPress: () => open('newPurchase') } : undefined}
    />
  );
}
