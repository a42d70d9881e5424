import { useIsFocused } from '@react-navigation/native';
import { type InfiniteData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { invalidateReads } from '@/context/invalidate';
import { useMember } from '@/context/MemberProvider';
import { fetchHistory, type HistoryPage, settleDraft } from '@/services/assistant';
import type { DraftOutcome } from '@domain/assistant/draft';
import type { Exchange } from '@domain/assistant/reply';

const HISTORY = { queryKey: ['assistant-history'] };

export function useHistory() {
  const { company } = useMember();
  return useInfiniteQuery({
    ...HISTORY,
    queryFn: ({ pageParam }) => fetchHistory(company.id, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ earlier }) => earlier,
    subscribed: useIsFocused(),
  });
}

/** Shows a change at once, and spares a weak signal from carrying every table again. */
function useAmendHistory() {
  const client = useQueryClient();
  return async (change: (items: Exchange[], page: number) => Exchange[]) => {
    const isBehind =
      client.isFetching(HISTORY) > 0 || client.getQueryState(HISTORY.queryKey)?.error;
    await client.cancelQueries(HISTORY);
    client.setQueryData<InfiniteData<HistoryPage>>(HISTORY.queryKey, (history) => ({
      pageParams: history?.pageParams ?? [null],
      pages: (history?.pages ?? [{ items: [], earlier: undefined }]).map((page, index) => ({
        ...page,
        items: change(page.items, index),
      })),
    }));
    if (isBehind) void invalidateReads(client, HISTORY);
  };
}

export function useAddToHistory() {
  const amend = useAmendHistory();
  return (added: Exchange) => {
    const draftId = added.outcome ? undefined : added.reply?.draft?.id;
    const afterwards = (item: Exchange): Exchange =>
      draftId && item.reply?.draft?.id === draftId ? { ...item, outcome: 'replaced' } : item;
    return amend((items, page) => [
      ...(page === 0 ? [added] : []),
      ...items.filter(({ id }) => id !== added.id).map(afterwards),
    ]);
  };
}

export function useSettleDraft(messageId: string) {
  const { company } = useMember();
  const amend = useAmendHistory();
  const show = (outcome: DraftOutcome) =>
    amend((items) => items.map((item) => (item.id === messageId ? { ...item, outcome } : item)));

  return {
    dismiss: () => settleDraft(company.id, messageId, 'dismissed').then(() => show('dismissed')),
    markConfirmed() {
      // If this is lost, the server still sees that the record exists.
      settleDraft(company.id, messageId, 'confirmed').catch(() => {});
      return show('confirmed');
    },
  };
}
