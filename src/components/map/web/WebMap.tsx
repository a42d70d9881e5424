import 'maplibre-gl/dist/maplibre-gl.css';
import { computeDestinationPoint } from 'geolib';
import { useEffect, useMemo, useState } from 'react';
import MapLibre, { Layer, type MapRef, Marker, Source } from 'react-map-gl/maplibre';
import { useT } from '@/locales';
import { settings } from '@/settings';
import { theme } from '@/theme';
import type { CanvasProps } from '../Canvas';
import { PressablePin } from '../PressablePin';
import type { Bounds, Scene } from '../scene';
import { GRID_IMAGE, gridImage, PLAIN_STYLE } from './ground';

const BEARINGS = Array.from({ length: 73 }, (_, step) => step * 5);

const collection = (features: Omit<GeoJSON.Feature, 'type'>[]): GeoJSON.FeatureCollection => ({
  type: 'FeatureCollection',
  features: features.map((feature) => ({ type: 'Feature', ...feature })),
});

function Circles({ circles }: Pick<Scene, 'circles'>) {
  const data = useMemo(
    () =>
      collection(
        circles.map((circle) => {
          const rim = BEARINGS.map((bearing) =>
            computeDestinationPoint(circle, circle.radiusM, bearing),
          );
          const coordinates = [rim.map(({ longitude, latitude }) => [longitude, latitude])];
          return {
            properties: { site: circle.kind === 'site' },
            geometry: { type: 'Polygon', coordinates },
          };
        }),
      ),
    [circles],
  );
  return (
    <Source type="geojson" data={data}>
      <Layer
        type="fill"
        paint={{ 'fill-color': ['case', ['get', 'site'], theme.map.siteFill, theme.map.halo] }}
      />
      <Layer
        type="line"
        filter={['get', 'site']}
        paint={{ 'line-color': theme.map.siteLine, 'line-width': 1.5, 'line-dasharray': [3, 2] }}
      />
    </Source>
  );
}

function Lines({ lines }: Pick<Scene, 'lines'>) {
  const data = useMemo(
    () =>
      collection(
        lines.map(({ points, guessed }) => ({
          properties: { guessed },
          geometry: { type: 'LineString', coordinates: points.map(({ lng, lat }) => [lng, lat]) },
        })),
      ),
    [lines],
  );
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return (
    <Source type="geojson" data={data}>
      <Layer
        type="line"
        filter={['get', 'guessed']}
        layout={layout}
        paint={{ 'line-color': theme.colors.hint, 'line-width': 3.5, 'line-dasharray': [0.1, 2.2] }}
      />
      <Layer
        type="line"
        filter={['!', ['get', 'guessed']]}
        layout={layout}
        paint={{ 'line-color': theme.colors.primary, 'line-width': 3.5 }}
      />
    </Source>
  );
}

/** MapLibre makes every marker a button, though the pin inside knows better what it is. */
function clearRole(marker: { getElement(): HTMLElement } | null) {
  marker?.getElement().setAttribute('role', 'group');
  marker?.getElement().setAttribute('aria-label', '');
}

export default function WebMap({
  bounds,
  padding,
  onViewport,
  onFail,
  ...scene
}: CanvasProps & { onFail: () => void }) {
  const t = useT();
  const [map, setMap] = useState<MapRef | null>(null);

  useEffect(() => {
    if (!map) return;
    const report = () =>
      onViewport({ zoom: map.getZoom(), bounds: map.getBounds().toArray().flat() as Bounds });
    return map.on('moveend', report).unsubscribe;
  }, [map, onViewport]);

  useEffect(() => {
    map?.fitBounds(bounds, { padding, animate: false });
  }, [map, bounds, padding]);

  return (
    <MapLibre
      ref={setMap}
      style={{ width: scene.width, height: scene.height }}
      mapStyle={settings.mapStyleUrl ?? PLAIN_STYLE}
      initialViewState={{ bounds, fitBoundsOptions: { padding } }}
      interactive={scene.interactive}
      attributionControl={settings.mapStyleUrl ? undefined : false}
      locale={{ 'Map.Title': t('map.canvas') }}
      maxZoom={19}
      maxPitch={0}
      dragRotate={false}
      cursor={scene.onPick && 'crosshair'}
      onClick={({ lngLat }) => scene.onPick?.(lngLat.wrap())}
      onLoad={({ target }) => {
        target.touchZoomRotate.disableRotation();
        target.addImage(GRID_IMAGE, gridImage());
      }}
      onError={({ target }) => !target && onFail()}
    >
      <Circles circles={scene.circles} />
      <Lines lines={scene.lines} />
      {scene.pins.map((pin, layer) => (
        <Marker
          key={pin.id}
          ref={clearRole}
          longitude={pin.lng}
          latitude={pin.lat}
          style={{ zIndex: layer, pointerEvents: pin.onPress ? 'auto' : 'none' }}
        >
          <PressablePin pin={pin} />
        </Marker>
      ))}
    </MapLibre>
  );
}
