import { useState } from 'react';
import {
  Card,
  Fill,
  IconButton,
  ListScreen,
  matchesSearch,
  Notice,
  SearchField,
  Stepper,
  useIsDesk,
} from '@/components/kit';
import { type Group, GROUPS, useTeamDay } from '@/hooks/attendance';
import { useOpen } from '@/hooks/navigation';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { dayAfter } from '@domain/time';
import { AttendeeRow } from './AttendeeRow';
import { DayCounts, useDayCounts } from './DayCounts';
import { MemberDayScreen } from './MemberDayScreen';

export function TeamScreen() {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const isDesk = useIsDesk();
  const [daysAhead, setDaysAhead] = useState(0);
  const [group, setGroup] = useState<Group>();
  const [search, setSearch] = useState('');
  const [openId, setOpenId] = useState<string>();

  const day = dayAfter(useToday(), daysAhead);
  const { query, people } = useTeamDay(day);
  const counts = useDayCounts(people, daysAhead === 0);
  const toReview = query.data?.toReview ?? 0;
  const shown = people.filter(
    (person) => (!group || GROUPS[group](person)) && matchesSearch(search, person.name),
  );
  const besideId = isDesk ? (openId ?? shown[0]?.id) : undefined;

  return (
    <Fill style={{ flexDirection: 'row' }}>
      <ListScreen
        title={t('attendance.title')}
        actions={
          <IconButton
            icon="calendar-number-outline"
            label={t('attendance.recap.title')}
            onPress={() => open('recap')}
          />
        }
        query={query}
        toolbar={
          <Stepper
            label={format.fullDay(day)}
            atEnd={daysAhead === 0}
            onStep={(step) => setDaysAhead(daysAhead + step)}
          />
        }
        header={
          people.length > 0 && (
            <>
              <Card>
                <DayCounts counts={counts} chosen={group} onChoose={setGroup} />
              </Card>
              {toReview > 0 && (
                <Notice
                  tone="warning"
                  text={t('attendance.reviews.waiting', { count: toReview })}
                  onPress={() => open('shiftReviews')}
                />
              )}
              <SearchField label={t('attendance.search')} value={search} onChange={setSearch} />
            </>
          )
        }
        items={shown}
        row={(person) => (
          <AttendeeRow
            person={person}
            isOpen={person.id === besideId}
            onPress={() =>
              isDesk ? setOpenId(person.id) : open('memberDay', { memberId: person.id, day })
            }
          />
        )}
        empty={
          people.length > 0
            ? { icon: 'search-outline', title: t('common.noMatch'), text: t('common.noMatchHelp') }
            : {
                icon: 'people-outline',
                title: t('attendance.empty'),
                action: { label: t('attendance.toToday'), onPress: () => setDaysAhead(0) },
              }
        }
      />
      {besideId && <MemberDayScreen key={besideId} memberId={besideId} day={day} />}
    </Fill>
  );
}
