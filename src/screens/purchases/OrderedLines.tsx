import { AmountRow } from '@/components/AmountRow';
import { List, Text } from '@/components/kit';
import { useMay } from '@/context/MemberProvider';
import { useOpen } from '@/hooks/navigation';
import type { Purchase } from '@/hooks/purchases';
import { useT } from '@/locales';
import { costOf, rupiahText } from '@domain/amounts';
import { quantityText, STOCK_PERMISSIONS } from '@domain/stock';

/** Until it is ordered, each line says what is in stock. Once received, it says what fell short. */
export function OrderedLines({ purchase: { lines, status } }: { purchase: Purchase }) {
  const t = useT();
  const open = useOpen();
  const seesStock = useMay(...STOCK_PERMISSIONS);
  const isUndecided = status === 'draft' || status === 'submitted';

  return (
    <List title={t('purchases.products')}>
      {lines.map(({ product, qty: ordered, receivedQty, unitCost, onHand }) => {
        const qty = receivedQty ?? ordered;
        return (
          <AmountRow
            key={product.id}
            title={product.name}
            amount={rupiahText(costOf(qty, unitCost))}
            detail={[`${quantityText(qty, product.unit)} × ${rupiahText(unitCost)}`]}
            onPress={seesStock ? () => open('product', { productId: product.id }) : undefined}
          >
            {qty !== ordered && (
              <Text kind="tag" color="warning">
                {t('purchases.ofOrdered', { qty: quantityText(ordered, product.unit) })}
              </Text>
            )}
            {isUndecided && onHand !== null && (
              <Text kind="caption">
                {t('purchases.inStock', { qty: quantityText(onHand, product.unit) })}
              </Text>
            )}
          </AmountRow>
        );
      })}
    </List>
  );
}
