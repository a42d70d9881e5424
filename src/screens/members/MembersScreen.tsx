import { useState } from 'react';
import {
  Avatar,
  Button,
  Chip,
  Chips,
  IconButton,
  ListScreen,
  matchesSearch,
  Notice,
  Row,
  SearchField,
  useIsDesk,
} from '@/components/kit';
import { useMay } from '@/context/MemberProvider';
import { type ListedMember, useMembers } from '@/hooks/members';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { StatusBadge } from './StatusBadge';

const FILTERS = ['all', 'worker', 'manager', 'admin', 'invited', 'noLogin', 'inactive'] as const;
type Filter = (typeof FILTERS)[number];

const passes =
  (filter: Filter) =>
  ({ role, status }: ListedMember) =>
    ['all', role, status].includes(filter);

function labelOf(filter: Filter) {
  if (filter === 'all') return 'common.all';
  return filter === 'worker' || filter === 'manager' || filter === 'admin'
    ? (`members.roles.${filter}` as const)
    : (`members.statuses.${filter}` as const);
}

export function MembersScreen() {
  const t = useT();
  const open = useOpen();
  const query = useMembers();
  const isDesk = useIsDesk();
  const setsWages = useMay('payroll');
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const members = query.data ?? [];
  const toDelete = members.filter(
    ({ status, deletionRequestedAt }) => status === 'deleting' || deletionRequestedAt !== null,
  );

  return (
    <ListScreen
      title={t('members.title')}
      query={query}
      actions={
        setsWages && (
          <IconButton
            icon="cash-outline"
            label={t('members.wages.title')}
            onPress={() => open('wages')}
          />
        )
      }
      toolbar={
        <>
          <SearchField label={t('members.search')} value={search} onChange={setSearch} />
          <Chips>
            {FILTERS.map((each) => {
              const count = members.filter(passes(each)).length;
              return (
                (count > 0 || each === filter) && (
                  <Chip
                    key={each}
                    label={`${t(labelOf(each))} ${count}`}
                    chosen={each === filter}
                    onPress={() => setFilter(each)}
                  />
                )
              );
            })}
          </Chips>
        </>
      }
      header={
        toDelete.length > 0 &&
        toDelete.map(({ id, name, status }) => (
          <Notice
            key={id}
            tone="warning"
            text={
              status === 'deleting'
                ? t('members.deletion.unfinished')
                : t('members.deletion.requested', { name })
            }
            onPress={() => open('member', { memberId: id })}
          />
        ))
      }
      items={members
        .filter(passes(filter))
        .filter(({ name, email }) => matchesSearch(search, name, email))}
      row={({ id, name, role, status, email, phone }) => (
        <Row
          leading={<Avatar name={name} />}
          title={name}
          detail={[t(`members.roles.${role}`), isDesk && email, isDesk && phone]}
          trailing={status === 'active' ? undefined : <StatusBadge status={status} />}
          onPress={() => open('member', { memberId: id })}
        />
      )}
      empty={{ icon: 'search-outline', title: t('common.noMatch'), text: t('common.noMatchHelp') }}
      footer={
        <Button
          icon="person-add-outline"
          label={t('members.invite')}
          onPress={() => open('invite')}
        />
      }
    />
  );
}
