import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { theme } from '@/theme';
import { Empty, type EmptyProps } from './Empty';
import { Stack } from './layout';
import { Loaded } from './Loaded';
import { usePullToRefresh } from './refresh';
import { Divider } from './Row';
import { columnStyle, Screen, type ScreenProps } from './Screen';

interface Props<Item> extends Omit<ScreenProps, 'children' | 'fill'> {
  items: Item[];
  row: (item: Item) => ReactElement;
  /** The item whose detail pane is open. Its row is highlighted. */
  selectedId?: string;
  /** Scrolls away above the rows. */
  header?: ReactNode;
  empty: EmptyProps;
  onEndReached?: () => void;
}

/** A screen of rows in one card. Only the rows in view are drawn. */
export function ListScreen<Item extends { id: string }>({
  items,
  row,
  selectedId,
  header,
  empty,
  onEndReached,
  ...screen
}: Props<Item>) {
  const refreshControl = usePullToRefresh(screen.query);
  const list = (
    <FlatList
      tabIndex={0}
      data={items}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      windowSize={7}
      contentContainerStyle={[columnStyle(screen.width), styles.content]}
      ListHeaderComponent={
        header ? (
          <Stack gap={1.5} style={styles.header}>
            {header}
          </Stack>
        ) : null
      }
      ListEmptyComponent={<Empty {...empty} />}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            item.id === selectedId && styles.selected,
            index === 0 && styles.first,
            index === items.length - 1 && styles.last,
          ]}
        >
          {index > 0 && <Divider />}
          {row(item)}
        </View>
      )}
    />
  );
  return (
    <Screen fill {...screen}>
      {screen.query ? <Loaded query={screen.query}>{() => list}</Loaded> : list}
    </Screen>
  );
}

const corner = theme.radius.card;

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: theme.space(0.5), paddingBottom: theme.space(2) },
  header: { paddingBottom: theme.space(1.5) },
  row: {
    paddingHorizontal: theme.space(2),
    backgroundColor: theme.colors.card,
    borderColor: theme.colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  selected: { backgroundColor: theme.colors.field },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: corner,
    borderTopRightRadius: corner,
    paddingTop: 4,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: corner,
    borderBottomRightRadius: corner,
    paddingBottom: 4,
  },
});
