import { Button } from '@/components/kit';
import { useMay, useMember } from '@/context/MemberProvider';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';

/** The button that starts an advance for a member, or null for those who may not. */
export function useNewAdvanceButton(memberId?: string) {
  const t = useT();
  const open = useOpen();
  const isMine = useMember().id === memberId;
  if (!useMay(isMine ? 'advances' : 'advanceApprove')) return null;

  return isMine ? (
    <Button icon="add" label={t('advances.request')} onPress={() => open('requestAdvance')} />
  ) : (
    <Button
      icon="add"
      label={t('advances.record')}
      onPress={() => open('recordAdvance', memberId ? { memberId } : {})}
    />
  );
}
