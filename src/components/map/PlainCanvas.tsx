import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, Pattern, Polyline, Rect } from 'react-native-svg';
import { theme } from '@/theme';
import type { Point } from '@domain/geo';
import type { CanvasProps } from './Canvas';
import { PressablePin } from './PressablePin';
import { fitted, metresPerPixel, viewportOf } from './scene';

const GRID = 56;
const PIN_BOX = 200;

/** The scene on a plain ground, for Android builds that have no Google Maps key. */
export function PlainCanvas({
  width,
  height,
  bounds,
  padding,
  circles,
  lines,
  pins,
  onViewport,
  onPick,
}: CanvasProps) {
  const viewport = useMemo(
    () => viewportOf(fitted(bounds, width, height, padding), width),
    [bounds, width, height, padding],
  );
  useEffect(() => onViewport(viewport), [onViewport, viewport]);

  const [west, south, east, north] = viewport.bounds;
  const x = ({ lng }: Point) => ((lng - west) / (east - west)) * width;
  const y = ({ lat }: Point) => ((north - lat) / (north - south)) * height;

  return (
    <>
      <Svg width={width} height={height}>
        <Defs>
          <Pattern id="grid" width={GRID} height={GRID} patternUnits="userSpaceOnUse">
            <Path d={`M${GRID} 0H0V${GRID}`} fill="none" stroke={theme.map.grid} strokeWidth={2} />
          </Pattern>
        </Defs>
        <Rect width={width} height={height} fill="url(#grid)" />
        {circles.map((circle) => (
          <Circle
            key={circle.id}
            cx={x(circle)}
            cy={y(circle)}
            r={circle.radiusM / metresPerPixel(viewport.zoom)}
            fill={circle.kind === 'site' ? theme.map.siteFill : theme.map.halo}
            stroke={circle.kind === 'site' ? theme.map.siteLine : 'none'}
            strokeDasharray="4 3"
          />
        ))}
        {lines.map(({ points, guessed }, index) => (
          <Polyline
            key={index}
            points={points.map((point) => `${x(point)},${y(point)}`).join(' ')}
            fill="none"
            stroke={guessed ? theme.colors.hint : theme.colors.primary}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={guessed ? '1 8' : undefined}
          />
        ))}
      </Svg>
      {pins.map((pin) => (
        <View
          key={pin.id}
          style={[styles.pin, { left: x(pin) - PIN_BOX / 2, top: y(pin) - PIN_BOX / 2 }]}
        >
          <PressablePin pin={pin} />
        </View>
      ))}
      {onPick && (
        <View
          testID="ground"
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
            onPick({
              lng: west + (locationX / width) * (east - west),
              lat: north - (locationY / height) * (north - south),
            })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: PIN_BOX,
    height: PIN_BOX,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
