import { type ReactElement, type ReactNode, useState } from 'react';
import {
  Button,
  Chip,
  Chips,
  ListScreen,
  Panes,
  PlacementContext,
  SearchField,
  useIsDesk,
} from '@/components/kit';
import type { Choice } from '@/components/kit/Choices';
import type { EmptyProps } from '@/components/kit/Empty';
import type { Reading } from '@/components/kit/Loaded';
import type { ScreenProps } from '@/components/kit/Screen';
import { useSettled } from '@/hooks/pages';
import { useT } from '@/locales';

export function useStatusFilter<Status extends string>(first?: Status) {
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState(first);
  return { typed, setTyped, search: useSettled(typed), status, setStatus };
}

interface Props<Item, Status extends string> extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'actions'
> {
  query: Reading & { isPlaceholderData: boolean };
  items: Item[];
  onEndReached: () => void;
  filter: ReturnType<typeof useStatusFilter<Status>>;
  searchLabel: string;
  statuses: Choice<Status>[];
  /** A further filter, which stands before the statuses. */
  toggle?: { label: string; chosen: boolean; onPress: () => void };
  totals: ReactNode;
  row: (item: Item, onPress: () => void) => ReactElement;
  /** A record's screen as it stands beside the list at a desk. A phone calls `onOpen`. */
  beside: (id: string) => ReactNode;
  onOpen: (id: string) => void;
  empty: EmptyProps;
  add?: { label: string; onPress: () => void };
}

/** Records that are searched, and filtered by their status. */
export function StatusList<Item extends { id: string }, Status extends string>({
  filter,
  searchLabel,
  statuses,
  toggle,
  totals,
  row,
  beside,
  onOpen,
  empty,
  add,
  ...list
}: Props<Item, Status>) {
  const t = useT();
  const isDesk = useIsDesk();
  const { items, query } = list;
  const isNarrowed =
    Boolean(filter.typed || filter.search || filter.status) || query.isPlaceholderData;
  const isBare = items.length === 0 && !isNarrowed;

  // A record stays beside the list for as long as it is in it. Then the first takes its place.
  const [chosenId, choose] = useState<string>();
  const listedId = (items.find(({ id }) => id === chosenId) ?? items[0])?.id;
  if (listedId && listedId !== chosenId) choose(listedId);
  const besideId = isDesk && !(isBare && query.data) ? chosenId : undefined;

  return (
    <Panes beside={besideId && <PlacementContext value={{}}>{beside(besideId)}</PlacementContext>}>
      <ListScreen
        {...list}
        selectedId={besideId}
        toolbar={
          (!(isBare && query.data) || toggle?.chosen) && (
            <>
              <SearchField label={searchLabel} value={filter.typed} onChange={filter.setTyped} />
              <Chips>
                {toggle && <Chip {...toggle} icon="person-outline" />}
                {[{ value: undefined, label: t('common.all') }, ...statuses].map((each) => (
                  <Chip
                    key={each.label}
                    label={each.label}
                    chosen={each.value === filter.status}
                    onPress={() => filter.setStatus(each.value)}
                  />
                ))}
              </Chips>
            </>
          )
        }
        header={!isBare && !isNarrowed && totals}
        row={(item) => row(item, () => (isDesk ? choose : onOpen)(item.id))}
        empty={
          isBare
            ? empty
            : { icon: 'search-outline', title: t('common.noMatch'), text: t('common.noMatchHelp') }
        }
        footer={add && <Button icon="add" look={besideId ? 'outline' : 'primary'} {...add} />}
      />
    </Panes>
  );
}
