import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { AmountRow } from '@/components/AmountRow';
import { Badge, Card, Fact, ListScreen, SearchField } from '@/components/kit';
import { useMay } from '@/context/MemberProvider';
import { type CashEntry, type CashFilter, useCashEntries } from '@/hooks/cash';
import { useSettled } from '@/hooks/pages';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { rupiahText } from '@domain/amounts';
import { cashCategory, cashDirection } from '@domain/cash';
import { cashPeriod } from '@domain/cash-periods';
import { monthOf } from '@domain/time';
import { CashEntrySheet } from './CashEntrySheet';
import { entryAmount, entryReference } from './entry-words';
import { periodName } from './PeriodPicker';

const SOURCE_PATHS = {
  expense: '/expenses',
  advance: '/advances',
  payroll: '/payroll',
  invoice: '/invoices',
  bill: '/bills',
};

function EntryRow({ entry, onPress }: { entry: CashEntry; onPress: () => void }) {
  const t = useT();
  const format = useFormat();
  const { party, standing } = entry;
  const category = t(`cash.categories.${entry.category}`);
  return (
    <AmountRow
      title={party ?? category}
      amount={entryAmount(entry)}
      color={standing !== 'stands' ? 'hint' : entry.direction === 'in' ? 'good' : undefined}
      detail={[
        format.dayAndMonth(entry.date),
        party && category,
        entryReference(format, entry),
        entry.project,
        entry.note,
      ]}
      badge={standing !== 'stands' && <Badge label={t(`cash.entries.${standing}`)} />}
      onPress={onPress}
    />
  );
}

export function CashEntriesScreen(asked: Partial<CashFilter>) {
  const t = useT();
  const format = useFormat();
  const linkTo = useLinkTo();
  const today = useToday();
  const seesPayroll = useMay('payroll');
  const [typed, setTyped] = useState('');
  const [opened, setOpened] = useState<CashEntry>();

  const period = cashPeriod.safeParse(asked).data ?? monthOf(today);
  const direction = cashDirection.safeParse(asked.direction).data;
  const category = cashCategory.safeParse(asked.category).data;
  const { firstPage, ...list } = useCashEntries(
    { ...period, direction, category, project: asked.project },
    useSettled(typed),
  );

  function show(entry: CashEntry) {
    if (entry.source === 'manual' || (entry.source === 'payroll' && !seesPayroll)) setOpened(entry);
    else linkTo(`${SOURCE_PATHS[entry.source]}/${entry.sourceId}`);
  }

  return (
    <>
      <ListScreen
        {...list}
        title={t(`cash.entries.${direction ?? 'title'}`)}
        subtitle={[
          periodName(format, period),
          category && t(`cash.categories.${category}`),
          asked.project === 'none' ? t('cash.noProject') : firstPage?.project,
        ]
          .filter(Boolean)
          .join(' · ')}
        toolbar={<SearchField label={t('cash.entries.search')} value={typed} onChange={setTyped} />}
        header={
          firstPage &&
          !typed && (
            <Card gap={0.5}>
              {direction !== 'out' && (
                <Fact total label={t('cash.directions.in')} value={rupiahText(firstPage.inflow)} />
              )}
              {direction !== 'in' && (
                <Fact
                  total
                  label={t('cash.directions.out')}
                  value={rupiahText(firstPage.outflow)}
                />
              )}
            </Card>
          )
        }
        row={(entry) => <EntryRow entry={entry} onPress={() => show(entry)} />}
        empty={
          typed
            ? { icon: 'search-outline', title: t('common.noMatch'), text: t('common.noMatchHelp') }
            : { icon: 'list-outline', title: t('cash.entries.empty'), text: t('cash.nothingMoved') }
        }
      />
      {opened && <CashEntrySheet entry={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
