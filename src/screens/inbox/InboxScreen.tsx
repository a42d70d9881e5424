import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { Badge, Button, ListScreen, Row, SearchField, Text } from '@/components/kit';
import { type InboxMessage, useInbox, useMarkRead } from '@/hooks/inbox';
import { useToday } from '@/hooks/time';
import { useLanguage, useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { type Day, dayOf } from '@domain/time';

function MessageRow({ message, today }: { message: InboxMessage; today: Day }) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const linkTo = useLinkTo();
  const markRead = useMarkRead();
  const { id, title, body, link, at, isUnread } = message;
  const day = dayOf(at, format.zone);
  const when = day === today ? format.time(at) : format.dayAndMonth(day);

  function read() {
    // Without signal it stays unread, which must not keep the record from opening.
    if (isUnread) markRead({ firstId: id, lastId: id }).catch(() => {});
    if (link) linkTo(link);
  }

  return (
    <Row
      title={title[language]}
      detail={body[language]}
      badge={
        isUnread ? (
          <Badge tone="warning" label={`${t('inbox.unread')} · ${when}`} />
        ) : (
          <Text kind="caption" style={{ flexShrink: 0 }}>
            {when}
          </Text>
        )
      }
      onPress={link || isUnread ? read : undefined}
    />
  );
}

export function InboxScreen() {
  const t = useT();
  const markRead = useMarkRead();
  const today = useToday();
  const [search, setSearch] = useState('');
  const { firstPage, ...list } = useInbox(search);
  const [newest] = list.items;
  const isSearching = search !== '';

  return (
    <ListScreen
      {...list}
      title={t('inbox.title')}
      toolbar={
        (newest || isSearching) && (
          <SearchField label={t('inbox.search')} value={search} onChange={setSearch} />
        )
      }
      row={(message) => <MessageRow message={message} today={today} />}
      empty={
        isSearching
          ? { icon: 'search-outline', title: t('common.noMatch'), text: t('common.noMatchHelp') }
          : { icon: 'notifications-outline', title: t('inbox.empty'), text: t('inbox.emptyHelp') }
      }
      footer={
        newest &&
        !isSearching &&
        Boolean(firstPage?.unread) && (
          <Button
            look="outline"
            icon="checkmark-done"
            label={t('inbox.markAllRead')}
            onPress={() => markRead({ lastId: newest.id })}
          />
        )
      }
    />
  );
}
