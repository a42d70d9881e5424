import { Notice } from '@/components/kit';
import type { Invoice } from '@/hooks/invoices';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';

export function VoidNotice({ voided, voidReason }: Pick<Invoice, 'voided' | 'voidReason'>) {
  const t = useT();
  const format = useFormat();
  if (!voided) return null;
  return (
    <Notice
      tone="warning"
      title={t('invoices.voidedBy', { name: voided.by, time: format.dateTime(voided.at) })}
      text={voidReason ?? ''}
    />
  );
}
