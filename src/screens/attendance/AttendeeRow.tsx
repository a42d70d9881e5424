import { Avatar, Badge, Row } from '@/components/kit';
import type { Attendee } from '@/hooks/attendance';
import { useLanguage, useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { LEAVE_NAMES } from '@domain/leave';
import { STATUS_TONES } from './status';

interface Props {
  person: Attendee;
  /** Its detail stands beside the list. */
  isOpen?: boolean;
  onPress: () => void;
}

export function AttendeeRow({ person, isOpen, onPress }: Props) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const { status, leave, inAt, dueAt, lateBy, worked, openTasks } = person;
  return (
    <Row
      leading={<Avatar name={person.name} solid={isOpen} />}
      title={person.name}
      detail={[
        status === 'onShift' && inAt === null && t('attendance.sinceYesterday'),
        inAt !== null
          ? format.time(inAt)
          : leave
            ? LEAVE_NAMES[leave][language]
            : dueAt !== null && t('attendance.due', { time: format.time(dueAt) }),
        lateBy > 0 && t('attendance.lateBy', { time: format.duration(lateBy) }),
        worked > 0 && format.duration(worked),
        openTasks > 0 && t('attendance.tasks', { count: openTasks }),
        person.needsReview && t('attendance.needsReview'),
        person.flagged && t('map.flagged'),
      ]}
      badge={
        <Badge
          label={t(`attendance.status.${status}`)}
          tone={STATUS_TONES[lateBy > 0 ? 'late' : status]}
        />
      }
      onPress={onPress}
    />
  );
}
