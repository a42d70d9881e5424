import type { ReactNode } from 'react';
import { Button, Card, Empty, Notice, SearchField } from '@/components/kit';
import type { EmptyProps } from '@/components/kit/Empty';
import type { Paging } from '@/hooks/projects';
import { describeError, useT } from '@/locales';

interface Props {
  search?: { value: string; onChange: (value: string) => void };
  paging: Paging;
  isEmpty: boolean;
  empty: EmptyProps;
  children: ReactNode;
}

/** What goes around the items of `useLongList`. */
export function LongList({ search, paging, isEmpty, empty, children }: Props) {
  const t = useT();
  return (
    <>
      {search && <SearchField label={t('common.search')} {...search} />}
      {search?.value && paging.error ? null : isEmpty ? (
        <Card>
          {search?.value ? (
            <Empty icon="search-outline" title={t('common.noMatch')} />
          ) : (
            <Empty {...empty} />
          )}
        </Card>
      ) : (
        children
      )}
      {paging.error ? (
        <Notice
          tone="warning"
          text={describeError(t, paging.error)}
          onPress={() => void paging.retry()}
        />
      ) : (
        paging.hasMore && (
          <Button
            compact
            look="outline"
            label={t('projects.showMore')}
            busy={paging.isReading}
            onPress={paging.showMore}
          />
        )
      )}
    </>
  );
}
