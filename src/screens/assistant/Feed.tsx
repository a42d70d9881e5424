import { Fragment, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Text, usePullToRefresh } from '@/components/kit';
import { columnStyle } from '@/components/kit/Screen';
import type { Turn, useChat } from '@/hooks/assistant';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { type Day, dayOf } from '@domain/time';

/** Says where it stands, once. A browser lays out a hidden tab with no width, which does not count. */
function Anchor({ onPlaced }: { onPlaced: (y: number) => void }) {
  const isPlaced = useRef(false);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        if (isPlaced.current || layout.width === 0) return;
        isPlaced.current = true;
        onPlaced(layout.y);
      }}
    />
  );
}

function DayLine({ day }: { day: Day }) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  return (
    <Text kind="tag" color="hint" center role="heading" aria-level={2} style={styles.day}>
      {day === today ? t('assistant.today') : format.fullDay(day)}
    </Text>
  );
}

interface Props {
  history: ReturnType<typeof useChat>['history'];
  turns: Turn[];
  turn: (turn: Turn) => ReactNode;
  /** Follows the last turn. */
  children: ReactNode;
}

/**
 * It scrolls to the start of the newest turn, so that a long reply is read from its top, and keeps
 * the reader's place when earlier turns are loaded above.
 */
export function Feed({ history, turns, turn, children }: Props) {
  const t = useT();
  const { zone } = useFormat();
  const refreshControl = usePullToRefresh(history);
  const scroller = useRef<ScrollView>(null);

  const newest = turns.at(-1);
  const news = [
    newest?.id,
    newest?.isWaiting,
    Boolean(newest?.reply),
    Boolean(history.data),
  ].join();
  const [place, setPlace] = useState<{ id?: string; news: string }>();
  const anchorId = place?.news === news ? place.id : newest?.id;
  const days = turns.map(({ at }) => dayOf(at, zone));

  async function showEarlier() {
    await history.fetchNextPage({ throwOnError: true });
    setPlace({ id: turns[0]?.id, news });
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={styles.feed}
      contentContainerStyle={[columnStyle(), styles.content]}
    >
      {history.hasNextPage && (
        <Button
          compact
          look="plain"
          icon="arrow-up"
          label={t('assistant.earlier')}
          onPress={showEarlier}
        />
      )}
      {turns.map((each, index) => (
        <Fragment key={each.id}>
          {days[index] !== days[index - 1] && <DayLine day={days[index]!} />}
          {each.id === anchorId && (
            <Anchor
              key={news}
              onPlaced={(y) => scroller.current?.scrollTo({ y, animated: false })}
            />
          )}
          {turn(each)}
        </Fragment>
      ))}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  feed: { borderBottomWidth: 1, borderBottomColor: theme.colors.border },
  content: { flexGrow: 1, paddingBottom: theme.space(0.5) },
  day: { paddingVertical: theme.space(1) },
});
