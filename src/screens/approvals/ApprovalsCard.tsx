import { List } from '@/components/kit';
import { useLongestWaiting, waitingIn } from '@/hooks/approvals';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { ApprovalRow } from './ApprovalRow';

export function ApprovalsCard() {
  const t = useT();
  const open = useOpen();
  const { data } = useLongestWaiting();
  if (!data?.items.length) return null;

  return (
    <List
      title={`${t('approvals.title')} (${waitingIn(data.counts)})`}
      link={{ label: t('common.seeAll'), onPress: () => open('approvals') }}
    >
      {data.items.map((approval) => (
        <ApprovalRow key={approval.id} approval={approval} />
      ))}
    </List>
  );
}
