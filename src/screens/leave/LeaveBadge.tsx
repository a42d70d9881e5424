import { Badge } from '@/components/kit';
import { useT } from '@/locales';
import type { Tone } from '@/theme';
import type { LeaveStatus } from '@domain/leave';

const TONES: Record<LeaveStatus, Tone> = {
  requested: 'warning',
  approved: 'good',
  rejected: 'bad',
  cancelled: 'neutral',
};

export function LeaveBadge({ status }: { status: LeaveStatus }) {
  const t = useT();
  return <Badge tone={TONES[status]} label={t(`leave.status.${status}`)} />;
}
