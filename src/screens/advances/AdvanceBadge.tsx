import { Badge } from '@/components/kit';
import { useT } from '@/locales';
import type { Tone } from '@/theme';
import type { AdvanceStatus } from '@domain/advances';

const TONES: Partial<Record<AdvanceStatus, Tone>> = {
  requested: 'warning',
  approved: 'good',
  rejected: 'bad',
};

export function AdvanceBadge({ status }: { status: AdvanceStatus }) {
  const t = useT();
  return (
    <Badge
      tone={TONES[status]}
      icon={status === 'repaid' ? 'checkmark' : undefined}
      label={t(`advances.status.${status}`)}
    />
  );
}
