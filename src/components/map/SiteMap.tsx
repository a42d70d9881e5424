import { useMemo, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/kit';
import { useT } from '@/locales';
import { theme } from '@/theme';
import type { ProjectPlace } from '@domain/geo';
import type { Fix } from '@domain/tracking/fix';
import { Canvas } from './Canvas';
import { Scale } from './Scale';
import {
  type Area,
  boundsAround,
  cornersOf,
  type MapLine,
  type MapPin,
  type Scene,
  showsAll,
  sitesOf,
  type Viewport,
  zoomed,
} from './scene';
import { siteLabels } from './site-labels';

const NO_LINES: MapLine[] = [];

interface Props {
  /** What to keep in view. Once the user zooms in or drags away, only a new `frameKey` moves the map. */
  frame: Area[];
  frameKey: string;
  projects: ProjectPlace[];
  pins: (viewport: Viewport) => MapPin[];
  lines?: MapLine[];
  /** Drawn as the circle that it may be anywhere in. */
  uncertain?: Fix | null;
  /** A preview cannot be moved. */
  preview?: boolean;
  /** Makes it a map to choose a place on, with buttons to zoom, since the plain ground has no pinch. */
  onPick?: Scene['onPick'];
}

/** Every map in the app: project sites and a scale, under the screen's own pins and lines. */
export function SiteMap({
  frame,
  frameKey,
  projects,
  pins,
  lines = NO_LINES,
  uncertain,
  preview,
  onPick,
}: Props) {
  const t = useT();
  const [size, setSize] = useState<LayoutRectangle>();
  const [viewport, setViewport] = useState<Viewport>();
  const reframed = () => ({ key: frameKey, bounds: boundsAround(frame) });
  const [framed, setFramed] = useState(reframed);
  const hasLostSomething =
    viewport && showsAll(viewport, cornersOf(framed.bounds)) && !showsAll(viewport, frame);
  if (framed.key !== frameKey || (hasLostSomething && !onPick)) setFramed(reframed());
  const zoom = (factor: number) =>
    viewport && setFramed({ key: frameKey, bounds: zoomed(viewport, factor, frame[0]) });

  const sites = useMemo(() => sitesOf(projects), [projects]);
  const circles = useMemo(
    (): Scene['circles'] => [
      ...sites.map((site) => ({ ...site, kind: 'site' as const })),
      ...(uncertain?.acc
        ? [{ ...uncertain, id: 'accuracy', kind: 'accuracy' as const, radiusM: uncertain.acc }]
        : []),
    ],
    [sites, uncertain],
  );

  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
      testID="map"
    >
      {size && (
        <View style={[StyleSheet.absoluteFill, preview && styles.preview]}>
          <Canvas
            width={size.width}
            height={size.height}
            bounds={framed.bounds}
            padding={preview ? 32 : 56}
            circles={circles}
            lines={lines}
            pins={viewport ? [...siteLabels(sites, viewport), ...pins(viewport)] : []}
            interactive={!preview}
            onViewport={setViewport}
            onPick={onPick}
          />
        </View>
      )}
      {viewport && <Scale zoom={viewport.zoom} />}
      {!preview && (
        <View style={styles.fit}>
          <IconButton
            icon="scan-outline"
            label={t('map.fit')}
            onPress={() => setFramed(reframed())}
          />
        </View>
      )}
      {onPick && (
        <View style={[styles.fit, styles.zoom]}>
          <IconButton
            look="plain"
            icon="add"
            label={t('attachments.zoomIn')}
            onPress={() => zoom(1 / 4)}
          />
          <IconButton
            look="plain"
            icon="remove"
            label={t('attachments.zoomOut')}
            onPress={() => zoom(2)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: theme.map.ground },
  preview: { pointerEvents: 'none' },
  fit: {
    position: 'absolute',
    top: theme.space(1.5),
    right: theme.space(2),
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.card,
  },
  zoom: { top: theme.space(2.5) + theme.target, borderWidth: 1, borderColor: theme.colors.outline },
});
