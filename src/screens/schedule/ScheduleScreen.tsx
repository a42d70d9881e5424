import { useState } from 'react';
import {
  Button,
  Chip,
  Chips,
  ConfirmSheet,
  Fill,
  IconButton,
  Inline,
  ListScreen,
  matchesSearch,
  SearchField,
  Stepper,
  toast,
} from '@/components/kit';
import { useOpen } from '@/hooks/navigation';
import { type PersonWeek, useCopyWeek, useWeekByPerson } from '@/hooks/schedule';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { daysIn, type Period, weekOf } from '@domain/time';
import { WeekRow } from './WeekRow';
import { WeekSheet } from './WeekSheet';

const FILTERS = {
  all: () => true,
  clashes: ({ hasClash }: PersonWeek) => hasClash,
  free: ({ days }: PersonWeek) => days === 0,
};

type Filter = keyof typeof FILTERS;

function CopyButton({ week }: { week: Period }) {
  const t = useT();
  const format = useFormat();
  const copyWeek = useCopyWeek();
  const [isAsking, setAsking] = useState(false);

  async function copy() {
    const outcome = await copyWeek(week.from);
    if (outcome.added + outcome.skipped === 0) toast(t('schedule.copy.nothing'), 'error');
    else toast(t('schedule.copy.done', outcome));
  }

  return (
    <>
      <Button
        compact
        look="outline"
        label={t('schedule.copy.label')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('schedule.copy.label')}
          text={t('schedule.copy.help', {
            from: format.period(weekOf(week.from, -1)),
            to: format.period(week),
          })}
          action={{ look: 'primary', label: t('schedule.copy.confirm'), onPress: copy }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function ScheduleScreen() {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const [weeksAhead, setWeeksAhead] = useState(0);
  const [filter, setFilter] = useState<Filter>('all');
  const [search, setSearch] = useState('');
  const [openId, setOpenId] = useState<string>();

  const week = weekOf(useToday(), weeksAhead);
  const days = daysIn(week);
  const { query, people } = useWeekByPerson(week.from);
  const opened = people.find(({ id }) => id === openId);
  const shown = people
    .filter(FILTERS[filter])
    .filter(({ name, slots }) =>
      matchesSearch(search, name, ...slots.map(({ project }) => project)),
    );

  return (
    <>
      <ListScreen
        title={t('schedule.title')}
        width="columns"
        query={query}
        actions={
          <IconButton
            icon="trash-outline"
            label={t('schedule.clear.title')}
            onPress={() => open('clearDays', { week: week.from })}
          />
        }
        toolbar={
          <Stepper
            label={format.period(week)}
            onStep={(step) => setWeeksAhead(weeksAhead + step)}
          />
        }
        header={
          <>
            <SearchField label={t('map.search')} value={search} onChange={setSearch} />
            <Chips>
              {(Object.keys(FILTERS) as Filter[]).map((each) => (
                <Chip
                  key={each}
                  label={`${t(`schedule.filters.${each}`)} ${people.filter(FILTERS[each]).length}`}
                  chosen={each === filter}
                  onPress={() => setFilter(each)}
                />
              ))}
            </Chips>
          </>
        }
        items={shown}
        row={(person) => (
          <WeekRow person={person} days={days} onPress={() => setOpenId(person.id)} />
        )}
        empty={{
          icon: 'search-outline',
          title: t('common.noMatch'),
          text: t('common.noMatchHelp'),
        }}
        footer={
          <Inline gap={1}>
            {weeksAhead >= 0 && <CopyButton week={week} />}
            <Fill>
              <Button
                compact
                label={t('schedule.assign')}
                onPress={() => open('assign', { week: week.from })}
              />
            </Fill>
          </Inline>
        }
      />
      {opened && (
        <WeekSheet
          person={opened}
          onAssign={() => {
            setOpenId(undefined);
            open('assign', { week: week.from, memberId: opened.id });
          }}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
