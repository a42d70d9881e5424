import { useState } from 'react';
import { Avatar, Button, Chip, Chips, ListScreen, Row, SearchField } from '@/components/kit';
import { useMay } from '@/context/MemberProvider';
import { useLeaveList } from '@/hooks/leave';
import { useOpen } from '@/hooks/navigation';
import { useLanguage, useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { LEAVE_NAMES } from '@domain/leave';
import { LeaveBadge } from './LeaveBadge';
import { TallyCard } from './TallyCard';

export function LeaveListScreen() {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const language = useLanguage();
  const isApprover = useMay('leaveApprove');
  const [ofTeam, setOfTeam] = useState(isApprover);
  const [typed, setTyped] = useState('');
  const search = ofTeam ? typed : '';
  const { firstPage, ...list } = useLeaveList(search, ofTeam);

  return (
    <ListScreen
      {...list}
      title={t('leave.title')}
      toolbar={
        isApprover && (
          <>
            <Chips>
              <Chip label={t('leave.team')} chosen={ofTeam} onPress={() => setOfTeam(true)} />
              <Chip label={t('leave.mine')} chosen={!ofTeam} onPress={() => setOfTeam(false)} />
            </Chips>
            {ofTeam && <SearchField label={t('leave.search')} value={typed} onChange={setTyped} />}
          </>
        )
      }
      header={list.items.length > 0 && firstPage?.tally && <TallyCard tally={firstPage.tally} />}
      row={({ id, name, kind, status, ...period }) => (
        <Row
          leading={ofTeam && <Avatar name={name} />}
          title={ofTeam ? name : LEAVE_NAMES[kind][language]}
          detail={[ofTeam && LEAVE_NAMES[kind][language], format.period(period)]}
          badge={<LeaveBadge status={status} />}
          onPress={() => open('leave', { leaveId: id })}
        />
      )}
      empty={
        search
          ? { icon: 'search-outline', title: t('common.noMatch'), text: t('common.noMatchHelp') }
          : {
              icon: 'sunny-outline',
              title: t('leave.empty'),
              text: t(ofTeam ? 'leave.emptyTeamHelp' : 'leave.emptyHelp'),
            }
      }
      footer={
        <Button
          icon="add"
          label={t(ofTeam ? 'leave.record' : 'leave.request')}
          onPress={() => open(ofTeam ? 'recordLeave' : 'requestLeave')}
        />
      }
    />
  );
}
