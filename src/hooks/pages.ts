import { useIsFocused } from '@react-navigation/native';
import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useMember } from '@/context/MemberProvider';
import type { PageRequest } from '@/services/pages';

const PAGE_SIZE = 30;
const EXPORT_PAGE = 500;
const TYPING_PAUSE = 250;

/** What was typed, once the typing has paused. */
export function useSettled(typed: string) {
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(setSettled, TYPING_PAUSE, typed.trim());
    return () => clearTimeout(timer);
  }, [typed]);
  return settled;
}

/** Reads a whole list, for an export. */
export function useAllPages() {
  const { company } = useMember();
  return async <Item extends { id: string }>(
    search: string,
    load: (page: PageRequest) => Promise<{ items: Item[] }>,
  ) => {
    const byId = new Map<string, Item>();
    for (let offset = 0; ; offset += EXPORT_PAGE) {
      const { items } = await load({ companyId: company.id, search, offset, limit: EXPORT_PAGE });
      items.forEach((item) => byId.set(item.id, item));
      if (items.length < EXPORT_PAGE) return [...byId.values()];
    }
  };
}

/** A searched list, read a page at a time. All but `firstPage` are props for `ListScreen`. */
export function usePagedList<Page extends { items: { id: string }[] }>(
  key: unknown[],
  typed: string,
  load: (page: PageRequest) => Promise<Page>,
) {
  const { company } = useMember();
  const search = typed.trim();
  const query = useInfiniteQuery({
    queryKey: [...key, search],
    queryFn: ({ pageParam: offset }) =>
      load({ companyId: company.id, search, offset, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (last, _, offset) =>
      last.items.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    // The rows stay while a search is typed, but never stand in for another list's.
    placeholderData: (data, before) =>
      before && hashKey(before.queryKey.slice(0, -1)) === hashKey(key) ? data : undefined,
    subscribed: useIsFocused(),
    meta: { fleeting: search !== '' },
  });

  const pages = query.data?.pages ?? [];
  // A row added between two reads pushes another onto the next page as well.
  const byId = new Map<string, Page['items'][number]>(
    pages.flatMap((page) => page.items.map((item) => [item.id, item] as const)),
  );

  return {
    query,
    firstPage: pages.at(0),
    items: [...byId.values()],
    onEndReached() {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}
