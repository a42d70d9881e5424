import { useState } from 'react';
import {
  Button,
  Card,
  Figures,
  ListScreen,
  matchesSearch,
  SearchField,
  Stepper,
  Text,
  useIsDesk,
} from '@/components/kit';
import { StripRow } from '@/components/kit/StripRow';
import { useMember } from '@/context/MemberProvider';
import { shareWorkbook } from '@/device/workbook';
import { type PersonMonth, useMonthRecap } from '@/hooks/attendance';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { type Day, daysIn, monthOf } from '@domain/time';
import { MonthSheet, MonthStrip } from './MonthMarks';
import { legendOf, recapSheets } from './recap-sheets';
import { COUNTED } from './status';

function RecapRow({
  person,
  days,
  onPress,
}: {
  person: PersonMonth;
  days: Day[];
  onPress: () => void;
}) {
  const t = useT();
  const format = useFormat();
  return (
    <StripRow
      onPress={onPress}
      title={person.name}
      badge={
        <Text kind="label" style={{ flexShrink: 0 }}>
          {format.duration(person.worked)}
        </Text>
      }
      detail={[
        ...COUNTED.map(
          (status) =>
            person[status] > 0 &&
            `${person[status]} ${t(`attendance.status.${status}`).toLowerCase()}`,
        ),
        person.needsReview && t('attendance.needsReview'),
      ]}
    >
      <MonthStrip person={person} days={days} />
    </StripRow>
  );
}

export function RecapScreen() {
  const t = useT();
  const format = useFormat();
  const isDesk = useIsDesk();
  const { company } = useMember();
  const [monthsAhead, setMonthsAhead] = useState(0);
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<PersonMonth>();
  const month = monthOf(useToday(), monthsAhead);
  const days = daysIn(month);
  const label = format.month(month.from);
  const { query, people, fetchWithDailyHours } = useMonthRecap(month.from);

  const exportMonth = async () =>
    shareWorkbook(
      `${t('attendance.detail')} ${label}`,
      recapSheets(await fetchWithDailyHours(), days, `${company.name} · ${label}`, t),
    );

  return (
    <>
      <ListScreen
        title={t('attendance.recap.title')}
        width="columns"
        query={query}
        toolbar={
          <Stepper
            label={label}
            atEnd={monthsAhead === 0}
            onStep={(step) => setMonthsAhead(monthsAhead + step)}
          />
        }
        header={
          people.length > 0 && (
            <>
              <Card>
                <Figures
                  figures={COUNTED.map((status) => ({
                    label: t(`attendance.status.${status}`),
                    value: people.reduce((sum, person) => sum + person[status], 0),
                  }))}
                />
              </Card>
              <SearchField label={t('attendance.search')} value={search} onChange={setSearch} />
              {isDesk && (
                <Text kind="caption" center>
                  {legendOf(t)}
                </Text>
              )}
            </>
          )
        }
        items={people.filter(({ name }) => matchesSearch(search, name))}
        row={(person) => <RecapRow person={person} days={days} onPress={() => setOpened(person)} />}
        empty={
          people.length > 0
            ? { icon: 'search-outline', title: t('common.noMatch') }
            : {
                icon: 'calendar-outline',
                title: t('attendance.recap.empty'),
                text: t('attendance.recap.emptyHelp'),
              }
        }
        footer={
          people.length > 0 && (
            <Button icon="download-outline" label={t('common.export')} onPress={exportMonth} />
          )
        }
      />
      {opened && <MonthSheet person={opened} month={month} onClose={() => setOpened(undefined)} />}
    </>
  );
}
