import {
  Bar,
  BigAmount,
  Card,
  Columns,
  Fact,
  List,
  Loaded,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
  useIsDesk,
} from '@/components/kit';
import { Requester, RequestSteps } from '@/components/RequestParts';
import { useMember } from '@/context/MemberProvider';
import { type Advance, useAdvance } from '@/hooks/advances';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { rupiahText } from '@domain/amounts';
import { dayOf } from '@domain/time';
import { AdvanceActions } from './AdvanceActions';
import { AdvanceBadge } from './AdvanceBadge';
import { OutlookCard } from './OutlookCard';

function Summary({ advance }: { advance: Advance }) {
  const t = useT();
  const { member, status, amount, balance, note, reason } = advance;
  return (
    <>
      <Card feature>
        <Requester name={member.name} badge={<AdvanceBadge status={status} />} />
        <Stack gap={0.5}>
          <BigAmount amount={amount} />
          {note && <Text>{note}</Text>}
        </Stack>
        {(status === 'approved' || status === 'repaid') && (
          <Stack gap={1}>
            <Bar share={1 - balance / amount} />
            <Fact label={t('advances.repaid')} value={rupiahText(amount - balance)} />
            <Fact label={t('advances.remaining')} value={rupiahText(balance)} />
          </Stack>
        )}
      </Card>
      {reason && (
        <Notice
          tone={status === 'rejected' ? 'bad' : 'warning'}
          title={t(status === 'rejected' ? 'advances.whyRejected' : 'advances.whyVoided')}
          text={reason}
        />
      )}
      {status === 'requested' &&
        (member.active ? (
          <OutlookCard advance={advance} />
        ) : (
          <Notice tone="warning" text={t('advances.refusals.advance_member_left')} />
        ))}
    </>
  );
}

function Background({ advance: { member, repayments, steps } }: { advance: Advance }) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const isMine = useMember().id === member.id;
  return (
    <>
      {repayments.length > 0 && (
        <List title={t('advances.repayments')}>
          {repayments.map(({ payslipId, amount, ...period }) => (
            <Row
              key={payslipId}
              icon="receipt-outline"
              title={rupiahText(amount)}
              detail={t('advances.fromPayslip', { period: format.period(period) })}
              onPress={() => open('payslip', { payslipId })}
            />
          ))}
        </List>
      )}
      <RequestSteps {...steps} />
      <List>
        <Row
          icon="book-outline"
          title={t(isMine ? 'advances.mine' : 'advances.allOfMember')}
          onPress={() => open('advanceBook', { memberId: member.id })}
        />
      </List>
    </>
  );
}

export function AdvanceScreen({ advanceId, isBeside }: { advanceId: string; isBeside?: boolean }) {
  const t = useT();
  const format = useFormat();
  const isDesk = useIsDesk();
  const query = useAdvance(advanceId);
  const actions = query.data && <AdvanceActions advance={query.data} refresh={query.refetch} />;

  return (
    <Screen
      title={t('advances.one')}
      subtitle={query.data && format.fullDay(dayOf(query.data.at, format.zone))}
      width="columns"
      query={query}
      footer={!isDesk && actions}
    >
      <Loaded query={query}>
        {(advance) =>
          isBeside ? (
            <>
              <Summary advance={advance} />
              {actions}
              <Background advance={advance} />
            </>
          ) : (
            <Columns side={<Background advance={advance} />}>
              <Summary advance={advance} />
              {isDesk && actions}
            </Columns>
          )
        }
      </Loaded>
    </Screen>
  );
}
