import { useState } from 'react';
import {
  Avatar,
  Badge,
  Chip,
  Chips,
  ListScreen,
  matchesSearch,
  Row,
  SearchField,
} from '@/components/kit';
import { useWages } from '@/hooks/members';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { dailyText } from './wage-text';

export function WagesScreen() {
  const t = useT();
  const open = useOpen();
  const query = useWages();
  const [search, setSearch] = useState('');
  const [onlyUnset, setOnlyUnset] = useState(false);
  const everyone = query.data ?? [];
  const unset = everyone.filter(({ wage }) => !wage);

  return (
    <ListScreen
      title={t('members.wages.title')}
      query={query}
      toolbar={
        <>
          <SearchField label={t('members.wages.search')} value={search} onChange={setSearch} />
          <Chips>
            <Chip
              label={`${t('common.all')} ${everyone.length}`}
              chosen={!onlyUnset}
              onPress={() => setOnlyUnset(false)}
            />
            <Chip
              label={`${t('members.wages.unset')} ${unset.length}`}
              chosen={onlyUnset}
              onPress={() => setOnlyUnset(true)}
            />
          </Chips>
        </>
      }
      items={(onlyUnset ? unset : everyone).filter(({ name }) => matchesSearch(search, name))}
      row={({ id, name, active, wage }) => (
        <Row
          leading={<Avatar name={name} />}
          title={name}
          detail={[wage && dailyText(t, wage), !active && t('members.statuses.inactive')]}
          trailing={wage ? undefined : <Badge tone="warning" label={t('members.wages.unset')} />}
          onPress={() => open('wage', { memberId: id })}
        />
      )}
      empty={
        search
          ? { icon: 'search-outline', title: t('common.noMatch'), text: t('common.noMatchHelp') }
          : { icon: 'checkmark', title: t('members.wages.allSet') }
      }
    />
  );
}
