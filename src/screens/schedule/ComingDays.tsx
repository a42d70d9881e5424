import { useState } from 'react';
import { DayLabel } from '@/components/DayLabel';
import { List, Row } from '@/components/kit';
import { useAssignmentAt, useMyDay } from '@/hooks/clock';
import { useNow } from '@/hooks/time';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { dayOf, MINUTE } from '@domain/time';

const FIRST_FEW = 3;

/** The member's assignments after the one that the clock shows. */
export function ComingDays() {
  const t = useT();
  const format = useFormat();
  const now = useNow(MINUTE);
  const current = useAssignmentAt(now);
  const [showsAll, setShowsAll] = useState(false);
  const coming = (useMyDay().data?.assignments ?? []).filter(
    (each) => each !== current && each.endsAt > now,
  );
  if (coming.length === 0) return null;

  const shown = showsAll ? coming : coming.slice(0, FIRST_FEW);
  return (
    <List
      title={t('schedule.coming')}
      link={
        shown.length < coming.length
          ? { label: t('common.seeAll'), onPress: () => setShowsAll(true) }
          : undefined
      }
    >
      {shown.map(({ project, startsAt, endsAt }) => {
        const day = dayOf(startsAt, format.zone);
        return (
          <Row
            key={[project.id, startsAt, endsAt].join()}
            leading={<DayLabel day={day} />}
            title={project.name}
            detail={[
              format.span(startsAt, endsAt),
              dayOf(endsAt - 1, format.zone) > day && t('schedule.night'),
            ]}
          />
        );
      })}
    </List>
  );
}
