import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider, Loaded, Screen, usePullToRefresh } from '@/components/kit';
import { MapWithPanel } from '@/components/map/MapWithPanel';
import { useMember } from '@/context/MemberProvider';
import { useMayCorrect } from '@/hooks/corrections';
import { useShiftStory } from '@/hooks/shifts';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { dayOf } from '@domain/time';
import { CallButton } from './CallButton';
import { Replay } from './Replay';
import { ShiftActions } from './ShiftActions';
import { StoryFacts } from './StoryFacts';
import { StoryMap } from './StoryMap';

/** A shift's story. The worker sees exactly what their manager does. */
export function ShiftScreen({ shiftId }: { shiftId: string }) {
  const t = useT();
  const format = useFormat();
  const me = useMember();
  const { query, story } = useShiftStory(shiftId);
  const mayCorrect = useMayCorrect(story?.member.id) && !story?.voided && !story?.isPaid;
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
  const phone = story.status === 'active' && member.id !== me.id ? member.phone : null;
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
        {(phone !== null || mayCorrect) && (
          <View style={styles.actions}>
            {phone && <CallButton phone={phone} />}
            {mayCorrect && <ShiftActions story={story} />}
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
});
