import { Columns, IconButton, Loaded, Notice, Screen } from '@/components/kit';
import { useMay } from '@/context/MemberProvider';
import { type MemberPage, useIsMe, useMemberPage } from '@/hooks/members';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { InvitationCard } from './InvitationCard';
import { AccessCard, PersonCard, WageCard } from './MemberCards';
import { MembershipActions, UnfinishedDeletion } from './MembershipActions';

function Overview({ member }: { member: MemberPage }) {
  const t = useT();
  const format = useFormat();
  const isMe = useIsMe(member.id);
  const seesWage = useMay('payroll');
  const { name, email, phone, status, deletionRequestedAt } = member;

  return (
    <>
      {deletionRequestedAt !== null && (
        <Notice
          tone="warning"
          title={t('members.deletion.requested', { name })}
          text={t('members.deletion.requestedHelp', { time: format.dateTime(deletionRequestedAt) })}
        />
      )}
      <Columns
        side={
          <>
            <AccessCard member={member} />
            {isMe ? (
              <Notice text={t('members.refusals.own_access')} />
            ) : (
              <MembershipActions member={member} />
            )}
          </>
        }
      >
        <PersonCard member={member} />
        {status === 'invited' && email && (
          <InvitationCard name={name} email={email} phone={phone} />
        )}
        {seesWage && <WageCard member={member} />}
      </Columns>
    </>
  );
}

export function MemberScreen({ memberId }: { memberId: string }) {
  const t = useT();
  const open = useOpen();
  const query = useMemberPage(memberId);
  const isDeleting = query.data?.status === 'deleting';

  return (
    <Screen
      title={t('members.member')}
      width="columns"
      query={query}
      actions={
        query.data &&
        !isDeleting && (
          <IconButton
            icon="create-outline"
            label={t('members.edit')}
            onPress={() => open('editMember', { memberId })}
          />
        )
      }
    >
      <Loaded query={query}>
        {(member) =>
          isDeleting ? <UnfinishedDeletion memberId={memberId} /> : <Overview member={member} />
        }
      </Loaded>
    </Screen>
  );
}
