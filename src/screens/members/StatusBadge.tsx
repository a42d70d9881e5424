import { Badge } from '@/components/kit';
import type { ListedMember } from '@/hooks/members';
import { useT } from '@/locales';
import type { Tone } from '@/theme';

const TONES: Record<ListedMember['status'], Tone> = {
  active: 'good',
  invited: 'warning',
  noLogin: 'neutral',
  inactive: 'bad',
  deleting: 'bad',
};

export function StatusBadge({ status }: Pick<ListedMember, 'status'>) {
  const t = useT();
  return <Badge tone={TONES[status]} label={t(`members.statuses.${status}`)} />;
}
