import { createContext, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { Unreachable } from '@domain/refusal';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Fill, Inline, Stack, useIsDesk } from './layout';
import type { Reading } from './Loaded';
import { canPull, usePullToRefresh } from './refresh';
import { Text } from './Text';

/** Where a screen stands: whether it has a way back, and whether the tab bar is below it. */
export const PlacementContext = createContext<{ back?: () => void; aboveTabs?: boolean }>({});

export interface ScreenProps {
  title: ReactNode;
  subtitle?: string;
  actions?: ReactNode;
  /** Stays under the header while the rest scrolls. */
  toolbar?: ReactNode;
  /** The main action. On a phone it is pinned within reach of the thumb. */
  footer?: ReactNode;
  /** Gives the screen its refresh, and its "as of last sync". */
  query?: Reading;
  width?: 'form' | 'page' | 'columns' | 'full';
  /** The children fill the screen and scroll by themselves. */
  fill?: boolean;
  children: ReactNode;
}

export const columnStyle = (width: ScreenProps['width'] = 'page') =>
  ({
    width: '100%',
    maxWidth: width === 'full' ? undefined : theme.widths[width],
    alignSelf: 'center',
    paddingHorizontal: theme.space(2),
  }) as const;

function Staleness({ query }: { query: Reading }) {
  const t = useT();
  const format = useFormat();
  if (!(query.error instanceof Unreachable) || query.data === undefined) return null;
  return (
    <Inline gap={1} style={[styles.indented, styles.toolbar]}>
      <Icon name="cloud-offline-outline" size={16} color={theme.colors.warning} />
      <Text kind="tag" color="warning">
        {t('common.asOfLastSync', { time: format.dateTime(query.dataUpdatedAt) })}
      </Text>
    </Inline>
  );
}

function Header({ title, subtitle, actions, query }: ScreenProps) {
  const t = useT();
  const { back } = use(PlacementContext);

  return (
    <Inline gap={1} style={styles.header}>
      {back && (
        <View style={styles.back}>
          <IconButton look="plain" icon="arrow-back" label={t('common.back')} onPress={back} />
        </View>
      )}
      <Fill style={!back && styles.indented}>
        {typeof title === 'string' ? (
          <Text kind="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
        ) : (
          title
        )}
        {subtitle && (
          <Text kind="hint" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Fill>
      {actions}
      {query && !canPull && (
        <IconButton icon="refresh" label={t('common.refresh')} onPress={query.refetch} />
      )}
    </Inline>
  );
}

export function Screen(props: ScreenProps) {
  const { toolbar, footer, query, fill, children } = props;
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  const { aboveTabs } = use(PlacementContext);
  const refreshControl = usePullToRefresh(query);
  const column = columnStyle(props.width);
  const isPinned = fill || !isDesk;
  const isWide = isDesk && (props.width === 'columns' || props.width === 'full');
  const actions = footer && (
    <Stack gap={1} style={isWide && styles.cornered}>
      {footer}
    </Stack>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Fill
        style={{
          paddingTop: insets.top + (isDesk ? theme.space(2) : 0),
          paddingBottom: aboveTabs ? 0 : insets.bottom,
        }}
      >
        <View style={column}>
          <Header {...props} />
          {query && <Staleness query={query} />}
          {toolbar && (
            <Stack gap={1} style={styles.toolbar}>
              {toolbar}
            </Stack>
          )}
        </View>
        {fill ? (
          <Fill>{children}</Fill>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[column, styles.content]}
          >
            {children}
            {!isPinned && actions}
          </ScrollView>
        )}
        {isPinned && footer && <View style={[column, styles.footer]}>{actions}</View>}
      </Fill>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.colors.page },
  header: { minHeight: 72, paddingVertical: theme.space(1.5) },
  back: { marginHorizontal: -theme.space(1) },
  indented: { paddingLeft: theme.space(1) },
  toolbar: { paddingBottom: theme.space(1) },
  content: { flexGrow: 1, gap: theme.space(1.5), paddingBottom: theme.space(2) },
  // As wide as the right one of two columns.
  cornered: {
    width: '100%',
    maxWidth: theme.widths.columns / 2 - theme.space(3),
    alignSelf: 'flex-end',
  },
  footer: { paddingTop: theme.space(1), paddingBottom: theme.space(1.5) },
});
