import { useState } from 'react';
import { AmountRow } from '@/components/AmountRow';
import {
  Badge,
  Card,
  Chip,
  Chips,
  Fact,
  ListScreen,
  Panes,
  SearchField,
  useIsDesk,
} from '@/components/kit';
import { ADVANCE_VIEWS, type AdvanceView, useAdvanceList } from '@/hooks/advances';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { rupiahText } from '@domain/amounts';
import { dayOf } from '@domain/time';
import { AdvanceBadge } from './AdvanceBadge';
import { AdvanceBookScreen } from './AdvanceBookScreen';
import { AdvanceScreen } from './AdvanceScreen';
import { leftText } from './BookRow';
import { useNewAdvanceButton } from './NewAdvanceButton';

/** A member who owes, or an advance. */
type Item = ReturnType<typeof useAdvanceList>['items'][number];

function ItemRow({ item, onPress }: { item: Item; onPress: () => void }) {
  const t = useT();
  const format = useFormat();
  const date = format.date(dayOf(item.at, format.zone));
  return 'owed' in item ? (
    <AmountRow
      title={item.name}
      amount={rupiahText(item.owed)}
      detail={[t('advances.since', { date })]}
      badge={!item.active && <Badge tone="warning" label={t('members.statuses.inactive')} />}
      onPress={onPress}
    />
  ) : (
    <AmountRow
      title={item.name}
      amount={rupiahText(item.amount)}
      isVoid={item.status === 'voided'}
      detail={[date, leftText(t, item)]}
      badge={<AdvanceBadge status={item.status} />}
      onPress={onPress}
    />
  );
}

/** Everybody's advances. At a desk, what is chosen stands beside the list. */
export function AdvancesScreen() {
  const t = useT();
  const open = useOpen();
  const isDesk = useIsDesk();
  const newAdvance = useNewAdvanceButton();
  const [view, setView] = useState<AdvanceView>('owing');
  const [search, setSearch] = useState('');
  const [chosen, choose] = useState<Item>();
  const { firstPage, ...list } = useAdvanceList(view, search);
  const totals = firstPage?.totals;
  const counts = { owing: totals?.debtors, requested: totals?.requests, all: undefined };

  // It stays there while the list is searched, and once it is decided.
  if (isDesk && !chosen && list.items[0]) choose(list.items[0]);
  const beside = isDesk ? chosen : undefined;

  function show(item: Item) {
    if (isDesk) choose(item);
    else if ('owed' in item) open('advanceBook', { memberId: item.id });
    else open('advance', { advanceId: item.id });
  }

  function turnTo(next: AdvanceView) {
    setView(next);
    choose(undefined);
  }

  return (
    <Panes
      beside={
        beside &&
        ('owed' in beside ? (
          <AdvanceBookScreen isBeside key={beside.id} memberId={beside.id} />
        ) : (
          <AdvanceScreen isBeside key={beside.id} advanceId={beside.id} />
        ))
      }
    >
      <ListScreen
        {...list}
        selectedId={beside?.id}
        title={t('advances.title')}
        toolbar={
          <>
            <SearchField label={t('advances.search')} value={search} onChange={setSearch} />
            <Chips>
              {ADVANCE_VIEWS.map((each) => (
                <Chip
                  key={each}
                  label={[t(`advances.views.${each}`), counts[each]].filter(Boolean).join(' ')}
                  chosen={each === view}
                  onPress={() => turnTo(each)}
                />
              ))}
            </Chips>
          </>
        }
        header={
          view === 'owing' &&
          !search &&
          totals &&
          totals.owed > 0 && (
            <Card>
              <Fact total label={t('advances.totalOwed')} value={rupiahText(totals.owed)} />
            </Card>
          )
        }
        row={(item) => <ItemRow item={item} onPress={() => show(item)} />}
        empty={
          search
            ? { icon: 'search-outline', title: t('common.noMatch'), text: t('common.noMatchHelp') }
            : {
                icon: 'cash-outline',
                title: t(`advances.empty.${view}.title`),
                text: t(`advances.empty.${view}.text`),
              }
        }
        footer={newAdvance}
      />
    </Panes>
  );
}
