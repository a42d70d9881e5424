import { useState } from 'react';
import { Card, ConfirmSheet, Empty, IconDisc, List, Notice, Row, toast } from '@/components/kit';
import { type MemberPage, useMemberActions } from '@/hooks/members';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';

function useDelete(memberId: string) {
  const t = useT();
  const open = useOpen();
  const { erase } = useMemberActions(memberId);
  return async () => {
    await erase();
    toast(t('members.deletion.done'));
    open('members');
  };
}

export function UnfinishedDeletion({ memberId }: { memberId: string }) {
  const t = useT();
  const finish = useDelete(memberId);
  return (
    <Card feature>
      <Empty
        icon="trash-outline"
        title={t('members.deletion.unfinished')}
        text={t('members.deletion.unfinishedHelp')}
        action={{ label: t('members.deletion.finish'), onPress: finish }}
      />
    </Card>
  );
}

export function MembershipActions({
  member: { id, name, status, isOnShift },
}: {
  member: MemberPage;
}) {
  const t = useT();
  const { deactivate, reactivate } = useMemberActions(id);
  const actions = {
    deactivation: { icon: 'pause-outline', tone: 'neutral', look: 'danger', run: deactivate },
    reactivation: { icon: 'play-outline', tone: 'good', look: 'primary', run: reactivate },
    deletion: { icon: 'trash-outline', tone: 'bad', look: 'danger', run: useDelete(id) },
  } as const;
  const [asking, setAsking] = useState<keyof typeof actions>();

  return (
    <>
      <List>
        {([status === 'inactive' ? 'reactivation' : 'deactivation', 'deletion'] as const).map(
          (action) => (
            <Row
              key={action}
              leading={<IconDisc name={actions[action].icon} tone={actions[action].tone} />}
              title={t(`members.${action}.action`)}
              detail={t(`members.${action}.hint`)}
              onPress={() => setAsking(action)}
            />
          ),
        )}
      </List>
      {asking && (
        <ConfirmSheet
          title={t(`members.${asking}.title`, { name })}
          text={t(`members.${asking}.help`)}
          action={{
            look: actions[asking].look,
            label: t(`members.${asking}.confirm`),
            onPress: () => actions[asking].run(),
          }}
          onClose={() => setAsking(undefined)}
        >
          {asking === 'deletion' && <Notice tone="warning" text={t('members.deletion.warning')} />}
          {isOnShift && <Notice tone="warning" text={t('members.closesShift')} />}
        </ConfirmSheet>
      )}
    </>
  );
}
