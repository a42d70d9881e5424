import type { ReactNode } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import { Fill, Touch, useIsDesk } from '@/components/kit';
import { useT } from '@/locales';
import { theme } from '@/theme';

const SWIPE_PX = 12;

interface Props {
  map: ReactNode;
  expanded: boolean;
  onExpand: (expanded: boolean) => void;
  children: ReactNode;
}

/** A map with a panel beside it at a desk, and on a phone below it, from where it can be raised. */
export function MapWithPanel({ map, expanded, onExpand, children }: Props) {
  const t = useT();
  if (useIsDesk()) {
    return (
      <Fill gap={2} style={styles.desk}>
        <View style={[styles.framed, styles.side]}>{children}</View>
        <Fill style={styles.framed}>{map}</Fill>
      </Fill>
    );
  }

  const swipe = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { dy }) => Math.abs(dy) > SWIPE_PX,
    onPanResponderRelease: (_, { vy, dy }) => onExpand((dy || vy) < 0),
  });
  return (
    <Fill style={styles.ground}>
      <View aria-hidden={expanded} style={styles.map}>
        {map}
      </View>
      <View style={[styles.panel, expanded && styles.expanded]}>
        <View {...swipe.panHandlers}>
          <Touch
            aria-label={t(expanded ? 'map.showMap' : 'map.showMore')}
            hitSlop={{ top: 10, bottom: 10 }}
            onPress={() => onExpand(!expanded)}
            style={styles.handle}
          >
            <View style={styles.grip} />
          </Touch>
        </View>
        {children}
      </View>
    </Fill>
  );
}

const MAP_SHARE = '48%';

const styles = StyleSheet.create({
  desk: { flexDirection: 'row', paddingHorizontal: theme.space(2), paddingBottom: theme.space(2) },
  framed: {
    overflow: 'hidden',
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
  },
  side: {
    width: theme.widths.panel,
    paddingTop: theme.space(2),
    backgroundColor: theme.colors.card,
  },
  ground: { backgroundColor: theme.map.ground, overflow: 'hidden' },
  map: { height: MAP_SHARE },
  panel: {
    position: 'absolute',
    top: MAP_SHARE,
    bottom: 0,
    left: -1,
    right: -1,
    backgroundColor: theme.colors.card,
    borderColor: theme.colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: theme.radius.card,
    borderTopRightRadius: theme.radius.card,
  },
  expanded: { top: 0 },
  handle: { height: 28, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 40, height: 4, borderRadius: 2, backgroundColor: theme.colors.border },
});
