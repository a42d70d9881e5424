import { DecisionControl } from '@/components/DecisionControl';
import {
  Card,
  Columns,
  Divider,
  Fact,
  Loaded,
  Notice,
  Screen,
  Stack,
  Text,
  useIsDesk,
} from '@/components/kit';
import { Requester, RequestSteps } from '@/components/RequestParts';
import { type Leave, useLeave } from '@/hooks/leave';
import { useLanguage, useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { LEAVE_NAMES } from '@domain/leave';
import { CancelLeaveButton } from './CancelLeaveButton';
import { LeaveBadge } from './LeaveBadge';
import { LeaveFiles } from './LeaveFiles';
import { TallyCard } from './TallyCard';

function Summary({ leave }: { leave: Leave }) {
  const t = useT();
  const format = useFormat();
  return (
    <Card feature>
      <Requester name={leave.name} badge={<LeaveBadge status={leave.status} />} />
      <Stack gap={0.5}>
        <Text kind="title">{format.period(leave)}</Text>
        {leave.note && <Text>{leave.note}</Text>}
      </Stack>
      <Divider />
      <Stack gap={1}>
        <Fact label={t('leave.workingDays')} value={String(leave.workingDays)} />
        <Fact label={t('leave.scheduledDays')} value={String(leave.scheduledDays)} />
      </Stack>
    </Card>
  );
}

export function LeaveScreen({ leaveId }: { leaveId: string }) {
  const t = useT();
  const language = useLanguage();
  const isDesk = useIsDesk();
  const query = useLeave(leaveId);
  const { data } = query;

  const actions = (data?.status === 'requested' || data?.mayCancel) && (
    <>
      {data.status === 'requested' && (
        <DecisionControl kind="leave" id={leaveId} right={data.decisionRight} />
      )}
      {data.mayCancel && <CancelLeaveButton leaveId={leaveId} />}
    </>
  );

  return (
    <Screen
      title={data ? LEAVE_NAMES[data.kind][language] : t('leave.title')}
      width="columns"
      query={query}
      footer={!isDesk && actions}
    >
      <Loaded query={query}>
        {(leave) => (
          <Columns
            side={
              <>
                <LeaveFiles leave={leave} />
                <RequestSteps
                  requested={leave.requested}
                  approved={leave.status === 'rejected' ? null : leave.decided}
                  rejected={leave.status === 'rejected' ? leave.decided : null}
                  cancelled={leave.cancelled}
                />
                <TallyCard tally={leave.tally} />
              </>
            }
          >
            <Summary leave={leave} />
            {leave.rejectionReason && (
              <Notice tone="bad" title={t('leave.whyRejected')} text={leave.rejectionReason} />
            )}
            {isDesk && actions}
          </Columns>
        )}
      </Loaded>
    </Screen>
  );
}
