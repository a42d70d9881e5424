import { DecisionControl } from '@/components/DecisionControl';
import {
  Avatar,
  Card,
  Columns,
  Divider,
  Fact,
  Fill,
  Inline,
  List,
  Loaded,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
  useIsDesk,
} from '@/components/kit';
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
      <Inline>
        <Avatar solid name={leave.name} />
        <Fill>
          <Inline gap={0.5} style={{ flexWrap: 'wrap', justifyContent: 'space-between' }}>
            <Text kind="strong">{leave.name}</Text>
            <LeaveBadge status={leave.status} />
          </Inline>
        </Fill>
      </Inline>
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

function Steps({ leave }: { leave: Leave }) {
  const t = useT();
  const format = useFormat();
  const steps = [
    { name: 'requested', icon: 'paper-plane-outline', step: leave.requested },
    leave.status === 'rejected'
      ? ({ name: 'rejected', icon: 'close-circle-outline', step: leave.decided } as const)
      : ({ name: 'approved', icon: 'checkmark-circle-outline', step: leave.decided } as const),
    { name: 'cancelled', icon: 'arrow-undo-outline', step: leave.cancelled },
  ] as const;

  return (
    <List title={t('leave.history')}>
      {steps.map(
        ({ name, icon, step }) =>
          step && (
            <Row
              key={name}
              icon={icon}
              title={t(name === 'requested' ? 'leave.sentStep' : `leave.status.${name}`)}
              detail={[step.by, format.dateTime(step.at)]}
            />
          ),
      )}
    </List>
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
                <Steps leave={leave} />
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
