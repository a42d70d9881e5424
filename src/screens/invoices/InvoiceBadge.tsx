import { Badge } from '@/components/kit';
import { useT } from '@/locales';
import type { Tone } from '@/theme';
import type { InvoiceStatus } from '@domain/invoices';

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  overdue: 'bad',
  partial: 'warning',
  unpaid: 'neutral',
  paid: 'good',
  void: 'neutral',
};

export function InvoiceBadge({ status }: { status: InvoiceStatus }) {
  const t = useT();
  return <Badge tone={STATUS_TONES[status]} label={t(`invoices.status.${status}`)} />;
}
