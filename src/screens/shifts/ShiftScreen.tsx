import { useState } from 'react';
import { Linking, ScrollView, StyleSheet, View } from 'react-native';
import { Divider, IconButton, Loaded, Screen, usePullToRefresh } from '@/components/kit';
import { MapWithPanel } from '@/components/map/MapWithPanel';
import { useMay, useMember } from '@/context/MemberProvider';
import { useShiftStory } from '@/hooks/shifts';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { dayOf } from '@domain/time';
import { CloseShiftButton } from './CloseShiftButton';
import { Replay } from './Replay';
import { StoryFacts } from './StoryFacts';
import { StoryMap } from './StoryMap';

/** A shift's story. The worker sees exactly what their manager does. */
export function ShiftScreen({ shiftId }: { shiftId: string }) {
  const t = useT();
  const format = useFormat();
  const me = useMember();
  const mayClose = useMay('attendance');
  const { query, story } = useShiftStory(shiftId);
  const refreshControl = usePullToRefresh(query);
  const [position, setPosition] = useState(1);
  const [expanded, setExpanded] = useState(false);

  if (!story) {
    return (
      <Screen width="full" title={t('shifts.title')} query={query}>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }

  const { member, project, clockInAt, until } = story;
  const isMine = member.id === me.id;
  const moment = clockInAt + position * (until - clockInAt);

  return (
    <Screen
      fill
      width="full"
      title={member.name}
      subtitle={`${format.shortDay(dayOf(clockInAt, format.zone))} · ${project?.name ?? t('clock.noProject')}`}
      query={query}
    >
      <MapWithPanel
        expanded={expanded}
        onExpand={setExpanded}
        map={<StoryMap story={story} moment={moment} />}
      >
        <ScrollView
          tabIndex={0}
          refreshControl={refreshControl}
          contentContainerStyle={styles.panel}
        >
          {story.route.sightings.length > 1 && (
            <>
              <Replay position={position} moment={moment} onSeek={setPosition} />
              <Divider />
            </>
          )}
          <StoryFacts story={story} />
        </ScrollView>
        {story.status === 'active' && !isMine && (
          <View style={styles.actions}>
            {member.phone && (
              <IconButton
                icon="call-outline"
                label={t('shifts.call')}
                onPress={() => Linking.openURL(`tel:${member.phone}`)}
              />
            )}
            <View style={styles.close}>{mayClose && <CloseShiftButton story={story} />}</View>
          </View>
        )}
      </MapWithPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: theme.space(1.5),
    paddingHorizontal: theme.space(2),
    paddingBottom: theme.space(1),
  },
  actions: {
    flexDirection: 'row',
    gap: theme.space(1),
    paddingHorizontal: theme.space(2),
    paddingVertical: theme.space(1.5),
  },
  close: { flex: 1 },
});
