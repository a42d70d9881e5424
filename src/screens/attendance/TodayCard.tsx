import { View } from 'react-native';
import { Figures, List, Loaded, Row } from '@/components/kit';
import { useMay } from '@/context/MemberProvider';
import { GROUPS, useTeamDay } from '@/hooks/attendance';
import { useCrew } from '@/hooks/crew';
import { useOpen } from '@/hooks/navigation';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { theme } from '@/theme';
import { useDayCounts } from './DayCounts';

const MOST_NAMED = 3;

/** Reading the crew here keeps it on the phone for a site with no signal. */
function CrewClockRow() {
  const t = useT();
  const open = useOpen();
  const { people } = useCrew();
  const counts = { number: people.filter(({ shift }) => shift).length, total: people.length };
  return (
    <Row
      icon="people-circle-outline"
      title={t('attendance.crew.title')}
      detail={[people.length > 0 && t('attendance.crew.standing', counts)]}
      onPress={() => open('crewClock')}
    />
  );
}

function TeamToday({ clocksCrew }: { clocksCrew: boolean }) {
  const t = useT();
  const open = useOpen();
  const { query, people } = useTeamDay(useToday());
  const counts = useDayCounts(people, true);
  const missing = people.filter(GROUPS.missing).map(({ name }) => name);
  const toReview = query.data?.toReview ?? 0;
  if (people.length === 1 && toReview === 0) return null;

  return (
    <List
      title={t('attendance.today')}
      link={{ label: t('attendance.openTeam'), onPress: () => open('team') }}
    >
      <View style={{ paddingVertical: theme.space(1.5) }}>
        <Loaded query={query}>{() => <Figures figures={counts} />}</Loaded>
      </View>
      {missing.length > 0 && (
        <Row
          icon="person-remove-outline"
          title={t('attendance.notClockedIn')}
          detail={[
            missing.slice(0, MOST_NAMED).join(', '),
            missing.length > MOST_NAMED &&
              t('attendance.others', { number: missing.length - MOST_NAMED }),
          ]}
          onPress={() => open('team')}
        />
      )}
      {toReview > 0 && (
        <Row
          icon="warning-outline"
          title={t('attendance.reviews.waiting', { count: toReview })}
          onPress={() => open('shiftReviews')}
        />
      )}
      {clocksCrew && <CrewClockRow />}
    </List>
  );
}

export function TodayCard() {
  const keepsAttendance = useMay('attendance');
  const clocksCrew = useMay('crewClock');
  if (keepsAttendance) return <TeamToday clocksCrew={clocksCrew} />;
  return (
    clocksCrew && (
      <List>
        <CrewClockRow />
      </List>
    )
  );
}
