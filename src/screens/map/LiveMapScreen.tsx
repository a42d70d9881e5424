import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CrewRow } from '@/components/CrewRow';
import {
  Divider,
  Empty,
  IconButton,
  Loaded,
  matchesSearch,
  Screen,
  SearchField,
  useIsDesk,
  usePullToRefresh,
} from '@/components/kit';
import { MapWithPanel } from '@/components/map/MapWithPanel';
import { sitesOf } from '@/components/map/scene';
import { SiteMap } from '@/components/map/SiteMap';
import { useLiveMap } from '@/hooks/map';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { useCrewPins } from './crew-pins';
import { type CrewFilter, CrewFilters, passes } from './CrewFilters';

export function LiveMapScreen() {
  const t = useT();
  const format = useFormat();
  const isDesk = useIsDesk();
  const { query, crew } = useLiveMap();
  const refreshControl = usePullToRefresh(query);
  const [filter, setFilter] = useState<CrewFilter>({});
  const [typed, setTyped] = useState('');
  const [expanded, setExpanded] = useState(false);
  const search = useDeferredValue(typed);

  const projects = query.data?.projects ?? [];
  const shown = useMemo(
    () =>
      crew.filter(
        (worker) =>
          passes(worker, filter) && matchesSearch(search, worker.name, worker.project?.name),
      ),
    [crew, filter, search],
  );
  const pins = useCrewPins(shown, (group) => setFilter({ ...filter, group }));
  const positions = shown.flatMap(({ ping }) => (ping ? { ...ping, radiusM: 250 } : []));

  const empty =
    crew.length === 0 ? (
      <Empty icon="people-outline" title={t('map.nobody')} text={t('map.nobodyHelp')} />
    ) : (
      <Empty icon="search-outline" title={t('common.noMatch')} text={t('common.noMatchHelp')} />
    );

  return (
    <Screen
      fill
      width="full"
      title={t('map.title')}
      subtitle={
        query.data && !query.error
          ? t('map.updated', { time: format.zonedTime(query.data.now) })
          : undefined
      }
      query={query}
      actions={
        !isDesk && (
          <IconButton
            icon={expanded ? 'map-outline' : 'search-outline'}
            label={t(expanded ? 'map.tab' : 'common.search')}
            onPress={() => setExpanded(!expanded)}
          />
        )
      }
      toolbar={<CrewFilters crew={crew} projects={projects} filter={filter} onChange={setFilter} />}
    >
      <MapWithPanel
        expanded={expanded}
        onExpand={setExpanded}
        map={
          <SiteMap
            frame={positions.length > 0 ? positions : sitesOf(projects)}
            frameKey={JSON.stringify([filter, search, positions.length > 0, projects.length > 0])}
            projects={projects}
            pins={pins}
          />
        }
      >
        {(isDesk || expanded || typed !== '') && (
          <View style={styles.search}>
            <SearchField
              label={t('map.search')}
              value={typed}
              onChange={setTyped}
              onFocus={() => setExpanded(true)}
            />
          </View>
        )}
        <Loaded query={query}>
          {() => (
            <FlatList
              data={shown}
              keyExtractor={({ shiftId }) => shiftId}
              renderItem={({ item }) => <CrewRow worker={item} />}
              ItemSeparatorComponent={Divider}
              ListEmptyComponent={empty}
              refreshControl={refreshControl}
              keyboardShouldPersistTaps="handled"
              windowSize={5}
              contentContainerStyle={styles.list}
            />
          )}
        </Loaded>
      </MapWithPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: theme.space(2), paddingBottom: theme.space(1) },
  list: { flexGrow: 1, paddingHorizontal: theme.space(2) },
});
