import { Badge, Touch } from '@/components/kit';
import { useOpen } from '@/hooks/navigation';
import { useUnsent } from '@/hooks/outbox';
import { useT } from '@/locales';
import { theme } from '@/theme';

export function UnsentBadge() {
  const t = useT();
  const open = useOpen();
  const unsent = useUnsent();
  if (unsent.length === 0) return null;

  const isRefused = unsent.some((item) => item.refusal);
  return (
    <Touch
      onPress={() => open('outbox')}
      style={{ minHeight: theme.target, justifyContent: 'center' }}
    >
      <Badge
        tone={isRefused ? 'bad' : 'warning'}
        icon={isRefused ? 'alert-circle-outline' : 'cloud-offline-outline'}
        label={t('outbox.badge', { number: unsent.length })}
      />
    </Touch>
  );
}
