import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import MapView, { Circle, type LatLng, Marker, Polyline, type Region } from 'react-native-maps';
import { theme } from '@/theme';
import type { Point } from '@domain/geo';
import { Pin } from './Pin';
import { PlainCanvas } from './PlainCanvas';
import { type Bounds, fitted, type MapPin, type Scene, viewportOf } from './scene';

export type CanvasProps = Scene & { width: number; height: number };

const coordinateOf = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

const regionOf = ([west, south, east, north]: Bounds): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

const boundsOf = ({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds => [
  longitude - longitudeDelta / 2,
  latitude - latitudeDelta / 2,
  longitude + longitudeDelta / 2,
  latitude + latitudeDelta / 2,
];

function PinMarker({ pin, layer }: { pin: MapPin; layer: number }) {
  // Android redraws a marker on every frame while it tracks its view, so it does so only briefly.
  const look = JSON.stringify(pin.look);
  const [drawnLook, setDrawnLook] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setDrawnLook(look), 1000);
    return () => clearTimeout(timer);
  }, [look]);

  return (
    <Marker
      coordinate={coordinateOf(pin)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={layer}
      tracksViewChanges={drawnLook !== look}
      accessibilityLabel={pin.label}
      onPress={pin.onPress}
    >
      <Pin look={pin.look} />
    </Marker>
  );
}

function SystemCanvas({
  width,
  height,
  bounds,
  padding,
  circles,
  lines,
  pins,
  interactive,
  onViewport,
  onPick,
}: CanvasProps) {
  const map = useRef<MapView>(null);
  const region = regionOf(fitted(bounds, width, height, padding));
  const report = (shown: Region) => onViewport(viewportOf(boundsOf(shown), width));
  const pick = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  const [isReady, setReady] = useState(false);
  const refit = useEffectEvent(() => {
    report(region);
    if (isReady) map.current?.animateToRegion(region, 300);
  });
  useEffect(() => refit(), [bounds, isReady]);

  return (
    <MapView
      ref={map}
      style={{ width, height }}
      initialRegion={region}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={report}
      onPress={pick}
      // Google's map reports a tap on a named place apart from other taps.
      onPoiClick={pick}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      userInterfaceStyle="light"
    >
      {circles.map((circle) => (
        <Circle
          key={circle.id}
          center={coordinateOf(circle)}
          radius={circle.radiusM}
          fillColor={circle.kind === 'site' ? theme.map.siteFill : theme.map.halo}
          strokeColor={circle.kind === 'site' ? theme.map.siteLine : theme.map.halo}
        />
      ))}
      {lines.map(({ points, guessed }, index) => (
        <Polyline
          key={`${index}-${guessed}`}
          coordinates={points.map(coordinateOf)}
          strokeWidth={3.5}
          strokeColor={guessed ? theme.colors.hint : theme.colors.primary}
          lineDashPattern={guessed ? [1, 8] : undefined}
        />
      ))}
      {pins.map((pin, layer) => (
        <PinMarker key={pin.id} pin={pin} layer={layer} />
      ))}
    </MapView>
  );
}

export function Canvas(props: CanvasProps) {
  // Google's map crashes an Android build that has no key.
  const hasSystemMap =
    Platform.OS === 'ios' || isRunningInExpoGo() || Constants.expoConfig?.extra?.hasGoogleMapsKey;
  return hasSystemMap ? <SystemCanvas {...props} /> : <PlainCanvas {...props} />;
}
