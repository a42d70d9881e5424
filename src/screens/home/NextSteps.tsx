import { IconDisc, List, Row } from '@/components/kit';
import { useMembers } from '@/hooks/members';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';

/** What a new company still has to set up. */
export function NextSteps() {
  const t = useT();
  const open = useOpen();
  if (useMembers().data?.length !== 1) return null;
  return (
    <List title={t('app.nextSteps')}>
      <Row
        leading={<IconDisc name="person-add-outline" />}
        title={t('members.inviteCrew')}
        detail={t('members.inviteCrewHelp')}
        onPress={() => open('invite')}
      />
    </List>
  );
}
