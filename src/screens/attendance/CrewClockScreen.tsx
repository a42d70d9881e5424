import { useState } from 'react';
import {
  Avatar,
  Button,
  Chip,
  Chips,
  Fill,
  Inline,
  ListScreen,
  matchesSearch,
  Notice,
  Row,
  SearchField,
  toast,
} from '@/components/kit';
import { UnsentBadge } from '@/components/UnsentBadge';
import { useCrew } from '@/hooks/crew';
import { useOpen } from '@/hooks/navigation';
import { useUnsent } from '@/hooks/outbox';
import { describeRefusal, useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { CrewInSheet, CrewOutSheet } from './CrewSheets';

const DIRECTIONS = ['in', 'out'] as const;

function Refusals() {
  const t = useT();
  const open = useOpen();
  return useUnsent().map(
    (item) =>
      (item.kind === 'crewClockIn' || item.kind === 'crewClockOut') &&
      item.refusal && (
        <Notice
          key={item.id}
          tone="bad"
          title={item.payload.name}
          text={describeRefusal(t, item.refusal)}
          onPress={() => open('outbox')}
        />
      ),
  );
}

export function CrewClockScreen() {
  const t = useT();
  const format = useFormat();
  const { query, people, projects } = useCrew();
  const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>('in');
  const [search, setSearch] = useState('');
  const [ids, setIds] = useState<string[]>([]);
  const [isAsking, setAsking] = useState(false);

  const waiting = {
    in: people.filter(({ shift }) => !shift),
    out: people.filter(({ shift }) => shift),
  };
  const shown = waiting[direction].filter(({ name, project }) =>
    matchesSearch(search, name, project),
  );
  const chosen = waiting[direction].filter(({ id }) => ids.includes(id));
  // Somebody on leave is never swept in with the rest, as a shift would pay their day.
  const unchosen = shown.flatMap(({ id, isAway }) => (isAway || ids.includes(id) ? [] : [id]));

  const sheet = {
    people: chosen,
    onClose: () => setAsking(false),
    onDone() {
      toast(t(`attendance.crew.${direction}.done`, { number: chosen.length }));
      setIds([]);
      setAsking(false);
    },
  };

  return (
    <>
      <ListScreen
        title={t('attendance.crew.title')}
        actions={<UnsentBadge />}
        query={query}
        toolbar={
          <Chips>
            {DIRECTIONS.map((each) => (
              <Chip
                key={each}
                label={`${t(`attendance.crew.${each}.tab`)} ${waiting[each].length}`}
                chosen={each === direction}
                onPress={() => {
                  setDirection(each);
                  setIds([]);
                }}
              />
            ))}
          </Chips>
        }
        header={
          <>
            <Refusals />
            <SearchField label={t('map.search')} value={search} onChange={setSearch} />
          </>
        }
        items={shown}
        row={({ id, name, project, shift, isAway }) => (
          <Row
            several
            leading={<Avatar name={name} solid={ids.includes(id)} />}
            title={name}
            detail={[
              shift && t('clock.inAt', { time: format.time(shift.clockInAt) }),
              isAway ? t('attendance.status.leave') : project,
            ]}
            chosen={ids.includes(id)}
            onPress={() =>
              setIds(ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id])
            }
          />
        )}
        empty={
          people.length === 0
            ? {
                icon: 'people-outline',
                title: t('attendance.crew.empty'),
                text: t('attendance.crew.emptyHelp'),
              }
            : {
                icon: 'people-outline',
                title: t(search ? 'common.noMatch' : `attendance.crew.${direction}.empty`),
              }
        }
        footer={
          waiting[direction].length > 0 && (
            <Inline gap={1}>
              <Button
                compact
                look="outline"
                label={t(unchosen.length > 0 ? 'common.chooseAll' : 'attendance.crew.chooseNone')}
                disabled={unchosen.length + chosen.length === 0}
                onPress={() => setIds(unchosen.length > 0 ? [...ids, ...unchosen] : [])}
              />
              <Fill>
                <Button
                  compact
                  look={direction === 'in' ? 'primary' : 'accent'}
                  label={t(`attendance.crew.${direction}.action`, { number: chosen.length })}
                  disabled={chosen.length === 0}
                  onPress={() => setAsking(true)}
                />
              </Fill>
            </Inline>
          )
        }
      />
      {isAsking &&
        (direction === 'in' ? (
          <CrewInSheet {...sheet} projects={projects} />
        ) : (
          <CrewOutSheet {...sheet} />
        ))}
    </>
  );
}
