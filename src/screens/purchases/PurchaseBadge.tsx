import { Badge } from '@/components/kit';
import { useT } from '@/locales';
import type { Tone } from '@/theme';
import type { PurchaseStatus } from '@domain/purchases';

const TONES: Partial<Record<PurchaseStatus, Tone>> = {
  submitted: 'warning',
  rejected: 'bad',
  received: 'good',
};

export function PurchaseBadge({ status }: { status: PurchaseStatus }) {
  const t = useT();
  return (
    <Badge
      tone={TONES[status]}
      icon={status === 'ordered' ? 'cart-outline' : undefined}
      label={t(`purchases.status.${status}`)}
    />
  );
}
