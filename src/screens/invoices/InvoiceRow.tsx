import { AmountRow } from '@/components/AmountRow';
import { Bar, Text } from '@/components/kit';
import type { InvoiceSummary } from '@/hooks/invoices';
import { useT } from '@/locales';
import { rupiahText } from '@domain/amounts';
import { remainingOn } from '@domain/invoices';
import { useDueText } from './due-text';
import { InvoiceBadge } from './InvoiceBadge';

export function InvoiceRow({ invoice, onPress }: { invoice: InvoiceSummary; onPress: () => void }) {
  const t = useT();
  const { party, number, total, paid, status } = invoice;
  const remaining = remainingOn(invoice);
  const unbrokenDueText = useDueText(invoice).replaceAll(' ', '\u00a0');
  return (
    <AmountRow
      title={party}
      amount={rupiahText(total)}
      isVoid={status === 'void'}
      detail={[number, unbrokenDueText]}
      badge={<InvoiceBadge status={status} />}
      onPress={onPress}
    >
      {paid > 0 && remaining > 0 && (
        <>
          <Bar share={paid / total} />
          <Text kind="caption">
            {t('invoices.paidAndLeft', { paid: rupiahText(paid), left: rupiahText(remaining) })}
          </Text>
        </>
      )}
    </AmountRow>
  );
}
