import { useState } from 'react';
import { Card, ListScreen, Notice, SearchField } from '@/components/kit';
import { useMember } from '@/context/MemberProvider';
import { useAdvanceBook } from '@/hooks/advances';
import { useT } from '@/locales';
import { BookRow } from './BookRow';
import { useNewAdvanceButton } from './NewAdvanceButton';
import { StandingFacts } from './StandingFacts';

/** One member's advances and repayments. Beside the list, it leaves the main action to that. */
export function AdvanceBookScreen({
  memberId,
  isBeside,
}: {
  memberId: string;
  isBeside?: boolean;
}) {
  const t = useT();
  const isMine = useMember().id === memberId;
  const newAdvance = useNewAdvanceButton(memberId);
  const [search, setSearch] = useState('');
  const { firstPage: book, ...list } = useAdvanceBook(memberId, search);
  const hasAny = list.items.length > 0 || search !== '';

  return (
    <ListScreen
      {...list}
      title={isMine ? t('advances.mine') : (book?.name ?? t('advances.title'))}
      subtitle={book && !isMine ? t('advances.title') : undefined}
      toolbar={
        hasAny && (
          <SearchField label={t('advances.searchBook')} value={search} onChange={setSearch} />
        )
      }
      header={
        book &&
        hasAny && (
          <>
            <Card gap={1}>
              <StandingFacts total standing={book.standing} />
            </Card>
            {!book.active && book.standing.owed > 0 && (
              <Notice
                tone="warning"
                title={t('advances.inactive')}
                text={t('advances.inactiveHelp')}
              />
            )}
          </>
        )
      }
      row={(entry) => <BookRow entry={entry} />}
      empty={
        search
          ? { icon: 'search-outline', title: t('common.noMatch'), text: t('common.noMatchHelp') }
          : {
              icon: 'cash-outline',
              title: t('advances.empty.all.title'),
              text: t('advances.empty.all.text'),
            }
      }
      footer={book?.active && !isBeside && newAdvance}
    />
  );
}
