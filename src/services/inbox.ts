import { z } from 'zod';
import { words } from '@domain/notifications';
import { rpc, saved } from './call';
import { pageArgs, type PageRequest } from './pages';

const message = z.object({
  id: z.string(),
  title: words,
  body: words,
  link: z.string().nullable(),
  at: z.number(),
  isUnread: z.boolean(),
});

const inboxPage = z.object({ items: z.array(message), unread: z.number() });

export type InboxMessage = z.output<typeof message>;

export const fetchInbox = (page: PageRequest) => rpc('inbox_page', pageArgs(page), inboxPage);

export const fetchUnreadCount = (companyId: string) =>
  rpc('unread_count', { p_company: companyId }, z.number());

export interface MessageRange {
  /** From the oldest, unless given. */
  firstId?: string;
  lastId: string;
}

export const markRead = (companyId: string, { firstId = '0', lastId }: MessageRange) =>
  rpc(
    'mark_read',
    { p_company: companyId, p_first: Number(firstId), p_last: Number(lastId) },
    saved,
  );
