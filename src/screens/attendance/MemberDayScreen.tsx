import {
  Badge,
  Button,
  Card,
  Divider,
  Empty,
  Fact,
  Figures,
  Fill,
  Inline,
  Loaded,
  Row,
  Screen,
  Text,
} from '@/components/kit';
import { type MemberDay, useMemberDay } from '@/hooks/attendance';
import { useMayCorrect } from '@/hooks/corrections';
import { useOpen } from '@/hooks/navigation';
import { useShiftStory } from '@/hooks/shifts';
import { useLanguage, useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { CallButton } from '@/screens/shifts/CallButton';
import { ShiftActions } from '@/screens/shifts/ShiftActions';
import { StoryFacts } from '@/screens/shifts/StoryFacts';
import { theme } from '@/theme';
import { LEAVE_NAMES } from '@domain/leave';
import type { ShiftSummary } from '@domain/shifts';
import { type Day, SECOND } from '@domain/time';
import { STATUS_TONES } from './status';

function DaySummary({ person }: { person: MemberDay }) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const lasting = (seconds: number) => (seconds > 0 ? format.duration(seconds * SECOND) : '–');
  const { status, leave, lateSeconds, breakSeconds, pendingOvertimeSeconds } = person;
  const notes = [
    { label: t('attendance.status.late'), seconds: lateSeconds ?? 0 },
    { label: t('attendance.unpaidBreak'), seconds: breakSeconds },
    { label: t('attendance.overtimeWaits'), seconds: pendingOvertimeSeconds },
  ].filter(({ seconds }) => seconds > 0);

  return (
    <Card gap={1.5}>
      <Inline style={{ alignItems: 'flex-start' }}>
        <Fill>
          <Text kind="strong">
            {t(person.assignments.length > 0 ? 'schedule.title' : 'clock.unscheduled')}
          </Text>
          {person.assignments.map(({ id, project, startsAt, endsAt }) => (
            <Text key={id} kind="hint">{`${format.span(startsAt, endsAt)} · ${project}`}</Text>
          ))}
        </Fill>
        <Badge label={t(`attendance.status.${status}`)} tone={STATUS_TONES[status]} />
      </Inline>
      <Divider />
      <Figures
        figures={[
          { label: t('attendance.hours'), value: lasting(person.closedSeconds) },
          { label: t('clock.overtime'), value: lasting(person.overtimeSeconds) },
          { label: t('attendance.openTasks'), value: person.openTasks },
        ]}
      />
      {leave && <Fact label={t('leave.kind')} value={LEAVE_NAMES[leave][language]} />}
      {notes.map(({ label, seconds }) => (
        <Fact key={label} label={label} value={lasting(seconds)} />
      ))}
    </Card>
  );
}

function ShiftCard({ shift, mayCorrect }: { shift: ShiftSummary; mayCorrect: boolean }) {
  const t = useT();
  const open = useOpen();
  const { query, story } = useShiftStory(shift.id);
  return (
    <Card gap={1.5} style={{ paddingTop: theme.space(0.5) }}>
      <Row
        icon="map-outline"
        title={shift.project ?? t('clock.noProject')}
        detail={t('attendance.seeOnMap')}
        onPress={() => open('shift', { shiftId: shift.id })}
      />
      <Loaded query={query}>{() => story && <StoryFacts story={story} />}</Loaded>
      {story && mayCorrect && !story.voided && (
        <Inline gap={1}>
          <ShiftActions story={story} />
        </Inline>
      )}
    </Card>
  );
}

/** One person's attendance on one date, with the story of each of its shifts. */
export function MemberDayScreen({ memberId, day }: { memberId: string; day: Day }) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const query = useMemberDay(memberId, day);
  const mayCorrect = useMayCorrect(memberId);
  const { data } = query;

  return (
    <Screen
      title={data?.name ?? t('attendance.detail')}
      subtitle={data && format.fullDay(day)}
      query={query}
      footer={
        data &&
        mayCorrect && (
          <Inline gap={1}>
            {data.phone && <CallButton phone={data.phone} />}
            <Fill>
              <Button
                compact
                icon="add"
                look={data.shifts.length > 0 ? 'outline' : 'primary'}
                label={t('shifts.add')}
                onPress={() => open('addShift', { memberId, day })}
              />
            </Fill>
          </Inline>
        )
      }
    >
      <Loaded query={query}>
        {(person) => (
          <>
            <DaySummary person={person} />
            {[...person.shifts].reverse().map((shift) => (
              <ShiftCard key={shift.id} shift={shift} mayCorrect={mayCorrect} />
            ))}
            {person.shifts.length === 0 && (
              <Card>
                <Empty
                  icon="time-outline"
                  title={t('attendance.noShift')}
                  text={t(mayCorrect ? 'attendance.noShiftHelp' : 'shifts.refusals.own_attendance')}
                />
              </Card>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
