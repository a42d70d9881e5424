import { fetchInbox, fetchUnreadCount, markRead, type MessageRange } from '@/services/inbox';
import { MINUTE } from '@domain/time';
import { useRead, useWrite } from './data';
import { usePagedList } from './pages';

export type { InboxMessage } from '@/services/inbox';

export const useUnreadCount = () =>
  useRead(['unread-count'], fetchUnreadCount, { refetchInterval: 2 * MINUTE }).data ?? 0;

export const useInbox = (search: string) => usePagedList(['inbox'], search, fetchInbox);

export const useMarkRead = () =>
  useWrite((range: MessageRange, { companyId }) => markRead(companyId, range));
