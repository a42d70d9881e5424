import { useState } from 'react';
import {
  Avatar,
  Badge,
  Button,
  ListScreen,
  matchesSearch,
  Row,
  SearchField,
} from '@/components/kit';
import { useMember } from '@/context/MemberProvider';
import { useMembers } from '@/hooks/members';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';

export function MembersScreen() {
  const t = useT();
  const open = useOpen();
  const query = useMembers();
  const { company } = useMember();
  const [search, setSearch] = useState('');

  return (
    <ListScreen
      title={t('members.title')}
      subtitle={company.name}
      query={query}
      toolbar={<SearchField label={t('members.search')} value={search} onChange={setSearch} />}
      items={(query.data ?? []).filter(({ name, email }) => matchesSearch(search, name, email))}
      row={({ name, email, role, active }) => (
        <Row
          leading={<Avatar name={name} />}
          title={name}
          detail={[email]}
          badge={
            active ? (
              <Badge label={t(`members.roles.${role}`)} />
            ) : (
              <Badge tone="bad" label={t('members.inactive')} />
            )
          }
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
