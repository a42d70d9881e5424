import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  Button,
  Chip,
  Chips,
  Empty,
  Loaded,
  matchesSearch,
  Screen,
  SearchField,
  useIsDesk,
  usePullToRefresh,
} from '@/components/kit';
import { columnStyle } from '@/components/kit/Screen';
import { useMay } from '@/context/MemberProvider';
import { useOpen } from '@/hooks/navigation';
import { useProjects } from '@/hooks/projects';
import { useT } from '@/locales';
import { theme } from '@/theme';
import { ProjectCard } from './ProjectCard';

function NoProjects({ isSearch, isDone }: { isSearch: boolean; isDone: boolean }) {
  const t = useT();
  const manages = useMay('projectsManage');
  if (isSearch)
    return (
      <Empty icon="search-outline" title={t('common.noMatch')} text={t('common.noMatchHelp')} />
    );
  const reason = isDone ? 'done' : manages ? 'company' : 'mine';
  return (
    <Empty
      icon="briefcase-outline"
      title={t(`projects.none.${reason}.title`)}
      text={t(`projects.none.${reason}.text`)}
    />
  );
}

export function ProjectsScreen() {
  const t = useT();
  const open = useOpen();
  const isDesk = useIsDesk();
  const [isDone, setDone] = useState(false);
  const [search, setSearch] = useState('');
  const query = useProjects(isDone);
  const refreshControl = usePullToRefresh(query);
  const columns = isDesk ? 2 : 1;
  const add = useMay('projectsManage') && (
    <Button
      compact={isDesk}
      icon="add"
      label={t('projects.add')}
      onPress={() => open('newProject')}
    />
  );

  return (
    <Screen
      fill
      title={t('projects.title')}
      width="columns"
      query={query}
      actions={isDesk && add}
      footer={!isDesk && add}
      toolbar={
        <>
          <SearchField label={t('projects.search')} value={search} onChange={setSearch} />
          <Chips>
            <Chip label={t('projects.current')} chosen={!isDone} onPress={() => setDone(false)} />
            <Chip
              label={t('projects.statuses.done')}
              chosen={isDone}
              onPress={() => setDone(true)}
            />
          </Chips>
        </>
      }
    >
      <Loaded query={query}>
        {(projects) => (
          <FlatList
            key={columns}
            tabIndex={0}
            numColumns={columns}
            data={projects.filter(({ name, client }) => matchesSearch(search, name, client))}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[columnStyle('columns'), styles.cards]}
            ListEmptyComponent={<NoProjects isSearch={projects.length > 0} isDone={isDone} />}
            renderItem={({ item }) => (
              <View style={[styles.cell, isDesk && styles.half]}>
                <ProjectCard {...item} />
              </View>
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, paddingHorizontal: theme.space(1.25), paddingBottom: theme.space(1.25) },
  cell: { paddingHorizontal: theme.space(0.75), paddingBottom: theme.space(1.5) },
  half: { width: '50%' },
});
