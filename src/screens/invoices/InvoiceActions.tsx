import { Button, Fill, IconButton, Inline } from '@/components/kit';
import { sharePdf } from '@/device/pdf';
import type { Invoice } from '@/hooks/invoices';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { remainingOn } from '@domain/invoices';
import { invoicePage } from './invoice-page';

export function InvoiceActions({ invoice, onPay }: { invoice: Invoice; onPay: () => void }) {
  const t = useT();
  const format = useFormat();
  const share = {
    icon: 'share-outline',
    label: t('invoices.sharePdf'),
    onPress: () =>
      sharePdf(`${t('invoices.invoice.one')} ${invoice.number}`, invoicePage(invoice, t, format)),
  } as const;
  if (remainingOn(invoice) === 0) return <Button {...share} />;

  return (
    <Inline gap={1}>
      {invoice.kind === 'invoice' && <IconButton size={56} {...share} />}
      <Fill>
        <Button label={t('invoices.payment.record')} onPress={onPay} />
      </Fill>
    </Inline>
  );
}
