import { useIsFocused } from '@react-navigation/native';
import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMember } from '@/context/MemberProvider';
import type { PageRequest } from '@/services/pages';

const PAGE_SIZE = 30;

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
